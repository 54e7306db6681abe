import type { PostFilter } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import { sql, type RawBuilder } from 'kysely';
import { buildKeysetCondition, orderByTime } from '../../lib/paging';
import { createPlaceholder } from '../../lib/preparedStatements';
import { buildSearchCondition, buildSubstringCondition } from '../../lib/textSearch';
import { selectPostColumns } from './postColumns';
import { buildPostVisibility } from './visibility';

type Sql = RawBuilder<unknown>;

export interface PageShape {
  filter: PostFilter;
  hasCursor: boolean;
  rowCount: number;
}

/** `savedAt` is selected only with the `saved` filter, where it is the sort key. */
export type PostRow = Post & { savedAt?: string };

const RECENT_POST_COUNT = sql.lit(1000);
const MANY_FOLLOWEES = sql.lit(50);
const VIEWER_ID = createPlaceholder('viewerId');
const CURSOR_KEY = [createPlaceholder('cursorTime'), createPlaceholder('cursorId')];

function buildCursorCondition({ hasCursor }: PageShape, timeColumn: string, idColumn: string): Sql {
  return buildKeysetCondition(orderByTime(timeColumn, idColumn), hasCursor ? CURSOR_KEY : null);
}

/** The visibility rule and every filter in `filter`, on a row aliased as `post`. */
function buildConditions(filter: PostFilter): Sql {
  const conditions = [
    buildPostVisibility('post', VIEWER_ID),
    filter.authorId && sql`post.author_id = ${createPlaceholder('authorId')}`,
    filter.authorHandle &&
      sql`post.author_id = (SELECT id FROM users WHERE handle = ${createPlaceholder('authorHandle')})`,
    filter.siteId && sql`post.site_id = ${createPlaceholder('siteId')}`,
    filter.resortId && sql`post.resort_id = ${createPlaceholder('resortId')}`,
    filter.type && sql`post.type = ${createPlaceholder('type')}`,
    filter.hasMedia && sql`post.has_media`,
    filter.hasVideo && sql`post.has_video`,
    filter.following &&
      sql`(SELECT true FROM follows
        WHERE follower_id = ${VIEWER_ID} AND followee_id = post.author_id)`,
    filter.tag &&
      sql`(SELECT true FROM post_tags WHERE post_id = post.id AND tag = ${createPlaceholder('tag')})`,
    filter.q &&
      sql`(SELECT ${buildSubstringCondition('post_search', filter.q)} FROM post_search
        WHERE post_id = post.id)`,
  ];
  return sql.join(conditions.filter(Boolean), sql` AND `);
}

function selectTimeline(shape: PageShape, source: Sql): Sql {
  return sql`SELECT post.* FROM ${source} post
    WHERE ${buildCursorCondition(shape, 'post.created_at', 'post.id')}
      AND ${buildConditions(shape.filter)}
    ORDER BY post.created_at DESC, post.id DESC LIMIT ${sql.lit(shape.rowCount)}`;
}

/** The keys, newest first, of the rows after the cursor in a table that refers to posts. */
function selectEntries(shape: PageShape, table: string, condition: Sql): Sql {
  return sql`SELECT post_id, created_at FROM ${sql.table(table)}
    WHERE ${condition} AND ${buildCursorCondition(shape, 'created_at', 'post_id')}
    ORDER BY created_at DESC, post_id DESC`;
}

/** The inner LIMIT keeps the lookup lazy: posts are read only until the page is full. */
function selectEntryPosts({ filter, rowCount }: PageShape, entries: Sql): Sql {
  return sql`SELECT post.*, entry.created_at AS entry_created_at
    FROM (${entries}) entry, LATERAL (
      SELECT * FROM posts post WHERE id = entry.post_id AND ${buildConditions(filter)} LIMIT 1) post
    ORDER BY entry.created_at DESC, entry.post_id DESC LIMIT ${sql.lit(rowCount)}`;
}

/**
 * A filter that many posts pass fills a page from the most recent ones. Only when `recentPage` is
 * short does PostgreSQL run `indexedPage`, whose cost grows with the number of matches.
 */
