import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { SECOND_MS } from '@sumbi/core/time/calendar';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { uploadTestImage } from '@sumbi/test/support/mediaFixtures';
import { insertBlock, markAwaitingDeletion } from '@sumbi/test/support/memberFixtures';
import { insertSite } from '@sumbi/test/support/placeFixtures';
import { createTestPost, listPostIds } from '@sumbi/test/support/postFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setContentStatus } from './visibility';

const server = await startSuiteServer();
const { db, guest } = server;

/** Inserts one post for each author id, all with one timestamp, and returns the ids in feed order. */
async function insertPosts(authorIds) {
  const createdAt = '2026-03-01T00:00:00Z';
  const posts = authorIds.map((authorId) => ({
    id: randomUUID(),
    authorId,
    type: 'story',
    createdAt,
  }));
  await db.insertInto('posts').values(posts).execute();
  return posts
    .map((post) => post.id)
    .sort()
    .reverse();
}

async function listTagLabels(caller, q) {
  const { items } = await caller.call(postEndpoints.listTags, { query: { q } });
  return items.map((tag) => tag.label);
}

describe('paging', () => {
  test("lists each survivor once while posts are added and the cursor's post is deleted", async () => {
    const author = await server.createMember();
    const expectedIds = await insertPosts(Array(45).fill(author.id));
    const listedIds = [];
    let cursor;
    do {
      const page = await guest.call(postEndpoints.listPosts, {
        query: { authorId: author.id, cursor },
      });
      listedIds.push(...page.items.map((post) => post.id));
      cursor = page.nextCursor;
      await author.call(postEndpoints.deletePost, { params: { id: listedIds.at(-1) } });
      await createTestPost(author);
    } while (cursor);
    expect(listedIds).toEqual(expectedIds);
  });

  test('lists the posts of one handle', async () => {
    const author = await server.createMember();
    const post = await createTestPost(author);
    await createTestPost(await server.createMember());
    const query = { authorHandle: author.handle };
    expect((await guest.call(postEndpoints.listPosts, { query })).items).toMatchObject([
      { id: post.id },
    ]);
  });

  test.each([3, 60])('lists exactly the posts of %i followees', async (followeeCount) => {
    const follower = await server.createMember();
    const users = await db
      .insertInto('users')
      .values(Array(followeeCount + 1).fill({ bio: '' }))
      .returning('id')
      .execute();
    const [strangerId, ...followeeIds] = users.map((user) => user.id);
    await db
      .insertInto('follows')
      .values(followeeIds.map((followeeId) => ({ followerId: follower.id, followeeId })))
      .execute();
    await insertPosts(Array(30).fill(strangerId));
    const expectedIds = await insertPosts(
      Array.from({ length: 70 }, (_, index) => followeeIds[index % followeeCount]),
    );
    expect(await listPostIds(follower, { following: true })).toEqual(expectedIds);
  });

  test('lists saved posts in the order of saving', async () => {
    const member = await server.createMember();
    const [olderPost, newerPost] = [await createTestPost(member), await createTestPost(member)];
    await member.call(postEndpoints.savePost, { params: newerPost });
    server.clock.advanceBy(SECOND_MS);
    await member.call(postEndpoints.savePost, { params: olderPost });
    expect(await listPostIds(member, { saved: true, limit: 1 })).toEqual([
      olderPost.id,
      newerPost.id,
    ]);
  });

  test.each(['following', 'saved'])('refuses the %s filter to a guest', async (filterName) => {
    await expect(listPostIds(guest, { [filterName]: true })).rejects.toMatchObject({ status: 401 });
  });
});

