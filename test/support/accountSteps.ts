import type { Locator, Page } from '@playwright/test';
import { TEST_PASSWORD } from './accountFixtures';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the document, so only the visible field is filled. */
export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function signInWithPassword(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await getButton(page, 'Sign in').click();
}
