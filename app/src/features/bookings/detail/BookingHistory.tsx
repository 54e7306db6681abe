import type { BookingDetail, BookingEvent } from '@sumbi/core/bookings/booking';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinFacts } from '../../../lib/joinFacts';
import { useBookingTexts } from '../useBookingTexts';

function HistoryEntry({
  booking,
  event,
}: {
  booking: BookingDetail;
  event: BookingEvent;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatDateTime } = useFormatters();
  const { getGuestName, getResortName, formatStay, formatReason } = useBookingTexts();
  const isLatest = event === booking.history.at(-1);
  const roleNames = {
    guest: getGuestName(booking),
    operator: getResortName(booking.resort),
    system: t('history.automatic'),
  };
  const details = joinFacts([
    event.stay && formatStay(event.stay),
    formatReason(event.reason, event.note),
  ]);
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="w-5 items-center gap-1 pt-1.5">
        <View
          className={clsx('h-2.5 w-2.5 rounded-full', isLatest ? 'bg-accent' : 'bg-inputBorder')}
        />
        {!isLatest && <View className="w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={clsx('flex-1', !isLatest && 'pb-4')}>
        <Text variant="strong">{t(`history.events.${event.action}`)}</Text>
        {details ? (
          <Text variant="caption" color="body">
            {details}
          </Text>
        ) : null}
        <Text variant="caption">
          {joinFacts([event.actorName ?? roleNames[event.role], formatDateTime(event.createdAt)])}
        </Text>
      </View>
    </View>
  );
}

export function BookingHistory({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('bookings');
  return (
    <Card title={t('history.title')}>
      <View role="list">
        {booking.history.map((event) => (
          <HistoryEntry key={event.id} booking={booking} event={event} />
        ))}
      </View>
    </Card>
  );
}
