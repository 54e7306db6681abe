import type { Page } from 'playwright-core';
import { chooseFiles, type ChosenFiles } from './controls';

/** Chooses `files` in an open MediaPickerSheet. */
export function chooseLibraryFiles(
  page: Page,
  files: ChosenFiles,
  buttonName = 'Choose from library',
): Promise<void> {
  return chooseFiles(page, buttonName, files);
}

/** Swipes with a finger, on a phone-sized page that was opened with `hasTouch`. */
export async function swipeUp(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, y] of [480, 460, 420, 320, 160].entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 150, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
