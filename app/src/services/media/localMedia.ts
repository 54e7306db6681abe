import type { MediaKind } from '@sumbi/core/media/mediaRef';
import { skipToken, useQuery } from '@tanstack/react-query';
import { deleteFile, findFileUri } from './deviceFiles';

/** A picked photo or video that waits for its upload. It is JSON-safe, and its files are durable. */
export interface LocalMedia {
  /** It becomes the media key, so that a repeated upload creates no second copy. */
  id: string;
  kind: MediaKind;
  fileName: string;
  contentType: string;
  bytes: number;
  width: number;
  height: number;
  /** Null for an image, and for a video that this device cannot decode. */
  durationSec: number | null;
  poster: { fileName: string; timeSec: number } | null;
}

/** Returns null while the file is being located, and when it no longer exists. */
export function useLocalMediaUri(file: Pick<LocalMedia, 'fileName'> | null): string | null {
  const { data } = useQuery({
    queryKey: ['localMediaUri', file?.fileName],
    queryFn: file ? () => findFileUri('uploads', file.fileName) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return data ?? null;
}

export async function deleteLocalFile({ fileName }: Pick<LocalMedia, 'fileName'>): Promise<void> {
  // A leftover file costs only space, so it must not fail the action that made it obsolete.
  await deleteFile('uploads', fileName).catch((error: unknown) =>
    console.warn('A local media file could not be deleted', error),
  );
}

export async function deleteLocalMedia(media: LocalMedia): Promise<void> {
  await deleteLocalFile(media);
  if (media.poster) await deleteLocalFile(media.poster);
}
