import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from '../hooks/useTheme';
import { FONT_FAMILY } from '../services/fonts';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const { accent, onAccent, accentTint, card } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentTint,
      onPrimaryContainer: accent,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: accentTint,
      onSecondaryContainer: accent,
      background: colors.page,
      onBackground: colors.title,
      surface: card,
      onSurface: colors.title,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.inputBorder,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
