import { MINUTE_MS } from '../time/calendar';
import type { DiveFields } from './dive';

export const ORDER_FIELD_NAMES = ['date', 'entryTime', 'utcOffsetMin', 'sequenceNo'] as const;

export interface OrderableDive {
  id: string;
  fields: Pick<DiveFields, (typeof ORDER_FIELD_NAMES)[number]>;
}

// Sorts a dive without an entry time after the timed dives of its date.
const UNKNOWN_ENTRY_TIME = '99:99';

function compareWallTime(left: OrderableDive, right: OrderableDive): number {
  if (left.fields.date !== right.fields.date) return left.fields.date < right.fields.date ? -1 : 1;
  const leftTime = left.fields.entryTime ?? UNKNOWN_ENTRY_TIME;
  const rightTime = right.fields.entryTime ?? UNKNOWN_ENTRY_TIME;
  if (leftTime !== rightTime) return leftTime < rightTime ? -1 : 1;
  return left.fields.sequenceNo - right.fields.sequenceNo || (left.id < right.id ? -1 : 1);
}

/** Returns the start in epoch milliseconds, or null if the entry time or the offset is unknown. */
export function getStartInstant({
  date,
  entryTime,
  utcOffsetMin,
}: OrderableDive['fields']): number | null {
  if (entryTime === null || utcOffsetMin === null) return null;
  return Date.parse(`${date}T${entryTime}:00Z`) - utcOffsetMin * MINUTE_MS;
}

function hasStartInstant({ fields }: OrderableDive): boolean {
  return fields.entryTime !== null && fields.utcOffsetMin !== null;
}

function compareInstant(left: OrderableDive, right: OrderableDive): number {
  // Equal offsets give the order of the wall times, without the cost of parsing the dates.
  if (left.fields.utcOffsetMin === right.fields.utcOffsetMin) return compareWallTime(left, right);
  const differenceMs = getStartInstant(left.fields)! - getStartInstant(right.fields)!;
  return differenceMs || compareWallTime(left, right);
}

/**
 * Returns the dives oldest first. Wall time decides, because it is all that a dive without an
 * offset has. The dives with a known instant are then reordered among their own indexes, which
 * corrects a crossing of the date line without moving any other dive.
 */
export function sortDives<Dive extends OrderableDive>(dives: Iterable<Dive>): Dive[] {
  const sorted = [...dives].sort(compareWallTime);
  const timedDives = sorted.filter(hasStartInstant).sort(compareInstant);
  let timedIndex = 0;
  return sorted.map((dive) => (hasStartInstant(dive) ? timedDives[timedIndex++]! : dive));
}
