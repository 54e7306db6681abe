import { getMonthOfDate } from '@sumbi/core/bookings/availability';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { createBookingScenario, performAction } from '@sumbi/test/support/bookingFixtures';
import { insertResort } from '@sumbi/test/support/placeFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { anonymizeBookings, cancelFutureBookings } from './accountRemoval';
import { runBookingWrite } from './bookingWrite';
import { canOperatorViewLicense } from './sharedLicenses';

const server = await startSuiteServer();

const COURSE = { name: 'Rescue Diver', agency: 'PADI', priceMinor: 550_000, currency: 'KRW' };
const LICENSE = { agency: 'SSI', level: 'Advanced', number: 'A-1', issuedOn: '2020-05-01' };
const COMPANION = { name: 'Sam Lee', certLevel: null, rentals: {} };

async function createSharedBooking() {
  const scenario = await createBookingScenario(server);
  const license = await scenario.diver.call(trainingEndpoints.putLicense, {
    params: { id: randomUUID() },
    body: LICENSE,
  });
  const { id } = await scenario.createConfirmedBooking({
    note: 'Asthma, cleared by a doctor',
    party: [COMPANION],
    emergencyContact: { name: 'Jin Park', phone: '010-0000-0000' },
    licenseIds: [license.id],
    sharesExperience: true,
  });
  const getOperatorView = () =>
    scenario.operator.call(bookingEndpoints.getBooking, { params: { id } });
  const canViewLicense = () =>
    canOperatorViewLicense(server.db, { licenseId: license.id, operatorId: scenario.operator.id });
  return { ...scenario, id, getOperatorView, canViewLicense };
}

describe('requesting a booking', () => {
  test('stores one booking and one notification for a double tap and a retry', async () => {
    const { diver, operator, requestBooking } = await createBookingScenario(server);
    const id = randomUUID();

    await Promise.all([requestBooking({ id }), requestBooking({ id })]);
    await requestBooking({ id });

    const { items } = await diver.call(bookingEndpoints.listBookings, { query: {} });
    const notifications = await server.db
      .selectFrom('notifications')
      .select('kind')
      .where('userId', '=', operator.id)
      .execute();
    expect(items).toMatchObject([{ id, state: 'requested' }]);
    expect(notifications).toEqual([{ kind: 'booking_requested' }]);
  });

  test("refuses the id of another member's booking", async () => {
    const { id } = await (await createBookingScenario(server)).requestBooking();
    const other = await createBookingScenario(server);

    await expect(other.requestBooking({ id })).rejects.toMatchObject({ code: 'id_taken' });
  });

  test.each([
    ['endDate', { startDate: '2099-01-02', endDate: '2099-01-01' }],
    ['endDate', { startDate: '2099-01-01', endDate: '2099-04-01' }],
    ['divers', { divers: 0 }],
    ['divers', { divers: 11 }],
    ['divers', { party: [COMPANION, COMPANION] }],
  ])('names the invalid field %s', async (field, values) => {
    const { requestBooking } = await createBookingScenario(server);

    await expect(requestBooking(values)).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  });

  test('refuses a resort without an operator', async () => {
    const { requestBooking } = await createBookingScenario(server);
    const resortId = await insertResort(server.db, []);

    await expect(requestBooking({ resortId })).rejects.toMatchObject({
      code: 'resort_not_bookable',
    });
  });

  test('refuses a stay that spans a closed day', async () => {
    const { resortId, operator, getDate, requestBooking } = await createBookingScenario(server);
    await operator.call(resortEndpoints.addClosedDay, {
      params: { id: resortId, date: getDate(2) },
    });

    await expect(requestBooking({ endDate: getDate(3) })).rejects.toMatchObject({
      code: 'resort_closed',
    });
  });

  test("refuses to share another member's license", async () => {
    const { operator, requestBooking } = await createBookingScenario(server);
    const license = await operator.call(trainingEndpoints.putLicense, {
      params: { id: randomUUID() },
      body: LICENSE,
    });

    await expect(requestBooking({ licenseIds: [license.id] })).rejects.toMatchObject({
      code: 'license_unavailable',
    });
  });

  test('subtracts confirmed divers from the availability, but not requested ones', async () => {
    const scenario = await createBookingScenario(server, { dailyCapacity: 10 });
    const { startDate } = await scenario.createConfirmedBooking({ divers: 4 });
    await scenario.requestBooking({ divers: 3 });

    const { days } = await server.guest.call(bookingEndpoints.getAvailability, {
      params: { id: scenario.resortId },
      query: { month: getMonthOfDate(startDate) },
    });

    expect(days).toContainEqual({ date: startDate, isClosed: false, remainingCapacity: 6 });
  });

  test('pages bookings that share a start date without repeats', async () => {
    const { diver, requestBooking } = await createBookingScenario(server);
    const bookings = await Promise.all([requestBooking(), requestBooking(), requestBooking()]);
    const query = { state: 'live', limit: 2 } as const;

    const first = await diver.call(bookingEndpoints.listBookings, { query });
    const second = await diver.call(bookingEndpoints.listBookings, {
      query: { ...query, cursor: first.nextCursor! },
    });

    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
      bookings.map(({ id }) => id).sort(),
    );
  });
});

