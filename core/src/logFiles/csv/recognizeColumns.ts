import { parseClockTime } from '../values/clockTime';
import { parseDate } from '../values/dates';
import { parseDuration } from '../values/measurement';
import { splitTimeRange } from './cellParsers';
import {
  listMissingFields,
  REPEATABLE_FIELDS,
  type ColumnAssignment,
  type ColumnField,
} from './columnFields';
import { AMBIGUOUS_TIME_NAMES } from './headerNames';
import { findFieldUnit, matchHeader, splitHeader, type HeaderMatch } from './headers';

/** Subsurface and Diving Log, which these headers identify, export visibility as a grade. */
const GRADED_VISIBILITY_SIGNATURES = [
  ['gps', 'airtemp', 'avgdepth', 'divenumber'],
  ['press', 'prese', 'uwcurrent'],
];

const MIN_TOTAL_STEP_SEC = 10 * 60;
const MIN_TOTAL_STEP_SHARE = 0.8;

function isMostly(values: string[], isValid: (value: string) => unknown): boolean {
  return values.filter(isValid).length * 2 > values.length;
}

/** True for a "Total time" that grows by a dive's length with each row, downwards or upwards. */
function isRunningTotal(header: string, values: string[]): boolean {
  if (!/total/i.test(header)) return false;
  const totalsSec = values.flatMap((value) => parseDuration(value, 'h:mm') ?? []);
  const stepsSec = totalsSec.slice(1).map((totalSec, index) => totalSec - totalsSec[index]!);
  const stepCount = Math.max(
    stepsSec.filter((stepSec) => stepSec >= MIN_TOTAL_STEP_SEC).length,
    stepsSec.filter((stepSec) => stepSec <= -MIN_TOTAL_STEP_SEC).length,
  );
  return stepCount > 1 && stepCount >= stepsSec.length * MIN_TOTAL_STEP_SHARE;
}

/** Rules out a field that the header allows but the values contradict. */
function fitsValues(field: ColumnField, header: string, values: string[]): boolean {
  if (values.length === 0) return true;
  const isClockColumn = isMostly(values, (value) => parseClockTime(splitTimeRange(value)[0]));
  const isNumberColumn = isMostly(values, (value) => /^[1-9]\d*([.,]0)?$/.test(value));
  if (field === 'startPressure' || field === 'endPressure') {
    return !isMostly(values, (value) => value.includes(':'));
  }
  if (field === 'duration') {
    return !isMostly(values, (value) => splitTimeRange(value)[1] ?? parseDate(value)?.time);
  }
  if (field !== 'entryTime' && field !== 'exitTime') return true;
  const { name, annotations } = splitHeader(header);
  const durationUnit = findFieldUnit('duration', annotations);
  if (durationUnit === 'min' || durationUnit === 's') return false;
  // Under these headers, 200 is a pressure and not 2:00.
  if (isNumberColumn && ['start', 'end', 'in', 'out'].includes(name)) return false;
  const canBeDuration = matchHeader(header).some((match) => match.field === 'duration');
  if (canBeDuration && isMostly(values, (value) => /^0?[0-3]:/.test(value))) return false;
  // Nobody enters at 1:05, but a dive can last 105 minutes.
  if (isMostly(values, (value) => /^[1-3]\d\d$/.test(value))) return false;
  return isClockColumn || isMostly(values, (value) => parseDate(value)?.time);
}

