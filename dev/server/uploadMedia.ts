import { ApiError, type ErrorBody } from '@sumbi/core/contract/errors';
import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import { mediaRefSchema, type MediaRef } from '@sumbi/core/media/mediaRef';
import type { ApiCaller } from './apiCaller';

async function putFile(member: ApiCaller, path: string, bytes: Uint8Array): Promise<unknown> {
  const response = await member.fetch(path, { method: 'PUT', body: new Uint8Array(bytes) });
  const body: unknown = await response.json();
  if (!response.ok) throw new ApiError((body as ErrorBody).error.code);
  return body;
}

/** Uploads a file through the API, as the app does. `poster` is the cover image of a video. */
export async function uploadMediaFile(
  member: ApiCaller,
  bytes: Uint8Array,
  contentType: string,
  poster?: Uint8Array,
): Promise<MediaRef> {
  const kind = contentType.startsWith('video/') ? 'video' : 'image';
  const { key } = await member.call(mediaEndpoints.createMedia, {
    body: { kind, contentType, bytes: bytes.length },
  });
  if (poster) await putFile(member, `/media/${key}/poster`, poster);
  return mediaRefSchema.parse(await putFile(member, `/media/${key}`, bytes));
}
