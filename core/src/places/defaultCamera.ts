import type { Locale } from '../contract/fields';
import type { MapCamera } from './camera';

/** The first view of the map: the waters where speakers of each language most often dive. */
export const DEFAULT_CAMERAS: Record<Locale, MapCamera> = {
  ko: { lat: 36.1, lng: 128.4, zoom: 5.75 },
  ja: { lat: 31, lng: 132.4, zoom: 4.25 },
  zh: { lat: 17, lng: 118, zoom: 4.25 },
  en: { lat: 14, lng: 118, zoom: 3.25 },
};
