import type { Booking } from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckRow } from '../../components/CheckRow';
import { joinFacts } from '../../lib/joinFacts';
import { toggleItem } from '../../lib/toggleItem';
import { useBookingTexts } from '../bookings/useBookingTexts';
import { sortByGuestName } from './sortGuests';

interface GuestChecklistProps {
  bookings: Booking[];
  selectedIds: string[];
  showsState?: boolean;
  onChange(selectedIds: string[]): void;
}

export function GuestChecklist({
  bookings,
  selectedIds,
  showsState,
  onChange,
}: GuestChecklistProps): ReactElement {
  const { t } = useTranslation(['desk', 'bookings']);
  const { getGuestName, formatStay } = useBookingTexts();
  const allIds = bookings.map((booking) => booking.id);
  const isAllSelected = allIds.every((id) => selectedIds.includes(id));
  return (
    <View>
      <View className="mb-1 border-b border-border">
        <CheckRow
          title={t('selectAll')}
          checked={isAllSelected}
          onPress={() => onChange(isAllSelected ? [] : allIds)}
        />
      </View>
      {sortByGuestName(bookings).map((booking) => (
        <CheckRow
          key={booking.id}
          title={getGuestName(booking)}
          subtitle={joinFacts([
            showsState && t(`bookings:states.${booking.state}`),
            formatStay(booking),
          ])}
          checked={selectedIds.includes(booking.id)}
          onPress={() => onChange(toggleItem(selectedIds, booking.id))}
        />
      ))}
    </View>
  );
}
