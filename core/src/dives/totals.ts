import type { DiveFields } from './dive';

export interface DiveTotals {
  diveCount: number;
  totalBottomMin: number;
  /** 0 when there are no dives. */
  deepestM: number;
}

export function computeTotals(dives: readonly { fields: DiveFields }[]): DiveTotals {
  let totalBottomMin = 0;
  let deepestM = 0;
  for (const { fields } of dives) {
    totalBottomMin += fields.bottomMin;
    deepestM = Math.max(deepestM, fields.maxDepthM);
  }
  return { diveCount: dives.length, totalBottomMin, deepestM };
}
