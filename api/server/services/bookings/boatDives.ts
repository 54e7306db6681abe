import { canReceiveBoatDive, type BoatDive, type BoatDiveInput } from '@sumbi/core/bookings/desk';
import { ApiError } from '@sumbi/core/contract/errors';
import type { DiveFields } from '@sumbi/core/dives/dive';
import { getDateInZone, getUtcOffsetMin } from '@sumbi/core/time/timeZone';
import type { ServerContext } from '../../lib/context';
import { offerDive } from '../diveOffers/offerDive';
import { findCatalogueSiteId } from '../places/siteQueries';
import type { OperatorScope } from '../resorts/resortLock';
import { buildStayOverlap, convertToBooking, selectBookings } from './bookingRows';
import { runDeskWrite } from './bookingWrite';
import { publishBookingUpdate } from './recordEvent';

export function createBoatDive(
  context: ServerContext,
  scope: OperatorScope,
  { id, bookingIds, ...input }: BoatDiveInput,
): Promise<BoatDive> {
  const { resortId, operatorId } = scope;
  const { date, entryTime, placeName } = input;
  return runDeskWrite(context, scope, async (write, { timeZone }) => {
    const { transaction, now } = write;
    const storedDive = await transaction
      .selectFrom('boatDives')
      .selectAll()
      .where((eb) => eb.and({ id, resortId }))
      .executeTakeFirst();
    if (storedDive) return storedDive;
    if (date > getDateInZone(now, timeZone)) {
      throw new ApiError('invalid_input', { fields: { date: 'date_in_future' } });
    }

    const rows = await selectBookings(transaction, operatorId)
      .where('resortId', '=', resortId)
      .where(buildStayOverlap({ startDate: date, endDate: date }))
      .where('checkedInOn', 'is not', null)
      .execute();
    const bookings = rows
      .map((row) => convertToBooking(row, write))
      .filter((booking) => canReceiveBoatDive(booking, date))
      .filter((booking) => !bookingIds || bookingIds.includes(booking.id));
    const [firstBooking] = bookings;
    if (!firstBooking) throw new ApiError('no_checked_in_members');

    // The guests could not open a private site.
    const siteId = await findCatalogueSiteId(transaction, input.siteId);
    const facts: Partial<DiveFields> = {
      ...input,
      siteId,
      resortId,
      resortName: firstBooking.resort.name,
      diveType: 'boat',
      utcOffsetMin: getUtcOffsetMin(timeZone, date, entryTime),
      bottomMin: input.bottomMin ?? undefined,
      maxDepthM: input.maxDepthM ?? undefined,
    };
    const recipientIds = new Set(bookings.flatMap((booking) => booking.userId ?? []));
    const boatDive = await transaction
      .insertInto('boatDives')
      .values({
        id,
        resortId,
        date,
        entryTime,
        siteId,
        placeName,
        recipientCount: recipientIds.size,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('id_taken'));
    for (const recipientId of recipientIds) {
      await offerDive(transaction, { recipientId, senderId: null, sourceId: id, facts });
    }
    // Any update at the resort makes the other desks reload their board.
    await publishBookingUpdate(transaction, firstBooking);
    return boatDive;
  });
}
