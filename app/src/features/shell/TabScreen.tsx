import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/layout/Page';
import { Text } from '../../components/Text';
import type { Destination } from '../../config/destinations';
import { routes } from '../../config/routes';
import { MAX_COMPACT_FONT_SCALE } from '../../config/tokens';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { usePreference } from '../../stores/preferenceStore';
import { useCurrentUser } from '../../stores/sessionStore';
import { useUnreadCounts } from '../notifications/useUnreadCounts';
import { MenuSheet } from './MenuSheet';

interface TabScreenProps {
  destination: Destination;
  /** At most one outlined IconButton, so that the header fits 320 dp. */
  action?: ReactNode;
  children: ReactNode;
}

/** A top-level screen, under the brand header. */
export function TabScreen({ destination, action, children }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const { hasRail } = useWindowLayout();
  const user = useCurrentUser();
  const unreadCounts = useUnreadCounts();
  const hasMessagesTab = usePreference('menuOrder').includes('messages');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const unreadMenuCount = hasMessagesTab ? 0 : unreadCounts.messages;
  const addUnreadCount = (label: string, count: number): string =>
    count > 0 ? t('menu.withUnread', { label, count }) : label;

  const header = (
    <>
      <View className="flex-1 flex-row items-center gap-2.5 pl-2">
        <BrandMark />
        <View className="flex-1">
          <Text variant="micro" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('appName')}
          </Text>
          <Text
            variant="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t(`menu.${destination}`)}
          </Text>
        </View>
      </View>
      {action}
      {user && (
        <IconButton
          variant="outlined"
          icon="bell-outline"
          label={addUnreadCount(t('menu.notifications'), unreadCounts.notifications)}
          badgeCount={unreadCounts.notifications}
          onPress={() => router.push(routes.notifications)}
        />
      )}
      <IconButton
        variant="outlined"
        icon="menu"
        label={addUnreadCount(t('menu.title'), unreadMenuCount)}
        badgeCount={unreadMenuCount}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );
  return (
    <Page header={header} isAboveMenu={!hasRail}>
      {children}
      <MenuSheet visible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Page>
  );
}
