import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { Image } from 'expo-image';
import {
  memo,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MediaImage } from '../../components/media/MediaImage';
import { VideoSurface, type PlaybackProps } from '../../components/media/VideoSurface';
import { useSustainedCondition } from '../../hooks/useSustainedCondition';
import { useTheme } from '../../hooks/useTheme';
import { subscribeToResume } from '../../services/connectivity/connectivity';
import { ClipProblemNotice } from './ClipProblemNotice';
import { useClipSource } from './useClipSource';

const SPINNER_DELAY_MS = 500;
// The blurred poster fills the space beside a clip that shows whole.
const BACKDROP_STYLE = [StyleSheet.absoluteFill, { opacity: 0.35 }];

interface ClipPlaybackProps extends PlaybackProps {
  /** An inactive clip is off screen, so it shows no controls. */
  isActive: boolean;
}

interface ClipPlayerProps extends ClipPlaybackProps {
  media: MediaRef;
  width: number;
  /** Without a player only the poster shows. A player that is not playing preloads the clip. */
  hasPlayer: boolean;
  /** The touch target, which lies under the Retry button. */
  children: ReactNode;
}

interface PlaybackAttemptProps extends ClipPlaybackProps {
  mediaKey: string;
  onRetry(): void;
  onVideoShownChange(isShown: boolean): void;
}

function PlaybackAttempt(props: PlaybackAttemptProps): ReactElement {
  const { mediaKey, isActive, onRetry, onVideoShownChange, ...playback } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { source, isLoading, problem, reportStatus } = useClipSource(mediaKey, playback.isPlaying);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  if (!source && hasFirstFrame) setHasFirstFrame(false);
  useLayoutEffect(() => {
    onVideoShownChange(hasFirstFrame);
    return () => onVideoShownChange(false);
  }, [hasFirstFrame, onVideoShownChange]);
  const hasSpinner = useSustainedCondition(
    playback.isPlaying && isLoading && !problem,
    SPINNER_DELAY_MS,
  );
  useEffect(() => {
    if (problem) return subscribeToResume(onRetry);
  }, [problem, onRetry]);

  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center">
      <View
        pointerEvents="none"
        className="absolute inset-0"
        style={{ opacity: hasFirstFrame ? 1 : 0 }}
      >
        {source && (
          <VideoSurface
            {...playback}
            source={source}
            onStatusChange={reportStatus}
            onFirstFrame={() => setHasFirstFrame(true)}
          />
        )}
      </View>
      {hasSpinner && (
        <ActivityIndicator aria-label={t('states.loading')} size="large" color={colors.onMedia} />
      )}
      {isActive && problem && <ClipProblemNotice problem={problem} onRetry={onRetry} />}
    </View>
  );
}

const ClipPoster = memo(MediaImage);

/** A posted clip over its poster, with its loading and failure states. It fills its parent. */
export function ClipPlayer(props: ClipPlayerProps): ReactElement {
  const { media, width, hasPlayer, children, ...playback } = props;
  const [attemptNo, setAttemptNo] = useState(1);
  const [isVideoShown, setIsVideoShown] = useState(false);
  return (
    <View className="absolute inset-0 overflow-hidden">
      {playback.contentFit === 'contain' && media.thumbhash && (
        <Image
          source={{ thumbhash: media.thumbhash }}
          accessibilityLabel=""
          draggable={false}
          style={BACKDROP_STYLE}
        />
      )}
      {/* A browser would decode and cache a poster that is drawn under the video. */}
      <View className="absolute inset-0" style={{ opacity: isVideoShown ? 0 : 1 }}>
        <ClipPoster
          media={media}
          width={width}
          contentFit={playback.contentFit}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
      {hasPlayer && (
        <PlaybackAttempt
          {...playback}
          key={`${media.key}:${attemptNo}`}
          mediaKey={media.key}
          onVideoShownChange={setIsVideoShown}
          onRetry={() => setAttemptNo(attemptNo + 1)}
        />
      )}
    </View>
  );
}
