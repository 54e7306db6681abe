import type { BookingState } from '@sumbi/core/bookings/stateMachine';
import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { randomUUID } from 'node:crypto';
import { insertBooking } from '../support/bookingFixtures';
import type { Actors, Role } from './actors';
import { allowOnResource, EVERYONE, MEMBERS, type EndpointCases } from './endpointCase';
import { createLicense } from './recordCases';
import { getResortDate, getResortId } from './resortCases';

const BOTH_SIDES: Role[] = ['owner', 'operator'];

function createBooking(actors: Actors, state: BookingState, dayOffset: number): Promise<string> {
  const { server, owner, resortId } = actors;
  const startDate = getResortDate(actors, dayOffset);
  const checkedInOn = state === 'checked_in' ? startDate : null;
  return insertBooking(server.db, { resortId, userId: owner.id, state, startDate, checkedInOn });
}

const createRequest = (actors: Actors): Promise<string> => createBooking(actors, 'requested', 7);
const createUpcoming = (actors: Actors): Promise<string> => createBooking(actors, 'confirmed', 7);
const createArrival = (actors: Actors): Promise<string> => createBooking(actors, 'confirmed', 0);
const createCheckedIn = (actors: Actors): Promise<string> => createBooking(actors, 'checked_in', 0);

function buildStay(actors: Actors) {
  return {
    id: randomUUID(),
    startDate: getResortDate(actors, 9),
    endDate: getResortDate(actors, 10),
    divers: 2,
  };
}

/** Requests a booking through the API, so that its notifications and events are sent. */
export async function requestBooking(actors: Actors, licenseIds: string[] = []): Promise<string> {
  const body = { ...buildStay(actors), resortId: actors.resortId, licenseIds };
  return (await actors.owner.call(allEndpoints.createBooking, { body })).id;
}

async function createPendingChange(actors: Actors): Promise<string> {
  const id = await createUpcoming(actors);
  await actors.owner.call(allEndpoints.requestBookingChange, {
    params: { id },
    body: buildStay(actors),
  });
  return id;
}

async function createNoShow(actors: Actors): Promise<string> {
  const id = await createArrival(actors);
  await actors.operator.call(allEndpoints.markNoShow, { params: { id }, body: {} });
  return id;
}

export const bookingCases = {
  getAvailability: allowOnResource(EVERYONE, getResortId),
  getBoard: allowOnResource(['operator'], getResortId),
  getOccupancy: allowOnResource(['operator'], getResortId),
  searchGuests: {
    allowed: ['operator'],
    prepare: ({ resortId }) => ({ params: { id: resortId }, query: { q: 'member' } }),
  },
  checkInByCode: {
    allowed: ['operator'],
    async prepare(actors) {
      const { code } = await actors.owner.call(allEndpoints.getBooking, {
        params: { id: await createArrival(actors) },
      });
      return { params: { id: actors.resortId }, body: { code } };
    },
  },
  createWalkIn: {
    allowed: ['operator'],
    prepare: ({ resortId }) => ({
      params: { id: resortId },
      body: { id: randomUUID(), name: 'Sam', divers: 1 },
    }),
  },
  cancelForWeather: {
    allowed: ['operator'],
    prepare: async (actors) => ({
      params: { id: actors.resortId },
      body: { bookingIds: [await createArrival(actors)] },
    }),
  },
  createBoatDive: {
    allowed: ['operator'],
    prepare: async (actors) => ({
      params: { id: actors.resortId },
      body: {
        id: randomUUID(),
        date: getResortDate(actors, 0),
        entryTime: '00:00',
        placeName: 'Munseom',
        bookingIds: [await createCheckedIn(actors)],
      },
    }),
  },
  listBookings: { allowed: ['operator'], prepare: ({ resortId }) => ({ query: { resortId } }) },
  createBooking: {
    allowed: MEMBERS,
    prepare: (actors) => ({ body: { ...buildStay(actors), resortId: actors.resortId } }),
  },
  getBooking: allowOnResource(BOTH_SIDES, createRequest),
  getBookingCalendarFile: allowOnResource(BOTH_SIDES, createUpcoming),
  updateBookingSharing: allowOnResource(['owner'], createUpcoming, { sharesExperience: true }),
  confirmBooking: allowOnResource(['operator'], createRequest),
  declineBooking: allowOnResource(['operator'], createRequest),
  cancelBooking: allowOnResource(BOTH_SIDES, createUpcoming),
  checkInBooking: allowOnResource(['operator'], createArrival),
  undoCheckIn: allowOnResource(['operator'], createCheckedIn),
  markNoShow: allowOnResource(['operator'], createArrival),
  undoNoShow: allowOnResource(['operator'], createNoShow),
  requestBookingChange: {
    allowed: ['owner'],
    prepare: async (actors) => ({
      params: { id: await createUpcoming(actors) },
      body: buildStay(actors),
    }),
  },
  withdrawBookingChange: allowOnResource(['owner'], createPendingChange),
  acceptBookingChange: allowOnResource(['operator'], createPendingChange),
  declineBookingChange: allowOnResource(['operator'], createPendingChange),
  openBookingThread: allowOnResource(BOTH_SIDES, createRequest),
  verifyLicense: {
    allowed: ['operator'],
    async prepare(actors) {
      const sharing = {
        bookingId: await createUpcoming(actors),
        licenseId: await createLicense(actors, 'A1'),
      };
      await actors.server.db.insertInto('bookingLicenses').values(sharing).execute();
      return {
        params: { id: sharing.licenseId },
        body: { resortId: actors.resortId, revision: 1 },
      };
    },
  },
} satisfies EndpointCases;
