import { ApiError } from '@sumbi/core/contract/errors';
import type { ReportTarget } from '@sumbi/core/moderation/report';
import type { Database } from '../../lib/database';
import { lockUser } from '../accounts/users';
import { attachAvailableMedia, detachMedia } from '../media/attachments';
import { indexMember } from '../members/indexMember';
import { buildMemberVisibility } from '../members/memberVisibility';
import { setMessageStatus } from '../messages/setMessageStatus';
import { canViewMessage } from '../messages/threadAccess';
import { buildPostVisibility, canViewPost, setContentStatus } from '../posts/visibility';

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
  const visibleRowQuery =
    target.type === 'comment'
      ? db
          .selectFrom('comments')
          .innerJoin('posts', 'posts.id', 'comments.postId')
          .select('comments.id')
          .where('comments.id', '=', target.id)
          .where(buildPostVisibility('comments', reporterId))
          .where(buildPostVisibility('posts', reporterId))
      : db
          .selectFrom('users')
          .select('id')
          .where('id', '=', target.id)
          .where(buildMemberVisibility('users.id', null));
  return (await visibleRowQuery.executeTakeFirst()) !== undefined;
}

/** Moves the member's name, bio and avatar into their case. The handle stands in for the name. */
async function hideProfile(transaction: Database, userId: string): Promise<void> {
  const { handle, ...hiddenProfile } = await transaction
    .selectFrom('users')
    .select(['handle', 'displayName', 'bio', 'avatarKey'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('reportCases')
    .set({ hiddenProfile: JSON.stringify(hiddenProfile) })
    .where((eb) => eb.and({ targetType: 'member', targetId: userId }))
    .execute();
  await transaction
    .updateTable('users')
    .set({ displayName: handle, bio: '', avatarKey: null })
    .where('id', '=', userId)
    .execute();
  await detachMedia(transaction, { type: 'avatar', id: userId });
}

/** Puts back what `hideProfile` removed, except the fields that the member has filled in since. */
async function restoreProfile(transaction: Database, userId: string): Promise<void> {
  const { caseId, hiddenProfile, ...current } = await transaction
    .selectFrom('reportCases')
    .innerJoin('users', 'users.id', 'reportCases.authorId')
    .select([
      'reportCases.id as caseId',
      'hiddenProfile',
      'handle',
      'displayName',
      'bio',
      'avatarKey',
    ])
    .where((eb) => eb.and({ targetType: 'member', targetId: userId }))
    .executeTakeFirstOrThrow();
  if (!hiddenProfile) return;
  const avatarKey = current.avatarKey ?? hiddenProfile.avatarKey;
  // The sweep may have deleted the file.
  const [avatar] = await attachAvailableMedia(transaction, {
    ownerId: userId,
    keys: avatarKey ? [avatarKey] : [],
    target: { type: 'avatar', id: userId },
  });
  await transaction
    .updateTable('users')
    .set({
      displayName:
        current.displayName === current.handle ? hiddenProfile.displayName : current.displayName,
      bio: current.bio || hiddenProfile.bio,
      avatarKey: avatar?.key ?? null,
    })
    .where('id', '=', userId)
    .execute();
  await transaction
    .updateTable('reportCases')
    .set({ hiddenProfile: null })
    .where('id', '=', caseId)
    .execute();
}

export async function setContentHidden(
  transaction: Database,
  { type, id }: ReportTarget,
  isHidden: boolean,
): Promise<void> {
  const status = isHidden ? 'hidden' : 'active';
  if (type === 'member') {
    // A profile edit also locks the member before their avatar.
    await lockUser(transaction, id);
    await (isHidden ? hideProfile(transaction, id) : restoreProfile(transaction, id));
    await indexMember(transaction, id);
  } else if (type === 'message') {
    await setMessageStatus(transaction, id, status);
  } else {
    await setContentStatus(transaction, { type, id }, status);
  }
}
