import { convertToBaseUnit, DIMENSION_UNITS, type Dimension, type Unit } from './units';
import { createVocabulary } from './vocabulary';

const findAnyUnit = createVocabulary<Unit>({
  m: 'm meter meters metre metres mt msw 미터 メートル 米 公尺',
  ft: 'ft feet foot fsw 피트 フィート 英尺',
  cm: 'cm',
  '°C': 'c degc celsius 도 섭씨 度 摄氏度',
  '°F': 'f degf fahrenheit 화씨 华氏度',
  K: 'k kelvin',
  bar: 'bar bars 바 バール 巴 기압 気圧',
  psi: 'psi',
  MPa: 'mpa',
  kg: 'kg kgs kilo 킬로 キロ 公斤 千克',
  lb: 'lb lbs pound pounds 파운드 ポンド 磅',
  L: 'l liter liters litre litres ltr 리터 リットル 升',
  cuft: 'cuft cf ft3',
  min: 'min mins minute minutes minuten mn mmss 분 分 分間 分钟 分鐘',
  s: 's sec secs second seconds sek 초 秒',
  h: 'h hr hrs hour hours std 시간 時間 小时',
  'h:mm': 'h:mm hh:mm h:mm:ss hh:mm:ss',
});

/** Returns the unit of `dimension` that `text` names. */
export function findUnit(text: string, dimension: Dimension): Unit | undefined {
  // These symbols name a unit of both length and time.
  if (dimension === 'duration' && /^[m'’′]$/i.test(text)) return 'min';
  if (dimension === 'duration' && /^("|”|′′)$/.test(text)) return 's';
  if (dimension === 'length' && /^['’′]$/.test(text)) return 'ft';
  const unit = findAnyUnit(text);
  return (DIMENSION_UNITS[dimension] as readonly Unit[]).find((candidate) => candidate === unit);
}

export function normalizeNumberText(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/\u2212/g, '-')
    .trim();
}

/**
 * Parses a number with a decimal point or comma. A single separator before three digits is a
 * thousands separator only if `expectsThousands`.
 */
export function parseNumber(text: string, expectsThousands = false): number | undefined {
  let digits = normalizeNumberText(text).replace(/(\d) (?=\d{3}(\D|$))/g, '$1');
  if (/^\d{1,3}(,\d{3}\.|\.\d{3},)\d+$/.test(digits)) digits = digits.replace(/[.,]/, '');
  else if (expectsThousands && /^[1-9][.,]\d{3}$/.test(digits)) digits = digits.replace(/[.,]/, '');
  if (!/^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i.test(digits)) return undefined;
  return Number(digits.replace(',', '.'));
}

export interface Measurement {
  value: number;
  unit: Unit | null;
}

const MAX_VALUE_LENGTH = 200;
const NUMBER_WITH_UNIT = /^([+-]?[.,]?\d(?:[\d.,]| (?=\d))*(?:e[+-]?\d+)?)(.*)$/i;

/** Parses "18,5", "22.2 m" or "8.0 m / 26 ft". The first of two values is the recorded one. */
export function parseMeasurement(
  text: string,
  dimension: Dimension,
  defaultUnit: Unit | null = null,
): Measurement | undefined {
  if (text.length > MAX_VALUE_LENGTH) return undefined;
  const [firstValue = '', ...otherValues] = normalizeNumberText(text).split(/[/(@]/);
  const [, numberText, suffix = ''] = NUMBER_WITH_UNIT.exec(firstValue.trim()) ?? [];
  if (numberText === undefined) return undefined;
  const unitText = suffix.replace('°', '').trim();
  // Without a unit, "18/12" is two measurements and not a conversion.
  if (unitText === '' && otherValues.length > 0) return undefined;
  const unit = unitText === '' ? defaultUnit : findUnit(unitText, dimension);
  if (unit === undefined) return undefined;
  const expectsThousands = unit
    ? unit === 'psi' || unit === 's' || unit === 'cm'
    : dimension === 'pressure' || dimension === 'duration';
  const value = parseNumber(numberText, expectsThousands);
  return value === undefined ? undefined : { value, unit };
}

/** Parses a measurement into the base unit of `dimension`. */
export function parseQuantity(
  text: string,
  dimension: Dimension,
  defaultUnit: Unit = DIMENSION_UNITS[dimension][0],
): number | undefined {
  const measurement = parseMeasurement(text, dimension, defaultUnit);
  return measurement && convertToBaseUnit(measurement.value, measurement.unit ?? defaultUnit);
}

/** Above this, the leading number of "a:b" is minutes and not hours. */
export const MAX_LEADING_HOURS = 3;

function parseColonDuration(text: string, leadingUnit: Unit): number | undefined {
  const match = /^(\d+):([0-5]?\d)(?::([0-5]\d))?(?:[.,]\d+)?\s*(\D*)$/.exec(text);
  if (!match) return undefined;
  const [first, second] = [Number(match[1]), Number(match[2])];
  const unit = match[4] ? findUnit(match[4], 'duration') : leadingUnit;
  if (!unit) return undefined;
  const startsWithHours = unit === 'h' || unit === 'h:mm';
  if (match[3] === undefined) return (first * 60 + second) * (startsWithHours ? 60 : 1);
  // Excel rewrites a typed 45:10 as 45:10:00.
  const isRewritten = !startsWithHours && first > MAX_LEADING_HOURS && match[3] === '00';
  return isRewritten ? first * 60 + second : first * 3600 + second * 60 + Number(match[3]);
}

function parseCompoundDuration(text: string): number | undefined {
  const parts = text.match(/\d+\D*/g) ?? [];
  if (parts.length < 2 || parts.join('') !== text) return undefined;
  let totalSec = 0;
  for (const part of parts) {
    const measurement = parseMeasurement(part, 'duration');
    if (!measurement?.unit) return undefined;
    totalSec += convertToBaseUnit(measurement.value, measurement.unit);
  }
  return totalSec;
}

/** Parses "45", "51 min", "25:20", "0:45:10" or "1h 5m" into seconds. */
export function parseDuration(text: string, leadingUnit: Unit = 'min'): number | undefined {
  const duration = normalizeNumberText(text);
  if (duration.includes(':')) return parseColonDuration(duration, leadingUnit);
  return parseQuantity(duration, 'duration', leadingUnit) ?? parseCompoundDuration(duration);
}
