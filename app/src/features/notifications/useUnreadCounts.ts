import { notificationEndpoints, type UnreadCounts } from '@sumbi/core/notifications/endpoints';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '../../services/api/api';
import { useCurrentUser } from '../../stores/sessionStore';
import { notificationKeys } from './notificationKeys';

const NO_UNREAD: UnreadCounts = { notifications: 0, messages: 0 };

/** One shared query, which socket events refresh. */
export function useUnreadCounts(): UnreadCounts {
  const userId = useCurrentUser()?.id;
  const { data } = useQuery({
    queryKey: [...notificationKeys.unreadCounts, userId],
    queryFn: () => callApi(notificationEndpoints.getUnreadCounts, {}, { asUserId: userId }),
    enabled: userId !== undefined,
  });
  return data ?? NO_UNREAD;
}
