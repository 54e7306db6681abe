import { ApiError } from '@sumbi/core/contract/errors';
import {
  CLOSE_CODE_UNAUTHORIZED,
  REALTIME_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@sumbi/core/contract/realtime';
import { onlineManager } from '@tanstack/react-query';
import { getBackoffDelayMs } from '../lib/backoff';
import { sendAuthorized } from './api/api';
import { getServerOrigin } from './api/serverOrigin';
import { subscribeToResume } from './connectivity/connectivity';

const PING_INTERVAL_MS = 25_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** On a `ready` frame a listener must refetch, because it may have missed events. */
export type RealtimeListener = (frame: ServerFrame) => void;

const listeners = new Set<RealtimeListener>();

export function subscribeToRealtime(listener: RealtimeListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves when the socket closes, and rejects if the server refused the access token. */
function runSocket(accessToken: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return resolve();
    const socket = new WebSocket(getServerOrigin().replace(/^http/, 'ws') + REALTIME_PATH);
    const sendFrame = (frame: ClientFrame): void => socket.send(JSON.stringify(frame));
    let receivedFrame = false;

    function closeSocket(): void {
      clearInterval(pingTimer);
      socket.onmessage = null;
      socket.close();
      resolve();
    }

    // A connection that lost its signal reports no error, so silence ends it.
    const pingTimer = setInterval(() => {
      if (!receivedFrame) return closeSocket();
      receivedFrame = false;
      sendFrame({ type: 'ping' });
    }, PING_INTERVAL_MS);
    signal.addEventListener('abort', closeSocket);
    socket.onopen = () => sendFrame({ type: 'authenticate', accessToken });
    socket.onmessage = ({ data }) => {
      receivedFrame = true;
      const frame: ServerFrame = JSON.parse(data);
      listeners.forEach((listener) => listener(frame));
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_UNAUTHORIZED) reject(new ApiError('unauthorized'));
      closeSocket();
    };
  });
}

/** Keeps the member's socket connected, with backoff. Returns the function that stops it. */
export function startRealtimeConnection(userId: string): () => void {
  let connection: AbortController | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let stopped = false;

  function scheduleReconnect(): void {
    connection = null;
    if (stopped) return;
    reconnectTimer = setTimeout(
      connectSocket,
      getBackoffDelayMs(failureCount++, MAX_RECONNECT_DELAY_MS),
    );
  }

  function connectSocket(): void {
    if (connection || !onlineManager.isOnline()) return;
    clearTimeout(reconnectTimer);
    connection = new AbortController();
    const { signal } = connection;
    sendAuthorized((accessToken) => runSocket(accessToken ?? '', signal), userId).then(
      scheduleReconnect,
      scheduleReconnect,
    );
  }

  const cleanups = [
    subscribeToResume(connectSocket),
    onlineManager.subscribe((isOnline) => isOnline || connection?.abort()),
    subscribeToRealtime(() => (failureCount = 0)),
  ];
  connectSocket();
  return () => {
    stopped = true;
    clearTimeout(reconnectTimer);
    connection?.abort();
    cleanups.forEach((cleanup) => cleanup());
  };
}
