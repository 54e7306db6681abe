import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { useEffect, useEffectEvent, useState } from 'react';
import { deleteLocalMedia, type LocalMedia } from '../../services/media/localMedia';
import { uploadMedia } from '../../services/media/uploadMedia';
import { useCurrentUser } from '../../stores/sessionStore';

interface PendingUpload {
  photo: LocalMedia;
  progress: number;
  error: unknown;
}

interface PhotoUpload {
  /** The photo that is uploading or has failed. */
  pending: PendingUpload | null;
  /** Also retries the pending photo. */
  startUpload(photo: LocalMedia): void;
  cancelUpload(): void;
}

/** Uploads one photo at a time, and deletes its local file once it is no longer pending. */
export function usePhotoUpload(onUploaded: (media: MediaRef) => void): PhotoUpload {
  const userId = useCurrentUser()?.id;
  const [pending, setPending] = useState<PendingUpload | null>(null);
  const photo = pending?.photo;
  const hasFailed = Boolean(pending?.error);
  const finishUpload = useEffectEvent((media: MediaRef) => {
    onUploaded(media);
    setPending(null);
  });

  useEffect(() => {
    if (!photo || !userId || hasFailed) return;
    const controller = new AbortController();
    const { signal } = controller;
    const updatePending = (progress: number, error: unknown = null): void => {
      if (!signal.aborted) setPending({ photo, progress, error });
    };
    uploadMedia(photo, { userId, signal, onProgress: updatePending }).then(
      (media) => {
        if (!signal.aborted) finishUpload(media);
      },
      (error: unknown) => updatePending(0, error),
    );
    return () => controller.abort();
  }, [photo, userId, hasFailed]);

  useEffect(() => {
    if (photo) return () => void deleteLocalMedia(photo);
  }, [photo]);

  return {
    pending,
    startUpload: (newPhoto) => setPending({ photo: newPhoto, progress: 0, error: null }),
    cancelUpload: () => setPending(null),
  };
}
