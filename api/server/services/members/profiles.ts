import { ApiError } from '@sumbi/core/contract/errors';
import type { MemberProfile } from '@sumbi/core/members/endpoints';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { buildPostVisibility } from '../posts/visibility';
import type { MemberIdOperand } from './blockRule';
import { buildMemberVisibility } from './memberVisibility';

/** With EXISTS the planner would read all of the follower's follows for one page. */
export function buildFollowCondition(
  followerId: MemberIdOperand,
  followeeId: MemberIdOperand,
): RawBuilder<boolean> {
  return sql`((
    SELECT true FROM follows AS relation
    WHERE relation.follower_id = ${followerId} AND relation.followee_id = ${followeeId}) IS TRUE)`;
}

function buildOneWayBlockCondition(
  blockerId: MemberIdOperand,
  blockedId: MemberIdOperand,
): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId})`;
}

/** The viewer still finds a member whom they blocked, in order to unblock them. */
function selectProfile(
  db: Database,
  viewerId: string | null,
  handle: string,
): SelectQueryBuilder<Schema, 'users', { id: string }> {
  return db
    .selectFrom('users')
    .select('id')
    .where('handle', '=', handle)
    .where('deletedRequestedAt', 'is', null)
    .where((eb) => eb.not(buildOneWayBlockCondition(eb.ref('users.id'), viewerId)));
}

export async function getProfileId(
  db: Database,
  viewerId: string | null,
  handle: string,
): Promise<string> {
  const profile = await selectProfile(db, viewerId, handle).executeTakeFirst();
  if (!profile) throw new ApiError('not_found');
  return profile.id;
}

export function getMemberProfile(
  db: Database,
  viewerId: string | null,
  handle: string,
): Promise<MemberProfile> {
  const memberId = sql.ref('users.id');
  const postCount = sql<number>`(
    SELECT count(*) FROM posts
    WHERE author_id = ${memberId} AND ${buildPostVisibility('posts', viewerId)})`;
  const followerCount = sql<number>`(
    SELECT count(*) FROM follows
    WHERE followee_id = ${memberId} AND ${buildMemberVisibility('followerId', viewerId)})`;
  const followingCount = sql<number>`(
    SELECT count(*) FROM follows
    WHERE follower_id = ${memberId} AND ${buildMemberVisibility('followeeId', viewerId)})`;
  return selectProfile(db, viewerId, handle)
    .select([
      'handle',
      'displayName',
      'avatarKey',
      'membership',
      'bio',
      'certLevel',
      postCount.as('postCount'),
      followerCount.as('followerCount'),
      followingCount.as('followingCount'),
      buildFollowCondition(viewerId, memberId).as('isFollowing'),
      buildFollowCondition(memberId, viewerId).as('followsViewer'),
      buildOneWayBlockCondition(viewerId, memberId).as('isBlocked'),
    ])
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
