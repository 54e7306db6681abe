import { test as base, expect, type Page } from '@playwright/test';
import {
  collectPageErrors,
  openDevicePage,
  WEB_BUILD_DIRECTORIES,
  type DeviceOptions,
} from './browser';
import { formatLogLine } from './serverLog';
import { startTestServer, type TestServer } from './testServer';

interface TestFixtures {
  /** Opens `path` on a new device. The test fails if the page logs an error. */
  openDevice(path: string, options?: DeviceOptions): Promise<Page>;
}

interface WorkerFixtures {
  webBuild: keyof typeof WEB_BUILD_DIRECTORIES;
  /** Shared by the tests of one worker, so each test creates its own members and content. */
  server: TestServer;
}

/** The warnings and errors that this worker's server has logged during the current test. */
const serverProblems: string[] = [];

export const test = base.extend<TestFixtures, WorkerFixtures>({
  webBuild: ['production', { scope: 'worker', option: true }],
  server: [
    async ({ webBuild }, provide) => {
      const server = await startTestServer({
        webBuildDirectory: WEB_BUILD_DIRECTORIES[webBuild],
        environment: { PROCESS_ROLE: 'all' },
        onLogLine: (line) => serverProblems.push(formatLogLine(line)),
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  openDevice: async ({ browser, server }, provide, testInfo) => {
    serverProblems.length = 0;
    const pages: Page[] = [];
    const pageErrors: string[] = [];
    await provide(async (path, options) => {
      const page = await openDevicePage(browser, server, options);
      pages.push(page);
      collectPageErrors(page, pageErrors);
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    server.clock.reset();
    expect.soft(pageErrors).toEqual([]);
    if (testInfo.errors.length > 0 && serverProblems.length > 0) {
      throw new Error(serverProblems.join('\n'));
    }
  },
});

export { expect };
