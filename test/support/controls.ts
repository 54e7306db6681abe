import type { FileChooser, Locator, Page } from '@playwright/test';

export type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens lower in the stack stay in the document, so only the visible field is filled. */
export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Presses the button that opens the browser's file chooser, and chooses `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: ChosenFiles,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles(files);
}
