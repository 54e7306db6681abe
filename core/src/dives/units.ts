import { z } from 'zod';
import { roundToDigits } from '../text/decimal';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const unitSystemSchema = z.enum(UNIT_SYSTEMS);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export type Quantity = 'length' | 'distance' | 'temperature' | 'pressure' | 'weight' | 'volume';

export type Convertible = Quantity | 'tankSize';

interface Conversion {
  symbols: Record<UnitSystem, string>;
  /** metric = (imperial - imperialOffset) * metricPerImperial */
  metricPerImperial: number;
  imperialOffset?: number;
}

const CONVERSIONS: Record<Convertible, Conversion> = {
  length: { symbols: { metric: 'm', imperial: 'ft' }, metricPerImperial: 0.3048 },
  distance: { symbols: { metric: 'km', imperial: 'mi' }, metricPerImperial: 1.609344 },
  temperature: {
    symbols: { metric: '°C', imperial: '°F' },
    metricPerImperial: 5 / 9,
    imperialOffset: 32,
  },
  pressure: { symbols: { metric: 'bar', imperial: 'psi' }, metricPerImperial: 0.06894757293 },
  weight: { symbols: { metric: 'kg', imperial: 'lb' }, metricPerImperial: 0.45359237 },
  volume: { symbols: { metric: 'L', imperial: 'ft³' }, metricPerImperial: 28.316846592 },
  // Metric is the water capacity. Imperial is the gas held at 3,000 psi, so 11.1 L is an "80".
  tankSize: { symbols: { metric: 'L', imperial: 'ft³' }, metricPerImperial: 11.1 / 80 },
};

// Enough digits that a typed imperial value with two decimals converts back unchanged.
const STORED_FRACTION_DIGITS = 5;
const IMPERIAL_FRACTION_DIGITS = 2;

export function getUnitSymbol(quantity: Convertible, system: UnitSystem): string {
  return CONVERSIONS[quantity].symbols[system];
}

/** Converts `value` in `system` to the metric value that is stored. */
export function convertToMetric(value: number, quantity: Convertible, system: UnitSystem): number {
  if (system === 'metric') return value;
  const { metricPerImperial, imperialOffset = 0 } = CONVERSIONS[quantity];
  return roundToDigits((value - imperialOffset) * metricPerImperial, STORED_FRACTION_DIGITS);
}

/** Converts a stored metric value for display. The result is rounded, so never store it back. */
export function convertFromMetric(
  value: number,
  quantity: Convertible,
  system: UnitSystem,
): number {
  if (system === 'metric') return value;
  const { metricPerImperial, imperialOffset = 0 } = CONVERSIONS[quantity];
  return roundToDigits(value / metricPerImperial + imperialOffset, IMPERIAL_FRACTION_DIGITS);
}
