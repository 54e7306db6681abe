import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { ListedMember } from '@sumbi/core/members/endpoints';
import { sql } from 'kysely';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { fetchPage, mapPage, orderByTime } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { createNotification } from '../notifications/createNotification';
import { lockMemberPair } from './blockRule';
import { assertMemberReachable, buildMemberVisibility } from './memberVisibility';
import { buildFollowCondition, getProfileId } from './profiles';

const FOLLOW_LIST_COLUMNS = {
  followers: { ownerColumn: 'follows.followeeId', memberColumn: 'follows.followerId' },
  following: { ownerColumn: 'follows.followerId', memberColumn: 'follows.followeeId' },
} as const;

export async function followMember(
  { db, clock }: ServerContext,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockMemberPair(transaction, followerId, followeeId);
    await assertMemberReachable(transaction, followerId, followeeId);
    await transaction
      .insertInto('follows')
      .values({ followerId, followeeId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await createNotification(transaction, {
      userId: followeeId,
      actorId: followerId,
      kind: 'follow',
      refId: followerId,
    });
  });
}

export async function unfollowMember(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .execute();
}

export async function listFollows(
  db: Database,
  viewerId: string | null,
  list: { handle: string; name: keyof typeof FOLLOW_LIST_COLUMNS },
  pageQuery: PageQuery,
): Promise<Page<ListedMember>> {
  const { ownerColumn, memberColumn } = FOLLOW_LIST_COLUMNS[list.name];
  const query = db
    .selectFrom('follows')
    .innerJoin('users', 'users.id', memberColumn)
    .select([
      'follows.createdAt',
      selectMemberSummary('users').as('member'),
      buildFollowCondition(viewerId, sql.ref('users.id')).as('isFollowing'),
    ])
    .where(ownerColumn, '=', await getProfileId(db, viewerId, list.handle))
    .where(buildMemberVisibility(memberColumn, viewerId));
  const order = orderByTime('follows.createdAt', memberColumn);
  const page = await fetchPage(query, order, pageQuery, (row) => [row.createdAt, row.member.id]);
  return mapPage(page, ({ member, isFollowing }) => ({ ...member, isFollowing }));
}
