import { sortDives } from '@sumbi/core/dives/order';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../lib/database';

/** Stores each dive's index in date order and returns the dive count. `updatedAt` is unchanged. */
export async function renumberDives(transaction: Database, ownerId: string): Promise<number> {
  const rows = await transaction
    .selectFrom('diveLogs')
    .select(['id', 'ordinal', 'date', 'entryTime', 'utcOffsetMin', 'sequenceNo'])
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .$narrowType<{ date: NotNull; sequenceNo: NotNull }>()
    .execute();
  const movedIds: string[] = [];
  const ordinals: number[] = [];
  sortDives(rows.map((row) => ({ id: row.id, fields: row }))).forEach((dive, index) => {
    if (dive.fields.ordinal === index + 1) return;
    movedIds.push(dive.id);
    ordinals.push(index + 1);
  });
  await sql`
    UPDATE dive_logs SET ordinal = moved.ordinal
    FROM unnest(${movedIds}::uuid[], ${ordinals}::integer[]) AS moved (id, ordinal)
    WHERE dive_logs.id = moved.id`.execute(transaction);
  return rows.length;
}
