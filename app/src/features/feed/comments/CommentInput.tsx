import { newCommentSchema, type PostComment } from '@sumbi/core/posts/comment';
import { useMutation } from '@tanstack/react-query';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ContentColumn } from '../../../components/layout/ContentColumn';
import { MessageInput } from '../../../components/MessageInput';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeIssue } from '../../../lib/errorMessages';
import { MentionSuggestions } from '../MentionSuggestions';
import { createComment } from './commentQueries';
import { useCommentDraft, type CommentDraft } from './useCommentDraft';

export interface CommentInputHandle {
  focusInput(): void;
  startReply(parent: PostComment): void;
}

interface CommentInputProps {
  userId: string;
  postId: string;
  onSent(commentId: string): void;
  ref: Ref<CommentInputHandle>;
}

export function CommentInput({ userId, postId, onSent, ref }: CommentInputProps): ReactElement {
  const { t } = useTranslation('feed');
  const isOnline = useIsOnline();
  const input = useRef<TextInput>(null);
  const { draft, changeDraft, clearDraft } = useCommentDraft(userId, postId);
  const { mutate: sendComment, isPending } = useMutation({
    mutationFn: ({ id, text, parent }: CommentDraft) =>
      createComment(postId, { id, text, parentId: parent?.id ?? null }),
    onSuccess: (_response, { id }) => {
      clearDraft(id);
      onSent(id);
    },
  });

  function continueTyping(changes: Partial<CommentDraft>): void {
    changeDraft(changes);
    input.current?.focus();
  }

  useImperativeHandle(ref, () => ({
    focusInput: () => input.current?.focus(),
    startReply: ({ id, author, parentId }) => {
      // Replies are not nested further, so a reply to a reply names its addressee.
      const mention = parentId && author.id !== userId ? `@${author.handle} ` : '';
      continueTyping({ parent: { id, author }, text: draft.text || mention });
    },
  }));

  const issue = draft.text.trim()
    ? newCommentSchema.shape.text.safeParse(draft.text).error?.issues[0]
    : undefined;
  return (
    <View className="bg-bar">
      <ContentColumn className="px-4">
        <MentionSuggestions text={draft.text} onComplete={(text) => continueTyping({ text })} />
      </ContentColumn>
      {draft.parent && (
        <View className="border-t border-border bg-inset">
          <ContentColumn className="flex-row items-center pl-4 pr-2">
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {t('comments.replyingTo', { name: draft.parent.author.displayName })}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t('comments.cancelReply')}
              onPress={() => changeDraft({ parent: null })}
            />
          </ContentColumn>
        </View>
      )}
      <MessageInput
        ref={input}
        label={t('comments.add')}
        value={draft.text}
        onChangeText={(text) => changeDraft({ text })}
        onSend={() => sendComment(draft)}
        disabled={!isOnline}
        isSending={isPending}
        error={issue && describeIssue(issue)}
      />
    </View>
  );
}
