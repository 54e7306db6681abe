import { MAX_PROFILE_SAMPLES, type DiveProfile } from '../dives/profile';
import type { LogProblem } from './logFile';

// Computers write 0, or a code far above any tank's rating, when a transmitter is silent.
const MAX_TANK_PRESSURE_BAR = 450;

export interface PressureRange {
  startBar: number;
  endBar: number;
}

function isTankPressure(pressureBar: number): boolean {
  return pressureBar > 0 && pressureBar <= MAX_TANK_PRESSURE_BAR;
}

function selectSamples(profile: DiveProfile, indexes: number[]): DiveProfile {
  const selectCells = <Cell>(column: Cell[]): Cell[] => indexes.map((index) => column[index]!);
  return {
    timeSec: selectCells(profile.timeSec),
    depthM: selectCells(profile.depthM),
    tempC: profile.tempC && selectCells(profile.tempC),
    pressureBar: profile.pressureBar && selectCells(profile.pressureBar),
  };
}

function padColumn(column: (number | null)[], length: number): (number | null)[] {
  while (column.length < length) column.push(null);
  return column;
}

/** Collects one dive's samples. NaN stands for a value that the sample does not have. */
export class ProfileBuilder {
  private readonly timeSec: number[] = [];
  private readonly depthM: number[] = [];
  private readonly tempC: (number | null)[] = [];
  private readonly pressureBar: (number | null)[] = [];
  private skippedCount = 0;
  private isSorted = true;
  private lastTimeSec = 0;
  private firstSensorId: string | undefined;
  /** The depth of a sample that omits it as unchanged. */
  lastDepthM = 0;
  /** The first and last reading of each tank sensor. */
  readonly pressuresBySensorId = new Map<string, PressureRange>();

  /** Returns true if the profile's one pressure column follows `sensorId`: the first to report. */
  addSensorReading(sensorId: string, pressureBar: number): boolean {
    if (!isTankPressure(pressureBar)) return false;
    const range = this.pressuresBySensorId.get(sensorId);
    if (range) range.endBar = pressureBar;
    else this.pressuresBySensorId.set(sensorId, { startBar: pressureBar, endBar: pressureBar });
    return sensorId === (this.firstSensorId ??= sensorId);
  }

  addSample(timeSec: number, depthM: number, tempC: number, pressureBar: number): void {
    if (!Number.isFinite(timeSec + depthM) || timeSec < 0) {
      this.skippedCount += 1;
      return;
    }
    const index = this.timeSec.length;
    if (timeSec < this.lastTimeSec) this.isSorted = false;
    this.lastTimeSec = timeSec;
    this.lastDepthM = depthM;
    this.timeSec.push(timeSec);
    this.depthM.push(Math.round(depthM * 1000) / 1000);
    if (Number.isFinite(tempC)) padColumn(this.tempC, index).push(Math.round(tempC * 100) / 100);
    if (isTankPressure(pressureBar)) {
      padColumn(this.pressureBar, index).push(Math.round(pressureBar * 100) / 100);
    }
  }

  /** Returns the samples in time order, and adds any that were left out to `problems`. */
  buildProfile(problems: LogProblem[]): DiveProfile | null {
    const { timeSec, depthM, tempC, pressureBar } = this;
    const sampleCount = timeSec.length;
    // A copy releases the spare capacity of an array that grew by push.
    let profile: DiveProfile = {
      timeSec: timeSec.slice(),
      depthM: depthM.slice(),
      tempC: tempC.length > 0 ? padColumn(tempC, sampleCount).slice() : null,
      pressureBar: pressureBar.length > 0 ? padColumn(pressureBar, sampleCount).slice() : null,
    };
    if (!this.isSorted || sampleCount > MAX_PROFILE_SAMPLES) {
      const stride = Math.ceil(sampleCount / MAX_PROFILE_SAMPLES);
      const indexes = [...timeSec.keys()]
        .sort((left, right) => timeSec[left]! - timeSec[right]! || left - right)
        .filter((_index, rank) => rank % stride === 0);
      profile = selectSamples(profile, indexes);
    }
    const omittedCount = this.skippedCount + sampleCount - profile.timeSec.length;
    if (omittedCount > 0) problems.push({ code: 'skipped_samples', value: String(omittedCount) });
    return sampleCount > 0 ? profile : null;
  }
}

/** Returns the lowest of the stated and the sampled water temperatures. */
export function getLowestTemperature(
  statedC: number | null,
  profile: DiveProfile | null,
): number | null {
  let lowestC = statedC;
  for (const tempC of profile?.tempC ?? []) {
    if (tempC !== null && (lowestC === null || tempC < lowestC)) lowestC = tempC;
  }
  return lowestC;
}

export function getGreatestDepth(profile: DiveProfile): number {
  return profile.depthM.reduce((greatest, depthM) => Math.max(greatest, depthM), 0);
}

const SURFACE_DEPTH_M = 1;

/** Returns the time of the final surfacing. Computers keep recording for minutes after it. */
export function getSurfacingTime({ timeSec, depthM }: DiveProfile): number {
  let index = depthM.length - 1;
  while (index > 0 && depthM[index - 1]! < SURFACE_DEPTH_M) index -= 1;
  return timeSec[index]!;
}
