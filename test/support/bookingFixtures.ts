import type { Schema } from '@sumbi/api/db/schema';
import type { Database } from '@sumbi/api/server/lib/database';
import { generatePassCode } from '@sumbi/api/server/services/bookings/passCodes';
import type { Booking, BookingInput } from '@sumbi/core/bookings/booking';
import {
  ACTION_ENDPOINTS,
  bookingEndpoints,
  type ActionInput,
  type EndpointAction,
} from '@sumbi/core/bookings/endpoints';
import { addDays } from '@sumbi/core/time/calendar';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import type { MemberCaller } from '@sumbi/dev/server/apiCaller';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { insertResort } from './placeFixtures';
import type { TestServer } from './testServer';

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

export function performAction(
  member: MemberCaller,
  action: EndpointAction,
  id: string,
  body: ActionInput = {},
): Promise<Booking> {
  return member.call(ACTION_ENDPOINTS[action], { params: { id }, body });
}

/** Returns a time zone where it is about noon, so that no test crosses the resort's midnight. */
export function getNoonTimeZone(now: Date): string {
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  const hoursWest = now.getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

export interface BookingScenario {
  resortId: string;
  operator: MemberCaller;
  diver: MemberCaller;
  /** Returns the date `dayOffset` days after the resort's date when the scenario was created. */
  getDate(dayOffset: number): string;
  /** Requests a booking as `diver`. By default it is for one diver, tomorrow. */
  requestBooking(values?: Partial<BookingInput>): Promise<Booking>;
  createConfirmedBooking(values?: Partial<BookingInput>): Promise<Booking>;
}

/** Creates a resort, its operator and a diver. */
export async function createBookingScenario(
  server: TestServer,
  resortValues: Partial<Insertable<Schema['resorts']>> = {},
): Promise<BookingScenario> {
  const { timeZone = getNoonTimeZone(server.clock.now()) } = resortValues;
  const operator = await server.createMember({ displayName: 'Joon Ko' });
  const diver = await server.createMember({ displayName: 'Mina Park', certLevel: 'advanced' });
  const resortId = await insertResort(server.db, [operator.id], { ...resortValues, timeZone });
  const today = getDateInZone(server.clock.now(), timeZone);
  const getDate = (dayOffset: number): string => addDays(today, dayOffset);

  function requestBooking(values: Partial<BookingInput> = {}): Promise<Booking> {
    const { startDate = getDate(1) } = values;
    return diver.call(bookingEndpoints.createBooking, {
      body: { id: randomUUID(), resortId, startDate, endDate: startDate, divers: 1, ...values },
    });
  }

  async function createConfirmedBooking(values?: Partial<BookingInput>): Promise<Booking> {
    return performAction(operator, 'confirm', (await requestBooking(values)).id);
  }

  return { resortId, operator, diver, getDate, requestBooking, createConfirmedBooking };
}
