import { ApiError } from '@sumbi/core/contract/errors';
import type { ReportTarget } from '@sumbi/core/moderation/report';
import type { Database } from '../../lib/database';
import { isActiveMember } from '../members/memberVisibility';
import { setMessageStatus } from '../messages/setMessageStatus';
import { canViewMessage } from '../messages/threadAccess';
import { buildPostVisibility, canViewPost, setContentStatus } from '../posts/visibility';
import { setProfileHidden } from './hiddenProfiles';

export interface ContentOrigin {
  authorId: string;
  /** The post, thread or profile that shows the content. Notifications about it refer to this id. */
  containerId: string;
}

/** Hiding a comment updates its post, and deleting a post locks it before its comments. */
async function lockPostOfComment(db: Database, commentId: string): Promise<void> {
  const postId = db.selectFrom('comments').select('postId').where('id', '=', commentId);
  await db.selectFrom('posts').select('id').where('id', '=', postId).forKeyShare().execute();
}

/** Delays the content's deletion until commit. Call it before locking the case, as a deletion does. */
export async function lockContent(db: Database, target: ReportTarget): Promise<ContentOrigin> {
  const { id } = target;
  if (target.type === 'comment') await lockPostOfComment(db, id);
  const originQueries = {
    post: db.selectFrom('posts').select(['authorId', 'id as containerId']).where('id', '=', id),
    comment: db
      .selectFrom('comments')
      .select(['authorId', 'postId as containerId'])
      .where('id', '=', id),
    message: db
      .selectFrom('messages')
      .select(['senderId as authorId', 'threadId as containerId'])
      .where('id', '=', id),
    member: db
      .selectFrom('users')
      .select(['id as authorId', 'id as containerId'])
      .where('id', '=', id),
  };
  const origin = await originQueries[target.type].forKeyShare().executeTakeFirst();
  if (!origin) throw new ApiError('not_found');
  return origin;
}

/** A member reports only what they can see, and any member, blocked or not. */
export async function canReportContent(
  db: Database,
  reporterId: string,
  target: ReportTarget,
): Promise<boolean> {
  const viewer = { id: reporterId, isModerator: false };
  if (target.type === 'post') return canViewPost(db, target.id, viewer);
  if (target.type === 'message') return canViewMessage(db, target.id, viewer);
  if (target.type === 'member') return isActiveMember(db, target.id);

  const comment = await db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select('comments.id')
    .where('comments.id', '=', target.id)
    .where(buildPostVisibility('comments', reporterId))
    .where(buildPostVisibility('posts', reporterId))
    .executeTakeFirst();
  return comment !== undefined;
}

export async function setContentHidden(
  transaction: Database,
  { type, id }: ReportTarget,
  isHidden: boolean,
): Promise<void> {
  const status = isHidden ? 'hidden' : 'active';
  if (type === 'member') {
    await setProfileHidden(transaction, id, isHidden);
  } else if (type === 'message') {
    await setMessageStatus(transaction, id, status);
  } else {
    await setContentStatus(transaction, { type, id }, status);
  }
}
