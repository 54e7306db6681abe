import type { Thread } from '@sumbi/core/messages/endpoints';
import type { Store } from './store';

/** Returns the member's side of each thread that they may read, empty ones included. */
export function listThreads(store: Store, viewerId: string): Thread[] {
  return store.threads.flatMap(({ id, readSequences, messages }) => {
    const readSequence = readSequences.get(viewerId);
    const peerId = [...readSequences.keys()].find((memberId) => memberId !== viewerId)!;
    if (readSequence === undefined || store.isBlockedBetween(viewerId, peerId)) return [];
    return {
      id,
      peer: store.getMemberSummary(peerId),
      booking: null,
      lastMessage: messages[0] ?? null,
      unreadCount: messages.length - readSequence,
    };
  });
}
