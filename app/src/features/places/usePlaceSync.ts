import { useEffect } from 'react';
import { createRetryingTask } from '../../lib/retryingTask';
import { subscribeToResume } from '../../services/connectivity/connectivity';
import { showErrorToast } from '../../services/toast';
import { useCurrentUser, useSessionStore } from '../../stores/sessionStore';
import { createCatalogueSync } from './sync/catalogue';
import { removeSyncedPersonalPlaces, syncPersonalPlaces } from './sync/personalPlaces';
import { useSyncTaskStore, type SyncTasks } from './sync/syncTasks';

/** Runs `job` now, on reconnect and on foreground. Returns the function that stops it. */
function startSyncTask(name: keyof SyncTasks, job: () => Promise<void>): () => Promise<void> {
  const task = createRetryingTask(job);
  const unsubscribeFromResume = subscribeToResume(task.requestRun);
  useSyncTaskStore.setState({ [name]: task });
  void task.requestRun();
  return () => {
    unsubscribeFromResume();
    return task.stop();
  };
}

/** Keeps the device's catalogue, and the member's private sites and wish list, up to date. */
export function usePlaceSync(): void {
  const userId = useCurrentUser()?.id;

  useEffect(() => {
    const stopTask = startSyncTask('catalogue', createCatalogueSync());
    return () => void stopTask();
  }, []);

  useEffect(() => {
    if (!userId) return undefined;
    const stopTask = startSyncTask('personalPlaces', () => syncPersonalPlaces(userId));
    return () => {
      const isSignOut = useSessionStore.getState().endReason === 'signedOut';
      const stopped = stopTask();
      if (isSignOut) stopped.then(() => removeSyncedPersonalPlaces(userId)).catch(showErrorToast);
    };
  }, [userId]);
}
