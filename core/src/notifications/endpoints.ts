import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import { defineEndpoint } from '../contract/endpoint';
import { emptyResponseSchema, idParamsSchema, idSchema, timestampSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { NOTIFICATION_KINDS } from './kinds';

const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  refId: idSchema,
  actor: memberSummarySchema.nullable(),
  /** The name of the resort, site or course that the wording mentions. */
  subjectName: z.string().nullable(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

const unreadCountsSchema = z.object({ notifications: z.int(), messages: z.int() });
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;

export const notificationEndpoints = {
  listNotifications: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: "The member's notifications, newest first.",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  getUnreadCounts: defineEndpoint({
    method: 'GET',
    path: '/notifications/unread-counts',
    summary: 'The numbers of unread notifications and messages, each counted up to 100.',
    access: 'member',
    response: unreadCountsSchema,
  }),
  getNotification: defineEndpoint({
    method: 'GET',
    path: '/notifications/:id',
    summary: 'One notification.',
    access: 'member',
    params: idParamsSchema,
    response: notificationSchema,
  }),
  markNotificationRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Marks one notification as read.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  markAllNotificationsRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Marks the notifications created up to `until` as read, or all of them without it.',
    access: 'member',
    body: z.object({ until: timestampSchema.optional() }),
    response: emptyResponseSchema,
  }),
};
