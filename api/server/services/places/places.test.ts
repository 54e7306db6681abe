import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { siteFieldsSchema } from '@sumbi/core/places/site';
import { timeZoneSchema } from '@sumbi/core/time/timeZone';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { putTestDive } from '@sumbi/test/support/diveFixtures';
import { insertResort, insertSite } from '@sumbi/test/support/placeFixtures';
import { createTestPost } from '@sumbi/test/support/postFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { STARTER_SITES } from '../../../content/sites/allSites';
import { setContentStatus } from '../posts/visibility';
import { getStarterSiteId, loadStarterSites } from './starterSites';

const server = await startSuiteServer();
const { db, guest } = server;

const getSite = (id: string, caller = guest) =>
  caller.call(placeEndpoints.getSite, { params: { id } });

async function listAllSiteIds() {
  const ids = [];
  let cursor;
  do {
    const page = await guest.call(placeEndpoints.listSites, { query: { cursor, limit: 100 } });
    ids.push(...page.items.map((site) => site.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describe('the starter catalogue', () => {
  test('is listed once across the pages of GET /sites', async () => {
    const expectedIds = STARTER_SITES.map((site) => getStarterSiteId(site.slug));
    expect(await listAllSiteIds()).toEqual(expectedIds.sort());
  });

  test.each([
    [/./, 150],
    [/Seoul/, 20],
    [/Tokyo/, 25],
    [/Shanghai|Taipei/, 10],
  ])('has enough sites in the time zones %s', (zones, minCount) => {
    expect(STARTER_SITES.filter((site) => zones.test(site.timeZone)).length).toBeGreaterThanOrEqual(
      minCount,
    );
  });

  test.each(['ko', 'en', 'ja', 'zh'])("passes the rules of a member's site in %s", (locale) => {
    const schema = siteFieldsSchema.extend({ timeZone: timeZoneSchema });
    const invalidSites = STARTER_SITES.filter(
      ({ facts, names, descriptions, timeZone }) =>
        !schema.safeParse({
          ...facts,
          timeZone,
          name: names[locale],
          description: descriptions[locale],
        }).success,
    );
    expect(invalidSites).toEqual([]);
  });

  test('keeps a correction when it is loaded again', async () => {
    const id = getStarterSiteId('munseom');
    await db.updateTable('sites').set({ maxDepthM: 55 }).where('id', '=', id).execute();
    await loadStarterSites(db);
    expect((await getSite(id)).maxDepthM).toBe(55);
  });
});

describe('a site', () => {
  test('averages shared dive facts by the month of the dive', async () => {
    const [siteId, author] = [await insertSite(db), await server.createMember()];
    for (const diveFacts of [
      { date: '2025-08-02', waterTempC: 24, visibilityM: 15 },
      { date: '2026-08-20', waterTempC: 27 },
      { date: '2026-01-10', waterTempC: 0 },
      { waterTempC: 30 },
    ]) {
      await createTestPost(author, { siteId, diveFacts });
    }
    expect((await getSite(siteId)).conditions).toEqual({
      waterTempC: [
        { month: 1, average: 0, count: 1 },
        { month: 8, average: 25.5, count: 2 },
      ],
      visibilityM: [{ month: 8, average: 15, count: 1 }],
    });
  });

  test('takes no conditions from private logs or hidden posts', async () => {
    const [siteId, author] = [await insertSite(db), await server.createMember()];
    await putTestDive(author, { siteId, waterTempC: 20 });
    const post = await createTestPost(author, {
      siteId,
      diveFacts: { date: '2026-03-01', waterTempC: 20 },
    });
    await setContentStatus(db, { type: 'post', id: post.id }, 'hidden');
    expect((await getSite(siteId)).conditions).toEqual({ waterTempC: [], visibilityM: [] });
  });

  test('is rated by its visible reviews', async () => {
    const siteId = await insertSite(db);
    const reviews = [];
    for (const rating of [1, 4, 5]) {
      reviews.push(
        await createTestPost(await server.createMember(), { type: 'review', siteId, rating }),
      );
    }
    await setContentStatus(db, { type: 'post', id: reviews[0].id }, 'hidden');
    expect((await getSite(siteId)).rating).toEqual({ average: 4.5, count: 2 });
  });

  test('lists nearby resorts by distance, across the 180th meridian too', async () => {
    const siteId = await insertSite(db, { lat: -40, lng: 179.95 });
    const fartherId = await insertResort(db, [], { lat: -40, lng: 179.6 });
    const nearerId = await insertResort(db, [], { lat: -40, lng: -179.95 });
    await insertResort(db, [], { lat: -40, lng: 170 });
    expect((await getSite(siteId)).nearbyResorts.map((resort) => resort.id)).toEqual([
      nearerId,
      fartherId,
    ]);
  });
});

test('a resort lists its courses without the archived ones', async () => {
  const resortId = await insertResort(db, []);
  const course = { resortId, agency: 'SSI', priceMinor: 50_000, currency: 'JPY' };
  await db
    .insertInto('courses')
    .values([
      { ...course, name: 'Nitrox' },
      { ...course, name: 'Withdrawn', archived: true },
    ])
    .execute();
  const resort = await guest.call(placeEndpoints.getResort, { params: { id: resortId } });
  expect(resort.courses).toMatchObject([{ name: 'Nitrox', priceMinor: 50_000, currency: 'JPY' }]);
});

describe('a private site', async () => {
  const [owner, stranger] = [
    await server.createMember(),
    await server.createMember({ isModerator: true }),
  ];
  const body = { name: 'Secret ledge', lat: -8.5, lng: 125 };
  const params = { id: randomUUID() };
  const site = await owner.call(placeEndpoints.putPrivateSite, { params, body });

  test('gets a region and a time zone from its position', () => {
    expect(site).toMatchObject({
      isPrivate: true,
      region: 'central_indo_pacific',
      timeZone: expect.stringMatching(/^Asia/),
    });
  });

  test('is created once when the request is repeated', async () => {
    await owner.call(placeEndpoints.putPrivateSite, { params, body });
    expect((await owner.call(placeEndpoints.getPersonalPlaces, {})).privateSites).toEqual([site]);
  });

  test.each([
    ['getSite', 'not_found'],
    ['putPrivateSite', 'id_taken'],
    ['deletePrivateSite', 'not_found'],
    ['addWishListSite', 'not_found'],
    ['verifySite', 'not_found'],
  ])('refuses %s by anyone else, even a moderator', async (operation, code) => {
    const endpoint = placeEndpoints[operation];
    await expect(
      stranger.call(endpoint, { params, body: endpoint.body && body }),
    ).rejects.toMatchObject({ code });
  });

  test('is absent from GET /sites', async () => {
    expect(await listAllSiteIds()).not.toContain(site.id);
  });

  test("is absent from a resort's nearby sites", async () => {
    const id = await insertResort(db, [], { lat: body.lat, lng: body.lng });
    expect((await guest.call(placeEndpoints.getResort, { params: { id } })).nearbySites).toEqual(
      [],
    );
  });

  test('cannot replace a catalogue site', async () => {
    const request = { params: { id: getStarterSiteId('udo') }, body };
    await expect(owner.call(placeEndpoints.putPrivateSite, request)).rejects.toMatchObject({
      code: 'site_is_public',
    });
  });
});

test('the wish list holds each added site once, until it is removed', async () => {
  const member = await server.createMember();
  const [keptId, removedId] = ['udo', 'marado'].map(getStarterSiteId);
  for (const id of [keptId, keptId, removedId])
    await member.call(placeEndpoints.addWishListSite, { params: { id } });
  await member.call(placeEndpoints.removeWishListSite, { params: { id: removedId } });
  expect((await member.call(placeEndpoints.getPersonalPlaces, {})).wishListIds).toEqual([keptId]);
});
