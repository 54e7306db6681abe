import type { Booking } from '@sumbi/core/bookings/booking';
import type { EndpointAction } from '@sumbi/core/bookings/endpoints';
import { canPerformAction } from '@sumbi/core/bookings/stateMachine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useBookingTexts } from '../useBookingTexts';
import { useStartAction } from './BookingActionProvider';
import { useIsActionPending } from './useBookingAction';

interface ActionButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  booking: Booking;
  action: EndpointAction;
}

/** It is enabled exactly when the state machine allows `action` and the server is reachable. */
export function ActionButton({ booking, action, ...buttonProps }: ActionButtonProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { getGuestName } = useBookingTexts();
  const isOnline = useIsOnline();
  const isPending = useIsActionPending(booking.id, action);
  const startAction = useStartAction();
  const label = t(`actions.${action}`);
  return (
    <Button
      {...buttonProps}
      label={label}
      accessibilityLabel={
        booking.viewerRoles.includes('guest') ? label : `${label}: ${getGuestName(booking)}`
      }
      disabled={!isOnline || !canPerformAction(booking, action)}
      loading={isPending}
      onPress={() => startAction(booking, action)}
    />
  );
}
