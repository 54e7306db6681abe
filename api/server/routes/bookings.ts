import {
  ACTION_ENDPOINTS,
  bookingEndpoints,
  type EndpointAction,
} from '@sumbi/core/bookings/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { createBoatDive } from '../services/bookings/boatDives';
import { performAction, requestChange } from '../services/bookings/bookingActions';
import { buildCalendarFile } from '../services/bookings/calendarFile';
import { getAvailability, getOccupancy } from '../services/bookings/capacity';
import { createBooking, createWalkIn, updateSharing } from '../services/bookings/createBooking';
import {
  cancelForWeather,
  checkInByCode,
  getBoard,
  searchGuests,
} from '../services/bookings/frontDesk';
import { getBookingDetail, listBookings } from '../services/bookings/readBookings';
import { getOperatorScope } from './resorts';

function createDeskRoutes(context: ServerContext): Route[] {
  return [
    handleEndpoint(bookingEndpoints.getBoard, (input) =>
      getBoard(context, getOperatorScope(input), input.query.date),
    ),
    handleEndpoint(bookingEndpoints.getOccupancy, (input) =>
      getOccupancy(context, getOperatorScope(input), input.query.month),
    ),
    handleEndpoint(bookingEndpoints.searchGuests, async (input) => ({
      items: await searchGuests(context, getOperatorScope(input), input.query.q),
      nextCursor: null,
    })),
    handleEndpoint(bookingEndpoints.checkInByCode, (input) =>
      checkInByCode(context, getOperatorScope(input), input.body.code),
    ),
    handleEndpoint(bookingEndpoints.createWalkIn, (input) =>
      createWalkIn(context, getOperatorScope(input), input.body),
    ),
    handleEndpoint(bookingEndpoints.cancelForWeather, (input) =>
      cancelForWeather(context, getOperatorScope(input), input.body),
    ),
    handleEndpoint(bookingEndpoints.createBoatDive, (input) =>
      createBoatDive(context, getOperatorScope(input), input.body),
    ),
  ];
}

export function createBookingRoutes(context: ServerContext): Route[] {
  const actions = Object.keys(ACTION_ENDPOINTS) as EndpointAction[];
  return [
    handleEndpoint(bookingEndpoints.getAvailability, ({ params, query }) =>
      getAvailability(context, params.id, query.month),
    ),
    handleEndpoint(bookingEndpoints.listBookings, ({ viewer, query }) =>
      listBookings(context, viewer.id, query),
    ),
    handleEndpoint(bookingEndpoints.createBooking, ({ viewer, body }) =>
      createBooking(context, viewer.id, body),
    ),
    handleEndpoint(bookingEndpoints.getBooking, ({ viewer, params }) =>
      getBookingDetail(context, viewer.id, params.id),
    ),
    handleEndpoint(bookingEndpoints.getBookingCalendarFile, ({ viewer, params }) =>
      buildCalendarFile(context, viewer.id, params.id),
    ),
    handleEndpoint(bookingEndpoints.updateBookingSharing, ({ viewer, params, body }) =>
      updateSharing(context, viewer.id, { id: params.id, sharing: body }),
    ),
    handleEndpoint(bookingEndpoints.requestBookingChange, ({ viewer, params, body }) =>
      requestChange(context, viewer.id, { id: params.id, change: body }),
    ),
    ...actions.map((action) =>
      handleEndpoint(ACTION_ENDPOINTS[action], ({ viewer, params, body }) =>
        performAction(context, viewer.id, { id: params.id, action, input: body }),
      ),
    ),
    ...createDeskRoutes(context),
  ];
}
