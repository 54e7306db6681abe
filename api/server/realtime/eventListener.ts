import pg from 'pg';
import type { ServerContext } from '../lib/context';
import { REALTIME_CHANNEL, type EventEnvelope } from '../services/realtime/publishEvent';

const RECONNECT_DELAY_MS = 1000;

interface EventListenerCallbacks {
  onEnvelope(envelope: EventEnvelope): void;
  /** Events published while the connection was down are lost. */
  onReconnect(): void;
}

/** Receives the events that any server process publishes, and reconnects after a failure. */
export async function startEventListener(
  { settings, logger }: ServerContext,
  { onEnvelope, onReconnect }: EventListenerCallbacks,
): Promise<{ stop(): Promise<void> }> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connectClient(): Promise<void> {
    client = new pg.Client({ connectionString: settings.DATABASE_URL, keepAlive: true });
    client.on('error', (error) => logger.warn({ reason: error.message }, 'event listener failed'));
    client.on('end', scheduleReconnect);
    client.on('notification', ({ payload }) => payload && onEnvelope(JSON.parse(payload)));
    await client.connect();
    await client.query(`LISTEN ${REALTIME_CHANNEL}`);
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (stopped) return;
    reconnectTimer = setTimeout(
      () => connectClient().then(onReconnect, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  await connectClient();
  return {
    async stop() {
      stopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
