import type { Page } from 'playwright-core';

/** Waits until the app has written a server response that contains `text` to the device. */
export async function waitForPersistedQuery(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expected) => localStorage.getItem('sumbi.queryCache')?.includes(expected),
    text,
  );
}
