import type { Booking } from '@sumbi/core/bookings/booking';
import { ApiError } from '@sumbi/core/contract/errors';
import type { Insertable, Updateable } from 'kysely';
import type { Schema } from '../../../db/schema';
import { convertToBooking, selectRelatedColumns } from './bookingRows';
import type { BookingWrite } from './bookingWrite';
import { allocatePassCode } from './passCodes';

export type BookingUpdate = Updateable<Schema['bookings']>;

/** The caller must hold the resort's lock. */
export async function insertBooking(
  write: BookingWrite,
  values: Omit<Insertable<Schema['bookings']>, 'code'>,
): Promise<Booking> {
  const { transaction, viewerId, now } = write;
  const code = await allocatePassCode(transaction, values.resortId);
  const row = await transaction
    .insertInto('bookings')
    .values({ ...values, code, createdAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .returning(selectRelatedColumns(viewerId))
    .executeTakeFirstOrThrow(() => new ApiError('id_taken'));
  return convertToBooking(row, write);
}

export async function updateBooking(
  write: BookingWrite,
  id: string,
  update: BookingUpdate,
): Promise<Booking> {
  const row = await write.transaction
    .updateTable('bookings')
    .set({ ...update, updatedAt: write.now })
    .where('id', '=', id)
    .returningAll()
    .returning(selectRelatedColumns(write.viewerId))
    .executeTakeFirstOrThrow();
  return convertToBooking(row, write);
}
