import type { Database } from '../../lib/database';
import { buildSearchColumns } from '../../lib/textSearch';

/** Updates the search index. Call it in the transaction that sets a handle or a display name. */
export async function indexMember(db: Database, userId: string): Promise<void> {
  const member = await db
    .selectFrom('users')
    .select(['handle', 'displayName'])
    .where('id', '=', userId)
    .where('profileComplete', '=', true)
    .executeTakeFirst();
  if (!member) return;
  const searchColumns = buildSearchColumns(`${member.handle} ${member.displayName}`);
  await db
    .insertInto('memberSearch')
    .values({ userId, ...searchColumns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(searchColumns))
    .execute();
}