function selectWithFallback({ rowCount }: PageShape, recentPage: Sql, indexedPage: Sql): Sql {
  const isFull = sql`(SELECT count(*) = ${sql.lit(rowCount)} FROM recent_page)`;
  return sql`WITH recent_page AS (${recentPage})
    SELECT * FROM recent_page WHERE ${isFull}
    UNION ALL SELECT * FROM (${indexedPage}) indexed_page WHERE NOT ${isFull}`;
}

function omitFilter(shape: PageShape, name: keyof PostFilter): PageShape {
  return { ...shape, filter: { ...shape.filter, [name]: undefined } };
}

function selectFollowing(shape: PageShape): Sql {
  const followees = sql`SELECT followee_id FROM follows WHERE follower_id = ${VIEWER_ID}`;
  const recentPosts = sql`(SELECT * FROM posts
    WHERE EXISTS (${followees} OFFSET ${MANY_FOLLOWEES})
      AND ${buildCursorCondition(shape, 'created_at', 'id')}
    ORDER BY created_at DESC, id DESC LIMIT ${RECENT_POST_COUNT})`;
  const followeePage = selectTimeline(
    omitFilter(shape, 'following'),
    sql`(SELECT * FROM posts WHERE author_id = followee.followee_id)`,
  );
  return selectWithFallback(
    shape,
    selectTimeline(shape, recentPosts),
    sql`SELECT post.* FROM (${followees}) followee, LATERAL (${followeePage}) post
      ORDER BY post.created_at DESC, post.id DESC LIMIT ${sql.lit(shape.rowCount)}`,
  );
}

function selectSearchResults(shape: PageShape, query: string): Sql {
  const isAfterCursor = buildCursorCondition(shape, 'created_at', 'post_id');
  const recentEntries = sql`SELECT post_id, created_at FROM (
      SELECT post_id, created_at, search_text FROM post_search WHERE ${isAfterCursor}
      ORDER BY created_at DESC, post_id DESC LIMIT ${RECENT_POST_COUNT}) recent
    WHERE ${buildSubstringCondition('recent', query)}`;
  // MATERIALIZED keeps the planner from scanning the whole time index for a rare word.
  const indexedEntries = sql`WITH matches AS MATERIALIZED (
      SELECT post_id, created_at FROM post_search
      WHERE ${buildSearchCondition('post_search', query)})
    ${selectEntries(shape, 'matches', sql`true`)}`;
  const remainingShape = omitFilter(shape, 'q');
  return selectWithFallback(
    shape,
    selectEntryPosts(remainingShape, recentEntries),
    selectEntryPosts(remainingShape, indexedEntries),
  );
}

/** Starts from the index of the most selective filter. */
function selectPageRows(shape: PageShape): Sql {
  const { saved, tag, q, following } = shape.filter;
  if (saved) {
    return selectEntryPosts(
      shape,
      selectEntries(shape, 'saved_posts', sql`user_id = ${VIEWER_ID}`),
    );
  }
  if (tag) {
    const entries = selectEntries(shape, 'post_tags', sql`tag = ${createPlaceholder('tag')}`);
    return selectEntryPosts(omitFilter(shape, 'tag'), entries);
  }
  if (q) return selectSearchResults(shape, q);
  return following ? selectFollowing(shape) : selectTimeline(shape, sql`posts`);
}

/**
 * Builds the query of one page. Its placeholders are `viewerId`, `cursorTime`, `cursorId` and the
 * filters other than `q`. The page is limited before authors, places and likes are looked up.
 */
export function buildPageQuery(shape: PageShape): RawBuilder<PostRow> {
  const columns = [selectPostColumns(VIEWER_ID)];
  const sortTime = shape.filter.saved ? sql`post.entry_created_at` : sql`post.created_at`;
  if (shape.filter.saved) columns.push(sql`${sortTime} AS "savedAt"`);
  return sql`SELECT ${sql.join(columns)} FROM (${selectPageRows(shape)}) post
    ORDER BY ${sortTime} DESC, post.id DESC`;
}
