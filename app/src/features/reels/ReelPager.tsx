import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Reel } from './reel';
import { useMousePaging } from './useMousePaging';

const PAN_ACTIVATION_DP = 10;
/** A drag turns the page if it would pass this fraction of it within PROJECTION_SEC. */
const PAGE_TURN_FRACTION = 0.22;
const PROJECTION_SEC = 0.25;
const OVERSCROLL_RESISTANCE = 0.25;
const SETTLE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface PagerPageProps extends ViewProps {
  index: number;
  height: number;
  position: SharedValue<number>;
}

function PagerPage({ index, height, position, ...viewProps }: PagerPageProps): ReactElement {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateY: (index - position.get()) * height }],
  }));
  return (
    <Animated.View
      {...viewProps}
      style={[{ position: 'absolute', width: '100%', height }, translation]}
    />
  );
}

export interface ReelPageState {
  isActive: boolean;
  /** Follows `isActive` when the page turn has ended. */
  isSettled: boolean;
}

interface ReelPagerProps {
  reels: Reel[];
  activeIndex: number;
  height: number;
  /** Receives 1 for the next reel and -1 for the previous one, also past either end. */
  onStep(direction: number): void;
  renderReel(reel: Reel, pageState: ReelPageState): ReactNode;
}

/** Pages vertically, and mounts only one reel and its two neighbours. */
export function ReelPager(props: ReelPagerProps): ReactElement {
  const { reels, activeIndex, height, onStep, renderReel } = props;
  const lastIndex = reels.length - 1;
  const activeKey = reels[activeIndex]?.media.key;
  const pagerRef = useRef<View>(null);
  const previousKey = useRef(activeKey);
  // Measured in pages, so that resizing the window keeps the reel on screen.
  const position = useSharedValue(activeIndex);
  // Nothing mounts during a page turn, because that would delay the first frame of the next clip.
  const settledKey = useDebouncedValue(activeKey, SETTLE_TIMING.duration);
  const settledIndex =
    [activeIndex - 1, activeIndex + 1].find((index) => reels[index]?.media.key === settledKey) ??
    activeIndex;

  useLayoutEffect(() => {
    // When only the list changed, the same reel must stay where it is.
    const isSameReel = previousKey.current === activeKey;
    previousKey.current = activeKey;
    position.set(isSameReel ? activeIndex : withTiming(activeIndex, SETTLE_TIMING));
  }, [position, activeIndex, activeKey]);

  useMousePaging(pagerRef, onStep);
  const pan = Gesture.Pan()
    .withTestId('reel-pager')
    .activeOffsetY([-PAN_ACTIVATION_DP, PAN_ACTIVATION_DP])
    .enableTrackpadTwoFingerGesture(true)
    .onUpdate(({ translationY }) => {
      const dragged = activeIndex - clamp(translationY / height, -1, 1);
      const bounded = clamp(dragged, 0, lastIndex);
      position.set(bounded + (dragged - bounded) * OVERSCROLL_RESISTANCE);
    })
    .onEnd(({ translationY, velocityY }, isSuccessful) => {
      const projected = -(translationY + velocityY * PROJECTION_SEC) / height;
      const turnsPage = isSuccessful && Math.abs(projected) > PAGE_TURN_FRACTION;
      const direction = turnsPage ? Math.sign(projected) : 0;
      position.set(withTiming(clamp(activeIndex + direction, 0, lastIndex), SETTLE_TIMING));
      if (turnsPage) scheduleOnRN(onStep, direction);
    });

  return (
    <View ref={pagerRef} className="absolute inset-0 overflow-hidden">
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={{ flex: 1 }}>
          {[settledIndex - 1, settledIndex, settledIndex + 1].map((index) => {
            const reel = reels[index];
            if (!reel) return null;
            const isActive = index === activeIndex;
            return (
              <PagerPage
                key={reel.media.key}
                aria-hidden={!isActive}
                index={index}
                height={height}
                position={position}
              >
                {renderReel(reel, { isActive, isSettled: index === settledIndex })}
              </PagerPage>
            );
          })}
        </View>
      </GestureDetector>
    </View>
  );
}
