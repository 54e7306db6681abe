import { MIN_DATE } from '@sumbi/core/contract/fields';
import { getStartInstant, sortDives, type OrderableDive } from '@sumbi/core/dives/order';
import { addDays } from '@sumbi/core/time/calendar';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../lib/database';

// UTC offsets span 26 hours, so dives whose dates differ by more than this are in date order.
const MAX_REORDERED_DAYS = 2;

type DiveRow = OrderableDive['fields'] & { id: string; ordinal: number | null };

interface LogTail {
  rows: DiveRow[];
  precedingDiveCount: number;
}

function listDivesSince(db: Database, ownerId: string, date: string): Promise<DiveRow[]> {
  return db
    .selectFrom('diveLogs')
    .select(['id', 'ordinal', 'date', 'entryTime', 'utcOffsetMin', 'sequenceNo'])
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .where('date', '>=', date)
    .$narrowType<{ date: NotNull; sequenceNo: NotNull }>()
    .execute();
}

/** Whether a dive dated before `boundaryDate` started after one dated on or after it. */
function isReorderedAcross(rows: DiveRow[], boundaryDate: string): boolean {
  const lastInstantBefore = rows
    .filter((row) => row.date < boundaryDate)
    .reduce((max, row) => Math.max(max, getStartInstant(row) ?? max), -Infinity);
  return rows.some(
    (row) => row.date >= boundaryDate && (getStartInstant(row) ?? Infinity) < lastInstantBefore,
  );
}

/** Reads the dives whose numbers can change, which for a new dive is a few instead of the whole log. */
async function readLogTail(db: Database, ownerId: string, changedDate: string): Promise<LogTail> {
  const boundaryDate = addDays(changedDate, -MAX_REORDERED_DAYS);
  const rows = await listDivesSince(db, ownerId, addDays(boundaryDate, -MAX_REORDERED_DAYS));
  if (isReorderedAcross(rows, boundaryDate)) {
    return { rows: await listDivesSince(db, ownerId, MIN_DATE), precedingDiveCount: 0 };
  }
  const { lastOrdinal } = await db
    .selectFrom('diveLogs')
    .select((eb) => eb.fn.max('ordinal').as('lastOrdinal'))
    .where('ownerId', '=', ownerId)
    .where('date', '<', boundaryDate)
    .executeTakeFirstOrThrow();
  return {
    rows: rows.filter((row) => row.date >= boundaryDate),
    precedingDiveCount: lastOrdinal ?? 0,
  };
}

/**
 * Stores each dive's index in date order and returns the dive count. `updatedAt` is unchanged.
 * `changedDate` is the earliest date that a dive was added to or removed from.
 */
export async function renumberDives(
  transaction: Database,
  ownerId: string,
  changedDate: string,
): Promise<number> {
  const { rows, precedingDiveCount } = await readLogTail(transaction, ownerId, changedDate);
  const movedIds: string[] = [];
  const ordinals: number[] = [];
  sortDives(rows.map((row) => ({ id: row.id, fields: row }))).forEach((dive, index) => {
    const ordinal = precedingDiveCount + index + 1;
    if (dive.fields.ordinal === ordinal) return;
    movedIds.push(dive.id);
    ordinals.push(ordinal);
  });
  await sql`
    UPDATE dive_logs SET ordinal = moved.ordinal
    FROM unnest(${movedIds}::uuid[], ${ordinals}::integer[]) AS moved (id, ordinal)
    WHERE dive_logs.id = moved.id`.execute(transaction);
  return precedingDiveCount + rows.length;
}
