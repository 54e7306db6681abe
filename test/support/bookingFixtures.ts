import type { Schema } from '@sumbi/api/db/schema';
import type { Database } from '@sumbi/api/server/lib/database';
import { generatePassCode } from '@sumbi/api/server/services/bookings/passCodes';
import { addDays } from '@sumbi/core/time/calendar';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import type { Insertable } from 'kysely';

type BookingValues = Partial<Insertable<Schema['bookings']>> & { resortId: string };

/** Inserts a booking without history or notifications. By default it is a request for next week. */
export async function insertBooking(db: Database, values: BookingValues): Promise<string> {
  const startDate = values.startDate ?? addDays(getDateInZone(new Date(), 'Asia/Seoul'), 7);
  const booking = await db
    .insertInto('bookings')
    .values({ startDate, endDate: startDate, divers: 1, code: generatePassCode(), ...values })
    .returning('id')
    .executeTakeFirstOrThrow();
  return booking.id;
}
