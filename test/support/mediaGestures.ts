import type { FileChooser, Page } from 'playwright-core';

/** Chooses `files` in an open MediaPickerSheet. */
export async function chooseLibraryFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  buttonName = 'Choose from library',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles(files);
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
