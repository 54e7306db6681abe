import type { Booking } from '@sumbi/core/bookings/booking';
import { countDivers, type BoardSection } from '@sumbi/core/bookings/desk';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';
import { GuestRow } from './GuestRow';
import { sortByGuestName } from './sortGuests';

type SectionName = BoardSection | 'otherDates';

const SECTION_STYLES: Record<SectionName, { icon: IconName; tone: Tone }> = {
  arriving: { icon: 'login', tone: 'accent' },
  here: { icon: 'account-check-outline', tone: 'success' },
  leaving: { icon: 'logout', tone: 'resort' },
  awaiting: { icon: 'clock-outline', tone: 'warning' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  otherDates: { icon: 'calendar-blank-outline', tone: 'neutral' },
};

interface GuestSectionProps {
  name: SectionName;
  bookings: Booking[];
  /** A line below the title. Without one, a section that has no bookings is not shown. */
  hint?: string;
  /** Folds the further rows behind a button. */
  initialRowCount?: number;
}

export function GuestSection({
  name,
  bookings,
  hint,
  initialRowCount,
}: GuestSectionProps): ReactElement | null {
  const { t } = useTranslation(['desk', 'bookings']);
  const [showsAllRows, setShowsAllRows] = useState(false);
  if (bookings.length === 0 && !hint) return null;
  const spansDates = name === 'awaiting' || name === 'otherDates';
  const sortedBookings = spansDates ? bookings : sortByGuestName(bookings);
  const visibleBookings = showsAllRows ? sortedBookings : sortedBookings.slice(0, initialRowCount);
  return (
    <Card flush testID={`section-${name}`}>
      <View className="flex-row items-center gap-2.5 px-4 py-3">
        <IconTile {...SECTION_STYLES[name]} size={32} />
        <SectionTitle title={t(`sections.${name}`)} className="flex-1" />
        {bookings.length > 0 && (
          <Text variant="label" color="muted">
            {t('bookings:diverCount', { count: countDivers(bookings) })}
          </Text>
        )}
      </View>
      {hint ? (
        <Text variant="caption" className="px-4 pb-3">
          {hint}
        </Text>
      ) : null}
      {visibleBookings.map((booking) => (
        <GuestRow key={booking.id} booking={booking} isExpanded={spansDates} />
      ))}
      {visibleBookings.length < bookings.length && (
        <Button
          variant="text"
          label={t('showAll', { total: bookings.length })}
          onPress={() => setShowsAllRows(true)}
          className="border-t border-border"
        />
      )}
    </Card>
  );
}
