import { z } from 'zod';
import { getDateAtOffset, MINUTE_MS } from './calendar';

const MAX_TIME_ZONE_LENGTH = 64;
// Newer engines also accept a bare offset such as +09:00, which has no daylight saving rules.
const TIME_ZONE_NAME_PATTERN = /^[A-Za-z][\w+\-/]*$/;

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError for an unknown `timeZone`. */
function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  const format =
    wallClockFormats.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  wallClockFormats.set(cacheKey, format);
  return format;
}

function isTimeZone(name: string): boolean {
  if (!TIME_ZONE_NAME_PATTERN.test(name)) return false;
  try {
    getWallClockFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** An IANA time zone name, such as Asia/Seoul. */
export const timeZoneSchema = z
  .string()
  .trim()
  .max(MAX_TIME_ZONE_LENGTH)
  .refine(isTimeZone, 'invalid_time_zone');

function getOffsetAtInstant(timeZone: string, instantMs: number): number {
  const parts = getWallClockFormat(timeZone).formatToParts(instantMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    // Some engines format midnight as hour 24.
    getPart('hour') % 24,
    getPart('minute'),
  );
  return wallClockMs / MINUTE_MS - Math.floor(instantMs / MINUTE_MS);
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getDateInZone(instant: Date, timeZone: string): string {
  return getDateAtOffset(instant, getOffsetAtInstant(timeZone, instant.getTime()));
}

/** Returns the UTC offset of `timeZone` at a wall `date` and `time` (HH:mm). A null time is noon. */
export function getUtcOffsetMin(timeZone: string, date: string, time: string | null): number {
  const wallClockMs = Date.parse(`${date}T${time ?? '12:00'}:00Z`);
  const estimatedOffsetMin = getOffsetAtInstant(timeZone, wallClockMs);
  return getOffsetAtInstant(timeZone, wallClockMs - estimatedOffsetMin * MINUTE_MS);
}
