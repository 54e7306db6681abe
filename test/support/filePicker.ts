import type { Page } from 'playwright-core';
import { createTestImage } from './mediaFixtures';

/** Fills the page's PhotoField from the library, and waits for the upload. */
export async function fillPhotoField(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createTestImage() });
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
}
