import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import type { FontScaleLimits } from './fontScale';

const DEFAULT_FONT_SIZE = 16;

// global.css leaves the body at the font size that is set in the browser.
const FONT_SCALE = parseFloat(getComputedStyle(document.body).fontSize) / DEFAULT_FONT_SIZE;

export function useFontScale(): number {
  return FONT_SCALE;
}

/** react-native-web sizes text in pixels, which ignore the browser's font size. */
export function applyFontScale(
  style: StyleProp<TextStyle>,
  { allowFontScaling = true, maxFontSizeMultiplier }: FontScaleLimits = {},
): StyleProp<TextStyle> {
  if (FONT_SCALE === 1 || !allowFontScaling) return style;
  const scale = Math.min(FONT_SCALE, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
