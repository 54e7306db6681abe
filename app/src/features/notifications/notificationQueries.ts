import { notificationEndpoints, type Notification } from '@sumbi/core/notifications/endpoints';
import { NOTIFICATION_KINDS } from '@sumbi/core/notifications/kinds';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { callApi } from '../../services/api/api';
import { refreshQueries } from '../../services/refreshQueries';
import { notificationKeys } from './notificationKeys';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: async (cursor) => {
      const page = await callApi(notificationEndpoints.listNotifications, { query: { cursor } });
      // A newer server can send a kind that this version has no wording for.
      return { ...page, items: page.items.filter(({ kind }) => NOTIFICATION_KINDS.includes(kind)) };
    },
    persisted: true,
  });
}

/** `mutate(until)` marks the notifications created up to that time as read. */
export function useMarkAllRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (until: string) =>
      callApi(notificationEndpoints.markAllNotificationsRead, { body: { until } }),
    onSuccess: () => refreshQueries(notificationKeys.all),
  });
}
