import { useEffect } from 'react';
import { createSerialQueue } from '../../../lib/serialQueue';
import { throwStorageError } from '../../../services/storage/storageError';
import { showErrorToast } from '../../../services/toast';
import { useCurrentUser, useSessionStore } from '../../../stores/sessionStore';
import { openActiveLogbook, useActiveLogbookStore } from './activeLogbook';

// One account's logbook is closed before the next one opens.
const runInOrder = createSerialQueue();

async function openLogbook(userId: string): Promise<void> {
  try {
    const active = await openActiveLogbook(userId).catch(throwStorageError);
    useActiveLogbookStore.setState({ active });
  } catch (openError) {
    useActiveLogbookStore.setState({ openError });
  }
}

async function closeLogbook(isSignOut: boolean): Promise<void> {
  const { active } = useActiveLogbookStore.getState();
  useActiveLogbookStore.setState({ active: null, openError: null, earnedStamps: [] });
  await active?.close();
  if (isSignOut) await active?.logbook.removeSyncedDives();
}

/** Keeps the signed-in member's logbook open. */
export function useLogbookLifecycle(): void {
  const userId = useCurrentUser()?.id;
  const openAttempt = useActiveLogbookStore((state) => state.openAttempt);
  useEffect(() => {
    if (!userId) return undefined;
    void runInOrder(() => openLogbook(userId));
    return () => {
      const isSignOut = useSessionStore.getState().endReason === 'signedOut';
      runInOrder(() => closeLogbook(isSignOut)).catch(showErrorToast);
    };
  }, [userId, openAttempt]);
}
