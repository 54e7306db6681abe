import type { Endpoint } from '@sumbi/core/contract/endpoint';
import type { Page } from 'playwright-core';

/** Shows the empty state of lists that the sample content fills for every member with the role. */
export async function reloadWithEmptyLists(page: Page, endpoints: Endpoint[]): Promise<void> {
  await page.route(
    (url) => endpoints.some(({ path }) => url.pathname === `/api${path}`),
    (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.reload();
}
