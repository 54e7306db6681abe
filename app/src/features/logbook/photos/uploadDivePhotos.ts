import { MAX_DIVE_PHOTOS } from '@sumbi/core/dives/dive';
import type { LocalDive } from '@sumbi/core/dives/localDive';
import { DELETED_DIVE_RETENTION_DAYS } from '@sumbi/core/dives/sync';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { isPermanentRefusal } from '../../../services/api/isPermanentRefusal';
import type { LocalMedia } from '../../../services/media/localMedia';
import type { Logbook } from '../sync/logbook';

export interface PendingPhoto {
  diveId: string;
  /** Its id becomes the media key. */
  media: LocalMedia;
  addedAtMs: number;
  /** Why the photo was refused. It then waits for the diver to retry or remove it. */
  failureCode: string | null;
}

export interface PhotoUploadDependencies {
  logbook: Logbook;
  listPhotos(): PendingPhoto[];
  uploadPhoto(media: LocalMedia): Promise<MediaRef>;
  /** Rejects if the sync fails. */
  syncDives(): Promise<void>;
  keepOffline(key: string): Promise<unknown>;
  markFailed(photoId: string, failureCode: string): Promise<void>;
  deletePhotos(photoIds: string[]): Promise<void>;
}

function getDive({ logbook }: PhotoUploadDependencies, diveId: string): LocalDive | undefined {
  return logbook.store.getState().divesById.get(diveId);
}

function holdsPhoto(dive: Pick<LocalDive, 'fields'> | undefined, photoId: string): boolean {
  return dive?.fields.media.some(({ key }) => key === photoId) ?? false;
}

/** A deleted, refused or conflicting dive waits for the diver, and so do its photos. */
function acceptsPhotos(dive: LocalDive | undefined): boolean {
  return dive?.deletedAt === null && dive.syncState !== 'conflict' && !dive.refusal;
}

async function uploadFiles(
  dependencies: PhotoUploadDependencies,
  items: LocalMedia[],
): Promise<MediaRef[]> {
  const uploads: MediaRef[] = [];
  for (const media of items) {
    try {
      uploads.push(await dependencies.uploadPhoto(media));
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      await dependencies.markFailed(media.id, error.code);
    }
  }
  return uploads;
}

async function attachUploads(
  dependencies: PhotoUploadDependencies,
  diveId: string,
  uploads: MediaRef[],
): Promise<void> {
  const { logbook, listPhotos, syncDives, markFailed } = dependencies;
  // Pulling first keeps this background edit from conflicting with another device's.
  await syncDives();
  if (!acceptsPhotos(getDive(dependencies, diveId))) return;
  await logbook.updateFields([diveId], (fields) => {
    // The diver can remove a photo during its upload.
    const pendingIds = listPhotos().map((photo) => photo.media.id);
    const additions = uploads.filter(
      ({ key }) => pendingIds.includes(key) && !holdsPhoto({ fields }, key),
    );
    return { ...fields, media: [...fields.media, ...additions].slice(0, MAX_DIVE_PHOTOS) };
  });
  await syncDives();
  const dive = getDive(dependencies, diveId);
  if (dive?.syncState !== 'synced') return;
  const failureCode =
    dive.fields.media.length === MAX_DIVE_PHOTOS ? 'too_many_dive_photos' : 'media_unavailable';
  for (const { key } of uploads) {
    if (!holdsPhoto(dive, key)) await markFailed(key, failureCode);
  }
}

async function uploadPhotosOfDive(
  dependencies: PhotoUploadDependencies,
  diveId: string,
): Promise<void> {
  const dive = getDive(dependencies, diveId);
  if (!acceptsPhotos(dive)) return;
  const items = dependencies
    .listPhotos()
    .filter((photo) => photo.diveId === diveId && photo.failureCode === null)
    .map((photo) => photo.media)
    .filter(({ id }) => !holdsPhoto(dive, id));
  const uploads = await uploadFiles(dependencies, items);
  if (uploads.length > 0) await attachUploads(dependencies, diveId, uploads);
}

/** The server omits a key that it no longer has, so only a synced dive proves a photo stored. */
async function deleteSyncedPhotos(dependencies: PhotoUploadDependencies): Promise<void> {
  for (const { diveId, media } of dependencies.listPhotos()) {
    const dive = getDive(dependencies, diveId);
    if (dive?.syncState !== 'synced' || !holdsPhoto(dive, media.id)) continue;
    await dependencies.keepOffline(media.id);
    await dependencies.deletePhotos([media.id]);
  }
}

async function deleteOrphanedPhotos(dependencies: PhotoUploadDependencies): Promise<void> {
  const cutoffMs = Date.now() - DELETED_DIVE_RETENTION_DAYS * DAY_MS;
  const isOrphaned = (photo: PendingPhoto): boolean =>
    photo.addedAtMs < cutoffMs && !getDive(dependencies, photo.diveId);
  if (!dependencies.listPhotos().some(isOrphaned)) return;
  // After a sign-in, a dive is missing until the first sync brings it back.
  await dependencies.syncDives();
  const orphans = dependencies.listPhotos().filter(isOrphaned);
  await dependencies.deletePhotos(orphans.map((photo) => photo.media.id));
}

/** Uploads pending photos and adds them to their dives. It can be interrupted at any point. */
export async function uploadDivePhotos(dependencies: PhotoUploadDependencies): Promise<void> {
  const diveIds = new Set(dependencies.listPhotos().map((photo) => photo.diveId));
  for (const diveId of diveIds) await uploadPhotosOfDive(dependencies, diveId);
  await deleteSyncedPhotos(dependencies);
  await deleteOrphanedPhotos(dependencies);
}
