import { ApiError } from '@sumbi/core/contract/errors';
import { idSchema, timestampSchema } from '@sumbi/core/contract/fields';
import type { Page } from '@sumbi/core/contract/paging';
import { z } from 'zod';

/** The key of a list ordered by a timestamp and then by id. */
export const timeAndIdKeySchema = z.tuple([timestampSchema, idSchema]);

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
