import { z } from 'zod';
import { idSchema } from './fields';

export const REALTIME_PATH = '/api/realtime';

/** The close code for a missing, expired or revoked access token. */
export const CLOSE_CODE_UNAUTHORIZED = 4401;

/** The first frame is `authenticate`, which keeps the token out of URLs and proxy logs. */
export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** Events carry no content. The client reads the item over REST, where access is checked. */
export const realtimeEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message.new'), threadId: idSchema, messageId: idSchema }),
  z.object({ type: z.literal('message.updated'), threadId: idSchema, messageId: idSchema }),
  z.object({ type: z.literal('notification.new'), notificationId: idSchema, kind: z.string() }),
  z.object({ type: z.literal('booking.updated'), bookingId: idSchema, resortId: idSchema }),
]);
export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;

/** `ready` confirms authentication. The client then refetches what it missed. */
export type ServerFrame = RealtimeEvent | { type: 'ready' } | { type: 'pong' };
