import type { PostComment } from '@sumbi/core/posts/comment';
import clsx from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Avatar } from '../../../components/media/Avatar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { routes } from '../../../config/routes';
import { useFormatters } from '../../../hooks/useFormatters';
import { LinkedText } from '../LinkedText';

interface CommentRowProps {
  comment: PostComment;
  isIndented: boolean;
  onReply(comment: PostComment): void;
  onOpenMenu(comment: PostComment): void;
  onNavigate?(): void;
}

export function CommentRow({
  comment,
  isIndented,
  onReply,
  onOpenMenu,
  onNavigate,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation('feed');
  const { formatRelativeTime } = useFormatters();
  const { author } = comment;

  function openAuthor(): void {
    onNavigate?.();
    router.push(routes.member(author.handle));
  }

  return (
    <View
      testID="comment"
      className={clsx('flex-row items-start pr-1 pt-1', isIndented ? 'pl-12' : 'pl-2.5')}
    >
      <Touchable
        aria-label={author.displayName}
        onPress={openAuthor}
        className="h-12 w-12 items-center pt-1.5"
      >
        <Avatar member={author} size={isIndented ? 28 : 36} />
      </Touchable>
      <View className="flex-1 pl-1 pt-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" numberOfLines={1} className="shrink">
            {author.displayName}
          </Text>
          <Text variant="caption">{formatRelativeTime(comment.createdAt)}</Text>
        </View>
        <LinkedText text={comment.text} onNavigate={onNavigate} />
        {comment.status === 'hidden' ? (
          <Text variant="caption" color="warning" className="pb-2">
            {t('underReview')}
          </Text>
        ) : (
          <Touchable
            onPress={() => onReply(comment)}
            className="-mt-2 min-h-12 min-w-12 justify-center self-start"
          >
            <Text variant="label" color="muted">
              {t('comments.reply')}
            </Text>
          </Touchable>
        )}
      </View>
      <IconButton
        icon="dots-horizontal"
        color="muted"
        label={t('comments.options')}
        onPress={() => onOpenMenu(comment)}
      />
    </View>
  );
}
