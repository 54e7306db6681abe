import type { Occupancy } from '@sumbi/core/bookings/availability';
import type { Booking } from '@sumbi/core/bookings/booking';
import type { Board } from '@sumbi/core/bookings/desk';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../../services/api/api';
import { ESSENTIAL_QUERY } from '../../services/queryClient';
import { useCurrentUser } from '../../stores/sessionStore';
import { BOOKINGS_KEY, DATE_REFRESH_INTERVAL_MS } from '../bookings/bookingQueries';

/** An undefined `date` follows the resort's today. Only that board is stored on the device. */
export function useBoard(resortId: string, date: string | undefined): UseQueryResult<Board> {
  return useQuery({
    queryKey: [BOOKINGS_KEY, 'board', resortId, date ?? null],
    queryFn: () =>
      callApi(bookingEndpoints.getBoard, { params: { id: resortId }, query: { date } }),
    enabled: useCurrentUser() !== null,
    refetchInterval: DATE_REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
    ...(date === undefined ? ESSENTIAL_QUERY : {}),
  });
}

/** An undefined `month` is the resort's current month. */
export function useOccupancy(
  resortId: string,
  month: string | undefined,
): UseQueryResult<Occupancy> {
  return useQuery({
    queryKey: [BOOKINGS_KEY, 'occupancy', resortId, month ?? null],
    queryFn: () =>
      callApi(bookingEndpoints.getOccupancy, { params: { id: resortId }, query: { month } }),
    placeholderData: keepPreviousData,
  });
}

export function useGuestSearch(resortId: string, q: string): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: [BOOKINGS_KEY, 'search', resortId, q],
    queryFn: () =>
      callApi(bookingEndpoints.searchGuests, { params: { id: resortId }, query: { q } }),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
  });
}
