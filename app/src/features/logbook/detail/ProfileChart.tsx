import type { DiveProfile } from '@sumbi/core/dives/profile';
import { findPointAt } from '@sumbi/core/dives/profileAnalysis';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line } from 'react-native-svg';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../config/tokens';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { useSliderProps } from '../../../hooks/useSliderProps';
import { useTheme } from '../../../hooks/useTheme';
import { formatPlaybackTime } from '../../../lib/playbackTime';
import { usePreference } from '../../../stores/preferenceStore';
import { ChartCanvas, useLabelScale } from '../charts/ChartCanvas';
import { buildProfileLayout, getPlotWidth, getTimeX } from './profileLayout';
import { ProfilePlot } from './ProfilePlot';

/** How far a screen reader's action or a key moves the cursor. */
const STEP_SEC = 60;
const DRAG_THRESHOLD = 8;

function Reading({
  label,
  text,
  color,
}: {
  label: string;
  text: string;
  color: ColorName;
}): ReactElement {
  return (
    <View className={useIsTextLarge() ? 'w-1/2' : 'min-w-14 grow basis-0'}>
      <Text variant="micro">{label}</Text>
      <Text variant="label" color={color}>
        {text}
      </Text>
    </View>
  );
}

/** Depth, temperature and pressure over time, with a cursor that starts at the deepest point. */
export function ProfileChart({ profile }: { profile: DiveProfile }): ReactElement {
  const { t } = useTranslation('logbook');
  const { colors } = useTheme();
  const { formatMeasurement } = useFormatters();
  const units = usePreference('units');
  const labelScale = useLabelScale();
  const layout = useMemo(
    () => buildProfileLayout(profile, units, labelScale),
    [profile, units, labelScale],
  );
  const [cursorSec, setCursorSec] = useState(layout.deepestPoint.timeSec);
  const [chartWidth, measureChartWidth] = useMeasuredWidth();
  const sliderRef = useRef<View>(null);
  // The cursor snaps to a sample, so that it never shows a depth that was not recorded.
  const sampleSec = findPointAt(layout.depthLane.points, cursorSec)?.timeSec ?? cursorSec;
  const readings = layout.lanes.map((lane) => {
    const point = findPointAt(lane.points, sampleSec);
    return { lane, point, text: point ? formatMeasurement(point.value, lane.quantity) : '–' };
  });

  function moveCursor(timeSec: number): void {
    setCursorSec(Math.min(Math.max(timeSec, 0), layout.durationSec));
  }

  function followPointer({ x }: { x: number }): void {
    moveCursor(((x - layout.plotLeft) / getPlotWidth(layout, chartWidth)) * layout.durationSec);
  }

  const sliderProps = useSliderProps(sliderRef, (direction) =>
    moveCursor(cursorSec + direction * STEP_SEC),
  );

  function renderCursor(width: number): ReactElement {
    const x = getTimeX(sampleSec, layout, width);
    return (
      <>
        <Line
          x1={x}
          x2={x}
          y1={layout.plotTop}
          y2={layout.plotBottom}
          stroke={colors.inputBorder}
          strokeDasharray="3 3"
        />
        {readings.map(
          ({ lane, point }) =>
            point && (
              <Circle
                key={lane.name}
                cx={getTimeX(point.timeSec, layout, width)}
                cy={lane.getY(point.value)}
                r={5}
                fill={colors[lane.color]}
                stroke={colors.card}
                strokeWidth={2}
              />
            ),
        )}
      </>
    );
  }

  // A vertical drag is left to the page, which scrolls.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(followPointer)
      .onUpdate(followPointer),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(followPointer),
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-y-1 rounded-control bg-inset px-3 py-2">
        <Reading label={t('profile.time')} text={formatPlaybackTime(sampleSec)} color="title" />
        {readings.map(({ lane, text }) => (
          <Reading
            key={lane.name}
            label={t(`profile.${lane.name}`)}
            text={text}
            color={lane.color}
          />
        ))}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...sliderProps}
          ref={sliderRef}
          collapsable={false}
          aria-label={t('profile.title')}
          aria-valuemin={0}
          aria-valuemax={Math.round(layout.durationSec)}
          aria-valuenow={Math.round(sampleSec)}
          aria-valuetext={[formatPlaybackTime(sampleSec), ...readings.map(({ text }) => text)].join(
            ', ',
          )}
          onLayout={measureChartWidth}
        >
          <ChartCanvas label={t('profile.title')} height={layout.height}>
            {(width) => (
              <>
                <ProfilePlot layout={layout} width={width} />
                {renderCursor(width)}
              </>
            )}
          </ChartCanvas>
        </View>
      </GestureDetector>
    </>
  );
}
