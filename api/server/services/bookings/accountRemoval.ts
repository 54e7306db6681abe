import { decideAction, findCancellingAction } from '@sumbi/core/bookings/stateMachine';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { applyAction } from './bookingActions';
import { IS_LIVE, lockBooking } from './bookingRows';
import type { BookingWrite } from './bookingWrite';

async function listLiveBookingIds(
  db: Database,
  filter: { userId: string } | { resortId: string },
): Promise<string[]> {
  const rows = await db
    .selectFrom('bookings')
    .select('id')
    .where((eb) => eb.and(filter))
    .where(IS_LIVE)
    .execute();
  return rows.map((row) => row.id);
}

/** Cancels, as their guest, the member's bookings that have not started. The resorts are told. */
export async function cancelFutureBookings(write: BookingWrite, userId: string): Promise<void> {
  for (const id of await listLiveBookingIds(write.transaction, { userId })) {
    const booking = await lockBooking(write.transaction, id, write);
    if (decideAction(booking, 'cancel', ['guest']).isAllowed) {
      await applyAction(write, booking, 'cancel');
    }
  }
}

/** Ends the bookings of guests who have not arrived, since no one would be there to check them in. */
export async function cancelResortBookings(write: BookingWrite, resortId: string): Promise<void> {
  for (const id of await listLiveBookingIds(write.transaction, { resortId })) {
    const booking = await lockBooking(write.transaction, id, write);
    const action = findCancellingAction(booking);
    if (action) await applyAction(write, booking, action);
  }
}

/** Leaves each resort the dates, diver count, course and state, and nothing that the member wrote. */
export async function anonymizeBookings(transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable('bookingEvents')
    .set({ note: '' })
    .where(sql<boolean>`booking_id IN (SELECT id FROM bookings WHERE user_id = ${userId})`)
    .execute();
  await transaction
    .updateTable('bookings')
    .set({
      userId: null,
      note: '',
      reasonNote: '',
      party: '[]',
      emergencyContact: null,
      sharesExperience: false,
      pendingChange: null,
    })
    .where('userId', '=', userId)
    .execute();
}
