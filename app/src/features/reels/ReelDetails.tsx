import type { DiveFacts } from '@sumbi/core/posts/diveFacts';
import type { Post } from '@sumbi/core/posts/post';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Avatar } from '../../components/media/Avatar';
import { MediaBadge } from '../../components/media/MediaBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { routes } from '../../config/routes';
import { LinkedText } from '../feed/LinkedText';
import { PlaceLink } from '../feed/PlaceLink';
import { useDiveFactItems } from '../feed/useDiveFactItems';
import { FollowButton } from '../members/FollowButton';

function MainDiveFacts({ facts }: { facts: DiveFacts }): ReactElement {
  const items = useDiveFactItems({ ...facts, date: null, visibilityM: null, profileDepthsM: null });
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {items.map(({ name, icon, label, accessibilityLabel }) => (
        <View key={name} accessible role="img" aria-label={accessibilityLabel}>
          <MediaBadge icon={icon} label={label} />
        </View>
      ))}
    </View>
  );
}

/** A summary of the post. Its whole text and all of its dive facts are above its comments. */
export const ReelDetails = memo(function ReelDetails({
  post,
  hasCaption,
}: {
  post: Post;
  hasCaption: boolean;
}): ReactElement {
  const { t } = useTranslation('reels');
  const { author } = post;
  return (
    <View className="gap-0.5">
      {post.status === 'hidden' && (
        <Badge tone="warning" icon="eye-off-outline" label={t('underReview')} />
      )}
      <View className="flex-row items-center gap-2.5">
        <Touchable
          onPress={() => router.push(routes.member(author.handle))}
          className="min-h-12 shrink flex-row items-center gap-2.5"
        >
          <Avatar member={author} size={36} />
          <Text variant="strong" color="onMedia" numberOfLines={1} className="shrink">
            {author.displayName}
          </Text>
        </Touchable>
        {!post.isFollowingAuthor && <FollowButton compact member={author} isFollowing={false} />}
      </View>
      {hasCaption && post.text !== '' && (
        <LinkedText text={post.text} color="onMedia" numberOfLines={2} />
      )}
      <View className="flex-row">
        <PlaceLink post={post} color="onMedia" />
      </View>
      {hasCaption && post.diveFacts && <MainDiveFacts facts={post.diveFacts} />}
    </View>
  );
});
