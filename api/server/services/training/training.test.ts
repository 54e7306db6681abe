import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { insertBooking } from '@sumbi/test/support/bookingFixtures';
import { uploadTestImage } from '@sumbi/test/support/mediaFixtures';
import { insertResort } from '@sumbi/test/support/placeFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { enrollMember, withdrawEnrollment } from './enrollments';

const server = await startSuiteServer();
const operator = await server.createMember();
const stranger = await server.createMember();
const resortId = await insertResort(server.db, [operator.id]);
const CARD = {
  agency: 'PADI',
  level: 'Rescue Diver',
  number: '2201AB1234',
  issuedOn: '2022-01-15',
};

function putLicense(member, fields = {}, id = randomUUID()) {
  return member.call(trainingEndpoints.putLicense, {
    params: { id },
    body: { ...CARD, ...fields },
  });
}

async function createLicense(owner) {
  return putLicense(owner, { photoKey: (await uploadTestImage(owner)).key });
}

async function createSharedLicense(owner, state = 'confirmed') {
  const license = await createLicense(owner);
  const bookingId = await insertBooking(server.db, { resortId, userId: owner.id, state });
  await server.db
    .insertInto('bookingLicenses')
    .values({ bookingId, licenseId: license.id })
    .execute();
  return license;
}

function verifyLicense({ id, revision }) {
  return operator.call(trainingEndpoints.verifyLicense, {
    params: { id },
    body: { resortId, revision },
  });
}

describe('licenses', () => {
  test('another member cannot list a license', async () => {
    await createLicense(await server.createMember());
    expect((await stranger.call(trainingEndpoints.listLicenses, {})).items).toEqual([]);
  });

  test('another member cannot overwrite a license', async () => {
    const { id } = await createLicense(await server.createMember());
    await expect(putLicense(stranger, {}, id)).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['confirmed', { owner: true, operator: true, stranger: false, guest: false }],
    ['completed', { owner: true, operator: false, stranger: false, guest: false }],
  ])('the photo of a license shared on a %s booking is readable by %j', async (state, expected) => {
    const owner = await server.createMember();
    const { photoKey } = await createSharedLicense(owner, state);
    for (const [role, caller] of Object.entries({
      owner,
      operator,
      stranger,
      guest: server.guest,
    })) {
      expect((await caller.fetch(`/media/${photoKey}`)).ok, role).toBe(expected[role]);
    }
  });

  test('a future issue date is refused', async () => {
    await expect(
      putLicense(await server.createMember(), { issuedOn: '2999-01-01' }),
    ).rejects.toMatchObject({
      fields: { issuedOn: 'date_in_future' },
    });
  });
});

describe('verification', () => {
  test('records the resort', async () => {
    const license = await createSharedLicense(await server.createMember());
    expect(await verifyLicense(license)).toMatchObject({
      verified: true,
      verification: { resortId },
    });
  });

  test('needs the license to be shared', async () => {
    await expect(
      verifyLicense(await createLicense(await server.createMember())),
    ).rejects.toMatchObject({ status: 404 });
  });

  test("is refused for the operator's own license", async () => {
    await expect(verifyLicense(await createSharedLicense(operator))).rejects.toMatchObject({
      code: 'own_license',
    });
  });

  test('is refused for a revision that was edited since', async () => {
    const owner = await server.createMember();
    const license = await createSharedLicense(owner);
    await putLicense(owner, { level: 'Instructor' }, license.id);
    await expect(verifyLicense(license)).rejects.toMatchObject({ code: 'license_changed' });
  });

  test.each([
    [{ level: 'Instructor' }, false],
    [{}, true],
  ])('after saving the changes %j, verified is %s', async (changes, expected) => {
    const owner = await server.createMember();
    const { id, photoKey } = await verifyLicense(await createSharedLicense(owner));
    expect((await putLicense(owner, { photoKey, ...changes }, id)).verified).toBe(expected);
  });
});

describe('enrollments', () => {
  async function createEnrollment() {
    const student = await server.createMember();
    const course = {
      id: randomUUID(),
      resortId,
      name: 'Nitrox',
      agency: 'SSI',
      priceMinor: 1,
      currency: 'KRW',
    };
    const bookingId = randomUUID();
    await server.db.insertInto('courses').values(course).execute();
    await enrollMember(server.db, { userId: student.id, courseId: course.id, resortId, bookingId });
    const listEnrollments = async () =>
      (await student.call(trainingEndpoints.listEnrollments, { query: {} })).items;
    const [{ id }] = await listEnrollments();
    const setState = (caller, state) =>
      caller.call(trainingEndpoints.updateEnrollment, { params: { id }, body: { state } });
    return { student, bookingId, listEnrollments, setState };
  }

  test('a student cannot pass themselves', async () => {
    const { student, setState } = await createEnrollment();
    await expect(setState(student, 'passed')).rejects.toMatchObject({ status: 403 });
  });

  test.each([
    ['enrolled', []],
    ['in_progress', [{ state: 'in_progress' }]],
  ])('withdrawing in the state %s leaves %j', async (state, expected) => {
    const { bookingId, listEnrollments, setState } = await createEnrollment();
    await setState(operator, state);
    await withdrawEnrollment(server.db, bookingId);
    expect(await listEnrollments()).toMatchObject(expected);
  });
});
