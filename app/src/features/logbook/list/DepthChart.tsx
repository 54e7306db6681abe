import type { LocalDive } from '@sumbi/core/dives/localDive';
import { computeTotals } from '@sumbi/core/dives/totals';
import { convertFromMetric, getUnitSymbol } from '@sumbi/core/dives/units';
import { Fragment, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import { usePreference } from '../../../stores/preferenceStore';
import { listAxisTicks } from '../charts/axisTicks';
import { ChartCanvas, ChartLabel, useLabelScale } from '../charts/ChartCanvas';

const MAX_BAR_COUNT = 30;
const SURFACE_Y = 8;
const PLOT_HEIGHT = 88;
const BOTTOM_MARGIN = 8;
const AXIS_WIDTH = 40;
const MAX_SLOT_WIDTH = 22;
const BAR_WIDTH_FRACTION = 0.6;
const WAVE_LENGTH = 24;

function buildWavePath(width: number): string {
  const halfLength = WAVE_LENGTH / 2;
  const continuation = ` t ${halfLength} 0`.repeat(Math.ceil(width / halfLength));
  return `M 0 3 q ${halfLength / 2} -3.5 ${halfLength} 0${continuation}`;
}

/** The maximum depth of the latest dives, as bars that hang from the surface. It needs a dark ground. */
export function DepthChart({ dives }: { dives: readonly LocalDive[] }): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatMeasurement } = useFormatters();
  const color = useTheme().colors.onMedia;
  const units = usePreference('units');
  const gradientId = useId();
  const labelScale = useLabelScale();
  const plotHeight = PLOT_HEIGHT * labelScale;
  const axisWidth = AXIS_WIDTH * labelScale;
  const recentDives = dives.slice(-MAX_BAR_COUNT);
  const { deepestM } = computeTotals(recentDives);
  const ticks = listAxisTicks(convertFromMetric(deepestM, 'length', units), 4);
  const getLength = (depth: number): number => (depth / ticks.at(-1)!) * plotHeight;
  const label = t('summary.chartLabel', {
    count: recentDives.length,
    depth: formatMeasurement(deepestM, 'length'),
  });

  function renderBars(plotWidth: number): ReactElement[] {
    const slotWidth = Math.min(MAX_SLOT_WIDTH, plotWidth / recentDives.length);
    const barWidth = slotWidth * BAR_WIDTH_FRACTION;
    return recentDives.map(({ id, fields }, index) => (
      <Rect
        key={id}
        x={index * slotWidth}
        y={SURFACE_Y}
        width={barWidth}
        height={Math.max(2, getLength(convertFromMetric(fields.maxDepthM, 'length', units)))}
        rx={barWidth / 2}
        fill={`url(#${gradientId})`}
      />
    ));
  }

  return (
    <ChartCanvas label={label} height={SURFACE_Y + plotHeight + BOTTOM_MARGIN * labelScale}>
      {(width) => (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.15} />
              <Stop offset="1" stopColor={color} stopOpacity={0.95} />
            </LinearGradient>
          </Defs>
          <Path
            d={buildWavePath(width)}
            fill="none"
            stroke={color}
            strokeOpacity={0.55}
            strokeWidth={1.5}
          />
          {ticks.slice(1).map((tick) => {
            const y = SURFACE_Y + getLength(tick);
            return (
              <Fragment key={tick}>
                <Line
                  x1={0}
                  x2={width - axisWidth}
                  y1={y}
                  y2={y}
                  stroke={color}
                  strokeOpacity={0.16}
                />
                <ChartLabel x={width} y={y + 4 * labelScale} textAnchor="end" fill={color}>
                  {`${tick} ${getUnitSymbol('length', units)}`}
                </ChartLabel>
              </Fragment>
            );
          })}
          {renderBars(width - axisWidth)}
        </>
      )}
    </ChartCanvas>
  );
}
