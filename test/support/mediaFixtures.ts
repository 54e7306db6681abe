import type { MediaRef } from '@sumbi/core/media/mediaRef';
import sharp from 'sharp';
import type { ApiCaller } from '../../dev/server/apiCaller';
import { uploadMediaFile } from '../../dev/server/uploadMedia';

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
