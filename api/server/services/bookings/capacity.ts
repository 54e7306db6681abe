import {
  getDayRefusal,
  getMonthOfDate,
  getMonthRange,
  type Availability,
  type DateRange,
  type DayOccupancy,
  type Occupancy,
} from '@sumbi/core/bookings/availability';
import { countStayDays, type Stay } from '@sumbi/core/bookings/booking';
import { OCCUPYING_STATES } from '@sumbi/core/bookings/stateMachine';
import { ApiError } from '@sumbi/core/contract/errors';
import { addDays } from '@sumbi/core/time/calendar';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import { sql } from 'kysely';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { assertOperator } from '../resorts/operators';
import type { OperatorScope } from '../resorts/resortLock';
import { buildStayOverlap } from './bookingRows';

interface OccupancyQuery extends DateRange {
  resortId: string;
  excludedBookingId: string | null;
}

async function listDayOccupancy(db: Database, query: OccupancyQuery): Promise<DayOccupancy[]> {
  const { resortId, startDate, excludedBookingId } = query;
  const dates = Array.from({ length: countStayDays(query) }, (_, index) =>
    addDays(startDate, index),
  );
  const { rows } = await sql<DayOccupancy>`
    WITH stays AS MATERIALIZED (
      SELECT start_date, end_date,
        sum(divers) FILTER (WHERE state = ANY(${OCCUPYING_STATES})) AS booked,
        sum(divers) FILTER (WHERE state = 'requested') AS requested
      FROM bookings
      WHERE resort_id = ${resortId} AND ${buildStayOverlap(query)}
        AND id IS DISTINCT FROM ${excludedBookingId}
      GROUP BY start_date, end_date
    )
    SELECT day AS date, booked_divers, requested_divers,
      (SELECT true FROM resort_closed_days WHERE resort_id = resorts.id AND date = day)
        IS TRUE AS is_closed,
      daily_capacity - least(daily_capacity, booked_divers) AS remaining_capacity
    FROM resorts, unnest(${dates}::date[]) AS day, LATERAL (
      SELECT coalesce(sum(booked), 0)::integer AS booked_divers,
        coalesce(sum(requested), 0)::integer AS requested_divers
      FROM stays WHERE day BETWEEN start_date AND end_date
    ) AS totals
    WHERE resorts.id = ${resortId}
    ORDER BY day`.execute(db);
  return rows;
}

/**
 * Throws unless every day of the stay is open and has room for its divers, not counting the
 * booking `id` itself. The caller must hold the resort's lock.
 */
export async function assertCapacity(
  transaction: Database,
  { id, resortId, startDate, endDate, divers }: Stay & { id: string; resortId: string },
): Promise<void> {
  const query = { resortId, startDate, endDate, excludedBookingId: id };
  for (const day of await listDayOccupancy(transaction, query)) {
    const refusal = getDayRefusal(day, divers);
    if (refusal) throw new ApiError(refusal, { fields: { startDate: refusal } });
  }
}

async function getMonthOccupancy(
  { db, clock }: ServerContext,
  resortId: string,
  month: string | undefined,
): Promise<Occupancy> {
  const { timeZone, dailyCapacity } = await db
    .selectFrom('resorts')
    .select(['timeZone', 'dailyCapacity'])
    .where('id', '=', resortId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  const today = getDateInZone(clock.now(), timeZone);
  const range = getMonthRange(month ?? getMonthOfDate(today));
  const days = await listDayOccupancy(db, { ...range, resortId, excludedBookingId: null });
  return { today, dailyCapacity, days };
}

export async function getOccupancy(
  context: ServerContext,
  { resortId, operatorId }: OperatorScope,
  month: string | undefined,
): Promise<Occupancy> {
  await assertOperator(context.db, resortId, operatorId);
  return getMonthOccupancy(context, resortId, month);
}

export async function getAvailability(
  context: ServerContext,
  resortId: string,
  month: string | undefined,
): Promise<Availability> {
  const { today, days } = await getMonthOccupancy(context, resortId, month);
  return { today, days: days.map(({ bookedDivers, requestedDivers, ...day }) => day) };
}
