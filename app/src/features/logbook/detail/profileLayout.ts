import type { DiveProfile } from '@sumbi/core/dives/profile';
import {
  downsamplePoints,
  findMaximumPoint,
  listProfilePoints,
  listTemperaturePoints,
  type ProfilePoint,
} from '@sumbi/core/dives/profileAnalysis';
import {
  convertFromMetric,
  convertToMetric,
  type Quantity,
  type UnitSystem,
} from '@sumbi/core/dives/units';
import type { ColorName } from '../../../config/tokens';
import { listAxisTicks } from '../charts/axisTicks';

const BUCKET_COUNT = 200;
const DEPTH_LANE_HEIGHT = 168;
// These hold labels, so they are multiplied by `labelScale`.
const SIDE_LANE_HEIGHT = 36;
const LANE_GAP = 26;
const TIME_AXIS_HEIGHT = 24;
const PLOT_TOP = 8;
const PLOT_LEFT = 38;
const PLOT_RIGHT_MARGIN = 8;

const SIDE_SERIES = [
  { name: 'tempC', quantity: 'temperature', color: 'resort' },
  { name: 'pressureBar', quantity: 'pressure', color: 'success' },
] as const;

/** One series in its own horizontal band. All lanes share the time axis. */
export interface ProfileLane {
  name: 'depthM' | 'tempC' | 'pressureBar';
  quantity: Quantity;
  color: ColorName;
  points: ProfilePoint[];
  drawnPoints: ProfilePoint[];
  /** The metric values of the grid lines. */
  ticks: number[];
  /** The grid line that the unit is written above, clear of the curve. */
  unitTick: number;
  getY(value: number): number;
}

export interface ProfileLayout {
  depthLane: ProfileLane;
  /** Depth, then each other series that has readings. */
  lanes: ProfileLane[];
  deepestPoint: ProfilePoint;
  durationSec: number;
  labelScale: number;
  plotTop: number;
  plotLeft: number;
  plotBottom: number;
  height: number;
}

function buildDepthLane(
  points: ProfilePoint[],
  maxDepthM: number,
  units: UnitSystem,
  top: number,
): ProfileLane {
  const ticks = listAxisTicks(convertFromMetric(maxDepthM, 'length', units), 6).map((tick) =>
    convertToMetric(tick, 'length', units),
  );
  return {
    name: 'depthM',
    quantity: 'length',
    color: 'accent',
    points,
    drawnPoints: downsamplePoints(points, BUCKET_COUNT),
    ticks,
    unitTick: ticks.at(-1)!,
    getY: (depthM) => top + (Math.max(0, depthM) / ticks.at(-1)!) * DEPTH_LANE_HEIGHT,
  };
}

function buildSideLane(
  series: (typeof SIDE_SERIES)[number],
  points: ProfilePoint[],
  top: number,
  height: number,
): ProfileLane {
  const drawnPoints = downsamplePoints(points, BUCKET_COUNT);
  const values = drawnPoints.map((point) => point.value);
  const max = Math.max(...values);
  const min = Math.min(...values);
  return {
    ...series,
    points,
    drawnPoints,
    ticks: [...new Set([max, min])],
    unitTick: max,
    getY: (value) => top + height * (max === min ? 0.5 : (max - value) / (max - min)),
  };
}

export function buildProfileLayout(
  profile: DiveProfile,
  units: UnitSystem,
  labelScale: number,
): ProfileLayout {
  const depthPoints = listProfilePoints(profile, 'depthM');
  const deepestPoint = findMaximumPoint(depthPoints);
  const plotTop = PLOT_TOP * labelScale;
  const depthLane = buildDepthLane(depthPoints, deepestPoint.value, units, plotTop);
  const lanes = [depthLane];
  let plotBottom = plotTop + DEPTH_LANE_HEIGHT;
  const pointsByName = {
    tempC: listTemperaturePoints(profile),
    pressureBar: listProfilePoints(profile, 'pressureBar'),
  };
  for (const series of SIDE_SERIES) {
    const points = pointsByName[series.name];
    if (points.length === 0) continue;
    const laneTop = plotBottom + LANE_GAP * labelScale;
    const laneHeight = SIDE_LANE_HEIGHT * labelScale;
    lanes.push(buildSideLane(series, points, laneTop, laneHeight));
    plotBottom = laneTop + laneHeight;
  }
  const durationSec = Math.max(1, depthPoints.at(-1)!.timeSec);
  return {
    depthLane,
    lanes,
    deepestPoint,
    durationSec,
    labelScale,
    plotTop,
    plotLeft: PLOT_LEFT * labelScale,
    plotBottom,
    height: plotBottom + TIME_AXIS_HEIGHT * labelScale,
  };
}

export function getPlotWidth(layout: ProfileLayout, chartWidth: number): number {
  return chartWidth - layout.plotLeft - PLOT_RIGHT_MARGIN * layout.labelScale;
}

export function getTimeX(timeSec: number, layout: ProfileLayout, chartWidth: number): number {
  const fraction = Math.max(0, timeSec) / layout.durationSec;
  return layout.plotLeft + fraction * getPlotWidth(layout, chartWidth);
}
