import type { Booking } from '@sumbi/core/bookings/booking';
import { matchesGuestSearch, type Board } from '@sumbi/core/bookings/desk';
import { parsePassCode } from '@sumbi/core/bookings/pass';
import { canPerformAction, findWeatherAction } from '@sumbi/core/bookings/stateMachine';
import { ApiError } from '@sumbi/core/contract/errors';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import type { ServerContext } from '../../lib/context';
import { assertOperator } from '../resorts/operators';
import type { OperatorScope } from '../resorts/resortLock';
import { applyAction } from './bookingActions';
import {
  AWAITS_ANSWER,
  buildStayOverlap,
  convertToBooking,
  IS_LIVE,
  selectBookings,
} from './bookingRows';
import { runDeskWrite, type BookingWrite } from './bookingWrite';

const MAX_AWAITING_BOOKINGS = 100;
const MAX_SEARCH_RESULTS = 50;

export async function getBoard(
  { db, clock }: ServerContext,
  { resortId, operatorId }: OperatorScope,
  requestedDate: string | undefined,
): Promise<Board> {
  await assertOperator(db, resortId, operatorId);
  const { dailyCapacity, ...resort } = await db
    .selectFrom('resorts')
    .select(['name', 'names', 'timeZone', 'dailyCapacity'])
    .where('id', '=', resortId)
    .executeTakeFirstOrThrow();
  const viewer = { viewerId: operatorId, now: clock.now() };
  const today = getDateInZone(viewer.now, resort.timeZone);
  const date = requestedDate ?? today;
  const resortBookings = selectBookings(db, operatorId).where('resortId', '=', resortId);
  const [dayRows, awaitingRows, boatDives, closedDay] = await Promise.all([
    resortBookings
      .where(buildStayOverlap({ startDate: date, endDate: date }))
      .where('state', '!=', 'declined')
      .execute(),
    resortBookings
      .where(AWAITS_ANSWER)
      .orderBy('startDate')
      .orderBy('id')
      .limit(MAX_AWAITING_BOOKINGS)
      .execute(),
    db
      .selectFrom('boatDives')
      .selectAll()
      .where((eb) => eb.and({ resortId, date }))
      .orderBy('entryTime')
      .execute(),
    db
      .selectFrom('resortClosedDays')
      .select('date')
      .where((eb) => eb.and({ resortId, date }))
      .executeTakeFirst(),
  ]);
  const rowsById = new Map([...awaitingRows, ...dayRows].map((row) => [row.id, row]));
  const bookings = [...rowsById.values()].map((row) => convertToBooking(row, viewer));
  const isClosed = closedDay !== undefined;
  return { resortId, resort, date, today, dailyCapacity, isClosed, bookings, boatDives };
}

/** Matches in the process, with the rule that the offline board uses. Only live bookings are read. */
export async function searchGuests(
  { db, clock }: ServerContext,
  { resortId, operatorId }: OperatorScope,
  query: string,
): Promise<Booking[]> {
  await assertOperator(db, resortId, operatorId);
  const rows = await selectBookings(db, operatorId)
    .where('resortId', '=', resortId)
    .where(IS_LIVE)
    .orderBy('startDate')
    .orderBy('id')
    .execute();
  const viewer = { viewerId: operatorId, now: clock.now() };
  return rows
    .map((row) => convertToBooking(row, viewer))
    .filter((booking) => matchesGuestSearch(booking, query))
    .slice(0, MAX_SEARCH_RESULTS);
}

/** Returns the live booking with `code`, or else a no-show with it that can still be undone. */
async function getBookingByCode(
  write: BookingWrite,
  resortId: string,
  code: string,
): Promise<Booking> {
  const bookingsWithCode = selectBookings(write.transaction, write.viewerId)
    .where('resortId', '=', resortId)
    .where('code', '=', code);
  const liveRow = await bookingsWithCode.where(IS_LIVE).executeTakeFirst();
  if (liveRow) return convertToBooking(liveRow, write);
  const cancelledRows = await bookingsWithCode.where('state', '=', 'cancelled').execute();
  const noShow = cancelledRows
    .map((row) => convertToBooking(row, write))
    .find((booking) => canPerformAction(booking, 'undo_no_show'));
  if (!noShow) throw new ApiError('pass_not_found');
  return noShow;
}

export function checkInByCode(
  context: ServerContext,
  scope: OperatorScope,
  codeText: string,
): Promise<Booking> {
  return runDeskWrite(context, scope, async (write) => {
    const code = parsePassCode(codeText);
    if (!code) throw new ApiError('pass_not_found');
    const booking = await getBookingByCode(write, scope.resortId, code);
    if (booking.state === 'cancelled') throw new ApiError('pass_no_show');
    if (booking.state === 'requested') throw new ApiError('pass_not_confirmed');
    if (booking.state === 'checked_in') throw new ApiError('pass_already_used');
    return applyAction(write, booking, 'check_in');
  });
}

export function cancelForWeather(
  context: ServerContext,
  scope: OperatorScope,
  { bookingIds, note }: { bookingIds: string[]; note: string },
): Promise<{ cancelledIds: string[]; skippedIds: string[] }> {
  return runDeskWrite(context, scope, async (write) => {
    const rows = await selectBookings(write.transaction, scope.operatorId)
      .where('resortId', '=', scope.resortId)
      .where('id', 'in', bookingIds)
      .execute();
    const cancelledIds: string[] = [];
    for (const row of rows) {
      // An operator's own booking is cancelled for the weather too, not as its guest.
      const booking: Booking = { ...convertToBooking(row, write), viewerRoles: ['operator'] };
      const action = findWeatherAction(booking);
      if (!action) continue;
      await applyAction(write, booking, action, { reason: 'weather', note });
      cancelledIds.push(booking.id);
    }
    return { cancelledIds, skippedIds: bookingIds.filter((id) => !cancelledIds.includes(id)) };
  });
}
