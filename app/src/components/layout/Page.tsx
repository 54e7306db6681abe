import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { OfflineBanner } from '../states/OfflineBanner';

interface PageProps {
  header: ReactNode;
  /** True when the bottom menu is below the page and covers the bottom inset. */
  isAboveMenu?: boolean;
  children: ReactNode;
}

/** The header bar, offline banner, background and safe areas that every screen shares. */
export function Page({ header, isAboveMenu, children }: PageProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.pageTop, colors.pageBottom]} style={{ flex: 1 }}>
      <View
        role="banner"
        className="border-b border-border bg-bar"
        style={{ paddingTop: insets.top }}
      >
        <View className="min-h-[58px] flex-row items-center px-2">{header}</View>
      </View>
      <OfflineBanner />
      <View
        role="main"
        className="flex-1"
        style={{ marginBottom: isAboveMenu ? 0 : insets.bottom }}
      >
        {children}
      </View>
    </LinearGradient>
  );
}
