import { messageEndpoints } from '@sumbi/core/messages/endpoints';
import { randomUUID } from 'node:crypto';
import { handleEndpoint, takePage } from '../route';
import {
  findById,
  getById,
  getTimestamp,
  saveItem,
  type Account,
  type Store,
  type StoredThread,
} from '../store';
import { listThreads } from '../threadViews';
import { assertMemberReachable } from './members';
import { createNotification } from './notifications';

function getOwnThread(store: Store, viewer: Account, threadId: string): StoredThread {
  return getById(store.threads, getById(listThreads(store, viewer.id), threadId).id);
}

export const messageRoutes = [
  handleEndpoint(messageEndpoints.listThreads, ({ store, viewer, query }) =>
    takePage(
      listThreads(store, viewer.id).filter((thread) => thread.lastMessage),
      query,
    ),
  ),
  handleEndpoint(messageEndpoints.getThread, ({ store, viewer, params }) =>
    getById(listThreads(store, viewer.id), params.id),
  ),
  handleEndpoint(messageEndpoints.openDirectThread, ({ store, viewer, body: { memberId } }) => {
    assertMemberReachable(store, viewer.id, memberId);
    const existingThread = listThreads(store, viewer.id).find(({ peer }) => peer?.id === memberId);
    if (existingThread) return existingThread;
    const readSequences = new Map<string, number>().set(viewer.id, 0).set(memberId, 0);
    const { id } = saveItem(store.threads, { id: randomUUID(), readSequences, messages: [] });
    return getById(listThreads(store, viewer.id), id);
  }),
  handleEndpoint(messageEndpoints.listMessages, ({ store, viewer, params, query }) =>
    takePage(getOwnThread(store, viewer, params.id).messages, query),
  ),
  handleEndpoint(messageEndpoints.sendMessage, ({ store, viewer, params, body }) => {
    const thread = getOwnThread(store, viewer, params.id);
    const repeatedMessage = findById(thread.messages, body.id);
    if (repeatedMessage) return repeatedMessage;
    const message = saveItem(thread.messages, {
      id: body.id,
      threadId: thread.id,
      sequence: thread.messages.length + 1,
      sender: store.getMemberSummary(viewer.id),
      status: 'active',
      text: body.text,
      photo: body.photoKey ? store.getOwnMedia(viewer.id, body.photoKey) : null,
      createdAt: getTimestamp(),
    });
    thread.readSequences.set(viewer.id, message.sequence);
    saveItem(store.threads, thread);
    const memberIds = [...thread.readSequences.keys()];
    store.publishEvent(memberIds, { type: 'message.new', threadId: thread.id, messageId: body.id });
    for (const userId of memberIds) {
      createNotification(store, { userId, actorId: viewer.id, kind: 'message', refId: thread.id });
    }
    return message;
  }),
  handleEndpoint(messageEndpoints.markThreadRead, ({ store, viewer, params, body }) => {
    const { readSequences, messages } = getOwnThread(store, viewer, params.id);
    const sequence = Math.min(body.sequence ?? Infinity, messages.length);
    readSequences.set(viewer.id, Math.max(readSequences.get(viewer.id)!, sequence));
  }),
];
