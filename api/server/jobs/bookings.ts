import type { ServerContext } from '../lib/context';
import { scheduleJob, type JobHandler } from '../lib/jobQueue';
import { settleDueBookings } from '../services/bookings/settleDueBookings';

export function createBookingJobs(context: ServerContext): JobHandler[] {
  // Midnight falls on a quarter hour of UTC in every time zone.
  return [scheduleJob('settle_due_bookings', '*/15 * * * *', () => settleDueBookings(context))];
}
