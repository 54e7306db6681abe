import {
  convertFromMetric,
  convertToMetric,
  type Convertible,
  type UnitSystem,
} from '@sumbi/core/dives/units';
import { parseDecimal, roundToDigits } from '@sumbi/core/text/decimal';

/** The quantity of each typed number. Null is the same in both unit systems. */
export const NUMBER_QUANTITIES = {
  maxDepthM: 'length',
  bottomMin: null,
  waterTempC: 'temperature',
  visibilityM: 'length',
  avgDepthM: 'length',
  weightKg: 'weight',
  lat: null,
  lng: null,
  sizeL: 'tankSize',
  o2Percent: null,
  hePercent: null,
  startBar: 'pressure',
  endBar: 'pressure',
} as const satisfies Record<string, Convertible | null>;

export type NumberName = keyof typeof NUMBER_QUANTITIES;

function getFractionDigits(quantity: Convertible | null, units: UnitSystem): number {
  if (quantity === null) return 6;
  return quantity === 'pressure' && units === 'imperial' ? 0 : 2;
}

export function formatNumberInput(
  name: NumberName,
  metricValue: number | null | undefined,
  units: UnitSystem,
): string {
  if (metricValue === null || metricValue === undefined) return '';
  const quantity = NUMBER_QUANTITIES[name];
  const value = quantity ? convertFromMetric(metricValue, quantity, units) : metricValue;
  return String(roundToDigits(value, getFractionDigits(quantity, units)));
}

/**
 * Returns the metric value of `text`: null if it is blank and NaN if it is not a number. Text that
 * still shows `storedValue` returns exactly that value, so that rounding never accumulates.
 */
export function parseNumberInput(
  name: NumberName,
  text: string,
  units: UnitSystem,
  storedValue: number | null = null,
): number | null {
  if (text === formatNumberInput(name, storedValue, units)) return storedValue;
  const quantity = NUMBER_QUANTITIES[name];
  // Divers write 3,000 psi, and no gauge reads thousandths.
  const ungroupedText = quantity === 'pressure' ? text.replace(/,(?=\d{3}\s*$)/, '') : text;
  const value = parseDecimal(ungroupedText);
  return value !== null && quantity ? convertToMetric(value, quantity, units) : value;
}
