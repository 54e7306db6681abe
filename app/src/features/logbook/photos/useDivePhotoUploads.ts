import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createRetryingTask } from '../../../lib/retryingTask';
import { subscribeToResume } from '../../../services/connectivity/connectivity';
import { cachePrivateImage } from '../../../services/media/privateImages';
import { uploadMedia } from '../../../services/media/uploadMedia';
import { showErrorToast } from '../../../services/toast';
import type { ActiveLogbook } from '../sync/activeLogbook';
import { useActiveLogbook } from '../useLogbook';
import {
  deletePendingPhotos,
  listPendingPhotos,
  loadPendingPhotos,
  setPhotoFailure,
  usePendingPhotoStore,
} from './pendingPhotos';
import { uploadDivePhotos } from './uploadDivePhotos';

/** Returns the cleanup. */
function startPhotoUploads({ userId, logbook, sync }: ActiveLogbook): () => void {
  const stopping = new AbortController();
  const task = createRetryingTask(async () => {
    if (!onlineManager.isOnline()) return;
    await uploadDivePhotos({
      logbook,
      listPhotos: () => listPendingPhotos(userId),
      uploadPhoto: (media) => uploadMedia(media, { userId, signal: stopping.signal }),
      async syncDives() {
        await sync.requestRun();
        if (stopping.signal.aborted)
          throw new Error('The logbook was closed during a photo upload.');
        const { error } = sync.status.getState();
        if (error) throw error;
      },
      keepOffline: cachePrivateImage,
      markFailed: (photoId, failureCode) => setPhotoFailure(userId, [photoId], failureCode),
      deletePhotos: (photoIds) => deletePendingPhotos(userId, photoIds),
    });
  });
  const subscriptions = [
    usePendingPhotoStore.subscribe(task.requestRun),
    logbook.store.subscribe(task.requestRun),
    subscribeToResume(task.requestRun),
  ];
  loadPendingPhotos(userId).catch(showErrorToast);
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopping.abort();
    void task.stop();
  };
}

/** Uploads dive photos in the background, apart from the sync of the dives themselves. */
export function useDivePhotoUploads(): void {
  const active = useActiveLogbook();
  useEffect(() => (active ? startPhotoUploads(active) : undefined), [active]);
}
