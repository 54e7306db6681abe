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

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const textColor = colors[color ?? DEFAULT_COLORS[variant] ?? 'title'];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={applyFontScale(
        [typeScale[variant], { fontFamily: FONT_FAMILY, color: textColor }, style],
        props,
      )}
    />
  );
}
