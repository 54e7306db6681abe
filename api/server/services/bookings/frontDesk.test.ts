import { groupBoardBookings } from '@sumbi/core/bookings/desk';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { buildPassQrText } from '@sumbi/core/bookings/pass';
import { stampEndpoints } from '@sumbi/core/stamps/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import {
  createBookingScenario,
  insertBooking,
  performAction,
  type BookingScenario,
} from '@sumbi/test/support/bookingFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

const server = await startSuiteServer();

function getBoard({ operator, resortId }: BookingScenario) {
  return operator.call(bookingEndpoints.getBoard, { params: { id: resortId }, query: {} });
}

function checkInByCode({ operator, resortId }: BookingScenario, code: string) {
  return operator.call(bookingEndpoints.checkInByCode, {
    params: { id: resortId },
    body: { code },
  });
}

async function createCheckedInBooking(scenario: BookingScenario) {
  const { id } = await scenario.createConfirmedBooking({ startDate: scenario.getDate(0) });
  return performAction(scenario.operator, 'check_in', id);
}

describe('the board', () => {
  test("groups today's bookings and the requests for any date", async () => {
    const scenario = await createBookingScenario(server);
    const { resortId, getDate } = scenario;
    const [yesterday, today] = [getDate(-1), getDate(0)];
    const arrivedYesterday = { resortId, startDate: yesterday, checkedInOn: yesterday };
    const expectedIds = {
      arriving: await insertBooking(server.db, { resortId, state: 'confirmed', startDate: today }),
      here: await insertBooking(server.db, {
        resortId,
        state: 'checked_in',
        startDate: today,
        checkedInOn: today,
      }),
      leaving: await insertBooking(server.db, {
        ...arrivedYesterday,
        state: 'checked_in',
        endDate: today,
      }),
      awaiting: await insertBooking(server.db, { resortId, startDate: getDate(20) }),
      cancelled: await insertBooking(server.db, { resortId, state: 'cancelled', startDate: today }),
    };
    await insertBooking(server.db, { ...arrivedYesterday, state: 'completed' });
    await insertBooking(server.db, { resortId, state: 'confirmed', startDate: getDate(1) });

    const sections = groupBoardBookings(await getBoard(scenario));

    expect(sections).toMatchObject(
      Object.fromEntries(Object.entries(expectedIds).map(([section, id]) => [section, [{ id }]])),
    );
  });

  test("is closed to another resort's operator", async () => {
    const { resortId } = await createBookingScenario(server);
    const other = await createBookingScenario(server);

    await expect(getBoard({ ...other, resortId })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('reports booked and requested divers for each day of the month', async () => {
    const scenario = await createBookingScenario(server, { dailyCapacity: 10 });
    await scenario.createConfirmedBooking({
      startDate: '2099-01-30',
      endDate: '2099-02-02',
      divers: 4,
    });
    await scenario.requestBooking({ startDate: '2099-02-02', divers: 3 });

    const { days } = await scenario.operator.call(bookingEndpoints.getOccupancy, {
      params: { id: scenario.resortId },
      query: { month: '2099-02' },
    });

    expect(days).toHaveLength(28);
    expect(days.slice(0, 3).map((day) => [day.bookedDivers, day.requestedDivers])).toEqual([
      [4, 0],
      [4, 3],
      [0, 0],
    ]);
  });

  test.each(['mina', 'ｳﾐ', '하늘'])('finds a future guest or companion by %s', async (q) => {
    const { resortId, operator, requestBooking } = await createBookingScenario(server);
    const party = ['佐藤うみ', '김하늘'].map((name) => ({ name, certLevel: null, rentals: {} }));
    const { id } = await requestBooking({ party, divers: 2 });
    await insertBooking(server.db, { resortId, walkInName: 'Someone Else', code: '222222' });

    const { items } = await operator.call(bookingEndpoints.searchGuests, {
      params: { id: resortId },
      query: { q },
    });

    expect(items).toMatchObject([{ id }]);
  });
});

describe('check-in by code', () => {
  test('accepts the text of the QR code', async () => {
    const scenario = await createBookingScenario(server);
    const { id, code } = await scenario.createConfirmedBooking({ startDate: scenario.getDate(0) });

    expect(await checkInByCode(scenario, buildPassQrText(code))).toMatchObject({
      id,
      state: 'checked_in',
    });
  });

  test('refuses a pass that was already used', async () => {
    const scenario = await createBookingScenario(server);
    const { code } = await createCheckedInBooking(scenario);

    await expect(checkInByCode(scenario, code)).rejects.toMatchObject({
      code: 'pass_already_used',
    });
  });

  test("refuses another resort's pass", async () => {
    const scenario = await createBookingScenario(server);
    const { code } = await scenario.createConfirmedBooking({ startDate: scenario.getDate(0) });

    await expect(checkInByCode(await createBookingScenario(server), code)).rejects.toMatchObject({
      code: 'pass_not_found',
    });
  });
});

describe('a walk-in', () => {
  function createWalkIn({ operator, resortId }: BookingScenario, id: string) {
    return operator.call(bookingEndpoints.createWalkIn, {
      params: { id: resortId },
      body: { id, name: 'Lee', divers: 2 },
    });
  }

  test('is checked in once when the request is repeated', async () => {
    const scenario = await createBookingScenario(server, { dailyCapacity: 2 });
    const id = randomUUID();

    await Promise.all([createWalkIn(scenario, id), createWalkIn(scenario, id)]);

    expect((await getBoard(scenario)).bookings).toMatchObject([
      { id, state: 'checked_in', walkInName: 'Lee' },
    ]);
  });

  test('is refused beyond the capacity', async () => {
    const scenario = await createBookingScenario(server, { dailyCapacity: 2 });
    await createCheckedInBooking(scenario);

    await expect(createWalkIn(scenario, randomUUID())).rejects.toMatchObject({
      code: 'resort_full',
    });
  });
});

describe('a weather cancellation', () => {
  function cancelForWeather({ operator, resortId }: BookingScenario, bookingIds: string[]) {
    return operator.call(bookingEndpoints.cancelForWeather, {
      params: { id: resortId },
      body: { bookingIds, note: '3 m swell' },
    });
  }

  test('cancels confirmed bookings and declines requests', async () => {
    const scenario = await createBookingScenario(server);
    const confirmed = await scenario.createConfirmedBooking({ startDate: scenario.getDate(0) });
    const requested = await scenario.requestBooking();

    await cancelForWeather(scenario, [confirmed.id, requested.id]);

    const { items } = await scenario.diver.call(bookingEndpoints.listBookings, { query: {} });
    const reason = { reason: 'weather', reasonNote: '3 m swell' };
    expect(items).toMatchObject([
      { ...reason, state: 'declined' },
      { ...reason, state: 'cancelled' },
    ]);
  });

  test('cancels a booking that was checked in today', async () => {
    const scenario = await createBookingScenario(server);
    const { id } = await createCheckedInBooking(scenario);
    await cancelForWeather(scenario, [id]);
    expect(
      await scenario.diver.call(bookingEndpoints.getBooking, { params: { id } }),
    ).toMatchObject({
      state: 'cancelled',
      reason: 'weather',
      checkedInOn: null,
    });
  });

  test('revokes the stamp of a cancelled check-in', async () => {
    const scenario = await createBookingScenario(server);
    const { id } = await createCheckedInBooking(scenario);
    await cancelForWeather(scenario, [id]);
    const { items } = await scenario.diver.call(stampEndpoints.listStamps, { query: {} });
    expect(items).toEqual([]);
  });

  test('skips a booking that was checked in on an earlier day', async () => {
    const scenario = await createBookingScenario(server);
    const id = await insertBooking(server.db, {
      resortId: scenario.resortId,
      state: 'checked_in',
      startDate: scenario.getDate(-1),
      endDate: scenario.getDate(1),
      checkedInOn: scenario.getDate(-1),
    });
    expect(await cancelForWeather(scenario, [id])).toEqual({ cancelledIds: [], skippedIds: [id] });
  });

  test("skips another resort's booking", async () => {
    const scenario = await createBookingScenario(server);
    const { id } = await (await createBookingScenario(server)).createConfirmedBooking();
    expect(await cancelForWeather(scenario, [id])).toEqual({ cancelledIds: [], skippedIds: [id] });
  });
});

describe('a boat dive', () => {
  function createBoatDive(
    { operator, resortId, getDate }: BookingScenario,
    values: { id: string; bookingIds?: string[] },
  ) {
    return operator.call(bookingEndpoints.createBoatDive, {
      params: { id: resortId },
      body: {
        ...values,
        date: getDate(0),
        entryTime: '09:30',
        placeName: 'Munseom',
        waterTempC: 21,
      },
    });
  }

  test('is offered once to each checked-in member, marked with the resort', async () => {
    const scenario = await createBookingScenario(server);
    const { resortId, diver, getDate } = scenario;
    const absentMember = await server.createMember();
    await insertBooking(server.db, {
      resortId,
      userId: absentMember.id,
      state: 'confirmed',
      startDate: getDate(0),
    });
    await createCheckedInBooking(scenario);
    const id = randomUUID();

    await createBoatDive(scenario, { id });
    await createBoatDive(scenario, { id });

    const offers = await server.db
      .selectFrom('diveOffers')
      .select(['recipientId', 'facts'])
      .where('sourceId', '=', id)
      .execute();
    expect(offers).toMatchObject([
      {
        recipientId: diver.id,
        facts: {
          resortId,
          resortName: 'Test Divers',
          entryTime: '09:30',
          waterTempC: 21,
          diveType: 'boat',
        },
      },
    ]);
  });

  test('is refused when no selected booking is checked in', async () => {
    const scenario = await createBookingScenario(server);
    await createCheckedInBooking(scenario);
    const expected = await scenario.createConfirmedBooking({ startDate: scenario.getDate(0) });

    await expect(
      createBoatDive(scenario, { id: randomUUID(), bookingIds: [expected.id] }),
    ).rejects.toMatchObject({ code: 'no_checked_in_members' });
  });
});
