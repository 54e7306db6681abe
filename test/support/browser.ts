import type { ServerContext } from '@sumbi/api/server/lib/context';
import { createSession } from '@sumbi/api/server/services/accounts/sessions';
import { findProgram } from '@sumbi/dev/server/programs';
import { fileURLToPath } from 'node:url';
import type { Browser, BrowserContextOptions, LaunchOptions, Page } from 'playwright-core';

export const WEB_BUILD_DIRECTORIES = {
  production: fileURLToPath(new URL('../../app/dist', import.meta.url)),
  /** The same app with the local Billing and PushGateway. */
  dev: fileURLToPath(new URL('../../dev/dist', import.meta.url)),
};

export const VIEWPORTS = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  foldable: { width: 673, height: 841 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    findProgram('chromium-headless-shell', 'chromium', 'chromium-browser');
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

export interface DeviceOptions extends BrowserContextOptions {
  /** The member who is already signed in on the device. */
  member?: { id: string };
}

/** Opens a blank page with its own storage, as a separate device. */
export async function openDevicePage(
  browser: Browser,
  server: { origin: string; context: ServerContext },
  { member, ...contextOptions }: DeviceOptions = {},
): Promise<Page> {
  const localStorage = [];
  if (member) {
    const { user, ...tokens } = await createSession(server.context, member.id);
    localStorage.push(
      { name: 'sumbi.credentials', value: JSON.stringify({ userId: user.id, ...tokens }) },
      { name: 'sumbi.user', value: JSON.stringify(user) },
    );
  }
  const context = await browser.newContext({
    baseURL: server.origin,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    storageState: { cookies: [], origins: [{ origin: server.origin, localStorage }] },
    // Precaching the whole app is slow, so only a test that goes offline allows it.
    serviceWorkers: 'block',
    ...contextOptions,
  });
  return context.newPage();
}

/** Waits until the app is cached, then cuts the network. It needs `serviceWorkers: 'allow'`. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** Collects uncaught exceptions and console errors, other than the browser's log of failed requests. */
export function collectPageErrors(page: Page, errors: string[]): void {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });
}

/** Runs in the page. It holds once a screen has rendered and shows no loading indicator. */
export function isContentShown(): boolean {
  const hasScreen = document.querySelector('[role=main], [role=heading], video') !== null;
  const spinners = [...document.querySelectorAll('[data-testid=loading]')];
  return hasScreen && !spinners.some((spinner) => spinner.checkVisibility());
}
