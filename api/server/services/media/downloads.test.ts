import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { downloadMedia, uploadTestClip, uploadTestImage } from '@sumbi/test/support/mediaFixtures';
import { insertBlock, markAwaitingDeletion } from '@sumbi/test/support/memberFixtures';
import { createTestPost } from '@sumbi/test/support/postFixtures';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { setContentStatus } from '../posts/visibility';
import { attachMedia } from './attachments';

const server = await startSuiteServer();
const { guest } = server;
const owner = await server.createMember();
const otherMember = await server.createMember();
const blockedMember = await server.createMember();
const moderator = await server.createMember({ isModerator: true });
await insertBlock(server.db, owner, blockedMember);

async function postMedia(upload = uploadTestImage) {
  const { key } = await upload(owner);
  const post = await createTestPost(owner, { type: 'photo', mediaKeys: [key] });
  return { key, postId: post.id };
}

async function attachImage(type: string, member = owner, id: string = randomUUID()) {
  const { key } = await uploadTestImage(member);
  await attachMedia(server.db, { ownerId: member.id, keys: [key], target: { type, id } });
  return key;
}

async function listAllowedRoles(path: string) {
  const callers = { guest, owner, otherMember, blockedMember, moderator };
  const roles = [];
  for (const [role, caller] of Object.entries(callers)) {
    if ((await caller.fetch(`/media/${path}`)).ok) roles.push(role);
  }
  return roles;
}

async function signKey(key: string) {
  return (await owner.call(mediaEndpoints.getMediaAccess, { params: { key } })).signature;
}

describe('permissions', () => {
  test('an unattached file is served only to its owner', async () => {
    expect(await listAllowedRoles((await uploadTestImage(owner)).key)).toEqual(['owner']);
  });

  test.each(['dive', 'observation', 'license'])('a %s photo is private', async (type) => {
    expect(await listAllowedRoles(await attachImage(type))).toEqual(['owner']);
  });

  test('the photo of a post is served to everyone but a blocked member', async () => {
    const { key } = await postMedia();
    expect(await listAllowedRoles(key)).toEqual(['guest', 'owner', 'otherMember', 'moderator']);
  });

  test.each(['', '?rendition=light', '?width=320', '/access'])(
    'a hidden video at "%s" is served only to its author and moderators',
    async (suffix) => {
      const { key, postId } = await postMedia(uploadTestClip);
      await setContentStatus(server.db, { type: 'post', id: postId }, 'hidden');
      expect(await listAllowedRoles(key + suffix)).toEqual(['owner', 'moderator']);
    },
  );

  test('an avatar is hidden once its member requests deletion', async () => {
    const member = await server.createMember();
    const key = await attachImage('avatar', member, member.id);
    expect(await listAllowedRoles(key)).toContain('guest');
    await markAwaitingDeletion(server.db, member);
    expect(await listAllowedRoles(key)).toEqual([]);
  });
});

describe('signatures', () => {
  test('a signature serves a private file without a token, uncached', async () => {
    const key = await attachImage('dive');
    const response = await guest.fetch(`/media/${key}?signature=${await signKey(key)}`);
    expect([response.status, response.headers.get('cache-control')]).toEqual([
      200,
      'private, no-store',
    ]);
  });

  test('a signature expires', async () => {
    const key = await attachImage('dive');
    const signature = await signKey(key);
    server.clock.advanceBy(11 * MINUTE_MS);
    expect((await guest.fetch(`/media/${key}?signature=${signature}`)).status).toBe(404);
  });

  test('a signature opens no other file', async () => {
    const signature = await signKey((await postMedia()).key);
    const response = await guest.fetch(
      `/media/${await attachImage('dive')}?signature=${signature}`,
    );
    expect(response.status).toBe(404);
  });

  test('a signature is not an access token', async () => {
    const headers = { Authorization: `Bearer ${await signKey(await attachImage('dive'))}` };
    expect((await guest.fetch('/me', { headers })).status).toBe(401);
  });
});

describe('serving', () => {
  test('a width is rounded up to a kept size', async () => {
    const resized = await downloadMedia(guest, (await postMedia()).key, '?width=100');
    expect(await sharp(resized).metadata()).toMatchObject({
      format: 'webp',
      width: 160,
      height: 120,
    });
  });

  test('the full-size image is served when a size cannot be stored', async () => {
    const { key } = await postMedia();
    vi.spyOn(server.context.mediaStore, 'writeObject').mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await downloadMedia(guest, key, '?width=100')).toEqual(await downloadMedia(guest, key));
  });

  test('a public file is cacheable', async () => {
    const { headers } = await guest.fetch(`/media/${(await postMedia()).key}`);
    expect(headers.get('cache-control')).toMatch(/^public, .*immutable$/);
  });

  test('a HEAD request reports the length', async () => {
    const { key } = await postMedia();
    const { headers } = await guest.fetch(`/media/${key}`, { method: 'HEAD' });
    expect(Number(headers.get('content-length'))).toBe((await downloadMedia(guest, key)).length);
  });

  test('a matching ETag is answered with 304', async () => {
    const path = `/media/${(await postMedia()).key}`;
    const headers = { 'If-None-Match': (await guest.fetch(path)).headers.get('etag') };
    expect((await guest.fetch(path, { headers })).status).toBe(304);
  });

  test.each([
    { range: 'bytes=0-1', status: 206, offsets: [0, 2] },
    { range: 'bytes=100-', status: 206, offsets: [100] },
    { range: 'bytes=-50', status: 206, offsets: [-50] },
    { range: 'bytes=9999999-', status: 416, offsets: [0, 0] },
    { range: 'malformed', status: 200, offsets: [0] },
  ])('the range "$range" is answered with $status', async ({ range, status, offsets }) => {
    const { key } = await postMedia(uploadTestClip);
    const expectedBytes = (await downloadMedia(guest, key)).subarray(...offsets);
    const response = await guest.fetch(`/media/${key}`, { headers: { range } });
    expect([response.status, Buffer.from(await response.arrayBuffer())]).toEqual([
      status,
      expectedBytes,
    ]);
  });
});
