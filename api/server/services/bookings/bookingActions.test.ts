import type { Booking, ChangeRequest } from '@sumbi/core/bookings/booking';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { formatPassCode } from '@sumbi/core/bookings/pass';
import { notificationEndpoints } from '@sumbi/core/notifications/endpoints';
import { DAY_MS, MINUTE_MS } from '@sumbi/core/time/calendar';
import type { MemberCaller, MemberValues } from '@sumbi/dev/server/apiCaller';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import {
  createBookingScenario,
  insertBooking,
  performAction,
} from '@sumbi/test/support/bookingFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

const server = await startSuiteServer();

function getBooking(member: MemberCaller, id: string) {
  return member.call(bookingEndpoints.getBooking, { params: { id } });
}

function listStamps(member: MemberCaller) {
  return server.db
    .selectFrom('stamps')
    .select(['kind', 'refId'])
    .where('userId', '=', member.id)
    .execute();
}

function requestChange(member: MemberCaller, booking: Booking, values: Partial<ChangeRequest>) {
  const { id, startDate, endDate, divers } = booking;
  return member.call(bookingEndpoints.requestBookingChange, {
    params: { id },
    body: { id: randomUUID(), startDate, endDate, divers, ...values },
  });
}

/** Returns the resulting state or the error code of each action, sorted. */
async function collectOutcomes(actions: Promise<Booking>[]): Promise<string[]> {
  const results = await Promise.allSettled(actions);
  return results
    .map((result) => (result.status === 'fulfilled' ? result.value.state : result.reason.code))
    .sort();
}

describe('notifications', () => {
  async function updateMember(member: MemberCaller, values: MemberValues) {
    await server.db.updateTable('users').set(values).where('id', '=', member.id).execute();
  }

  async function listMails(member: MemberCaller) {
    await server.runQueuedJobs();
    return server.inbox.mails.filter((mail) => mail.to === member.email);
  }

  test('mails each side in its own language', async () => {
    const { diver, operator, createConfirmedBooking } = await createBookingScenario(server);
    await updateMember(diver, { locale: 'ja' });
    await updateMember(operator, { locale: 'ko' });

    const { code } = await createConfirmedBooking();

    expect(await listMails(operator)).toMatchObject([
      { subject: '새 예약 요청이 왔어요 · Test Divers' },
    ]);
    expect(await listMails(diver)).toMatchObject([
      {
        subject: '予約が確定しました · Test Divers',
        text: expect.stringContaining(formatPassCode(code)),
      },
    ]);
  });

  test('mails no name or pass code to an unconfirmed address', async () => {
    const { diver, createConfirmedBooking } = await createBookingScenario(server);
    await updateMember(diver, { emailConfirmedAt: null });

    const { id } = await createConfirmedBooking();

    const [mail] = await listMails(diver);
    expect(mail?.text).toContain(`/bookings/${id}`);
    expect(mail?.text).not.toMatch(/Mina|Check-in code/);
  });
});

describe('history', () => {
  test('records who did what, with the reason', async () => {
    const { operator, requestBooking } = await createBookingScenario(server);
    const { id } = await requestBooking();

    await performAction(operator, 'decline', id, { reason: 'full', note: 'Try Sunday' });

    expect((await getBooking(operator, id)).history).toMatchObject([
      { action: 'request', role: 'guest', actorName: 'Mina Park' },
      {
        action: 'decline',
        role: 'operator',
        actorName: 'Joon Ko',
        reason: 'full',
        note: 'Try Sunday',
      },
    ]);
  });

  test('stores a free-text reason as the note', async () => {
    const { operator, requestBooking } = await createBookingScenario(server);
    const { id } = await requestBooking();

    const booking = await performAction(operator, 'decline', id, { reason: 'Boat in repair' });

    expect(booking).toMatchObject({ reason: 'other', reasonNote: 'Boat in repair' });
  });
});

describe('concurrent actions', () => {
  test('never exceeds the capacity with 50 simultaneous confirmations', async () => {
    const { resortId, operator } = await createBookingScenario(server, { dailyCapacity: 25 });
    const ids = await Promise.all(
      Array.from({ length: 50 }, () => insertBooking(server.db, { resortId, divers: 2 })),
    );

    const outcomes = await collectOutcomes(ids.map((id) => performAction(operator, 'confirm', id)));

    expect(outcomes).toEqual([...Array(12).fill('confirmed'), ...Array(38).fill('resort_full')]);
  });

  test('gives one winner when two clerks answer one request', async () => {
    const { resortId, operator, requestBooking } = await createBookingScenario(server);
    const clerk = await server.createMember();
    await server.db.insertInto('resortOperators').values({ resortId, userId: clerk.id }).execute();
    const { id } = await requestBooking();

    const outcomes = await collectOutcomes([
      performAction(operator, 'confirm', id),
      performAction(clerk, 'decline', id),
    ]);

    expect(outcomes).toEqual(['booking_state_changed', (await getBooking(operator, id)).state]);
  });
});

