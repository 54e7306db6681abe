import { isProgramInstalled } from '@sumbi/dev/server/programs';
import { uploadMediaFile } from '@sumbi/dev/server/uploadMedia';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import {
  createTestImage,
  downloadMedia,
  getTestClipPath,
  uploadTestClip,
} from '@sumbi/test/support/mediaFixtures';
import { createTestPost } from '@sumbi/test/support/postFixtures';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createRendition } from './renditions';

const server = await startSuiteServer();
const member = await server.createMember();
const LIGHT = '?rendition=light';
// The clips hold the position as text, and as the fixed-point numbers of a `loci` box.
const LOCATION_PATTERN = /33\.2271|loci/;

afterEach(async () => {
  vi.unstubAllEnvs();
  await server.context.pool.query(
    'SELECT FROM graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
  );
});

async function inspectClip(key: string, query?: string) {
  const source = new BufferSource(await downloadMedia(member, key, query));
  const input = new Input({ source, formats: [MP4] });
  const video = await input.getPrimaryVideoTrack();
  return {
    codecs: await Promise.all((await input.getTracks()).map((track) => track.getCodec())),
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
    isHdr: await video.hasHighDynamicRange(),
  };
}

async function getPosterSize(key: string) {
  const { width, height } = await sharp(await downloadMedia(member, key, '?width=640')).metadata();
  return { width, height };
}

async function putSquarePoster(key: string) {
  const body = await createTestImage({ width: 50, height: 50 });
  await member.fetch(`/media/${key}/poster`, { method: 'PUT', body });
}

describe('uploading', () => {
  test.each([
    { name: 'silent.mp4', expected: { codecs: ['avc'], isHdr: false } },
    { name: 'hevc.mov', expected: { codecs: ['hevc', 'aac'], isHdr: false } },
    { name: 'hdr.mov', expected: { codecs: ['hevc'], isHdr: true } },
  ])('$name is served as an MP4 with its tracks', async ({ name, expected }) => {
    expect(await inspectClip((await uploadTestClip(member, name)).key)).toMatchObject(expected);
  });

  test('a rotated clip reports and keeps its displayed size', async () => {
    const media = await uploadTestClip(member, 'rotated.mov');
    expect(media).toMatchObject({ width: 90, height: 160, durationSec: expect.closeTo(1, 1) });
    expect(await inspectClip(media.key)).toMatchObject({ width: 90, height: 160 });
  });

  test('a clip that was trimmed between key frames reports its trimmed duration', async () => {
    expect((await uploadTestClip(member, 'trimmed.mov')).durationSec).toBeCloseTo(2.2, 1);
  });

  test('the index is moved before the media data', async () => {
    const clip = await downloadMedia(member, (await uploadTestClip(member)).key);
    expect(clip.toString('latin1')).toMatch(/moov.*mdat/s);
  });

  test.each(['hevc.mov', 'telemetry.mp4'])('the location in %s is removed', async (name) => {
    expect(await readFile(getTestClipPath(name), 'latin1')).toMatch(LOCATION_PATTERN);
    const clip = await downloadMedia(member, (await uploadTestClip(member, name)).key);
    expect(clip.toString('latin1')).not.toMatch(LOCATION_PATTERN);
  });

  test.each([
    { name: 'too-long.mp4', code: 'video_too_long' },
    { name: 'mpeg4.mp4', code: 'video_unreadable' },
  ])('$name is refused with $code', async ({ name, code }) => {
    await expect(uploadTestClip(member, name)).rejects.toMatchObject({ code });
  });

  test('an image that is declared as a video is refused', async () => {
    const upload = uploadMediaFile(member, await createTestImage(), 'video/mp4');
    await expect(upload).rejects.toMatchObject({ code: 'video_unreadable' });
  });

  test('a clip with a complete index and truncated media data is refused', async () => {
    const clip = await downloadMedia(member, (await uploadTestClip(member)).key);
    const upload = uploadMediaFile(member, clip.subarray(0, -300), 'video/mp4');
    await expect(upload).rejects.toMatchObject({ code: 'video_unreadable' });
  });
});

describe('posters', () => {
  test('the poster of an unattached video can be replaced', async () => {
    const { key } = await uploadTestClip(member);
    await getPosterSize(key);
    await putSquarePoster(key);
    expect(await getPosterSize(key)).toEqual({ width: 50, height: 50 });
  });

  test('the poster of a posted video does not change', async () => {
    const { key } = await uploadTestClip(member);
    await createTestPost(member, { type: 'video', mediaKeys: [key] });
    await putSquarePoster(key);
    expect(await getPosterSize(key)).toEqual({ width: 320, height: 240 });
  });
});

describe('renditions', () => {
  test('a small H.264 clip is its own light rendition', async () => {
    const { key } = await uploadTestClip(member);
    expect(await downloadMedia(member, key, LIGHT)).toEqual(await downloadMedia(member, key));
  });

  test('without ffmpeg the job ends and only the original is served', async () => {
    const { key } = await uploadTestClip(member, 'hevc.mov');
    vi.stubEnv('PATH', server.environment.MEDIA_DIR);
    await server.runQueuedJobs();
    await expect
      .poll(() => server.context.pool.query('SELECT FROM graphile_worker.jobs'))
      .toMatchObject({ rowCount: 0 });
    expect((await member.fetch(`/media/${key}${LIGHT}`)).status).toBe(404);
    expect((await member.fetch(`/media/${key}`)).status).toBe(200);
  });
});

describe.skipIf(!isProgramInstalled('ffmpeg'))('renditions with ffmpeg', () => {
  test.each([
    { name: 'rotated.mov', expected: { codecs: ['avc', 'aac'], width: 90, height: 160 } },
    { name: 'hdr.mov', expected: { codecs: ['avc'], isHdr: false } },
  ])('$name is converted to H.264', async ({ name, expected }) => {
    const { key } = await uploadTestClip(member, name);
    await server.runQueuedJobs();
    expect(await inspectClip(key, LIGHT)).toMatchObject(expected);
  });

  test('an attempt that the store refuses fails, and the next one succeeds', async () => {
    const { key } = await uploadTestClip(member, 'hevc.mov');
    const runAttempt = () => createRendition(server.context, key, new AbortController().signal);
    vi.spyOn(server.context.mediaStore, 'writeObject').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(runAttempt()).rejects.toThrow('ENOSPC');
    await runAttempt();
    expect((await member.fetch(`/media/${key}${LIGHT}`)).status).toBe(200);
  });

  test('a video without a poster gets its first frame, upright', async () => {
    const clip = await readFile(getTestClipPath('rotated.mov'));
    const { key } = await uploadMediaFile(member, clip, 'video/quicktime');
    await server.runQueuedJobs();
    expect(await getPosterSize(key)).toEqual({ width: 90, height: 160 });
  });
});
