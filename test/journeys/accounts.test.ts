import type { Page } from '@playwright/test';
import { endSessions } from '@sumbi/api/server/services/accounts/sessions';
import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import {
  createPasswordMember,
  createTestEmail,
  findAccountMail,
  TEST_PASSWORD,
} from '../support/accountFixtures';
import { signInWithPassword } from '../support/accountSteps';
import { fillField, getButton } from '../support/controls';
import { expect, test } from '../support/journey';
import { createTestPost } from '../support/postFixtures';
import type { TestServer } from '../support/testServer';

async function waitForMail(server: TestServer, email: string) {
  await expect.poll(() => findAccountMail(server.inbox, email)).toBeDefined();
  return findAccountMail(server.inbox, email)!;
}

async function completeProfileSetup(page: Page) {
  await fillField(page, 'Display name', 'Mina Park');
  await fillField(page, 'Handle', `mina_${crypto.randomUUID().slice(0, 8)}`);
  await page.getByRole('radio', { name: 'Open Water' }).click();
  await getButton(page, 'Start diving').click();
}

test('acceptance 1: a new member sees an empty log and the default menu', async ({
  openDevice,
}) => {
  const page = await openDevice('/');
  const menuTabs = page.getByTestId('bottom-menu').getByRole('tab');
  await page.getByRole('tab', { name: 'Log', exact: true }).click();
  await getButton(page, 'Sign in').last().click();
  await page.getByRole('tab', { name: 'Create account' }).click();
  await fillField(page, 'E-mail', createTestEmail());
  await fillField(page, 'Password', TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await completeProfileSetup(page);

  await expect(page.getByRole('heading', { name: 'Add your first dive' })).toBeVisible();
  await expect(menuTabs).toContainText(['Feed', 'Map', 'Log', 'Guides', 'Profile']);
  await expect(menuTabs).toHaveCount(5);
});

test('the like of a guest is applied after they join with a mailed code', async ({
  server,
  openDevice,
}) => {
  const post = await createTestPost(await server.createMember());
  const email = createTestEmail();
  const page = await openDevice(`/posts/${post.id}`);
  await getButton(page, /^Like/).click();
  await fillField(page, 'E-mail', email);
  await getButton(page, 'E-mail me a link').click();
  await fillField(page, '6-digit code', (await waitForMail(server, email)).code);
  await getButton(page, 'Continue').click();
  await completeProfileSetup(page);

  await expect(getButton(page, /^Unlike/)).toBeVisible();
  await expect(page).toHaveURL(`/posts/${post.id}`);
});

test('a guest who asked for Compose arrives there after signing in', async ({
  server,
  openDevice,
}) => {
  const { email } = await createPasswordMember(server);
  const page = await openDevice('/feed');
  await getButton(page, 'New post').last().click();
  await signInWithPassword(page, email);

  await expect(getButton(page, 'Add photos or videos')).toBeVisible();
  await expect(page).toHaveURL('/compose');
});

test('the owner of a mistyped address takes it, and the other account adds another', async ({
  server,
  openDevice,
}) => {
  const member = await createPasswordMember(server, { emailConfirmedAt: null });
  await member.call(accountEndpoints.requestEmailConfirmation, { body: {} });
  const ownerPage = await openDevice((await waitForMail(server, member.email)).link);
  await getButton(ownerPage, 'Start a new account').click();
  await getButton(ownerPage, 'Create account').click();
  await completeProfileSetup(ownerPage);
  await expect(ownerPage).toHaveURL('/feed');

  const newEmail = createTestEmail();
  const page = await openDevice('/settings', { member });
  await getButton(page.getByRole('dialog'), 'Add address').click();
  await fillField(page, 'New e-mail', newEmail);
  await fillField(page, 'Password', TEST_PASSWORD);
  await getButton(page, 'Add address').click();
  await fillField(page, '6-digit code', (await waitForMail(server, newEmail)).code);
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
});

test('an ended session leads to Sign-in, where the member resets the password', async ({
  server,
  openDevice,
}) => {
  const member = await createPasswordMember(server);
  const page = await openDevice('/settings', { member });
  await endSessions(server.db, member.id);
  await expect(page.getByText('You were signed out.')).toBeVisible();

  await fillField(page, 'E-mail', member.email);
  await getButton(page, 'Forgot your password?').click();
  await page.goto((await waitForMail(server, member.email)).link);
  await fillField(page, 'New password', 'a different passphrase');
  await getButton(page, 'Save password').click();
  await page.getByRole('tab', { name: 'Log', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Add your first dive' })).toBeVisible();
});
