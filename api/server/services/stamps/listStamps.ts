import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { Stamp } from '@sumbi/core/stamps/stamp';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { buildPage, decodeCursor, timeAndIdKeySchema } from '../../lib/paging';

export async function listStamps(
  db: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Stamp>> {
  const key = decodeCursor(cursor, timeAndIdKeySchema);
  let query = db
    .selectFrom('stamps')
    .select(['id', 'userId', 'kind', 'refId', 'earnedAt'])
    .where('userId', '=', userId);
  if (key) query = query.where(sql<boolean>`(earned_at, id) < (${key[0]}, ${key[1]})`);
  const rows = await query
    .orderBy('earnedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (row) => [row.earnedAt, row.id]);
}
