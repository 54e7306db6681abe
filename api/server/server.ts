import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpApp } from './httpApp';
import { startWorker } from './jobs/worker';
import { createContext, type ServerContext, type ServerServices } from './lib/context';
import type { Settings } from './lib/settings';
import { prepareDatabase } from './prepareDatabase';
import { startRealtimeServer } from './realtime/realtimeServer';

const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 50;
// A 200 MB upload over a slow link exceeds Node's default of five minutes.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
// Longer than the idle timeout of common proxies, which would otherwise reuse a closed socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ServerOptions {
  settings: Settings;
  services: ServerServices;
  webBuildDirectory?: string;
}

export interface RunningServer {
  context: ServerContext;
  /** Null when PROCESS_ROLE is `worker`. */
  port: number | null;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

async function startHttpServer(
  context: ServerContext,
  webBuildDirectory: string | undefined,
): Promise<{ port: number; stop(): Promise<void> }> {
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createHttpApp(context, webBuildDirectory),
  );
  const realtimeServer = await startRealtimeServer(context, httpServer);
  await once(httpServer.listen(context.settings.PORT, context.settings.HOST), 'listening');
  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      const closed = once(httpServer.close(), 'close');
      const idleTimer = setInterval(
        () => httpServer.closeIdleConnections(),
        DRAIN_POLL_INTERVAL_MS,
      );
      const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await realtimeServer.stop();
      await closed;
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, services, webBuildDirectory } = options;
  const context = createContext(settings, services);
  await prepareDatabase(settings.DATABASE_URL, context);
  const worker = settings.PROCESS_ROLE === 'api' ? null : await startWorker(context);
  const httpServer =
    settings.PROCESS_ROLE === 'worker' ? null : await startHttpServer(context, webBuildDirectory);
  return {
    context,
    port: httpServer?.port ?? null,
    async stop() {
      await Promise.all([httpServer?.stop(), worker?.stop()]);
      await context.pool.end();
    },
  };
}
