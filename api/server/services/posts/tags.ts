import type { Page } from '@sumbi/core/contract/paging';
import { normalizeSearchText } from '@sumbi/core/text/normalize';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { buildPostVisibility } from './visibility';

const TAG_COUNT = 12;
const TRENDING_POST_COUNT = 100;

interface Tag {
  label: string;
}

function selectTrendingTags(viewerId: string | null): RawBuilder<Tag> {
  return sql`SELECT min(label) AS label FROM post_tags
    WHERE post_id = ANY(array(
      SELECT id FROM posts WHERE ${buildPostVisibility('posts', viewerId)}
      ORDER BY created_at DESC LIMIT ${TRENDING_POST_COUNT}))
    GROUP BY tag ORDER BY count(*) DESC, max(created_at) DESC, tag LIMIT ${TAG_COUNT}`;
}

/** A loose index scan: each step seeks the next distinct tag, however many posts a tag has. */
function selectTagsByPrefix(viewerId: string | null, prefix: string): RawBuilder<Tag> {
  const selectFirstTag = (lowerBound: RawBuilder<boolean>): RawBuilder<unknown> => sql`
    SELECT tag, label FROM post_tags
    WHERE ${lowerBound} AND tag < ${`${prefix}\u{10ffff}`}
      AND (SELECT ${buildPostVisibility('posts', viewerId)} FROM posts WHERE id = post_id)
    ORDER BY tag LIMIT 1`;
  return sql`WITH RECURSIVE previous AS (
      (${selectFirstTag(sql`tag >= ${prefix}`)})
      UNION ALL
      SELECT successor.* FROM previous,
        LATERAL (${selectFirstTag(sql`tag > previous.tag`)}) successor)
    SELECT label FROM previous LIMIT ${TAG_COUNT}`;
}

export async function listTags(
  db: Database,
  viewerId: string | null,
  query: string,
): Promise<Page<Tag>> {
  const prefix = normalizeSearchText(query).replace(/^#/, '');
  const tags = prefix ? selectTagsByPrefix(viewerId, prefix) : selectTrendingTags(viewerId);
  return { items: (await tags.execute(db)).rows, nextCursor: null };
}
