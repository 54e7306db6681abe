import type { Availability } from '@sumbi/core/bookings/availability';
import type { Booking, BookingDetail } from '@sumbi/core/bookings/booking';
import { bookingEndpoints, type BookingFilter } from '@sumbi/core/bookings/endpoints';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@sumbi/core/contract/paging';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { callApi } from '../../services/api/api';
import { refreshQueries } from '../../services/refreshQueries';
import { useCurrentUser } from '../../stores/sessionStore';

/** The first element of every query key that a booking change can affect. */
export const BOOKINGS_KEY = 'bookings';

/** No event marks the resort's midnight, which changes the allowed actions. */
export const DATE_REFRESH_INTERVAL_MS = MINUTE_MS;

export function refreshBookings(): Promise<void> {
  return refreshQueries([BOOKINGS_KEY]);
}

/** The member's own bookings, or with `resortId` those of a resort that they operate. */
export function useBookings(state: BookingFilter, resortId?: string): PagedQuery<Booking> {
  const holdsPasses = state === 'live' && !resortId;
  // One page holds all of the member's passes, so that each opens offline.
  const limit = holdsPasses ? MAX_PAGE_SIZE : DEFAULT_PAGE_SIZE;
  return usePagedQuery({
    queryKey: [BOOKINGS_KEY, 'list', state, resortId ?? null],
    fetchPage: (cursor) =>
      callApi(bookingEndpoints.listBookings, { query: { state, resortId, cursor, limit } }),
    enabled: useCurrentUser() !== null,
    persisted: holdsPasses ? 'essential' : !resortId,
  });
}

export function useBooking(id: string): UseQueryResult<BookingDetail> {
  return useQuery({
    queryKey: [BOOKINGS_KEY, 'detail', id],
    queryFn: () => callApi(bookingEndpoints.getBooking, { params: { id } }),
    refetchInterval: DATE_REFRESH_INTERVAL_MS,
  });
}

/** Returns one of the member's own live bookings from the list that is stored on the device. */
export function useStoredBooking(id: string): Booking | undefined {
  return useBookings('live').data?.find((booking) => booking.id === id);
}

/** An undefined `month` is the resort's current month. */
export function useAvailability(
  resortId: string,
  month: string | undefined,
): UseQueryResult<Availability> {
  return useQuery({
    queryKey: [BOOKINGS_KEY, 'availability', resortId, month ?? null],
    queryFn: () =>
      callApi(bookingEndpoints.getAvailability, { params: { id: resortId }, query: { month } }),
    placeholderData: keepPreviousData,
  });
}
