import type { PostMedia } from '@sumbi/core/posts/post';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { IconButton } from '../../components/IconButton';
import { MediaBadge } from '../../components/media/MediaBadge';

const SWIPE_THRESHOLD = 12;
// A mouse cannot swipe well, so a device that hovers gets arrows.
const ARROW_CLASSES = 'absolute top-1/2 -mt-6 hidden web:[@media(hover:hover)]:flex';

interface MediaCarouselProps {
  media: PostMedia[];
  size: { width: number; height: number };
  index: number;
  renderSlide(item: PostMedia, index: number): ReactElement | null;
  onScrollStart(): void;
  onIndexChange(index: number): void;
}

/** Leaves vertical drags to the surrounding list. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
  gesture.config.touchAction = 'pan-y';
}

export function MediaCarousel({
  media,
  size,
  index,
  renderSlide,
  onScrollStart,
  onIndexChange,
}: MediaCarouselProps): ReactElement {
  const { t } = useTranslation('feed');
  const carousel = useRef<CarouselRef>(null);
  return (
    <>
      <Carousel
        ref={carousel}
        data={media}
        defaultIndex={index}
        loop={false}
        overscrollEnabled={false}
        renderWindowSize={3}
        style={size}
        renderItem={(slide) => <View style={size}>{renderSlide(slide.item, slide.index)}</View>}
        onConfigurePanGesture={configurePanGesture}
        onScrollStart={onScrollStart}
        onSnapToItem={onIndexChange}
      />
      <View className="pointer-events-none absolute right-3 top-3">
        <MediaBadge label={`${index + 1} / ${media.length}`} />
      </View>
      {index > 0 && (
        <View className={`${ARROW_CLASSES} left-1`}>
          <IconButton
            variant="overMedia"
            icon="chevron-left"
            label={t('media.previous')}
            onPress={() => carousel.current?.prev()}
          />
        </View>
      )}
      {index < media.length - 1 && (
        <View className={`${ARROW_CLASSES} right-1`}>
          <IconButton
            variant="overMedia"
            icon="chevron-right"
            label={t('media.next')}
            onPress={() => carousel.current?.next()}
          />
        </View>
      )}
    </>
  );
}
