import { parseDecimal, roundToDigits } from '@sumbi/core/text/decimal';
import { getMinorUnitScale } from './formatters';

// No offered currency has three decimals, so a separator before three digits groups thousands.
const GROUP_SEPARATOR = /[,. ](?=\d{3}(\D|$))/g;
// Removes the floating-point error of the scaling, and keeps a real fraction.
const SCALED_FRACTION_DIGITS = 4;

/**
 * Parses a typed amount into minor units. Returns null for blank text, and NaN for other text or a
 * fraction of a minor unit.
 */
export function parseMoney(text: string, currency: string): number | null {
  const amount = parseDecimal(text.normalize('NFKC').replace(GROUP_SEPARATOR, ''));
  if (amount === null) return null;
  const amountMinor = roundToDigits(amount * getMinorUnitScale(currency), SCALED_FRACTION_DIGITS);
  return Number.isInteger(amountMinor) ? amountMinor : NaN;
}
