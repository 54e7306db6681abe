import { DAY_MS } from '@sumbi/core/time/calendar';
import { sql, type Expression } from 'kysely';
import type { MediaTargetType } from '../../../db/tables/media';
import type { ServerContext } from '../../lib/context';
import { ALL_FILES, getObjectName } from './objectNames';

export const UNATTACHED_RETENTION_MS = 2 * DAY_MS;
const BATCH_SIZE = 50;

const TARGET_TABLES: Record<MediaTargetType, string> = {
  post: 'posts',
  avatar: 'users',
  resort: 'resorts',
  dive: 'dive_logs',
  observation: 'observations',
  license: 'licenses',
  message: 'messages',
};

type StorageContext = Pick<ServerContext, 'db' | 'mediaStore'>;

/** Returns the number of rows deleted. Files go first, so that a failure leaves the rows to retry. */
function deleteBatch(context: StorageContext, condition: Expression<boolean>): Promise<number> {
  return context.db.transaction().execute(async (transaction) => {
    const rows = await transaction
      .selectFrom('media')
      .select('key')
      .where(condition)
      .limit(BATCH_SIZE)
      .forUpdate()
      .execute();
    for (const { key } of rows) {
      await Promise.all(
        ALL_FILES.map((file) => context.mediaStore.deleteObject(getObjectName(key, file))),
      );
      await transaction.deleteFrom('media').where('key', '=', key).execute();
    }
    return rows.length;
  });
}

async function deleteMedia(context: StorageContext, condition: Expression<boolean>): Promise<void> {
  let rowCount: number;
  do rowCount = await deleteBatch(context, condition);
  while (rowCount > 0);
}

export function sweepUnattachedMedia(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - UNATTACHED_RETENTION_MS);
  return deleteMedia(context, sql`target_id IS NULL AND detached_at < ${cutoff}`);
}

/** Hands the sweep the files whose target was deleted by a cascade, which detaches nothing. */
export async function detachOrphanedMedia({ db, clock }: ServerContext): Promise<void> {
  for (const [targetType, table] of Object.entries(TARGET_TABLES)) {
    await sql`
      UPDATE media SET target_type = NULL, target_id = NULL, detached_at = ${clock.now()}
      WHERE target_type = ${targetType}
        AND NOT EXISTS (SELECT FROM ${sql.table(table)} WHERE id = media.target_id)`.execute(db);
  }
}

/**
 * Deletes the member's files, except photos that belong to a resort. Call it outside a transaction
 * and before the `users` row is deleted. It is safe to repeat.
 */
export function deleteMemberMedia(context: StorageContext, userId: string): Promise<void> {
  return deleteMedia(context, sql`owner_id = ${userId} AND target_type IS DISTINCT FROM 'resort'`);
}
