import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import type { MemberCaller } from '@sumbi/dev/server/apiCaller';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { createBookingScenario, performAction } from '@sumbi/test/support/bookingFixtures';
import { uploadTestImage } from '@sumbi/test/support/mediaFixtures';
import { insertResort } from '@sumbi/test/support/placeFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

const server = await startSuiteServer();
const moderator = await server.createMember({ isModerator: true });

const COURSE = { name: 'Open Water', agency: 'SSI', priceMinor: 45_000, currency: 'USD' };

function getPublicResort(id: string) {
  return server.guest.call(placeEndpoints.getResort, { params: { id } });
}

describe('editing a resort', () => {
  test('changes only the given fields of the public page', async () => {
    const { resortId, operator } = await createBookingScenario(server, {
      description: 'Since 1998',
    });
    const photo = await uploadTestImage(operator);

    await operator.call(resortEndpoints.updateResort, {
      params: { id: resortId },
      body: { services: ['nitrox'], photoKeys: [photo.key], dailyCapacity: 12 },
    });

    expect(await getPublicResort(resortId)).toMatchObject({
      description: 'Since 1998',
      services: ['nitrox'],
      photos: [photo],
      dailyCapacity: 12,
    });
  });

  test.each([
    { website: 'javascript:alert(1)' },
    { timeZone: 'Asia/Atlantis' },
    { dailyCapacity: 0 },
  ])('refuses %j', async (body) => {
    const { resortId, operator } = await createBookingScenario(server);

    await expect(
      operator.call(resortEndpoints.updateResort, { params: { id: resortId }, body }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('refuses a member who is not its operator', async () => {
    const { resortId, diver } = await createBookingScenario(server);

    await expect(
      diver.call(resortEndpoints.updateResort, {
        params: { id: resortId },
        body: { name: 'Mine' },
      }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("cannot overwrite another resort's course", async () => {
    const owner = await createBookingScenario(server);
    const other = await createBookingScenario(server);
    const courseId = randomUUID();
    await owner.operator.call(resortEndpoints.putCourse, {
      params: { id: owner.resortId, courseId },
      body: COURSE,
    });

    await expect(
      other.operator.call(resortEndpoints.putCourse, {
        params: { id: other.resortId, courseId },
        body: COURSE,
      }),
    ).rejects.toMatchObject({ code: 'id_taken' });
  });

  test('stops bookings of an archived course', async () => {
    const { resortId, operator, requestBooking } = await createBookingScenario(server);
    const params = { id: resortId, courseId: randomUUID() };
    await operator.call(resortEndpoints.putCourse, { params, body: COURSE });

    await operator.call(resortEndpoints.archiveCourse, { params });

    await expect(requestBooking({ courseId: params.courseId })).rejects.toMatchObject({
      code: 'course_unavailable',
    });
  });

  test('takes bookings again on a reopened day', async () => {
    const { resortId, operator, getDate, requestBooking } = await createBookingScenario(server);
    const params = { id: resortId, date: getDate(1) };
    await operator.call(resortEndpoints.addClosedDay, { params });

    await operator.call(resortEndpoints.removeClosedDay, { params });

    expect((await requestBooking()).state).toBe('requested');
  });
});

describe('staff', () => {
  test('can act on bookings only until they are removed', async () => {
    const { resortId, operator, requestBooking } = await createBookingScenario(server);
    const clerk = await server.createMember();
    const params = { id: resortId, userId: clerk.id };
    const { id } = await requestBooking();

    await operator.call(resortEndpoints.addStaffMember, { params });
    expect((await performAction(clerk, 'confirm', id)).state).toBe('confirmed');

    await operator.call(resortEndpoints.removeStaffMember, { params });
    await expect(performAction(clerk, 'cancel', id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('always includes one operator', async () => {
    const { resortId, operator } = await createBookingScenario(server);

    await expect(
      operator.call(resortEndpoints.removeStaffMember, {
        params: { id: resortId, userId: operator.id },
      }),
    ).rejects.toMatchObject({ code: 'last_operator' });
  });
});

describe('an application', () => {
  function claimResort(member: MemberCaller, resortId: string, id = randomUUID()) {
    return member.call(resortEndpoints.createResortApplication, {
      body: { id, resortId, evidence: 'I own it' },
    });
  }

  function decideApplication(id: string, decision: 'approved' | 'rejected', note = '') {
    return moderator.call(resortEndpoints.decideResortApplication, {
      params: { id },
      body: { decision, note },
    });
  }

  test('creates a bookable resort in its time zone when a listing is approved', async () => {
    const applicant = await server.createMember();
    const { id } = await applicant.call(resortEndpoints.createResortApplication, {
      body: {
        id: randomUUID(),
        listing: { name: 'Sardine Divers', lat: 9.95, lng: 123.4 },
        evidence: 'Permit 42',
      },
    });

    const { resortId } = await decideApplication(id, 'approved');

    expect(await getPublicResort(resortId!)).toMatchObject({
      name: 'Sardine Divers',
      timeZone: 'Asia/Manila',
      operatorIds: [applicant.id],
    });
  });

  test('is queued once when the request is repeated', async () => {
    const applicant = await server.createMember();
    const resortId = await insertResort(server.db, []);
    const id = randomUUID();

    await claimResort(applicant, resortId, id);
    await claimResort(applicant, resortId, id);

    const { items } = await moderator.call(resortEndpoints.listOpenResortApplications, {
      query: {},
    });
    expect(items.filter((item) => item.resortId === resortId)).toMatchObject([
      { id, kind: 'claim' },
    ]);
  });

  test('cannot be approved after another claim won the resort', async () => {
    const resortId = await insertResort(server.db, []);
    const first = await claimResort(await server.createMember(), resortId);
    const second = await claimResort(await server.createMember(), resortId);
    await decideApplication(first.id, 'approved');

    await expect(decideApplication(second.id, 'approved')).rejects.toMatchObject({
      code: 'resort_already_operated',
    });
  });

  test('shows the applicant why it was rejected', async () => {
    const applicant = await server.createMember();
    const { id } = await claimResort(applicant, await insertResort(server.db, []));

    await decideApplication(id, 'rejected', 'No proof');

    const { items } = await applicant.call(resortEndpoints.listOwnResortApplications, {
      query: {},
    });
    expect(items).toMatchObject([{ id, state: 'rejected', decisionNote: 'No proof' }]);
  });
});
