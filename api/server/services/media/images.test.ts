import { createTestImage } from '@sumbi/test/support/mediaFixtures';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { normalizeImage } from './images';

const directory = await mkdtemp(join(tmpdir(), 'sumbi-images-'));
afterAll(() => rm(directory, { recursive: true }));

async function normalizeBytes(input: Buffer | string) {
  await writeFile(join(directory, 'input'), input);
  const image = await normalizeImage(join(directory, 'input'), join(directory, 'output'));
  return { ...image, bytes: await readFile(join(directory, 'output')) };
}

async function readPixel(image: Buffer, left: number, top: number) {
  const pixel = sharp(image, { ignoreIcc: true }).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())];
}

// The stored pixels are 60 × 40, and white only in the top-left corner.
test.each([
  { orientation: 1, width: 60, height: 40, left: 0, top: 0 },
  { orientation: 2, width: 60, height: 40, left: 59, top: 0 },
  { orientation: 3, width: 60, height: 40, left: 59, top: 39 },
  { orientation: 4, width: 60, height: 40, left: 0, top: 39 },
  { orientation: 5, width: 40, height: 60, left: 0, top: 0 },
  { orientation: 6, width: 40, height: 60, left: 39, top: 0 },
  { orientation: 7, width: 40, height: 60, left: 39, top: 59 },
  { orientation: 8, width: 40, height: 60, left: 0, top: 59 },
])(
  'EXIF orientation $orientation comes out upright',
  async ({ orientation, left, top, ...size }) => {
    const input = await sharp(await createTestImage({ width: 16, height: 16, background: 'white' }))
      .extend({ right: 44, bottom: 24, background: 'black' })
      .withMetadata({ orientation })
      .toBuffer();
    const image = await normalizeBytes(input);
    expect(image).toMatchObject(size);
    expect(await sharp(image.bytes).metadata()).toMatchObject(size);
    expect((await readPixel(image.bytes, left, top))[0]).toBeGreaterThan(240);
  },
);

test('a Display P3 image keeps its color', async () => {
  const input = await sharp(await createTestImage({ background: 'rgb(230, 40, 40)' }))
    .withIccProfile('p3')
    .toBuffer();
  const pixel = await readPixel((await normalizeBytes(input)).bytes, 0, 0);
  expect(pixel).toEqual([230, 40, 40].map((channel) => expect.closeTo(channel, -1)));
});

test('the long edge is reduced to 2,048 pixels', async () => {
  const image = await normalizeBytes(await createTestImage({ width: 100, height: 4096 }));
  expect(image).toMatchObject({ width: 50, height: 2048 });
});

test.each(['png', 'webp'] as const)('a grayscale %s file is accepted', async (format) => {
  const input = await sharp(await createTestImage())
    .toColorspace('b-w')
    .toFormat(format)
    .toBuffer();
  expect(await normalizeBytes(input)).toMatchObject({ width: 320, height: 240 });
});

test('a header that declares too many pixels is refused', async () => {
  const input = await createTestImage();
  const frameHeaderOffset = input.indexOf(Buffer.from([0xff, 0xc0]));
  input.writeUInt16BE(30_000, frameHeaderOffset + 5);
  input.writeUInt16BE(30_000, frameHeaderOffset + 7);
  await expect(normalizeBytes(input)).rejects.toMatchObject({ code: 'image_too_large' });
});

test('a truncated image is refused', async () => {
  const input = (await createTestImage()).subarray(0, -200);
  await expect(normalizeBytes(input)).rejects.toMatchObject({ code: 'image_unreadable' });
});

test('an SVG document is refused', async () => {
  const input = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';
  await expect(normalizeBytes(input)).rejects.toMatchObject({ code: 'image_unreadable' });
});
