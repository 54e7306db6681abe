import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { uploadTestImage } from '@sumbi/test/support/mediaFixtures';
import { insertResort, insertSite } from '@sumbi/test/support/placeFixtures';
import { createTestPost, listPostIds } from '@sumbi/test/support/postFixtures';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setContentStatus } from './visibility';

const server = await startSuiteServer();
const stranger = await server.createMember();
let author;
beforeEach(async () => {
  author = await server.createMember();
});

function updatePost(member, id, body) {
  return member.call(postEndpoints.updatePost, { params: { id }, body });
}

describe('creating a post', () => {
  test('keeps the order and the alt texts of its media', async () => {
    const [first, second] = [await uploadTestImage(author), await uploadTestImage(author)];
    const post = await createTestPost(author, {
      type: 'photo',
      mediaKeys: [second.key, first.key],
      altTexts: ['A turtle'],
    });
    expect(post.media).toEqual([
      { ...second, alt: 'A turtle' },
      { ...first, alt: '' },
    ]);
  });

  test('makes one post from simultaneous and later repeats', async () => {
    const values = {
      id: randomUUID(),
      type: 'photo',
      mediaKeys: [(await uploadTestImage(author)).key],
    };
    await Promise.all([createTestPost(author, values), createTestPost(author, values)]);
    await createTestPost(author, values);
    expect(await listPostIds(author, { authorId: author.id })).toEqual([values.id]);
  });

  test("refuses the id of another member's post", async () => {
    const { id } = await createTestPost(author);
    await expect(createTestPost(stranger, { id })).rejects.toMatchObject({ code: 'id_taken' });
  });

  test("refuses another member's media", async () => {
    const { key } = await uploadTestImage(stranger);
    await expect(createTestPost(author, { mediaKeys: [key] })).rejects.toMatchObject({
      code: 'media_unavailable',
    });
  });

  test.each([
    [{ type: 'photo' }, { mediaKeys: 'post_photo_required' }],
    [{ type: 'video' }, { mediaKeys: 'post_video_required' }],
    [{ type: 'story', text: ' ' }, { text: 'story_text_required' }],
    [{ type: 'review' }, { rating: 'rating_required', siteId: 'review_place_required' }],
    [{ text: 'a'.repeat(2001) }, { text: 'too_long' }],
  ])('stores nothing when a rule is broken (case %#)', async (values, fields) => {
    await expect(createTestPost(author, values)).rejects.toMatchObject({ status: 422, fields });
    expect(await listPostIds(author, { authorId: author.id })).toEqual([]);
  });

  test('counts an emoji sequence as one character', async () => {
    const text = '👨‍👩‍👧'.repeat(2000);
    expect((await createTestPost(author, { text })).text).toBe(text);
  });

  test("drops a dive's notes and position", async () => {
    const post = await createTestPost(author, {
      diveFacts: { maxDepthM: 18, notes: 'Private', lat: 33.2 },
    });
    expect(Object.values(post.diveFacts).filter((value) => value !== null)).toEqual([18]);
  });

  test('shows only the name of a private site', async () => {
    const siteId = await insertSite(server.db, { ownerId: author.id, name: 'Secret Ledge' });
    const post = await createTestPost(author, { siteId });
    expect([post.siteId, post.place]).toEqual([null, { name: 'Secret Ledge', names: {} }]);
  });

  test("treats another member's private site as unknown", async () => {
    const siteId = await insertSite(server.db, { ownerId: stranger.id });
    await expect(createTestPost(author, { siteId })).rejects.toMatchObject({
      code: 'post_place_unavailable',
    });
  });
});

