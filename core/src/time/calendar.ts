export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the calendar date (YYYY-MM-DD) of `instant` at `utcOffsetMin`. */
export function getDateAtOffset(instant: Date, utcOffsetMin: number): string {
  return new Date(instant.getTime() + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

/** Adds `dayCount` days to a calendar date (YYYY-MM-DD). */
export function addDays(date: string, dayCount: number): string {
  return getDateAtOffset(new Date(Date.parse(date) + dayCount * DAY_MS), 0);
}

export const MAX_UTC_OFFSET_MIN = 14 * 60;

/** Whether `date` has not begun at `utcOffsetMin`, which defaults to the latest offset on Earth. */
export function isFutureDate(date: string, now: Date, utcOffsetMin: number | null = null): boolean {
  return date > getDateAtOffset(now, utcOffsetMin ?? MAX_UTC_OFFSET_MIN);
}
