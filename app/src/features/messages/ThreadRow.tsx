import type { Thread } from '@sumbi/core/messages/endpoints';
import { truncateText } from '@sumbi/core/text/characters';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { useFontScale } from '../../components/fontScale';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentUser } from '../../stores/sessionStore';
import { ThreadAvatar } from './ThreadAvatar';
import { useThreadLabels } from './useThreadLabels';

const MAX_PREVIEW_LENGTH = 120;
/** With larger text, the time beside the name would leave it only a few letters. */
const MAX_INLINE_TIME_FONT_SCALE = 1.2;

function useMessagePreview({ lastMessage }: Thread): string {
  const { t } = useTranslation('messages');
  const user = useCurrentUser();
  if (!lastMessage) return '';
  if (lastMessage.status === 'hidden') return t('hiddenMessage');
  const text =
    truncateText(lastMessage.text.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH) || t('list.photo');
  return lastMessage.sender.id === user?.id ? t('list.ownPreview', { text }) : text;
}

interface ThreadRowProps {
  thread: Thread;
  isSelected: boolean;
  onPress(): void;
}

export function ThreadRow({ thread, isSelected, onPress }: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { title, subtitle } = useThreadLabels(thread);
  const preview = useMessagePreview(thread);
  const { lastMessage, unreadCount } = thread;
  const hasLargeText = useFontScale() > MAX_INLINE_TIME_FONT_SCALE;
  const hasUnread = unreadCount > 0;
  const titleLabel = hasUnread ? t('menu.withUnread', { label: title, count: unreadCount }) : title;
  return (
    <Card
      flush
      selected={isSelected}
      accessibilityLabel={`${titleLabel}: ${preview}`}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3 px-4 py-3">
        <ThreadAvatar thread={thread} size={48} />
        <View className="flex-1 gap-0.5">
          <View className={clsx(!hasLargeText && 'flex-row items-center gap-2')}>
            <Text variant="strong" numberOfLines={1} className="shrink grow">
              {title}
            </Text>
            {lastMessage && (
              <Text variant="caption" className="shrink-0">
                {formatRelativeTime(lastMessage.createdAt)}
              </Text>
            )}
          </View>
          {thread.booking && (
            <Text variant="label" color="resort" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          <View className="flex-row items-center gap-2">
            <Text color={hasUnread ? 'title' : 'muted'} numberOfLines={1} className="flex-1">
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </View>
    </Card>
  );
}
