import { localeSchema } from '@sumbi/core/contract/fields';
import { GUIDE_CATEGORIES } from '@sumbi/core/guides/article';
import { sql, type Insertable } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { CONTENT_DIRECTORY } from '../../paths';

type ArticleRow = Insertable<Schema['guideArticles']>;

async function listEntryNames(directory: string): Promise<string[]> {
  return (await readdir(directory)).filter((name) => !name.startsWith('.')).sort();
}

/** Each LOCALE.md holds a title heading, a summary paragraph and then the body. */
async function readTranslations(directory: string, slug: string): Promise<ArticleRow[]> {
  const articles: ArticleRow[] = [];
  for (const fileName of await listEntryNames(directory)) {
    const markdown = await readFile(join(directory, fileName), 'utf8');
    const [heading = '', summary = '', ...paragraphs] = markdown.split(/\r?\n\r?\n/);
    const locale = localeSchema.parse(basename(fileName, '.md'));
    articles.push({
      slug,
      locale,
      summary,
      title: heading.replace(/^# /, ''),
      body: paragraphs.join('\n\n'),
    });
  }
  return articles;
}

/** Loads content/guides/CATEGORY/NUMBER-SLUG/LOCALE.md, and updates the articles that changed. */
export async function loadStarterGuides(db: Database): Promise<void> {
  const guides: Schema['guides'][] = [];
  const articles: ArticleRow[] = [];
  for (const category of GUIDE_CATEGORIES) {
    const categoryDirectory = join(CONTENT_DIRECTORY, 'guides', category);
    for (const directoryName of await listEntryNames(categoryDirectory)) {
      const slug = directoryName.replace(/^\d+-/, '');
      guides.push({ slug, category, sequenceNo: guides.length });
      articles.push(...(await readTranslations(join(categoryDirectory, directoryName), slug)));
    }
  }
  await db
    .insertInto('guides')
    .values(guides)
    .onConflict((conflict) =>
      conflict
        .column('slug')
        .doUpdateSet({ category: sql`excluded.category`, sequenceNo: sql`excluded.sequence_no` }),
    )
    .execute();
  await db
    .insertInto('guideArticles')
    .values(articles)
    .onConflict((conflict) =>
      conflict
        .columns(['slug', 'locale'])
        .doUpdateSet({
          title: sql`excluded.title`,
          summary: sql`excluded.summary`,
          body: sql`excluded.body`,
          updatedAt: sql`now()`,
        })
        .where(
          sql<boolean>`(guide_articles.title, guide_articles.summary, guide_articles.body)
            <> (excluded.title, excluded.summary, excluded.body)`,
        ),
    )
    .execute();
}
