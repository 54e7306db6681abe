import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from './accountFixtures';
import { fillField, getButton } from './controls';

export async function signInWithPassword(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await getButton(page, 'Sign in').click();
}
