import { ApiError } from '@sumbi/core/contract/errors';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { Selectable } from 'kysely';
import pLimit from 'p-limit';
import type { MediaTables } from '../../../db/tables/media';
import type { Database } from '../../lib/database';

export type MediaRow = Selectable<MediaTables['media']>;

// Each write holds a database connection, so a stalled store must not be able to take them all.
const MAX_CONCURRENT_STORE_WRITES = 4;
const limitConcurrency = pLimit(MAX_CONCURRENT_STORE_WRITES);

export function convertToMediaRef(row: MediaRow): MediaRef {
  const { key, kind, width, height, durationSec, thumbhash } = row;
  return { key, kind, width, height, durationSec, thumbhash };
}

export function findMediaRow(db: Database, key: string): Promise<MediaRow | undefined> {
  return db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();
}

/** Runs `write` in a transaction that locks the row of `key`, so that its files always match the row. */
export function writeLockedMedia<Result>(
  db: Database,
  key: string,
  write: (transaction: Database, row: MediaRow) => Promise<Result>,
): Promise<Result> {
  return limitConcurrency(() =>
    db.transaction().execute(async (transaction) => {
      const row = await transaction
        .selectFrom('media')
        .selectAll()
        .where('key', '=', key)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => new ApiError('not_found'));
      return write(transaction, row);
    }),
  );
}
