import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../config/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import type { PostActions } from '../feed/usePostActions';

type ActionButtonProps = ComponentProps<typeof IconButton> & { count?: number };

function ActionButton({ count, ...buttonProps }: ActionButtonProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View className="items-center">
      <IconButton {...buttonProps} variant="overMedia" />
      {count !== undefined && (
        <Text
          variant="label"
          color="onMedia"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="-mt-0.5"
        >
          {formatNumber(count)}
        </Text>
      )}
    </View>
  );
}

interface ReelActionsProps {
  actions: PostActions;
  commentCount: number;
  isRow: boolean;
  onOpenComments(): void;
  onOpenMenu(): void;
}

export function ReelActions(props: ReelActionsProps): ReactElement {
  const { isLiked, isSaved, likeCount, toggleLike, toggleSave, share } = props.actions;
  const { t } = useTranslation(['feed', 'common']);
  return (
    <View className={clsx('gap-1', props.isRow && 'flex-row')}>
      <ActionButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        color={isLiked ? 'danger' : 'onMedia'}
        label={t(isLiked ? 'post.unlike' : 'post.like')}
        count={likeCount}
        onPress={toggleLike}
      />
      <ActionButton
        icon="chat-outline"
        label={t('comments.title')}
        count={props.commentCount}
        onPress={props.onOpenComments}
      />
      <ActionButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'accent' : 'onMedia'}
        label={t(isSaved ? 'post.unsave' : 'post.save')}
        onPress={toggleSave}
      />
      <ActionButton icon="share-outline" label={t('common:actions.share')} onPress={share} />
      <ActionButton icon="dots-horizontal" label={t('menu.title')} onPress={props.onOpenMenu} />
    </View>
  );
}
