import { describe, expect, it } from 'vitest';
import { courseFormSchema } from './courseForm';

function parseCourse(priceText: string, currency: string) {
  return courseFormSchema.safeParse({
    name: 'Nitrox',
    agency: 'SSI',
    priceMinor: priceText,
    currency,
  });
}

describe('a typed course price', () => {
  it.each([
    ['550,000', 'KRW', 550_000],
    ['５５，０００', 'JPY', 55_000],
    ['19.99', 'USD', 1999],
    ['1,250.50', 'USD', 125_050],
    ['1.250,5', 'EUR', 125_050],
    ['0', 'KRW', 0],
  ])('reads %s %s as %i minor units', (priceText, currency, expected) => {
    expect(parseCourse(priceText, currency).data?.priceMinor).toBe(expected);
  });

  it.each(['', 'free', '-5', '10.5'])('rejects %j KRW', (priceText) => {
    expect(parseCourse(priceText, 'KRW').error?.issues).toMatchObject([{ path: ['priceMinor'] }]);
  });
});
