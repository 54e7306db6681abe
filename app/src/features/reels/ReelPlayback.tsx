import { fitInside, type Size } from '@sumbi/core/media/sizes';
import type { PostMedia } from '@sumbi/core/posts/post';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewStyle } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Icon } from '../../components/Icon';
import { SeekBar } from '../../components/media/SeekBar';
import type { VideoHandle } from '../../components/media/VideoSurface';
import { useDoubleTap } from '../../hooks/useDoubleTap';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { useTheme } from '../../hooks/useTheme';
import { getClipFit } from './clipFit';
import { ClipPlayer } from './ClipPlayer';
import { useSoundStore } from './soundStore';
import { useIsScreenVisible } from './useIsScreenVisible';

// The scrim keeps white text readable over a bright clip.
const SCRIM_STYLE: ViewStyle = {
  position: 'absolute',
  bottom: 0,
  width: '100%',
  height: 400,
  maxHeight: '55%',
};

interface ReelSeekBarProps extends Omit<ComponentProps<typeof SeekBar>, 'timeSec' | 'color'> {
  timeStore: StoreApi<number>;
}

/** The only part of a reel that renders when the playback time changes. */
function ReelSeekBar({ timeStore, ...seekBarProps }: ReelSeekBarProps): ReactElement {
  const timeSec = useStore(timeStore);
  return <SeekBar {...seekBarProps} color="onMedia" timeSec={timeSec} />;
}

interface ReelPlaybackProps {
  media: PostMedia;
  frame: Size;
  bottomInset: number;
  isActive: boolean;
  /** Shows the seek bar, and `children` above it. */
  hasControls: boolean;
  onDoubleTap(): void;
  children: ReactNode;
}

/** A reel's video with its playback controls. An inactive reel only preloads. */
export function ReelPlayback(props: ReelPlaybackProps): ReactElement {
  const { media, frame, isActive, hasControls, onDoubleTap } = props;
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const isScreenVisible = useIsScreenVisible();
  const isMuted = useSoundStore((state) => state.isMuted);
  const containerRef = useRef<View>(null);
  const videoRef = useRef<VideoHandle>(null);
  const [isPaused, setIsPaused] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [timeStore] = useState(() => createStore(() => 0));
  const isOnScreen = isActive && isScreenVisible;
  const contentFit = getClipFit(media, frame);

  // A reel that was paused plays again when the viewer returns to it.
  if (!isActive && (isPaused || isDragging)) {
    setIsPaused(false);
    setIsDragging(false);
  }

  const togglePause = (): void => setIsPaused(!isPaused);
  const handlePress = useDoubleTap({ onSingleTap: togglePause, onDoubleTap });
  useKeyboardShortcuts(containerRef, isOnScreen ? { ' ': togglePause } : {});

  function seekTo(targetSec: number): void {
    timeStore.setState(targetSec);
    videoRef.current?.seekTo(targetSec);
  }

  return (
    <View ref={containerRef} className="flex-1 justify-end">
      <ClipPlayer
        ref={videoRef}
        media={media}
        width={contentFit === 'cover' ? frame.width : fitInside(media, frame).width}
        contentFit={contentFit}
        // A covered screen releases its players, so stacked screens hold three in all.
        hasPlayer={isFocused}
        isActive={isActive}
        isPlaying={isOnScreen && !isPaused && !isDragging}
        isMuted={isMuted}
        onTimeUpdate={timeStore.setState}
      >
        <Pressable
          role="button"
          aria-label={t(isPaused ? 'player.play' : 'player.pause')}
          accessibilityHint={media.alt}
          disabled={!isActive}
          onPress={handlePress}
          className="flex-1"
        />
      </ClipPlayer>
      <LinearGradient
        pointerEvents="none"
        colors={['transparent', colors.scrim]}
        locations={[0, 0.62]}
        style={SCRIM_STYLE}
      />
      {hasControls && (
        <>
          {props.children}
          <View className="px-4" style={{ marginBottom: props.bottomInset }}>
            <ReelSeekBar
              timeStore={timeStore}
              durationSec={media.durationSec ?? 0}
              hasThumb={isPaused || isDragging}
              onSeek={seekTo}
              onDraggingChange={setIsDragging}
            />
          </View>
        </>
      )}
      {isPaused && (
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          <View className="rounded-full bg-scrim p-4">
            <Icon name="play" size={44} color="onMedia" />
          </View>
        </View>
      )}
    </View>
  );
}
