import { useFontScale } from '../components/fontScale';

const MIN_LARGE_FONT_SCALE = 1.2;

/** True when the user's text size needs a layout with fewer columns. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