describe.each([
  ['Asia/Seoul', '2031-03-09T15:00:00Z'],
  ['Pacific/Kiritimati', '2031-03-09T10:00:00Z'],
  ['Pacific/Pago_Pago', '2031-03-10T11:00:00Z'],
])('midnight in %s', (timeZone, midnight) => {
  const [oldDay, newDay] = ['2031-03-09', '2031-03-10'];

  function createScenarioBeforeMidnight() {
    server.clock.setNow(new Date(Date.parse(midnight) - MINUTE_MS));
    return createBookingScenario(server, { timeZone });
  }

  test('opens check-in', async () => {
    const { operator, createConfirmedBooking } = await createScenarioBeforeMidnight();
    const { id } = await createConfirmedBooking({ startDate: newDay });
    await expect(performAction(operator, 'check_in', id)).rejects.toMatchObject({
      code: 'booking_not_started',
    });

    server.clock.setNow(midnight);

    expect((await performAction(operator, 'check_in', id)).state).toBe('checked_in');
  });

  test("ends the guest's right to cancel", async () => {
    const { diver, requestBooking } = await createScenarioBeforeMidnight();
    const first = await requestBooking({ startDate: newDay });
    const second = await requestBooking({ startDate: newDay });
    expect((await performAction(diver, 'cancel', first.id)).state).toBe('cancelled');

    server.clock.setNow(midnight);

    await expect(performAction(diver, 'cancel', second.id)).rejects.toMatchObject({
      code: 'cancel_too_late',
    });
  });

  test('closes the old day for requests', async () => {
    const { requestBooking } = await createScenarioBeforeMidnight();
    expect((await requestBooking({ startDate: oldDay })).state).toBe('requested');

    server.clock.setNow(midnight);

    await expect(requestBooking({ startDate: oldDay })).rejects.toMatchObject({
      code: 'start_date_in_past',
    });
  });

  test('completes a booking that ended on the old day', async () => {
    const { diver, createConfirmedBooking } = await createScenarioBeforeMidnight();
    const { id } = await createConfirmedBooking({ startDate: oldDay });
    await server.runScheduledJob('settle_due_bookings');
    expect((await getBooking(diver, id)).state).toBe('confirmed');

    server.clock.setNow(midnight);
    await server.runScheduledJob('settle_due_bookings');

    expect((await getBooking(diver, id)).state).toBe('completed');
  });
});

describe('the settling job', () => {
  test('expires a request once after a month of downtime, with two workers', async () => {
    const { diver, requestBooking } = await createBookingScenario(server);
    const { id } = await requestBooking();
    server.clock.advanceBy(30 * DAY_MS);

    await Promise.all([
      server.runScheduledJob('settle_due_bookings'),
      server.runScheduledJob('settle_due_bookings'),
    ]);

    expect(await getBooking(diver, id)).toMatchObject({
      state: 'declined',
      reason: 'expired',
      history: [{ action: 'request' }, { action: 'expire', role: 'system' }],
    });
  });
});

describe('undoing a no-show', () => {
  /** A no-show of two divers on a course, for today and tomorrow, at a resort with capacity 2. */
  async function createNoShowScenario() {
    const scenario = await createBookingScenario(server, { dailyCapacity: 2 });
    const { resortId, operator, getDate } = scenario;
    const { id: courseId } = await server.db
      .insertInto('courses')
      .values({ resortId, name: 'Nitrox', agency: 'SSI', priceMinor: 15_000, currency: 'USD' })
      .returning('id')
      .executeTakeFirstOrThrow();
    const { id, code } = await scenario.createConfirmedBooking({
      startDate: getDate(0),
      endDate: getDate(1),
      divers: 2,
      courseId,
    });
    await performAction(operator, 'no_show', id, { note: 'No answer' });
    return { ...scenario, id, code, undoNoShow: () => performAction(operator, 'undo_no_show', id) };
  }

  test('confirms the booking again with its pass code', async () => {
    const { code, undoNoShow } = await createNoShowScenario();

    expect(await undoNoShow()).toMatchObject({
      state: 'confirmed',
      code,
      reason: null,
      reasonNote: '',
    });
  });

  test('enrolls the guest again', async () => {
    const { id, diver, undoNoShow } = await createNoShowScenario();
    expect((await getBooking(diver, id)).enrollmentId).toBeNull();

    await undoNoShow();

    expect((await getBooking(diver, id)).enrollmentId).toEqual(expect.any(String));
  });

  test('notifies the guest of a confirmation', async () => {
    const { id, diver, undoNoShow } = await createNoShowScenario();
    await server.db.deleteFrom('notifications').where('userId', '=', diver.id).execute();

    await undoNoShow();

    const { items } = await diver.call(notificationEndpoints.listNotifications, { query: {} });
    expect(items).toMatchObject([{ kind: 'booking_confirmed', refId: id }]);
  });

  test('is refused when another booking has taken the capacity', async () => {
    const { resortId, getDate, undoNoShow } = await createNoShowScenario();
    await insertBooking(server.db, { resortId, state: 'confirmed', startDate: getDate(1) });

    await expect(undoNoShow()).rejects.toMatchObject({ code: 'resort_full' });
  });

  test('needs no capacity on a past day', async () => {
    const { resortId, getDate, undoNoShow } = await createNoShowScenario();
    await insertBooking(server.db, { resortId, state: 'completed', startDate: getDate(0) });
    server.clock.advanceBy(DAY_MS);

    expect((await undoNoShow()).state).toBe('confirmed');
  });

  test('gives one winner against a simultaneous confirmation of the last places', async () => {
    const { resortId, operator, getDate, undoNoShow } = await createNoShowScenario();
    const requestId = await insertBooking(server.db, { resortId, startDate: getDate(0) });

    const outcomes = await collectOutcomes([
      undoNoShow(),
      performAction(operator, 'confirm', requestId),
    ]);

    expect(outcomes).toEqual(['confirmed', 'resort_full']);
  });

  test('allocates another pass code when a live booking has the old one', async () => {
    const { resortId, code, undoNoShow } = await createNoShowScenario();
    await insertBooking(server.db, { resortId, code });

    expect((await undoNoShow()).code).not.toBe(code);
  });

  test('is required before the pass checks in', async () => {
    const { resortId, operator, code, undoNoShow } = await createNoShowScenario();
    const checkInByCode = () =>
      operator.call(bookingEndpoints.checkInByCode, { params: { id: resortId }, body: { code } });
    await expect(checkInByCode()).rejects.toMatchObject({ code: 'pass_no_show' });

    await undoNoShow();

    expect((await checkInByCode()).state).toBe('checked_in');
  });
});

