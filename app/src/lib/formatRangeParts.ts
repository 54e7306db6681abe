import type { DateRange } from '@sumbi/core/bookings/availability';
import type { Locale } from '@sumbi/core/contract/fields';
import moment from 'moment';
import { LANGUAGE_TAGS } from './formatters';

type SharedUnit = 'month' | 'year' | 'none';

/** The patterns of the first and the last day, by the smallest unit that both are in. */
const RANGE_PATTERNS: Record<Locale, Record<SharedUnit, [string, string]>> = {
  en: { month: ['MMM D – ', 'D, YYYY'], year: ['MMM D – ', 'll'], none: ['ll – ', 'll'] },
  ko: { month: ['ll ~ ', 'D일'], year: ['ll ~ ', 'M월 D일'], none: ['ll ~ ', 'll'] },
  ja: { month: ['ll〜', 'D日'], year: ['ll〜', 'M月D日'], none: ['ll〜', 'll'] },
  zh: { month: ['ll至', 'D日'], year: ['ll至', 'M月D日'], none: ['ll至', 'll'] },
};

/**
 * Formats a range of several days in two parts, between which a line may break. Hermes lacks
 * `Intl.DateTimeFormat.formatRange`.
 */
export function formatRangeParts(
  { startDate, endDate }: DateRange,
  locale: Locale,
): [string, string] {
  const start = moment(startDate).locale(LANGUAGE_TAGS[locale]);
  const end = moment(endDate).locale(LANGUAGE_TAGS[locale]);
  const sharedUnit = (['month', 'year'] as const).find((unit) => start.isSame(end, unit)) ?? 'none';
  const [startPattern, endPattern] = RANGE_PATTERNS[locale][sharedUnit];
  return [start.format(startPattern), end.format(endPattern)];
}
