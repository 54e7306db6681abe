import type { ServerContext } from '../lib/context';
import { scheduleJob, type JobHandler } from '../lib/jobQueue';
import { deleteExpiredNotifications } from '../services/notifications/notifications';

export function createNotificationJobs(context: ServerContext): JobHandler[] {
  return [
    scheduleJob('delete_expired_notifications', '52 3 * * *', () =>
      deleteExpiredNotifications(context),
    ),
  ];
}
