import type { Page } from '@sumbi/core/contract/paging';

/** Reads a whole list that the app keeps on the device. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await fetchPage(undefined);
  let { items } = page;
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    items = items.concat(page.items);
  }
  return items;
}
