import type { NotificationCategory } from '@sumbi/core/accounts/user';
import type { Notification } from '@sumbi/core/notifications/endpoints';
import {
  NOTIFICATION_KIND_CATEGORIES,
  type NotificationKind,
} from '@sumbi/core/notifications/kinds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Avatar } from '../../components/media/Avatar';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';
import { useFormatters } from '../../hooks/useFormatters';
import { describeNotification } from './describeNotification';
import { openNotification } from './openNotification';

const AVATAR_SIZE = 44;

interface Tile {
  icon: IconName;
  tone: Tone;
}

const CATEGORY_TILES: Record<NotificationCategory | 'system', Tile> = {
  likes: { icon: 'heart', tone: 'danger' },
  comments: { icon: 'comment', tone: 'accent' },
  follows: { icon: 'account-plus', tone: 'success' },
  messages: { icon: 'email', tone: 'accent' },
  bookings: { icon: 'calendar-check-outline', tone: 'resort' },
  dives: { icon: 'notebook-outline', tone: 'success' },
  system: { icon: 'shield-check-outline', tone: 'accent' },
};

/** The kinds that their category's tile would misrepresent. */
const KIND_TILES: Partial<Record<NotificationKind, Tile>> = {
  booking_requested: { icon: 'calendar-clock-outline', tone: 'warning' },
  booking_declined: { icon: 'calendar-remove-outline', tone: 'danger' },
  booking_cancelled: { icon: 'calendar-remove-outline', tone: 'danger' },
  enrollment_updated: { icon: 'school-outline', tone: 'accent' },
  license_verified: { icon: 'card-account-details-outline', tone: 'success' },
};

function NotificationIcon({ notification }: { notification: Notification }): ReactElement {
  const { kind } = notification;
  const tile = KIND_TILES[kind] ?? CATEGORY_TILES[NOTIFICATION_KIND_CATEGORIES[kind] ?? 'system'];
  if (!notification.actor) return <IconTile {...tile} size={AVATAR_SIZE} />;
  return (
    <View>
      <Avatar member={notification.actor} size={AVATAR_SIZE} />
      <View className="absolute -bottom-1.5 -right-1.5 overflow-hidden rounded-full border-2 border-card">
        <IconTile {...tile} size={22} />
      </View>
    </View>
  );
}

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatRelativeTime } = useFormatters();
  const description = describeNotification(notification);
  const age = formatRelativeTime(notification.createdAt);
  const label = `${description} ${age}`;
  return (
    <Card
      flush
      accessibilityLabel={notification.read ? label : t('unreadLabel', { label })}
      onPress={() => void openNotification(notification)}
    >
      <View className="flex-row items-center gap-3.5 px-4 py-3">
        <NotificationIcon notification={notification} />
        <View className="flex-1 gap-0.5">
          <Text variant={notification.read ? 'body' : 'strong'}>{description}</Text>
          <Text variant="caption">{age}</Text>
        </View>
        {!notification.read && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
      </View>
    </Card>
  );
}
