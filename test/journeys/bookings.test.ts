import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { formatPassCode } from '@sumbi/core/bookings/pass';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { createBookingScenario } from '../support/bookingFixtures';
import { pressCalendarDay, showImageToCamera } from '../support/bookingPages';
import { goOffline, VIEWPORTS } from '../support/browser';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/journey';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { waitForPersistedQuery } from '../support/queryCache';

test('acceptance 6: a confirmed booking shows as confirmed, with a notification', async ({
  server,
  openDevice,
}) => {
  const { diver, operator, requestBooking } = await createBookingScenario(server);
  await requestBooking();
  const phone = await openDevice('/bookings', { member: diver });
  await expect(phone.getByTestId('booking-card')).toContainText('Requested');
  const desk = await openDevice('/bookings', { member: operator });

  await pressButton(desk, 'Confirm: Mina Park');

  await expect(phone.getByTestId('booking-card')).toContainText('Confirmed');
  await pressButton(phone, 'Notifications, 1 unread');
  await expect(phone.getByText('Test Divers confirmed your booking.')).toBeVisible();
});

test('acceptance 7: check-in is disabled until the start date', async ({ server, openDevice }) => {
  const { operator, createConfirmedBooking } = await createBookingScenario(server);
  await createConfirmedBooking();
  const page = await openDevice('/bookings', { member: operator });
  const checkInButton = page.getByRole('button', { name: 'Check in: Mina Park' });
  await expect(checkInButton).toBeDisabled();
  await expect(page.getByText(/Check-in opens on .+, resort time/)).toBeVisible();

  server.clock.advanceBy(DAY_MS);
  await page.reload();

  await expect(checkInButton).toBeEnabled();
});

test('a diver and an operator go from the request to the review', async ({
  server,
  openDevice,
}) => {
  const { resortId, diver, operator, getDate } = await createBookingScenario(server);
  const desk = await openDevice(`/resorts/${resortId}/desk`, {
    member: operator,
    viewport: VIEWPORTS.tablet,
  });
  const phone = await openDevice(`/resorts/${resortId}/book`, { member: diver });
  const listPosts = async () =>
    (await diver.call(postEndpoints.listPosts, { query: { authorId: diver.id } })).items;

  await test.step('request', async () => {
    await pressCalendarDay(phone, getDate(0), getDate(0));
    await pressButton(phone, 'Add name and rentals');
    await phone
      .getByRole('radiogroup', { name: 'BCD rental' })
      .getByRole('radio', { name: 'M' })
      .click();
    await pressButton(phone, 'Done');
    await pressButton(phone, 'Send request');
    await expect(phone.getByTestId('booking-summary')).toContainText('Requested');
  });
  const bookingUrl = phone.url();

  await test.step('confirm', async () => {
    await expect(desk.getByTestId('section-awaiting')).toContainText('Rentals for 1');
    await pressButton(desk, 'Confirm: Mina Park');
    await expect(phone.getByTestId('booking-summary')).toContainText('Confirmed');
  });

  await test.step('check in by code', async () => {
    await pressButton(desk, 'Scan pass');
    // A hand scanner types each code and presses Enter. No pass code contains 0.
    await desk.getByLabel('Pass code').pressSequentially('000000\n');
    await expect(desk.getByRole('dialog')).toContainText('000-000 · No active booking');
    await desk.keyboard.type(`${await phone.getByTestId('pass-code').innerText()}\n`);
    await expect(desk.getByRole('dialog')).toContainText('Mina Park is checked in');
    await expect(desk.getByRole('dialog')).toContainText('BCD M');
    await pressButton(desk, 'Close');
    await expect(phone.getByTestId('booking-summary')).toContainText('Checked in');
  });

  await test.step('stamp', async () => {
    await phone.goto('/stamps');
    await expect(phone.getByLabel(/Test Divers.*earned on/)).toBeVisible();
  });

  await test.step('boat dive', async () => {
    await pressButton(desk, 'Record a boat dive');
    const values = {
      'Dive site': 'House Reef',
      'Entry time': '09:30',
      'Water temp': '21,5',
      'Max depth': '18',
      'Bottom time': '45',
    };
    for (const [label, value] of Object.entries(values)) await desk.getByLabel(label).fill(value);
    await pressButton(desk, 'Offer to guests');
    await expect(desk.getByText('09:30 · House Reef')).toBeVisible();
  });

  await test.step('log and share', async () => {
    await phone.goto('/dives/offers');
    await pressButton(phone, 'Add to my log');
    await pressButton(phone, 'View');
    await pressButton(phone, 'Dive options');
    await phone.getByRole('button', { name: 'Share to feed' }).click();
    await phone.getByRole('textbox', { name: 'Text' }).fill('Soft coral everywhere.');
    await pressButton(phone, 'Post');
    await expect.poll(listPosts).toMatchObject([{ diveFacts: { maxDepthM: 18, bottomMin: 45 } }]);
    await expect(phone.getByTestId('post-card').first()).toBeVisible();
  });

  await test.step('review', async () => {
    await phone.goto(bookingUrl);
    await pressButton(phone, 'Write a review');
    await phone.getByLabel('5 stars').click();
    await pressButton(phone, 'Post');
    await expect
      .poll(listPosts)
      .toContainEqual(expect.objectContaining({ type: 'review', resortId, rating: 5 }));
  });
});

