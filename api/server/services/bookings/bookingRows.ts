import type { CertLevel, MemberSummary } from '@sumbi/core/accounts/user';
import type { DateRange } from '@sumbi/core/bookings/availability';
import { MAX_STAY_DAYS, type Booking } from '@sumbi/core/bookings/booking';
import { isLiveBooking, LIVE_STATES, type BookingRole } from '@sumbi/core/bookings/stateMachine';
import { ApiError } from '@sumbi/core/contract/errors';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import {
  sql,
  type AliasedRawBuilder,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { selectMemberSummary } from '../accounts/users';

export type BookingRow = Selectable<Schema['bookings']> & {
  /** Null for a walk-in and for a guest who awaits deletion or is purged. */
  member: { summary: MemberSummary; certLevel: CertLevel } | null;
  resort: Booking['resort'];
  isViewerOperator: boolean;
};
export type BookingQuery = SelectQueryBuilder<Schema, 'bookings', BookingRow>;

type RelatedColumns = [
  AliasedRawBuilder<BookingRow['member'], 'member'>,
  AliasedRawBuilder<BookingRow['resort'], 'resort'>,
  AliasedRawBuilder<boolean, 'isViewerOperator'>,
];

/** The member who reads or acts, and when. `viewerId` is null for the scheduled job. */
export interface BookingViewer {
  viewerId: string | null;
  now: Date;
}

// The states are literals, so that a prepared statement can use the partial indexes.
export const IS_LIVE = sql<boolean>`bookings.state IN (${sql.join(LIVE_STATES.map((state) => sql.lit(state)))})`;
export const AWAITS_ANSWER = sql<boolean>`(state = 'requested' OR pending_change IS NOT NULL)`;

const WITHHELD_DETAILS = { party: [], emergencyContact: null, sharesExperience: false };
const WITHHELD_IDENTITY = { userId: null, note: '', reasonNote: '', pendingChange: null };

/** Holds for a booking with a day in the range. Both bounds of `end_date` narrow the index scan. */
export function buildStayOverlap({ startDate, endDate }: DateRange): RawBuilder<boolean> {
  return sql`(start_date <= ${endDate}
    AND end_date BETWEEN ${startDate} AND ${endDate}::date + ${sql.lit(MAX_STAY_DAYS)})`;
}

/** The columns of a BookingRow that come from other tables. */
export function selectRelatedColumns(viewerId: string | null): RelatedColumns {
  return [
    sql<BookingRow['member']>`(
      SELECT json_build_object('summary', ${selectMemberSummary('users')}, 'certLevel', cert_level)
      FROM users WHERE users.id = bookings.user_id AND deleted_requested_at IS NULL
    )`.as('member'),
    sql<BookingRow['resort']>`(
      SELECT json_build_object(
        'name', name, 'names', names, 'timeZone', time_zone, 'lat', lat, 'lng', lng)
      FROM resorts WHERE resorts.id = bookings.resort_id
    )`.as('resort'),
    sql<boolean>`resort_id = ANY(array(
      SELECT resort_id FROM resort_operators WHERE user_id = ${viewerId}
    ))`.as('isViewerOperator'),
  ];
}

export function selectBookings(db: Database, viewerId: string | null): BookingQuery {
  return db.selectFrom('bookings').selectAll().select(selectRelatedColumns(viewerId));
}

/** Converts `row` to what the viewer may see of it. */
export function convertToBooking(row: BookingRow, { viewerId, now }: BookingViewer): Booking {
  const { member, isViewerOperator, stampId, ...fields } = row;
  const isViewerGuest = viewerId !== null && row.userId === viewerId;
  const viewerRoles: BookingRole[] = [];
  if (isViewerGuest) viewerRoles.push('guest');
  if (isViewerOperator) viewerRoles.push('operator');
  if (viewerId === null) viewerRoles.push('system');
  const booking = {
    ...fields,
    viewerRoles,
    guest: member?.summary ?? null,
    guestCertLevel: member?.certLevel ?? null,
    today: getDateInZone(now, row.resort.timeZone),
  };
  if (isViewerGuest || row.walkInName !== null) return booking;
  if (!member) {
    return { ...booking, ...WITHHELD_DETAILS, ...WITHHELD_IDENTITY };
  }
  return isLiveBooking(row) ? booking : { ...booking, ...WITHHELD_DETAILS };
}

/** Throws `not_found` unless the viewer has a role on the booking. */
export async function getBooking(
  db: Database,
  id: string,
  viewer: BookingViewer,
): Promise<Booking> {
  const row = await selectBookings(db, viewer.viewerId).where('id', '=', id).executeTakeFirst();
  const booking = row && convertToBooking(row, viewer);
  if (!booking || booking.viewerRoles.length === 0) throw new ApiError('not_found');
  return booking;
}

/** Takes the lock of `lockResort` for the booking's resort, and then reads the booking. */
export async function lockBooking(
  transaction: Database,
  id: string,
  viewer: BookingViewer,
): Promise<Booking> {
  await sql`
    SELECT FROM resorts WHERE id = (SELECT resort_id FROM bookings WHERE id = ${id})
    FOR NO KEY UPDATE`.execute(transaction);
  return getBooking(transaction, id, viewer);
}
