import { ApiError } from '@sumbi/core/contract/errors';
import type { MediaQuery } from '@sumbi/core/media/endpoints';
import { selectImageWidth } from '@sumbi/core/media/sizes';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import type { ServerContext } from '../../lib/context';
import type { MediaStore } from '../../lib/mediaStore/mediaStore';
import type { StoredObject } from '../../lib/mediaStore/objectStore';
import { readSignedSubject, signSubject, type SignatureKind } from '../../lib/urlSignature';
import type { Viewer } from '../../lib/viewer';
import { resizeImage } from './images';
import { findMediaRow, type MediaRow } from './mediaRows';
import { getObjectName, getResizedFile, IMAGE_FILE, VIDEO_FILE } from './objectNames';
import { canViewMedia } from './permissions';

const MEDIA_SIGNATURE: SignatureKind = { audience: 'media', lifetimeSec: 10 * 60 };
// Half of libuv's thread pool, which also serves file reads and password hashing.
const MAX_CONCURRENT_RESIZES = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_RESIZES);

async function getViewableRow(
  context: ServerContext,
  key: string,
  viewer: Viewer | null,
  signature?: string,
): Promise<MediaRow> {
  const row = await findMediaRow(context.db, key);
  if (row?.state !== 'ready') throw new ApiError('not_found');
  if (signature && readSignedSubject(context, MEDIA_SIGNATURE, signature) === key) return row;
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
    await limitConcurrency(() => createResizedImage(mediaStore, key, width));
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
    signature: signSubject(context, MEDIA_SIGNATURE, key),
    hasLightRendition: row.lightFile !== null,
  };
}
