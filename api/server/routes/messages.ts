import { messageEndpoints } from '@sumbi/core/messages/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { listMessages, markThreadRead } from '../services/messages/readMessages';
import { sendMessage } from '../services/messages/sendMessage';
import {
  getThread,
  listThreads,
  openBookingThread,
  openDirectThread,
} from '../services/messages/threads';

export function createMessageRoutes(context: ServerContext): Route[] {
  const { db } = context;
  return [
    handleEndpoint(messageEndpoints.listThreads, ({ viewer, query }) =>
      listThreads(db, viewer.id, query),
    ),
    handleEndpoint(messageEndpoints.openDirectThread, ({ viewer, body }) =>
      openDirectThread(db, viewer.id, body.memberId),
    ),
    handleEndpoint(messageEndpoints.openBookingThread, ({ viewer, params }) =>
      openBookingThread(db, viewer.id, params.id),
    ),
    handleEndpoint(messageEndpoints.getThread, ({ viewer, params }) =>
      getThread(db, viewer.id, params.id),
    ),
    handleEndpoint(messageEndpoints.listMessages, ({ viewer, params, query }) =>
      listMessages(db, viewer.id, params.id, query),
    ),
    handleEndpoint(messageEndpoints.sendMessage, ({ viewer, params, body }) =>
      sendMessage(context, viewer.id, params.id, body),
    ),
    handleEndpoint(messageEndpoints.markThreadRead, async ({ viewer, params, body }) => {
      await markThreadRead(db, viewer.id, params.id, body.sequence);
      return {};
    }),
  ];
}
