import {
  getStay,
  type BookedCourse,
  type Booking,
  type BookingInput,
  type Sharing,
} from '@sumbi/core/bookings/booking';
import type { WalkIn } from '@sumbi/core/bookings/desk';
import { isLiveBooking } from '@sumbi/core/bookings/stateMachine';
import { ApiError } from '@sumbi/core/contract/errors';
import { addDays } from '@sumbi/core/time/calendar';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { lockActiveUser } from '../accounts/users';
import { listOperatorIds } from '../resorts/operators';
import { lockResort, type OperatorScope } from '../resorts/resortLock';
import { convertToBooking, lockBooking, selectBookings } from './bookingRows';
import { runBookingWrite, runDeskWrite } from './bookingWrite';
import { assertCapacity } from './capacity';
import { publishBookingUpdate, recordEvent } from './recordEvent';
import { setSharedLicenses } from './sharedLicenses';
import { insertBooking, updateBooking, type BookingUpdate } from './storeBooking';

function getOfferedCourse(db: Database, resortId: string, courseId: string): Promise<BookedCourse> {
  return db
    .selectFrom('courses')
    .select(['name', 'agency', 'priceMinor', 'currency'])
    .where('id', '=', courseId)
    .where('resortId', '=', resortId)
    .where('archived', '=', false)
    .executeTakeFirstOrThrow(() => new ApiError('course_unavailable'));
}

function convertToSharingColumns({ emergencyContact, sharesExperience }: Sharing): BookingUpdate {
  return {
    sharesExperience,
    emergencyContact: emergencyContact && JSON.stringify(emergencyContact),
  };
}

export function createBooking(
  context: ServerContext,
  userId: string,
  input: BookingInput,
): Promise<Booking> {
  const { id = randomUUID(), resortId, courseId, note } = input;
  const stay = getStay(input);
  return runBookingWrite(context, userId, async (write) => {
    const { transaction, now } = write;
    await lockActiveUser(transaction, userId);
    const { timeZone } = await lockResort(transaction, resortId);
    const storedRow = await selectBookings(transaction, userId)
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (storedRow) return convertToBooking(storedRow, write);

    const operatorIds = await listOperatorIds(transaction, resortId);
    if (operatorIds.length === 0) throw new ApiError('resort_not_bookable');
    if (stay.startDate < getDateInZone(now, timeZone)) {
      throw new ApiError('start_date_in_past', { fields: { startDate: 'start_date_in_past' } });
    }
    const course = courseId && (await getOfferedCourse(transaction, resortId, courseId));
    await assertCapacity(transaction, { ...stay, id, resortId });

    const booking = await insertBooking(write, {
      ...convertToSharingColumns(input),
      ...stay,
      id,
      userId,
      resortId,
      courseId,
      note,
      course: course && JSON.stringify(course),
      party: JSON.stringify(input.party),
    });
    if (input.licenseIds.length > 0) {
      await setSharedLicenses(transaction, { bookingId: id, ownerId: userId }, input.licenseIds);
    }
    await recordEvent(write, booking, { action: 'request', role: 'guest', stay });
    return booking;
  });
}

export function updateSharing(
  context: ServerContext,
  userId: string,
  { id, sharing }: { id: string; sharing: Sharing },
): Promise<Booking> {
  return runBookingWrite(context, userId, async (write) => {
    const { transaction } = write;
    const booking = await lockBooking(transaction, id, write);
    if (!booking.viewerRoles.includes('guest')) throw new ApiError('forbidden');
    if (!isLiveBooking(booking)) throw new ApiError('booking_state_changed');
    await setSharedLicenses(transaction, { bookingId: id, ownerId: userId }, sharing.licenseIds);
    await publishBookingUpdate(transaction, booking);
    return updateBooking(write, id, convertToSharingColumns(sharing));
  });
}

export function createWalkIn(
  context: ServerContext,
  scope: OperatorScope,
  { id, name, dayCount, divers, party, note }: WalkIn,
): Promise<Booking> {
  const { resortId, operatorId } = scope;
  return runDeskWrite(context, scope, async (write, { timeZone }) => {
    const storedRow = await selectBookings(write.transaction, operatorId)
      .where('id', '=', id)
      .where('resortId', '=', resortId)
      .where('walkInName', 'is not', null)
      .executeTakeFirst();
    if (storedRow) return convertToBooking(storedRow, write);

    const today = getDateInZone(write.now, timeZone);
    const stay = { divers, startDate: today, endDate: addDays(today, dayCount - 1) };
    await assertCapacity(write.transaction, { ...stay, id, resortId });
    const booking = await insertBooking(write, {
      ...stay,
      id,
      resortId,
      note,
      walkInName: name,
      party: JSON.stringify(party),
      state: 'checked_in',
      checkedInOn: today,
    });
    await recordEvent(write, booking, { action: 'walk_in', role: 'operator', stay });
    return booking;
  });
}
