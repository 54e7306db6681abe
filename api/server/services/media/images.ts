import { ApiError } from '@sumbi/core/contract/errors';
import { MAX_IMAGE_EDGE_PX, MAX_IMAGE_PIXELS } from '@sumbi/core/media/limits';
import type { Size } from '@sumbi/core/media/sizes';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const JPEG_QUALITY = 86;
const WEBP_QUALITY = 76;
const THUMBHASH_EDGE_PX = 64;
const SIGNATURE_BYTES = 12;
const JPEG_PNG_OR_WEBP_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// Each image is processed once, so the operation cache would only hold memory and open files.
sharp.cache(false);

// Half of libuv's thread pool, which also serves file reads, password hashing and new connections.
const MAX_CONCURRENT_IMAGES = 2;
export const limitImageProcessing = pLimit(MAX_CONCURRENT_IMAGES);

export interface NormalizedImage extends Size {
  thumbhash: string;
}

function throwUnreadable(): never {
  throw new ApiError('image_unreadable');
}

// The signature is checked first, so that no other decoder (SVG, TIFF) ever parses an upload.
async function assertDecodable(path: string): Promise<void> {
  const signature = await buffer(createReadStream(path, { end: SIGNATURE_BYTES - 1 }));
  if (!JPEG_PNG_OR_WEBP_SIGNATURE.test(signature.toString('latin1'))) throwUnreadable();
  const header = await sharp(path, { limitInputPixels: false }).metadata().catch(throwUnreadable);
  if (header.width * header.height > MAX_IMAGE_PIXELS) throw new ApiError('image_too_large');
}

async function computeThumbhash(image: Buffer): Promise<string> {
  const { data, info } = await sharp(image)
    .resize(THUMBHASH_EDGE_PX, THUMBHASH_EDGE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

async function convertImage(inputPath: string, outputPath: string): Promise<NormalizedImage> {
  await assertDecodable(inputPath);
  const { data, info } = await sharp(inputPath, { autoOrient: true, failOn: 'error' })
    .resize(MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadable);
  await writeFile(outputPath, data);
  return { width: info.width, height: info.height, thumbhash: await computeThumbhash(data) };
}

/** Writes an upright sRGB JPEG with no metadata and a long edge of at most MAX_IMAGE_EDGE_PX. */
export function normalizeImage(inputPath: string, outputPath: string): Promise<NormalizedImage> {
  return limitImageProcessing(() => convertImage(inputPath, outputPath));
}

export async function resizeImage(image: Buffer, width: number, outputPath: string): Promise<void> {
  await sharp(image)
    .resize({ width, withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY, effort: 2 })
    .toFile(outputPath);
}
