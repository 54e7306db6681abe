import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { Stamp } from '@sumbi/core/stamps/stamp';
import type { Database } from '../../lib/database';
import { fetchPage, orderByTime } from '../../lib/paging';

export function listStamps(
  db: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Stamp>> {
  const query = db
    .selectFrom('stamps')
    .select(['id', 'userId', 'kind', 'refId', 'earnedAt'])
    .where('userId', '=', userId);
  const order = orderByTime('earnedAt', 'id');
  return fetchPage(query, order, pageQuery, (row) => [row.earnedAt, row.id]);
}
