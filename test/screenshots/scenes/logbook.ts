import { diveOfferEndpoints } from '@sumbi/core/diveOffers/endpoints';
import type { DiveFields } from '@sumbi/core/dives/dive';
import type { DiveWrite } from '@sumbi/core/dives/sync';
import type { SampleContext } from '@sumbi/dev/sample/loadSampleContent';
import type { Locator, Page } from 'playwright-core';
import { listServerDives } from '../../support/diveFixtures';
import type { Scene, Translate } from '../scene';

async function getLatestDivePath({ members }: SampleContext): Promise<string> {
  const [dive] = await listServerDives(members.diver);
  return `/dives/${dive?.id}`;
}

async function getOfferPath({ members }: SampleContext): Promise<string> {
  const { items } = await members.diver.call(diveOfferEndpoints.listDiveOffers, { query: {} });
  return `/dives/offers/${items[0]?.id}`;
}

async function getEditorPath(sample: SampleContext): Promise<string> {
  return `${await getLatestDivePath(sample)}/edit`;
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

/** Answers each push with `buildResult` instead of the server, so the sample log stays unchanged. */
async function interceptPushes(
  page: Page,
  buildResult: (write: DiveWrite) => object,
): Promise<void> {
  await page.route('**/api/dive-logs/push', (route) => {
    const writes: DiveWrite[] = route.request().postDataJSON().writes;
    const results = writes.map((write) => ({ id: write.id, ...buildResult(write) }));
    return route.fulfill({ json: { results, cursor: null, earnedStamps: [] } });
  });
}

function buildConflict({ id, fields }: DiveWrite): object {
  const serverFields = {
    ...(fields as DiveFields),
    maxDepthM: 21.4,
    buddyName: 'Doyun',
    notes: 'Strong surge at the exit.',
  };
  const updatedAt = new Date().toISOString();
  return {
    status: 'conflict',
    serverCopy: {
      id,
      fields: serverFields,
      sampleCount: 0,
      deletedAt: null,
      updatedAt,
      editId: id,
    },
  };
}

async function editNotes(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('common:actions.edit'));
  await page
    .getByRole('textbox', { name: t('logbook:fields.notes') })
    .fill('An octopus at the safety stop.');
  await pressButton(page, t('common:actions.save'));
}

async function deleteDive(page: Page, t: Translate): Promise<void> {
  await interceptPushes(page, buildConflict);
  await pressButton(page, t('logbook:actions.diveOptions'));
  await pressButton(page, t('common:actions.delete'));
}

