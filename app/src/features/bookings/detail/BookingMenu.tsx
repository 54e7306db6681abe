import type { Booking } from '@sumbi/core/bookings/booking';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { canPerformAction, decideAction, isLiveBooking } from '@sumbi/core/bookings/stateMachine';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ActionSheet';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { routes } from '../../../config/routes';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { callApi } from '../../../services/api/api';
import { shareFile } from '../../../services/files/fileOutput';
import { useMessageAction } from '../actions/useMessageAction';
import { useSecondaryActions } from '../actions/useSecondaryActions';
import { bookingRoutes } from '../bookingRoutes';

async function shareCalendarFile(id: string): Promise<void> {
  await shareFile(await callApi(bookingEndpoints.getBookingCalendarFile, { params: { id } }));
}

function useGuestActions(booking: Booking): SheetAction[] {
  const { t } = useTranslation('bookings');
  const isOnline = useIsOnline();
  const calendarExport = useMutation({ mutationFn: shareCalendarFile });
  if (!booking.viewerRoles.includes('guest')) return [];
  if (!isLiveBooking(booking)) {
    return [
      {
        icon: 'calendar-refresh-outline',
        label: t('detail.bookAgain'),
        onPress: () => router.push(routes.bookResort(booking.resortId)),
      },
    ];
  }
  const calendarAction: SheetAction = {
    icon: 'calendar-export-outline',
    label: t('detail.addToCalendar'),
    disabled: !isOnline || calendarExport.isPending,
    onPress: () => calendarExport.mutate(booking.id),
  };
  const changeAction: SheetAction = {
    icon: 'calendar-edit-outline',
    label: t('change.title'),
    disabled: !isOnline,
    onPress: () => router.push(bookingRoutes.changeRequest(booking.id)),
  };
  return canPerformAction(booking, 'request_change')
    ? [calendarAction, changeAction]
    : [calendarAction];
}

export function BookingMenu({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation('bookings');
  const messageAction = useMessageAction(booking);
  const guestActions = useGuestActions(booking);
  const secondaryActions = useSecondaryActions(booking);
  const actions = [messageAction, ...guestActions, ...secondaryActions].filter(
    (action) => action !== null,
  );
  if (actions.length === 0) return null;

  const cancelDecision = decideAction(booking, 'cancel', booking.viewerRoles);
  const isTooLateToCancel =
    !cancelDecision.isAllowed && cancelDecision.refusal === 'cancel_too_late';
  return (
    <Card flush className="py-2">
      {actions.map(({ label, icon, destructive, disabled, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          tone={destructive ? 'danger' : 'accent'}
          disabled={disabled}
          onPress={onPress}
        />
      ))}
      {isTooLateToCancel && (
        <Text variant="caption" className="px-4 py-2">
          {t('errors.cancel_too_late')}
        </Text>
      )}
    </Card>
  );
}
