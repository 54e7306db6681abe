import { useEventListener } from 'expo';
import {
  useVideoPlayer,
  VideoView,
  type VideoPlayer,
  type VideoPlayerStatus,
  type VideoSource,
} from 'expo-video';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  isVideoTrackDecodable,
  releasePlayer,
  startBuffering,
  startPlayback,
} from './playerControls';

const TIME_UPDATE_INTERVAL_SEC = 0.1;
const FORWARD_BUFFER_SEC = 8;

export type VideoStatus = 'loading' | 'ready' | 'error' | 'undecodable';

export interface VideoHandle {
  seekTo(timeSec: number): void;
}

export interface PlaybackProps {
  ref?: Ref<VideoHandle>;
  isPlaying: boolean;
  isMuted: boolean;
  contentFit: 'cover' | 'contain';
  onTimeUpdate?(timeSec: number): void;
}

interface VideoSurfaceProps extends PlaybackProps {
  source: VideoSource;
  onStatusChange(status: VideoStatus): void;
  onFirstFrame?(): void;
}

function configurePlayer(player: VideoPlayer, properties: Partial<VideoPlayer>): void {
  Object.assign(player, properties);
}

/** A looping player that fills its parent. It loads when mounted and is released when unmounted. */
export function VideoSurface({ ref, ...props }: VideoSurfaceProps): ReactElement {
  const { isPlaying, isMuted, onStatusChange, onTimeUpdate } = props;
  const viewRef = useRef<VideoView>(null);
  const player = useVideoPlayer(props.source, (newPlayer) =>
    configurePlayer(newPlayer, {
      loop: true,
      muted: true,
      // A muted clip does not interrupt another app's audio.
      audioMixingMode: 'auto',
      bufferOptions: { preferredForwardBufferDuration: FORWARD_BUFFER_SEC },
    }),
  );
  const timeUpdateEventInterval = isPlaying && onTimeUpdate ? TIME_UPDATE_INTERVAL_SEC : 0;

  useEffect(() => startBuffering(viewRef.current), []);
  useEffect(() => {
    configurePlayer(player, { muted: isMuted, timeUpdateEventInterval });
  }, [player, isMuted, timeUpdateEventInterval]);
  useEffect(() => {
    if (isPlaying) startPlayback(player, viewRef.current);
    else player.pause();
  }, [player, isPlaying]);
  useEffect(() => () => releasePlayer(player), [player]);

  const reportStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === 'loading' || status === 'error') onStatusChange(status);
    if (status === 'readyToPlay') {
      onStatusChange(isVideoTrackDecodable(player, viewRef.current) ? 'ready' : 'undecodable');
    }
  });
  useEffect(() => {
    // A player loads from the render that creates it, so a cached clip can be ready by now.
    reportStatus(player.status);
    const subscription = player.addListener('statusChange', ({ status }) => reportStatus(status));
    return () => subscription.remove();
  }, [player]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeUpdate?.(currentTime));
  useImperativeHandle(ref, () => ({
    seekTo: (currentTime) => configurePlayer(player, { currentTime }),
  }));

  return (
    <VideoView
      ref={viewRef}
      player={player}
      contentFit={props.contentFit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default SurfaceView ignores the clipping and opacity of its parents.
      surfaceType="textureView"
      onFirstFrameRender={props.onFirstFrame}
      style={{ position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }}
    />
  );
}
