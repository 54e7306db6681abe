import type { Page } from '../contract/paging';
import type { Message } from './endpoints';

/** The loaded messages of a thread, newest first, with the cursor of the earlier ones. */
export type MessageHistory = Page<Message>;

/** Adds `messages` in order. One that is already present is replaced. */
export function addMessages(history: MessageHistory, messages: Message[]): MessageHistory {
  const messagesById = new Map([...history.items, ...messages].map((item) => [item.id, item]));
  const items = [...messagesById.values()].sort((left, right) => right.sequence - left.sequence);
  return { ...history, items };
}

/**
 * Joins the newest page to the loaded history. If more than a page was missed, the history starts
 * again from that page, so that it never has a gap.
 */
export function mergeNewestPage(
  history: MessageHistory | undefined,
  newestPage: Page<Message>,
): MessageHistory {
  const oldestFetchedId = newestPage.items.at(-1)?.id;
  const overlapsHistory = history?.items.some((message) => message.id === oldestFetchedId);
  return history && overlapsHistory ? addMessages(history, newestPage.items) : newestPage;
}

/** Appends the page that was fetched with `cursor`, unless the history has since started again. */
export function appendEarlierPage(
  history: MessageHistory,
  cursor: string,
  earlierPage: Page<Message>,
): MessageHistory {
  if (history.nextCursor !== cursor) return history;
  return { ...addMessages(history, earlierPage.items), nextCursor: earlierPage.nextCursor };
}
