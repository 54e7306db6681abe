import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MediaBadge } from '../../components/media/MediaBadge';
import { formatPlaybackTime } from '../../lib/playbackTime';
import { getClipFit } from './clipFit';
import { ClipPlayer } from './ClipPlayer';
import { useIsScreenVisible } from './useIsScreenVisible';
import { usePlaybackLock } from './usePlaybackLock';

interface InlineVideoProps {
  media: MediaRef & { alt?: string | null };
  /** True while the video is in view. */
  isActive: boolean;
  width: number;
  height: number;
  onPress(): void;
}

/** A video in a post. It plays muted while it is in view, and holds no player otherwise. */
export function InlineVideo(props: InlineVideoProps): ReactElement {
  const { media, isActive, width, height, onPress } = props;
  const { t } = useTranslation('reels');
  const isScreenVisible = useIsScreenVisible();
  const prefersReducedMotion = useReducedMotion();
  const isPlaying = usePlaybackLock(isActive && isScreenVisible && !prefersReducedMotion);
  return (
    <View className="bg-media" style={{ width, height }}>
      <ClipPlayer
        media={media}
        width={width}
        contentFit={getClipFit(media, { width, height })}
        hasPlayer={isPlaying}
        isActive={isActive}
        isPlaying={isPlaying}
        isMuted
      >
        <Pressable
          role="button"
          aria-label={media.alt ? `${t('watch')}: ${media.alt}` : t('watch')}
          onPress={() => onPress()}
          className="flex-1"
        />
      </ClipPlayer>
      <View pointerEvents="none" className="absolute bottom-3 left-3">
        <MediaBadge
          icon={isPlaying ? 'volume-off' : 'play'}
          label={formatPlaybackTime(media.durationSec ?? 0)}
        />
      </View>
    </View>
  );
}
