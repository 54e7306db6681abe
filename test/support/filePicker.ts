import type { Page } from 'playwright-core';
import { createTestImage } from './mediaFixtures';

/** Chooses a photo from the library in the page's PhotoField, which starts its upload. */
export async function chooseFieldPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createTestImage() });
}

/** Fills the page's PhotoField from the library, and waits for the upload. */
export async function fillPhotoField(page: Page): Promise<void> {
  await chooseFieldPhoto(page);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
}
