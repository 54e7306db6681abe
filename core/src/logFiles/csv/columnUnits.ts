import type { UnitSystem } from '../../dives/units';
import type { LogProblem } from '../logFile';
import { parseClockTime } from '../values/clockTime';
import { MAX_LEADING_HOURS, parseMeasurement } from '../values/measurement';
import { DIMENSION_UNITS, type Dimension, type Unit } from '../values/units';
import { COLUMN_DIMENSIONS, type ColumnAssignment } from './columnFields';

/** A column whose median is above the threshold cannot be in the default unit. Largest first. */
const UNIT_THRESHOLDS: Partial<Record<Dimension, [number, Unit][]>> = {
  temperature: [
    [250, 'K'],
    [36, '°F'],
  ],
  pressure: [[350, 'psi']],
  volume: [[39, 'cuft']],
  duration: [[300, 's']],
};
/** A log that is mostly deeper than this many metres may be in feet. */
const MAX_USUAL_DEPTH_M = 40;

interface ColumnEvidence {
  /** The unit that the header, the diver or some of the cells give. */
  statedUnit: Unit | null;
  /** The unit that the size or the form of the values shows. */
  impliedUnit: Unit | null;
  /** The median of the values without a unit. */
  median: number | undefined;
}

/** "0:45" and "1:02" are hours and minutes, unless a value such as "45:10" is among them. */
function findColonUnit(values: string[]): Unit | null {
  const leadingNumbers = values.filter((value) => /^\d+:\d+$/.test(value)).map(parseFloat);
  if (leadingNumbers.length === 0) return null;
  return leadingNumbers.every((value) => value <= MAX_LEADING_HOURS) ? 'h:mm' : 'min';
}

function collectEvidence({ field, unit }: ColumnAssignment, values: string[]): ColumnEvidence {
  const dimension = field && COLUMN_DIMENSIONS[field];
  if (!dimension || unit) return { statedUnit: unit, impliedUnit: null, median: undefined };
  const measurements = values.flatMap((value) => parseMeasurement(value, dimension) ?? []);
  const bareValues = measurements
    .filter((measurement) => !measurement.unit && measurement.value !== 0)
    .map(({ value }) => value)
    .sort((left, right) => left - right);
  const median = bareValues[Math.floor((bareValues.length - 1) / 2)];
  const threshold = UNIT_THRESHOLDS[dimension]?.find(([limit]) => (median ?? 0) > limit);
  const cellUnits = measurements.flatMap((measurement) => measurement.unit ?? []);
  const impliedUnit = threshold?.[1] ?? (dimension === 'duration' ? findColonUnit(values) : null);
  // A unit on a minority of the cells marks the exceptions, and "45 min" says nothing of "1:05".
  const isUnitStated = cellUnits.length > bareValues.length && impliedUnit !== 'h:mm';
  return { statedUnit: isUnitStated ? cellUnits[0]! : null, impliedUnit, median };
}

/**
 * Sets the unit of every column that has a dimension. A unit that is not the usual one, and that
 * the file does not state, is added to `problems`.
 */
export function resolveUnits(
  assignments: ColumnAssignment[],
  valuesByColumn: string[][],
  defaultUnits: UnitSystem,
  problems: LogProblem[],
): ColumnAssignment[] {
  const evidence = assignments.map((assignment, index) =>
    collectEvidence(assignment, valuesByColumn[index] ?? []),
  );
  const knownUnits = evidence.map(({ statedUnit, impliedUnit }) => statedUnit ?? impliedUnit);
  const hasUnit = (...units: Unit[]): boolean => units.some((unit) => knownUnits.includes(unit));
  // psi and lb do not decide the depth unit: metric divers meet them on rental gear.
  const isImperial = hasUnit('ft', '°F') || (defaultUnits === 'imperial' && !hasUnit('m', '°C'));
  const fileUnits: Partial<Record<Dimension, Unit>> = {
    ...(isImperial && { length: 'ft', weight: 'lb' }),
    ...(hasUnit('psi') && { pressure: 'psi' }),
  };
  return assignments.map(({ field }, index) => {
    const dimension = field && COLUMN_DIMENSIONS[field];
    if (!dimension) return { field, unit: null };
    const { statedUnit, impliedUnit, median } = evidence[index]!;
    const usualUnit = DIMENSION_UNITS[dimension][0];
    const unit = statedUnit ?? impliedUnit ?? fileUnits[dimension] ?? usualUnit;
    const isUsed = impliedUnit !== null || median !== undefined;
    const mayBeFeet =
      field === 'maxDepth' &&
      ((median ?? 0) > MAX_USUAL_DEPTH_M || (hasUnit('psi', 'lb') && !hasUnit('m', '°C')));
    const mayBeClockTimes = impliedUnit === 'min' && valuesByColumn[index]!.every(parseClockTime);
    if (!statedUnit && isUsed && (unit !== usualUnit || mayBeFeet || mayBeClockTimes)) {
      problems.push({ code: 'assumed_unit', field, value: unit });
    }
    return { field, unit };
  });
}
