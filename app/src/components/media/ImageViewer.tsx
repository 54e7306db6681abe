import { fitInside, type Size } from '@sumbi/core/media/sizes';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { useModalBehavior } from '../../hooks/useModalBehavior';
import { FadeInView } from '../FadeInView';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';
import { MediaBadge } from './MediaBadge';
import { MediaImage, type ImageRef } from './MediaImage';
import type { ImageAccess } from './useImageSource';

const Zoom = lazy(() => import('react-native-zoom-reanimated'));

const SWIPE_ACTIVATION_DP = 20;
const SWIPE_DISTANCE_DP = 60;

/** A MediaRef, or a file on the device. */
export type ViewerImage = (ImageRef | ({ uri: string } & Partial<Size>)) & { alt?: string | null };

interface ImageViewerProps extends ImageAccess {
  images: readonly ViewerImage[];
  initialIndex?: number;
  onClose(): void;
}

function FittedImage({ image, ...access }: ImageAccess & { image: ViewerImage }): ReactElement {
  const { t } = useTranslation('media');
  const window = useWindowDimensions();
  const { width = window.width, height = window.height } = image;
  const size = fitInside({ width, height }, window);
  const alt = image.alt || t('photo');
  return 'uri' in image ? (
    <Image
      source={image.uri}
      accessible
      accessibilityLabel={alt}
      contentFit="contain"
      cachePolicy="memory"
      allowDownscaling={false}
      draggable={false}
      style={size}
    />
  ) : (
    <MediaImage
      {...access}
      media={image}
      width={size.width}
      isZoomable
      alt={alt}
      contentFit="contain"
      style={size}
    />
  );
}

function ViewerPanel(props: ImageViewerProps): ReactElement {
  const { images, initialIndex = 0, onClose, ...access } = props;
  const { t } = useTranslation(['media', 'common']);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const panelRef = useRef<View>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const image = images[index];

  function moveBy(step: number): void {
    if (!images[index + step]) return;
    setIndex(index + step);
    setIsZoomed(false);
  }

  useModalBehavior(panelRef, onClose);
  useKeyboardShortcuts(panelRef, { ArrowLeft: () => moveBy(-1), ArrowRight: () => moveBy(1) });
  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .minDistance(SWIPE_ACTIVATION_DP)
    .runOnJS(true)
    .onEnd(({ translationX, translationY }, isSuccessful) => {
      if (!isSuccessful) return;
      if (translationY > Math.max(SWIPE_DISTANCE_DP, Math.abs(translationX))) onClose();
      else if (Math.abs(translationX) > SWIPE_DISTANCE_DP) moveBy(-Math.sign(translationX));
    });

  return (
    <FadeInView style={StyleSheet.absoluteFill}>
      <View
        ref={panelRef}
        role="dialog"
        aria-modal
        aria-label={t('viewer.title')}
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        className="flex-1 bg-media web:outline-none"
      >
        <StatusBar style="light" />
        <GestureDetector gesture={swipe}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Suspense>
              <Zoom key={index} onZoomStateChange={setIsZoomed}>
                {image && <FittedImage {...access} image={image} />}
              </Zoom>
            </Suspense>
          </View>
        </GestureDetector>
        <View
          pointerEvents="box-none"
          className="absolute items-center justify-between p-2"
          style={{ top, right, bottom, left }}
        >
          <View className="self-end">
            <IconButton
              variant="overMedia"
              icon="close"
              label={t('common:actions.close')}
              onPress={onClose}
            />
          </View>
          {images.length > 1 && (
            <View aria-live="polite" className="flex-row items-center gap-3">
              <IconButton
                variant="overMedia"
                icon="chevron-left"
                label={t('viewer.previous')}
                disabled={index === 0}
                onPress={() => moveBy(-1)}
              />
              <MediaBadge label={`${index + 1} / ${images.length}`} />
              <IconButton
                variant="overMedia"
                icon="chevron-right"
                label={t('viewer.next')}
                disabled={index === images.length - 1}
                onPress={() => moveBy(1)}
              />
            </View>
          )}
        </View>
      </View>
    </FadeInView>
  );
}

/** Shows images full screen, with pinch and double-tap zoom. Render it only while it is open. */
export function ImageViewer(props: ImageViewerProps): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <ViewerPanel {...props} />
    </Overlay>
  );
}
