import { handleSchema } from '@sumbi/core/accounts/profile';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { ListedMember } from '@sumbi/core/members/endpoints';
import { normalizeSearchText } from '@sumbi/core/text/normalize';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../lib/database';
import { fetchPage, mapPage, type PageOrder } from '../../lib/paging';
import { buildSearchCondition } from '../../lib/textSearch';
import { selectMemberSummary } from '../accounts/users';
import { buildMemberVisibility } from './memberVisibility';
import { buildFollowCondition } from './profiles';

const rankAndHandleKeySchema = z.tuple([z.literal([0, 1]), handleSchema]);

/** Lists the members whose handle starts with `q` first, and each group in handle order. */
export async function searchMembers(
  db: Database,
  viewerId: string | null,
  { q, ...pageQuery }: PageQuery & { q: string },
): Promise<Page<ListedMember>> {
  const searchText = normalizeSearchText(q).replace(/^@ ?/, '');
  const candidateIds = searchText
    ? db
        .selectFrom('memberSearch')
        .select('userId as id')
        .where(buildSearchCondition('memberSearch', searchText))
    : db.selectFrom('follows').select('followeeId as id').where('followerId', '=', viewerId);
  const rank = sql<number>`CASE WHEN starts_with(handle, ${searchText}) THEN 0 ELSE 1 END`;
  const query = db
    .selectFrom('users')
    .select([
      rank.as('rank'),
      selectMemberSummary('users').as('member'),
      buildFollowCondition(viewerId, sql.ref('users.id')).as('isFollowing'),
    ])
    .where('id', 'in', candidateIds)
    .where(buildMemberVisibility('users.id', viewerId));
  const order: PageOrder = {
    columns: [rank, 'handle'],
    direction: 'asc',
    keySchema: rankAndHandleKeySchema,
  };
  const page = await fetchPage(query, order, pageQuery, (row) => [row.rank, row.member.handle]);
  return mapPage(page, ({ member, isFollowing }) => ({ ...member, isFollowing }));
}
