import { getOfferedFields } from '@sumbi/core/diveOffers/diveOffer';
import { diveOfferEndpoints } from '@sumbi/core/diveOffers/endpoints';
import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { addDays, getDateAtOffset } from '@sumbi/core/time/calendar';
import { pushNewDives } from '@sumbi/dev/server/pushDives';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { putTestDive } from '@sumbi/test/support/diveFixtures';
import { insertBlock, markAwaitingDeletion } from '@sumbi/test/support/memberFixtures';
import { insertSite } from '@sumbi/test/support/placeFixtures';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { MAX_OPEN_OFFERS_PER_BUDDY } from './buddyOffers';
import { offerDive } from './offerDive';

const server = await startSuiteServer();
let sender;
let buddy;

beforeEach(async () => {
  sender = await server.createMember();
  buddy = await server.createMember();
});

async function listOffers(member = buddy) {
  return (await member.call(diveOfferEndpoints.listDiveOffers, { query: { limit: 200 } })).items;
}

function listNotifications() {
  return server.db
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', buddy.id)
    .execute();
}

function putTaggedDive(fields = {}) {
  return putTestDive(sender, { ...fields, buddyUserId: buddy.id, buddyName: 'Buddy' });
}

function importTaggedDives(diveCount, daysAgo) {
  const date = addDays(getDateAtOffset(server.clock.now(), 0), -daysAgo);
  const dives = Array.from({ length: diveCount }, (_, index) => ({
    fields: { date, maxDepthM: 18, bottomMin: index + 1, buddyUserId: buddy.id },
  }));
  return pushNewDives(sender, dives);
}

function blockSender() {
  return insertBlock(server.db, buddy, sender);
}

describe('tagging a member', () => {
  test('offers the shared facts', async () => {
    const siteId = await insertSite(server.db);
    await putTaggedDive({ siteId, waterTempC: 17 });
    expect(await listOffers()).toMatchObject([
      { sender: { id: sender.id }, facts: { siteId, maxDepthM: 18, waterTempC: 17 } },
    ]);
  });

  test('reveals no notes, position or private site', async () => {
    const siteId = await insertSite(server.db, { ownerId: sender.id });
    await putTaggedDive({ siteId, notes: 'private note', lat: 33.123456, lng: 126.123456 });
    const [offer] = await listOffers();
    expect(JSON.stringify(offer.facts)).not.toMatch(new RegExp(`private note|123456|${siteId}`));
  });

  test('among the other buddies offers the dive too', async () => {
    await putTestDive(sender, { otherBuddies: [{ userId: buddy.id, name: 'Buddy' }] });
    expect(await listOffers()).toHaveLength(1);
  });

  test('twice notifies once', async () => {
    const untagged = await putTestDive(sender, { ...(await putTaggedDive()), buddyUserId: null });
    await putTaggedDive(untagged);
    expect(await listNotifications()).toEqual([{ kind: 'dive_offer' }]);
  });

  test('who blocked the sender notifies no one', async () => {
    await blockSender();
    await putTaggedDive();
    expect(await listNotifications()).toEqual([]);
  });

  test('who does not exist still saves the dive', async () => {
    expect(await putTestDive(sender, { buddyUserId: randomUUID() })).toMatchObject({ diveNo: 1 });
  });
});

test('an edit updates the open offer', async () => {
  await putTaggedDive({ ...(await putTaggedDive()), maxDepthM: 21 });
  expect(await listOffers()).toMatchObject([{ facts: { maxDepthM: 21 } }]);
});

test.each([
  ['untagging', (dive) => putTestDive(sender, { ...dive, buddyUserId: null })],
  [
    'deleting the dive',
    ({ id }) => sender.call(diveEndpoints.deleteDiveLog, { params: { id }, query: {} }),
  ],
  ['a later block', blockSender],
  [
    'dismissing',
    (_dive, { id }) => buddy.call(diveOfferEndpoints.dismissDiveOffer, { params: { id } }),
  ],
  ['accepting', (_dive, offer) => putTestDive(buddy, { ...getOfferedFields(offer), id: offer.id })],
  ['a deletion request', () => markAwaitingDeletion(server.db, sender)],
])('%s closes the offer', async (_name, closeOffer) => {
  const dive = await putTaggedDive();
  const [offer] = await listOffers();
  await closeOffer(dive, offer);
  expect(await listOffers()).toEqual([]);
});

test('an accepted dive is not offered back to its sender', async () => {
  await putTaggedDive();
  const [offer] = await listOffers();
  await putTestDive(buddy, { ...getOfferedFields(offer), id: offer.id });
  expect(await listOffers(sender)).toEqual([]);
});

test('only the recipient can dismiss an offer', async () => {
  await putTaggedDive();
  const [{ id }] = await listOffers();
  await expect(
    sender.call(diveOfferEndpoints.dismissDiveOffer, { params: { id } }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

describe('an imported backup', () => {
  test('offers none of its old dives', async () => {
    await importTaggedDives(20, 31);
    expect(await listOffers()).toEqual([]);
  });

  test('notifies once about its recent dives', async () => {
    await importTaggedDives(5, 2);
    expect(await listNotifications()).toHaveLength(1);
  });

  test('offers nothing again under new ids', async () => {
    await importTaggedDives(5, 2);
    await importTaggedDives(5, 2);
    expect(await listOffers()).toHaveLength(5);
  });

  test('stops at the limit of open offers', async () => {
    await importTaggedDives(MAX_OPEN_OFFERS_PER_BUDDY + 5, 2);
    expect(await listOffers()).toHaveLength(MAX_OPEN_OFFERS_PER_BUDDY);
  });
});

test('pages hold each offer once', async () => {
  await importTaggedDives(3, 2);
  const firstPage = await buddy.call(diveOfferEndpoints.listDiveOffers, { query: { limit: 2 } });
  const query = { limit: 2, cursor: firstPage.nextCursor };
  const secondPage = await buddy.call(diveOfferEndpoints.listDiveOffers, { query });
  expect([...firstPage.items, ...secondPage.items]).toEqual(await listOffers());
});

test("a resort's repeated offer stays one offer", async () => {
  const facts = { date: '2026-03-01', resortName: 'Test Divers' };
  const offer = { recipientId: buddy.id, senderId: null, sourceId: randomUUID(), facts };
  await offerDive(server.db, offer);
  await offerDive(server.db, offer);
  expect(await listOffers()).toMatchObject([{ sender: null, facts }]);
});