describe('the check-in stamp', () => {
  async function createCheckInScenario() {
    const scenario = await createBookingScenario(server);
    async function checkInNewBooking(): Promise<string> {
      const { id } = await scenario.createConfirmedBooking({ startDate: scenario.getDate(0) });
      return (await performAction(scenario.operator, 'check_in', id)).id;
    }
    return { ...scenario, checkInNewBooking };
  }

  test('is awarded once per resort', async () => {
    const { resortId, diver, checkInNewBooking } = await createCheckInScenario();

    await checkInNewBooking();
    await checkInNewBooking();

    expect(await listStamps(diver)).toEqual([{ kind: 'resort_checkin', refId: resortId }]);
  });

  test('is removed when the check-in that awarded it is undone', async () => {
    const { diver, operator, checkInNewBooking } = await createCheckInScenario();

    await performAction(operator, 'undo_check_in', await checkInNewBooking());

    expect(await listStamps(diver)).toEqual([]);
  });

  test.each([0, 1])(
    'stays until both of two check-ins are undone, starting at index %i',
    async (index) => {
      const { diver, operator, checkInNewBooking } = await createCheckInScenario();
      const ids = [await checkInNewBooking(), await checkInNewBooking()];

      await performAction(operator, 'undo_check_in', ids[index]!);
      expect(await listStamps(diver)).toHaveLength(1);

      await performAction(operator, 'undo_check_in', ids[1 - index]!);
      expect(await listStamps(diver)).toEqual([]);
    },
  );
});

describe('a change request', () => {
  test('changes nothing until the resort accepts it', async () => {
    const { diver, operator, getDate, createConfirmedBooking } =
      await createBookingScenario(server);
    const booking = await createConfirmedBooking();
    const change = { endDate: getDate(3), divers: 2 };

    expect(await requestChange(diver, booking, change)).toMatchObject({
      divers: 1,
      pendingChange: change,
    });
    expect(await performAction(operator, 'accept_change', booking.id)).toMatchObject({
      ...change,
      state: 'confirmed',
      pendingChange: null,
    });
  });

  test('keeps the booking when the resort declines it', async () => {
    const { diver, operator, createConfirmedBooking } = await createBookingScenario(server);
    const booking = await requestChange(diver, await createConfirmedBooking(), { divers: 4 });

    expect(await performAction(operator, 'decline_change', booking.id)).toMatchObject({
      state: 'confirmed',
      divers: 1,
      pendingChange: null,
    });
  });

  test("does not count the booking's own divers against the capacity", async () => {
    const { diver, operator, createConfirmedBooking } = await createBookingScenario(server, {
      dailyCapacity: 4,
    });
    const booking = await requestChange(diver, await createConfirmedBooking({ divers: 3 }), {
      divers: 4,
    });

    expect((await performAction(operator, 'accept_change', booking.id)).divers).toBe(4);
  });

  test('cannot be accepted after the capacity was taken', async () => {
    const { diver, operator, createConfirmedBooking } = await createBookingScenario(server, {
      dailyCapacity: 4,
    });
    const booking = await requestChange(diver, await createConfirmedBooking(), { divers: 4 });
    await createConfirmedBooking();

    await expect(performAction(operator, 'accept_change', booking.id)).rejects.toMatchObject({
      code: 'resort_full',
    });
  });

  test('cannot be accepted after the guest replaced it', async () => {
    const { diver, operator, createConfirmedBooking } = await createBookingScenario(server);
    const booking = await requestChange(diver, await createConfirmedBooking(), { divers: 2 });
    await requestChange(diver, booking, { divers: 9 });

    await expect(
      performAction(operator, 'accept_change', booking.id, { changeId: booking.pendingChange!.id }),
    ).rejects.toMatchObject({ code: 'change_not_pending' });
  });
});
