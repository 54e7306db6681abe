import { parseDecimal, roundToDigits } from '@sumbi/core/text/decimal';
import { getMinorUnitScale } from './formatters';

const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * Parses a typed amount into minor units. `10,000` is ten thousand and `2,50` is two and a half.
 * Returns null for blank text, and NaN for other text or a fraction of a minor unit.
 */
export function parseMoney(text: string, currency: string): number | null {
  const normalized = text.normalize('NFKC').trim();
  const amount = parseDecimal(
    GROUPED_NUMBER.test(normalized) ? normalized.replace(/,/g, '') : normalized,
  );
  if (amount === null) return null;
  const amountMinor = roundToDigits(amount * getMinorUnitScale(currency), 4);
  return Number.isInteger(amountMinor) ? amountMinor : NaN;
}
