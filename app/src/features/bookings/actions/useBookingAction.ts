import type { Booking } from '@sumbi/core/bookings/booking';
import {
  ACTION_ENDPOINTS,
  type ActionInput,
  type EndpointAction,
} from '@sumbi/core/bookings/endpoints';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../../services/api/api';
import { playSuccessHaptic } from '../../../services/haptics';
import { showToast } from '../../../services/toast';
import { refreshBookings } from '../bookingQueries';
import { useBookingTexts } from '../useBookingTexts';

const MUTATION_KEY = ['bookingAction'];

const UNDO_ACTIONS: Partial<Record<EndpointAction, EndpointAction>> = {
  check_in: 'undo_check_in',
  no_show: 'undo_no_show',
};

interface ActionRequest {
  booking: Booking;
  action: EndpointAction;
  input?: ActionInput;
  onApplied?(): void;
}

function sendAction({ booking, action, input }: ActionRequest): Promise<Booking> {
  return callApi(ACTION_ENDPOINTS[action], {
    params: { id: booking.id },
    body: { ...input, changeId: booking.pendingChange?.id },
  });
}

/** Returns a function that applies an action, reports the result and refreshes the bookings. */
export function useBookingAction(): (request: ActionRequest) => void {
  const { t } = useTranslation(['bookings', 'common']);
  const { getGuestName } = useBookingTexts();

  function reportSuccess(booking: Booking, { action, onApplied }: ActionRequest): void {
    const undoAction = UNDO_ACTIONS[action];
    playSuccessHaptic();
    showToast(
      t(`results.${action}`, { name: getGuestName(booking) }),
      undoAction && {
        label: t('common:actions.undo'),
        onPress: () => runAction({ booking, action: undoAction }),
      },
    );
    onApplied?.();
  }

  const { mutate: runAction } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: sendAction,
    onSuccess: reportSuccess,
    // A refusal usually means that someone else changed the booking first.
    onSettled: refreshBookings,
  });
  return runAction;
}

/** Reads the mutation cache, because a recycled list row cannot hold this state. */
export function useIsActionPending(bookingId: string, action: EndpointAction): boolean {
  const pendingCount = useIsMutating({
    mutationKey: MUTATION_KEY,
    predicate: ({ state }) => {
      const request = state.variables as ActionRequest;
      return request.booking.id === bookingId && request.action === action;
    },
  });
  return pendingCount > 0;
}