describe('a course booking', () => {
  async function createCourseBooking() {
    const scenario = await createBookingScenario(server);
    const params = { id: scenario.resortId, courseId: randomUUID() };
    await scenario.operator.call(resortEndpoints.putCourse, { params, body: COURSE });
    const { id } = await scenario.createConfirmedBooking({ courseId: params.courseId });
    const listEnrollments = async () =>
      (await scenario.diver.call(trainingEndpoints.listEnrollments, { query: {} })).items;
    return { ...scenario, id, params, listEnrollments };
  }

  test('keeps the price that the course had when it was booked', async () => {
    const { id, params, diver, operator } = await createCourseBooking();

    await operator.call(resortEndpoints.putCourse, {
      params,
      body: { ...COURSE, priceMinor: 900_000 },
    });

    expect((await diver.call(bookingEndpoints.getBooking, { params: { id } })).course).toEqual(
      COURSE,
    );
  });

  test('enrolls the member when it is confirmed', async () => {
    const { params, listEnrollments } = await createCourseBooking();

    expect(await listEnrollments()).toMatchObject([
      { courseId: params.courseId, state: 'enrolled' },
    ]);
  });

  test('withdraws the enrollment when it is cancelled', async () => {
    const { id, diver, listEnrollments } = await createCourseBooking();

    await performAction(diver, 'cancel', id);

    expect(await listEnrollments()).toEqual([]);
  });
});

describe('shared details', () => {
  const NO_DETAILS = { emergencyContact: null, licenses: [], experience: null };

  test('are visible to the operator while the booking is live', async () => {
    const { getOperatorView, canViewLicense } = await createSharedBooking();

    expect(await getOperatorView()).toMatchObject({
      party: [COMPANION],
      emergencyContact: { name: 'Jin Park' },
      licenses: [LICENSE],
    });
    expect(await canViewLicense()).toBe(true);
  });

  test('count logged and earlier dives as experience', async () => {
    const { diver, getOperatorView } = await createSharedBooking();
    await server.db
      .updateTable('users')
      .set({ earlierDiveCount: 40 })
      .where('id', '=', diver.id)
      .execute();
    for (const date of ['2024-08-02', '2023-01-15']) {
      await diver.call(diveEndpoints.putDiveLog, {
        params: { id: randomUUID() },
        body: { date, bottomMin: 40, maxDepthM: 18, updatedAt: null },
      });
    }

    expect((await getOperatorView()).experience).toEqual({
      diveCount: 42,
      lastDiveDate: '2024-08-02',
    });
  });

  test('are withheld once the booking is no longer live', async () => {
    const { id, diver, getOperatorView, canViewLicense } = await createSharedBooking();

    await performAction(diver, 'cancel', id);

    expect(await getOperatorView()).toMatchObject({ ...NO_DETAILS, party: [] });
    expect(await canViewLicense()).toBe(false);
  });

  test('are withheld after the guest stops sharing', async () => {
    const { id, diver, getOperatorView } = await createSharedBooking();

    await diver.call(bookingEndpoints.updateBookingSharing, { params: { id }, body: {} });

    expect(await getOperatorView()).toMatchObject(NO_DETAILS);
  });

  test("are hidden from another resort's operator, with the whole booking", async () => {
    const { id, resortId } = await createSharedBooking();
    const { operator } = await createBookingScenario(server);

    await expect(
      operator.call(bookingEndpoints.getBooking, { params: { id } }),
    ).rejects.toMatchObject({ code: 'not_found' });
    await expect(
      operator.call(bookingEndpoints.listBookings, { query: { resortId } }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('account deletion', () => {
  test('cancels only the bookings that have not started', async () => {
    const { diver, getDate, createConfirmedBooking } = await createBookingScenario(server);
    await createConfirmedBooking({ startDate: getDate(0) });
    await createConfirmedBooking({ startDate: getDate(1) });

    await runBookingWrite(server.context, diver.id, (write) =>
      cancelFutureBookings(write, diver.id),
    );

    const { items } = await diver.call(bookingEndpoints.listBookings, { query: {} });
    expect(items.map(({ state }) => state)).toEqual(['cancelled', 'confirmed']);
  });

  test('leaves the resort an anonymous record after the purge', async () => {
    const { id, diver, getOperatorView } = await createSharedBooking();

    await anonymizeBookings(server.db, diver.id);
    await server.db.deleteFrom('users').where('id', '=', diver.id).execute();

    const storedRows = await server.db
      .selectFrom('bookings')
      .selectAll()
      .where('id', '=', id)
      .execute();
    expect(JSON.stringify(storedRows)).not.toMatch(/Asthma|Sam Lee|Park/);
    expect(await getOperatorView()).toMatchObject({ userId: null, guest: null, divers: 1 });
  });
});

describe('the calendar file', () => {
  async function getCalendarLines(note: string): Promise<string[]> {
    const { diver, createConfirmedBooking } = await createBookingScenario(server);
    const { id } = await createConfirmedBooking({
      startDate: '2099-02-27',
      endDate: '2099-02-28',
      note,
    });
    const file = await diver.call(bookingEndpoints.getBookingCalendarFile, { params: { id } });
    return file.content.split(/\r\n|\r|\n/);
  }

  test('holds an all-day event that includes the last day', async () => {
    expect(await getCalendarLines('')).toEqual(
      expect.arrayContaining([
        'DTSTART;VALUE=DATE:20990227',
        'DTEND;VALUE=DATE:20990301',
        'STATUS:CONFIRMED',
      ]),
    );
  });

  test('keeps calendar syntax in a note as text', async () => {
    const lines = await getCalendarLines('Hi\r\nEND:VEVENT\rBEGIN:VEVENT\nBEGIN:VEVENT\nSUMMARY:x');

    expect(lines.filter((line) => line.startsWith('BEGIN:VEVENT'))).toHaveLength(1);
  });
});
