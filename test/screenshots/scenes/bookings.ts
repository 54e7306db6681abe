import { SAMPLE_BOOKING_IDS } from '@sumbi/dev/sample/bookings';
import { SAMPLE_RESORT_IDS } from '@sumbi/dev/sample/places';
import type { Page } from 'playwright-core';
import type { Scene, Translate } from '../scene';

const RESORT_PATH = `/resorts/${SAMPLE_RESORT_IDS.jeju}`;
const EMPTY_RESORT_PATH = `/resorts/${SAMPLE_RESORT_IDS.moalboal}`;
const BOOKING_PATH = `/bookings/${SAMPLE_BOOKING_IDS.confirmed}`;
const FORM = { viewer: 'diver', path: `${RESORT_PATH}/book` } as const;
const DESK = { viewer: 'operator', path: `${RESORT_PATH}/desk` } as const;
const MANAGE = { viewer: 'operator', path: `${RESORT_PATH}/manage` } as const;

/** Returns a step that presses the buttons with these text keys, in order. */
function pressButtons(...keys: string[]) {
  return async (page: Page, t: Translate) => {
    for (const key of keys)
      await page
        .getByRole('button', { name: t(key) })
        .last()
        .click();
  };
}

function scrollToHeading(key: string) {
  return (page: Page, t: Translate) =>
    page
      .getByRole('heading', { name: t(key), exact: true })
      .evaluate((heading) => heading.scrollIntoView());
}

async function selectDatesAndCourse(page: Page) {
  await page.getByRole('radio').nth(1).click();
  const days = page.locator('[data-testid^=day-]:not([aria-disabled=true])');
  await days.last().click();
}

export default [
  { name: 'list-empty', viewer: 'newcomer', path: '/bookings' },
  { name: 'list', viewer: 'diver', path: '/bookings' },
  { name: 'incoming', viewer: 'operator', path: '/bookings' },
  {
    name: 'guest-details',
    viewer: 'operator',
    path: `/bookings?selected=${SAMPLE_BOOKING_IDS.confirmed}`,
    prepare: (page) => page.getByTestId('booking-summary').waitFor(),
  },
  {
    name: 'shared-license',
    viewer: 'operator',
    path: BOOKING_PATH,
    prepare: scrollToHeading('bookings:sharing.operatorTitle'),
  },
  { name: 'pass', viewer: 'diver', path: BOOKING_PATH },
  {
    name: 'history',
    viewer: 'diver',
    path: BOOKING_PATH,
    prepare: scrollToHeading('bookings:sharing.guestTitle'),
  },
  { name: 'requested', viewer: 'diver', path: `/bookings/${SAMPLE_BOOKING_IDS.requested}` },
  { name: 'completed', viewer: 'diver', path: `/bookings/${SAMPLE_BOOKING_IDS.completed}` },
  { name: 'cancelled', viewer: 'diver', path: `/bookings/${SAMPLE_BOOKING_IDS.cancelled}` },
  { name: 'change', viewer: 'diver', path: `${BOOKING_PATH}/change` },
  { name: 'form', ...FORM, prepare: selectDatesAndCourse },
  { name: 'form-sharing', ...FORM, prepare: scrollToHeading('bookings:course.title') },
  { name: 'party-sheet', ...FORM, prepare: pressButtons('bookings:party.add') },
  { name: 'form-not-bookable', viewer: 'guest', path: `/resorts/${SAMPLE_RESORT_IDS.bomok}/book` },
  { name: 'desk', ...DESK },
  { name: 'desk-lower', ...DESK, prepare: scrollToHeading('desk:sections.awaiting') },
  { name: 'desk-no-show', ...DESK, prepare: scrollToHeading('desk:sections.cancelled') },
  { name: 'desk-empty', viewer: 'marco', path: `${EMPTY_RESORT_PATH}/desk` },
  { name: 'desk-search', ...DESK, prepare: (page) => page.getByRole('searchbox').fill('an') },
  {
    name: 'decline-sheet',
    ...DESK,
    prepare: (page, t) => page.getByLabel(`${t('bookings:actions.decline')}: 王浩然`).click(),
  },
  { name: 'scan-sheet', ...DESK, prepare: pressButtons('desk:checkIn.open') },
  {
    name: 'walk-in-sheet',
    ...DESK,
    prepare: (page, t) => page.getByLabel(t('desk:walkIn.open'), { exact: true }).click(),
  },
  { name: 'month-sheet', ...DESK, prepare: pressButtons('desk:month.title') },
  { name: 'weather-sheet', ...DESK, prepare: pressButtons('desk:tools', 'desk:weather.title') },
  { name: 'boat-dive', viewer: 'operator', path: `${RESORT_PATH}/boat-dive` },
  { name: 'boat-dive-empty', viewer: 'marco', path: `${EMPTY_RESORT_PATH}/boat-dive` },
  { name: 'manage', ...MANAGE },
  { name: 'manage-lower', ...MANAGE, prepare: scrollToHeading('resorts:courses.title') },
  { name: 'course-sheet', ...MANAGE, prepare: pressButtons('resorts:courses.add') },
  { name: 'edit-page', viewer: 'operator', path: `${RESORT_PATH}/edit` },
  { name: 'apply', viewer: 'haneul', path: '/resorts/apply' },
  { name: 'claim', viewer: 'newcomer', path: `/resorts/apply?resortId=${SAMPLE_RESORT_IDS.bomok}` },
] satisfies Scene[];
