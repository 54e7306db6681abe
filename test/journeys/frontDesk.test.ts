import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { readFile } from 'node:fs/promises';
import { createBookingScenario, insertBooking } from '../support/bookingFixtures';
import { pressCalendarDay } from '../support/bookingPages';
import { goOffline, VIEWPORTS } from '../support/browser';
import { pressButton } from '../support/controls';
import { chooseFieldPhoto } from '../support/filePicker';
import { expect, test } from '../support/journey';
import { insertResort } from '../support/placeFixtures';
import { waitForPersistedQuery } from '../support/queryCache';

const GUEST_NAMES = Array.from(
  { length: 25 },
  (_, index) => `Guest ${String(index + 1).padStart(2, '0')}`,
);

test('a front desk runs a morning of 25 guests on a tablet', async ({ server, openDevice }) => {
  const { resortId, operator, getDate } = await createBookingScenario(server, {
    dailyCapacity: 30,
  });
  for (const displayName of GUEST_NAMES) {
    const { id: userId } = await server.createMember({ displayName });
    await insertBooking(server.db, { resortId, userId, state: 'confirmed', startDate: getDate(0) });
  }
  const page = await openDevice(`/resorts/${resortId}/desk`, {
    member: operator,
    viewport: VIEWPORTS.tablet,
    serviceWorkers: 'allow',
  });
  const headCount = page.getByTestId('head-count');
  const dialog = page.getByRole('dialog');
  await expect(headCount).toContainText('25 of 30 booked');

  await test.step('check in 20 guests with one tap each', async () => {
    for (const name of GUEST_NAMES.slice(0, 20)) {
      await pressButton(page, `Check in: ${name}`);
      await expect(page.getByTestId('section-here')).toContainText(name);
    }
    await expect(headCount).toContainText('20 checked in');
  });

  await test.step('undo a mistaken check-in', async () => {
    await page.getByRole('searchbox').fill('guest 20');
    await expect(page.getByTestId('guest-row')).toHaveCount(1);
    await pressButton(page, 'Options for Guest 20');
    await pressButton(dialog, 'Undo check-in');
    await pressButton(page, 'Clear Search');
    await expect(headCount).toContainText('19 checked in');
  });

  await test.step('add a walk-in', async () => {
    await pressButton(page, 'Walk-in');
    await dialog.getByLabel('Guest’s name').fill('=Luca');
    await pressButton(dialog, 'Increase Divers');
    await pressButton(dialog, 'Check in');
    await expect(headCount).toContainText('27 of 30 booked');
  });

  await test.step('mark two no-shows', async () => {
    for (const name of ['Guest 24', 'Guest 25']) {
      await pressButton(page, `Options for ${name}`);
      await pressButton(dialog, 'Mark as no-show');
      await pressButton(
        page.getByRole('dialog', { name: 'Cancel as a no-show?' }),
        'Mark as no-show',
      );
      await expect(page.getByTestId('section-cancelled')).toContainText(name);
    }
    await expect(headCount).toContainText('25 of 30 booked');
  });

  await test.step('check in a no-show who arrives late', async () => {
    await pressButton(page, 'Undo no-show: Guest 24');
    await pressButton(page, 'Check in: Guest 24');
    await expect(page.getByTestId('section-here')).toContainText('Guest 24');
    await expect(headCount).toContainText('26 of 30 booked');
  });

  await test.step('cancel all but two bookings for weather, and close the day', async () => {
    await pressButton(page, 'Desk tools');
    await pressButton(dialog, 'Cancel for weather');
    await dialog.getByLabel('Note to the guest').fill('Swell warning');
    await dialog.getByRole('switch', { name: 'Close this day to new bookings' }).click();
    await dialog.getByRole('checkbox', { name: '=Luca' }).click();
    await dialog.getByRole('checkbox', { name: 'Guest 19' }).click();
    await pressButton(dialog, 'Cancel 23 bookings');
    await expect(headCount).toContainText(/^3 of 30 booked/);
    await expect(headCount).toContainText('Closed for new bookings');
  });

  await test.step('read the board offline after a restart', async () => {
    await waitForPersistedQuery(page, 'Swell warning');
    await goOffline(page);
    await page.reload();
    await expect(headCount).toContainText('3 checked in');
    await expect(page.getByRole('button', { name: 'Scan pass' })).toBeDisabled();
  });

  await test.step('export and print the manifest offline', async () => {
    const download = page.waitForEvent('download');
    await pressButton(page, 'Desk tools');
    await pressButton(dialog, 'Export manifest as CSV');
    const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
    expect(lines).toHaveLength(3);
    expect(lines[1]).toContain(`"'=Luca"`);

    await pressButton(page, 'Desk tools');
    await pressButton(dialog, 'Print manifest');
    await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', /<td>Guest 19<\/td>/);
  });
});