describe('search', () => {
  test.each([
    ['문섬', '문섬에서 문어를 봤다'],
    ['문섬'.normalize('NFD'), '문섬에서 문어를 봤다'],
    ['문섬', '문섬에서 문어를 봤다'.normalize('NFD')],
    ['海龟', '今天看到海龟了'],
    ['龟', '今天看到海龟了'],
    ['うみがめ', 'ウミガメを見た'],
    ['ｳﾐｶﾞﾒ', 'ウミガメを見た'],
    ['SHARK thresher', 'A thresher shark at dawn'],
  ])('%s finds %s', async (q, text) => {
    const post = await createTestPost(await server.createMember(), { text });
    expect(await listPostIds(guest, { q })).toContain(post.id);
  });

  test.each([
    ['abc', 'ab bc'],
    ['%', 'No percent sign'],
    ['manta wreck', 'Only a manta'],
  ])('%s does not find %s', async (q, text) => {
    const post = await createTestPost(await server.createMember(), { text });
    expect(await listPostIds(guest, { q })).not.toContain(post.id);
  });

  test('pages through its results, newest first', async () => {
    const author = await server.createMember();
    const expectedIds = [];
    for (let index = 0; index < 5; index += 1) {
      expectedIds.unshift((await createTestPost(author, { text: 'A nudibranch' })).id);
      server.clock.advanceBy(SECOND_MS);
    }
    expect(await listPostIds(guest, { q: 'nudibranch', limit: 2 })).toEqual(expectedIds);
  });

  test('suggests each tag with the prefix once, as it is written', async () => {
    const author = await server.createMember();
    await createTestPost(author, { text: '#マクロ #マンタ' });
    await createTestPost(author, { text: '#マクロ #ワイド' });
    expect(await listTagLabels(guest, '#ま')).toEqual(['マクロ', 'マンタ']);
  });
});

describe('visibility', () => {
  const ALL_READS = [
    'feed',
    'following',
    'profile',
    'site',
    'saved',
    'search',
    'tag',
    'tags',
    'post',
    'comments',
    'media',
  ];

  async function createScenario() {
    const [author, reader] = [await server.createMember(), await server.createMember()];
    const post = await createTestPost(author, {
      text: `#${author.handle}`,
      siteId: await insertSite(db),
      mediaKeys: [(await uploadTestImage(author)).key],
    });
    await reader.call(postEndpoints.savePost, { params: post });
    await db
      .insertInto('follows')
      .values({ followerId: reader.id, followeeId: author.id })
      .execute();
    return { author, reader, post };
  }

  async function listReadsThatShowPost({ author, reader, post }) {
    const isListed = async (filter) => (await listPostIds(reader, filter)).includes(post.id);
    const isServed = async (path) => (await reader.fetch(path)).ok;
    const results = {
      feed: await isListed({}),
      following: await isListed({ following: true }),
      profile: await isListed({ authorId: author.id, hasMedia: true }),
      site: await isListed({ siteId: post.siteId }),
      saved: await isListed({ saved: true }),
      search: await isListed({ q: author.handle }),
      tag: await isListed({ tag: author.handle }),
      tags: (await listTagLabels(reader, author.handle)).length > 0,
      post: await isServed(`/posts/${post.id}`),
      comments: await isServed(`/posts/${post.id}/comments`),
      media: await isServed(`/media/${post.media[0].key}`),
    };
    return ALL_READS.filter((read) => results[read]);
  }

  const hidePost = ({ post }) => setContentStatus(db, { type: 'post', id: post.id }, 'hidden');

  test('every read shows an active post', async () => {
    expect(await listReadsThatShowPost(await createScenario())).toEqual(ALL_READS);
  });

  test.each([
    ['it is hidden', hidePost],
    ['the reader blocks its author', ({ author, reader }) => insertBlock(db, reader, author)],
    ['its author blocks the reader', ({ author, reader }) => insertBlock(db, author, reader)],
    ['its author awaits deletion', ({ author }) => markAwaitingDeletion(db, author)],
  ])('no read shows a post when %s', async (_cause, withdrawPost) => {
    const scenario = await createScenario();
    await withdrawPost(scenario);
    expect(await listReadsThatShowPost(scenario)).toEqual([]);
  });

  test('the author still sees a hidden post, marked as hidden', async () => {
    const scenario = await createScenario();
    await hidePost(scenario);
    const { items } = await scenario.author.call(postEndpoints.listPosts, {
      query: { authorId: scenario.author.id },
    });
    expect(items).toMatchObject([{ id: scenario.post.id, status: 'hidden' }]);
  });

  test('a moderator can open a hidden post', async () => {
    const scenario = await createScenario();
    await hidePost(scenario);
    const moderator = await server.createMember({ isModerator: true });
    expect(await moderator.call(postEndpoints.getPost, { params: scenario.post })).toMatchObject({
      status: 'hidden',
    });
  });
});
