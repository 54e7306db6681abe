import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DESTINATION_ICONS } from '../../config/destinations';
import { routes } from '../../config/routes';

const SHORTCUTS = ['saved', 'stamps', 'training', 'membership'] as const;

export function ProfileShortcuts(): ReactElement {
  const { t } = useTranslation('members');
  return (
    <Card flush className="flex-row px-1">
      {SHORTCUTS.map((destination) => (
        <Touchable
          key={destination}
          onPress={() => router.push(routes[destination])}
          className="flex-1 items-center gap-1.5 py-3"
        >
          <IconTile icon={DESTINATION_ICONS[destination]} />
          <Text variant="micro" color="body" className="text-center">
            {t(`shortcuts.${destination}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
