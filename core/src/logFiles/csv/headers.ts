import { findUnit } from '../values/measurement';
import type { Unit } from '../values/units';
import { normalizeTerm } from '../values/vocabulary';
import {
  COLUMN_DIMENSIONS,
  COLUMN_FIELDS,
  REPEATABLE_FIELDS,
  type ColumnField,
} from './columnFields';
import { HEADER_NAMES, OTHER_MEASUREMENT_QUALIFIERS } from './headerNames';

export interface HeaderMatch {
  field: ColumnField;
  /** The position in HEADER_NAMES. Lower is better. */
  rank: number;
  unit: Unit | null;
  /** The number in a header such as "o2 (2)" or "Buddy 2". */
  occurrenceNo: number;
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

export function findFieldUnit(field: ColumnField, texts: string[]): Unit | null {
  const dimension = COLUMN_DIMENSIONS[field];
  return (dimension && texts.map((text) => findUnit(text, dimension)).find(Boolean)) ?? null;
}

/** A unit or an occurrence number is among `annotations` or ends `name`. */
function matchName(name: string, annotations: string[]): HeaderMatch[] {
  const bracketedNo = annotations.find((text) => /^\d+$/.test(text));
  for (let suffixLength = 0; suffixLength <= MAX_UNIT_SUFFIX_LENGTH; suffixLength += 1) {
    const stemLength = Math.max(name.length - suffixLength, 0);
    const suffix = name.slice(stemLength);
    const matches = (matchesByName.get(name.slice(0, stemLength)) ?? []).flatMap((match) => {
      const suffixUnit = findFieldUnit(match.field, [suffix]);
      const isOccurrenceNo = REPEATABLE_FIELDS.includes(match.field) && /^\d$/.test(suffix);
      if (suffix !== '' && !suffixUnit && !isOccurrenceNo) return [];
      const unit = suffixUnit ?? findFieldUnit(match.field, annotations);
      return { ...match, unit, occurrenceNo: Number(isOccurrenceNo ? suffix : (bracketedNo ?? 1)) };
    });
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Returns the fields that `header` can stand for. A bracketed word can be part of the name. */
export function matchHeader(header: string): HeaderMatch[] {
  const { name, annotations } = splitHeader(header);
  const qualifiers = annotations.flatMap((text) => text.split(/[\s,/]+/)).map(normalizeTerm);
  const qualifiedNames = qualifiers.flatMap((word) => [word + name, name + word]);
  const qualifiedName = qualifiedNames.find(
    (candidate) => candidate !== name && matchesByName.has(candidate),
  );
  const isOtherMeasurement = qualifiers.some((word) => OTHER_MEASUREMENT_QUALIFIERS.includes(word));
  if (!qualifiedName && isOtherMeasurement) return [];
  return matchName(qualifiedName ?? name, [...annotations, ...qualifiers]);
}
