import { ApiError } from '@sumbi/core/contract/errors';
import {
  findPostViolations,
  type NewPost,
  type Post,
  type PostContent,
} from '@sumbi/core/posts/post';
import { extractMentions } from '@sumbi/core/posts/textTokens';
import type { Selectable } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Schema } from '../../../db/schema';
import { acquireNamedLock } from '../../lib/concurrency';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { attachMedia, detachMedia } from '../media/attachments';
import { notifyMentions } from './mentions';
import { resolvePostPlace } from './postPlace';
import { getPost } from './readPosts';
import { indexPostText } from './textIndex';
import { canViewPost, type PostViewer } from './visibility';

type StoredPost = Selectable<Schema['posts']>;

const POST_NOTIFICATION_KINDS = [
  'like',
  'comment',
  'reply',
  'mention',
  'post_under_review',
  'comment_under_review',
  'post_hidden',
  'post_restored',
  'comment_hidden',
  'comment_restored',
] as const;

/** Applies `changes` to the stored content. An alt text follows its file unless it is replaced. */
function mergeContent(post: StoredPost, changes: Partial<PostContent>): PostContent {
  const { type, text, media, siteId, resortId, placeName, rating, diveFacts } = post;
  const mediaKeys = changes.mediaKeys ?? media.map((item) => item.key);
  const altTexts = mediaKeys.map((key) => media.find((item) => item.key === key)?.alt ?? '');
  const stored = { type, text, siteId, resortId, placeName, rating, diveFacts };
  return { ...stored, mediaKeys, altTexts, ...changes };
}

/** Serializes an author's writes, so that the later of two concurrent reviews replaces the other. */
async function lockAuthor(transaction: Database, authorId: string): Promise<void> {
  await acquireNamedLock(transaction, `posts:${authorId}`);
}

async function removePost(transaction: Database, postId: string): Promise<void> {
  await transaction.deleteFrom('posts').where('id', '=', postId).execute();
  // The client chooses a post's id, so it can equal the refId of another kind of notification.
  await transaction
    .deleteFrom('notifications')
    .where('refId', '=', postId)
    .where('kind', 'in', POST_NOTIFICATION_KINDS)
    .execute();
  await detachMedia(transaction, { type: 'post', id: postId });
}

async function removeEarlierReview(
  transaction: Database,
  post: StoredPost,
  { siteId, resortId }: PostContent,
): Promise<void> {
  const earlierReview = await transaction
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', post.authorId)
    .where('type', '=', 'review')
    .where(siteId ? 'siteId' : 'resortId', '=', siteId ?? resortId)
    .where('id', '!=', post.id)
    .executeTakeFirst();
  if (earlierReview) await removePost(transaction, earlierReview.id);
}

/** Validates and stores the content of a new or edited post. A refusal rolls everything back. */
async function storeContent(
  transaction: Database,
  post: StoredPost,
  requested: PostContent,
  editedAt: Date | null,
): Promise<void> {
  const place = await resolvePostPlace(transaction, post.authorId, requested);
  const content = { ...requested, ...place };
  if (content.type === 'review') await removeEarlierReview(transaction, post, content);
  const { mediaKeys, altTexts, diveFacts, ...columns } = content;
  const media = await attachMedia(transaction, {
    ownerId: post.authorId,
    keys: mediaKeys,
    target: { type: 'post', id: post.id },
  });
  const fields = findPostViolations(
    content,
    media.map((item) => item.kind),
  );
  const [firstViolation] = Object.entries(fields);
  if (firstViolation) {
    throw new ApiError('invalid_input', { message: firstViolation.join(': '), fields });
  }
  await transaction
    .updateTable('posts')
    .set({
      ...columns,
      media: JSON.stringify(media.map((item, index) => ({ ...item, alt: altTexts[index] ?? '' }))),
      diveFacts: diveFacts && JSON.stringify(diveFacts),
      editedAt,
    })
    .where('id', '=', post.id)
    .execute();
  await indexPostText(transaction, post, content.text);
  const earlierHandles = extractMentions(post.text);
  await notifyMentions(transaction, {
    postId: post.id,
    actorId: post.authorId,
    handles: extractMentions(content.text).filter((handle) => !earlierHandles.includes(handle)),
  });
}

async function lockOwnPost(
  transaction: Database,
  viewer: PostViewer,
  postId: string,
): Promise<StoredPost> {
  const post = await transaction
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', postId)
    .where('authorId', '=', viewer.id)
    .forUpdate()
    .executeTakeFirst();
  if (post) return post;
  throw new ApiError((await canViewPost(transaction, postId, viewer)) ? 'forbidden' : 'not_found');
}

/** A repeat with the same `id` changes nothing and returns the stored post. */
export function createPost(
  { db, clock }: ServerContext,
  viewer: PostViewer,
  { id, ...content }: NewPost,
): Promise<Post> {
  return db.transaction().execute(async (transaction) => {
    await lockAuthor(transaction, viewer.id);
    const inserted = await transaction
      .insertInto('posts')
      .values({ id, authorId: viewer.id, type: content.type, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (inserted) {
      await storeContent(transaction, inserted, mergeContent(inserted, content), null);
    } else {
      await transaction
        .selectFrom('posts')
        .select('id')
        .where('id', '=', id)
        .where('authorId', '=', viewer.id)
        .executeTakeFirstOrThrow(() => new ApiError('id_taken'));
    }
    return getPost(transaction, id, viewer);
  });
}

export function updatePost(
  { db, clock }: ServerContext,
  viewer: PostViewer,
  postId: string,
  changes: Partial<PostContent>,
): Promise<Post> {
  return db.transaction().execute(async (transaction) => {
    await lockAuthor(transaction, viewer.id);
    const post = await lockOwnPost(transaction, viewer, postId);
    const content = mergeContent(post, changes);
    if (!isDeepStrictEqual(content, mergeContent(post, {}))) {
      // A moderator must see the content that was reported.
      if (post.status === 'hidden') throw new ApiError('post_under_review');
      await storeContent(transaction, post, content, clock.now());
    }
    return getPost(transaction, postId, viewer);
  });
}

export function deletePost(db: Database, viewer: PostViewer, postId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockOwnPost(transaction, viewer, postId);
    await removePost(transaction, postId);
  });
}
