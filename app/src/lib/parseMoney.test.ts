import { expect, test } from 'vitest';
import { parseMoney } from './parseMoney';

test.each([
  ['10,000', 'KRW', 10_000],
  ['１０００', 'JPY', 1000],
  ['2,50', 'EUR', 250],
  ['19.99', 'USD', 1999],
  ['1,000.5', 'USD', 100_050],
  [' ', 'KRW', null],
  ['1000.5', 'KRW', NaN],
  ['5abc', 'USD', NaN],
])('parses %j in %s as %d', (text, currency, expectedAmountMinor) => {
  expect(parseMoney(text, currency)).toBe(expectedAmountMinor);
});
