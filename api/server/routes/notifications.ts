import { notificationEndpoints } from '@sumbi/core/notifications/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import {
  getNotification,
  getUnreadCounts,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/notifications/notifications';

export function createNotificationRoutes({ db }: ServerContext): Route[] {
  return [
    handleEndpoint(notificationEndpoints.listNotifications, ({ viewer, query }) =>
      listNotifications(db, viewer.id, query),
    ),
    handleEndpoint(notificationEndpoints.getUnreadCounts, ({ viewer }) =>
      getUnreadCounts(db, viewer.id),
    ),
    handleEndpoint(notificationEndpoints.getNotification, ({ viewer, params }) =>
      getNotification(db, viewer.id, params.id),
    ),
    handleEndpoint(notificationEndpoints.markNotificationRead, async ({ viewer, params }) => {
      await markNotificationRead(db, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(notificationEndpoints.markAllNotificationsRead, async ({ viewer, body }) => {
      await markAllNotificationsRead(db, viewer.id, body.until);
      return {};
    }),
  ];
}
