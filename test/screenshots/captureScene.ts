import type { Locale } from '@sumbi/core/contract/fields';
import type { SampleContext } from '@sumbi/dev/sample/loadSampleContent';
import type { Browser, Page } from 'playwright-core';
import { collectPageErrors, isContentShown, openDevicePage, VIEWPORTS } from '../support/browser';
import type { TestServer } from '../support/testServer';
import { findAxeProblems } from './checks/axe';
import { findControlProblems } from './checks/controls';
import { findTextProblems } from './checks/text';
import type { Scene } from './scene';
import { loadTranslations } from './translations';
import type { Variant } from './variants';

const ACTION_TIMEOUT_MS = 20_000;
const TRANSITION_MS = 400;
const DEFAULT_FONT_SIZE = 16;

export interface CaptureContext {
  browser: Browser;
  server: TestServer;
  sample: SampleContext;
  runsAxe: boolean;
}

/** Sets the browser's font size, which the web app follows as a phone follows its font scale. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
  });
}

async function waitForContent(page: Page): Promise<void> {
  await page.waitForFunction(isContentShown);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(TRANSITION_MS);
}

async function prepareViewer(
  { server, sample }: CaptureContext,
  { viewer }: Scene,
  locale: Locale,
): Promise<{ id: string } | undefined> {
  if (viewer === 'guest') return undefined;
  if (viewer === 'newcomer') return server.createMember({ locale, displayName: 'Sam Lee' });
  const member = sample.members[viewer];
  await server.db.updateTable('users').set({ locale }).where('id', '=', member.id).execute();
  return member;
}

/** Writes the scene's picture to `outputPath`, and returns its console errors and failed checks. */
export async function captureScene(
  capture: CaptureContext,
  scene: Scene,
  variant: Variant,
  outputPath: string,
): Promise<string[]> {
  const page = await openDevicePage(capture.browser, capture.server, {
    member: await prepareViewer(capture, scene, variant.locale),
    viewport: VIEWPORTS[variant.viewport],
    colorScheme: variant.theme,
    locale: variant.locale,
  });
  await setFontScale(page, variant.fontScale);
  const translations = await loadTranslations(variant.locale);
  const problems: string[] = [];
  collectPageErrors(page, problems);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  try {
    const path = typeof scene.path === 'string' ? scene.path : await scene.path(capture.sample);
    await page.goto(path, { waitUntil: 'networkidle' });
    await scene.prepare?.(page, translations.translate);
    await waitForContent(page);
  } catch (error) {
    problems.push(String(error));
  }
  await page.screenshot({ path: outputPath, animations: 'disabled' });
  if (capture.runsAxe) problems.push(...(await findAxeProblems(page)));
  problems.push(...(await findTextProblems(page, translations)));
  problems.push(...(await findControlProblems(page)));
  await page.context().close();
  return [...new Set(problems)];
}
