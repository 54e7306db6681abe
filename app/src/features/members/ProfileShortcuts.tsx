import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ShortcutGrid } from '../../components/ShortcutGrid';
import { DESTINATION_ICONS } from '../../config/destinations';
import { routes } from '../../config/routes';

const SHORTCUTS = ['saved', 'stamps', 'training', 'membership'] as const;

export function ProfileShortcuts(): ReactElement {
  const { t } = useTranslation('members');
  return (
    <Card flush className="py-1">
      <ShortcutGrid
        shortcuts={SHORTCUTS.map((destination) => ({
          icon: DESTINATION_ICONS[destination],
          label: t(`shortcuts.${destination}`),
          onPress: () => router.push(routes[destination]),
        }))}
      />
    </Card>
  );
}
