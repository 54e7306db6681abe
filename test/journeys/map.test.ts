import { importPlaces } from '@sumbi/api/server/services/places/importPlaces';
import { getStarterSiteId } from '@sumbi/api/server/services/places/starterSites';
import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { readOsmFeatures } from '@sumbi/core/places/osmFeatures';
import type { Page } from 'playwright-core';
import { goOffline, goOnline, VIEWPORTS } from '../support/browser';
import { getButton } from '../support/controls';
import { listServerDives, putTestDive } from '../support/diveFixtures';
import { expect, test } from '../support/journey';
import { openMapAt } from '../support/mapPage';
import { insertResort, insertSite } from '../support/placeFixtures';

// A page on the server's origin that does not load the app.
const BLANK_PATH = '/api/health';

const getPin = (page: Page, name: string | RegExp) =>
  page.getByTestId('map').getByRole('button', { name });
const getListRows = (page: Page) => page.getByTestId('place-list').getByRole('button');

test('a diver filters the map, opens a pin and logs a dive at the site', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const page = await openDevice(BLANK_PATH, { member });
  await openMapAt(page, { lat: 7.2, lng: 134.3, zoom: 10 });
  await expect(getPin(page, 'Ulong Channel, Dive site')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Advanced' }).click();
  await expect(getPin(page, 'Ulong Channel')).toBeHidden();
  await getPin(page, 'Blue Corner, Dive site').click();
  await getButton(page, 'View details').click();
  await expect(page.getByRole('group', { name: 'Max depth: Unknown' })).toBeVisible();

  await getButton(page, 'Log a dive here').click();
  await page.getByRole('textbox', { name: 'Max depth' }).fill('24');
  await page.getByRole('textbox', { name: 'Bottom time' }).fill('48');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listServerDives(member))
    .toMatchObject([{ siteId: getStarterSiteId('blue-corner') }]);
});

test('the keyboard opens a preview, and Escape returns to its pin', async ({ openDevice }) => {
  const page = await openDevice(BLANK_PATH);
  await openMapAt(page, { lat: 7.2, lng: 134.3, zoom: 10 });
  const pin = getPin(page, 'Ulong Channel, Dive site');
  const preview = page.getByRole('dialog', { name: 'Ulong Channel' });

  await pin.press('Enter');
  await expect(preview).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(preview).toBeHidden();
  await expect(pin).toBeFocused();
});

test('beside the list, the map moves to a match that is out of view', async ({ openDevice }) => {
  const page = await openDevice(BLANK_PATH, { viewport: VIEWPORTS.tablet });
  await openMapAt(page, { lat: 7.2, lng: 134.3, zoom: 10 });
  await expect(getPin(page, 'Ulong Channel')).toBeVisible();

  await page.getByRole('searchbox').fill('thistlegorm');

  await expect(getPin(page, 'SS Thistlegorm')).toBeInViewport();
});

test('Locate me moves the map to the diver and lists the nearest site first', async ({
  openDevice,
}) => {
  const page = await openDevice('/map', {
    viewport: VIEWPORTS.tablet,
    permissions: ['geolocation'],
    geolocation: { latitude: -8.283, longitude: 115.593 },
  });
  await getButton(page, 'Locate me').click();

  await expect(page.getByRole('img', { name: 'My position' })).toBeInViewport();
  await expect(getListRows(page).first()).toHaveText(/USAT Liberty Wreck.*1 km/);
});

test('with location denied, the map stays on the region viewed before a restart', async ({
  openDevice,
}) => {
  const page = await openDevice('/map', { permissions: [] });
  await page.getByRole('searchbox').fill('시슬곰');
  await getListRows(page).filter({ hasText: 'SS Thistlegorm' }).click();
  await getButton(page, 'Close').click();
  await expect(getPin(page, 'SS Thistlegorm')).toBeInViewport();

  await page.reload();
  await getButton(page, 'Locate me').click();

  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(getPin(page, 'SS Thistlegorm')).toBeInViewport();
});

test('pins that share a position or lie across the 180th meridian can be reached', async ({
  server,
  openDevice,
}) => {
  await insertSite(server.db, { name: 'Yesterday Reef', lat: -30, lng: -179.9 });
  await insertSite(server.db, { name: 'Jetty Steps', lat: -30, lng: 179.9 });
  await insertResort(server.db, [(await server.createMember()).id], {
    name: 'Jetty Lodge',
    lat: -30,
    lng: 179.9,
  });
  const page = await openDevice(BLANK_PATH);
  await openMapAt(page, { lat: -30, lng: 179, zoom: 5 });

  await getPin(page, '3 places around').click();
  await expect(getPin(page, 'Yesterday Reef, Dive site')).toBeInViewport();
  await getPin(page, '2 places around').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Jetty Lodge' }).click();

  await expect(getButton(page, 'Book')).toBeEnabled();
});

