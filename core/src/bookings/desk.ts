import { z } from 'zod';
import { createRequiredTextSchema, dateSchema, idSchema } from '../contract/fields';
import { diveFieldsSchema } from '../dives/dive';
import { namedPlaceSchema } from '../places/place';
import { normalizeSearchText } from '../text/normalize';
import { isDateInRange } from './availability';
import {
  bookingSchema,
  MAX_STAY_DAYS,
  personNameSchema,
  stayInputSchema,
  type Booking,
} from './booking';
import { formatPassCode } from './pass';
import { OCCUPYING_STATES } from './stateMachine';

const MAX_BOOKINGS_PER_BATCH = 500;
export const bookingIdsSchema = z.array(idSchema).min(1).max(MAX_BOOKINGS_PER_BATCH);

export const walkInSchema = z
  .object({
    id: idSchema,
    name: personNameSchema,
    dayCount: z.int().min(1).max(MAX_STAY_DAYS).default(1),
    divers: stayInputSchema.shape.divers,
    party: stayInputSchema.shape.party,
    note: stayInputSchema.shape.note,
  })
  .refine(({ party, divers }) => party.length <= divers, {
    error: 'party_exceeds_divers',
    path: ['divers'],
  });
export type WalkIn = z.output<typeof walkInSchema>;

export const boatDiveInputSchema = diveFieldsSchema
  .pick({ date: true, siteId: true, waterTempC: true, visibilityM: true })
  .extend({
    id: idSchema,
    entryTime: z.iso.time({ precision: -1 }),
    placeName: createRequiredTextSchema(200),
    bottomMin: diveFieldsSchema.shape.bottomMin.nullable().default(null),
    maxDepthM: diveFieldsSchema.shape.maxDepthM.nullable().default(null),
    /** The bookings that were on the boat. Absent means all that were checked in. */
    bookingIds: bookingIdsSchema.optional(),
  });
export type BoatDiveInput = z.output<typeof boatDiveInputSchema>;

export const boatDiveSchema = boatDiveInputSchema
  .pick({ id: true, date: true, entryTime: true, siteId: true, placeName: true })
  .extend({ resortId: idSchema, recipientCount: z.int() });
export type BoatDive = z.output<typeof boatDiveSchema>;

export const boardSchema = z.object({
  resortId: idSchema,
  resort: namedPlaceSchema.extend({ timeZone: z.string() }),
  date: dateSchema,
  today: dateSchema,
  dailyCapacity: z.int().nullable(),
  isClosed: z.boolean(),
  /** The bookings that cover `date`, and those on any date that await an answer. */
  bookings: z.array(bookingSchema),
  boatDives: z.array(boatDiveSchema),
});
export type Board = z.output<typeof boardSchema>;

export type BoardSection = 'arriving' | 'here' | 'leaving' | 'awaiting' | 'cancelled';

function awaitsAnswer(booking: Booking): boolean {
  return booking.state === 'requested' || booking.pendingChange !== null;
}

export function listDayBookings(board: Board): Booking[] {
  return board.bookings.filter((booking) => isDateInRange(board.date, booking));
}

/** Lists the bookings that count against the capacity on the board's date. */
export function listOccupyingBookings(board: Board): Booking[] {
  return listDayBookings(board).filter((booking) => OCCUPYING_STATES.includes(booking.state));
}

export function countDivers(bookings: Pick<Booking, 'divers'>[]): number {
  return bookings.reduce((total, booking) => total + booking.divers, 0);
}

/** A guest who checks in on their last day counts as here, not as leaving. */
export function groupBoardBookings(board: Board): Record<BoardSection, Booking[]> {
  const { date } = board;
  const occupying = listOccupyingBookings(board);
  const hasArrived = ({ checkedInOn }: Booking): boolean =>
    checkedInOn !== null && checkedInOn <= date;
  const isLeaving = ({ endDate, checkedInOn }: Booking): boolean =>
    endDate === date && checkedInOn !== date;
  const arrived = occupying.filter(hasArrived);
  return {
    arriving: occupying.filter((booking) => !hasArrived(booking)),
    here: arrived.filter((booking) => !isLeaving(booking)),
    leaving: arrived.filter(isLeaving),
    awaiting: board.bookings.filter(awaitsAnswer),
    cancelled: listDayBookings(board).filter((booking) => booking.state === 'cancelled'),
  };
}

/** Whether `query` is part of the pass code or of the name of anyone on the booking. */
export function matchesGuestSearch(booking: Booking, query: string): boolean {
  const searchableText = [
    booking.code,
    formatPassCode(booking.code),
    booking.guest?.displayName,
    booking.guest?.handle,
    booking.walkInName,
    ...booking.party.map((member) => member.name),
  ].join(' | ');
  return normalizeSearchText(searchableText).includes(normalizeSearchText(query));
}

/** Whether the booking's guest is a member who was checked in on `date`. */
export function canReceiveBoatDive(
  { guest, checkedInOn, endDate }: Booking,
  date: string,
): boolean {
  return guest !== null && checkedInOn !== null && checkedInOn <= date && date <= endDate;
}
