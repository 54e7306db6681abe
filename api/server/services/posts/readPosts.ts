import { ApiError } from '@sumbi/core/contract/errors';
import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@sumbi/core/contract/paging';
import type { PostFilter } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import { normalizeSearchText } from '@sumbi/core/text/normalize';
import { sql, type CompiledQuery } from 'kysely';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { buildPage, decodeCursor, mapPage, timeAndIdKeySchema } from '../../lib/paging';
import { executeStatement } from '../../lib/preparedStatements';
import { buildPageQuery, type PageShape, type PostRow } from './pageQuery';
import { selectPostColumns } from './postColumns';
import { buildPostAccess, type PostViewer } from './visibility';

/** A feed page, and the single post that the app polls for. */
const CACHED_PAGE_SIZES = [DEFAULT_PAGE_SIZE, 1];
const MAX_CACHED_FILTERS = 2;

const queriesByShape = new Map<string, CompiledQuery>();

/** Building the SQL of a page costs as much as reading it, so the common shapes are cached. */
function compilePageQuery(db: Database, shape: PageShape): CompiledQuery {
  const filterNames = Object.entries(shape.filter).flatMap(([name, value]) => (value ? name : []));
  const isCacheable =
    !shape.filter.q &&
    filterNames.length <= MAX_CACHED_FILTERS &&
    CACHED_PAGE_SIZES.includes(shape.rowCount - 1);
  const shapeKey = [shape.rowCount, shape.hasCursor, ...filterNames].join();
  const query = queriesByShape.get(shapeKey) ?? buildPageQuery(shape).compile(db);
  if (isCacheable) queriesByShape.set(shapeKey, query);
  return query;
}

/** Loads a page of the posts that the viewer sees, in one query. `viewerId` is null for a guest. */
export async function listPosts(
  { db, pool }: ServerContext,
  viewerId: string | null,
  { cursor, limit, ...filter }: PageQuery & PostFilter,
): Promise<Page<Post>> {
  if ((filter.following || filter.saved) && !viewerId) throw new ApiError('unauthorized');
  const [cursorTime, cursorId] = decodeCursor(cursor, timeAndIdKeySchema) ?? [];
  const shape = { filter, hasCursor: cursorId !== undefined, rowCount: limit + 1 };
  const rows = await executeStatement<PostRow>(pool, compilePageQuery(db, shape), {
    ...filter,
    tag: filter.tag && normalizeSearchText(filter.tag),
    viewerId,
    cursorTime,
    cursorId,
  });
  const page = buildPage(rows, limit, (row) => [row.savedAt ?? row.createdAt, row.id]);
  return filter.saved ? mapPage(page, ({ savedAt, ...post }) => post) : page;
}

export async function getPost(
  db: Database,
  postId: string,
  viewer: PostViewer | null,
): Promise<Post> {
  const { rows } = await sql<Post>`SELECT ${selectPostColumns(viewer?.id ?? null)} FROM posts post
    WHERE post.id = ${postId} AND ${buildPostAccess('post', viewer)}`.execute(db);
  if (!rows[0]) throw new ApiError('not_found');
  return rows[0];
}
