import { useWindowDimensions, type StyleProp, type TextProps, type TextStyle } from 'react-native';

export type FontScaleLimits = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** The user's text size as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone scales text itself, so `style` is returned unchanged. */
export function applyFontScale(
  style: StyleProp<TextStyle>,
  _limits?: FontScaleLimits,
): StyleProp<TextStyle> {
  return style;
}
