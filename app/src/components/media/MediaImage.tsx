import { MAX_IMAGE_EDGE_PX } from '@sumbi/core/media/limits';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getRequestWidth } from '../../services/media/mediaUrl';
import { Icon } from '../Icon';
import { useImageSource, type ImageAccess } from './useImageSource';

const FADE_DURATION_MS = 120;

/** Only the key is required. With a video's MediaRef, the image is its poster. */
export type ImageRef = Pick<MediaRef, 'key'> & Partial<MediaRef>;

interface MediaImageProps extends ImageAccess {
  media: ImageRef;
  /** The drawn width in dp, which selects the file size. */
  width: number;
  /** Without it the image is decorative. */
  alt?: string;
  contentFit?: ImageContentFit;
  /** Loads and decodes the full-size file, whatever `width` is. */
  isZoomable?: boolean;
  /** Replaces the default size, which is `width` at the image's aspect ratio. */
  style?: StyleProp<ViewStyle>;
  /** Replaces the icon that marks an image that did not load. */
  fallback?: ReactNode;
}

const FAILURE_ICON = (
  <View className="m-auto rounded-full bg-scrim p-2">
    <Icon name="image-off-outline" size={18} color="onMedia" />
  </View>
);

export function MediaImage(props: MediaImageProps): ReactElement {
  const { media, width, alt = '', contentFit = 'cover', fallback = FAILURE_ICON } = props;
  const aspectRatio = media.width && media.height ? media.width / media.height : 1;
  const style = StyleSheet.flatten(props.style) ?? { width, aspectRatio };
  // A cropped landscape image is wider than its frame.
  const croppedWidth =
    contentFit === 'cover' && typeof style.height === 'number' ? style.height * aspectRatio : 0;
  const widthPx = props.isZoomable
    ? MAX_IMAGE_EDGE_PX
    : getRequestWidth(Math.max(width, croppedWidth));
  const source = useImageSource(media.key, widthPx, props);
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <Image
        source={source.uri}
        placeholder={media.thumbhash ? { thumbhash: media.thumbhash } : undefined}
        placeholderContentFit={contentFit}
        contentFit={contentFit}
        cachePolicy={source.isRestricted ? 'memory' : 'memory-disk'}
        allowDownscaling={!props.isZoomable}
        recyclingKey={media.key}
        transition={FADE_DURATION_MS}
        draggable={false}
        accessible={alt !== ''}
        accessibilityLabel={alt}
        onError={source.reportLoadError}
        style={StyleSheet.absoluteFill}
      />
      {source.hasFailed && media.kind !== 'video' && fallback}
    </View>
  );
}
