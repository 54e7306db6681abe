import { readFile } from 'node:fs/promises';
import { goOffline, goOnline } from '../support/browser';
import { expect, test } from '../support/journey';
import { chooseLogFiles, readLogContent } from '../support/logFileFixtures';

function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function importJejuLog(page) {
  await chooseLogFiles(page, 'Choose files', ['jeju.ssrf']);
  await clickButton(page, 'Import 3 dives');
  await clickButton(page, 'Open my log');
}

async function openLogOption(page, name) {
  await clickButton(page, 'Log options');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function expectProfileOfDive598(page) {
  const card = page.getByTestId('dive-card').filter({ hasText: '#598' });
  await expect(card).toContainText('09:30');
  await card.click();
  await expect(page.getByRole('slider', { name: 'Depth profile' })).toBeVisible();
  await clickButton(page, 'Back');
}

test('a log imported offline can be undone, reaches a second device and is exported', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const phone = await openDevice('/log', {
    member,
    serviceWorkers: 'allow',
    timezoneId: 'Asia/Seoul',
  });
  await goOffline(phone);
  await clickButton(phone, 'Import dives');
  await importJejuLog(phone);
  await expect(phone.getByTestId('dive-card')).toContainText(['Local', 'Local', 'Local']);
  await expectProfileOfDive598(phone);

  await openLogOption(phone, 'Import dives');
  await clickButton(phone, 'Undo import');
  await clickButton(phone.getByRole('dialog'), 'Undo import');
  await expect(phone.getByText('The import was undone.')).toBeVisible();
  await phone.goto('/log');
  await expect(phone.getByRole('heading', { name: 'Add your first dive' })).toBeVisible();

  await clickButton(phone, 'Import dives');
  await importJejuLog(phone);
  const numberingSync = phone.waitForResponse(
    (response) => response.request().method() === 'PATCH' && response.url().endsWith('/me'),
  );
  await goOnline(phone);
  await expect(phone.getByTestId('dive-card')).toContainText(['Synced', 'Synced', 'Synced']);
  await numberingSync;

  const secondPhone = await openDevice('/log', { member, timezoneId: 'America/Los_Angeles' });
  await expect(secondPhone.getByTestId('dive-card')).toHaveText([/#600/, /#599/, /#598/]);
  await expectProfileOfDive598(secondPhone);

  await openLogOption(secondPhone, 'Export dives');
  const download = secondPhone.waitForEvent('download');
  await secondPhone.getByRole('button', { name: /^UDDF/ }).click();
  const { dives } = await readLogContent(await readFile(await (await download).path()));
  expect(dives.map(({ diveNo, profile }) => [diveNo, profile?.timeSec.length])).toEqual([
    [598, 6],
    [599, undefined],
    [600, 3],
  ]);
});

test('an untidy sheet is imported after a date question, a reassigned column and a repair', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice('/dives/import', { member: await server.createMember() });
  await chooseLogFiles(page, 'Choose files', ['untidy-sheet.csv', 'korean-excel.csv']);
  await page.getByRole('radio', { name: 'Feb 1, 2024' }).click();

  await page.getByRole('button', { name: 'Columns and units' }).first().click();
  await page.getByRole('button', { name: /^Where/ }).click();
  await page.getByRole('radio', { name: 'Dive site' }).click();
  await clickButton(page, 'Apply');

  await expect(page.getByText('Max depth: The maximum is 330 m.')).toBeVisible();
  await clickButton(page, 'Repair');
  await page.getByRole('textbox', { name: 'Max depth' }).fill('40');
  await clickButton(page, 'Apply');
  await clickButton(page, 'Import 3 dives');
  await clickButton(page, 'Open my log');
  await expect(page.getByTestId('dive-card')).toHaveText([
    /문섬/,
    /German Channel.*40 m/,
    /Blue Corner.*Feb 1, 2024/,
  ]);
});
