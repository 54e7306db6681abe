import { useEffect, useRef } from 'react';
import { useRealtime } from '../../hooks/useRealtime';
import { refreshBookings, useBookings } from './bookingQueries';

// A weather cancellation sends one event for each booking.
const REFRESH_DEBOUNCE_MS = 50;

/** Keeps the member's passes on the device, and every booking query current. */
export function useBookingSync(): void {
  const refreshTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useBookings('live');
  useRealtime((frame) => {
    if (frame.type !== 'booking.updated' && frame.type !== 'ready') return;
    clearTimeout(refreshTimer.current);
    refreshTimer.current = setTimeout(refreshBookings, REFRESH_DEBOUNCE_MS);
  });
  useEffect(() => () => clearTimeout(refreshTimer.current), []);
}
