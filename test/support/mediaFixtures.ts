import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { ApiCaller } from '@sumbi/dev/server/apiCaller';
import { uploadMediaFile } from '@sumbi/dev/server/uploadMedia';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

interface TestImageOptions {
  width?: number;
  height?: number;
  background?: string;
}

/** Returns the bytes of a JPEG of one colour. */
export function createTestImage(options: TestImageOptions = {}): Promise<Buffer> {
  const { width = 320, height = 240, background = '#1198f5' } = options;
  return sharp({ create: { width, height, background, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export async function uploadTestImage(
  member: ApiCaller,
  options?: TestImageOptions,
): Promise<MediaRef> {
  return uploadMediaFile(member, await createTestImage(options), 'image/jpeg');
}

/** `name` is a file in test/fixtures/clips. */
export function getTestClipPath(name: string): string {
  return fileURLToPath(new URL(`../fixtures/clips/${name}`, import.meta.url));
}

/** Uploads a clip with a poster. The default is four seconds of H.264, which every browser plays. */
export async function uploadTestClip(member: ApiCaller, name = 'silent.mp4'): Promise<MediaRef> {
  const contentType = name.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
  const clip = await readFile(getTestClipPath(name));
  return uploadMediaFile(member, clip, contentType, await createTestImage());
}

export async function downloadMedia(caller: ApiCaller, key: string, query = ''): Promise<Buffer> {
  const response = await caller.fetch(`/media/${key}${query}`);
  if (!response.ok) throw new Error(`GET /media/:key${query} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
