import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import { defineEndpoint } from '../contract/endpoint';
import {
  createTextSchema,
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  localizedTextSchema,
  timestampSchema,
} from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { mediaKeySchema, mediaRefSchema } from '../media/mediaRef';

const MAX_MESSAGE_LENGTH = 2000;

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);
export const messageSequenceSchema = z.int32().min(0);

const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** The 1-based position in the thread, in commit order. */
  sequence: messageSequenceSchema,
  sender: memberSummarySchema,
  /** A message that a moderator hid is served without its text and photo. */
  status: z.enum(['active', 'hidden']),
  text: z.string(),
  photo: mediaRefSchema.nullable(),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

const threadSchema = z.object({
  id: idSchema,
  /** The other member. Null when the viewer is the guest of the booking and writes to the resort. */
  peer: memberSummarySchema.nullable(),
  booking: z
    .object({
      id: idSchema,
      startDate: dateSchema,
      endDate: dateSchema,
      resort: z.object({ id: idSchema, name: z.string(), names: localizedTextSchema }),
    })
    .nullable(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;

const messageInputSchema = z
  .object({
    id: idSchema,
    text: messageTextSchema.default(''),
    photoKey: mediaKeySchema.nullable().default(null),
  })
  .refine(({ text, photoKey }) => text !== '' || photoKey !== null, {
    error: 'required',
    path: ['text'],
  });
export type MessageInput = z.output<typeof messageInputSchema>;

export const messageEndpoints = {
  listThreads: defineEndpoint({
    method: 'GET',
    path: '/threads',
    summary: "The member's threads and those of their resorts, by latest message.",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(threadSchema),
  }),
  openDirectThread: defineEndpoint({
    method: 'POST',
    path: '/threads',
    summary: 'Returns the thread with another member, and creates it if there is none.',
    access: 'member',
    body: z.object({ memberId: idSchema }),
    response: threadSchema,
  }),
  openBookingThread: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/thread',
    summary: "Returns the thread of a booking's guest and staff, and creates it if there is none.",
    access: 'member',
    params: idParamsSchema,
    response: threadSchema,
  }),
  getThread: defineEndpoint({
    method: 'GET',
    path: '/threads/:id',
    summary: 'One thread.',
    access: 'member',
    params: idParamsSchema,
    response: threadSchema,
  }),
  listMessages: defineEndpoint({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: "A thread's messages, newest first.",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  }),
  sendMessage: defineEndpoint({
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Sends text, a photo or both. Repeating an id returns the stored message.',
    access: 'member',
    params: idParamsSchema,
    body: messageInputSchema,
    response: messageSchema,
  }),
  markThreadRead: defineEndpoint({
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Marks the messages up to sequence as read, or all of them without it.',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ sequence: messageSequenceSchema.optional() }),
    response: emptyResponseSchema,
  }),
};
