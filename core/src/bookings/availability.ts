import { z } from 'zod';
import { dateSchema } from '../contract/fields';
import { addDays } from '../time/calendar';

/** A calendar month (YYYY-MM). */
export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonthOfDate(firstDay.toISOString());
}

export interface DateRange {
  startDate: string;
  endDate: string;
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

const dayAvailabilitySchema = z.object({
  date: dateSchema,
  isClosed: z.boolean(),
  /** Null when the resort has no daily capacity. */
  remainingCapacity: z.int().nullable(),
});
export type DayAvailability = z.output<typeof dayAvailabilitySchema>;

export const availabilitySchema = z.object({
  today: dateSchema,
  days: z.array(dayAvailabilitySchema),
});
export type Availability = z.output<typeof availabilitySchema>;

const dayOccupancySchema = dayAvailabilitySchema.extend({
  bookedDivers: z.int(),
  requestedDivers: z.int(),
});
export type DayOccupancy = z.output<typeof dayOccupancySchema>;

export const occupancySchema = z.object({
  today: dateSchema,
  dailyCapacity: z.int().nullable(),
  days: z.array(dayOccupancySchema),
});
export type Occupancy = z.output<typeof occupancySchema>;

/** Returns why a party of `divers` cannot book `day`, or null if it can. */
export function getDayRefusal(
  day: DayAvailability,
  divers: number,
): 'resort_closed' | 'resort_full' | null {
  if (day.isClosed) return 'resort_closed';
  return day.remainingCapacity !== null && day.remainingCapacity < divers ? 'resort_full' : null;
}
