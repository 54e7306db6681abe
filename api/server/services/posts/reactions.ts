import type { LikeState } from '@sumbi/core/posts/endpoints';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { createNotification } from '../notifications/createNotification';
import { lockVisiblePost } from './visibility';

async function getLikeCount(db: Database, postId: string): Promise<number> {
  const post = await db
    .selectFrom('posts')
    .select('likeCount')
    .where('id', '=', postId)
    .executeTakeFirstOrThrow();
  return post.likeCount;
}

/** Liking a post again after an unlike does not notify its author again. */
async function notifyFirstLike(
  db: Database,
  like: { userId: string; actorId: string; refId: string },
): Promise<void> {
  const notification = { ...like, kind: 'like' } as const;
  const earlierNotification = await db
    .selectFrom('notifications')
    .select('id')
    .where((eb) => eb.and(notification))
    .executeTakeFirst();
  if (!earlierNotification) await createNotification(db, notification);
}

export function likePost(db: Database, userId: string, postId: string): Promise<LikeState> {
  return db.transaction().execute(async (transaction) => {
    const { authorId } = await lockVisiblePost(transaction, postId, userId);
    const inserted = await transaction
      .insertInto('likes')
      .values({ postId, userId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('postId')
      .executeTakeFirst();
    if (inserted) {
      await notifyFirstLike(transaction, { userId: authorId, actorId: userId, refId: postId });
    }
    return { isLiked: true, likeCount: await getLikeCount(transaction, postId) };
  });
}

export function unlikePost(db: Database, userId: string, postId: string): Promise<LikeState> {
  return db.transaction().execute(async (transaction) => {
    await lockVisiblePost(transaction, postId, userId);
    await transaction
      .deleteFrom('likes')
      .where((eb) => eb.and({ postId, userId }))
      .execute();
    return { isLiked: false, likeCount: await getLikeCount(transaction, postId) };
  });
}

export function savePost(
  { db, clock }: ServerContext,
  userId: string,
  postId: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockVisiblePost(transaction, postId, userId);
    await transaction
      .insertInto('savedPosts')
      .values({ postId, userId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unsavePost(db: Database, userId: string, postId: string): Promise<void> {
  await db
    .deleteFrom('savedPosts')
    .where((eb) => eb.and({ postId, userId }))
    .execute();
}
