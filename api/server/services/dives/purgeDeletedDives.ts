import { DELETED_DIVE_RETENTION_DAYS } from '@sumbi/core/dives/sync';
import { DAY_MS } from '@sumbi/core/time/calendar';
import type { ServerContext } from '../../lib/context';
import { detachMedia } from '../media/attachments';
import { lockLogbook, reserveChangeNumbers } from './logbookLock';

/** Reduces each dive whose retention period has ended to a tombstone, which devices then pull. */
export async function purgeDeletedDives({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const cutoff = new Date(now.getTime() - DELETED_DIVE_RETENTION_DAYS * DAY_MS).toISOString();
  const expiredDives = await db
    .selectFrom('diveLogs')
    .select(['id', 'ownerId'])
    .where('deletedAt', '<', cutoff)
    .where('fields', 'is not', null)
    .execute();
  for (const { id, ownerId } of expiredDives) {
    await db.transaction().execute(async (transaction) => {
      await lockLogbook(transaction, ownerId);
      const changeNo = await reserveChangeNumbers(transaction, ownerId, 1, now);
      const purged = await transaction
        .updateTable('diveLogs')
        .set({ fields: null, sampleCount: 0, changeNo })
        .where('id', '=', id)
        .where('deletedAt', '<', cutoff)
        .returning('id')
        .executeTakeFirst();
      if (!purged) return;
      await transaction.deleteFrom('diveProfiles').where('diveId', '=', id).execute();
      await detachMedia(transaction, { type: 'dive', id });
    });
  }
}
