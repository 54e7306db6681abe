import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackgroundTasks } from '../../features/shell/BackgroundTasks';
import { SideRail } from '../../features/shell/MainMenu';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import CrashScreen from './CrashScreen';

export default function RootLayout(): ReactElement {
  const { isDark, colors } = useTheme();
  const { hasRail } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.bar },
    }),
    [isDark, colors],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      <View
        id="app-content"
        className="flex-1 flex-row bg-bar"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {hasRail && <SideRail />}
        <View className="flex-1">
          <Stack
            screenOptions={{ headerShown: false }}
            unstable_screenErrorBoundary={CrashScreen}
          />
        </View>
      </View>
      <BackgroundTasks />
    </ThemeProvider>
  );
}