/** Gives a field that no header names to the time column whose values show it. */
function assignTimeColumns(
  assignments: ColumnAssignment[],
  headers: string[],
  valuesByColumn: string[][],
): void {
  const hasField = (field: ColumnField): boolean =>
    assignments.some((assignment) => assignment.field === field);
  const timeNames = AMBIGUOUS_TIME_NAMES.split(' ');
  const dates = valuesByColumn[assignments.findIndex(({ field }) => field === 'date')] ?? [];
  const hasTimedDates = isMostly(
    dates,
    (value) => (parseDate(value)?.time?.entryTime ?? '00:00') !== '00:00',
  );
  headers.forEach((header, index) => {
    const { name, annotations } = splitHeader(header);
    // Garmin Connect's "Time" is a duration, beside dates that hold the entry time.
    if (hasTimedDates && assignments[index]?.field === 'entryTime' && timeNames.includes(name)) {
      assignments[index] = { field: null, unit: null };
    }
    const field = assignments[index]?.field;
    // An exit time implies an entry time, so clock values under "Dive time" are not durations.
    const lacksEntryTime = hasField('exitTime') && !hasField('entryTime') && !hasTimedDates;
    const canBeEntryTime =
      timeNames.includes(name) && fitsValues('entryTime', header, valuesByColumn[index]!);
    if (field === 'duration' && lacksEntryTime && canBeEntryTime) {
      assignments[index] = { field: 'entryTime', unit: null };
    }
    if (field === 'entryTime' && !hasField('date') && isMostly(valuesByColumn[index]!, parseDate)) {
      assignments[index] = { field: 'date', unit: null };
    }
    // Without an exit time, "0:45" under "Time" is the only source of the duration.
    const hasDurationValues =
      field === 'entryTime' &&
      !hasField('exitTime') &&
      isMostly(valuesByColumn[index]!, (value) => /^0?[01](:\d\d){1,2}$/.test(value));
    if (
      (field === null || hasDurationValues) &&
      !hasField('duration') &&
      timeNames.includes(name)
    ) {
      assignments[index] = { field: 'duration', unit: findFieldUnit('duration', annotations) };
    }
  });
}

function assignColumns(headers: string[], valuesByColumn: string[][]): ColumnAssignment[] {
  const candidates = headers.flatMap((header, index) => {
    const values = valuesByColumn[index]!;
    return matchHeader(header)
      .filter(({ field }) => fitsValues(field, header, values))
      .map((match) => ({ ...match, index, isEmpty: values.length === 0 }));
  });
  // "Dive time" is the duration, unless another column is.
  const isDuration = ({ field }: HeaderMatch): number => Number(field === 'duration');
  candidates.sort(
    (left, right) =>
      Number(left.isEmpty) - Number(right.isEmpty) ||
      isDuration(right) - isDuration(left) ||
      left.rank - right.rank ||
      left.index - right.index,
  );
  const names = headers.map((header) => splitHeader(header).name);
  const hasGradedVisibility = GRADED_VISIBILITY_SIGNATURES.some((signature) =>
    signature.every((prefix) => names.some((name) => name.startsWith(prefix))),
  );
  const takenSlots = new Set(hasGradedVisibility ? ['visibility 1'] : []);
  const assignments = headers.map((): ColumnAssignment => ({ field: null, unit: null }));
  for (const { field, unit, occurrenceNo, index } of candidates) {
    const slot = `${field} ${REPEATABLE_FIELDS.includes(field) ? occurrenceNo : 1}`;
    if (assignments[index]?.field || takenSlots.has(slot)) continue;
    assignments[index] = { field, unit };
    takenSlots.add(slot);
  }
  assignTimeColumns(assignments, headers, valuesByColumn);
  // A dive that was logged by hand in Submersion has a bottom time but no runtime.
  const bottomTime = candidates.find(({ index }) => names[index] === 'bottomtime');
  if (bottomTime && names.includes('runtime')) {
    assignments[bottomTime.index] = { field: 'duration', unit: bottomTime.unit };
  }
  return assignments;
}

/** Chooses each column's field. `valuesByColumn` holds a sample of its values that are not blank. */
export function recognizeColumns(
  headers: string[],
  valuesByColumn: string[][],
): ColumnAssignment[] {
  const headersWithoutTotals = headers.map((header, index) =>
    isRunningTotal(header, valuesByColumn[index]!) ? '' : header,
  );
  const assignments = assignColumns(headersWithoutTotals, valuesByColumn);
  // A few dives that each last longer than the one before also look like a running total.
  const lacksDuration = listMissingFields(assignments).includes('duration');
  return lacksDuration ? assignColumns(headers, valuesByColumn) : assignments;
}
