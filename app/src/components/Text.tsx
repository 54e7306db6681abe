import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type ColorName } from '../config/tokens';
import { useTheme } from '../hooks/useTheme';
import { FONT_FAMILY } from '../services/fonts';
import { applyFontScale } from './fontScale';

type TextVariant = keyof typeof typeScale;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  caption: 'muted',
  micro: 'muted',
};

// Large type grows less than body text, as in the platforms' own type scales.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.35, title: 1.6 };

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const textColor = colors[color ?? DEFAULT_COLORS[variant] ?? 'title'];
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALES[variant], ...props };
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={applyFontScale(
        [typeScale[variant], { fontFamily: FONT_FAMILY, color: textColor }, style],
        textProps,
      )}
    />
  );
}
