import type { ServerFrame } from '@sumbi/core/contract/realtime';
import { useRealtime } from '../../hooks/useRealtime';
import { queryClient } from '../../services/queryClient';
import { refreshQueries } from '../../services/refreshQueries';
import { refreshCurrentUser } from '../accounts/useAccountSync';
import { postKeys } from '../feed/postCache';
import { messageKeys } from '../messages/messageKeys';
import { notificationKeys } from './notificationKeys';
import { usePushGateway } from './usePushGateway';

const ROLE_CHANGE_KINDS = ['resort_application_approved', 'resort_staff_added'];
const COMMENT_KINDS = ['comment', 'reply', 'mention'];

function handleFrame(frame: ServerFrame): void {
  switch (frame.type) {
    case 'ready':
      void refreshQueries(notificationKeys.all);
      void refreshQueries(messageKeys.all);
      break;
    case 'notification.new':
      void refreshQueries(notificationKeys.all);
      if (ROLE_CHANGE_KINDS.includes(frame.kind)) void refreshCurrentUser();
      if (COMMENT_KINDS.includes(frame.kind)) {
        void refreshQueries(postKeys.commentLists);
        void refreshQueries(postKeys.details);
      }
      break;
    case 'message.new':
      void refreshQueries(messageKeys.history(frame.threadId));
      void refreshQueries(messageKeys.threadList);
      void refreshQueries(notificationKeys.unreadCounts);
      break;
    case 'message.updated':
      // A refetch would keep the message if it is older than the newest page.
      void queryClient.resetQueries({ queryKey: messageKeys.history(frame.threadId) });
      void refreshQueries(messageKeys.thread(frame.threadId));
      void refreshQueries(messageKeys.threadList);
      break;
  }
}

/** Keeps notifications, threads and unread counts current, from the socket and the push gateway. */
export function useNotificationEvents(): void {
  useRealtime(handleFrame);
  usePushGateway();
}
