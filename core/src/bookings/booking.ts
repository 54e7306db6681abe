import { z } from 'zod';
import { certLevelSchema, memberSummarySchema } from '../accounts/user';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../contract/fields';
import { namedPlaceSchema } from '../places/place';
import { DAY_MS } from '../time/calendar';
import { licenseSchema, MAX_LICENSES_PER_MEMBER } from '../training/license';
import { BOOKING_ACTIONS, BOOKING_ROLES, BOOKING_STATES } from './stateMachine';

export const MAX_DIVERS = 10;
export const MAX_STAY_DAYS = 90;

export const RENTAL_ITEMS = ['wetsuit', 'bcd', 'fins'] as const;
export type RentalItem = (typeof RENTAL_ITEMS)[number];
export const RENTAL_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'] as const;

/** The reasons that an operator can give for declining or cancelling. */
export const OPERATOR_REASONS = ['full', 'closed', 'weather', 'requirements', 'other'] as const;
export type OperatorReason = (typeof OPERATOR_REASONS)[number];

const bookingReasonSchema = z.enum([...OPERATOR_REASONS, 'by_guest', 'no_show', 'expired']);
export type BookingReason = z.output<typeof bookingReasonSchema>;

export const personNameSchema = createRequiredTextSchema(80);
export const bookingNoteSchema = createTextSchema(1000);

export const partyMemberSchema = z.object({
  name: personNameSchema,
  certLevel: certLevelSchema.nullable().default(null),
  /** The size of each item that the diver rents. */
  rentals: z.partialRecord(z.enum(RENTAL_ITEMS), z.enum(RENTAL_SIZES)).default({}),
});
export type PartyMember = z.output<typeof partyMemberSchema>;

const emergencyContactSchema = z.object({
  name: personNameSchema,
  phone: createRequiredTextSchema(40),
});
export type EmergencyContact = z.output<typeof emergencyContactSchema>;

const staySchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  divers: z.int().min(1).max(MAX_DIVERS),
});
export type Stay = z.output<typeof staySchema>;

export function getStay({ startDate, endDate, divers }: Stay): Stay {
  return { startDate, endDate, divers };
}

/** Counts the days from `startDate` to `endDate`, both included. */
export function countStayDays({ startDate, endDate }: Omit<Stay, 'divers'>): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

/** The dates and party of a request or a change request. */
export const stayInputSchema = staySchema
  .extend({
    party: z.array(partyMemberSchema).max(MAX_DIVERS).default([]),
    note: bookingNoteSchema.default(''),
  })
  .superRefine((stay, context) => {
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (stay.endDate < stay.startDate) addIssue('endDate', 'end_before_start');
    if (countStayDays(stay) > MAX_STAY_DAYS) addIssue('endDate', 'stay_too_long');
    if (stay.party.length > stay.divers) addIssue('divers', 'party_exceeds_divers');
  });

/** What the guest shares with the resort while the booking is live. */
export const sharingSchema = z.object({
  emergencyContact: emergencyContactSchema.nullable().default(null),
  licenseIds: z.array(idSchema).max(MAX_LICENSES_PER_MEMBER).default([]),
  sharesExperience: z.boolean().default(false),
});
export type Sharing = z.output<typeof sharingSchema>;

export const bookingInputSchema = stayInputSchema.safeExtend({
  ...sharingSchema.shape,
  id: idSchema.optional(),
  resortId: idSchema,
  courseId: idSchema.nullable().default(null),
});
export type BookingInput = z.output<typeof bookingInputSchema>;

export const changeRequestSchema = stayInputSchema.safeExtend({ id: idSchema });
export type ChangeRequest = z.output<typeof changeRequestSchema>;

/** The course as it was when the booking was made. The price is per diver. */
const bookedCourseSchema = z.object({
  name: z.string(),
  agency: z.string(),
  priceMinor: z.int(),
  currency: z.string(),
});
export type BookedCourse = z.output<typeof bookedCourseSchema>;

export const bookingSchema = staySchema.extend({
  id: idSchema,
  /** Null for a walk-in and for a deleted account. */
  userId: idSchema.nullable(),
  guest: memberSummarySchema.nullable(),
  guestCertLevel: certLevelSchema.nullable(),
  walkInName: z.string().nullable(),
  resortId: idSchema,
  resort: namedPlaceSchema.extend({ timeZone: z.string(), lat: z.number(), lng: z.number() }),
  courseId: idSchema.nullable(),
  course: bookedCourseSchema.nullable(),
  note: z.string(),
  state: z.enum(BOOKING_STATES),
  code: z.string(),
  party: z.array(partyMemberSchema),
  emergencyContact: emergencyContactSchema.nullable(),
  sharesExperience: z.boolean(),
  /** Why the booking was declined or cancelled. */
  reason: bookingReasonSchema.nullable(),
  reasonNote: z.string(),
  pendingChange: changeRequestSchema.nullable(),
  checkedInOn: dateSchema.nullable(),
  /** The date in the resort's time zone when the server answered. */
  today: dateSchema,
  viewerRoles: z.array(z.enum(BOOKING_ROLES)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Booking = z.output<typeof bookingSchema>;

const bookingEventSchema = z.object({
  id: z.int(),
  action: z.enum(['request', 'walk_in', ...BOOKING_ACTIONS]),
  role: z.enum(BOOKING_ROLES),
  actorName: z.string().nullable(),
  reason: bookingReasonSchema.nullable(),
  note: z.string(),
  /** The dates and diver count that the event asked for or applied. */
  stay: staySchema.nullable(),
  createdAt: timestampSchema,
});
export type BookingEvent = z.output<typeof bookingEventSchema>;

export const bookingDetailSchema = bookingSchema.extend({
  history: z.array(bookingEventSchema),
  licenses: z.array(licenseSchema),
  experience: z.object({ diveCount: z.int(), lastDiveDate: dateSchema.nullable() }).nullable(),
  enrollmentId: idSchema.nullable(),
});
export type BookingDetail = z.output<typeof bookingDetailSchema>;
