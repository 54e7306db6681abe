import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashState } from '../../components/states/CrashState';
import { BackgroundTasks } from '../../features/shell/BackgroundTasks';
import { SideRail } from '../../features/shell/MainMenu';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useOverlayCount } from '../../stores/overlayStore';
import CrashScreen from './CrashScreen';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which would override carousels and sliders.
  fullScreenGestureEnabled: false,
};

/** Shown when a menu or a background task throws, outside any screen's boundary. */
export const ErrorBoundary = CrashState;

export default function RootLayout(): ReactElement {
  const { isDark, colors } = useTheme();
  const { hasRail } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isCovered = useOverlayCount((count) => count > 0);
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
        // Otherwise toggling aria-hidden could flatten this view and reparent the native screens.
        collapsable={false}
        aria-hidden={isCovered}
        className="flex-1 flex-row bg-bar"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {hasRail && <SideRail />}
        <View className="flex-1">
          <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={CrashScreen} />
        </View>
      </View>
      <BackgroundTasks />
    </ThemeProvider>
  );
}
