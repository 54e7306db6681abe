import { MENU_FEATURES } from '@sumbi/core/accounts/menu';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { ShortcutGrid } from '../../components/ShortcutGrid';
import { Text } from '../../components/Text';
import { DESTINATION_ICONS, type Destination } from '../../config/destinations';
import { routes } from '../../config/routes';
import { openTab } from '../../lib/navigation';
import { useCurrentUser } from '../../stores/sessionStore';
import { useUnreadCounts } from '../notifications/useUnreadCounts';

const PERSONAL_DESTINATIONS: Destination[] = [
  'saved',
  'stamps',
  'training',
  'membership',
  'settings',
];

interface DestinationGridProps {
  title: string;
  destinations: readonly Destination[];
  onSelect(href: Href): void;
}

function DestinationGrid({ title, destinations, onSelect }: DestinationGridProps): ReactElement {
  const { t } = useTranslation();
  const unreadCounts = useUnreadCounts();
  return (
    <View>
      <Text variant="label" color="muted">
        {title}
      </Text>
      <ShortcutGrid
        tileSize={50}
        shortcuts={destinations.map((destination) => ({
          icon: DESTINATION_ICONS[destination],
          label: t(`menu.${destination}`),
          unreadCount: destination === 'messages' ? unreadCounts.messages : 0,
          onPress: () => onSelect(routes[destination]),
        }))}
        className="-mx-2"
      />
    </View>
  );
}

/** Reaches every feature, including those that are not in the member's menu. */
export function MenuSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isModerator = useCurrentUser()?.roles.includes('moderator');
  return (
    <Sheet visible={visible} title={t('menu.title')} onClose={onClose}>
      <DestinationGrid
        title={t('menu.explore')}
        destinations={MENU_FEATURES}
        onSelect={(href) => {
          onClose();
          openTab(href);
        }}
      />
      <DestinationGrid
        title={t('menu.yours')}
        destinations={
          isModerator ? [...PERSONAL_DESTINATIONS, 'moderation'] : PERSONAL_DESTINATIONS
        }
        onSelect={(href) => {
          onClose();
          router.push(href);
        }}
      />
    </Sheet>
  );
}
