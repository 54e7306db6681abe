import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { NotificationKind } from '@sumbi/core/notifications/kinds';
import type { NewComment, PostComment } from '@sumbi/core/posts/comment';
import { extractMentions } from '@sumbi/core/posts/textTokens';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Schema } from '../../../db/schema';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { buildPage, decodeCursor, mapPage } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { createNotification } from '../notifications/createNotification';
import { notifyMentions } from './mentions';
import { buildPostVisibility, canViewPost, lockVisiblePost, type PostViewer } from './visibility';

const commentKeySchema = z.tuple([z.int(), z.int()]);

function selectVisibleComments(
  db: Database,
  viewerId: string | null,
): SelectQueryBuilder<Schema, 'comments', PostComment> {
  const author = sql<PostComment['author']>`(
    SELECT ${selectMemberSummary('users')} FROM users WHERE users.id = comments.author_id)`;
  return db
    .selectFrom('comments')
    .select(['id', 'postId', 'authorId', 'parentId', 'text', 'status', 'createdAt'])
    .select(author.as('author'))
    .where(buildPostVisibility('comments', viewerId));
}

export async function listComments(
  db: Database,
  viewer: PostViewer | null,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PostComment>> {
  const key = decodeCursor(cursor, commentKeySchema);
  if (!(await canViewPost(db, postId, viewer))) throw new ApiError('not_found');
  let query = selectVisibleComments(db, viewer?.id ?? null)
    .select(['threadNo', 'sequenceNo'])
    .where('postId', '=', postId)
    .orderBy('threadNo', 'desc')
    .orderBy('sequenceNo')
    .limit(sql.lit(limit + 1));
  // The two columns sort in opposite directions, which a row comparison cannot express.
  if (key) {
    const [threadNo, sequenceNo] = key;
    query = query
      .where('threadNo', '<=', threadNo)
      .where((eb) => eb('threadNo', '<', threadNo).or('sequenceNo', '>', sequenceNo));
  }
  const page = buildPage(await query.execute(), limit, (row) => [row.threadNo, row.sequenceNo]);
  return mapPage(page, ({ threadNo, sequenceNo, ...comment }) => comment);
}

/** Sends each member one notification: a reply outranks a comment, which outranks a mention. */
async function notifyOfComment(
  db: Database,
  { postId, authorId: actorId, text }: PostComment,
  postAuthorId: string,
  parentAuthorId: string | undefined,
): Promise<void> {
  const kindsByUserId = new Map<string, NotificationKind>([[postAuthorId, 'comment']]);
  if (
    parentAuthorId &&
    (await canViewPost(db, postId, { id: parentAuthorId, isModerator: false }))
  ) {
    kindsByUserId.set(parentAuthorId, 'reply');
  }
  for (const [userId, kind] of kindsByUserId) {
    await createNotification(db, { userId, actorId, kind, refId: postId });
  }
  const notifiedIds = [...kindsByUserId.keys()];
  await notifyMentions(db, { postId, actorId, handles: extractMentions(text), notifiedIds });
}

/**
 * Returns the answered comment, and delays the deletion of its thread until commit. It locks only
 * the thread's first comment, which a deletion locks before the replies.
 */
async function lockCommentThread(
  transaction: Database,
  viewerId: string,
  key: { id: string; postId: string },
): Promise<{ authorId: string; firstCommentId: string; threadNo: number }> {
  const { id, parentId, authorId } = await selectVisibleComments(transaction, viewerId)
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  const thread = await transaction
    .selectFrom('comments')
    .select(['id as firstCommentId', 'threadNo'])
    .where('id', '=', parentId ?? id)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  return { ...thread, authorId };
}

/** A repeat with the same `id` changes nothing and returns the stored comment. */
export function createComment(
  { db, clock }: ServerContext,
  authorId: string,
  postId: string,
  { id, text, parentId }: NewComment,
): Promise<PostComment> {
  return db.transaction().execute(async (transaction) => {
    const post = await lockVisiblePost(transaction, postId, authorId);
    if (post.status === 'hidden') throw new ApiError('post_under_review');
    const parent = parentId
      ? await lockCommentThread(transaction, authorId, { id: parentId, postId })
      : undefined;
    const inserted = await transaction
      .insertInto('comments')
      .values({
        id,
        postId,
        authorId,
        text,
        parentId: parent?.firstCommentId,
        threadNo: parent?.threadNo,
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    const comment = await selectVisibleComments(transaction, authorId)
      .where((eb) => eb.and({ id, postId, authorId }))
      .executeTakeFirstOrThrow(() => new ApiError('id_taken'));
    if (inserted) await notifyOfComment(transaction, comment, post.authorId, parent?.authorId);
    return comment;
  });
}

export function deleteComment(
  db: Database,
  viewerId: string,
  commentId: string,
): Promise<{ commentCount: number }> {
  return db.transaction().execute(async (transaction) => {
    const comment = await selectVisibleComments(transaction, viewerId)
      .where('id', '=', commentId)
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
    const post = await lockVisiblePost(transaction, comment.postId, viewerId);
    if (viewerId !== comment.authorId && viewerId !== post.authorId) {
      throw new ApiError('forbidden');
    }
    await transaction.deleteFrom('comments').where('id', '=', commentId).execute();
    return transaction
      .selectFrom('posts')
      .select('commentCount')
      .where('id', '=', comment.postId)
      .executeTakeFirstOrThrow();
  });
}
