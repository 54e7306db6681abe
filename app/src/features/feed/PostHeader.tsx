import type { Post } from '@sumbi/core/posts/post';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Avatar } from '../../components/media/Avatar';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { routes } from '../../config/routes';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../lib/joinFacts';
import { FollowButton } from '../members/FollowButton';
import { PlaceLink } from './PlaceLink';
import { PostMenuSheet } from './PostMenuSheet';

const AVATAR_SIZE = 42;

export function PostHeader({ post, onRemoved }: { post: Post; onRemoved?(): void }): ReactElement {
  const { t } = useTranslation('feed');
  const { formatRelativeTime } = useFormatters();
  // The menu keeps its own post, because a list can recycle this row while the menu is open.
  const [menu, setMenu] = useState<{ post: Post; visible: boolean }>();
  const details = [
    formatRelativeTime(post.createdAt),
    (post.type === 'review' || post.type === 'story') && t(`types.${post.type}`),
    post.editedAt && t('post.edited'),
  ];
  return (
    <View>
      <View className="flex-row items-center pl-4 pr-1">
        <Touchable
          onPress={() => router.push(routes.member(post.author.handle))}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 pr-2"
        >
          <Avatar member={post.author} size={AVATAR_SIZE} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={1}>
              {post.author.displayName}
            </Text>
            <Text variant="caption">{joinFacts(details)}</Text>
          </View>
        </Touchable>
        {!post.isFollowingAuthor && (
          <FollowButton compact member={post.author} isFollowing={false} />
        )}
        <IconButton
          icon="dots-horizontal"
          color="muted"
          label={t('menu.title')}
          onPress={() => setMenu({ post, visible: true })}
        />
      </View>
      {(post.place !== null || post.rating !== null) && (
        <View className="-mb-2 min-h-8 flex-row items-center gap-2 px-4">
          <PlaceLink post={post} />
          {post.rating !== null && <Stars rating={post.rating} />}
        </View>
      )}
      {menu && (
        <PostMenuSheet
          {...menu}
          onClose={() => setMenu({ ...menu, visible: false })}
          onRemoved={onRemoved}
        />
      )}
    </View>
  );
}
