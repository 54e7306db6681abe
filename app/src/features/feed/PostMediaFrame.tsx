import type { Post, PostMedia } from '@sumbi/core/posts/post';
import { router } from 'expo-router';
import { lazy, Suspense, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { ImageViewer } from '../../components/media/ImageViewer';
import { MediaImage } from '../../components/media/MediaImage';
import { routes } from '../../config/routes';
import { useDoubleTap } from '../../hooks/useDoubleTap';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { InlineVideo } from '../reels/InlineVideo';
import { LikeBurst } from './LikeBurst';
import { useRecyclingKey } from './useRecyclingKey';

// Keeps the carousel library out of the first-load bundle.
const MediaCarousel = lazy(async () => ({
  default: (await import('./MediaCarousel')).MediaCarousel,
}));

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;
const MAX_WINDOW_HEIGHT_SHARE = 0.7;
const PRELOADED_SLIDE_COUNT = 2;

interface PostMediaFrameProps {
  post: Post;
  isActive: boolean;
  onLike(): void;
}

interface SlidesProps extends PostMediaFrameProps {
  size: { width: number; height: number };
  hasInteracted: boolean;
  onInteract(): void;
}

function Slides(props: SlidesProps): ReactElement {
  const { post, size, isActive, hasInteracted, onInteract, onLike } = props;
  const { t } = useTranslation('feed');
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [doubleTapCount, setDoubleTapCount] = useState(0);
  const isSwiping = useRef(false);
  const currentItem = post.media[index]!;
  const images = post.media.filter((item) => item.kind === 'image');

  const handleTap = useDoubleTap({
    onSingleTap: () => {
      if (currentItem.kind === 'image') setIsViewerOpen(true);
      else router.push(routes.reel(post.id, { mediaKey: currentItem.key }));
    },
    onDoubleTap: () => {
      setDoubleTapCount(doubleTapCount + 1);
      onLike();
    },
  });

  function handlePress(): void {
    onInteract();
    // A browser also reports a click at the end of a mouse drag.
    if (!isSwiping.current) handleTap();
  }

  function renderSlide(item: PostMedia, slideIndex: number): ReactElement | null {
    if (!hasInteracted && slideIndex >= PRELOADED_SLIDE_COUNT) return null;
    const isCurrent = slideIndex === index;
    if (item.kind === 'video') {
      return (
        <InlineVideo
          key={item.key}
          {...size}
          media={item}
          isActive={isActive && isCurrent}
          onPress={handlePress}
        />
      );
    }
    // A placeholder's shape is approximate, so `contain` would draw bars beside it.
    const fitsFrame = Math.abs((size.width * item.height) / item.width - size.height) < 1;
    return (
      <Pressable
        role="button"
        aria-label={item.alt || t('media.image', { name: post.author.displayName })}
        tabIndex={isCurrent ? 0 : -1}
        onPress={handlePress}
      >
        <MediaImage
          media={item}
          width={size.width}
          contentFit={fitsFrame ? 'cover' : 'contain'}
          style={size}
        />
      </Pressable>
    );
  }

  return (
    <View className="absolute inset-0">
      {post.media.length === 1 ? (
        renderSlide(currentItem, index)
      ) : (
        <Suspense fallback={renderSlide(currentItem, index)}>
          <MediaCarousel
            media={post.media}
            size={size}
            index={index}
            renderSlide={renderSlide}
            onScrollStart={() => {
              isSwiping.current = true;
              onInteract();
            }}
            onIndexChange={(settledIndex) => {
              isSwiping.current = false;
              if (settledIndex > 0) onInteract();
              setIndex(settledIndex);
            }}
          />
        </Suspense>
      )}
      {doubleTapCount > 0 && <LikeBurst key={doubleTapCount} />}
      {isViewerOpen && (
        <ImageViewer
          images={images}
          initialIndex={images.indexOf(currentItem)}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

/** A post's photos and videos, uncropped, in a frame that has its final size before they load. */
export function PostMediaFrame(props: PostMediaFrameProps): ReactElement | null {
  const { media } = props.post;
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  const [rowWidth, measureRow] = useMeasuredWidth();
  // Mounting a carousel is expensive, so a recycled row keeps one that the reader has not touched.
  const { key, isDirty, markDirty } = useRecyclingKey(media.map((item) => item.key).join());
  const [cover] = media;
  if (!cover) return null;
  const aspectRatio = Math.min(
    Math.max(cover.width / cover.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  const maxWidth = maxHeight * aspectRatio;
  const width = Math.min(rowWidth, maxWidth);
  return (
    <View testID="post-media" className="mt-1 items-center bg-media" onLayout={measureRow}>
      <View className="w-full" style={{ maxWidth }}>
        <View className="w-full" style={{ aspectRatio }} />
        {width > 0 && (
          <Slides
            key={key}
            {...props}
            hasInteracted={isDirty}
            onInteract={markDirty}
            size={{ width, height: width / aspectRatio }}
          />
        )}
      </View>
    </View>
  );
}
