import { z } from 'zod';
import type { DiveProfile } from '../../dives/profile';
import type { UnitSystem } from '../../dives/units';
import type { LogProblem } from '../logFile';
import { getGreatestDepth, ProfileBuilder } from '../profileBuilder';
import { findUnit, parseNumber } from '../values/measurement';
import { convertToBaseUnit, type Dimension, type Unit } from '../values/units';
import type { CsvRow, CsvTable } from './csvTable';
import { splitHeader } from './headers';

const readingSchema = z.number().nullable();
/** Diviac's sample: seconds, metres, °C, alarms and bar. */
const jsonSamplesSchema = z.array(
  z.tuple([z.number(), z.number(), readingSchema, z.unknown(), readingSchema]),
);
const MAX_DEPTH_RATIO = 1.5;

/** Parses a profile in one cell. It states no units, so it must agree with `maxDepthM`. */
export function parseJsonProfile(text: string, maxDepthM: number | null): DiveProfile | undefined {
  const builder = new ProfileBuilder();
  try {
    for (const [timeSec, depthM, tempC, , bar] of jsonSamplesSchema.parse(JSON.parse(text))) {
      builder.addSample(Math.round(timeSec), depthM, tempC ?? NaN, bar ?? NaN);
    }
  } catch {
    return undefined;
  }
  const profile = builder.buildProfile([]);
  const isMetric = profile && getGreatestDepth(profile) <= (maxDepthM ?? 0) * MAX_DEPTH_RATIO;
  return isMetric ? profile : undefined;
}

/** Shearwater Cloud exports one dive as one row, followed by a table of its samples. */
export function hasSampleTable({ rows }: CsvTable): boolean {
  const [first, second] = (rows[1]?.cells.slice(0, 2) ?? []).map((cell) => splitHeader(cell).name);
  return first === 'time' && second === 'depth';
}

export function readSampleTable(
  [headerRow, ...rows]: CsvRow[],
  units: UnitSystem,
  problems: LogProblem[],
): DiveProfile | null {
  const headers = (headerRow?.cells ?? []).map(splitHeader);
  function createCellReader(
    name: string,
    dimension: Dimension,
    defaultUnit: Unit,
  ): (cells: string[]) => number {
    const index = headers.findIndex((header) => header.name === name);
    const unit = findUnit(headers[index]?.annotations[0] ?? '', dimension) ?? defaultUnit;
    return (cells) => convertToBaseUnit(parseNumber(cells[index] ?? '') ?? NaN, unit);
  }
  const isImperial = units === 'imperial';
  const timeDivisor = headers[0]?.annotations[0] === 'ms' ? 1000 : 1;
  const readTime = createCellReader('time', 'duration', 's');
  const readDepth = createCellReader('depth', 'length', isImperial ? 'ft' : 'm');
  const readTemperature = createCellReader('watertemp', 'temperature', isImperial ? '°F' : '°C');
  const readPressure = createCellReader('tank1pressure', 'pressure', 'psi');
  const builder = new ProfileBuilder();
  for (const { cells } of rows) {
    const timeSec = readTime(cells) / timeDivisor;
    builder.addSample(timeSec, readDepth(cells), readTemperature(cells), readPressure(cells));
  }
  return builder.buildProfile(problems);
}
