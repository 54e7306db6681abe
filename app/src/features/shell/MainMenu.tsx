import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { routes } from '../../config/routes';
import { usePreference } from '../../stores/preferenceStore';
import { useUnreadCounts } from '../notifications/useUnreadCounts';
import { MenuItem } from './MenuItem';

function MenuItems({ isHorizontal }: { isHorizontal: boolean }): ReactElement {
  const { t } = useTranslation();
  const pathname = usePathname();
  const menuOrder = usePreference('menuOrder');
  const unreadCounts = useUnreadCounts();
  return (
    <View
      role="tablist"
      aria-label={t('menu.main')}
      className={isHorizontal ? 'flex-row' : 'gap-1 py-2'}
    >
      {[...menuOrder, 'profile' as const].map((destination) => (
        <MenuItem
          key={destination}
          destination={destination}
          isActive={pathname === routes[destination]}
          unreadCount={destination === 'messages' ? unreadCounts.messages : 0}
          className={isHorizontal ? 'flex-1' : 'px-1'}
        />
      ))}
    </View>
  );
}

export function BottomMenu(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      testID="bottom-menu"
      role="navigation"
      className="border-t border-border bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      <MenuItems isHorizontal />
    </View>
  );
}

export function SideRail(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View testID="side-rail" role="navigation" className="w-[84px] border-r border-border bg-bar">
      <ScrollView contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <MenuItems isHorizontal={false} />
      </ScrollView>
    </View>
  );
}