export default [
  { name: 'log', viewer: 'diver', path: '/log' },
  { name: 'log-empty', viewer: 'newcomer', path: '/log' },
  { name: 'log-guest', viewer: 'guest', path: '/log' },
  {
    name: 'log-offline',
    viewer: 'diver',
    path: '/log',
    async prepare(page, t) {
      await page.getByRole('searchbox').fill('seom');
      await page.context().setOffline(true);
      await page.getByText(t('common:states.offlineBanner')).waitFor();
    },
  },
  {
    name: 'log-options',
    viewer: 'diver',
    path: '/log',
    prepare: (page, t) => pressButton(page, t('logbook:actions.logOptions')),
  },
  {
    name: 'log-filters',
    viewer: 'diver',
    path: '/log',
    prepare: (page, t) => pressButton(page, t('logbook:filters.title')),
  },
  {
    name: 'earlier-dives',
    viewer: 'diver',
    path: '/log',
    async prepare(page, t) {
      await pressButton(page, t('logbook:actions.logOptions'));
      await pressButton(page, t('logbook:earlierDives.title'));
    },
  },
  {
    name: 'dive',
    viewer: 'diver',
    path: '/log',
    async prepare(page) {
      await page.getByTestId('dive-card').first().click();
      await page.getByRole('slider').waitFor();
    },
  },
  {
    name: 'dive-profile',
    viewer: 'diver',
    path: getLatestDivePath,
    prepare: (page, t) =>
      scrollToTop(page.getByRole('heading', { name: t('logbook:profile.title') })),
  },
  {
    name: 'dive-facts',
    viewer: 'diver',
    path: getLatestDivePath,
    prepare: (page, t) =>
      scrollToTop(page.getByRole('heading', { name: t('logbook:fields.media') })),
  },
  {
    name: 'dive-gear',
    viewer: 'diver',
    path: getLatestDivePath,
    prepare: (page, t) => scrollToTop(page.getByText(t('logbook:sections.gear'))),
  },
  { name: 'dive-missing', viewer: 'newcomer', path: getLatestDivePath },
  { name: 'editor-new', viewer: 'diver', path: '/dives/new' },
  {
    name: 'editor-draft-choice',
    viewer: 'diver',
    path: '/dives/new',
    async prepare(page, t) {
      await page.getByRole('textbox', { name: t('logbook:fields.maxDepthM') }).fill('21.5');
      await page
        .getByRole('textbox', { name: t('logbook:fields.notes') })
        .fill('An octopus at the safety stop.');
      await page.goto('/log');
      await page.getByTestId('dive-card').first().click();
      await pressButton(page, t('logbook:actions.nextDive'));
      await page.getByText(t('logbook:editor.draftChoice.title')).waitFor();
    },
  },
  {
    name: 'editor-error',
    viewer: 'newcomer',
    path: '/dives/new',
    async prepare(page, t) {
      await pressButton(page, t('logbook:fields.position'));
      await page.getByRole('textbox', { name: t('logbook:fields.maxDepthM') }).fill('400');
    },
  },
  {
    name: 'editor-map',
    viewer: 'newcomer',
    path: '/dives/new',
    async prepare(page, t) {
      await pressButton(page, t('logbook:fields.position'));
      await pressButton(page, t('logbook:editor.pickOnMap'));
      await pressButton(page, t('map:positionPicker.confirm'));
      const placeField = page.getByRole('textbox', { name: t('logbook:fields.placeName') });
      await placeField.fill('seom');
      await scrollToTop(page.getByText(t('logbook:fields.entryTime')));
    },
  },
  ...Object.entries({
    'editor-gear': 'logbook:sections.gear',
    'editor-extras': 'logbook:editor.extras',
  }).map(([name, titleKey]): Scene => ({
    name,
    viewer: 'diver',
    path: getEditorPath,
    async prepare(page, t) {
      await pressButton(page, t(titleKey));
      await scrollToTop(page.getByRole('button', { name: t(titleKey) }));
    },
  })),
  {
    name: 'conflict',
    viewer: 'diver',
    path: getLatestDivePath,
    async prepare(page, t) {
      await interceptPushes(page, buildConflict);
      await editNotes(page, t);
      await pressButton(page, t('logbook:actions.resolve'));
      await page.getByRole('radio').first().waitFor();
    },
  },
  {
    name: 'conflict-deletion',
    viewer: 'diver',
    path: getLatestDivePath,
    async prepare(page, t) {
      await deleteDive(page, t);
      await pressButton(page, t('logbook:actions.resolve'));
      await page.getByText(t('logbook:conflict.edits')).waitFor();
    },
  },
  {
    name: 'dive-refused',
    viewer: 'diver',
    path: getLatestDivePath,
    async prepare(page, t) {
      const error = { code: 'invalid_input', fields: { date: 'date_in_future' } };
      await interceptPushes(page, () => ({ status: 'refused', error }));
      await editNotes(page, t);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'deleted',
    viewer: 'diver',
    path: getLatestDivePath,
    async prepare(page, t) {
      await deleteDive(page, t);
      await pressButton(page, t('logbook:actions.logOptions'));
      await pressButton(page, t('logbook:deleted.title'));
      await page.getByRole('button', { name: t('logbook:deleted.restore') }).waitFor();
    },
  },
  { name: 'deleted-empty', viewer: 'newcomer', path: '/dives/deleted' },
  { name: 'statistics', viewer: 'diver', path: '/dives/statistics' },
  {
    name: 'statistics-records',
    viewer: 'diver',
    path: '/dives/statistics',
    prepare: (page, t) => scrollToTop(page.getByText(t('statistics:topSites'))),
  },
  { name: 'statistics-empty', viewer: 'newcomer', path: '/dives/statistics' },
  { name: 'trips', viewer: 'diver', path: '/dives/trips' },
  { name: 'trips-empty', viewer: 'newcomer', path: '/dives/trips' },
  { name: 'trip-empty', viewer: 'newcomer', path: '/dives/trip?name=Cebu' },
  { name: 'trip', viewer: 'diver', path: '/dives/trip?name=Cebu' },
  {
    name: 'trip-sheet',
    viewer: 'diver',
    path: '/dives/trip?name=Cebu',
    prepare: (page, t) => pressButton(page, t('logbook:trips.edit')),
  },
  { name: 'offers', viewer: 'diver', path: '/dives/offers' },
  { name: 'offer-editor', viewer: 'diver', path: getOfferPath },
  { name: 'offers-empty', viewer: 'newcomer', path: '/dives/offers' },
] satisfies Scene[];
