import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { LocalMediaThumbnail } from '../media/LocalMediaThumbnail';
import { BUBBLE_PHOTO_WIDTH, BubbleText } from './BubbleText';
import type { OutgoingMessage } from './outbox';
import { discardOutgoingMessage, useIsSending, useSendMessage } from './useOutbox';

/** A message that is sending, or that failed and can be retried. */
export function OutgoingBubble({ message }: { message: OutgoingMessage }): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const isOnline = useIsOnline();
  const isSending = useIsSending(message.id);
  const sendMessage = useSendMessage(message.threadId);
  return (
    <View testID="outgoing-message" className="items-end gap-1 px-4 py-0.5">
      <View className="max-w-[84%] items-end gap-1">
        {message.photo && <LocalMediaThumbnail media={message.photo} size={BUBBLE_PHOTO_WIDTH} />}
        {message.text !== '' && <BubbleText isOwnSide text={message.text} />}
      </View>
      {isSending ? (
        <Text variant="caption" className="px-1 pb-2">
          {t('thread.sending')}
        </Text>
      ) : (
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          <Text variant="label" color="danger" role="alert">
            {t('thread.notSent')}
          </Text>
          <Pill
            label={t('common:actions.delete')}
            onPress={() => discardOutgoingMessage(message)}
          />
          <Pill
            selected
            label={t('common:actions.retry')}
            disabled={!isOnline}
            onPress={() => sendMessage(message)}
          />
        </View>
      )}
    </View>
  );
}
