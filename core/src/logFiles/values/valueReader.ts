import type { ColumnField } from '../csv/columnFields';
import type { LogProblem } from '../logFile';
import { getExcerpt } from './text';

const BLANK_VALUE = /^([\s?–—－ー-]*|n\/?a|null|unknown)$/i;

/** True for an empty value, and for the ways in which people write "nothing". */
export function isBlankValue(text: string): boolean {
  return BLANK_VALUE.test(text.trim());
}

/** Returns null for a blank value. `parse` returns undefined for one that it cannot read. */
export type ValueReader = <Value>(
  field: ColumnField,
  text: string | undefined,
  parse: (text: string) => Value | undefined,
) => Value | null;

/** Returns a reader that adds each unreadable value to `problems`. */
export function createValueReader(problems: LogProblem[]): ValueReader {
  return (field, text, parse) => {
    if (text === undefined || isBlankValue(text)) return null;
    const value = parse(text);
    if (value !== undefined) return value;
    problems.push({ code: 'unreadable_value', field, value: getExcerpt(text) });
    return null;
  };
}