test('offline, the catalogue opens and a private site is saved until it can be sent', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const page = await openDevice(BLANK_PATH, { member, serviceWorkers: 'allow' });
  await openMapAt(page, { lat: 9.3, lng: 98, zoom: 10 });
  await expect(getPin(page, 'Richelieu Rock')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(getPin(page, 'Richelieu Rock')).toBeVisible();

  await getButton(page, 'Add a place').click();
  await page.getByRole('button', { name: 'Add a private site' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Captain’s bommie');
  await getButton(page, 'Pick on map').click();
  await getButton(page, 'Use this position').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Not synced yet')).toBeVisible();

  await goOnline(page);
  await expect(page.getByText('Not synced yet')).toBeHidden();
  const { privateSites } = await member.call(placeEndpoints.getPersonalPlaces, {});
  expect(privateSites).toMatchObject([{ name: 'Captain’s bommie', lat: 9.3, lng: 98 }]);
});

test('a site added to the wish list appears under that filter', async ({ server, openDevice }) => {
  const page = await openDevice(`/sites/${getStarterSiteId('cod-hole')}`, {
    member: await server.createMember(),
    viewport: VIEWPORTS.tablet,
  });
  await getButton(page, 'Add to wish list').click();
  await page.getByRole('button', { name: 'Show on map' }).click();
  await expect(page.getByRole('dialog', { name: 'Cod Hole' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Wish list' }).click();

  await expect(page.getByRole('heading', { name: '1 place worldwide' })).toBeVisible();
  await expect(getListRows(page)).toHaveText([/Cod Hole/]);
});

test('the layer of my dives leads to a dive that has only a GPS point', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const dive = await putTestDive(member, { lat: 43.2, lng: 5.3, placeName: 'Calanque' });
  const page = await openDevice('/log', { member });
  await expect(page.getByTestId('dive-card')).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();

  await page.getByRole('switch', { name: 'My dives' }).click();
  await getPin(page, 'Calanque, 1 dive').click();
  await page.getByRole('dialog').getByRole('button', { name: '18 m' }).click();

  await expect(page).toHaveURL(`/dives/${dive.id}`);
});

test('a correction appears on the site once a moderator approves it', async ({
  server,
  openDevice,
}) => {
  const id = await insertSite(server.db, {
    name: 'Miscounted Wall',
    lat: -45,
    lng: 60,
    maxDepthM: 18,
  });
  const page = await openDevice(`/sites/${id}`, { member: await server.createMember() });
  await page.getByRole('button', { name: 'Propose a correction' }).click();
  await page.getByRole('textbox', { name: 'Max depth' }).fill('27,5');
  await getButton(page, 'Send proposal').click();
  await expect(page.getByText('Your proposal is in review')).toBeVisible();

  const queuePage = await openDevice('/moderation', {
    member: await server.createMember({ isModerator: true }),
  });
  await queuePage.getByRole('tab', { name: 'Sites' }).click();
  const proposalCard = queuePage
    .getByTestId('site-proposal')
    .filter({ hasText: 'Miscounted Wall' });
  await proposalCard.getByRole('button', { name: 'Approve' }).click();
  await expect(proposalCard).toBeHidden();

  await page.reload();
  await expect(page.getByRole('group', { name: 'Max depth: 27.5 m' })).toBeVisible();
});

test('an imported dive centre shows its credit and cannot be booked', async ({
  server,
  openDevice,
}) => {
  const feature = {
    id: 'node/1',
    properties: { amenity: 'dive_centre', name: 'Listed Divers' },
    geometry: { type: 'Point', coordinates: [-20, -40] },
  };
  const { places, credit } = readOsmFeatures({ type: 'FeatureCollection', features: [feature] });
  await importPlaces(server.db, places, credit);
  const page = await openDevice(BLANK_PATH);
  await openMapAt(page, { lat: -40, lng: -20, zoom: 8 });
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();

  await getPin(page, 'Listed Divers, Resort').click();
  await getButton(page, 'View details').click();

  await expect(getButton(page, 'Claim this resort')).toBeVisible();
  await expect(getButton(page, 'Book')).toBeHidden();
});
