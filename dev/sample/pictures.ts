import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { MemberCaller } from '../server/apiCaller';
import { uploadMediaFile } from '../server/uploadMedia';
import { drawIllustration } from './illustration/drawIllustration';
import { SUBJECTS, type Subject, type SubjectName } from './illustration/subjects';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const LONG_EDGE_PX = 1080;
const JPEG_QUALITY = 90;

// Rendering occupies libuv's thread pool, which new database connections also need.
const limitConcurrency = pLimit(2);

export interface PictureOptions {
  subject?: SubjectName;
  /** Width divided by height. A photo from SAMPLE_PHOTOS_DIR keeps its own shape. */
  aspect?: number;
}

async function pickPhotoPath(directory: string, random: SeededRandom): Promise<string> {
  const fileNames = (await readdir(directory)).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  if (fileNames.length === 0) {
    throw new Error(`SAMPLE_PHOTOS_DIR (${directory}) contains no JPEG, PNG or WebP file.`);
  }
  return join(directory, random.pickItem(fileNames.sort()));
}

/** Returns a JPEG that depends only on `seed`: an illustration, or a photo from SAMPLE_PHOTOS_DIR. */
export async function createSamplePicture(
  seed: number | string,
  { subject, aspect = 1 }: PictureOptions = {},
): Promise<Buffer> {
  const random = createSeededRandom(seed);
  const photoDirectory = process.env.SAMPLE_PHOTOS_DIR;
  if (photoDirectory) {
    return sharp(await pickPhotoPath(photoDirectory, random))
      .autoOrient()
      .resize(LONG_EDGE_PX, LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  }
  const size = {
    width: Math.round(LONG_EDGE_PX * Math.min(aspect, 1)),
    height: Math.round(LONG_EDGE_PX / Math.max(aspect, 1)),
  };
  const chosenSubject = subject
    ? SUBJECTS[subject]
    : random.pickItem<Subject>(Object.values(SUBJECTS));
  const svg = drawIllustration(chosenSubject, size, random);
  return sharp(Buffer.from(svg)).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

export async function uploadSamplePicture(
  member: MemberCaller,
  seed: number | string,
  options?: PictureOptions,
): Promise<MediaRef> {
  return limitConcurrency(async () =>
    uploadMediaFile(member, await createSamplePicture(seed, options), 'image/jpeg'),
  );
}
