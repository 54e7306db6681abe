import { convertToMetric } from '../../dives/units';
import { roundToDigits } from '../../text/decimal';

export const KELVIN_AT_ZERO_CELSIUS = 273.15;
export const PASCALS_PER_BAR = 100_000;

/** The units that a file can use. The first of each dimension is the default. */
export const DIMENSION_UNITS = {
  length: ['m', 'ft', 'cm'],
  temperature: ['°C', '°F', 'K'],
  pressure: ['bar', 'psi', 'MPa'],
  weight: ['kg', 'lb'],
  volume: ['L', 'cuft'],
  duration: ['min', 's', 'h', 'h:mm'],
} as const;

export type Dimension = keyof typeof DIMENSION_UNITS;
export type Unit = (typeof DIMENSION_UNITS)[Dimension][number];

const CONVERTERS: Record<Unit, (value: number) => number> = {
  m: (value) => value,
  ft: (value) => convertToMetric(value, 'length', 'imperial'),
  cm: (value) => value / 100,
  '°C': (value) => value,
  '°F': (value) => convertToMetric(value, 'temperature', 'imperial'),
  K: (value) => value - KELVIN_AT_ZERO_CELSIUS,
  bar: (value) => value,
  psi: (value) => convertToMetric(value, 'pressure', 'imperial'),
  MPa: (value) => value * 10,
  kg: (value) => value,
  lb: (value) => convertToMetric(value, 'weight', 'imperial'),
  L: (value) => value,
  cuft: (value) => convertToMetric(value, 'tankSize', 'imperial'),
  min: (value) => value * 60,
  s: (value) => value,
  h: (value) => value * 3600,
  // A bare number in such a column is minutes.
  'h:mm': (value) => value * 60,
};

/** Converts to metres, °C, bar, kilograms, litres or seconds. */
export function convertToBaseUnit(value: number, unit: Unit): number {
  return roundToDigits(CONVERTERS[unit](value), 5);
}
