import { roundToDigits } from '../../text/decimal';
import { normalizeNumberText, parseNumber } from './measurement';

const ANGLE =
  /^([NSEW-]?) ?([\d.,]+) ?°? ?(?:([\d.,]+) ?['′’] ?)?(?:([\d.,]+) ?(?:"|”|′′|'') ?)?([NSEW]?)$/i;
const MAX_POSITION_LENGTH = 80;

/** Parses decimal degrees, or degrees, minutes and seconds with a hemisphere. */
export function parseCoordinate(text: string): number | undefined {
  if (text.length > MAX_POSITION_LENGTH) return undefined;
  const decimalDegrees = parseNumber(text);
  if (decimalDegrees !== undefined) return decimalDegrees;
  const match = ANGLE.exec(normalizeNumberText(text));
  if (!match) return undefined;
  const [, prefix, degrees = '', minutes = '0', seconds = '0', suffix] = match;
  const angle = [degrees, minutes, seconds].reduce(
    (sum, part, index) => sum + (parseNumber(part) ?? NaN) / 60 ** index,
    0,
  );
  if (Number.isNaN(angle)) return undefined;
  return roundToDigits(/[SW-]/i.test(`${prefix}${suffix}`) ? -angle : angle, 7);
}

// Tried in order. A bare comma is last, because it can also be a decimal comma.
const PAIR_SEPARATORS = [/ ?[;/] ?|, /, / /, /,/];

/** Parses a latitude followed by a longitude. */
export function parsePosition(text: string): { lat: number; lng: number } | undefined {
  const position = normalizeNumberText(text)
    .replace(/\s+/g, ' ')
    .replace(/^(\d[^NS]*[NS]) /i, '$1;')
    .replace(/^([NS][^EW,]*) (?=[EW])/i, '$1;');
  const pair = PAIR_SEPARATORS.map((separator) => position.split(separator)).find(
    (parts) => parts.length === 2,
  );
  const [lat, lng] = pair?.map(parseCoordinate) ?? [];
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}
