import { ApiError } from '@sumbi/core/contract/errors';
import type { PersonalEdit } from '@sumbi/core/places/personalEdits';
import { create, createStore, useStore } from 'zustand';
import type { RetryingTask, TaskStatus } from '../../../lib/retryingTask';
import { useSessionStore } from '../../../stores/sessionStore';
import { queuePersonalEdit } from './personalPlaces';

export interface SyncTasks {
  catalogue?: RetryingTask;
  personalPlaces?: RetryingTask;
}

/** The tasks that usePlaceSync runs. */
export const useSyncTaskStore = create<SyncTasks>(() => ({}));

const IDLE_STATUS = createStore<TaskStatus>(() => ({
  isRunning: false,
  error: null,
  hasSucceeded: false,
}));

/** Returns the failure of the last catalogue refresh, or null. */
export function useCatalogueError(): Error | null {
  const status = useSyncTaskStore((tasks) => tasks.catalogue?.status ?? IDLE_STATUS);
  return useStore(status, ({ error }) => (error instanceof Error ? error : null));
}

export async function refreshCatalogue(): Promise<void> {
  await useSyncTaskStore.getState().catalogue?.requestRun();
}

/** Sends pending edits and reads the server's copy. It resolves after a failure too. */
export async function refreshPersonalPlaces(): Promise<void> {
  await useSyncTaskStore.getState().personalPlaces?.requestRun();
}

/** Stores an edit on the device, offline too. It reaches the server with the next sync. */
export async function editPersonalPlaces(edit: PersonalEdit): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) throw new ApiError('unauthorized');
  await queuePersonalEdit(user.id, edit);
  void refreshPersonalPlaces();
}
