import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { DiveOffer } from '@sumbi/core/diveOffers/diveOffer';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { buildPage, decodeCursor, timeAndIdKeySchema } from '../../lib/paging';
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

export async function listDiveOffers(
  db: Database,
  recipientId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<DiveOffer>> {
  const key = decodeCursor(cursor, timeAndIdKeySchema);
  const sender = sql<DiveOffer['sender']>`
    CASE WHEN sender_id IS NOT NULL THEN ${selectMemberSummary('users')} END`;
  let query = selectOpenOffers(db, recipientId)
    .leftJoin('users', 'users.id', 'diveOffers.senderId')
    .select(['diveOffers.id', 'facts', 'diveOffers.createdAt', sender.as('sender')])
    .where('users.deletedRequestedAt', 'is', null)
    .where(sql<boolean>`(${buildBlockCondition(recipientId, sql.ref('senderId'))}) IS NOT TRUE`);
  if (key) {
    query = query.where(
      sql<boolean>`(dive_offers.created_at, dive_offers.id) < (${key[0]}, ${key[1]})`,
    );
  }
  const rows = await query
    .orderBy('diveOffers.createdAt', 'desc')
    .orderBy('diveOffers.id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (offer) => [offer.createdAt, offer.id]);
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
