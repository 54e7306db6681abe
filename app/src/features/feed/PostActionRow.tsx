import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import type { PostActions } from './usePostActions';

interface ActionPillProps {
  icon: IconName;
  label: string;
  count?: number;
  isActive?: boolean;
  onPress(): void;
}

function ActionPill({ icon, label, count = 0, isActive, onPress }: ActionPillProps): ReactElement {
  const countText = useFormatters().formatNumber(count);
  const color = isActive ? 'danger' : 'title';
  return (
    <Touchable aria-label={label} onPress={() => onPress()} className="min-h-12 justify-center">
      <View
        className={clsx(
          'min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full px-3',
          isActive ? 'bg-dangerTint' : 'bg-inset',
        )}
      >
        <Icon name={icon} size={21} color={color} />
        {count > 0 && (
          <Text variant="label" color={color}>
            {countText}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface PostActionRowProps {
  actions: PostActions;
  commentCount: number;
  onOpenComments(): void;
}

export function PostActionRow({
  actions,
  commentCount,
  onOpenComments,
}: PostActionRowProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const { isLiked, isSaved, likeCount } = actions;
  const likeLabel = t(isLiked ? 'post.unlike' : 'post.like');
  return (
    <View className="flex-row items-center gap-2 pl-4 pr-1">
      <ActionPill
        icon={isLiked ? 'heart' : 'heart-outline'}
        label={
          likeCount > 0
            ? t('post.withLikeCount', { label: likeLabel, count: likeCount })
            : likeLabel
        }
        count={likeCount}
        isActive={isLiked}
        onPress={actions.toggleLike}
      />
      <ActionPill
        icon="chat-outline"
        label={
          commentCount > 0 ? t('comments.withCount', { total: commentCount }) : t('comments.title')
        }
        count={commentCount}
        onPress={onOpenComments}
      />
      <ActionPill icon="share-outline" label={t('common:actions.share')} onPress={actions.share} />
      <View className="flex-1" />
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'accent' : 'title'}
        label={t(isSaved ? 'post.unsave' : 'post.save')}
        onPress={actions.toggleSave}
      />
    </View>
  );
}
