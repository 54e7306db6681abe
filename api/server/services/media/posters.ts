import type { ServerContext } from '../../lib/context';
import { normalizeImage } from './images';
import { writeLockedMedia, type MediaRow } from './mediaRows';
import { getObjectName, IMAGE_FILE, RESIZED_FILES } from './objectNames';

/**
 * Stores the image at `inputPath`, in a scratch directory, under the video's own key, so that the
 * poster shares the video's permissions and lifetime. Returns the video's resulting ThumbHash.
 */
export async function storePoster(
  { db, mediaStore }: ServerContext,
  key: string,
  inputPath: string,
  isReplaceable: (video: MediaRow) => boolean,
): Promise<string | null> {
  const outputPath = `${inputPath}.jpg`;
  const { thumbhash } = await normalizeImage(inputPath, outputPath);
  return writeLockedMedia(db, key, async (transaction, video) => {
    if (!isReplaceable(video)) return video.thumbhash;
    await mediaStore.writeObject(getObjectName(key, IMAGE_FILE), outputPath);
    for (const file of RESIZED_FILES) await mediaStore.deleteObject(getObjectName(key, file));
    await transaction.updateTable('media').set({ thumbhash }).where('key', '=', key).execute();
    return thumbhash;
  });
}
