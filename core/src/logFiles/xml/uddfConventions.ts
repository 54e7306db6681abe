import { KELVIN_AT_ZERO_CELSIUS, PASCALS_PER_BAR } from '../values/units';

/** UDDF requires a time of day. Our export writes midnight, and ends the dive's id with this. */
export const UNTIMED_ID_SUFFIX = '-untimed';
export const LITERS_PER_CUBIC_METER = 1000;
/** UDDF rates from 1 to 10. */
export const RATING_POINTS_PER_STAR = 2;

// No water is this cold in kelvin, and no tank this empty in pascals: the exporter used °C or bar.
const MIN_KELVIN = 200;
const MIN_PASCALS = 1000;

/** Returns NaN for 0 and for exactly 273.15 K, which exporters write for "unknown". */
export function convertUddfTemperature(value: number): number {
  if (value === 0 || Math.abs(value - KELVIN_AT_ZERO_CELSIUS) < 0.0005) return NaN;
  return value < MIN_KELVIN ? value : value - KELVIN_AT_ZERO_CELSIUS;
}

export function convertUddfPressure(value: number): number {
  return value < MIN_PASCALS ? value : value / PASCALS_PER_BAR;
}
