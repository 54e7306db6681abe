import { mediaKeySchema } from '@sumbi/core/media/mediaRef';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import type { ServerContext } from '../../lib/context';
import type { JobType } from '../../lib/jobQueue';
import { encodeLightVideo, extractFirstFrame, FfmpegMissingError } from './ffmpeg';
import { findMediaRow, writeLockedMedia } from './mediaRows';
import { getObjectName, LIGHT_VIDEO_FILE, VIDEO_FILE } from './objectNames';
import { storePoster } from './posters';

export const createRenditionJob: JobType<{ key: string }> = {
  name: 'create_video_rendition',
  payloadSchema: z.object({ key: mediaKeySchema }),
  maxAttempts: 5,
  queueName: 'video_renditions',
};

function storeLightVideo(context: ServerContext, key: string, path: string): Promise<void> {
  return writeLockedMedia(context.db, key, async (transaction, { lightFile }) => {
    // Players may already hold ranges of the existing file.
    if (lightFile) return;
    await context.mediaStore.writeObject(getObjectName(key, LIGHT_VIDEO_FILE), path);
    await transaction
      .updateTable('media')
      .set({ lightFile: LIGHT_VIDEO_FILE })
      .where('key', '=', key)
      .execute();
  });
}

/** Creates what the video lacks: a poster, a light rendition or both. */
export async function createRendition(
  context: ServerContext,
  key: string,
  signal: AbortSignal,
): Promise<void> {
  const { db, mediaStore, logger } = context;
  const video = await findMediaRow(db, key);
  if (!video || (video.lightFile && video.thumbhash)) return;
  try {
    await mediaStore.withScratchDirectory(async (directory) => {
      const input = { path: join(directory, VIDEO_FILE), isHdr: video.isHdr, signal };
      const original = await mediaStore.readObject(getObjectName(key, VIDEO_FILE));
      await pipeline(original, createWriteStream(input.path));
      if (!video.thumbhash) {
        const framePath = join(directory, 'frame.png');
        await extractFirstFrame(input, framePath);
        await storePoster(context, key, framePath, (row) => row.thumbhash === null);
      }
      if (!video.lightFile) {
        const lightPath = join(directory, LIGHT_VIDEO_FILE);
        await encodeLightVideo(input, lightPath);
        await storeLightVideo(context, key, lightPath);
      }
    });
  } catch (error) {
    if (!(error instanceof FfmpegMissingError)) throw error;
    logger.warn({ key }, 'ffmpeg is not installed: the video is served as it was uploaded');
  }
}
