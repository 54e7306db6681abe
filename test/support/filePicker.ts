import type { Page } from 'playwright-core';
import { createTestImage } from './mediaFixtures';
import { chooseLibraryFiles } from './mediaGestures';

/** Chooses a photo from the library in the page's PhotoField, which starts its upload. */
export async function chooseFieldPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  await chooseLibraryFiles(page, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createTestImage(),
  });
}

/** Fills the page's PhotoField from the library, and waits for the upload. */
export async function fillPhotoField(page: Page): Promise<void> {
  await chooseFieldPhoto(page);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
}
