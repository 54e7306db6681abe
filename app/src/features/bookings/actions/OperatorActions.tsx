import type { Booking } from '@sumbi/core/bookings/booking';
import { canPerformAction, decideAction } from '@sumbi/core/bookings/stateMachine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { ActionButton } from './ActionButton';
import { PendingChange } from './PendingChange';

function CheckInAction({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation('bookings');
  const { formatDate } = useFormatters();
  const decision = decideAction(booking, 'check_in', booking.viewerRoles);
  if (decision.isAllowed) return <ActionButton booking={booking} action="check_in" />;
  if (decision.refusal !== 'booking_not_started' || booking.pendingChange) return null;
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="caption" className="flex-1">
        {t('checkInOpens', { date: formatDate(booking.startDate, 'monthDay') })}
      </Text>
      <ActionButton booking={booking} action="check_in" />
    </View>
  );
}

/** The next steps of a booking for its resort. */
export function OperatorActions({ booking }: { booking: Booking }): ReactElement {
  return (
    <>
      <PendingChange booking={booking} />
      {canPerformAction(booking, 'confirm') && (
        <View className="flex-row gap-2">
          <ActionButton booking={booking} action="decline" variant="secondary" className="flex-1" />
          <ActionButton booking={booking} action="confirm" className="flex-1" />
        </View>
      )}
      <CheckInAction booking={booking} />
      {canPerformAction(booking, 'undo_no_show') && (
        <ActionButton booking={booking} action="undo_no_show" variant="secondary" />
      )}
    </>
  );
}
