import { MINUTE_MS } from '../../time/calendar';
import type { DraftFields } from '../logFile';

/** Strongest first. `similar` can as well be two dives, so it is only pointed out. */
export const MATCH_KINDS = ['duplicate', 'secondComputer', 'similar'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

// Covers a conversion to whole feet and back.
const SAME_DEPTH_M = 0.16;
const SIMILAR_DEPTH_M = 0.6;
const SIMILAR_DURATION_MIN = 2;
const MAX_CLOCK_ERROR_MIN = 10;
const MAX_COMPUTER_DEPTH_ERROR_M = 2;

function getDifference(left: number | null, right: number | null): number {
  return left === null || right === null ? Infinity : Math.abs(left - right);
}

/** Returns the minutes between the starts, or null if either is unknown. */
function getStartGapMin(left: DraftFields, right: DraftFields): number | null {
  const hasOffsets = left.utcOffsetMin !== null && right.utcOffsetMin !== null;
  const [leftMin = NaN, rightMin = NaN] = [left, right].map(({ date, entryTime, utcOffsetMin }) => {
    // Formats that require a time write midnight for an unknown one.
    if (entryTime === null || entryTime === '00:00') return NaN;
    const wallTimeMin = Date.parse(`${date}T${entryTime}:00Z`) / MINUTE_MS;
    return wallTimeMin - (hasOffsets ? utcOffsetMin! : 0);
  });
  return Number.isNaN(leftMin - rightMin) ? null : Math.abs(leftMin - rightMin);
}

/** Returns how two records relate, or null if they are different dives. */
export function matchDives(
  left: DraftFields,
  right: DraftFields,
  isSameFile: boolean,
): MatchKind | null {
  const depthGapM = getDifference(left.maxDepthM, right.maxDepthM);
  const durationGapMin = getDifference(left.bottomMin, right.bottomMin);
  const hasSameDepth = depthGapM <= SAME_DEPTH_M;
  const isIdentical = hasSameDepth && durationGapMin === 0;
  const isSimilar = depthGapM <= SIMILAR_DEPTH_M && durationGapMin <= SIMILAR_DURATION_MIN;
  if (depthGapM > MAX_COMPUTER_DEPTH_ERROR_M && durationGapMin > 0) return null;

  const startGapMin = getStartGapMin(left, right);
  if (startGapMin === null) {
    // A course has two dives a day with one site, depth and duration.
    if (isSameFile || left.date !== right.date || !isSimilar) return null;
    return isIdentical ? 'duplicate' : 'similar';
  }

  const hasTwoComputers =
    left.computerModel !== null &&
    right.computerModel !== null &&
    left.computerModel !== right.computerModel;
  // One of the two values can have been repaired or edited since the first import.
  const isEditedCopy = !isSameFile && (hasSameDepth || durationGapMin === 0);
  if (startGapMin === 0 && !hasTwoComputers && (isIdentical || isEditedCopy)) return 'duplicate';

  const shorterMin = Math.min(left.bottomMin ?? 0, right.bottomMin ?? 0);
  const overlaps = startGapMin <= Math.min(MAX_CLOCK_ERROR_MIN, shorterMin / 2);
  if (overlaps && depthGapM <= MAX_COMPUTER_DEPTH_ERROR_M) {
    return isSameFile && !hasTwoComputers ? 'similar' : 'secondComputer';
  }
  // A computer that was left in another time zone is off by whole hours.
  const minutesFromWholeHour = Math.abs(startGapMin - Math.round(startGapMin / 60) * 60);
  const isZoneShift = startGapMin <= 14 * 60 && minutesFromWholeHour <= SIMILAR_DURATION_MIN;
  return !isSameFile && (overlaps || (isSimilar && isZoneShift)) ? 'similar' : null;
}
