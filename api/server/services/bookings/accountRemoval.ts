import { decideAction } from '@sumbi/core/bookings/stateMachine';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import type { Settings } from '../../lib/settings';
import { applyAction } from './bookingActions';
import { IS_LIVE, lockBooking } from './bookingRows';

/** Cancels, as their guest, the member's bookings that have not started. The resorts are told. */
export async function cancelFutureBookings(
  transaction: Database,
  userId: string,
  now: Date,
  settings: Settings,
): Promise<void> {
  const write = { transaction, settings, now, viewerId: userId };
  const liveRows = await transaction
    .selectFrom('bookings')
    .select('id')
    .where('userId', '=', userId)
    .where(IS_LIVE)
    // Locking the resorts in one order prevents a deadlock between two deletions.
    .orderBy('resortId')
    .execute();
  for (const { id } of liveRows) {
    const booking = await lockBooking(transaction, id, write);
    if (decideAction(booking, 'cancel', ['guest']).isAllowed) {
      await applyAction(write, booking, 'cancel');
    }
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