test('a member claims a resort and sets it up', async ({ server, openDevice }) => {
  const resortId = await insertResort(server.db, [], { name: 'Claimed Cove Divers' });
  const owner = await server.createMember();
  const page = await openDevice(`/resorts/apply?resortId=${resortId}`, { member: owner });
  const dialog = page.getByRole('dialog');

  await test.step('apply and be approved', async () => {
    await page.getByLabel('How can we confirm that you run it?').fill('Permit 42');
    await pressButton(page, 'Send application');
    await expect(page.getByText('Application sent')).toBeVisible();
    const queue = await openDevice('/moderation', {
      member: await server.createMember({ isModerator: true }),
    });
    await queue.getByRole('tab', { name: 'Resorts' }).click();
    await pressButton(queue, 'Approve');
    await pressButton(queue.getByRole('dialog', { name: 'Claimed Cove Divers' }), 'Approve');
    await expect(queue.getByText('No applications to review')).toBeVisible();
  });

  await test.step('set the capacity and a course', async () => {
    await page.goto(`/resorts/${resortId}/manage`);
    await page.getByRole('button', { name: 'Daily capacity' }).click();
    await dialog.getByLabel('Divers per day').fill('12');
    await pressButton(dialog, 'Save');
    await pressButton(page, 'Add a course');
    await dialog.getByLabel('Course name').fill('Nitrox');
    await dialog.getByLabel('Agency').fill('SSI');
    await dialog.getByLabel('Price per diver').fill('149.50');
    await pressButton(dialog, 'Save');
    await expect(page.getByText('SSI · $149.50')).toBeVisible();
  });

  await test.step('add a staff member', async () => {
    await server.createMember({ displayName: 'Sora Kim', handle: 'cove_clerk' });
    await pressButton(page, 'Add staff');
    await dialog.getByRole('searchbox').fill('cove_clerk');
    await dialog.getByRole('button', { name: 'Sora Kim' }).click();
    await pressButton(dialog, 'Add');
    await expect(page.getByLabel('Remove Sora Kim from the staff')).toBeVisible();
  });

  await test.step('edit the page', async () => {
    await page.getByRole('button', { name: 'Edit the resort’s page' }).click();
    await page.getByRole('textbox', { name: 'Description' }).fill('Small groups.');
    await page.getByRole('checkbox', { name: 'Nitrox' }).click();
    await chooseFieldPhoto(page);
    await expect(page.getByLabel('Remove photo 1')).toBeVisible();
    await page.getByRole('button', { name: 'Location: 33.2400°N 126.5600°E' }).click();
    await dialog.locator('.leaflet-container').press('ArrowRight');
    await expect(dialog).not.toContainText('126.5600°E');
    await pressButton(dialog, 'Use this position');
    await pressButton(page, 'Save');
    await expect(page.getByText('Resort page saved')).toBeVisible();
  });

  const resort = await server.guest.call(placeEndpoints.getResort, { params: { id: resortId } });
  expect(resort.lng).toBeGreaterThan(126.56);
  expect(resort).toMatchObject({
    photos: [{ kind: 'image', width: 320 }],
    isBookable: true,
    dailyCapacity: 12,
    description: 'Small groups.',
    services: ['nitrox'],
    courses: [{ name: 'Nitrox', priceMinor: 14_950, currency: 'USD' }],
  });
});

test("a day that the operator closes shows as closed in the diver's calendar", async ({
  server,
  openDevice,
}) => {
  const { resortId, diver, operator, getDate } = await createBookingScenario(server);
  const desk = await openDevice(`/resorts/${resortId}/manage`, { member: operator });
  await expect(await pressCalendarDay(desk, getDate(1), getDate(0))).toContainText('Closed');

  const phone = await openDevice(`/resorts/${resortId}/book`, { member: diver });

  await expect(await pressCalendarDay(phone, getDate(1), getDate(0))).toContainText('Closed');
  await expect(phone.getByRole('alert')).toContainText('The resort is closed');
});
