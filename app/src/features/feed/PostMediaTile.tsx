import type { Post } from '@sumbi/core/posts/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/media/MediaImage';
import { Touchable } from '../../components/Touchable';
import { routes } from '../../config/routes';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';

/** A post's first picture as a square that fills its parent's width and opens the post. */
export function PostMediaTile({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation('feed');
  const [size, measureWidth] = useMeasuredWidth();
  const [cover] = post.media;
  if (!cover) return null;
  const hasSeveral = post.media.length > 1;
  return (
    <Touchable
      aria-label={cover.alt || t(`media.${cover.kind}`, { name: post.author.displayName })}
      onPress={() => router.push(routes.post(post.id))}
      onLayout={measureWidth}
      className="aspect-square w-full overflow-hidden bg-inset"
    >
      {size > 0 && (
        <MediaImage
          media={cover}
          width={size * Math.max(cover.width / cover.height, 1)}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {(hasSeveral || cover.kind === 'video') && (
        <View className="absolute right-1.5 top-1.5 rounded-full bg-scrim p-1">
          <Icon name={hasSeveral ? 'image-multiple-outline' : 'play'} size={14} color="onMedia" />
        </View>
      )}
    </Touchable>
  );
}
