import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { ListedMember } from '@sumbi/core/members/endpoints';
import { sql } from 'kysely';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { buildPage, decodeCursor, timeAndIdKeySchema } from '../../lib/paging';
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
  { cursor, limit }: PageQuery,
): Promise<Page<ListedMember>> {
  const key = decodeCursor(cursor, timeAndIdKeySchema);
  const { ownerColumn, memberColumn } = FOLLOW_LIST_COLUMNS[list.name];
  let query = db
    .selectFrom('follows')
    .innerJoin('users', 'users.id', memberColumn)
    .select([
      'follows.createdAt',
      selectMemberSummary('users').as('member'),
      buildFollowCondition(viewerId, sql.ref('users.id')).as('isFollowing'),
    ])
    .where(ownerColumn, '=', await getProfileId(db, viewerId, list.handle))
    .where(buildMemberVisibility(memberColumn, viewerId))
    .orderBy('follows.createdAt', 'desc')
    .orderBy(memberColumn, 'desc')
    .limit(limit + 1);
  if (key) {
    query = query.where(
      sql<boolean>`(follows.created_at, ${sql.ref(memberColumn)}) < (${key[0]}, ${key[1]})`,
    );
  }
  const page = buildPage(await query.execute(), limit, (row) => [row.createdAt, row.member.id]);
  return {
    ...page,
    items: page.items.map(({ member, isFollowing }) => ({ ...member, isFollowing })),
  };
}
