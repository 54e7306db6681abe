import { ApiError } from '@sumbi/core/contract/errors';
import { findExceededLimit, MAX_IMAGE_EDGE_PX } from '@sumbi/core/media/limits';
import { shrinkToEdge } from '@sumbi/core/media/sizes';
import { SECOND_MS } from '@sumbi/core/time/calendar';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, type ImageResult } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { throwStorageError } from '../storage/storageError';
import { deleteTemporaryFile, findFileUri, storeFile } from './deviceFiles';
import { deleteLocalFile, type LocalMedia } from './localMedia';
import { captureVideoFrame } from './videoFrames';

const JPEG_QUALITY = 0.9;
const POSTER_OPTIONS = { maxEdgePx: 1920, quality: JPEG_QUALITY, timeoutMs: 15_000 };
const VIDEO_EXTENSIONS: Record<string, string> = {
  'video/mp4': 'mp4',
  'video/x-m4v': 'mp4',
  'video/quicktime': 'mov',
};

async function storeUpload(
  sourceUri: string,
  extension: string,
): Promise<Pick<LocalMedia, 'id' | 'fileName' | 'bytes'>> {
  const id = randomUUID();
  const fileName = `${id}.${extension}`;
  const bytes = await storeFile('uploads', fileName, sourceUri).catch(throwStorageError);
  return { id, fileName, bytes };
}

/** Re-encoding as JPEG also converts HEIC and drops the metadata, location included. */
async function resizeImage(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size is used, because a picker can report it before rotation, or not at all.
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_IMAGE_EDGE_PX) {
      const original = image;
      image = await context.resize(shrinkToEdge(original, MAX_IMAGE_EDGE_PX)).renderAsync();
      original.release();
    }
    const result = await image.saveAsync({ compress: JPEG_QUALITY });
    image.release();
    return result;
  } catch {
    throw new ApiError('image_unreadable');
  } finally {
    context.release();
  }
}

async function importImage(asset: ImagePickerAsset): Promise<LocalMedia> {
  const { uri, width, height } = await resizeImage(asset.uri);
  return {
    ...(await storeUpload(uri, 'jpg')),
    kind: 'image',
    contentType: 'image/jpeg',
    width,
    height,
    durationSec: null,
    poster: null,
  };
}

/** Returns `video` with its frame at `timeSec` as the poster, and deletes the previous poster. */
export async function replacePoster(video: LocalMedia, timeSec: number): Promise<LocalMedia> {
  const videoUri = await findFileUri('uploads', video.fileName);
  if (!videoUri) throw new ApiError('media_unavailable');
  const frameUri = await captureVideoFrame({ ...POSTER_OPTIONS, videoUri, timeSec });
  const { fileName } = await storeUpload(frameUri, 'jpg');
  if (video.poster) await deleteLocalFile(video.poster);
  return { ...video, poster: { fileName, timeSec } };
}

// expo-image-picker reports milliseconds on a phone and seconds in a browser.
function getDurationSec({ duration }: ImagePickerAsset): number | null {
  if (!duration) return null;
  return Platform.OS === 'web' ? duration : duration / SECOND_MS;
}

async function importVideo(asset: ImagePickerAsset): Promise<LocalMedia> {
  const contentType = asset.mimeType ?? 'video/mp4';
  const extension = VIDEO_EXTENSIONS[contentType];
  if (!extension) throw new ApiError('video_unreadable');
  const durationSec = getDurationSec(asset);
  const exceededLimit = findExceededLimit({ kind: 'video', bytes: asset.fileSize, durationSec });
  if (exceededLimit) throw new ApiError(exceededLimit);
  const video: LocalMedia = {
    ...(await storeUpload(asset.uri, extension)),
    kind: 'video',
    contentType,
    width: asset.width,
    height: asset.height,
    durationSec,
    poster: null,
  };
  // The server makes the poster of a clip that this device cannot decode.
  return replacePoster(video, 0).catch(() => video);
}

/** Checks a picked file and moves it, resized if it is an image, into durable storage. */
export async function importAsset(asset: ImagePickerAsset): Promise<LocalMedia> {
  try {
    return await (asset.type === 'video' ? importVideo(asset) : importImage(asset));
  } finally {
    // The picker's copy is full size and still holds its location.
    await deleteTemporaryFile(asset.uri).catch((error: unknown) =>
      console.warn("The picker's copy could not be deleted", error),
    );
  }
}
