import type { DiveProfile } from '@sumbi/core/dives/profile';
import { roundToDigits } from '@sumbi/core/text/decimal';
import type { SeededRandom } from './seededRandom';

const SAMPLE_INTERVAL_SEC = 10;
const SAFETY_STOP_DEPTH_M = 5;

interface ProfilePlan {
  maxDepthM: number;
  /** At least 25. */
  bottomMin: number;
  waterTempC: number;
  startBar: number;
  endBar: number;
}

/** Eases between waypoints, each a minute and a depth. */
function interpolateDepth(waypoints: [number, number][], minute: number): number {
  const nextIndex = Math.max(
    1,
    waypoints.findIndex(([waypointMinute]) => waypointMinute >= minute),
  );
  const [startMinute, startDepthM] = waypoints[nextIndex - 1]!;
  const [endMinute, endDepthM] = waypoints[nextIndex]!;
  const fraction = (minute - startMinute) / (endMinute - startMinute);
  return startDepthM + ((endDepthM - startDepthM) * (1 - Math.cos(Math.PI * fraction))) / 2;
}

/** Invents the samples of a multilevel dive that ends with a safety stop. */
export function createSampleProfile(plan: ProfilePlan, random: SeededRandom): DiveProfile {
  const { maxDepthM, bottomMin, waterTempC, startBar, endBar } = plan;
  const waypoints: [number, number][] = [
    [0, 0],
    [3, maxDepthM * 0.8],
    [bottomMin * 0.2, maxDepthM],
    [bottomMin * 0.38, maxDepthM * (0.6 + random.nextFraction() * 0.25)],
    [bottomMin * 0.55, maxDepthM * (0.5 + random.nextFraction() * 0.2)],
    [bottomMin - 9, Math.max(7, maxDepthM * 0.4)],
    [bottomMin - 5, SAFETY_STOP_DEPTH_M],
    [bottomMin - 1.5, SAFETY_STOP_DEPTH_M],
    [bottomMin, 0],
  ];
  const sampleCount = (bottomMin * 60) / SAMPLE_INTERVAL_SEC + 1;
  const timeSec = Array.from({ length: sampleCount }, (_, index) => index * SAMPLE_INTERVAL_SEC);
  let drift = 0;
  const unscaledDepths = timeSec.map((second) => {
    drift = drift * 0.93 + (random.nextFraction() - 0.5) * 0.045;
    return interpolateDepth(waypoints, second / 60) * (1 + drift);
  });
  const depthScale = maxDepthM / Math.max(...unscaledDepths);
  const depthM = unscaledDepths.map((depth) => roundToDigits(depth * depthScale, 1));
  let gasUse = 0;
  const cumulativeGasUse = depthM.map((depth) => (gasUse += 1 + depth / 10));
  let sensorTempC = waterTempC + 2;
  return {
    timeSec,
    depthM,
    tempC: depthM.map((depth) => {
      sensorTempC += (waterTempC + 2 * Math.max(0, 0.9 - depth / maxDepthM) - sensorTempC) / 8;
      return roundToDigits(sensorTempC, 1);
    }),
    pressureBar: cumulativeGasUse.map((used) =>
      roundToDigits(startBar - ((startBar - endBar) * used) / gasUse, 1),
    ),
  };
}
