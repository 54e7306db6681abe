import { ApiError } from '@sumbi/core/contract/errors';
import {
  clientFrameSchema,
  CLOSE_CODE_UNAUTHORIZED,
  REALTIME_PATH,
  type ClientFrame,
} from '@sumbi/core/contract/realtime';
import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import type { ServerContext } from '../lib/context';
import { authenticateAccessToken } from '../services/accounts/sessions';
import { startEventListener } from './eventListener';
import { sendFrame, SocketRegistry } from './socketRegistry';

const MAX_FRAME_BYTES = 4096;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_FRAMES_PER_HEARTBEAT = 30;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_CODE_SERVICE_RESTART = 1012;

function parseFrame(data: RawData): ClientFrame | null {
  try {
    return clientFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** Closes a socket that stops answering pings or exceeds the frame rate. */
function monitorSocket(socket: WebSocket): void {
  let awaitingPong = false;
  let frameCount = 0;
  const heartbeatTimer = setInterval(() => {
    if (awaitingPong) return socket.terminate();
    awaitingPong = true;
    frameCount = 0;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (awaitingPong = false));
  socket.on('message', () => {
    frameCount += 1;
    if (frameCount > MAX_FRAMES_PER_HEARTBEAT) socket.close(CLOSE_CODE_POLICY_VIOLATION);
  });
  socket.once('close', () => clearInterval(heartbeatTimer));
}

function acceptSocket(context: ServerContext, registry: SocketRegistry, socket: WebSocket): void {
  let tokenReceived = false;
  const authenticationTimer = setTimeout(
    () => socket.close(CLOSE_CODE_UNAUTHORIZED),
    AUTHENTICATION_TIMEOUT_MS,
  );

  async function authenticateSocket(accessToken: string): Promise<void> {
    tokenReceived = true;
    clearTimeout(authenticationTimer);
    try {
      const viewer = await authenticateAccessToken(context, accessToken);
      if (socket.readyState !== socket.OPEN) return;
      registry.addSocket(viewer, socket);
      // The end of the session may have been announced before the socket was registered.
      await authenticateAccessToken(context, accessToken);
      sendFrame(socket, { type: 'ready' });
    } catch (error) {
      socket.close(
        error instanceof ApiError ? CLOSE_CODE_UNAUTHORIZED : CLOSE_CODE_SERVICE_RESTART,
      );
    }
  }

  monitorSocket(socket);
  socket.once('close', () => clearTimeout(authenticationTimer));
  socket.on('error', (error) => context.logger.debug({ reason: error.message }, 'socket failed'));
  socket.on('message', (data) => {
    const frame = parseFrame(data);
    if (frame?.type === 'ping') sendFrame(socket, { type: 'pong' });
    else if (frame && !tokenReceived) void authenticateSocket(frame.accessToken);
    else socket.close(CLOSE_CODE_POLICY_VIOLATION);
  });
}

export async function startRealtimeServer(
  context: ServerContext,
  httpServer: Server,
): Promise<{ stop(): Promise<void> }> {
  const registry = new SocketRegistry();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: REALTIME_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });
  httpServer.on('upgrade', (request, connection, head) =>
    socketServer.handleUpgrade(request, connection, head, (socket) =>
      acceptSocket(context, registry, socket),
    ),
  );
  const listener = await startEventListener(context, {
    onEnvelope(envelope) {
      if ('endedSessionId' in envelope) {
        registry.closeSession(envelope.userId, envelope.endedSessionId);
      } else {
        for (const userId of envelope.userIds) registry.sendToUser(userId, envelope.event);
      }
    },
    // Clients reconnect, which checks their session again and refetches what they missed.
    onReconnect: () =>
      socketServer.clients.forEach((socket) => socket.close(CLOSE_CODE_SERVICE_RESTART)),
  });
  return {
    async stop() {
      socketServer.close();
      socketServer.clients.forEach((socket) => socket.terminate());
      await listener.stop();
    },
  };
}
