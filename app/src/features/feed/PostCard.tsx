import type { Post } from '@sumbi/core/posts/post';
import { getExcerpt } from '@sumbi/core/posts/textTokens';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { routes } from '../../config/routes';
import { DiveFactChips } from './DiveFactChips';
import { LinkedText } from './LinkedText';
import { PostActionRow } from './PostActionRow';
import { PostHeader } from './PostHeader';
import { PostMediaFrame } from './PostMediaFrame';
import { usePostActions } from './usePostActions';

const EXCERPT_CHARACTERS = 180;
const EXCERPT_LINES = 4;

interface PostCardProps {
  post: Post;
  /** Shows the whole text instead of an excerpt. */
  isExpanded?: boolean;
  /** Lets the current video play. A screen sets it on at most one card. */
  isActive?: boolean;
  /** Called for the text and the comment button. Defaults to opening the post's screen. */
  onOpen?(postId: string): void;
  onRemoved?(): void;
}

function openPost(postId: string): void {
  router.push(routes.post(postId));
}

function PostExcerpt({ post, onPress }: { post: Post; onPress(): void }): ReactElement {
  const { t } = useTranslation('feed');
  // An id instead of a flag, because a list recycles this component for other posts.
  const [expandedPostId, setExpandedPostId] = useState<string>();
  const text =
    expandedPostId === post.id
      ? post.text
      : getExcerpt(post.text, EXCERPT_CHARACTERS, EXCERPT_LINES);
  const isTruncated = text !== post.text;
  return (
    <View className="px-4">
      <LinkedText
        text={isTruncated ? `${text.trimEnd()}…` : text}
        color="title"
        suppressHighlighting
        onPress={(event) => {
          // In a browser, the click on a nested link bubbles up to here.
          if (!event.defaultPrevented) onPress();
        }}
      />
      {isTruncated && (
        <Touchable
          onPress={() => setExpandedPostId(post.id)}
          className="-my-2 min-h-12 min-w-12 justify-center self-start"
        >
          <Text variant="label" color="muted">
            {t('post.readMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export const PostCard = memo(function PostCard(props: PostCardProps): ReactElement {
  const { post, isExpanded, isActive = false, onOpen = openPost, onRemoved } = props;
  const { t } = useTranslation('feed');
  const actions = usePostActions(post);
  return (
    <View
      role="article"
      testID="post-card"
      className="gap-2 border-b border-border bg-card pb-2 pt-3"
    >
      <PostHeader post={post} onRemoved={onRemoved} />
      {post.status === 'hidden' && (
        <View className="px-4">
          <Notice tone="warning" icon="eye-off-outline" message={t('underReview')} />
        </View>
      )}
      {post.text !== '' &&
        (isExpanded ? (
          <LinkedText selectable text={post.text} color="title" className="px-4" />
        ) : (
          <PostExcerpt post={post} onPress={() => onOpen(post.id)} />
        ))}
      <PostMediaFrame post={post} isActive={isActive} onLike={actions.like} />
      {post.diveFacts && (
        <View className="px-4 pt-1">
          <DiveFactChips facts={post.diveFacts} />
        </View>
      )}
      <PostActionRow
        actions={actions}
        commentCount={post.commentCount}
        onOpenComments={() => onOpen(post.id)}
      />
    </View>
  );
});
