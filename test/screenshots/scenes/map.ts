import { getStarterSiteId } from '@sumbi/api/server/services/places/starterSites';
import { SAMPLE_PRIVATE_SITE_ID, SAMPLE_RESORT_IDS } from '@sumbi/dev/sample/places';
import type { Page } from 'playwright-core';
import type { Scene } from '../scene';

const MUNSEOM_PATH = `/sites/${getStarterSiteId('munseom')}`;
const RESORT_PATH = `/resorts/${SAMPLE_RESORT_IDS.jeju}`;

async function waitForMap(page: Page): Promise<void> {
  await page.locator('.leaflet-tile-loaded').first().waitFor({ state: 'attached' });
  await page
    .locator('.leaflet-tile:not(.leaflet-tile-loaded)')
    .first()
    .waitFor({ state: 'detached' });
}

function selectOnlyMatch(query: string): Scene['prepare'] {
  return async (page, t) => {
    await page.getByRole('searchbox').fill(query);
    await page
      .getByRole('heading', { name: t('map:list.matches', { count: 1, total: 1 }) })
      .waitFor();
    await page.getByTestId('place-list').getByRole('button').first().click();
    await waitForMap(page);
  };
}

function pressAndWaitForMap(key: string): Scene['prepare'] {
  return async (page, t) => {
    await page.getByRole('button', { name: t(key) }).click();
    await waitForMap(page);
  };
}

function scrollToHeading(key: string): Scene['prepare'] {
  return (page, t) =>
    page.getByRole('heading', { name: t(key), exact: true }).evaluate((heading) => {
      heading.style.scrollMarginTop = '32px';
      heading.scrollIntoView();
    });
}

export default [
  { name: 'map', viewer: 'guest', path: '/map', prepare: waitForMap },
  {
    name: 'map-close',
    viewer: 'diver',
    path: MUNSEOM_PATH,
    prepare: pressAndWaitForMap('places:showOnMap'),
  },
  {
    name: 'map-my-dives',
    viewer: 'diver',
    path: '/map',
    prepare: (page) => page.getByRole('switch').click(),
  },
  {
    name: 'map-list',
    viewer: 'diver',
    path: '/map',
    prepare: (page) => page.getByRole('searchbox').fill('jeju'),
  },
  {
    name: 'map-no-match',
    viewer: 'guest',
    path: '/map',
    prepare: (page) => page.getByRole('searchbox').fill('atlantis'),
  },
  {
    name: 'map-site-preview',
    viewer: 'diver',
    path: '/map',
    prepare: selectOnlyMatch('blue corner'),
  },
  {
    name: 'map-resort-preview',
    viewer: 'diver',
    path: '/map',
    prepare: selectOnlyMatch('tangerine'),
  },
  {
    name: 'map-add-menu',
    viewer: 'diver',
    path: '/map',
    prepare: pressAndWaitForMap('map:add.title'),
  },
  { name: 'site', viewer: 'diver', path: MUNSEOM_PATH },
  {
    name: 'site-conditions',
    viewer: 'diver',
    path: MUNSEOM_PATH,
    prepare: scrollToHeading('places:conditions.title'),
  },
  {
    name: 'site-reviews',
    viewer: 'diver',
    path: MUNSEOM_PATH,
    prepare: scrollToHeading('places:reviews.title'),
  },
  {
    name: 'site-without-posts',
    viewer: 'moderator',
    path: `/sites/${getStarterSiteId('biyangdo')}`,
  },
  { name: 'site-private', viewer: 'diver', path: `/sites/${SAMPLE_PRIVATE_SITE_ID}` },
  {
    name: 'site-photos',
    viewer: 'guest',
    path: `/places/posts?view=photos&siteId=${getStarterSiteId('munseom')}`,
  },
  {
    name: 'site-all-reviews',
    viewer: 'guest',
    path: `/places/posts?view=reviews&siteId=${getStarterSiteId('munseom')}`,
  },
  {
    name: 'site-photos-empty',
    viewer: 'guest',
    path: `/places/posts?view=photos&siteId=${getStarterSiteId('biyangdo')}`,
  },
  { name: 'site-new', viewer: 'newcomer', path: '/sites/new' },
  {
    name: 'site-position-picker',
    viewer: 'diver',
    path: `${MUNSEOM_PATH}/edit`,
    prepare: pressAndWaitForMap('places:editor.pickOnMap'),
  },
  { name: 'site-correction', viewer: 'diver', path: `${MUNSEOM_PATH}/edit` },
  { name: 'resort', viewer: 'diver', path: RESORT_PATH },
  {
    name: 'resort-courses',
    viewer: 'operator',
    path: RESORT_PATH,
    prepare: scrollToHeading('places:resort.courses'),
  },
  { name: 'resort-directory-entry', viewer: 'guest', path: `/resorts/${SAMPLE_RESORT_IDS.bomok}` },
] satisfies Scene[];
