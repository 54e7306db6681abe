export interface ClockTime {
  /** HH:mm as written, whatever the offset says. */
  entryTime: string;
  utcOffsetMin: number | null;
}

const MERIDIEM = '[ap]\\.? ?m\\.?|오전|오후|午前|午後|上午|下午|早上|中午|晚上';
const AFTERNOON = /^(p|오후|午後|下午|中午|晚上)/i;
const ZONE = 'z|utc|gmt|(?:utc|gmt)?[+-]\\d{2}(?::?\\d{2})?';
const CLOCK_TIME = new RegExp(
  `^(${MERIDIEM})? ?(\\d{1,2})(?:(?:[:.h]|[시時时点] ?)(\\d{1,2})[분分]?(?:[: ]?\\d{2}(?:[.,]\\d+)?[초秒]?)?|([시時时点h]))? ?(${MERIDIEM})? ?(?:uhr|h)?(${ZONE})?$`,
  'i',
);
/** Finds where the time starts in a date with a time. */
export const TIME_START = new RegExp(`(?:(?:${MERIDIEM}) ?)?\\d{1,2}(?::\\d|[시時时点])`, 'i');

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/**
 * "Z" says nothing, because Shearwater writes it on local time. Oceanic+ writes +00:07 for +07:00,
 * so only the offsets that exist are believed.
 */
function parseUtcOffset(zone: string): number | null {
  const [, sign, hours, minutes = '0'] = /([+-])(\d{2}):?(\d{2})?/.exec(zone) ?? [];
  const offsetMin = Number(hours) * 60 + Number(minutes);
  if (offsetMin % 15 !== 0 || offsetMin > (sign === '-' ? 12 : 14) * 60) return null;
  return sign === '-' && offsetMin > 0 ? -offsetMin : offsetMin;
}

export function formatDayFraction(fraction: number): string {
  const minuteOfDay = Math.min(Math.floor(Math.round(fraction * 86_400) / 60), 1439);
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}

/** Parses "9:30", "0930", "2:05:10 PM", "오후 2시 반", "09:30:00+09:00" or a spreadsheet's 0.39583. */
export function parseClockTime(text: string): ClockTime | undefined {
  const time = text
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[반半]$/, '30');
  if (/^0[.,]\d{3,}$/.test(time)) {
    return { entryTime: formatDayFraction(Number(time.replace(',', '.'))), utcOffsetMin: null };
  }
  // 9.5 can be 9:05, 9:30 or 9:50.
  if (/^\d+\.\d$/.test(time)) return undefined;
  const match = CLOCK_TIME.exec(time.replace(/^(\d{1,2})(\d{2})$/, '$1:$2'));
  if (!match) return undefined;
  const [, leadingMeridiem, hourText, minuteText, hourSuffix, trailingMeridiem, zone] = match;
  const meridiem = leadingMeridiem ?? trailingMeridiem;
  if (!minuteText && !hourSuffix && !meridiem) return undefined;
  let hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  // 中午 is the hours around noon, so it also goes with 11.
  const isBeforeNoon = meridiem === '中午' && hour === 11;
  if (meridiem && hour <= 12 && !isBeforeNoon)
    hour = (hour % 12) + (AFTERNOON.test(meridiem) ? 12 : 0);
  if (hour > 23 || minute > 59) return undefined;
  return {
    entryTime: `${padTwoDigits(hour)}:${padTwoDigits(minute)}`,
    utcOffsetMin: zone ? parseUtcOffset(zone) : null,
  };
}

export function getMinuteOfDay(entryTime: string): number {
  return Number(entryTime.slice(0, 2)) * 60 + Number(entryTime.slice(3));
}
