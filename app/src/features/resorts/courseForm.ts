import { courseInputSchema, type CourseInput } from '@sumbi/core/resorts/settings';
import { parseDecimal, roundToDigits } from '@sumbi/core/text/decimal';
import { z } from 'zod';
import { getMinorUnitScale } from '../../lib/formatters';

// No offered currency has three decimals, so a separator before three digits groups thousands.
const GROUP_SEPARATOR = /[,. ](?=\d{3}(\D|$))/g;
// Removes the floating-point error of the scaling, and keeps a real fraction for validation.
const SCALED_FRACTION_DIGITS = 4;

/** Until it is validated, `priceMinor` holds the typed price in whole currency units. */
type CourseFormValues = Omit<CourseInput, 'priceMinor'> & { priceMinor: string };

/** Returns NaN for text that is not a price. */
function parsePrice(text: string, currency: string): number {
  const price = parseDecimal(text.normalize('NFKC').replace(GROUP_SEPARATOR, '')) ?? NaN;
  return roundToDigits(price * getMinorUnitScale(currency), SCALED_FRACTION_DIGITS);
}

export const courseFormSchema = z
  .transform((values: CourseFormValues) => ({
    ...values,
    priceMinor: parsePrice(values.priceMinor, values.currency),
  }))
  .pipe(courseInputSchema);

export function toCourseFormValues({
  name,
  agency,
  priceMinor,
  currency,
}: CourseInput): CourseFormValues {
  return { name, agency, currency, priceMinor: String(priceMinor / getMinorUnitScale(currency)) };
}
