import { afterAll, afterEach } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Starts one server for a Vitest file. Await it at the top level. */
export async function startSuiteServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
