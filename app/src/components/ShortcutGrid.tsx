import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { CountBadge } from './CountBadge';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ShortcutGridProps {
  shortcuts: { icon: IconName; label: string; unreadCount?: number; onPress(): void }[];
  tileSize?: number;
  className?: string;
}

/** Labelled icon tiles, four to a row, or two with large text. */
export function ShortcutGrid({ shortcuts, tileSize, className }: ShortcutGridProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View className={clsx('flex-row flex-wrap', className)}>
      {shortcuts.map(({ icon, label, unreadCount = 0, onPress }) => (
        <Touchable
          key={label}
          aria-label={unreadCount > 0 ? t('menu.withUnread', { label, count: unreadCount }) : label}
          onPress={() => onPress()}
          className={clsx(
            'items-center gap-1.5 rounded-control py-2.5',
            isTextLarge ? 'w-1/2' : 'w-1/4',
          )}
        >
          <View>
            <IconTile icon={icon} size={tileSize} />
            <CountBadge count={unreadCount} className="absolute -right-1 -top-1" />
          </View>
          <Text variant="micro" color="body" className="max-w-full text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
