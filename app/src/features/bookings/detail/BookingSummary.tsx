import { countStayDays, type Booking } from '@sumbi/core/bookings/booking';
import { formatPassCode } from '@sumbi/core/bookings/pass';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { routes } from '../../../config/routes';
import { joinFacts } from '../../../lib/joinFacts';
import { OperatorActions } from '../actions/OperatorActions';
import { PendingChange } from '../actions/PendingChange';
import { BookingStateBadge } from '../BookingStateBadge';
import { GuestAvatar } from '../GuestAvatar';
import { useBookingTexts } from '../useBookingTexts';

/** The other side of the booking: the resort for its guest, and the guest for an operator. */
function CounterpartRow({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const { getGuestName, getResortName } = useBookingTexts();
  const { guest, guestCertLevel } = booking;
  if (booking.viewerRoles.includes('guest')) {
    return (
      <ListRow
        icon="storefront-outline"
        tone="resort"
        title={getResortName(booking.resort)}
        onPress={() => router.push(routes.resort(booking.resortId))}
      />
    );
  }
  return (
    <ListRow
      leading={<GuestAvatar booking={booking} />}
      title={getGuestName(booking)}
      subtitle={joinFacts([
        booking.walkInName !== null && t('walkIn'),
        guestCertLevel && t(`common:certLevels.${guestCertLevel}`),
        formatPassCode(booking.code),
      ])}
      onPress={guest ? () => router.push(routes.member(guest.handle)) : undefined}
    />
  );
}

export function BookingSummary({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatDateRangeParts, formatReason } = useBookingTexts();
  const isOperator = booking.viewerRoles.includes('operator');
  const reasonText = formatReason(booking.reason, booking.reasonNote);
  return (
    <Card flush testID="booking-summary">
      <View className="border-b border-border py-1">
        <CounterpartRow booking={booking} />
      </View>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap">
          {formatDateRangeParts(booking).map((part) => (
            <Text key={part} variant="title">
              {part}
            </Text>
          ))}
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <BookingStateBadge state={booking.state} />
          <Badge
            icon="account-multiple-outline"
            label={t('diverCount', { count: booking.divers })}
          />
          <Badge
            icon="calendar-blank-outline"
            label={t('dayCount', { count: countStayDays(booking) })}
          />
        </View>
        {reasonText ? <Notice tone="warning" message={reasonText} /> : null}
        {booking.state === 'requested' && !isOperator && (
          <Notice message={t('detail.awaitingAnswer')} />
        )}
        {isOperator ? <OperatorActions booking={booking} /> : <PendingChange booking={booking} />}
      </View>
    </Card>
  );
}
