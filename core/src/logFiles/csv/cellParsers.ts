import type { Tank } from '../../dives/dive';
import { getMinuteOfDay, parseClockTime, type ClockTime } from '../values/clockTime';
import { parseDate } from '../values/dates';
import { parseGas } from '../values/keywords';
import {
  normalizeNumberText,
  parseDuration,
  parseNumber,
  parseQuantity,
} from '../values/measurement';
import type { Dimension, Unit } from '../values/units';

/** Splits "09:30~10:15" into the entry and exit times. */
export function splitTimeRange(text: string): [string, string?] {
  const match = /^(\d{1,2}:\d{2}) ?[~〜～–-] ?(\d{1,2}:\d{2})$/.exec(text);
  return match ? [match[1]!, match[2]] : [text];
}

/** Parses a time, with or without a date before it. */
export function parseTimeCell(text: string): ClockTime | undefined {
  return parseClockTime(text) ?? parseDate(text)?.time ?? undefined;
}

/** Parses a duration into seconds. A spreadsheet can save a typed 0:45 as 0.03125 or "12:45 AM". */
export function parseDurationCell(text: string, unit?: Unit): number | undefined {
  const isDayFraction = unit !== 'h' && /^0[.,]0\d{3,}$/.test(text);
  const isTimeOfDay = /am|오전|午前|上午/i.test(text);
  if (!isDayFraction && !isTimeOfDay) return parseDuration(text, unit);
  const time = parseClockTime(text);
  return time && getMinuteOfDay(time.entryTime) * 60;
}

/** Parses a measurement that can be an estimate. "10-15 m" and "10m+" give their lower bound. */
export function parseEstimate(text: string, dimension: Dimension, unit?: Unit): number | undefined {
  const estimate = normalizeNumberText(text).replace(
    /^[~>약約约] ?|\+$|(\d)\+| ?(?:이상|以上)$/g,
    '$1',
  );
  const [, first, second, unitText] = /^([\d.,]+) ?[~〜–-] ?([\d.,]+)(\D*)$/.exec(estimate) ?? [];
  if (!first) return parseQuantity(estimate, dimension, unit);
  const bounds = [first, second].map(
    (bound) => parseQuantity(`${bound}${unitText}`, dimension, unit) ?? NaN,
  );
  return bounds.some(Number.isNaN) ? undefined : Math.min(...bounds);
}

/** Parses "12 L", "Steel 10L" or an American model name such as "AL80". */
export function parseTankSize(text: string, unit?: Unit): number | undefined {
  const cubicFeet = /^(?:al|hp|lp) ?(\d{2,3})$/i.exec(text)?.[1];
  if (cubicFeet) return parseQuantity(cubicFeet, 'volume', 'cuft');
  const size = text.replace(/steel|alumini?um|alu|스틸|알루미늄|スチール|アルミ|[钢铝]瓶?/i, '');
  return size.trim() === '' ? 0 : parseQuantity(size, 'volume', unit);
}

/** Parses "4", "4/5" or "★★★★☆". */
export function parseRating(text: string): number | undefined {
  if (/^[★☆⭐\ufe0f]+$/.test(text)) return text.match(/[★⭐]/g)?.length ?? 0;
  const rating = parseNumber(text.replace(/ ?(\/ ?5|stars?|점|点|分|星)$/i, ''));
  return rating === undefined || rating < 0 || rating > 5 ? undefined : Math.round(rating);
}

/** Parses "598", "#598" or "598本目". */
export function parseDiveNo(text: string): number | undefined {
  const diveNo = parseNumber(text.replace(/^(#|no\.?|第)|(회차?|번|本目?|次|潜)$/gi, ''), true);
  return Number.isInteger(diveNo) ? diveNo : undefined;
}

/** Parses "[[Steel,12L,Nitrox (32),200 - 50],[…]]". */
export function parseTankList(text: string): Tank[] | undefined {
  return text.match(/\[[^[\]]+\]/g)?.map((entry) => {
    const [, size = '', gas = '', pressures = ''] = entry.slice(1, -1).split(/[,;\t]/);
    const [startBar = null, endBar = null] = pressures
      .split('-')
      .map((pressure) => parseQuantity(pressure, 'pressure'));
    const { o2Percent = null, hePercent = null } = parseGas(gas) ?? {};
    return { sizeL: parseTankSize(size) ?? null, o2Percent, hePercent, startBar, endBar };
  });
}

/** Removes the apostrophe with which an export keeps a spreadsheet from running a cell. */
export function unescapeFormula(text: string): string {
  return text.replace(/^'(?=[=+\-@＝＋－＠])/, '');
}
