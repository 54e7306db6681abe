import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { createRequiredTextSchema, dateSchema, idParamsSchema, idSchema } from '../contract/fields';
import { createPageSchema } from '../contract/paging';
import { monthSchema, occupancySchema } from './availability';
import { bookingNoteSchema, bookingSchema } from './booking';
import {
  boardSchema,
  boatDiveInputSchema,
  boatDiveSchema,
  bookingIdsSchema,
  walkInSchema,
} from './desk';

/** The front desk's calls. Only the operators of the resort in the path may make them. */
export const deskEndpoints = {
  getBoard: defineEndpoint({
    method: 'GET',
    path: '/resorts/:id/board',
    summary: "A day's bookings and boat dives, and all that await an answer. The default is today.",
    access: 'member',
    params: idParamsSchema,
    query: z.object({ date: dateSchema.optional() }),
    response: boardSchema,
  }),
  getOccupancy: defineEndpoint({
    method: 'GET',
    path: '/resorts/:id/occupancy',
    summary: 'The booked and requested divers of each day of a month.',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ month: monthSchema.optional() }),
    response: occupancySchema,
  }),
  searchGuests: defineEndpoint({
    method: 'GET',
    path: '/resorts/:id/guest-search',
    summary: 'The 50 earliest live bookings that match a name or a pass code.',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ q: createRequiredTextSchema(100) }),
    response: createPageSchema(bookingSchema),
  }),
  checkInByCode: defineEndpoint({
    method: 'POST',
    path: '/resorts/:id/check-ins',
    summary: 'Checks in the booking with a typed or scanned pass code.',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ code: createRequiredTextSchema(40) }),
    response: bookingSchema,
  }),
  createWalkIn: defineEndpoint({
    method: 'POST',
    path: '/resorts/:id/walk-ins',
    summary: 'Checks in a guest who has no booking. Repeating an id returns the stored booking.',
    access: 'member',
    params: idParamsSchema,
    body: walkInSchema,
    response: bookingSchema,
  }),
  cancelForWeather: defineEndpoint({
    method: 'POST',
    path: '/resorts/:id/weather-cancellations',
    summary:
      "Cancels confirmed bookings and today's check-ins, and declines requests. It skips all others.",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ bookingIds: bookingIdsSchema, note: bookingNoteSchema.default('') }),
    response: z.object({ cancelledIds: z.array(idSchema), skippedIds: z.array(idSchema) }),
  }),
  createBoatDive: defineEndpoint({
    method: 'POST',
    path: '/resorts/:id/boat-dives',
    summary: 'Records a dive and offers it to the checked-in members. It is safe to repeat.',
    access: 'member',
    params: idParamsSchema,
    body: boatDiveInputSchema,
    response: boatDiveSchema,
  }),
};
