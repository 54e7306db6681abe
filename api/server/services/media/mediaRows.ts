import { ApiError } from '@sumbi/core/contract/errors';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { Selectable } from 'kysely';
import type { MediaTables } from '../../../db/tables/media';
import type { Database } from '../../lib/database';

export type MediaRow = Selectable<MediaTables['media']>;

export function convertToMediaRef(row: MediaRow): MediaRef {
  const { key, kind, width, height, durationSec, thumbhash } = row;
  return { key, kind, width, height, durationSec, thumbhash };
}

export function findMediaRow(db: Database, key: string): Promise<MediaRow | undefined> {
  return db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();
}

/** Writers and deleters of a key's files hold this lock, so the files always match the row. */
export function lockMediaRow(transaction: Database, key: string): Promise<MediaRow> {
  return transaction
    .selectFrom('media')
    .selectAll()
    .where('key', '=', key)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
