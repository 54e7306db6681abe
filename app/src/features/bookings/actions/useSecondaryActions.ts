import type { Booking } from '@sumbi/core/bookings/booking';
import { canPerformAction } from '@sumbi/core/bookings/stateMachine';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ActionSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStartAction } from './BookingActionProvider';

const SECONDARY_ACTIONS = [
  { action: 'undo_check_in', icon: 'undo-variant', destructive: false },
  { action: 'no_show', icon: 'account-off-outline', destructive: true },
  { action: 'cancel', icon: 'calendar-remove-outline', destructive: true },
] as const;

/** Returns the rarely used actions that the state machine allows the viewer on `booking`. */
export function useSecondaryActions(booking: Booking): SheetAction[] {
  const { t } = useTranslation('bookings');
  const isOnline = useIsOnline();
  const startAction = useStartAction();
  return SECONDARY_ACTIONS.filter(({ action }) => canPerformAction(booking, action)).map(
    ({ action, ...style }) => ({
      ...style,
      label: t(`actions.${action}`),
      disabled: !isOnline,
      onPress: () => startAction(booking, action),
    }),
  );
}