describe('a review', () => {
  test.each([
    ['siteId', () => insertSite(server.db)],
    ['resortId', () => insertResort(server.db, [])],
  ])("replaces only the member's earlier review with the same %s", async (field, insertPlace) => {
    const place = { [field]: await insertPlace() };
    await createTestPost(author, { type: 'review', rating: 2, ...place });
    const otherReview = await createTestPost(stranger, { type: 'review', rating: 3, ...place });
    const newReview = await createTestPost(author, { type: 'review', rating: 5, ...place });
    expect(await listPostIds(server.guest, place)).toEqual([newReview.id, otherReview.id]);
  });

  test('stays single when several are sent at once', async () => {
    const siteId = await insertSite(server.db);
    await Promise.all(
      [1, 2, 3, 4].map((rating) => createTestPost(author, { type: 'review', rating, siteId })),
    );
    expect(await listPostIds(server.guest, { siteId })).toHaveLength(1);
  });

  test('survives a refused replacement', async () => {
    const siteId = await insertSite(server.db);
    const review = await createTestPost(author, { type: 'review', rating: 4, siteId });
    await expect(createTestPost(author, { type: 'review', siteId })).rejects.toMatchObject({
      status: 422,
    });
    expect(await listPostIds(server.guest, { siteId })).toEqual([review.id]);
  });

  test("is refused from the resort's own operator", async () => {
    const resortId = await insertResort(server.db, [author.id]);
    await expect(
      createTestPost(author, { type: 'review', rating: 5, resortId }),
    ).rejects.toMatchObject({ code: 'own_resort_review' });
  });
});

describe('editing a post', () => {
  test('changes only the given fields and marks the post as edited', async () => {
    const { key } = await uploadTestImage(author);
    const post = await createTestPost(author, {
      mediaKeys: [key],
      altTexts: ['A turtle'],
      rating: 4,
    });
    expect(await updatePost(author, post.id, { text: 'Corrected' })).toEqual({
      ...post,
      text: 'Corrected',
      editedAt: expect.any(String),
    });
  });

  test('does not mark an unchanged post as edited', async () => {
    const post = await createTestPost(author);
    expect(await updatePost(author, post.id, { text: post.text })).toEqual(post);
  });

  test('replaces its tags', async () => {
    const { id } = await createTestPost(author, { text: '#before #kept' });
    await updatePost(author, id, { text: '#kept #after' });
    const results = await Promise.all(
      ['before', 'kept', 'after'].map((tag) => listPostIds(author, { tag })),
    );
    expect(results).toEqual([[], [id], [id]]);
  });

  test('is forbidden to another member', async () => {
    const { id } = await createTestPost(author);
    await expect(updatePost(stranger, id, { text: 'Changed' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is refused while the post is under review', async () => {
    const { id } = await createTestPost(author);
    await setContentStatus(server.db, { type: 'post', id }, 'hidden');
    await expect(updatePost(author, id, { text: 'Changed' })).rejects.toMatchObject({
      code: 'post_under_review',
    });
  });
});

describe('deleting a post', () => {
  test('stops serving its media', async () => {
    const { key } = await uploadTestImage(author);
    const { id } = await createTestPost(author, { mediaKeys: [key] });
    await author.call(postEndpoints.deletePost, { params: { id } });
    expect((await server.guest.fetch(`/media/${key}`)).status).toBe(404);
  });

  test('is forbidden to another member', async () => {
    const { id } = await createTestPost(author);
    await expect(stranger.call(postEndpoints.deletePost, { params: { id } })).rejects.toMatchObject(
      { code: 'forbidden' },
    );
  });

  test('deletes its own notifications and no others with the same refId', async () => {
    const { id } = await createTestPost(author, { text: `With @${stranger.handle}` });
    await server.db
      .insertInto('notifications')
      .values({ userId: stranger.id, kind: 'follow', refId: id })
      .execute();
    await author.call(postEndpoints.deletePost, { params: { id } });
    const remaining = await server.db
      .selectFrom('notifications')
      .select('kind')
      .where('refId', '=', id)
      .execute();
    expect(remaining).toEqual([{ kind: 'follow' }]);
  });
});
