import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { insertBlock } from '@sumbi/test/support/memberFixtures';
import { createTestComment, createTestPost } from '@sumbi/test/support/postFixtures';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setContentStatus } from './visibility';

const server = await startSuiteServer();
const { db } = server;
let author, reader, bystander, post;
beforeEach(async () => {
  [author, reader, bystander] = await createMembers(3);
  post = await createTestPost(author);
});

function createMembers(memberCount) {
  return Promise.all(Array.from({ length: memberCount }, () => server.createMember()));
}

function getPost(caller = server.guest) {
  return caller.call(postEndpoints.getPost, { params: post });
}

async function listNotificationKinds(member) {
  const rows = await db
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', member.id)
    .execute();
  return rows.map((row) => row.kind);
}

async function listCommentTexts(caller = server.guest) {
  const texts = [];
  let cursor;
  do {
    const page = await caller.call(postEndpoints.listComments, {
      params: post,
      query: { cursor, limit: 2 },
    });
    texts.push(...page.items.map((comment) => comment.text));
    cursor = page.nextCursor;
  } while (cursor);
  return texts;
}

describe('likes', () => {
  test('200 simultaneous likes give the exact count', async () => {
    const members = await createMembers(200);
    await Promise.all(
      members.map((member) => member.call(postEndpoints.likePost, { params: post })),
    );
    expect((await getPost()).likeCount).toBe(200);
  });

  test('a repeated like counts once', async () => {
    await reader.call(postEndpoints.likePost, { params: post });
    await reader.call(postEndpoints.likePost, { params: post });
    expect(await getPost(reader)).toMatchObject({ isLiked: true, likeCount: 1 });
  });

  test("an unlike removes only the member's own like", async () => {
    await bystander.call(postEndpoints.likePost, { params: post });
    await reader.call(postEndpoints.likePost, { params: post });
    expect(await reader.call(postEndpoints.unlikePost, { params: post })).toEqual({
      isLiked: false,
      likeCount: 1,
    });
  });

  test('liking again after an unlike notifies the author once', async () => {
    await reader.call(postEndpoints.likePost, { params: post });
    await reader.call(postEndpoints.unlikePost, { params: post });
    await reader.call(postEndpoints.likePost, { params: post });
    expect(await listNotificationKinds(author)).toEqual(['like']);
  });
});

describe('comments', () => {
  test('list the newest thread first, with its replies in order, across pages', async () => {
    const first = await createTestComment(reader, post.id, { text: 'first' });
    await createTestComment(reader, post.id, { text: 'second' });
    const reply = await createTestComment(author, post.id, { text: 'reply', parentId: first.id });
    await createTestComment(reader, post.id, { text: 'nested reply', parentId: reply.id });
    await createTestComment(reader, post.id, { text: 'third' });
    expect(await listCommentTexts()).toEqual(['third', 'second', 'first', 'reply', 'nested reply']);
  });

  test('a repeated request makes one comment and one notification', async () => {
    const values = { id: randomUUID(), text: 'once' };
    await Promise.all([
      createTestComment(reader, post.id, values),
      createTestComment(reader, post.id, values),
    ]);
    expect([await listCommentTexts(), await listNotificationKinds(author)]).toEqual([
      ['once'],
      ['comment'],
    ]);
  });

  test('501 characters are refused', async () => {
    await expect(
      createTestComment(reader, post.id, { text: '가'.repeat(501) }),
    ).rejects.toMatchObject({ fields: { text: 'too_long' } });
  });

  test('a reply to a comment of another post is refused', async () => {
    const otherComment = await createTestComment(reader, (await createTestPost(author)).id);
    await expect(
      createTestComment(reader, post.id, { parentId: otherComment.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a blocked member cannot comment', async () => {
    await insertBlock(db, author, reader);
    await expect(createTestComment(reader, post.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test("a blocked member's comment is hidden from the blocker", async () => {
    await createTestComment(reader, post.id);
    await insertBlock(db, bystander, reader);
    expect(await listCommentTexts(bystander)).toEqual([]);
  });

  test('a hidden comment is listed only for its author', async () => {
    const { id } = await createTestComment(reader, post.id, { text: 'reported' });
    await setContentStatus(db, { type: 'comment', id }, 'hidden');
    expect([await listCommentTexts(), await listCommentTexts(reader)]).toEqual([[], ['reported']]);
  });

  test('a hidden comment is not counted', async () => {
    const { id } = await createTestComment(reader, post.id);
    await setContentStatus(db, { type: 'comment', id }, 'hidden');
    expect((await getPost()).commentCount).toBe(0);
  });

  test("the post's author deletes a comment together with its replies", async () => {
    const comment = await createTestComment(reader, post.id);
    await createTestComment(bystander, post.id, { parentId: comment.id });
    await createTestComment(bystander, post.id);
    expect(await author.call(postEndpoints.deleteComment, { params: comment })).toEqual({
      commentCount: 1,
    });
  });

  test('a third member cannot delete a comment', async () => {
    const comment = await createTestComment(reader, post.id);
    await expect(
      bystander.call(postEndpoints.deleteComment, { params: comment }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('mentions', () => {
  test("a reply that also mentions the parent's author notifies them once", async () => {
    const { id: parentId } = await createTestComment(reader, post.id);
    await createTestComment(author, post.id, { parentId, text: `Thanks @${reader.handle}` });
    expect(await listNotificationKinds(reader)).toEqual(['reply']);
  });

  test('an edit notifies only the newly mentioned member', async () => {
    const editText = (text) =>
      author.call(postEndpoints.updatePost, { params: post, body: { text } });
    await editText(`With @${reader.handle}`);
    await editText(`With @${reader.handle} and @${bystander.handle}`);
    expect([await listNotificationKinds(reader), await listNotificationKinds(bystander)]).toEqual([
      ['mention'],
      ['mention'],
    ]);
  });

  test('a member who cannot open the post is not notified', async () => {
    await insertBlock(db, author, bystander);
    await createTestComment(reader, post.id, { text: `Look, @${bystander.handle}` });
    expect(await listNotificationKinds(bystander)).toEqual([]);
  });
});

test("deleting a member's row corrects the counts of other members' posts", async () => {
  await reader.call(postEndpoints.likePost, { params: post });
  await createTestComment(reader, post.id);
  await db.deleteFrom('users').where('id', '=', reader.id).execute();
  expect(await getPost()).toMatchObject({ likeCount: 0, commentCount: 0 });
});
