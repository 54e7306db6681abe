import type { SampleContext } from '@sumbi/dev/sample/loadSampleContent';
import type { Page } from 'playwright-core';
import { issueChallenge } from '@sumbi/api/server/services/accounts/mailChallenges';
import { createTestEmail, TEST_PASSWORD } from '../../support/accountFixtures';
import type { Scene, Translate } from '../scene';

async function submitSignUp(
  page: Page,
  t: Translate,
  email: string,
  password: string,
): Promise<void> {
  await page.getByRole('tab', { name: t('accounts:signUp.action') }).click();
  await page.getByLabel(t('accounts:fields.email'), { exact: true }).fill(email);
  await page.getByLabel(t('accounts:fields.password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: t('accounts:signUp.action') }).click();
}

async function createUnconfirmedAccountLink({ context }: SampleContext): Promise<string> {
  const email = createTestEmail();
  await context.db.insertInto('users').values({ email }).execute();
  return `/auth/verify?token=${(await issueChallenge(context, email, 'sign_in')).token}`;
}

export default [
  { name: 'sign-in', viewer: 'guest', path: '/auth/sign-in' },
  {
    name: 'sign-up-errors',
    viewer: 'guest',
    path: '/auth/sign-in',
    prepare: (page, t) => submitSignUp(page, t, 'mina@', 'short'),
  },
  {
    name: 'profile-setup',
    viewer: 'guest',
    path: '/auth/sign-in',
    async prepare(page, t) {
      await submitSignUp(page, t, createTestEmail(), TEST_PASSWORD);
      await page.getByLabel(t('accounts:setup.handle')).waitFor();
    },
  },
  { name: 'mail-code', viewer: 'guest', path: '/auth/verify?email=mina@example.com' },
  { name: 'reset-password', viewer: 'guest', path: '/auth/reset-password?email=mina@example.com' },
  { name: 'expired-link', viewer: 'guest', path: '/auth/verify?token=expired' },
  { name: 'open-app', viewer: 'guest', path: '/auth/verify?token=unused&client=app' },
  { name: 'unconfirmed-address', viewer: 'guest', path: createUnconfirmedAccountLink },
  { name: 'email', viewer: 'diver', path: '/settings/email' },
  { name: 'password', viewer: 'diver', path: '/settings/password' },
] satisfies Scene[];
