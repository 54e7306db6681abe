import type { Page } from 'playwright-core';
import { chooseFiles } from './controls';

const ENGLISH_LABELS = { add: 'Add photos or videos', library: 'Choose from library' };

/** Adds JPEG `images` to the open Compose screen through the browser's file chooser. */
export async function addComposePhotos(
  page: Page,
  images: Buffer[],
  labels = ENGLISH_LABELS,
): Promise<void> {
  await page.getByRole('button', { name: labels.add }).click();
  await chooseFiles(
    page,
    labels.library,
    images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
