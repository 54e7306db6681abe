import { describe, expect, it } from 'vitest';
import { courseFormSchema, toCourseFormValues } from './courseForm';

const COURSE = { name: 'Nitrox', agency: 'SSI' };

describe('the course form', () => {
  it.each([
    { priceMinor: 550_000, currency: 'KRW' },
    { priceMinor: 1999, currency: 'USD' },
  ])('saves an unedited price of $priceMinor $currency unchanged', (price) => {
    const course = { ...COURSE, ...price };

    expect(courseFormSchema.parse(toCourseFormValues(course))).toEqual(course);
  });

  it.each(['', 'free', '-5'])('rejects the price %j', (priceText) => {
    const result = courseFormSchema.safeParse({
      ...COURSE,
      priceMinor: priceText,
      currency: 'KRW',
    });

    expect(result.error?.issues).toMatchObject([{ path: ['priceMinor'] }]);
  });
});
