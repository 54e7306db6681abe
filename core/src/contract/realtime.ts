import { z } from 'zod';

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
export type RealtimeEvent =
  | { type: 'message.new'; threadId: string; messageId: string }
  | { type: 'message.updated'; threadId: string; messageId: string }
  | { type: 'notification.new'; notificationId: string; kind: string }
  | { type: 'booking.updated'; bookingId: string; resortId: string };

/** `ready` confirms authentication. The client then refetches what it missed. */
export type ServerFrame = RealtimeEvent | { type: 'ready' } | { type: 'pong' };
