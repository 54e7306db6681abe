import { addDays } from '../../time/calendar';
import { DATE_ORDERS, type DateOrder } from '../logFile';
import {
  formatDayFraction,
  padTwoDigits,
  parseClockTime,
  TIME_START,
  type ClockTime,
} from './clockTime';
import { createVocabulary } from './vocabulary';

export type DatesByOrder = Partial<Record<DateOrder, string>>;

export interface ParsedDate {
  /** YYYY-MM-DD, or the valid readings if the text does not show its order. */
  date: string | DatesByOrder;
  time: ClockTime | null;
}

const findMonth = createVocabulary({
  '1': 'jan january januar janv janvier ene enero januari',
  '2': 'feb february februar févr février febrero februari',
  '3': 'mar march mär mrz märz mars marzo mrt maart',
  '4': 'apr april avr avril abr abril',
  '5': 'may mai mayo mei maj',
  '6': 'jun june juni juin junio',
  '7': 'jul july juli juil juillet julio',
  '8': 'aug august août ago agosto augustus',
  '9': 'sep sept september septembre septiembre',
  '10': 'oct october okt oktober octobre octubre',
  '11': 'nov november novembre noviembre',
  '12': 'dec december dez dezember décembre dic diciembre',
});

const WEEKDAY =
  /\([^\d)]*\)|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?|[월화수목금토일]요일|[月火水木金土日]曜日?|(?:星期|周)[一二三四五六日天]/gi;
const FIRST_TWO_DIGIT_YEAR = 1950;
const SPREADSHEET_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 80;

function expandYear(text: string): number {
  if (text.length === 4) return Number(text);
  if (text.length !== 2) return NaN;
  const year = 1900 + Number(text);
  return year < FIRST_TWO_DIGIT_YEAR ? year + 100 : year;
}

function buildDate(yearText = '', monthText = '', dayText = ''): string | undefined {
  const [year, month, day] = [expandYear(yearText), Number(monthText), Number(dayText)];
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}` : undefined;
}

/** Converts a year of the Reiwa or Heisei era, which Japanese Excel can write. */
function replaceEraYear(text: string): string {
  return text
    .replace(/^(?:令和|R) ?(\d{1,2}|元)/, (_match, year) => String(2018 + (Number(year) || 1)))
    .replace(/^(?:平成|H) ?(\d{1,2}|元)/, (_match, year) => String(1988 + (Number(year) || 1)));
}

function parseCalendarDate(text: string): ParsedDate['date'] | undefined {
  const parts = replaceEraYear(text)
    .replace(WEEKDAY, ' ')
    .trim()
    .replace(/^(\d{4}|\d{2})(\d{2})(\d{2})T?$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th|T$)/gi, '$1')
    .split(/[\s./,'’년월일年月日-]+/)
    .filter((part) => part !== '' && part !== 'at');
  if (parts.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = parts;
  const startsWithYear = first.length === 4 && /^\d+$/.test(first);
  if (!/^\d+$/.test(first)) return buildDate(third, findMonth(first), second);
  if (!/^\d+$/.test(second)) {
    const month = findMonth(second);
    return startsWithYear ? buildDate(first, month, third) : buildDate(third, month, first);
  }
  if (startsWithYear || /[년年]/.test(text)) return buildDate(first, second, third);
  const dates = {
    dmy: buildDate(third, second, first),
    mdy: buildDate(third, first, second),
    ymd: buildDate(first, second, third),
  };
  return DATE_ORDERS.some((order) => dates[order]) ? dates : undefined;
}

function parseSerialDate(text: string): ParsedDate {
  const serial = Number(text.replace(',', '.'));
  const fraction = serial % 1;
  return {
    date: addDays(SPREADSHEET_EPOCH, Math.floor(serial)),
    time: fraction === 0 ? null : { entryTime: formatDayFraction(fraction), utcOffsetMin: null },
  };
}

/** Parses a date with an optional time. The digits are never shifted to another time zone. */
export function parseDate(text: string): ParsedDate | undefined {
  const dateTime = text.normalize('NFKC').trim();
  if (dateTime.length > MAX_DATE_LENGTH) return undefined;
  if (/^[2-5]\d{4}([.,]\d+)?$/.test(dateTime)) return parseSerialDate(dateTime);
  const extendedForm = dateTime.replace(/T(\d{2})(\d{2})/, 'T$1:$2');
  const timeIndex = extendedForm.search(TIME_START);
  const date = parseCalendarDate(
    timeIndex === -1 ? extendedForm : extendedForm.slice(0, timeIndex),
  );
  const time = timeIndex === -1 ? null : parseClockTime(extendedForm.slice(timeIndex));
  return date === undefined || time === undefined ? undefined : { date, time };
}

/** Parses a date that has only one reading. */
export function parseUnambiguousDate(text: string): (ParsedDate & { date: string }) | undefined {
  const parsed = parseDate(text);
  if (!parsed) return undefined;
  const readings = typeof parsed.date === 'string' ? [parsed.date] : Object.values(parsed.date);
  const [date, otherDate] = [...new Set(readings.filter(Boolean))];
  return date && !otherDate ? { date, time: parsed.time } : undefined;
}
