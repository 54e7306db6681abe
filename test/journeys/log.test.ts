import { offerDive } from '@sumbi/api/server/services/diveOffers/offerDive';
import { randomUUID } from 'node:crypto';
import { goOffline, goOnline, VIEWPORTS } from '../support/browser';
import { getButton, getField } from '../support/controls';
import { listServerDives, putTestDive } from '../support/diveFixtures';
import { expect, test } from '../support/journey';
import { getDiveCards } from '../support/logPage';
import { createTestImage } from '../support/mediaFixtures';
import { chooseLibraryFiles } from '../support/mediaGestures';

const PROFILE = {
  timeSec: [0, 600, 1500, 2700],
  depthM: [0, 18, 9, 0],
  tempC: [21, 17, 19, 21],
  pressureBar: null,
};

async function saveBasicDive(page) {
  await getField(page, 'Max depth').fill('18');
  await getField(page, 'Bottom time').fill('45');
  await getButton(page, 'Save').click();
}

test('acceptance 2: a dive saved offline is local, and synced after reconnecting', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const page = await openDevice('/log', { member, serviceWorkers: 'allow' });
  await goOffline(page);
  await getButton(page, 'Add a dive').click();
  await getButton(page, 'Add photos').click();
  await chooseLibraryFiles(page, {
    name: 'reef.jpg',
    mimeType: 'image/jpeg',
    buffer: await createTestImage(),
  });
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await saveBasicDive(page);
  await expect(getDiveCards(page)).toContainText(/Local.*18 m.*45 min/);

  await test.step('a cold start offline shows the dive', async () => {
    await expect(page).toHaveURL('/log');
    await page.reload();
    await expect(getDiveCards(page)).toContainText('Local');
  });

  await goOnline(page);
  await expect(getDiveCards(page)).toContainText('Synced');

  await test.step('a second device has the dive and its photo', async () => {
    await expect.poll(async () => (await listServerDives(member))[0].media).toHaveLength(1);
    const secondPage = await openDevice('/log', { member });
    await getDiveCards(secondPage).click();
    await expect(getButton(secondPage, 'Photo 1')).toBeVisible();
  });
});

test('acceptance 3: a depth of 400 m shows an error and Save stays disabled', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice('/dives/new', { member: await server.createMember() });
  await getField(page, 'Bottom time').fill('45');
  await getField(page, 'Max depth').fill('400');
  await expect(page.getByRole('alert')).toHaveText('The maximum is 330 m.');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('acceptance 5: the first dive at a site earns one stamp and the second none', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const listStamps = () =>
    server.db
      .selectFrom('stamps')
      .select(['kind', 'refId'])
      .where('userId', '=', member.id)
      .execute();
  const page = await openDevice('/dives/new', { member });
  await getButton(page, 'Choose a site').click();
  await page.getByRole('searchbox').fill('Munseom');
  await page.getByRole('dialog').getByRole('button', { name: 'Munseom' }).first().click();
  await saveBasicDive(page);
  await expect(getDiveCards(page)).toContainText('Synced');
  const [{ siteId }] = await listServerDives(member);
  expect(await listStamps()).toEqual([{ kind: 'site_visit', refId: siteId }]);

  await page.goto(`/dives/new?siteId=${siteId}`);
  await saveBasicDive(page);
  await expect(getDiveCards(page)).toContainText([/Munseom.*Synced/, /Munseom.*Synced/]);
  expect(await listStamps()).toHaveLength(1);
});

test('acceptance 12: a tablet shows a side rail, and list and detail side by side', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  await putTestDive(member, { placeName: 'House reef' });
  const page = await openDevice('/log', { member, viewport: VIEWPORTS.tablet });
  await getDiveCards(page).click();
  const detailPane = page.getByTestId('detail-pane');
  await expect(detailPane.getByRole('heading', { name: 'House reef' })).toBeVisible();

  const rail = await page.getByLabel('Main menu').boundingBox();
  const list = await page.getByTestId('list-pane').boundingBox();
  const detail = await detailPane.boundingBox();
  expect(rail.height).toBeGreaterThan(rail.width);
  expect(list.x).toBeGreaterThanOrEqual(rail.x + rail.width);
  expect(detail).toMatchObject({ x: expect.closeTo(list.x + list.width), y: list.y });
});

