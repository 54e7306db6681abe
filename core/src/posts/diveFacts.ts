import { z } from 'zod';
import { diveFieldsSchema } from '../dives/dive';
import type { DiveProfile } from '../dives/profile';

const PROFILE_POINT_COUNT = 60;
const MAX_PROFILE_DEPTH_M = 330;

const { date, maxDepthM, bottomMin, waterTempC, visibilityM } = diveFieldsSchema.shape;

/** All that a post can carry of a dive. Parsing drops anything else, such as notes or a position. */
export const diveFactsSchema = z.object({
  date: date.nullable().default(null),
  maxDepthM: maxDepthM.nullable().default(null),
  bottomMin: bottomMin.nullable().default(null),
  waterTempC,
  visibilityM,
  /** Depths at equal time intervals. */
  profileDepthsM: z.array(maxDepthM).min(2).max(PROFILE_POINT_COUNT).nullable().default(null),
});
export type DiveFacts = z.output<typeof diveFactsSchema>;
export type DiveFactName = keyof DiveFacts;

export const DIVE_FACT_NAMES = diveFactsSchema.keyof().options;

/** Interpolates `profile` at equal time intervals. Returns null if it spans no time. */
export function resampleProfile({ timeSec, depthM }: DiveProfile): number[] | null {
  const lastIndex = timeSec.length - 1;
  const startSec = timeSec[0]!;
  const durationSec = timeSec[lastIndex]! - startSec;
  if (durationSec <= 0) return null;
  let index = 0;
  return Array.from({ length: PROFILE_POINT_COUNT }, (_, pointIndex) => {
    const pointSec = startSec + (durationSec * pointIndex) / (PROFILE_POINT_COUNT - 1);
    while (index < lastIndex - 1 && timeSec[index + 1]! < pointSec) index += 1;
    const intervalSec = timeSec[index + 1]! - timeSec[index]!;
    const fraction = intervalSec > 0 ? (pointSec - timeSec[index]!) / intervalSec : 0;
    const depth = depthM[index]! + (depthM[index + 1]! - depthM[index]!) * fraction;
    return Math.round(Math.min(Math.max(depth, 0), MAX_PROFILE_DEPTH_M) * 10) / 10;
  });
}

/** Clears the facts in `omittedNames`. Returns null if no fact remains. */
export function omitDiveFacts(facts: DiveFacts, omittedNames: DiveFactName[]): DiveFacts | null {
  const result = { ...facts };
  for (const name of omittedNames) result[name] = null;
  return DIVE_FACT_NAMES.some((name) => result[name] !== null) ? result : null;
}
