import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { Message } from '@sumbi/core/messages/endpoints';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { MediaImage } from '../../components/media/MediaImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { BUBBLE_PHOTO_WIDTH, BubbleText } from './BubbleText';

const MIN_PHOTO_ASPECT_RATIO = 2 / 3;
const MAX_PHOTO_ASPECT_RATIO = 2;

function BubblePhoto({ photo, onPress }: { photo: MediaRef; onPress(): void }): ReactElement {
  const { t } = useTranslation('messages');
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_PHOTO_ASPECT_RATIO),
    MAX_PHOTO_ASPECT_RATIO,
  );
  return (
    <Touchable
      aria-label={t('thread.openPhoto')}
      onPress={onPress}
      className="overflow-hidden rounded-[20px]"
    >
      <MediaImage
        isPrivate
        media={photo}
        width={BUBBLE_PHOTO_WIDTH}
        style={{ width: BUBBLE_PHOTO_WIDTH, height: BUBBLE_PHOTO_WIDTH / aspectRatio }}
      />
    </Touchable>
  );
}

interface MessageBubbleProps {
  message: Message;
  /** Sent by the viewer, or by a colleague at the viewer's resort. */
  isOwnSide: boolean;
  showsSender: boolean;
  showsTime: boolean;
  onOpenPhoto(photo: MediaRef): void;
  /** Shows a report button beside the bubble. */
  onReport?(): void;
}

export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { message, isOwnSide, showsSender, showsTime, onOpenPhoto, onReport } = props;
  const { text, photo } = message;
  const { t } = useTranslation('messages');
  const { formatTime } = useFormatters();
  const alignment = isOwnSide ? 'items-end' : 'items-start';
  return (
    <View testID="message" className={clsx('gap-1 px-4 py-0.5', alignment)}>
      {showsSender && (
        <Text variant="label" color="muted" className="px-1">
          {message.sender.displayName}
        </Text>
      )}
      <View className="max-w-[84%] flex-row items-center">
        <View className={clsx('shrink gap-1', alignment)}>
          {message.status === 'hidden' && (
            <Badge icon="eye-off-outline" label={t('hiddenMessage')} />
          )}
          {photo && <BubblePhoto photo={photo} onPress={() => onOpenPhoto(photo)} />}
          {text !== '' && <BubbleText text={text} isOwnSide={isOwnSide} />}
        </View>
        {onReport && (
          <IconButton
            icon="flag-outline"
            color="danger"
            label={t('thread.reportThisMessage')}
            onPress={onReport}
          />
        )}
      </View>
      {showsTime && (
        <Text variant="caption" className="px-1 pb-2">
          {formatTime(message.createdAt)}
        </Text>
      )}
    </View>
  );
}
