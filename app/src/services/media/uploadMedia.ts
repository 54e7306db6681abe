import {
  buildRequestPath,
  type Endpoint,
  type EndpointResponse,
} from '@sumbi/core/contract/endpoint';
import { ApiError } from '@sumbi/core/contract/errors';
import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { SECOND_MS } from '@sumbi/core/time/calendar';
import { CanceledError } from 'axios';
import { callApi, sendAuthorized } from '../api/api';
import { ConnectionError, readApiResponse } from '../api/apiClient';
import { getApiUrl } from '../api/serverOrigin';
import { findFileUri } from './deviceFiles';
import type { LocalMedia } from './localMedia';
import { putFile, type FileRequest, type FileResponse } from './putFile';

export const UPLOAD_IDLE_TIMEOUT_SEC = 60;

export interface UploadOptions {
  /** The upload fails unless this member is signed in. */
  userId: string;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Aborting rejects with axios's CanceledError. */
  signal?: AbortSignal;
}

/** Fails a transfer that stops making progress. An iOS background session would wait for days. */
async function putFileWithTimeout(
  request: Omit<FileRequest, 'signal'>,
  signal: AbortSignal | undefined,
): Promise<FileResponse> {
  if (signal?.aborted) throw new CanceledError();
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  signal?.addEventListener('abort', abortTransfer);
  // Counting ticks excludes the time for which the app is suspended while the transfer continues.
  let idleSec = 0;
  const timer = setInterval(() => {
    idleSec += 1;
    if (idleSec >= UPLOAD_IDLE_TIMEOUT_SEC) abortTransfer();
  }, SECOND_MS);
  const onProgress = (sentBytes: number): void => {
    idleSec = 0;
    request.onProgress(sentBytes);
  };
  try {
    return await putFile({ ...request, onProgress, signal: controller.signal });
  } catch (cause) {
    throw signal?.aborted ? new CanceledError() : new ConnectionError('Upload failed', { cause });
  } finally {
    clearInterval(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}

async function uploadFile<E extends Endpoint>(
  endpoint: E,
  file: Pick<LocalMedia, 'id' | 'fileName' | 'contentType'>,
  { userId, signal }: UploadOptions,
  onProgress: FileRequest['onProgress'] = () => undefined,
): Promise<EndpointResponse<E>> {
  const fileUri = await findFileUri('uploads', file.fileName);
  if (!fileUri) throw new ApiError('media_unavailable');
  const url = getApiUrl(buildRequestPath(endpoint, { params: { key: file.id } }));
  return sendAuthorized(async (accessToken) => {
    const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': file.contentType };
    const response = await putFileWithTimeout({ url, fileUri, headers, onProgress }, signal);
    return readApiResponse(response) as EndpointResponse<E>;
  }, userId);
}

/** Uploads a file and a video's poster. A repeat skips a file that the server already has. */
export async function uploadMedia(media: LocalMedia, options: UploadOptions): Promise<MediaRef> {
  const { id, kind, contentType, bytes, poster } = media;
  const { uploaded } = await callApi(
    mediaEndpoints.createMedia,
    { body: { key: id, kind, contentType, bytes } },
    { asUserId: options.userId, signal: options.signal },
  );
  const posterFile = poster && { id, fileName: poster.fileName, contentType: 'image/jpeg' };
  const posterFields =
    posterFile && (await uploadFile(mediaEndpoints.uploadPoster, posterFile, options));
  const reportProgress = (sentBytes: number): void => options.onProgress?.(sentBytes / bytes);
  const mediaRef =
    uploaded ?? (await uploadFile(mediaEndpoints.uploadMedia, media, options, reportProgress));
  reportProgress(bytes);
  return { ...mediaRef, ...posterFields };
}
