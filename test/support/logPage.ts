import type { Locator, Page } from 'playwright-core';

export function getDiveCards(page: Page): Locator {
  return page.getByTestId('dive-card').filter({ visible: true });
}
