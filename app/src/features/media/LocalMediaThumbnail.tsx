import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { MediaBadge } from '../../components/media/MediaBadge';
import { formatPlaybackTime } from '../../lib/playbackTime';
import { useLocalMediaUri, type LocalMedia } from '../../services/media/localMedia';

interface LocalMediaThumbnailProps {
  media: LocalMedia;
  size: number;
}

/** A square preview of a picked file. The surrounding control provides the accessible name. */
export function LocalMediaThumbnail({ media, size }: LocalMediaThumbnailProps): ReactElement {
  const isVideo = media.kind === 'video';
  const uri = useLocalMediaUri(isVideo ? media.poster : media);
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-control bg-accentTint"
      style={{ width: size, height: size }}
    >
      <Icon name={isVideo ? 'video-outline' : 'image-outline'} color="accent" />
      {uri && (
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {media.durationSec !== null && (
        <MediaBadge
          icon="play"
          label={formatPlaybackTime(media.durationSec)}
          className="absolute bottom-1 left-1"
        />
      )}
    </View>
  );
}
