import { parseClockTime } from '../values/clockTime';
import { parseDate } from '../values/dates';
import { findUnit } from '../values/measurement';
import type { Unit } from '../values/units';
import { normalizeTerm } from '../values/vocabulary';
import {
  COLUMN_DIMENSIONS,
  COLUMN_FIELDS,
  TANK_FIELDS,
  type ColumnAssignment,
  type ColumnField,
} from './columnFields';
import { AMBIGUOUS_TIME_NAMES, HEADER_NAMES } from './headerNames';
import { splitTimeRange } from './cellParsers';

interface HeaderMatch {
  field: ColumnField;
  /** The position in HEADER_NAMES. Lower is better. */
  rank: number;
  unit: Unit | null;
  /** The number in a header such as "o2 (2)". */
  tankNo: number;
}

const BRACKETED_TEXT = /[([【][^)\]】]*[)\]】]*/g;
const MAX_HEADER_LENGTH = 100;
const MAX_UNIT_SUFFIX_LENGTH = 10;

const matchesByName = new Map<string, Pick<HeaderMatch, 'field' | 'rank'>[]>();
for (const field of COLUMN_FIELDS) {
  const names = HEADER_NAMES[field].join(' ').split(' ').map(normalizeTerm);
  names.forEach((name, rank) => {
    matchesByName.set(name, [...(matchesByName.get(name) ?? []), { field, rank }]);
  });
}

/** Splits "Max depth (m)" into the name "maxdepth" and the bracketed texts. */
export function splitHeader(header: string): { name: string; annotations: string[] } {
  const text = header.slice(0, MAX_HEADER_LENGTH).replace(/[º˚]/g, '').normalize('NFKC');
  return {
    name: normalizeTerm(text.replace(BRACKETED_TEXT, '').replace('%', '')),
    annotations: (text.match(BRACKETED_TEXT) ?? []).map((part) => part.slice(1, -1).trim()),
  };
}

function findFieldUnit(field: ColumnField, texts: string[]): Unit | null {
  const dimension = COLUMN_DIMENSIONS[field];
  return (dimension && texts.map((text) => findUnit(text, dimension)).find(Boolean)) ?? null;
}

/** Returns the fields that `header` can stand for. A unit is bracketed or ends the name. */
export function matchHeader(header: string): HeaderMatch[] {
  const { name, annotations } = splitHeader(header);
  const bracketedTankNo = annotations.find((text) => /^\d+$/.test(text));
  for (let suffixLength = 0; suffixLength <= MAX_UNIT_SUFFIX_LENGTH; suffixLength += 1) {
    const stemLength = Math.max(name.length - suffixLength, 0);
    const suffix = name.slice(stemLength);
    const matches = (matchesByName.get(name.slice(0, stemLength)) ?? []).flatMap((match) => {
      const suffixUnit = findFieldUnit(match.field, [suffix]);
      const isTankNo = TANK_FIELDS.includes(match.field) && /^\d$/.test(suffix);
      if (suffix !== '' && !suffixUnit && !isTankNo) return [];
      const unit = suffixUnit ?? findFieldUnit(match.field, annotations);
      return { ...match, unit, tankNo: Number(isTankNo ? suffix : (bracketedTankNo ?? 1)) };
    });
    if (matches.length > 0) return matches;
  }
  return [];
}

function isMostly(values: string[], isValid: (value: string) => unknown): boolean {
  return values.filter(isValid).length * 2 > values.length;
}

/** Rules out a field that the header allows but the values contradict. */
function fitsValues(field: ColumnField, header: string, values: string[]): boolean {
  if (values.length === 0) return true;
  const isClockColumn = isMostly(values, (value) => parseClockTime(splitTimeRange(value)[0]));
  const isNumberColumn = isMostly(values, (value) => /^[1-9]\d*([.,]0)?$/.test(value));
  if (field === 'startPressure' || field === 'endPressure') {
    return !isMostly(values, (value) => value.includes(':'));
  }
  if (field !== 'entryTime' && field !== 'exitTime') return true;
  const { name, annotations } = splitHeader(header);
  const durationUnit = findFieldUnit('duration', annotations);
  if (durationUnit === 'min' || durationUnit === 's') return false;
  // Under these headers, 200 is a pressure and not 2:00.
  if (isNumberColumn && ['start', 'end', 'in', 'out'].includes(name)) return false;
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
  headers.forEach((header, index) => {
    const { name, annotations } = splitHeader(header);
    const field = assignments[index]?.field;
    if (field === 'entryTime' && !hasField('date') && isMostly(valuesByColumn[index]!, parseDate)) {
      assignments[index] = { field: 'date', unit: null };
    }
    if (field === null && !hasField('duration') && timeNames.includes(name)) {
      assignments[index] = { field: 'duration', unit: findFieldUnit('duration', annotations) };
    }
  });
}

/** Chooses each column's field. `valuesByColumn` holds a sample of its values that are not blank. */
export function recognizeColumns(
  headers: string[],
  valuesByColumn: string[][],
): ColumnAssignment[] {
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
  // Subsurface exports visibility as stars.
  const isSubsurface = ['gps', 'airtemp', 'avgdepth', 'divenumber'].every((name) =>
    names.includes(name),
  );
  const takenSlots = new Set(isSubsurface ? ['visibility 1'] : []);
  const assignments = headers.map((): ColumnAssignment => ({ field: null, unit: null }));
  for (const { field, unit, tankNo, index } of candidates) {
    const slot = `${field} ${TANK_FIELDS.includes(field) ? tankNo : 1}`;
    if (assignments[index]?.field || takenSlots.has(slot)) continue;
    assignments[index] = { field, unit };
    takenSlots.add(slot);
  }
  assignTimeColumns(assignments, headers, valuesByColumn);
  return assignments;
}
