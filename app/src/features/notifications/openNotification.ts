import { notificationEndpoints, type Notification } from '@sumbi/core/notifications/endpoints';
import { router, type Href } from 'expo-router';
import { routes } from '../../config/routes';
import { callApi } from '../../services/api/api';
import { refreshQueries } from '../../services/refreshQueries';
import { trainingRoutes } from '../training/trainingRoutes';
import { notificationKeys } from './notificationKeys';

export function getNotificationHref({ kind, refId, actor }: Notification): Href {
  switch (kind) {
    case 'like':
    case 'comment':
    case 'reply':
    case 'mention':
    case 'post_under_review':
    case 'post_hidden':
    case 'post_restored':
    case 'comment_under_review':
    case 'comment_hidden':
    case 'comment_restored':
      return routes.post(refId);
    case 'follow':
      return actor ? routes.member(actor.handle) : routes.profile;
    case 'member_hidden':
    case 'member_restored':
      return routes.editProfile;
    case 'message':
    case 'message_hidden':
    case 'message_restored':
      return routes.thread(refId);
    case 'dive_offer':
      return routes.diveOffers;
    case 'booking_requested':
    case 'booking_confirmed':
    case 'booking_declined':
    case 'booking_cancelled':
    case 'booking_checked_in':
    case 'booking_check_in_undone':
    case 'booking_completed':
    case 'booking_change_requested':
    case 'booking_change_withdrawn':
    case 'booking_change_accepted':
    case 'booking_change_declined':
      return routes.booking(refId);
    case 'enrollment_updated':
      return trainingRoutes.courses;
    case 'license_verified':
      return routes.license(refId);
    case 'site_proposal_approved':
    case 'site_proposal_rejected':
      return routes.site(refId);
    case 'resort_application_approved':
      return routes.manageResort(refId);
    case 'resort_application_rejected':
      return routes.applyForResort();
    case 'resort_staff_added':
      return routes.resortDesk(refId);
  }
}

/** Opens the notification's subject and marks it as read. Offline, it stays unread. */
export async function openNotification(notification: Notification): Promise<void> {
  router.push(getNotificationHref(notification));
  if (notification.read) return;
  const params = { id: notification.id };
  await callApi(notificationEndpoints.markNotificationRead, { params }).catch(() => undefined);
  await refreshQueries(notificationKeys.all);
}
