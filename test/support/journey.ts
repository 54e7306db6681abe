import { test as base, expect, type Page } from '@playwright/test';
import {
  collectPageErrors,
  openDevicePage,
  WEB_BUILD_DIRECTORIES,
  type DeviceOptions,
} from './browser';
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

export const test = base.extend<TestFixtures, WorkerFixtures>({
  webBuild: ['production', { scope: 'worker', option: true }],
  server: [
    async ({ webBuild }, provide) => {
      const server = await startTestServer({
        webBuildDirectory: WEB_BUILD_DIRECTORIES[webBuild],
        environment: { PROCESS_ROLE: 'all' },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  openDevice: async ({ browser, server }, provide) => {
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
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
