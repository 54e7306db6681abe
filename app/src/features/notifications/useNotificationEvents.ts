import type { ServerFrame } from '@sumbi/core/contract/realtime';
import { useRealtime } from '../../hooks/useRealtime';
import { refreshQueries } from '../../services/refreshQueries';
import { refreshCurrentUser } from '../accounts/useAccountSync';
import { messageKeys } from '../messages/messageKeys';
import { notificationKeys } from './notificationKeys';
import { usePushGateway } from './usePushGateway';

const ROLE_CHANGE_KINDS = ['resort_application_approved', 'resort_staff_added'];

function handleFrame(frame: ServerFrame): void {
  switch (frame.type) {
    case 'ready':
      void refreshQueries(notificationKeys.all);
      void refreshQueries(messageKeys.all);
      break;
    case 'notification.new':
      void refreshQueries(notificationKeys.all);
      if (ROLE_CHANGE_KINDS.includes(frame.kind)) void refreshCurrentUser();
      break;
    case 'message.new':
      void refreshQueries(messageKeys.history(frame.threadId));
      void refreshQueries(messageKeys.threadList);
      void refreshQueries(notificationKeys.unreadCounts);
      break;
  }
}

/** Keeps notifications, threads and unread counts current, from the socket and the push gateway. */
export function useNotificationEvents(): void {
  useRealtime(handleFrame);
  usePushGateway();
}
