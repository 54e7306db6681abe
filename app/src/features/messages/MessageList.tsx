import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { Message, Thread } from '@sumbi/core/messages/endpoints';
import type { MessageHistory } from '@sumbi/core/messages/history';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { GiftedChat, type IMessage, type MessageProps } from 'react-native-gifted-chat';
import { Button } from '../../components/Button';
import { ImageViewer } from '../../components/media/ImageViewer';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MessageBubble } from './MessageBubble';
import type { OutgoingMessage } from './outbox';
import { OutgoingBubble } from './OutgoingBubble';
import { useLoadEarlierMessages } from './threadQueries';
import { useOutgoingMessages } from './useOutbox';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

interface ChatItem extends IMessage {
  source: Message | OutgoingMessage;
}

function createChatItem(source: Message | OutgoingMessage): ChatItem {
  return {
    source,
    _id: source.id,
    text: source.text,
    createdAt: Date.parse(source.createdAt),
    user: { _id: 'sender' in source ? source.sender.id : source.senderId },
  };
}

/** A sender's messages in quick succession share one name and time. `neighbor` is `{}` at an end. */
function isInSameGroup(item: ChatItem, neighbor: Partial<ChatItem> = {}): boolean {
  const intervalMs = Math.abs(Number(item.createdAt) - Number(neighbor.createdAt));
  return neighbor.user?._id === item.user._id && intervalMs < GROUP_INTERVAL_MS;
}

interface MessageListProps {
  viewerId: string;
  threadId: string;
  /** Undefined while it loads. */
  thread: Thread | undefined;
  history: MessageHistory;
  /** Set while the viewer chooses a message to report. */
  onReportMessage?(messageId: string): void;
}

export function MessageList(props: MessageListProps): ReactElement {
  const { viewerId, threadId, thread, history, onReportMessage } = props;
  const { t } = useTranslation('messages');
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<ChatItem>>(null);
  const [openPhoto, setOpenPhoto] = useState<MediaRef | null>(null);
  const loadEarlier = useLoadEarlierMessages(threadId);
  const outgoingMessages = useOutgoingMessages(viewerId, threadId, history.items);

  const newestOutgoingId = outgoingMessages[0]?.id;
  useEffect(() => {
    if (newestOutgoingId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestOutgoingId]);

  function renderMessage(itemProps: MessageProps<ChatItem>): ReactElement {
    const { currentMessage: item, previousMessage, nextMessage } = itemProps;
    const message = item.source;
    if (!('sender' in message)) return <OutgoingBubble message={message} />;
    const isOwn = message.sender.id === viewerId;
    const isOwnSide = thread?.peer ? message.sender.id !== thread.peer.id : isOwn;
    const isReportable = onReportMessage && !isOwn && message.status === 'active';
    return (
      <MessageBubble
        message={message}
        isOwnSide={isOwnSide}
        showsSender={Boolean(thread?.booking) && !isOwn && !isInSameGroup(item, previousMessage)}
        showsTime={!isInSameGroup(item, nextMessage)}
        onOpenPhoto={setOpenPhoto}
        onReport={isReportable ? () => onReportMessage(message.id) : undefined}
      />
    );
  }

  // The list turns this element upright through its style, so it must be a View.
  const emptyState = (
    <View style={{ flexGrow: 1 }}>
      <EmptyState
        icon="message-outline"
        title={t('thread.emptyTitle')}
        hint={t(thread?.booking ? 'thread.emptyBookingHint' : 'thread.emptyHint')}
      />
    </View>
  );

  return (
    <>
      <GiftedChat<ChatItem>
        messages={[...outgoingMessages, ...history.items].map(createChatItem)}
        user={{ _id: viewerId }}
        messagesContainerRef={listRef as RefObject<FlatList<ChatItem>>}
        renderMessage={renderMessage}
        renderDay={({ createdAt }) => (
          <Text variant="label" color="muted" className="py-3 text-center">
            {formatDate(new Date(createdAt).toISOString(), 'weekday')}
          </Text>
        )}
        isDayAnimationEnabled={false}
        loadEarlierMessagesProps={{
          isAvailable: history.nextCursor !== null && isOnline,
          isLoading: loadEarlier.isPending,
          isInfiniteScrollEnabled: !loadEarlier.isError,
          onPress: () => history.nextCursor && loadEarlier.mutate(history.nextCursor),
        }}
        renderLoadEarlier={({ isLoading, onPress }) => (
          <Button
            variant="text"
            label={t('thread.loadEarlier')}
            loading={isLoading}
            onPress={onPress}
          />
        )}
        listProps={{
          tabIndex: 0,
          initialNumToRender: 20,
          ListEmptyComponent: emptyState,
          contentContainerStyle: { flexGrow: 1, paddingVertical: 8 },
        }}
        // ThreadView holds the composer and keeps both above the keyboard.
        renderInputToolbar={() => null}
        keyboardAvoidingViewProps={{ enabled: false }}
        disableKeyboardProvider
      />
      {openPhoto && (
        <ImageViewer isPrivate images={[openPhoto]} onClose={() => setOpenPhoto(null)} />
      )}
    </>
  );
}
