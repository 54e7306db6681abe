import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import { MAX_FILE_BYTES } from '@sumbi/core/media/limits';
import { HOUR_MS } from '@sumbi/core/time/calendar';
import { uploadMediaFile } from '@sumbi/dev/server/uploadMedia';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import {
  createTestImage,
  downloadMedia,
  uploadTestClip,
  uploadTestImage,
} from '@sumbi/test/support/mediaFixtures';
import { insertResort } from '@sumbi/test/support/placeFixtures';
import { createTestPost } from '@sumbi/test/support/postFixtures';
import { EventEmitter, once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { attachMedia } from './attachments';
import { deleteMemberMedia, UNATTACHED_RETENTION_MS } from './deleteMedia';
import { writeLockedMedia } from './mediaRows';
import { receiveMedia } from './uploads';

const server = await startSuiteServer();
const member = await server.createMember();
const image = await createTestImage();
const LARGEST_VIDEO = { kind: 'video', contentType: 'video/mp4', bytes: MAX_FILE_BYTES.video };

function reserveKey(values = {}, caller = member) {
  const body = { kind: 'image', contentType: 'image/jpeg', bytes: image.length, ...values };
  return caller.call(mediaEndpoints.createMedia, { body });
}

async function putBody(key: string, body: Buffer, caller = member) {
  return (await caller.fetch(`/media/${key}`, { method: 'PUT', body })).json();
}

async function listStoredFiles(key: string) {
  const paths = await readdir(server.environment.MEDIA_DIR, { recursive: true });
  return paths.filter((path) => path.includes(key));
}

async function sweepAfter(durationMs: number) {
  server.clock.advanceBy(durationMs);
  await server.runScheduledJob('sweep_unattached_media');
}

describe('reserving', () => {
  test('a repeat reports that the file is already uploaded', async () => {
    const media = await uploadTestImage(member);
    expect(await reserveKey({ key: media.key })).toEqual({ key: media.key, uploaded: media });
  });

  test('the key of another member is refused', async () => {
    const { key } = await uploadTestImage(await server.createMember());
    await expect(reserveKey({ key })).rejects.toMatchObject({ code: 'id_taken' });
  });

  test('a video one byte over 200 MB is refused', async () => {
    const reservation = reserveKey({ ...LARGEST_VIDEO, bytes: MAX_FILE_BYTES.video + 1 });
    await expect(reservation).rejects.toMatchObject({ code: 'video_too_large', status: 413 });
  });

  test.each([
    { membership: 'none', expectedCodes: ['media_quota_exceeded', 'media_quota_exceeded'] },
    { membership: 'active', expectedCodes: [] },
  ])('12 concurrent videos respect the quota of membership $membership', async (row) => {
    const owner = await server.createMember({ membership: row.membership });
    const reservations = Array.from({ length: 12 }, () => reserveKey(LARGEST_VIDEO, owner));
    const results = await Promise.allSettled(reservations);
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(row.expectedCodes);
  });
});

describe('uploading', () => {
  test('a repeat with other bytes changes nothing', async () => {
    const media = await uploadTestImage(member);
    expect(await putBody(media.key, await createTestImage({ width: 10 }))).toEqual(media);
    expect((await sharp(await downloadMedia(member, media.key)).metadata()).width).toBe(320);
  });

  test('another member cannot upload to the key', async () => {
    const { error } = await putBody((await reserveKey()).key, image, await server.createMember());
    expect(error.code).toBe('not_found');
  });

  test.each([
    { code: 'payload_too_large', body: Buffer.alloc(8_000_000) },
    { code: 'upload_incomplete', body: image.subarray(0, 100) },
    { code: 'image_unreadable', body: Buffer.alloc(image.length) },
  ])('an upload that is refused with $code can be retried', async ({ code, body }) => {
    const { key } = await reserveKey();
    expect(await putBody(key, body)).toMatchObject({ error: { code } });
    expect(await putBody(key, image)).toMatchObject({ key, width: 320 });
  });

  test('a dropped connection stores nothing', async () => {
    const { key } = await reserveKey();
    const body = new PassThrough({ read: () => body.destroy() });
    body.push(image.subarray(0, 100));
    const upload = receiveMedia(server.context, { ownerId: member.id, key, body });
    await expect(upload).rejects.toMatchObject({ code: 'upload_incomplete' });
    expect(await listStoredFiles(key)).toEqual([]);
  });

  test('an upload that the store refuses can be retried', async () => {
    const { key } = await reserveKey();
    vi.spyOn(server.context.mediaStore, 'writeObject').mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await putBody(key, image)).toMatchObject({ error: { code: 'media_store_unavailable' } });
    expect(await putBody(key, image)).toMatchObject({ key });
  });

  test('a stalled store leaves database connections for other requests', async () => {
    const { key } = await reserveKey();
    const store = new EventEmitter();
    const storeRecovery = once(store, 'recover');
    const writes = Array.from({ length: server.context.settings.DATABASE_POOL_SIZE }, () =>
      writeLockedMedia(server.db, key, () => storeRecovery),
    );
    const { status } = await member.fetch('/me');
    store.emit('recover');
    await Promise.all(writes);
    expect(status).toBe(200);
  });

  test.each(['', '?width=160'])('the file served at "%s" holds no location', async (query) => {
    const input = await sharp(image)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 13/1 37/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">33,13.6N</x:xmpmeta>')
      .toBuffer();
    const { key } = await uploadMediaFile(member, input, 'image/jpeg');
    const { exif, xmp } = await sharp(await downloadMedia(member, key, query)).metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
  });
});

describe('deleting', () => {
  test('the sweep deletes an old unattached video with its poster and sizes', async () => {
    const { key } = await uploadTestClip(member);
    await downloadMedia(member, key, '?width=160');
    expect(await listStoredFiles(key)).toHaveLength(3);
    await sweepAfter(UNATTACHED_RETENTION_MS + HOUR_MS);
    expect(await listStoredFiles(key)).toEqual([]);
  });

  test('the sweep keeps a recent unattached file', async () => {
    const { key } = await uploadTestImage(member);
    await sweepAfter(UNATTACHED_RETENTION_MS - HOUR_MS);
    expect(await listStoredFiles(key)).toHaveLength(1);
  });

  test('the sweep keeps an attached file', async () => {
    const { key } = await uploadTestImage(member);
    await member.call(accountEndpoints.updateMe, { body: { avatarKey: key } });
    await sweepAfter(UNATTACHED_RETENTION_MS + HOUR_MS);
    expect(await listStoredFiles(key)).toHaveLength(1);
  });

  test('the sweep deletes a file whose target a cascade removed', async () => {
    const { key } = await uploadTestImage(member);
    const post = await createTestPost(member, { type: 'photo', mediaKeys: [key] });
    await server.db.deleteFrom('posts').where('id', '=', post.id).execute();
    await server.runScheduledJob('detach_orphaned_media');
    await sweepAfter(UNATTACHED_RETENTION_MS + HOUR_MS);
    expect(await listStoredFiles(key)).toEqual([]);
  });

  test('a purge deletes the files of the member, except resort photos', async () => {
    const owner = await server.createMember();
    const [photo, resortPhoto] = [await uploadTestImage(owner), await uploadTestImage(owner)];
    const target = { type: 'resort', id: await insertResort(server.db, [owner.id]) };
    await attachMedia(server.db, { ownerId: owner.id, keys: [resortPhoto.key], target });
    await deleteMemberMedia(server.context, owner.id);
    expect(await listStoredFiles(photo.key)).toEqual([]);
    expect(await listStoredFiles(resortPhoto.key)).toHaveLength(1);
  });
});
