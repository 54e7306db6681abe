import { ApiError } from '@sumbi/core/contract/errors';
import type { MediaQuery } from '@sumbi/core/media/endpoints';
import { selectImageWidth } from '@sumbi/core/media/sizes';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { ServerContext } from '../../lib/context';
import type { MediaStore } from '../../lib/mediaStore/mediaStore';
import type { StoredObject } from '../../lib/mediaStore/objectStore';
import { signToken, verifyToken, type TokenKind } from '../../lib/signedToken';
import type { Viewer } from '../../lib/viewer';
import { limitImageProcessing, resizeImage } from './images';
import { findMediaRow, type MediaRow } from './mediaRows';
import { getObjectName, getResizedFile, IMAGE_FILE, VIDEO_FILE } from './objectNames';
import { canViewMedia } from './permissions';

const MEDIA_SIGNATURE: TokenKind = { audience: 'media', claim: 'sub', lifetimeSec: 10 * 60 };

async function getViewableRow(
  context: ServerContext,
  key: string,
  viewer: Viewer | null,
  signature?: string,
): Promise<MediaRow> {
  const row = await findMediaRow(context.db, key);
  if (row?.state !== 'ready') throw new ApiError('not_found');
  if (signature && verifyToken(context, MEDIA_SIGNATURE, signature) === key) return row;
  if (await canViewMedia(context.db, row, viewer)) return row;
  throw new ApiError('not_found');
}

async function findObject(
  store: MediaStore,
  key: string,
  file: string,
): Promise<StoredObject | null> {
  const name = getObjectName(key, file);
  const size = await store.getObjectSize(name);
  return size === null ? null : { name, size };
}

async function createResizedImage(store: MediaStore, key: string, width: number): Promise<void> {
  const file = getResizedFile(width);
  // An earlier request in the queue can have created it.
  if (await findObject(store, key, file)) return;
  const image = await buffer(await store.readObject(getObjectName(key, IMAGE_FILE)));
  await store.withScratchDirectory(async (directory) => {
    await resizeImage(image, width, join(directory, file));
    await store.writeObject(getObjectName(key, file), join(directory, file));
  });
}

/** A size is created on its first request. If that fails, the full-size image is served. */
async function findResizedImage(
  { mediaStore, logger }: ServerContext,
  key: string,
  width: number,
): Promise<StoredObject | null> {
  const existing = await findObject(mediaStore, key, getResizedFile(width));
  if (existing) return existing;
  try {
    await limitImageProcessing(() => createResizedImage(mediaStore, key, width));
    return await findObject(mediaStore, key, getResizedFile(width));
  } catch (error) {
    logger.warn({ err: error }, 'resized image could not be stored');
    return findObject(mediaStore, key, IMAGE_FILE);
  }
}

async function findRequestedObject(
  context: ServerContext,
  row: MediaRow,
  query: MediaQuery,
): Promise<StoredObject | null> {
  if (row.kind === 'video' && query.width === undefined) {
    const file = query.rendition === 'light' ? row.lightFile : VIDEO_FILE;
    return file === null ? null : findObject(context.mediaStore, row.key, file);
  }
  const hasImage = row.thumbhash !== null;
  if (!hasImage) return null;
  const width = selectImageWidth(query.width ?? Infinity);
  return width
    ? findResizedImage(context, row.key, width)
    : findObject(context.mediaStore, row.key, IMAGE_FILE);
}

export async function getMediaObject(
  context: ServerContext,
  key: string,
  viewer: Viewer | null,
  query: MediaQuery,
): Promise<StoredObject> {
  const row = await getViewableRow(context, key, viewer, query.signature);
  const object = await findRequestedObject(context, row, query);
  if (!object) throw new ApiError('not_found');
  return object;
}

export async function getMediaAccess(
  context: ServerContext,
  key: string,
  viewer: Viewer | null,
): Promise<{ signature: string; hasLightRendition: boolean }> {
  const row = await getViewableRow(context, key, viewer);
  return {
    signature: signToken(context, MEDIA_SIGNATURE, key),
    hasLightRendition: row.lightFile !== null,
  };
}
