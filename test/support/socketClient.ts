import type { Database } from '@sumbi/api/server/lib/database';
import { publishEvent } from '@sumbi/api/server/services/realtime/publishEvent';
import { REALTIME_PATH, type RealtimeEvent, type ServerFrame } from '@sumbi/core/contract/realtime';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

interface SocketClient {
  closeCode: Promise<number>;
  sendRaw(data: string | Buffer): void;
  sendFrame(frame: unknown): void;
  readFrame(): Promise<ServerFrame>;
}

/** Opens a socket that is closed when the test ends. */
export async function openSocket(origin: string): Promise<SocketClient> {
  const socket = new WebSocket(origin + REALTIME_PATH);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  return {
    closeCode,
    sendRaw: (data) => socket.send(data),
    sendFrame: (frame) => socket.send(JSON.stringify(frame)),
    readFrame: async () => JSON.parse((await messages.next()).value[0]),
  };
}

export async function openAuthenticatedSocket(
  origin: string,
  { accessToken }: { accessToken: string },
): Promise<SocketClient> {
  const client = await openSocket(origin);
  client.sendFrame({ type: 'authenticate', accessToken });
  expect(await client.readFrame()).toEqual({ type: 'ready' });
  return client;
}

/** Events arrive in commit order, so every earlier event for `member` arrives before this one. */
export async function publishMarker(db: Database, member: { id: string }): Promise<RealtimeEvent> {
  const marker: RealtimeEvent = {
    type: 'booking.updated',
    bookingId: randomUUID(),
    resortId: randomUUID(),
  };
  await publishEvent(db, [member.id], marker);
  return marker;
}
