import { ApiError } from '@sumbi/core/contract/errors';
import { MAX_FILE_BYTES } from '@sumbi/core/media/limits';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { ServerContext } from '../../lib/context';
import { enqueueJob } from '../../lib/jobQueue';
import { normalizeImage } from './images';
import { convertToMediaRef, findMediaRow, writeLockedMedia, type MediaRow } from './mediaRows';
import { getObjectName, IMAGE_FILE, VIDEO_FILE } from './objectNames';
import { storePoster } from './posters';
import { receiveBody } from './receiveBody';
import { createRenditionJob } from './renditions';
import { normalizeVideo } from './videos';

interface Upload {
  ownerId: string;
  key: string;
  body: Readable;
}

async function getOwnedRow(context: ServerContext, { ownerId, key }: Upload): Promise<MediaRow> {
  const row = await findMediaRow(context.db, key);
  if (row?.ownerId !== ownerId) throw new ApiError('not_found');
  return row;
}

/** Runs `action` in a scratch directory. An I/O failure becomes a refusal that invites a retry. */
async function processUpload<Result>(
  { mediaStore, logger }: ServerContext,
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await mediaStore.withScratchDirectory(action);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.error({ err: error }, 'media upload could not be stored');
    throw new ApiError('media_store_unavailable');
  }
}

export async function receiveMedia(context: ServerContext, upload: Upload): Promise<MediaRef> {
  const row = await getOwnedRow(context, upload);
  if (row.state === 'ready') return convertToMediaRef(row);
  const isVideo = row.kind === 'video';
  const file = isVideo ? VIDEO_FILE : IMAGE_FILE;
  const normalizeFile = isVideo ? normalizeVideo : normalizeImage;
  return processUpload(context, async (directory) => {
    const inputPath = join(directory, 'upload');
    const outputPath = join(directory, file);
    const byteCount = await receiveBody(upload.body, inputPath, row.bytes);
    if (byteCount < row.bytes) throw new ApiError('upload_incomplete');
    const properties = await normalizeFile(inputPath, outputPath);
    const { size: bytes } = await stat(outputPath);
    return writeLockedMedia(context.db, row.key, async (transaction, lockedRow) => {
      // A concurrent upload of the same key finished first.
      if (lockedRow.state === 'ready') return convertToMediaRef(lockedRow);
      await context.mediaStore.writeObject(getObjectName(row.key, file), outputPath);
      const readyRow = await transaction
        .updateTable('media')
        .set({ ...properties, bytes, state: 'ready' })
        .where('key', '=', row.key)
        .returningAll()
        .executeTakeFirstOrThrow();
      if (isVideo) await enqueueJob(transaction, createRenditionJob, { key: row.key });
      return convertToMediaRef(readyRow);
    });
  });
}

/** Returns the ThumbHash of the video's poster. */
export async function receivePoster(
  context: ServerContext,
  upload: Upload,
): Promise<string | null> {
  const row = await getOwnedRow(context, upload);
  if (row.kind !== 'video') throw new ApiError('media_unavailable');
  return processUpload(context, async (directory) => {
    const inputPath = join(directory, 'upload');
    await receiveBody(upload.body, inputPath, MAX_FILE_BYTES.image);
    // Caches keep the poster of an attached video, so it must not change.
    return storePoster(context, row.key, inputPath, (video) => video.targetId === null);
  });
}
