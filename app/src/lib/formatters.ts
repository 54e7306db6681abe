import type { Locale } from '@sumbi/core/contract/fields';
import {
  convertFromMetric,
  getUnitSymbol,
  type Quantity,
  type UnitSystem,
} from '@sumbi/core/dives/units';
import moment from 'moment';

export const LANGUAGE_TAGS: Record<Locale, string> = { ko: 'ko', en: 'en', ja: 'ja', zh: 'zh-CN' };

const MEASUREMENT_DIGITS: Record<Quantity, Record<UnitSystem, number>> = {
  length: { metric: 1, imperial: 0 },
  distance: { metric: 1, imperial: 1 },
  temperature: { metric: 1, imperial: 0 },
  pressure: { metric: 0, imperial: 0 },
  weight: { metric: 1, imperial: 1 },
  volume: { metric: 1, imperial: 2 },
};

const DATE_PATTERNS = {
  medium: { en: 'll', ko: 'll', ja: 'll', zh: 'll' },
  weekday: { en: 'ddd, ll', ko: 'll (ddd)', ja: 'll(ddd)', zh: 'll ddd' },
  monthDay: { en: 'MMM D', ko: 'M월 D일', ja: 'M月D日', zh: 'M月D日' },
  yearMonth: { en: 'MMMM YYYY', ko: 'YYYY년 M월', ja: 'YYYY年M月', zh: 'YYYY年M月' },
  month: { en: 'MMM', ko: 'MMM', ja: 'MMM', zh: 'MMM' },
  weekdayOnly: { en: 'ddd', ko: 'dd', ja: 'dd', zh: 'dd' },
} satisfies Record<string, Record<Locale, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatters {
  /** Formats a calendar date as written, or a timestamp in the device's time zone. */
  formatDate(dateOrTimestamp: string, style?: DateStyle): string;
  formatTime(timestamp: string): string;
  formatDateTime(timestamp: string): string;
  formatRelativeTime(timestamp: string): string;
  formatNumber(value: number, maxFractionDigits?: number): string;
  formatMoney(amountMinor: number, currency: string): string;
  /** Formats a metric value in the member's units, without the symbol. */
  formatMeasurementValue(metricValue: number, quantity: Quantity): string;
  formatMeasurement(metricValue: number, quantity: Quantity): string;
}

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: Locale, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = `${locale}:${options.currency ?? options.maximumFractionDigits}`;
  const format =
    numberFormats.get(cacheKey) ?? new Intl.NumberFormat(LANGUAGE_TAGS[locale], options);
  numberFormats.set(cacheKey, format);
  return format;
}

/** Returns the number of minor units in one unit of `currency`: 100 for USD, 1 for KRW. */
export function getMinorUnitScale(currency: string): number {
  const options = getNumberFormat('en', { style: 'currency', currency }).resolvedOptions();
  return 10 ** (options.maximumFractionDigits ?? 0);
}

export function createFormatters(locale: Locale, units: UnitSystem): Formatters {
  const parseMoment = (text: string): moment.Moment => moment(text).locale(LANGUAGE_TAGS[locale]);
  const formatNumber = (value: number, maximumFractionDigits = 0): string =>
    getNumberFormat(locale, { maximumFractionDigits }).format(value);
  const formatMeasurementValue = (metricValue: number, quantity: Quantity): string =>
    formatNumber(
      convertFromMetric(metricValue, quantity, units),
      MEASUREMENT_DIGITS[quantity][units],
    );
  return {
    formatNumber,
    formatMeasurementValue,
    formatDate: (text, style = 'medium') => parseMoment(text).format(DATE_PATTERNS[style][locale]),
    formatTime: (timestamp) => parseMoment(timestamp).format('LT'),
    formatDateTime: (timestamp) => parseMoment(timestamp).format('lll'),
    // A device clock behind the server's must not produce "in a few seconds".
    formatRelativeTime: (timestamp) =>
      parseMoment(timestamp).from(Math.max(Date.now(), Date.parse(timestamp))),
    formatMoney: (amountMinor, currency) =>
      getNumberFormat(locale, { style: 'currency', currency }).format(
        amountMinor / getMinorUnitScale(currency),
      ),
    formatMeasurement: (metricValue, quantity) =>
      `${formatMeasurementValue(metricValue, quantity)} ${getUnitSymbol(quantity, units)}`,
  };
}
