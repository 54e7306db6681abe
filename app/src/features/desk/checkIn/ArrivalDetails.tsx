import type { Booking } from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinFacts } from '../../../lib/joinFacts';
import { FactRow } from '../../bookings/detail/FactRow';
import { useBookingTexts } from '../../bookings/useBookingTexts';

/** What the clerk needs while the guest is at the desk: the amount due, the rentals and the note. */
export function ArrivalDetails({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation('bookings');
  const { formatMoney } = useFormatters();
  const { formatPartyDetails } = useBookingTexts();
  const { course, divers, party, note } = booking;
  if (!course && party.length === 0 && note === '') return null;
  return (
    <View className="gap-2 rounded-control bg-inset px-3.5 py-3">
      {course && (
        <FactRow
          icon="school-outline"
          text={course.name}
          caption={joinFacts([
            t('course.total'),
            formatMoney(course.priceMinor * divers, course.currency),
          ])}
        />
      )}
      {party.map((member, index) => (
        <FactRow
          key={index}
          icon="account-outline"
          text={joinFacts([member.name, formatPartyDetails(member)])}
        />
      ))}
      {note !== '' && <FactRow icon="note-text-outline" text={note} />}
    </View>
  );
}
