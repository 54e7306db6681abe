import { ApiError } from '@sumbi/core/contract/errors';
import { idSchema, timestampSchema } from '@sumbi/core/contract/fields';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type Simplify,
} from 'kysely';
import { z } from 'zod';

/** The key of a list ordered by a timestamp and then by id. */
export const timeAndIdKeySchema = z.tuple([timestampSchema, idSchema]);

export type SortDirection = 'asc' | 'desc';

/** The order of a list. The values of `columns` in a row are its key, and must be unique. */
export interface PageOrder {
  columns: (string | Expression<unknown>)[];
  direction: SortDirection;
  keySchema: z.ZodType<unknown[]>;
}

export const ID_ORDER: PageOrder = {
  columns: ['id'],
  direction: 'asc',
  keySchema: z.tuple([idSchema]),
};

export function orderByTime(
  timeColumn: string,
  idColumn: string,
  direction: SortDirection = 'desc',
): PageOrder {
  return { columns: [timeColumn, idColumn], direction, keySchema: timeAndIdKeySchema };
}

export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  keySchema: Schema,
): z.output<Schema> | null {
  if (!cursor) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor');
  }
}

/** Builds a page from the result of a query for `limit + 1` rows. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasMore = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasMore ? encodeCursor(getKey(lastItem)) : null };
}

function listOrderExpressions({ columns }: PageOrder): Expression<unknown>[] {
  return columns.map((column) => (typeof column === 'string' ? sql.ref(column) : column));
}

/** An SQL condition that holds for the rows that follow `key`, and for all rows without one. */
export function buildKeysetCondition(order: PageOrder, key: unknown[] | null): RawBuilder<boolean> {
  if (!key) return sql`true`;
  const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
  return sql`(${sql.join(listOrderExpressions(order))}) ${operator} (${sql.join(key)})`;
}

/** Narrows `query` to the `limit + 1` rows that follow `cursor`. */
export function selectPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: PageOrder,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<DB, Table, Row> {
  let pageQuery = query.where(buildKeysetCondition(order, decodeCursor(cursor, order.keySchema)));
  for (const expression of listOrderExpressions(order)) {
    pageQuery = pageQuery.orderBy(expression, order.direction);
  }
  // With a parameter as the limit, PostgreSQL would plan the statement on every execution.
  return pageQuery.limit(sql.lit(limit + 1));
}

/** Reads one page. `getKey` returns the values of the order's columns. */
export async function fetchPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: PageOrder,
  pageQuery: PageQuery,
  getKey: (row: Simplify<Row>) => unknown[],
): Promise<Page<Simplify<Row>>> {
  return buildPage(await selectPage(query, order, pageQuery).execute(), pageQuery.limit, getKey);
}

export function mapPage<Row, Item>(page: Page<Row>, convertRow: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map(convertRow) };
}
