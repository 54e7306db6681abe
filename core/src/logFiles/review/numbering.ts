import { MAX_EARLIER_DIVE_COUNT } from '../../accounts/user';
import { sortDives } from '../../dives/order';
import type { DiveAddition, LoggedDive } from './planImport';

export interface Numbering {
  /** The count of unlogged dives with which the highest-numbered dive keeps its number. */
  earlierDiveCount: number;
  keptDiveNo: number;
  nextDiveNo: number;
}

/** Returns the numbering that continues the files' own, or null if none can. */
export function suggestNumbering(
  additions: readonly DiveAddition[],
  loggedDives: readonly LoggedDive[],
): Numbering | null {
  // A newer computer counts from 1, so the highest number is the diver's own.
  const keptDiveNo = additions.reduce((highest, { diveNo }) => Math.max(highest, diveNo ?? 0), 0);
  if (keptDiveNo === 0) return null;
  const dives = sortDives([
    ...loggedDives.map(({ id, fields }) => ({ id, fields, diveNo: null })),
    ...additions.map(({ key, fields, diveNo }) => ({ id: key, fields, diveNo })),
  ]);
  const position = dives.map(({ diveNo }) => diveNo).lastIndexOf(keptDiveNo) + 1;
  const earlierDiveCount = keptDiveNo - position;
  if (!Number.isInteger(earlierDiveCount)) return null;
  if (earlierDiveCount < 0 || earlierDiveCount > MAX_EARLIER_DIVE_COUNT) return null;
  return { earlierDiveCount, keptDiveNo, nextDiveNo: earlierDiveCount + dives.length + 1 };
}
