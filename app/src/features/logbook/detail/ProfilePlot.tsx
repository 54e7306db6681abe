import type { ProfilePoint } from '@sumbi/core/dives/profileAnalysis';
import { getUnitSymbol } from '@sumbi/core/dives/units';
import { Fragment, memo, useId, type ReactElement } from 'react';
import { Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import { usePreference } from '../../../stores/preferenceStore';
import { listAxisTicks } from '../charts/axisTicks';
import { ChartLabel } from '../charts/ChartCanvas';
import { useDiveTexts } from '../useDiveTexts';
import { getTimeX, type ProfileLane, type ProfileLayout } from './profileLayout';

interface ProfilePlotProps {
  layout: ProfileLayout;
  width: number;
}

/** The axes and curves, which do not render again while the cursor moves. */
export const ProfilePlot = memo(function ProfilePlot({
  layout,
  width,
}: ProfilePlotProps): ReactElement {
  const { colors } = useTheme();
  const { formatMeasurementValue } = useFormatters();
  const { formatMinutes } = useDiveTexts();
  const units = usePreference('units');
  const gradientId = useId();
  const { depthLane, lanes, durationSec, labelScale, plotLeft, plotBottom } = layout;
  const formatPoints = (lane: ProfileLane, points = lane.drawnPoints): string =>
    points
      .map((point) => `${getTimeX(point.timeSec, layout, width)},${lane.getY(point.value)}`)
      .join(' ');
  const waterOutline: ProfilePoint[] = [
    { timeSec: depthLane.points[0]!.timeSec, value: 0 },
    ...depthLane.drawnPoints,
    { timeSec: durationSec, value: 0 },
  ];
  const minuteTicks = listAxisTicks(durationSec / 60, 7 / labelScale).filter(
    (minute) => minute * 60 <= durationSec,
  );

  function renderLane(lane: ProfileLane): ReactElement {
    return (
      <Fragment key={lane.name}>
        {lane.ticks.map((tick) => {
          const y = lane.getY(tick);
          return (
            <Fragment key={tick}>
              <Line
                x1={plotLeft}
                x2={getTimeX(durationSec, layout, width)}
                y1={y}
                y2={y}
                stroke={colors.border}
              />
              <ChartLabel
                x={plotLeft - 5}
                y={y + 4 * labelScale}
                textAnchor="end"
                fill={colors[lane.color]}
              >
                {formatMeasurementValue(tick, lane.quantity)}
              </ChartLabel>
            </Fragment>
          );
        })}
        <ChartLabel x={plotLeft + 2} y={lane.getY(lane.unitTick) - 5} fill={colors[lane.color]}>
          {getUnitSymbol(lane.quantity, units)}
        </ChartLabel>
        <Polyline
          points={formatPoints(lane)}
          fill="none"
          stroke={colors[lane.color]}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Fragment>
    );
  }

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.highlight} stopOpacity={0.08} />
          <Stop offset="1" stopColor={colors.highlight} stopOpacity={0.6} />
        </LinearGradient>
      </Defs>
      <Polygon points={formatPoints(depthLane, waterOutline)} fill={`url(#${gradientId})`} />
      {lanes.map(renderLane)}
      {minuteTicks.map((minute) => (
        <ChartLabel
          key={minute}
          x={getTimeX(minute * 60, layout, width)}
          y={plotBottom + 19 * labelScale}
          textAnchor="middle"
        >
          {minute === 0 ? formatMinutes(0) : minute}
        </ChartLabel>
      ))}
    </>
  );
});
