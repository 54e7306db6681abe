import { create } from 'zustand';
import { createSerialQueue } from '../../../lib/serialQueue';
import { deleteLocalMedia, type LocalMedia } from '../../../services/media/localMedia';
import { createAccountValue } from '../../../services/storage/storedValue';
import type { ActiveLogbook } from '../sync/activeLogbook';
import type { PendingPhoto } from './uploadDivePhotos';

/** The photos that no synced dive holds yet, by member id. */
export const usePendingPhotoStore = create<Record<string, PendingPhoto[] | undefined>>(() => ({}));

const runInOrder = createSerialQueue();

/** Stores the result of `update`, and then publishes it. */
function updatePendingPhotos(
  userId: string,
  update: (photos: PendingPhoto[]) => PendingPhoto[],
): Promise<void> {
  const storage = createAccountValue<PendingPhoto[]>(userId, 'pendingDivePhotos');
  return runInOrder(async () => {
    const storedPhotos = (await storage.read()) ?? [];
    const photos = update(storedPhotos);
    if (photos !== storedPhotos) await storage.write(photos);
    usePendingPhotoStore.setState({ [userId]: photos });
  });
}

export function loadPendingPhotos(userId: string): Promise<void> {
  return updatePendingPhotos(userId, (photos) => photos);
}

export function listPendingPhotos(userId: string): PendingPhoto[] {
  return usePendingPhotoStore.getState()[userId] ?? [];
}

/** Queues photos for a dive. An item that is already queued is ignored. */
export async function addDivePhotos(
  userId: string,
  diveId: string,
  items: LocalMedia[],
): Promise<void> {
  if (items.length === 0) return;
  await updatePendingPhotos(userId, (photos) => [
    ...photos,
    ...items
      .filter(({ id }) => !photos.some((photo) => photo.media.id === id))
      .map((media) => ({ diveId, media, addedAtMs: Date.now(), failureCode: null })),
  ]);
}

/** A null `failureCode` lets the upload run again. */
export function setPhotoFailure(
  userId: string,
  photoIds: string[],
  failureCode: string | null,
): Promise<void> {
  return updatePendingPhotos(userId, (photos) =>
    photos.map((photo) => (photoIds.includes(photo.media.id) ? { ...photo, failureCode } : photo)),
  );
}

/** Removes photos from the queue and deletes their files. */
export async function deletePendingPhotos(userId: string, photoIds: string[]): Promise<void> {
  const isDeleted = (photo: PendingPhoto): boolean => photoIds.includes(photo.media.id);
  const deletedPhotos = listPendingPhotos(userId).filter(isDeleted);
  if (deletedPhotos.length === 0) return;
  await updatePendingPhotos(userId, (photos) => photos.filter((photo) => !isDeleted(photo)));
  await Promise.all(deletedPhotos.map((photo) => deleteLocalMedia(photo.media)));
}

/** Removes photos from a dive, whether they are pending or uploaded by now. */
export async function removeDivePhotos(
  { userId, logbook }: ActiveLogbook,
  diveId: string,
  photoIds: string[],
): Promise<void> {
  await deletePendingPhotos(userId, photoIds);
  const dive = logbook.store.getState().divesById.get(diveId);
  if (!dive?.fields.media.some(({ key }) => photoIds.includes(key))) return;
  await logbook.updateFields([diveId], (fields) => ({
    ...fields,
    media: fields.media.filter(({ key }) => !photoIds.includes(key)),
  }));
}
