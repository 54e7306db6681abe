import { MAX_EARLIER_DIVE_COUNT } from '../../accounts/user';
import { sortDives } from '../../dives/order';
import type { DiveAddition, LoggedDive } from './planImport';

export interface Numbering {
  /** The count of unlogged dives with which the newest numbered dive keeps its number. */
  earlierDiveCount: number;
  keptDiveNo: number;
  nextDiveNo: number;
}

/** Returns the numbering that continues the files' own, or null if none can. */
export function suggestNumbering(
  additions: readonly DiveAddition[],
  loggedDives: readonly LoggedDive[],
): Numbering | null {
  if (additions.every(({ diveNo }) => diveNo === null)) return null;
  const dives = sortDives([
    ...loggedDives.map(({ id, fields }) => ({ id, fields, diveNo: null })),
    ...additions.map(({ key, fields, diveNo }) => ({ id: key, fields, diveNo })),
  ]);
  const position = dives.map(({ diveNo }) => diveNo !== null).lastIndexOf(true) + 1;
  const keptDiveNo = dives[position - 1]!.diveNo!;
  const earlierDiveCount = keptDiveNo - position;
  if (earlierDiveCount < 0 || earlierDiveCount > MAX_EARLIER_DIVE_COUNT) return null;
  return { earlierDiveCount, keptDiveNo, nextDiveNo: earlierDiveCount + dives.length + 1 };
}
