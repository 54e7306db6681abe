import pg from 'pg';
import type { ServerContext } from '../lib/context';
import { REALTIME_CHANNEL, type EventEnvelope } from '../services/realtime/publishEvent';

const RECONNECT_DELAY_MS = 1000;
const HEALTH_CHECK_INTERVAL_MS = 30_000;
const RESPONSE_TIMEOUT_MS = 10_000;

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
  let activeClient: pg.Client | null = null;
  let timer: NodeJS.Timeout | undefined;

  function createClient(): pg.Client {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    client.on('error', (error) => replaceClient(client, error));
    client.on('notification', ({ payload }) => payload && onEnvelope(JSON.parse(payload)));
    return client;
  }

  /** Repeats LISTEN as a health check, because a connection that is cut silently reports no error. */
  async function listenForEvents(client: pg.Client): Promise<void> {
    await client.query(`LISTEN ${REALTIME_CHANNEL}`);
    if (client !== activeClient) return;
    timer = setTimeout(
      () => listenForEvents(client).catch((error: Error) => replaceClient(client, error)),
      HEALTH_CHECK_INTERVAL_MS,
    );
  }

  async function activateClient(client: pg.Client): Promise<void> {
    activeClient = client;
    await client.connect();
    await listenForEvents(client);
  }

  async function closeActiveClient(): Promise<void> {
    const client = activeClient;
    activeClient = null;
    clearTimeout(timer);
    await client?.end();
  }

  /** One failure can be reported several times, and only the first replaces the client. */
  function replaceClient(failedClient: pg.Client, failure: Error): void {
    if (failedClient !== activeClient) return;
    logger.warn({ reason: failure.message }, 'event listener failed');
    void closeActiveClient();
    timer = setTimeout(() => {
      const client = createClient();
      activateClient(client).then(onReconnect, (error: Error) => replaceClient(client, error));
    }, RECONNECT_DELAY_MS);
  }

  await activateClient(createClient());
  return { stop: closeActiveClient };
}
