import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { DiveOffer } from '@sumbi/core/diveOffers/diveOffer';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { fetchPage, orderByTime } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { buildBlockCondition } from '../members/blockRule';

function selectOpenOffers(
  db: Database,
  recipientId: string,
): SelectQueryBuilder<Schema, 'diveOffers', object> {
  return db
    .selectFrom('diveOffers')
    .where('recipientId', '=', recipientId)
    .where('diveOffers.state', '=', 'open')
    .where(sql<boolean>`NOT EXISTS (SELECT FROM dive_logs WHERE dive_logs.id = dive_offers.id)`);
}

export async function countOpenOffers(
  db: Database,
  senderId: string,
  recipientId: string,
): Promise<number> {
  const { offerCount } = await selectOpenOffers(db, recipientId)
    .where('senderId', '=', senderId)
    .select((eb) => eb.fn.countAll<number>().as('offerCount'))
    .executeTakeFirstOrThrow();
  return offerCount;
}

export function listDiveOffers(
  db: Database,
  recipientId: string,
  pageQuery: PageQuery,
): Promise<Page<DiveOffer>> {
  const sender = sql<DiveOffer['sender']>`
    CASE WHEN sender_id IS NOT NULL THEN ${selectMemberSummary('users')} END`;
  const query = selectOpenOffers(db, recipientId)
    .leftJoin('users', 'users.id', 'diveOffers.senderId')
    .select(['diveOffers.id', 'facts', 'diveOffers.createdAt', sender.as('sender')])
    .where('users.deletedRequestedAt', 'is', null)
    .where(sql<boolean>`(${buildBlockCondition(recipientId, sql.ref('senderId'))}) IS NOT TRUE`);
  const order = orderByTime('diveOffers.createdAt', 'diveOffers.id');
  return fetchPage(query, order, pageQuery, (offer) => [offer.createdAt, offer.id]);
}

export async function dismissDiveOffer(
  db: Database,
  recipientId: string,
  id: string,
): Promise<void> {
  await db
    .updateTable('diveOffers')
    .set({ state: 'dismissed' })
    .where('id', '=', id)
    .where('recipientId', '=', recipientId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
