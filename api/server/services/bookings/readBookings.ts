import type { Booking, BookingDetail, BookingEvent } from '@sumbi/core/bookings/booking';
import type { BookingFilter, BookingListQuery } from '@sumbi/core/bookings/endpoints';
import { isLiveBooking, LIVE_STATES } from '@sumbi/core/bookings/stateMachine';
import { dateSchema, idSchema } from '@sumbi/core/contract/fields';
import type { Page } from '@sumbi/core/contract/paging';
import type { License } from '@sumbi/core/training/license';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { fetchPage, mapPage, type PageOrder } from '../../lib/paging';
import { assertOperator } from '../resorts/operators';
import { listLicenses } from '../training/licenses';
import {
  AWAITS_ANSWER,
  convertToBooking,
  getBooking,
  IS_LIVE,
  selectBookings,
  type BookingQuery,
} from './bookingRows';

const dateAndIdKeySchema = z.tuple([dateSchema, idSchema]);

/** These filters list the earliest start first. All others list the latest first. */
const UPCOMING_FILTERS: readonly BookingFilter[] = ['live', 'awaiting', ...LIVE_STATES];

function filterByState(query: BookingQuery, filter: BookingFilter): BookingQuery {
  if (filter === 'live') return query.where(IS_LIVE);
  if (filter === 'awaiting') return query.where(AWAITS_ANSWER);
  return query.where('state', '=', filter);
}

export async function listBookings(
  { db, clock }: ServerContext,
  viewerId: string,
  { resortId, state, ...pageQuery }: BookingListQuery,
): Promise<Page<Booking>> {
  if (resortId) await assertOperator(db, resortId, viewerId);
  const order: PageOrder = {
    columns: ['startDate', 'id'],
    direction: state && UPCOMING_FILTERS.includes(state) ? 'asc' : 'desc',
    keySchema: dateAndIdKeySchema,
  };
  let query = selectBookings(db, viewerId);
  query = resortId ? query.where('resortId', '=', resortId) : query.where('userId', '=', viewerId);
  if (state) query = filterByState(query, state);
  const page = await fetchPage(query, order, pageQuery, (row) => [row.startDate, row.id]);
  const viewer = { viewerId, now: clock.now() };
  return mapPage(page, (row) => convertToBooking(row, viewer));
}

/** A guest sees that the resort acted, but not which of its operators. */
async function listHistory(db: Database, booking: Booking): Promise<BookingEvent[]> {
  const events = await db
    .selectFrom('bookingEvents')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'actorId').on('users.deletedRequestedAt', 'is', null),
    )
    .select(['bookingEvents.id', 'action', 'role', 'reason', 'note', 'stay'])
    .select(['bookingEvents.createdAt', 'users.displayName as actorName'])
    .where('bookingId', '=', booking.id)
    .orderBy('bookingEvents.id')
    .execute();
  return events.map((event) => ({
    ...event,
    actorName: booking.viewerRoles.includes('operator') ? event.actorName : null,
    note: event.role === 'guest' && !booking.guest ? '' : event.note,
  }));
}

async function listSharedLicenses(db: Database, booking: Booking): Promise<License[]> {
  const mayView = isLiveBooking(booking) || booking.viewerRoles.includes('guest');
  if (!booking.userId || !mayView) return [];
  const sharedRows = await db
    .selectFrom('bookingLicenses')
    .select('licenseId')
    .where('bookingId', '=', booking.id)
    .execute();
  if (sharedRows.length === 0) return [];
  const licenses = await listLicenses(db, booking.userId);
  return licenses.filter((license) => sharedRows.some((row) => row.licenseId === license.id));
}

async function getSharedExperience(
  db: Database,
  { userId, sharesExperience }: Booking,
): Promise<BookingDetail['experience']> {
  if (!userId || !sharesExperience) return null;
  const { rows } = await sql<NonNullable<BookingDetail['experience']>>`
    SELECT earlier_dive_count + coalesce(last_dive.ordinal, 0) AS dive_count,
      last_dive.date AS last_dive_date
    FROM users
    LEFT JOIN LATERAL (
      SELECT ordinal, date FROM dive_logs
      WHERE owner_id = users.id AND ordinal IS NOT NULL
      ORDER BY ordinal DESC LIMIT 1
    ) AS last_dive ON true
    WHERE users.id = ${userId}`.execute(db);
  return rows[0] ?? null;
}

async function findEnrollmentId(db: Database, booking: Booking): Promise<string | null> {
  if (!booking.courseId || !booking.userId) return null;
  const enrollment = await db
    .selectFrom('enrollments')
    .select('id')
    .where('bookingId', '=', booking.id)
    .executeTakeFirst();
  return enrollment?.id ?? null;
}

export async function getBookingDetail(
  { db, clock }: ServerContext,
  viewerId: string,
  id: string,
): Promise<BookingDetail> {
  const booking = await getBooking(db, id, { viewerId, now: clock.now() });
  const [history, licenses, experience, enrollmentId] = await Promise.all([
    listHistory(db, booking),
    listSharedLicenses(db, booking),
    getSharedExperience(db, booking),
    findEnrollmentId(db, booking),
  ]);
  return { ...booking, history, licenses, experience, enrollmentId };
}
