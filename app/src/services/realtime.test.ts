import { onlineManager } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startRealtimeConnection, subscribeToRealtime } from './realtime';

vi.mock('./api/api', () => ({ sendAuthorized: (send) => send('access-token') }));
vi.mock('./api/serverOrigin', () => ({ getServerOrigin: () => 'https://sumbi.test' }));
vi.mock('./connectivity/connectivity', () => ({
  subscribeToResume: (listener) => onlineManager.subscribe((isOnline) => isOnline && listener()),
}));

let sockets;
let stopConnection;

class FakeSocket {
  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(data) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  receiveFrame(frame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  completeHandshake() {
    this.onopen();
    this.receiveFrame({ type: 'ready' });
  }
}

/** Drops the current socket and returns the time until the client opens the next one. */
async function measureReconnectDelayMs() {
  const dropTimeMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  await vi.advanceTimersToNextTimerAsync();
  return Date.now() - dropTimeMs;
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
  vi.stubGlobal('WebSocket', FakeSocket);
  onlineManager.setOnline(true);
  stopConnection = startRealtimeConnection('user-id');
});

afterEach(() => {
  stopConnection();
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
});

test('the token travels in the first frame, not in the URL', () => {
  sockets[0].completeHandshake();
  expect(sockets[0].url).toBe('wss://sumbi.test/api/realtime');
  expect(sockets[0].sentFrames).toEqual([{ type: 'authenticate', accessToken: 'access-token' }]);
});

test('the reconnect delay doubles up to 30 seconds', async () => {
  const delaysMs = [];
  while (delaysMs.length < 7) delaysMs.push(await measureReconnectDelayMs());
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a successful connection resets the reconnect delay', async () => {
  await measureReconnectDelayMs();
  sockets[1].completeHandshake();
  expect(await measureReconnectDelayMs()).toBe(1000);
});

test('a socket that leaves a ping unanswered is replaced', async () => {
  sockets[0].completeHandshake();
  await vi.advanceTimersByTimeAsync(51_000);
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('the client waits while offline and connects as soon as it is online', async () => {
  onlineManager.setOnline(false);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(sockets).toHaveLength(1);

  onlineManager.setOnline(true);
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('a stopped connection delivers no frame and does not reconnect', async () => {
  const listener = vi.fn();
  onTestFinished(subscribeToRealtime(listener));
  stopConnection();
  sockets[0].receiveFrame({ type: 'ready' });
  await vi.advanceTimersByTimeAsync(120_000);

  expect(listener).not.toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
