import { extractTags } from '@sumbi/core/posts/textTokens';
import { normalizeSearchText } from '@sumbi/core/text/normalize';
import type { Database } from '../../lib/database';
import { buildSearchColumns } from '../../lib/textSearch';

/** Replaces the search entry and the tags of a post. */
export async function indexPostText(
  db: Database,
  { id: postId, createdAt }: { id: string; createdAt: string },
  text: string,
): Promise<void> {
  const searchColumns = buildSearchColumns(text);
  await db
    .with('deletedTags', (query) => query.deleteFrom('postTags').where('postId', '=', postId))
    .insertInto('postSearch')
    .values({ postId, createdAt, ...searchColumns })
    .onConflict((conflict) => conflict.column('postId').doUpdateSet(searchColumns))
    .execute();
  const labels = extractTags(text);
  if (labels.length === 0) return;
  await db
    .insertInto('postTags')
    .values(labels.map((label) => ({ postId, createdAt, label, tag: normalizeSearchText(label) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
