import type { Booking } from '@sumbi/core/bookings/booking';
import type { EndpointAction } from '@sumbi/core/bookings/endpoints';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ReasonSheet, REASON_ACTIONS, type ReasonRequest } from './ReasonSheet';
import { useBookingAction } from './useBookingAction';

type StartAction = (booking: Booking, action: EndpointAction) => void;

const StartActionContext = createContext<StartAction | null>(null);

/** Runs the booking actions of a screen. Its sheet outlives the list row that opened it. */
export function BookingActionProvider({ children }: { children: ReactNode }): ReactElement {
  const runAction = useBookingAction();
  const [reasonRequest, setReasonRequest] = useState<ReasonRequest | null>(null);
  const startAction = useCallback<StartAction>(
    (booking, action) => {
      const reasonAction = REASON_ACTIONS.find((candidate) => candidate === action);
      if (reasonAction) setReasonRequest({ booking, action: reasonAction });
      else runAction({ booking, action });
    },
    [runAction],
  );
  return (
    <StartActionContext value={startAction}>
      {children}
      {reasonRequest && <ReasonSheet {...reasonRequest} onClose={() => setReasonRequest(null)} />}
    </StartActionContext>
  );
}

/** Returns a function that applies an action, asking first if it is one of REASON_ACTIONS. */
export function useStartAction(): StartAction {
  const startAction = useContext(StartActionContext);
  if (!startAction) throw new Error('useStartAction must be called inside BookingActionProvider.');
  return startAction;
}
