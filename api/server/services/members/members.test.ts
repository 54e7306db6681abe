import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { markAwaitingDeletion } from '@sumbi/test/support/memberFixtures';
import { createTestPost } from '@sumbi/test/support/postFixtures';
import { describe, expect, test } from 'vitest';

const server = await startSuiteServer();
const NOT_FOUND = { code: 'not_found' };

const createMembers = (count) =>
  Promise.all(Array.from({ length: count }, () => server.createMember()));
const followMember = (member, { id }) =>
  member.call(memberEndpoints.followMember, { params: { id } });
const blockMember = (member, { id }) =>
  member.call(memberEndpoints.blockMember, { params: { id } });
const getProfile = (viewer, { handle }) =>
  viewer.call(memberEndpoints.getMemberProfile, { params: { handle } });

async function searchHandles(viewer, q) {
  const page = await viewer.call(memberEndpoints.searchMembers, { query: { q } });
  return page.items.map((member) => member.handle);
}

describe('profiles', () => {
  test('a guest sees the counts of posts, followers and followed members', async () => {
    const [member, first, second] = await createMembers(3);
    await createTestPost(member);
    await followMember(first, member);
    await followMember(second, member);
    await followMember(member, first);

    expect(await getProfile(server.guest, member)).toMatchObject({
      postCount: 1,
      followerCount: 2,
      followingCount: 1,
      isFollowing: false,
    });
  });

  test('a member who awaits deletion has no profile and is not counted', async () => {
    const [member, follower] = await createMembers(2);
    await followMember(follower, member);
    await markAwaitingDeletion(server.db, follower);

    await expect(getProfile(server.guest, follower)).rejects.toMatchObject(NOT_FOUND);
    expect((await getProfile(server.guest, member)).followerCount).toBe(0);
  });
});

describe('follows', () => {
  test('following twice counts once', async () => {
    const [member, follower] = await createMembers(2);
    await Promise.all([followMember(follower, member), followMember(follower, member)]);

    expect(await getProfile(follower, member)).toMatchObject({
      followerCount: 1,
      isFollowing: true,
    });
  });

  test('a member cannot follow their own account', async () => {
    const member = await server.createMember();
    await expect(followMember(member, member)).rejects.toMatchObject({ code: 'target_is_self' });
  });

  test('paging lists each follower once when all share a timestamp', async () => {
    const [member, ...followers] = await createMembers(6);
    const createdAt = new Date();
    const rows = followers.map(({ id }) => ({ followerId: id, followeeId: member.id, createdAt }));
    await server.db.insertInto('follows').values(rows).execute();

    const listedIds = [];
    let cursor;
    do {
      const page = await server.guest.call(memberEndpoints.listFollowers, {
        params: { handle: member.handle },
        query: { cursor, limit: 2 },
      });
      listedIds.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);

    expect(listedIds.sort()).toEqual(followers.map(({ id }) => id).sort());
  });
});

describe('blocks', () => {
  test('a block ends the follows in both directions', async () => {
    const [blocker, blocked] = await createMembers(2);
    await followMember(blocker, blocked);
    await followMember(blocked, blocker);
    await blockMember(blocker, blocked);

    expect(await getProfile(server.guest, blocker)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('a follow that races a block does not survive it', async () => {
    const [blocker, ...followers] = await createMembers(9);
    await Promise.allSettled(
      followers.flatMap((follower) => [
        followMember(follower, blocker),
        blockMember(blocker, follower),
      ]),
    );

    expect((await getProfile(server.guest, blocker)).followerCount).toBe(0);
  });

  test('the blocked member cannot open, find or follow the blocker', async () => {
    const [blocker, blocked] = await createMembers(2);
    await blockMember(blocker, blocked);

    await expect(getProfile(blocked, blocker)).rejects.toMatchObject(NOT_FOUND);
    await expect(followMember(blocked, blocker)).rejects.toMatchObject(NOT_FOUND);
    expect(await searchHandles(blocked, blocker.handle)).toEqual([]);
  });

  test('the blocker sees the block until they remove it', async () => {
    const [blocker, blocked] = await createMembers(2);
    await blockMember(blocker, blocked);
    const { items } = await blocker.call(memberEndpoints.listBlockedMembers, { query: {} });
    expect(items.map(({ id }) => id)).toEqual([blocked.id]);
    expect((await getProfile(blocker, blocked)).isBlocked).toBe(true);

    await blocker.call(memberEndpoints.unblockMember, { params: { id: blocked.id } });
    expect((await getProfile(blocker, blocked)).isBlocked).toBe(false);
  });
});

describe('search', () => {
  test.each([
    ['하늘', '김하늘'],
    ['도윤'.normalize('NFD'), '이도윤'],
    ['小雨', '林小雨'],
    ['王', '王浩然'],
    ['ｳﾐ', '佐藤うみ'],
    ['jose SAN', 'José Santos'],
  ])('%s finds %s', async (q, displayName) => {
    const member = await server.createMember({ displayName });
    expect(await searchHandles(server.guest, q)).toEqual([member.handle]);
  });

  test('handles that start with the query come first, across pages', async () => {
    await server.createMember({ handle: 'a_manta' });
    await server.createMember({ handle: 'manta_fan' });
    const query = { q: '@manta', limit: 1 };
    const firstPage = await server.guest.call(memberEndpoints.searchMembers, { query });
    const secondPage = await server.guest.call(memberEndpoints.searchMembers, {
      query: { ...query, cursor: firstPage.nextCursor },
    });

    expect([firstPage.items[0].handle, secondPage.items[0].handle]).toEqual([
      'manta_fan',
      'a_manta',
    ]);
  });

  test('a renamed member is found by the new name only', async () => {
    const member = await server.createMember({ displayName: 'Barracuda' });
    await member.call(accountEndpoints.updateMe, { body: { displayName: 'Nudibranch' } });

    expect(await searchHandles(server.guest, 'nudi')).toEqual([member.handle]);
    expect(await searchHandles(server.guest, 'barracuda')).toEqual([]);
  });

  test('an empty query lists the members whom the viewer follows', async () => {
    const [member, followed] = await createMembers(2);
    await followMember(member, followed);

    expect(await searchHandles(member, '')).toEqual([followed.handle]);
    expect(await searchHandles(server.guest, '')).toEqual([]);
  });
});
