import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { idParamsSchema, idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { availabilitySchema, monthSchema } from './availability';
import {
  bookingDetailSchema,
  bookingInputSchema,
  bookingNoteSchema,
  bookingSchema,
  changeRequestSchema,
  OPERATOR_REASONS,
  sharingSchema,
} from './booking';
import { deskEndpoints } from './deskEndpoints';
import { BOOKING_STATES } from './stateMachine';

/** `live` is requested, confirmed or checked in. `awaiting` is a request or a change request. */
const bookingFilterSchema = z.enum(['live', 'awaiting', ...BOOKING_STATES]);
export type BookingFilter = z.output<typeof bookingFilterSchema>;

const bookingListQuerySchema = pageQuerySchema.extend({
  resortId: idSchema.optional(),
  state: bookingFilterSchema.optional(),
});
export type BookingListQuery = z.output<typeof bookingListQuerySchema>;

const actionInputSchema = z.object({
  /** Why an operator declines or cancels. Other text is stored as the note, under `other`. */
  reason: z.union([z.enum(OPERATOR_REASONS), bookingNoteSchema]).optional(),
  note: bookingNoteSchema.optional(),
  /** The change request that the caller saw. The action is refused if it was replaced. */
  changeId: idSchema.optional(),
});
export type ActionInput = z.output<typeof actionInputSchema>;

const ACTION_ENDPOINT = {
  method: 'POST',
  access: 'member',
  params: idParamsSchema,
  body: actionInputSchema,
  response: bookingSchema,
} as const;

export const bookingEndpoints = {
  ...deskEndpoints,
  getAvailability: defineEndpoint({
    method: 'GET',
    path: '/resorts/:id/availability',
    summary: "A month's closed days and remaining capacity. The default is the current month.",
    access: 'public',
    params: idParamsSchema,
    query: z.object({ month: monthSchema.optional() }),
    response: availabilitySchema,
  }),
  listBookings: defineEndpoint({
    method: 'GET',
    path: '/bookings',
    summary: "The member's bookings, or with resortId those of a resort that they operate.",
    access: 'member',
    query: bookingListQuerySchema,
    response: createPageSchema(bookingSchema),
  }),
  createBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings',
    summary: 'Requests a booking. Repeating an id returns the stored booking.',
    access: 'member',
    body: bookingInputSchema,
    response: bookingSchema,
    rateLimit: { points: 200, durationSec: 3600 },
  }),
  getBooking: defineEndpoint({
    method: 'GET',
    path: '/bookings/:id',
    summary: "A booking with its history, for its guest or the resort's operators.",
    access: 'member',
    params: idParamsSchema,
    response: bookingDetailSchema,
  }),
  getBookingCalendarFile: defineEndpoint({
    method: 'GET',
    path: '/bookings/:id/calendar-file',
    summary: "The booking as an iCalendar event in the member's language.",
    access: 'member',
    params: idParamsSchema,
    response: z.object({ name: z.string(), mimeType: z.string(), content: z.string() }),
  }),
  updateBookingSharing: defineEndpoint({
    method: 'PUT',
    path: '/bookings/:id/sharing',
    summary: 'Replaces what the guest shares on a live booking.',
    access: 'member',
    params: idParamsSchema,
    body: sharingSchema,
    response: bookingSchema,
  }),
  confirmBooking: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/confirm',
    summary: 'Confirms a request within the capacity, and enrolls the guest in its course.',
  }),
  declineBooking: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/decline',
    summary: 'Declines a request.',
  }),
  cancelBooking: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/cancel',
    summary: 'Cancels a booking. Its guest may before startDate, and an operator until endDate.',
  }),
  checkInBooking: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/check-in',
    summary: "Checks in a confirmed booking during its dates, and awards the resort's stamp.",
  }),
  undoCheckIn: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/undo-check-in',
    summary: "Undoes today's check-in, with the stamp that it awarded.",
  }),
  markNoShow: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/no-show',
    summary: 'Cancels a confirmed booking whose guest did not arrive.',
  }),
  undoNoShow: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/undo-no-show',
    summary: 'Confirms a no-show again until endDate, within the capacity of its remaining days.',
  }),
  requestBookingChange: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/request-change',
    summary: 'Asks the resort for other dates or another party. It replaces a pending request.',
    body: changeRequestSchema,
    rateLimit: { points: 60, durationSec: 3600 },
  }),
  withdrawBookingChange: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/withdraw-change',
    summary: 'Withdraws the pending change request.',
  }),
  acceptBookingChange: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/accept-change',
    summary: 'Applies the pending change request within the capacity.',
  }),
  declineBookingChange: defineEndpoint({
    ...ACTION_ENDPOINT,
    path: '/bookings/:id/decline-change',
    summary: 'Declines the pending change request and keeps the booking.',
  }),
};

/** The endpoint of each action whose body is an ActionInput. */
export const ACTION_ENDPOINTS = {
  confirm: bookingEndpoints.confirmBooking,
  decline: bookingEndpoints.declineBooking,
  cancel: bookingEndpoints.cancelBooking,
  check_in: bookingEndpoints.checkInBooking,
  undo_check_in: bookingEndpoints.undoCheckIn,
  no_show: bookingEndpoints.markNoShow,
  undo_no_show: bookingEndpoints.undoNoShow,
  withdraw_change: bookingEndpoints.withdrawBookingChange,
  accept_change: bookingEndpoints.acceptBookingChange,
  decline_change: bookingEndpoints.declineBookingChange,
};
export type EndpointAction = keyof typeof ACTION_ENDPOINTS;
