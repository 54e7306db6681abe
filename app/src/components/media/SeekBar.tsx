import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout, type ColorName } from '../../config/tokens';
import { useSliderProps } from '../../hooks/useSliderProps';
import { useTheme } from '../../hooks/useTheme';
import { formatPlaybackTime } from '../../lib/playbackTime';

const STEP_FRACTION = 0.1;
const DRAG_ACTIVATION_DP = 4;

interface SeekBarProps {
  timeSec: number;
  durationSec: number;
  color: ColorName;
  hasThumb: boolean;
  onSeek(timeSec: number): void;
  onDraggingChange?(isDragging: boolean): void;
}

export function SeekBar(props: SeekBarProps): ReactElement {
  const { timeSec, durationSec, hasThumb, onSeek, onDraggingChange } = props;
  const { t } = useTranslation('media');
  const backgroundColor = useTheme().colors[props.color];
  const trackRef = useRef<View>(null);
  const [width, setWidth] = useState(1);
  const fraction = Math.min(1, timeSec / durationSec);

  const seekToFraction = (target: number): void =>
    onSeek(Math.max(0, Math.min(1, target)) * durationSec);
  const stepBy = (direction: number): void => seekToFraction(fraction + direction * STEP_FRACTION);
  const sliderProps = useSliderProps(trackRef, stepBy);
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_ACTIVATION_DP, DRAG_ACTIVATION_DP])
    .runOnJS(true)
    .onStart(() => onDraggingChange?.(true))
    .onUpdate(({ x }) => seekToFraction(x / width))
    .onEnd(() => onDraggingChange?.(false));
  const tap = Gesture.Tap()
    .maxDistance(DRAG_ACTIVATION_DP)
    .runOnJS(true)
    .onStart(({ x }) => seekToFraction(x / width));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        {...sliderProps}
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(timeSec)}
        aria-valuetext={`${formatPlaybackTime(timeSec)} / ${formatPlaybackTime(durationSec)}`}

        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: layout.touchTarget, justifyContent: 'center' }}
      >
        <View ref={trackRef} style={{ height: hasThumb ? 5 : 3 }}>
          <View className="absolute inset-0 rounded-full opacity-30" style={{ backgroundColor }} />
          <View
            className="h-full justify-center rounded-full"
            style={{ backgroundColor, width: `${fraction * 100}%` }}
          >
            {hasThumb && (
              <View
                className="absolute -right-2 h-4 w-4 rounded-full"
                style={{ backgroundColor }}
              />
            )}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
