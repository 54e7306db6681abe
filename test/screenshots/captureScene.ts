import { AxeBuilder } from '@axe-core/playwright';
import type { Locale } from '@sumbi/core/contract/fields';
import { createInstance } from 'i18next';
import type { Browser, Page } from 'playwright-core';
import type { SampleContext } from '../../dev/sample/loadSampleContent';
import { collectPageErrors, isContentShown, openDevicePage, VIEWPORTS } from '../support/browser';
import type { TestServer } from '../support/testServer';
import type { Scene, Translate } from './scene';
import type { Variant } from './variants';

const ACTION_TIMEOUT_MS = 20_000;
const TRANSITION_MS = 400;

export interface CaptureContext {
  browser: Browser;
  server: TestServer;
  sample: SampleContext;
  runsAxe: boolean;
}

async function createTranslate(locale: Locale): Promise<Translate> {
  const { resources } = await import(`../../app/src/locales/${locale}/index.ts`);
  return createInstance().init({
    lng: locale,
    resources: { [locale]: resources },
    interpolation: { escapeValue: false },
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

async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `axe ${id} (${nodes.length}): ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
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

/** Writes the scene's picture to `outputPath`, and returns its console errors and axe findings. */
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
  const problems: string[] = [];
  collectPageErrors(page, problems);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  try {
    const path = typeof scene.path === 'string' ? scene.path : await scene.path(capture.sample);
    await page.goto(path, { waitUntil: 'networkidle' });
    await scene.prepare?.(page, await createTranslate(variant.locale));
    await waitForContent(page);
  } catch (error) {
    problems.push(String(error));
  }
  await page.screenshot({ path: outputPath, animations: 'disabled' });
  if (capture.runsAxe) problems.push(...(await findAccessibilityProblems(page)));
  await page.context().close();
  return problems;
}
