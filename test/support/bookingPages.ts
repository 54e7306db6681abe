import { expect, type Locator, type Page } from '@playwright/test';

/** Presses `date` in a calendar that shows the month of `today`. It can be in the next month. */
export async function pressCalendarDay(
  page: Page,
  date: string,
  today: string,
  nextMonthLabel = 'Next month',
): Promise<Locator> {
  await expect(page.getByTestId(`day-${today}`)).toBeVisible();
  if (date.slice(0, 7) !== today.slice(0, 7)) {
    await page.getByRole('button', { name: nextMonthLabel }).click();
  }
  const day = page.getByTestId(`day-${date}`);
  await day.click();
  return day;
}

/** Replaces the page's camera with a video that shows the PNG `image`. */
export async function showImageToCamera(page: Page, image: Buffer): Promise<void> {
  await page.evaluate(
    async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = document.createElement('canvas');
      canvas.width = 640;
      canvas.height = 480;
      setInterval(() => canvas.getContext('2d')?.drawImage(bitmap, 200, 120), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    [...image],
  );
}
