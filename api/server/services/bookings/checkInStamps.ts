import type { Booking } from '@sumbi/core/bookings/booking';
import type { Database } from '../../lib/database';
import { awardStamps } from '../stamps/awardStamps';

/** Returns the id of the new stamp, or null if the guest has it already or has no account. */
export async function awardCheckInStamp(
  db: Database,
  { userId, resortId }: Booking,
  now: Date,
): Promise<string | null> {
  if (!userId) return null;
  const [stamp] = await awardStamps(db, userId, [{ kind: 'resort_checkin', refId: resortId }], now);
  return stamp?.id ?? null;
}

/** Deletes the stamp that this booking awarded. Another check-in at the resort inherits it instead. */
export async function revokeCheckInStamp(db: Database, bookingId: string): Promise<void> {
  const { stampId, userId, resortId } = await db
    .selectFrom('bookings')
    .select(['stampId', 'userId', 'resortId'])
    .where('id', '=', bookingId)
    .executeTakeFirstOrThrow();
  if (!stampId) return;
  const otherCheckIn = await db
    .selectFrom('bookings')
    .select('id')
    .where('userId', '=', userId)
    .where('resortId', '=', resortId)
    .where('id', '!=', bookingId)
    .where('checkedInOn', 'is not', null)
    .executeTakeFirst();
  if (otherCheckIn) {
    await db.updateTable('bookings').set({ stampId }).where('id', '=', otherCheckIn.id).execute();
  } else {
    await db.deleteFrom('stamps').where('id', '=', stampId).execute();
  }
}
