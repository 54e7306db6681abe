import type { Stamp } from '@sumbi/core/stamps/stamp';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createRetryingTask, type RetryingTask } from '../../../lib/retryingTask';
import { callApi } from '../../../services/api/api';
import { ConnectionError, type CallApi } from '../../../services/api/apiClient';
import { subscribeToResume } from '../../../services/connectivity/connectivity';
import { openDiveStorage } from '../../../services/diveStorage/openDiveStorage';
import { Logbook } from './logbook';
import { syncLogbook } from './syncLogbook';

export interface ActiveLogbook {
  userId: string;
  logbook: Logbook;
  sync: RetryingTask;
  close(): Promise<void>;
}

interface ActiveLogbookState {
  /** Null for a guest, and until the device's database is open. */
  active: ActiveLogbook | null;
  openError: unknown;
  /** Incremented to open the database again after a failure. */
  openAttempt: number;
  /** The stamps of the latest sync that earned any. */
  earnedStamps: Stamp[];
}

export const useActiveLogbookStore = create<ActiveLogbookState>(() => ({
  active: null,
  openError: null,
  openAttempt: 0,
  earnedStamps: [],
}));

export function retryOpeningLogbook(): void {
  useActiveLogbookStore.setState(({ openAttempt }) => ({ openAttempt: openAttempt + 1 }));
}

/** Opens the member's logbook and syncs it now, on save, on reconnect and on foreground. */
export async function openActiveLogbook(userId: string): Promise<ActiveLogbook> {
  const storage = await openDiveStorage(userId);
  const logbook = await Logbook.open({ storage, createId: randomUUID, getNow: () => new Date() });
  const closing = new AbortController();
  const callUntilClosed: CallApi = (endpoint, request, options) =>
    callApi(endpoint, request, { ...options, signal: closing.signal });
  const sync = createRetryingTask(async () => {
    if (!onlineManager.isOnline()) throw new ConnectionError('The device is offline');
    await syncLogbook({
      logbook,
      userId,
      callApi: callUntilClosed,
      onStampsEarned: (earnedStamps) => useActiveLogbookStore.setState({ earnedStamps }),
    });
  });
  logbook.onLocalEdit = sync.requestRun;
  const unsubscribeFromResume = subscribeToResume(sync.requestRun);
  void sync.requestRun();
  return {
    userId,
    logbook,
    sync,
    async close() {
      unsubscribeFromResume();
      closing.abort();
      await sync.stop();
    },
  };
}
