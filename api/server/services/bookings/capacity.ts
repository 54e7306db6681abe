import {
  getDayRefusal,
  getMonthOfDate,
  getMonthRange,
  type Availability,
  type DateRange,
  type DayOccupancy,
  type Occupancy,
} from '@sumbi/core/bookings/availability';
import type { Stay } from '@sumbi/core/bookings/booking';
import { OCCUPYING_STATES } from '@sumbi/core/bookings/stateMachine';
import { ApiError } from '@sumbi/core/contract/errors';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import { sql } from 'kysely';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { assertOperator } from '../resorts/operators';
import type { OperatorScope } from '../resorts/resortLock';

interface OccupancyQuery extends DateRange {
  resortId: string;
  excludedBookingId: string | null;
}

async function listDayOccupancy(db: Database, query: OccupancyQuery): Promise<DayOccupancy[]> {
  const { resortId, excludedBookingId } = query;
  const firstDate = sql`${query.startDate}::date`;
  const lastDate = sql`${query.endDate}::date`;
  const { rows } = await sql<DayOccupancy>`
    WITH totals AS (
      SELECT day_index,
        sum(divers) FILTER (WHERE state = ANY(${OCCUPYING_STATES})) AS booked,
        sum(divers) FILTER (WHERE state = 'requested') AS requested
      FROM bookings, generate_series(start_date - ${firstDate}, end_date - ${firstDate}) AS day_index
      WHERE resort_id = ${resortId} AND end_date >= ${firstDate} AND start_date <= ${lastDate}
        AND id IS DISTINCT FROM ${excludedBookingId}
      GROUP BY day_index
    )
    SELECT ${firstDate} + day_index AS date,
      closed_days.date IS NOT NULL AS is_closed,
      coalesce(booked, 0) AS booked_divers,
      coalesce(requested, 0) AS requested_divers,
      daily_capacity - least(daily_capacity, coalesce(booked, 0)) AS remaining_capacity
    FROM generate_series(0, ${lastDate} - ${firstDate}) AS day_index
    LEFT JOIN totals USING (day_index)
    JOIN resorts ON resorts.id = ${resortId}
    LEFT JOIN resort_closed_days AS closed_days
      ON closed_days.resort_id = ${resortId} AND closed_days.date = ${firstDate} + day_index
    ORDER BY day_index`.execute(db);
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
