import { MAX_IMAGE_EDGE_PX } from '@sumbi/core/media/limits';
import { useEffect } from 'react';
import { useCurrentUser, useSessionStore } from '../../stores/sessionStore';
import { deleteFile, downloadFile, findFileUri, listFileNames } from './deviceFiles';
import { fetchSignedImageUrl } from './mediaUrl';

const pendingDownloads = new Map<string, Promise<void>>();

function getAccountPrefix(): string {
  return `${useSessionStore.getState().user?.id ?? 'guest'}.`;
}

async function deleteOtherAccountsImages(): Promise<void> {
  for (const name of await listFileNames('privateImages')) {
    if (!name.startsWith(getAccountPrefix())) await deleteFile('privateImages', name);
  }
}

async function downloadImage(key: string, name: string): Promise<void> {
  try {
    await downloadFile('privateImages', name, await fetchSignedImageUrl(key, MAX_IMAGE_EDGE_PX));
    // The member can sign out during the download.
    await deleteOtherAccountsImages();
  } finally {
    pendingDownloads.delete(name);
  }
}

/** Keeps a private image on the device until the member signs out, and returns its local URI. */
export async function cachePrivateImage(key: string): Promise<string | null> {
  const name = `${getAccountPrefix()}${key}.jpg`;
  const storedUri = await findFileUri('privateImages', name);
  if (storedUri) return storedUri;
  if (!pendingDownloads.has(name)) pendingDownloads.set(name, downloadImage(key, name));
  await pendingDownloads.get(name);
  return findFileUri('privateImages', name);
}

/** Deletes a member's cached private images when their session ends. */
export function usePrivateImageCleanup(): void {
  const userId = useCurrentUser()?.id;
  useEffect(() => {
    deleteOtherAccountsImages().catch((error: unknown) =>
      console.warn('Private images could not be deleted', error),
    );
  }, [userId]);
}
