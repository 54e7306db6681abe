import { createPasswordMember } from '../support/accountFixtures';
import { signInWithPassword } from '../support/accountSteps';
import { fillField, getButton } from '../support/controls';
import { expect, test } from '../support/journey';
import { openTestThread, sendTestMessage } from '../support/messageFixtures';
import { waitForPersistedQuery } from '../support/queryCache';

const PRIVATE_TEXT = 'The key is under the mat';

async function signOut(page) {
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, /^Sign in/)).toBeVisible();
}

test('signing out clears the screen of a second tab and the stored cache', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const sender = await server.createMember();
  await sendTestMessage(sender, await openTestThread(sender, member), PRIVATE_TEXT);
  const page = await openDevice('/messages', { member });
  await expect(page.getByText(PRIVATE_TEXT)).toBeVisible();
  await waitForPersistedQuery(page, PRIVATE_TEXT);

  await signOut(await page.context().newPage());
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await page.content()).not.toContain(PRIVATE_TEXT);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(PRIVATE_TEXT);
});

test('the next account on a device does not see a dive draft', async ({ server, openDevice }) => {
  const nextMember = await createPasswordMember(server);
  const page = await openDevice('/dives/new', { member: await server.createMember() });
  await fillField(page, 'Notes', PRIVATE_TEXT);
  await page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), PRIVATE_TEXT);
  await signOut(page);

  await page.goto('/dives/new');
  await getButton(page, 'Sign in').click();
  await signInWithPassword(page, nextMember.email);
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('');
});

test('a dive that storage refuses stays in the form and is saved by a retry', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice('/dives/new', { member: await server.createMember() });
  await fillField(page, 'Max depth', '18');
  await fillField(page, 'Bottom time', '45');
  const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Free up some space')).toBeVisible();

  await page.evaluate((put) => void (IDBObjectStore.prototype.put = put), originalPut);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('dive-card')).toContainText(/18 m.*45 min/);
});

test('a sheet takes the keyboard focus, and Escape returns it', async ({ openDevice }) => {
  const page = await openDevice('/guides');
  await getButton(page, 'Menu').press('Enter');
  await page.keyboard.press('Tab');
  await expect(getButton(page.getByRole('dialog'), 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Menu')).toBeFocused();
});

test("the browser's Back button leaves no sheet over the previous tab", async ({ openDevice }) => {
  const page = await openDevice('/guides');
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page).toHaveURL('/log');
  await getButton(page, 'Menu').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Guides', exact: true })).toBeVisible();
});

test('Space activates a tab', async ({ openDevice }) => {
  const page = await openDevice('/guides');
  await page.getByTestId('bottom-menu').getByRole('tab', { name: 'Log' }).press('Space');
  await expect(page).toHaveURL('/log');
});
