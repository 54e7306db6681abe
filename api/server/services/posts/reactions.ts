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
      await createNotification(transaction, {
        userId: authorId,
        actorId: userId,
        kind: 'like',
        refId: postId,
      });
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
