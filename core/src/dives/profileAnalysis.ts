import type { DiveProfile } from './profile';

export interface ProfilePoint {
  timeSec: number;
  value: number;
}

/** Returns the recorded cells of `column` in time order. */
export function listProfilePoints(
  profile: DiveProfile,
  column: Exclude<keyof DiveProfile, 'timeSec'>,
): ProfilePoint[] {
  const points: ProfilePoint[] = [];
  profile[column]?.forEach((value, index) => {
    if (value !== null) points.push({ timeSec: profile.timeSec[index]!, value });
  });
  return points.sort((left, right) => left.timeSec - right.timeSec);
}

/** Returns a point for each sample from the first reading on. Files omit an unchanged temperature. */
export function listTemperaturePoints(profile: DiveProfile): ProfilePoint[] {
  let latestC: number | null = null;
  const tempC = profile.tempC?.map((value) => (latestC = value ?? latestC)) ?? null;
  return listProfilePoints({ ...profile, tempC }, 'tempC');
}

/** Keeps both ends and the minimum and maximum of each bucket, so that no peak is lost. */
export function downsamplePoints(points: ProfilePoint[], bucketCount: number): ProfilePoint[] {
  const bucketSize = Math.ceil(points.length / bucketCount);
  if (bucketSize <= 2) return points;
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const bucket = points.slice(startIndex, startIndex + bucketSize);
    keptPoints.add(bucket.reduce((min, point) => (point.value < min.value ? point : min)));
    keptPoints.add(findMaximumPoint(bucket));
  }
  return points.filter((point) => keptPoints.has(point));
}

/** `points` must not be empty. */
export function findMaximumPoint(points: ProfilePoint[]): ProfilePoint {
  return points.reduce((max, point) => (point.value > max.value ? point : max));
}

/** Returns the last point at or before `timeSec`, or undefined before the first reading. */
export function findPointAt(points: ProfilePoint[], timeSec: number): ProfilePoint | undefined {
  let lowIndex = 0;
  let highIndex = points.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (points[middleIndex]!.timeSec <= timeSec) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return points[lowIndex - 1];
}

// Computers keep recording for some minutes after surfacing, which is not part of the dive.
const SURFACE_DEPTH_M = 0.5;

/** Returns the time-weighted mean depth under water, or null if the samples cover none. */
export function computeAverageDepthM(profile: DiveProfile): number | null {
  const points = listProfilePoints(profile, 'depthM');
  let depthTimeSum = 0;
  let submergedSec = 0;
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || Math.max(previous.value, point.value) < SURFACE_DEPTH_M) return;
    const intervalSec = point.timeSec - previous.timeSec;
    depthTimeSum += ((previous.value + point.value) / 2) * intervalSec;
    submergedSec += intervalSec;
  });
  return submergedSec > 0 ? depthTimeSum / submergedSec : null;
}
