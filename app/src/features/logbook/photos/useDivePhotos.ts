import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { LocalMedia } from '../../../services/media/localMedia';
import { useCurrentUser } from '../../../stores/sessionStore';
import { useDive } from '../useLogbook';
import { usePendingPhotoStore } from './pendingPhotos';

export type DivePhoto = { id: string; failureCode?: string | null } & (
  { local: LocalMedia; uploaded?: undefined } | { local?: undefined; uploaded: MediaRef }
);

/** Returns a dive's uploaded photos, followed by those that are still kept on this device. */
export function useDivePhotos(diveId: string): DivePhoto[] {
  const userId = useCurrentUser()?.id ?? '';
  const allPendingPhotos = usePendingPhotoStore((state) => state[userId]) ?? [];
  const diveMedia = useDive(diveId)?.fields.media ?? [];
  const localPhotos = allPendingPhotos
    .filter((photo) => photo.diveId === diveId)
    .map(({ media, failureCode }) => ({ id: media.id, local: media, failureCode }));
  const uploadedPhotos = diveMedia
    .filter(({ key }) => !localPhotos.some(({ id }) => id === key))
    .map((uploaded) => ({ id: uploaded.key, uploaded }));
  return [...uploadedPhotos, ...localPhotos];
}
