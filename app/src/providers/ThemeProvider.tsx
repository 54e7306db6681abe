import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { renderGlyph } from '../components/Icon';
import { darkColors, lightColors } from '../config/tokens';
import { ThemeContext } from '../hooks/useTheme';
import { applySystemAppearance } from '../services/systemAppearance';
import { usePreference } from '../stores/preferenceStore';
import { createPaperTheme } from './paperTheme';

// Paper's own icon has the img role without a name.
const PAPER_SETTINGS = { icon: renderGlyph };

interface ThemeProviderProps {
  children: ReactNode;
  /** Drawn above Paper's portals. */
  overlay?: ReactNode;
}

/** Resolves the scheme once and gives the same colours to NativeWind, Paper and the system. */
export function ThemeProvider({ children, overlay }: ThemeProviderProps): ReactElement {
  const setting = usePreference('theme');
  const locale = usePreference('locale');
  const systemScheme = useColorScheme();
  const isDark = (setting === 'system' ? systemScheme : setting) === 'dark';
  const theme = useMemo(() => ({ isDark, colors: isDark ? darkColors : lightColors }), [isDark]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const colorVariables = useMemo(() => vars(theme.colors), [theme]);

  useEffect(() => applySystemAppearance(setting, locale), [setting, locale]);
  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={colorVariables} className="flex-1 bg-page">
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
        {overlay}
      </View>
    </ThemeContext>
  );
}
