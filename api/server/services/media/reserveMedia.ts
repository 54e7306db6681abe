import { ApiError } from '@sumbi/core/contract/errors';
import type { NewMedia } from '@sumbi/core/media/endpoints';
import { findExceededLimit, getMediaQuotaBytes, MEGABYTE } from '@sumbi/core/media/limits';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { lockUser } from '../accounts/users';
import { convertToMediaRef } from './mediaRows';

// A poster has no reservation of its own, so every video is charged for one.
const POSTER_QUOTA_BYTES = MEGABYTE;

async function getUsedBytes(db: Database, ownerId: string): Promise<number> {
  const rowBytes = sql`bytes + CASE kind WHEN 'video' THEN ${POSTER_QUOTA_BYTES} ELSE 0 END`;
  const { usedBytes } = await db
    .selectFrom('media')
    .select(sql<number>`coalesce(sum(${rowBytes}), 0)::bigint`.as('usedBytes'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return usedBytes;
}

export async function reserveMedia(
  { db, clock }: ServerContext,
  ownerId: string,
  { key = randomUUID(), ...media }: NewMedia,
): Promise<{ key: string; uploaded?: MediaRef }> {
  const exceededLimit = findExceededLimit(media);
  if (exceededLimit) throw new ApiError(exceededLimit);
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    // The lock keeps concurrent reservations from exceeding the quota together.
    const { membership } = await lockUser(transaction, ownerId);
    const row = await transaction
      .insertInto('media')
      .values({ ...media, key, ownerId, detachedAt: now })
      .onConflict((conflict) =>
        conflict
          .column('key')
          // A repeat restarts the retention period of an unattached file.
          .doUpdateSet({
            detachedAt: sql`CASE WHEN media.target_id IS NULL THEN excluded.detached_at END`,
          })
          .where('media.ownerId', '=', ownerId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('id_taken'));
    if (row.state === 'ready') return { key, uploaded: convertToMediaRef(row) };
    if ((await getUsedBytes(transaction, ownerId)) > getMediaQuotaBytes(membership)) {
      throw new ApiError('media_quota_exceeded');
    }
    return { key };
  });
}
