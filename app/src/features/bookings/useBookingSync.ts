import { useRealtime } from '../../hooks/useRealtime';
import { refreshBookings, useBookings } from './bookingQueries';

/** Keeps the member's passes on the device, and every booking query current. */
export function useBookingSync(): void {
  useBookings('live');
  useRealtime((frame) => {
    if (frame.type === 'booking.updated' || frame.type === 'ready') void refreshBookings();
  });
}
