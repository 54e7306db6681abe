import { ApiError } from '@sumbi/core/contract/errors';
import type { Page } from '@sumbi/core/contract/paging';
import { guideSlugSchema, type GuideArticle } from '@sumbi/core/guides/article';
import type { GuideQuery } from '@sumbi/core/guides/endpoints';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../lib/database';
import { buildPage, mapPage, selectPage, type PageOrder } from '../../lib/paging';

const GUIDE_ORDER: PageOrder = {
  columns: ['sequenceNo', 'guides.slug'],
  direction: 'asc',
  keySchema: z.tuple([z.int32(), guideSlugSchema]),
};

export async function listGuides(
  db: Database,
  viewerId: string | null,
  { locale, category, ...pageQuery }: GuideQuery,
): Promise<Page<GuideArticle>> {
  let query = db
    .selectFrom('guides')
    .innerJoin('guideArticles', 'guideArticles.slug', 'guides.slug')
    .distinctOn(['sequenceNo', 'guides.slug'])
    .selectAll('guideArticles')
    .select([
      'category',
      'sequenceNo',
      sql<boolean>`locale <> ${locale}`.as('isFallback'),
      sql<boolean>`guides.slug IN (SELECT slug FROM guide_bookmarks WHERE user_id = ${viewerId})`.as(
        'bookmarked',
      ),
    ])
    .where('locale', 'in', [locale, 'en']);
  if (category) query = query.where('category', '=', category);
  const rows = await selectPage(query, GUIDE_ORDER, pageQuery).orderBy('isFallback').execute();
  const page = buildPage(rows, pageQuery.limit, (row) => [row.sequenceNo, row.slug]);
  return mapPage(page, ({ sequenceNo, ...article }) => article);
}

export async function bookmarkGuide(db: Database, userId: string, slug: string): Promise<void> {
  await db
    .selectFrom('guides')
    .select('slug')
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  await db
    .insertInto('guideBookmarks')
    .values({ userId, slug })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeGuideBookmark(
  db: Database,
  userId: string,
  slug: string,
): Promise<void> {
  await db
    .deleteFrom('guideBookmarks')
    .where('userId', '=', userId)
    .where('slug', '=', slug)
    .execute();
}
