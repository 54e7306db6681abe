import type { DiveFields, Tank } from './dive';
import { getDurationMin } from './timing';

const SURFACE_PRESSURE_BAR = 1.01325;
const SEA_WATER_BAR_PER_M = 0.1005;
const AIR_O2_PERCENT = 21;

export interface GasMix {
  kind: 'air' | 'nitrox' | 'oxygen' | 'trimix';
  o2: number;
  he: number;
}

export interface GasConsumption {
  /** Litres a minute at surface pressure (RMV). Null unless every used tank has a size. */
  volumeRateL: number | null;
  /** Bar a minute at surface pressure (SAC). Null unless exactly one tank was used. */
  pressureRateBar: number | null;
}

/** Returns null when the oxygen fraction was not recorded: blank does not mean air. */
export function identifyGasMix({ o2Percent, hePercent }: Tank): GasMix | null {
  if (o2Percent === null) return null;
  const fractions = { o2: Math.round(o2Percent), he: Math.round(hePercent ?? 0) };
  if (fractions.he > 0) return { kind: 'trimix', ...fractions };
  if (fractions.o2 === AIR_O2_PERCENT) return { kind: 'air', ...fractions };
  return { kind: fractions.o2 === 100 ? 'oxygen' : 'nitrox', ...fractions };
}

function getUsedPressureBar({ startBar, endBar }: Tank): number {
  return startBar === null || endBar === null ? 0 : startBar - endBar;
}

/** Assumes an ideal gas and sea water. Returns null without `avgDepthM` or a pressure drop. */
export function computeGasConsumption(
  fields: DiveFields,
  avgDepthM: number | null,
): GasConsumption | null {
  const usedTanks = fields.tanks.filter((tank) => getUsedPressureBar(tank) > 0);
  const [firstTank] = usedTanks;
  if (avgDepthM === null || !firstTank) return null;
  const ambientPressureAtm = 1 + (avgDepthM * SEA_WATER_BAR_PER_M) / SURFACE_PRESSURE_BAR;
  const surfaceEquivalentMin = getDurationMin(fields) * ambientPressureAtm;
  const usedVolumeL = usedTanks.reduce(
    (sum, tank) => sum + ((tank.sizeL ?? 0) * getUsedPressureBar(tank)) / SURFACE_PRESSURE_BAR,
    0,
  );
  const hasAllSizes = usedTanks.every((tank) => tank.sizeL !== null);
  return {
    volumeRateL: hasAllSizes ? usedVolumeL / surfaceEquivalentMin : null,
    pressureRateBar:
      usedTanks.length === 1 ? getUsedPressureBar(firstTank) / surfaceEquivalentMin : null,
  };
}
