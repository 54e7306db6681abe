const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a typed number with a decimal point or comma, in half-width or full-width digits.
 * Returns null for blank text and NaN for any other text that is not a number.
 */
export function parseDecimal(text: string): number | null {
  const normalized = text.normalize('NFKC').replace('\u2212', '-').trim();
  if (normalized === '') return null;
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized.replace(',', '.')) : NaN;
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // Adding 0 converts -0 to 0.
  return Math.round(value * scale) / scale + 0;
}
