import { getPlaceName } from '@sumbi/core/places/placeName';
import type { Post } from '@sumbi/core/posts/post';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { routes } from '../../config/routes';
import type { ColorName } from '../../config/tokens';
import { useLocale } from '../../hooks/useLocale';

function getPlaceHref({ siteId, resortId }: Post): Href | null {
  if (siteId) return routes.site(siteId);
  return resortId ? routes.resort(resortId) : null;
}

interface PlaceLinkProps {
  post: Post;
  /** Replaces the colour of the place's kind. */
  color?: ColorName;
}

/** The post's site or resort. A private site is a plain name. */
export function PlaceLink({ post, color: colorOverride }: PlaceLinkProps): ReactElement | null {
  const locale = useLocale();
  if (!post.place) return null;
  const href = getPlaceHref(post);
  const linkColor = post.resortId ? 'resort' : 'accent';
  const color = colorOverride ?? (href ? linkColor : 'muted');
  const className = 'min-h-12 min-w-12 shrink flex-row items-center gap-1';
  const content = (
    <>
      <Icon
        name={post.resortId ? 'home-variant-outline' : 'map-marker-outline'}
        size={16}
        color={color}
      />
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {getPlaceName(post.place, locale)}
      </Text>
    </>
  );
  if (!href) return <View className={className}>{content}</View>;
  return (
    <Touchable onPress={() => router.push(href)} className={className}>
      {content}
    </Touchable>
  );
}
