import type { MemberSummary } from '@sumbi/core/accounts/user';
import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { fetchPage, mapPage, orderByTime } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { lockMemberPair } from './blockRule';
import { unfollowMember } from './follows';
import { isActiveMember } from './memberVisibility';

export async function blockMember(
  { db, clock }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw new ApiError('target_is_self');
  await db.transaction().execute(async (transaction) => {
    await lockMemberPair(transaction, blockerId, blockedId);
    if (!(await isActiveMember(transaction, blockedId))) throw new ApiError('not_found');
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await unfollowMember(transaction, blockerId, blockedId);
    await unfollowMember(transaction, blockedId, blockerId);
  });
}

export async function unblockMember(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export async function listBlockedMembers(
  db: Database,
  blockerId: string,
  pageQuery: PageQuery,
): Promise<Page<MemberSummary>> {
  const query = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blocks.createdAt', selectMemberSummary('users').as('member')])
    .where('blockerId', '=', blockerId)
    .where('users.deletedRequestedAt', 'is', null);
  const order = orderByTime('blocks.createdAt', 'blockedId');
  const page = await fetchPage(query, order, pageQuery, (row) => [row.createdAt, row.member.id]);
  return mapPage(page, (row) => row.member);
}
