import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import {
  createPasswordMember,
  deliverAccountMail,
  TEST_PASSWORD,
} from '@sumbi/test/support/accountFixtures';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { createBookingScenario } from '@sumbi/test/support/bookingFixtures';
import { createActiveMember } from '@sumbi/test/support/memberActivity';
import { insertResort } from '@sumbi/test/support/placeFixtures';
import { createTestPost } from '@sumbi/test/support/postFixtures';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { ROWS_PER_BATCH } from './dataArchive';

const server = await startSuiteServer();

function requestDeletion(member, body = {}) {
  return member.call(allEndpoints.requestDeletion, { body });
}

async function getBookingState({ id }) {
  return (
    await server.db.selectFrom('bookings').select('state').where('id', '=', id).executeTakeFirst()
  ).state;
}

function fetchArchive({ signature }) {
  return server.guest.fetch(`/data-export?signature=${signature}`);
}

test('the data archive holds every row of a table that exceeds a batch', async () => {
  const member = await server.createMember();
  const refIds = Array.from({ length: ROWS_PER_BATCH + 1 }, (_, index) => String(index)).sort();
  const stamps = refIds.map((refId) => ({ refId, userId: member.id, kind: 'site_visit' }));
  await server.db.insertInto('stamps').values(stamps).execute();
  const response = await fetchArchive(await member.call(allEndpoints.createDataExport, {}));
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const records = JSON.parse(strFromU8(files['stamps.json']));
  expect(records.map((record) => record.refId).sort()).toEqual(refIds);
});

describe('the data archive', () => {
  let activity;
  let files;
  const readRecords = (name) => JSON.parse(strFromU8(files[`${name}.json`]));

  beforeAll(async () => {
    activity = await createActiveMember(server);
    const response = await fetchArchive(
      await activity.member.call(allEndpoints.createDataExport, {}),
    );
    files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  });

  test.each([
    'account',
    'diveLogs',
    'observations',
    'sites',
    'posts',
    'comments',
    'messages',
    'bookings',
    'licenses',
  ])('holds what the member wrote in %s', (name) => {
    expect(JSON.stringify(readRecords(name))).toContain(activity.marker);
  });

  test('holds the depth profiles', () => {
    const [dive] = readRecords('diveLogs');
    expect(readRecords(`diveProfiles/${dive.id}`).depthM).toEqual([0, 18, 0]);
  });

  test('holds every photo of the member', () => {
    const jpegSignatures = readRecords('media').map(({ key }) => [
      ...files[`media/${key}.jpg`].subarray(0, 2),
    ]);
    expect(jpegSignatures).toEqual(Array(6).fill([0xff, 0xd8]));
  });

  test('holds no private data of other members', () => {
    const content = Object.values(files)
      .map((bytes) => strFromU8(bytes))
      .join('');
    expect(content).not.toContain(activity.friend.email);
    expect(content).not.toContain('Two turtles');
  });
});

describe('the signature of a data archive', () => {
  test('expires after five minutes', async () => {
    const dataExport = await (await server.createMember()).call(allEndpoints.createDataExport, {});
    server.clock.advanceBy(6 * MINUTE_MS);
    expect((await fetchArchive(dataExport)).status).toBe(404);
  });

  test('stops working at sign-out', async () => {
    const member = await server.createMember();
    const dataExport = await member.call(allEndpoints.createDataExport, {});
    await member.call(allEndpoints.signOut, { body: {} });
    expect((await fetchArchive(dataExport)).status).toBe(404);
  });

  test('is not an access token', async () => {
    const { signature } = await (
      await server.createMember()
    ).call(allEndpoints.createDataExport, {});
    const response = await server.guest.fetch('/me', {
      headers: { Authorization: `Bearer ${signature}` },
    });
    expect(response.status).toBe(401);
  });
});

describe('a deletion request', () => {
  test('hides the profile and its posts at once', async () => {
    const member = await server.createMember();
    const post = await createTestPost(member);
    await requestDeletion(member);
    expect((await server.guest.fetch(`/users/${member.handle}`)).status).toBe(404);
    expect((await server.guest.fetch(`/posts/${post.id}`)).status).toBe(404);
  });

  test('ends the sessions, so a refresh cannot cancel it', async () => {
    const member = await server.createMember();
    const { refreshToken } = await member.getSession();
    await requestDeletion(member);
    const refresh = server.guest.call(allEndpoints.refreshSession, { body: { refreshToken } });
    await expect(refresh).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('is cancelled by signing in with the password', async () => {
    const member = await createPasswordMember(server);
    await requestDeletion(member);
    const result = await server.guest.call(allEndpoints.signIn, {
      body: { email: member.email, password: TEST_PASSWORD },
    });
    expect(result).toMatchObject({ deletionCancelled: true, user: { deletedRequestedAt: null } });
  });

  test('is cancelled by signing in with a magic link', async () => {
    const member = await server.createMember();
    await requestDeletion(member);
    await server.guest.call(allEndpoints.requestMagicLink, { body: { email: member.email } });
    const { token } = await deliverAccountMail(server, member.email);
    await server.guest.call(allEndpoints.verifyMagicLink, { body: { token } });
    expect((await server.guest.fetch(`/users/${member.handle}`)).status).toBe(200);
  });

  test('cancels the future bookings of the member', async () => {
    const { diver, createConfirmedBooking } = await createBookingScenario(server);
    const booking = await createConfirmedBooking();
    await requestDeletion(diver);
    expect(await getBookingState(booking)).toBe('cancelled');
  });
});

describe('the only operator of a resort', () => {
  test('is asked to hand it over', async () => {
    const { operator, resortId } = await createBookingScenario(server);
    await expect(requestDeletion(operator)).rejects.toMatchObject({ code: 'handover_required' });
    expect(await operator.call(allEndpoints.previewDeletion, {})).toMatchObject({
      soleOperatedResorts: [{ id: resortId }],
    });
  });

  test('leaves its bookings in place after a hand-over', async () => {
    const { operator, resortId, createConfirmedBooking } = await createBookingScenario(server);
    const booking = await createConfirmedBooking();
    const successor = await server.createMember();
    await operator.call(allEndpoints.addStaffMember, {
      params: { id: resortId, userId: successor.id },
    });
    await requestDeletion(operator);
    expect(await getBookingState(booking)).toBe('confirmed');
  });

  test('ends its upcoming bookings by leaving without a hand-over', async () => {
    const { operator, getDate, requestBooking, createConfirmedBooking } =
      await createBookingScenario(server);
    const bookings = [
      await createConfirmedBooking(),
      await requestBooking({ startDate: getDate(5) }),
    ];
    await requestDeletion(operator, { leavesResorts: true });
    expect(await Promise.all(bookings.map(getBookingState))).toEqual(['cancelled', 'declined']);
  });

  test('is recognized when two operators leave concurrently', async () => {
    const operators = [await server.createMember(), await server.createMember()];
    await insertResort(
      server.db,
      operators.map((operator) => operator.id),
    );
    const results = await Promise.allSettled(
      operators.map((operator) => requestDeletion(operator)),
    );
    expect(results.map((result) => result.reason?.code ?? 'accepted').sort()).toEqual([
      'accepted',
      'handover_required',
    ]);
  });
});
