import type { Booking } from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { OperatorActions } from './actions/OperatorActions';
import { BookingStateBadge } from './BookingStateBadge';
import { useBookingTexts } from './useBookingTexts';

function DateTile({ date }: { date: string }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View
      aria-hidden
      className="min-w-14 items-center self-start rounded-2xl bg-resortTint px-2 py-2"
    >
      <Text variant="micro" color="resort" className="uppercase">
        {formatDate(date, 'month')}
      </Text>
      <Text variant="title" color="resort">
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}

interface BookingCardProps {
  booking: Booking;
  /** Shows the guest and the operator's actions instead of the resort. */
  isIncoming: boolean;
  selected: boolean;
  onPress(): void;
}

export function BookingCard({
  booking,
  isIncoming,
  selected,
  onPress,
}: BookingCardProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { getGuestName, getResortName, formatDateRange } = useBookingTexts();
  return (
    <Card testID="booking-card" selected={selected}>
      <Touchable onPress={() => onPress()} className="-m-4 flex-row items-center gap-3 p-4">
        <DateTile date={booking.startDate} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {isIncoming ? getGuestName(booking) : getResortName(booking.resort)}
          </Text>
          <Text variant="caption">{formatDateRange(booking)}</Text>
          {booking.course && <Text variant="caption">{booking.course.name}</Text>}
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            <BookingStateBadge state={booking.state} />
            <Badge
              icon="account-multiple-outline"
              label={t('diverCount', { count: booking.divers })}
            />
            {booking.pendingChange && !isIncoming && (
              <Badge tone="warning" label={t('change.pending')} />
            )}
          </View>
        </View>
        <Icon name="chevron-right" color="muted" />
      </Touchable>
      {isIncoming && <OperatorActions booking={booking} />}
    </Card>
  );
}