test('a pass opens offline and the desk scans it without contacting another host', async ({
  server,
  openDevice,
}) => {
  const { resortId, diver, operator, getDate, createConfirmedBooking } =
    await createBookingScenario(server);
  const { id, code } = await createConfirmedBooking({ startDate: getDate(0) });
  const phone = await openDevice('/log', {
    member: diver,
    serviceWorkers: 'allow',
    colorScheme: 'dark',
  });
  await waitForPersistedQuery(phone, id);
  await goOffline(phone);

  await phone.goto('/bookings');
  await phone.getByTestId('booking-card').click();
  await expect(phone.getByTestId('pass-code')).toHaveText(formatPassCode(code));

  const desk = await openDevice(`/resorts/${resortId}/desk`, { member: operator });
  const requestOrigins = new Set<string>();
  desk.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await showImageToCamera(
    desk,
    await phone.getByRole('img', { name: 'QR code of the pass' }).screenshot(),
  );
  await pressButton(desk, 'Scan pass');

  await expect(desk.getByRole('dialog')).toContainText('Mina Park is checked in');
  expect([...requestOrigins]).toEqual([server.origin]);
});

test('a request whose response was lost is not doubled after a restart', async ({
  server,
  openDevice,
}) => {
  const { resortId, diver, getDate } = await createBookingScenario(server);
  const page = await openDevice(`/resorts/${resortId}/book`, { member: diver });
  await page.route('**/api/bookings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pressCalendarDay(page, getDate(1), getDate(0));
  await pressButton(page, 'Send request');
  await expect(page.getByText('Can’t reach Sumbi')).toBeVisible();

  await page.reload();
  await pressCalendarDay(page, getDate(1), getDate(0));
  await pressButton(page, 'Send request');

  await expect(page.getByTestId('booking-summary')).toContainText('Requested');
  expect((await diver.call(bookingEndpoints.listBookings, { query: {} })).items).toHaveLength(1);
});

test('a diver changes the party, messages the resort and cancels', async ({
  server,
  openDevice,
}) => {
  const { diver, operator, createConfirmedBooking } = await createBookingScenario(server);
  const { id } = await createConfirmedBooking();
  const desk = await openDevice('/bookings', { member: operator });
  const phone = await openDevice(`/bookings/${id}`, { member: diver });
  const summary = phone.getByTestId('booking-summary');

  await pressButton(phone, 'Change dates or party');
  await pressButton(phone, 'Increase Divers');
  await pressButton(phone, 'Ask the resort');
  await expect(summary).toContainText('Change requested');
  await pressButton(desk, 'Accept: Mina Park');
  await expect(summary).not.toContainText('Change requested');
  await expect(summary).toContainText('2 divers');

  await pressButton(phone, 'Message the resort');
  await expect(phone).toHaveURL(/\/threads\//);
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Cancel booking');
  await pressButton(phone.getByRole('dialog'), 'Cancel booking');
  await expect(summary).toContainText('Cancelled by the guest');
  await expect(desk.getByText('No upcoming guests')).toBeVisible();
});
