import { MINUTE_MS } from '../time/calendar';
import type { DiveFields } from './dive';
import { getStartInstant } from './order';

/** A longer break starts a new series of dives. */
const MAX_SURFACE_INTERVAL_MIN = 48 * 60;

/** Prefers the exact duration of an import to the rounded `bottomMin`. */
export function getDurationMin({ durationSec, bottomMin }: DiveFields): number {
  return durationSec ? durationSec / 60 : bottomMin;
}

/**
 * Returns the minutes between surfacing from `previous` and starting `dive`, or null if an entry
 * time is unknown, the dives overlap or the break exceeds 48 hours.
 */
export function getSurfaceIntervalMin(previous: DiveFields, dive: DiveFields): number | null {
  // A dive without an offset is taken to be in the other dive's time zone.
  const fallbackOffsetMin = previous.utcOffsetMin ?? dive.utcOffsetMin ?? 0;
  const getStartMs = (fields: DiveFields): number | null =>
    getStartInstant({ ...fields, utcOffsetMin: fields.utcOffsetMin ?? fallbackOffsetMin });
  const previousStartMs = getStartMs(previous);
  const startMs = getStartMs(dive);
  if (previousStartMs === null || startMs === null) return null;
  const intervalMin = Math.round(
    (startMs - previousStartMs) / MINUTE_MS - getDurationMin(previous),
  );
  return intervalMin >= 0 && intervalMin <= MAX_SURFACE_INTERVAL_MIN ? intervalMin : null;
}
