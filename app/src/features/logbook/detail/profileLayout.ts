import type { DiveProfile } from '@sumbi/core/dives/profile';
import {
  downsamplePoints,
  findMaximumPoint,
  listProfilePoints,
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
const SIDE_LANE_HEIGHT = 36;
const LANE_GAP = 26;
const TIME_AXIS_HEIGHT = 24;
export const PLOT_TOP = 8;
export const PLOT_LEFT = 34;
export const PLOT_RIGHT_MARGIN = 8;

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
  getY(value: number): number;
}

export interface ProfileLayout {
  depthLane: ProfileLane;
  /** Depth, then each other series that has readings. */
  lanes: ProfileLane[];
  deepestPoint: ProfilePoint;
  durationSec: number;
  plotBottom: number;
  height: number;
}

function buildDepthLane(points: ProfilePoint[], maxDepthM: number, units: UnitSystem): ProfileLane {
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
    getY: (depthM) => PLOT_TOP + (Math.max(0, depthM) / ticks.at(-1)!) * DEPTH_LANE_HEIGHT,
  };
}

function buildSideLane(
  series: (typeof SIDE_SERIES)[number],
  points: ProfilePoint[],
  top: number,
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
    getY: (value) => top + SIDE_LANE_HEIGHT * (max === min ? 0.5 : (max - value) / (max - min)),
  };
}

export function buildProfileLayout(profile: DiveProfile, units: UnitSystem): ProfileLayout {
  const depthPoints = listProfilePoints(profile, 'depthM');
  const deepestPoint = findMaximumPoint(depthPoints);
  const depthLane = buildDepthLane(depthPoints, deepestPoint.value, units);
  const lanes = [depthLane];
  let plotBottom = PLOT_TOP + DEPTH_LANE_HEIGHT;
  for (const series of SIDE_SERIES) {
    const points = listProfilePoints(profile, series.name);
    if (points.length === 0) continue;
    lanes.push(buildSideLane(series, points, plotBottom + LANE_GAP));
    plotBottom += LANE_GAP + SIDE_LANE_HEIGHT;
  }
  const durationSec = Math.max(1, depthPoints.at(-1)!.timeSec);
  return {
    depthLane,
    lanes,
    deepestPoint,
    durationSec,
    plotBottom,
    height: plotBottom + TIME_AXIS_HEIGHT,
  };
}

export function getPlotWidth(chartWidth: number): number {
  return chartWidth - PLOT_LEFT - PLOT_RIGHT_MARGIN;
}

export function getTimeX(timeSec: number, layout: ProfileLayout, chartWidth: number): number {
  return PLOT_LEFT + (Math.max(0, timeSec) / layout.durationSec) * getPlotWidth(chartWidth);
}
