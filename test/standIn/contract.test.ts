import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { marineLifeEndpoints } from '@sumbi/core/marineLife/endpoints';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { messageEndpoints } from '@sumbi/core/messages/endpoints';
import { notificationEndpoints } from '@sumbi/core/notifications/endpoints';
import { paymentEndpoints } from '@sumbi/core/payments/endpoints';
import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { stampEndpoints } from '@sumbi/core/stamps/endpoints';
import { addDays } from '@sumbi/core/time/calendar';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { putTestDive } from '../support/diveFixtures';
import { openTestThread, reportAsSpam, sendTestMessage } from '../support/messageFixtures';
import { createTestComment, createTestPost } from '../support/postFixtures';
import { createServerBackend, createStandInBackend } from './backends';

const DIVE = { date: '2024-05-01', bottomMin: 45, maxDepthM: 18 };

async function listItems(caller, endpoint, query = {}) {
  const { items, nextCursor: cursor } = await caller.call(endpoint, { query });
  return cursor ? [...items, ...(await listItems(caller, endpoint, { ...query, cursor }))] : items;
}

describe.each([
  ['the stand-in', createStandInBackend()],
  ['the server', createServerBackend(await startSuiteServer())],
])('%s', (_name, backend) => {
  const guest = backend.createCaller();
  let member;
  let other;

  beforeEach(async () => {
    [member, other] = await Promise.all([backend.createMember(), backend.createMember()]);
  });

  async function requestBooking(daysAhead) {
    const resortId = await backend.addResort('Blue Divers', other.id);
    const startDate = addDays(getDateInZone(new Date(), 'Asia/Seoul'), daysAhead);
    const body = {
      id: randomUUID(),
      resortId,
      startDate,
      endDate: addDays(startDate, 1),
      divers: 2,
    };
    return {
      params: { id: (await member.call(bookingEndpoints.createBooking, { body })).id },
      body: {},
    };
  }

  test('a new account signs in and refreshes its session', async () => {
    const body = { email: `${randomUUID()}@sumbi.test`, password: 'a long passphrase' };
    const { user } = await guest.call(accountEndpoints.signUp, { body });
    const { refreshToken } = await guest.call(accountEndpoints.signIn, { body });
    const session = await guest.call(accountEndpoints.refreshSession, { body: { refreshToken } });

    expect(user).toMatchObject({
      profileComplete: false,
      menuOrder: ['feed', 'map', 'log', 'guides'],
    });
    expect(
      await backend.createCaller(session.accessToken).call(accountEndpoints.getMe, {}),
    ).toEqual(user);
  });

  test('a taken handle is refused beside its field', async () => {
    const { handle } = await other.call(accountEndpoints.getMe, {});
    await expect(
      member.call(accountEndpoints.updateMe, { body: { handle } }),
    ).rejects.toMatchObject({
      status: 409,
      fields: { handle: 'handle_taken' },
    });
  });

  test('a guest cannot write', async () => {
    await expect(createTestPost(guest)).rejects.toMatchObject({ status: 401 });
  });

  test('paging lists each post once, however often it was sent', async () => {
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    for (const id of [...ids, ...ids]) await createTestPost(member, { id });
    const posts = await listItems(guest, postEndpoints.listPosts, {
      authorId: member.id,
      limit: 2,
    });
    expect(posts.map(({ id }) => id).sort()).toEqual(ids.sort());
  });

  test('a review needs a rating', async () => {
    const review = { type: 'review', siteId: await backend.addSite('Arch') };
    await expect(createTestPost(member, review)).rejects.toMatchObject({
      fields: { rating: 'rating_required' },
    });
  });

  test('a new review replaces the earlier one', async () => {
    const siteId = await backend.addSite('Arch');
    for (const rating of [2, 5]) await createTestPost(member, { type: 'review', siteId, rating });
    expect(await listItems(guest, postEndpoints.listPosts, { siteId })).toMatchObject([
      { rating: 5, place: { name: 'Arch' } },
    ]);
  });

  test('likes, comments and saves show on the post', async () => {
    const params = { id: (await createTestPost(member)).id };
    await other.call(postEndpoints.likePost, { params });
    await other.call(postEndpoints.savePost, { params });
    await createTestComment(other, params.id);
    expect(await listItems(other, postEndpoints.listPosts, { saved: true })).toMatchObject([
      { likeCount: 1, commentCount: 1, isLiked: true, isSaved: true },
    ]);
  });

  test('the third report hides a post from all but its author', async () => {
    const { id } = await createTestPost(member);
    for (let count = 0; count < 3; count += 1)
      await reportAsSpam(await backend.createMember(), 'post', id);
    const query = { authorId: member.id };
    expect(await listItems(other, postEndpoints.listPosts, query)).toEqual([]);
    expect(await listItems(member, postEndpoints.listPosts, query)).toMatchObject([
      { status: 'hidden' },
    ]);
  });

  test('a follow counts on the profile and notifies', async () => {
    const { handle } = await member.call(accountEndpoints.getMe, {});
    await other.call(memberEndpoints.followMember, { params: { id: member.id } });
    const profile = await other.call(memberEndpoints.getMemberProfile, { params: { handle } });
    expect(profile).toMatchObject({ followerCount: 1, isFollowing: true });
    expect(await listItems(member, notificationEndpoints.listNotifications)).toMatchObject([
      { kind: 'follow' },
    ]);
  });

  test("a block hides the member's posts", async () => {
    await createTestPost(other);
    await member.call(memberEndpoints.blockMember, { params: { id: other.id } });
    expect(await listItems(member, postEndpoints.listPosts, { authorId: other.id })).toEqual([]);
  });

  test('a repeated message is one unread message', async () => {
    const threadId = await openTestThread(member, other);
    const lastMessage = await sendTestMessage(member, threadId, 'Hello');
    await sendTestMessage(member, threadId, 'Hello', { id: lastMessage.id });
    expect(await listItems(other, messageEndpoints.listThreads)).toMatchObject([
      { unreadCount: 1, lastMessage },
    ]);
  });

  test('sites and resorts are public', async () => {
    const [siteId, resortId] = [
      await backend.addSite('Arch'),
      await backend.addResort('Blue', other.id),
    ];
    expect((await listItems(guest, placeEndpoints.listSites)).map(({ id }) => id)).toContain(
      siteId,
    );
    expect((await listItems(guest, placeEndpoints.listResorts)).map(({ id }) => id)).toContain(
      resortId,
    );
  });

  test('a depth of 400 m is refused', async () => {
    await expect(putTestDive(member, { maxDepthM: 400 })).rejects.toMatchObject({
      fields: { maxDepthM: 'too_big' },
    });
  });

  test('dives are numbered by date', async () => {
    for (const date of ['2024-05-02', '2024-05-01']) await putTestDive(member, { date });
    expect(await listItems(member, diveEndpoints.listDiveLogs)).toMatchObject([
      { date: '2024-05-02', diveNo: 2 },
      { date: '2024-05-01', diveNo: 1 },
    ]);
  });

  test('a stale updatedAt answers 409 with the server copy', async () => {
    const { id, updatedAt } = await putTestDive(member);
    const serverCopy = await putTestDive(member, { id, updatedAt, notes: 'First' });
    await expect(putTestDive(member, { id, updatedAt, notes: 'Second' })).rejects.toMatchObject({
      status: 409,
      details: { serverCopy },
    });
  });

  test('a pushed dive is pulled once', async () => {
    const writes = [{ id: randomUUID(), editId: randomUUID(), updatedAt: null, fields: DIVE }];
    const { results } = await member.call(diveEndpoints.pushDiveWrites, { body: { writes } });
    const pullChanges = (cursor) =>
      member.call(diveEndpoints.pullDiveChanges, { query: { cursor } });
    const { items, nextCursor } = await pullChanges();
    expect(items).toMatchObject([{ serverCopy: results[0].serverCopy }]);
    expect((await pullChanges(nextCursor)).items).toEqual([]);
  });

  test('two dives at a site earn one stamp', async () => {
    const siteId = await backend.addSite('Arch');
    await putTestDive(member, { siteId });
    await putTestDive(member, { siteId });
    expect(await listItems(member, stampEndpoints.listStamps)).toMatchObject([
      { kind: 'site_visit', refId: siteId },
    ]);
  });

  test('a confirmed booking notifies its guest', async () => {
    await other.call(bookingEndpoints.confirmBooking, await requestBooking(2));
    expect(await listItems(member, bookingEndpoints.listBookings)).toMatchObject([
      { state: 'confirmed' },
    ]);
    expect(await listItems(member, notificationEndpoints.listNotifications)).toMatchObject([
      { kind: 'booking_confirmed', subjectName: 'Blue Divers' },
    ]);
  });

  test('check-in before the start date is refused', async () => {
    const request = await requestBooking(2);
    await other.call(bookingEndpoints.confirmBooking, request);
    await expect(other.call(bookingEndpoints.checkInBooking, request)).rejects.toMatchObject({
      code: 'booking_not_started',
    });
  });

  test('a guest can cancel their request but not decline it', async () => {
    const request = await requestBooking(2);
    await expect(member.call(bookingEndpoints.declineBooking, request)).rejects.toMatchObject({
      status: 403,
    });
    expect((await member.call(bookingEndpoints.cancelBooking, request)).state).toBe('cancelled');
  });

  test('an observation is private to its owner', async () => {
    const photoKey = await backend.addImage(member);
    const body = { photoKey, candidateLabel: 'Octopus', observedAt: '2024-05-01T09:30:00+09:00' };
    await member.call(marineLifeEndpoints.putObservation, { params: { id: randomUUID() }, body });
    expect(await listItems(member, marineLifeEndpoints.listObservations)).toMatchObject([body]);
    expect(await listItems(other, marineLifeEndpoints.listObservations)).toEqual([]);
  });

  test('a new license is unverified', async () => {
    const body = { agency: 'PADI', level: 'Rescue', number: '123', issuedOn: '2020-01-01' };
    await member.call(trainingEndpoints.putLicense, { params: { id: randomUUID() }, body });
    expect(await listItems(member, trainingEndpoints.listLicenses)).toMatchObject([
      { ...body, verified: false },
    ]);
  });

  test('a failed payment is stored as failed', async () => {
    const body = { id: randomUUID(), planId: null, amountMinor: 5000, currency: 'KRW' };
    await member.call(paymentEndpoints.recordFailedPayment, { body });
    expect(await listItems(member, paymentEndpoints.listPayments)).toMatchObject([
      { kind: 'donation', state: 'failed' },
    ]);
  });
});
