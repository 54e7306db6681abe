import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { markAwaitingDeletion } from '@sumbi/test/support/memberFixtures';
import { insertResort, insertSite } from '@sumbi/test/support/placeFixtures';
import { expect, test } from 'vitest';
import { STARTER_SITES } from '../../../content/sites/allSites';
import { encodeCursor } from '../../lib/paging';
import { CHANGES_PER_PAGE } from './placeChanges';

const server = await startSuiteServer();
const { db, guest } = server;

function pullChanges(cursor?: string) {
  return guest.call(placeEndpoints.pullPlaceChanges, { query: { cursor } });
}

async function getLatestCursor() {
  let page = await pullChanges();
  while (page.hasMore) page = await pullChanges(page.nextCursor);
  return page.nextCursor;
}

async function pullChangesAfter(write: () => Promise<unknown>) {
  const cursor = await getLatestCursor();
  await write();
  return pullChanges(cursor);
}

test('a first pull returns the starter catalogue', async () => {
  const page = await pullChanges();
  expect(page).toMatchObject({ isReset: true, hasMore: false });
  expect(page.items).toHaveLength(STARTER_SITES.length);
});

test('an unchanged catalogue answers with no items and the same cursor', async () => {
  const cursor = await getLatestCursor();
  expect(await pullChanges(cursor)).toEqual({
    items: [],
    removedIds: [],
    isReset: false,
    nextCursor: cursor,
    hasMore: false,
  });
});

test('a write that commits after a later one is not skipped', async () => {
  const slowTransaction = await db.startTransaction().execute();
  const lateSiteId = await insertSite(slowTransaction);
  await insertSite(db);

  const page = await pullChangesAfter(() => slowTransaction.commit().execute());

  expect(page.items.map((place) => place.id)).toEqual([lateSiteId]);
});

test('an update of a resort is a change', async () => {
  const id = await insertResort(db, []);
  const page = await pullChangesAfter(() =>
    db.updateTable('resorts').set({ name: 'Renamed' }).where('id', '=', id).execute(),
  );
  expect(page.items).toMatchObject([{ id, kind: 'resort', name: 'Renamed' }]);
});

test('a resort becomes bookable when it gains an operator', async () => {
  const resortId = await insertResort(db, []);
  const operator = await server.createMember();
  const page = await pullChangesAfter(() =>
    db.insertInto('resortOperators').values({ resortId, userId: operator.id }).execute(),
  );
  expect(page.items).toMatchObject([{ id: resortId, isBookable: true }]);
});

test('a resort stops being bookable when its only operator asks for deletion', async () => {
  const operator = await server.createMember();
  const id = await insertResort(db, [operator.id]);
  const page = await pullChangesAfter(() => markAwaitingDeletion(db, operator));
  expect(page.items).toMatchObject([{ id, isBookable: false }]);
});

test('a deleted site is reported as removed', async () => {
  const id = await insertSite(db);
  const page = await pullChangesAfter(() => db.deleteFrom('sites').where('id', '=', id).execute());
  expect(page).toMatchObject({ items: [], removedIds: [id] });
});

test('a private site leaves no trace in the changes', async () => {
  const owner = await server.createMember();
  const page = await pullChangesAfter(() => insertSite(db, { ownerId: owner.id }));
  expect(page).toMatchObject({ items: [], removedIds: [] });
});

test('a cursor of another database restarts from the beginning', async () => {
  const page = await pullChanges(encodeCursor([1, 100]));
  expect(page).toEqual(await pullChanges());
});

test('a large change arrives in pages that hold each place once', async () => {
  const rows = Array.from({ length: CHANGES_PER_PAGE + 5 }, (_, index) => ({
    name: `Reef ${index}`,
    lat: 0,
    lng: 0,
  }));
  const firstPage = await pullChangesAfter(() => db.insertInto('sites').values(rows).execute());
  const secondPage = await pullChanges(firstPage.nextCursor);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  const names = [...firstPage.items, ...secondPage.items].map((place) => place.name);
  expect(names.sort()).toEqual(rows.map((row) => row.name).sort());
});