test('a conflict shows both versions and keeps the edits of both devices', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const dive = await putTestDive(member);
  const page = await openDevice(`/dives/${dive.id}/edit`, { member });
  await getField(page, 'Notes').fill('Octopus');
  await putTestDive(member, { ...dive, buddyName: 'Haneul' });
  await getButton(page, 'Save').click();
  await expect(getDiveCards(page)).toContainText('Conflict');

  await getButton(page, 'Resolve').click();
  await expect(page.getByRole('radio', { checked: true })).toContainText(['Haneul', 'Octopus']);
  await getButton(page, 'Keep what’s selected').click();
  await expect(getDiveCards(page)).toContainText('Synced');
  expect(await listServerDives(member)).toMatchObject([{ notes: 'Octopus', buddyName: 'Haneul' }]);
});

test('a draft survives a restart', async ({ server, openDevice }) => {
  const page = await openDevice('/dives/new', { member: await server.createMember() });
  await getField(page, 'Max depth').fill('21,5');
  await page.reload();
  await expect(getField(page, 'Max depth')).toHaveValue('21,5');
});

test('"Next dive" carries over the site, the buddy and the gas', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const carriedFields = {
    placeName: 'House reef',
    buddyName: 'Haneul',
    tanks: [{ o2Percent: 32 }],
  };
  const dive = await putTestDive(member, carriedFields);
  const page = await openDevice(`/dives/${dive.id}`, { member });
  await getButton(page, 'Next dive').click();
  await saveBasicDive(page);
  await expect(getDiveCards(page)).toContainText(['Synced', 'Synced']);
  expect(await listServerDives(member)).toMatchObject([carriedFields, carriedFields]);
});

test('dragging across the profile reads the sample under the pointer', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const dive = await putTestDive(member, { profile: PROFILE });
  const page = await openDevice(`/dives/${dive.id}`, { member });
  const chart = page.getByRole('slider', { name: 'Depth profile' });
  await expect(chart).toHaveAttribute('aria-valuetext', '10:00, 18 m, 17 °C');
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height / 2, { steps: 4 });
  await expect(chart).toHaveAttribute('aria-valuetext', '25:00, 9 m, 19 °C');
});

test('a tagged buddy adds the dive with one tap', async ({ server, openDevice }) => {
  const sender = await server.createMember();
  const buddy = await server.createMember();
  const senderPage = await openDevice('/dives/new', { member: sender });
  await getField(senderPage, 'Notes').fill('Private');
  await getButton(senderPage, 'Tag a member').click();
  await senderPage.getByRole('searchbox').fill(buddy.handle);
  await senderPage.getByRole('dialog').getByRole('button', { name: buddy.handle }).click();
  await saveBasicDive(senderPage);
  await expect(getDiveCards(senderPage)).toContainText('Synced');

  const buddyPage = await openDevice('/dives/offers', { member: buddy });
  await getButton(buddyPage, 'Add to my log').click();
  await expect
    .poll(() => listServerDives(buddy))
    .toMatchObject([{ maxDepthM: 18, buddyUserId: sender.id, notes: '' }]);
});

test("a resort's offer without depth or time opens the editor, and saving accepts it", async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const facts = { date: '2026-03-01', placeName: 'House reef', resortName: 'Blue Dive' };
  await offerDive(server.db, {
    recipientId: member.id,
    senderId: null,
    sourceId: randomUUID(),
    facts,
  });
  const page = await openDevice('/dives/offers', { member });
  await getButton(page, 'Add to my log').click();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await saveBasicDive(page);
  await expect(page.getByRole('heading', { name: 'No shared dives' })).toBeVisible();
  await expect
    .poll(() => listServerDives(member))
    .toMatchObject([{ ...facts, maxDepthM: 18, bottomMin: 45 }]);
});
