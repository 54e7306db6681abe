import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DESTINATION_ICONS, type Destination } from '../../config/destinations';
import { routes } from '../../config/routes';
import { MAX_COMPACT_FONT_SCALE } from '../../config/tokens';
import { openTab } from '../../lib/navigation';

interface MenuItemProps {
  destination: Destination;
  isActive: boolean;
  unreadCount: number;
  className: string;
}

export function MenuItem({
  destination,
  isActive,
  unreadCount,
  className,
}: MenuItemProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`menu.${destination}`);
  const color = isActive ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={unreadCount > 0 ? t('menu.withUnread', { label, count: unreadCount }) : label}
      onPress={() => openTab(routes[destination])}
      className={clsx('min-h-16 items-center justify-center gap-0.5', className)}
    >
      <View
        className={clsx(
          'h-[34px] w-[34px] items-center justify-center rounded-full',
          isActive ? 'bg-accentTint' : 'bg-bar',
        )}
      >
        <Icon name={DESTINATION_ICONS[destination]} size={23} color={color} />
        <CountBadge count={unreadCount} className="absolute -right-2 -top-0.5" />
      </View>
      <Text
        variant="micro"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
