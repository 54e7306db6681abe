import { courseInputSchema, type CourseInput } from '@sumbi/core/resorts/settings';
import { z } from 'zod';
import { getMinorUnitScale } from '../../lib/formatters';
import { parseMoney } from '../../lib/parseMoney';

/** Until it is validated, `priceMinor` holds the typed price in whole currency units. */
type CourseFormValues = Omit<CourseInput, 'priceMinor'> & { priceMinor: string };

export const courseFormSchema = z
  .transform((values: CourseFormValues) => ({
    ...values,
    priceMinor: parseMoney(values.priceMinor, values.currency) ?? NaN,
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
