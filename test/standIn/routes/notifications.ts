import { notificationEndpoints, type Notification } from '@sumbi/core/notifications/endpoints';
import { NOTIFICATION_KIND_CATEGORIES } from '@sumbi/core/notifications/kinds';
import { randomUUID } from 'node:crypto';
import { handleEndpoint, takePage } from '../route';
import { getById, getTimestamp, saveItem, type Account, type Store } from '../store';
import { listThreads } from '../threadViews';

type NewNotification = Pick<Notification, 'userId' | 'kind' | 'refId'> & {
  actorId?: string;
  subjectName?: string;
};

export function createNotification(store: Store, notification: NewNotification): void {
  const { userId, actorId, kind, refId, subjectName = null } = notification;
  const category = NOTIFICATION_KIND_CATEGORIES[kind];
  const isMuted =
    category && getById(store.accounts, userId).user.mutedNotifications.includes(category);
  if (userId === actorId || isMuted) return;
  const { id } = saveItem(store.notifications, {
    id: randomUUID(),
    userId,
    kind,
    refId,
    subjectName,
    actor: actorId ? store.getMemberSummary(actorId) : null,
    read: false,
    createdAt: getTimestamp(),
  });
  store.publishEvent([userId], { type: 'notification.new', notificationId: id, kind });
}

function listNotifications(store: Store, viewer: Account): Notification[] {
  return store.notifications.filter(
    ({ userId, actor }) => userId === viewer.id && !store.isBlockedBetween(actor?.id, userId),
  );
}

export const notificationRoutes = [
  handleEndpoint(notificationEndpoints.listNotifications, ({ store, viewer, query }) =>
    takePage(listNotifications(store, viewer), query),
  ),
  handleEndpoint(notificationEndpoints.getNotification, ({ store, viewer, params }) =>
    getById(listNotifications(store, viewer), params.id),
  ),
  handleEndpoint(notificationEndpoints.getUnreadCounts, ({ store, viewer }) => ({
    notifications: listNotifications(store, viewer).filter(({ read }) => !read).length,
    messages: listThreads(store, viewer.id).reduce((sum, thread) => sum + thread.unreadCount, 0),
  })),
  handleEndpoint(notificationEndpoints.markNotificationRead, ({ store, viewer, params }) => {
    getById(listNotifications(store, viewer), params.id).read = true;
  }),
];
