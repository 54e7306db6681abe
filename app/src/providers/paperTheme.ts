import { configureFonts, type MD3Theme } from 'react-native-paper';
import type { Theme } from '../hooks/useTheme';
import { FONT_FAMILY } from '../services/fonts';

type PaperTheme = Pick<MD3Theme, 'dark' | 'fonts' | 'colors'>;

/** Sets every colour. Importing one of Paper's own themes as a base would bundle all of Paper. */
export function createPaperTheme({ isDark, colors }: Theme): PaperTheme {
  const { accent, onAccent, accentTint, card } = colors;
  return {
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentTint,
      onPrimaryContainer: accent,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: accentTint,
      onSecondaryContainer: accent,
      tertiary: accent,
      onTertiary: onAccent,
      tertiaryContainer: accentTint,
      onTertiaryContainer: accent,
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
      inverseSurface: colors.title,
      inverseOnSurface: card,
      inversePrimary: accentTint,
      error: colors.danger,
      onError: onAccent,
      errorContainer: colors.dangerTint,
      onErrorContainer: colors.danger,
      shadow: colors.shadow,
      scrim: colors.scrim,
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
