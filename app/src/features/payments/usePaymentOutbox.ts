import { useEffect } from 'react';
import { subscribeToResume } from '../../services/connectivity/connectivity';
import { showErrorToast } from '../../services/toast';
import { useCurrentUser } from '../../stores/sessionStore';
import { flushPaymentOutbox } from './paymentOutbox';

/** Sends the member's unacknowledged store results at start, on reconnect and on foreground. */
export function usePaymentOutbox(): void {
  const userId = useCurrentUser()?.id;
  useEffect(() => {
    if (!userId) return undefined;
    const flushOutbox = (): void => void flushPaymentOutbox(userId).catch(showErrorToast);
    flushOutbox();
    return subscribeToResume(flushOutbox);
  }, [userId]);
}
