import { messageTextSchema } from '@sumbi/core/messages/endpoints';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ContentColumn } from '../../components/layout/ContentColumn';
import { MessageInput } from '../../components/MessageInput';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeIssue } from '../../lib/errorMessages';
import { deleteLocalMedia, type LocalMedia } from '../../services/media/localMedia';
import { LocalMediaThumbnail } from '../media/LocalMediaThumbnail';
import { MediaPickerSheet } from '../media/MediaPickerSheet';
import {
  takeMessageDraft,
  updateMessageDraft,
  useMessageDraft,
  type DraftOwner,
} from './draftStore';
import { useSendMessage } from './useOutbox';

const THUMBNAIL_SIZE = 72;

export function ThreadComposer(owner: DraftOwner): ReactElement {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const { text, photo } = useMessageDraft(owner);
  const sendMessage = useSendMessage(owner.threadId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const textIssue = messageTextSchema.safeParse(text).error?.issues[0];

  function replacePhoto(newPhoto: LocalMedia | null): void {
    updateMessageDraft(owner, { photo: newPhoto });
    if (photo) void deleteLocalMedia(photo);
  }

  function sendDraft(): void {
    const draft = takeMessageDraft(owner);
    if (!draft) return;
    sendMessage({
      ...owner,
      id: randomUUID(),
      text: draft.text.trim(),
      photo: draft.photo,
      createdAt: new Date().toISOString(),
    });
  }

  return (
    <>
      {photo && (
        <View className="border-t border-border bg-bar">
          <ContentColumn className="flex-row items-center gap-1 px-4 py-2">
            <LocalMediaThumbnail media={photo} size={THUMBNAIL_SIZE} />
            <IconButton
              icon="close"
              label={t('composer.removePhoto')}
              onPress={() => replacePhoto(null)}
            />
          </ContentColumn>
        </View>
      )}
      <MessageInput
        label={t('composer.label')}
        value={text}
        onChangeText={(newText) => updateMessageDraft(owner, { text: newText })}
        onSend={sendDraft}
        disabled={!isOnline}
        hasAttachment={photo !== null}
        error={textIssue && describeIssue(textIssue)}
        leading={
          <IconButton
            icon="image-outline"
            color="accent"
            label={t('composer.addPhoto')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      <MediaPickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        kinds={['image']}
        maxCount={1}
        onPicked={([pickedPhoto]) => pickedPhoto && replacePhoto(pickedPhoto)}
      />
    </>
  );
}
