import type { MapCamera } from '@sumbi/core/places/camera';
import type { Page } from 'playwright-core';

/** Opens the Map tab on a device whose last viewed region is `camera`. */
export async function openMapAt(page: Page, camera: MapCamera): Promise<void> {
  await page.addInitScript((cameraJson) => {
    localStorage['sumbi.mapCamera'] ??= cameraJson;
  }, JSON.stringify(camera));
  await page.goto('/map');
}
