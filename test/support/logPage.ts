import type { Locator, Page } from 'playwright-core';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getDiveCards(page: Page): Locator {
  return page.getByTestId('dive-card').filter({ visible: true });
}
