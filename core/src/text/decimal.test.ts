import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal } from './decimal';

test.each([
  ['18,5', 18.5],
  ['18.5', 18.5],
  ['１８．５', 18.5],
  ['-1,5', -1.5],
  ['0', 0],
  ['', null],
  ['  ', null],
  ['18abc', NaN],
  ['1,2,3', NaN],
])('parses %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('a decimal comma parses to the same value as a decimal point', () => {
  fc.assert(
    fc.property(fc.integer({ min: -99_999, max: 99_999 }), (hundredths) => {
      const value = hundredths / 100;
      expect(parseDecimal(String(value).replace('.', ','))).toBe(value);
    }),
    { seed: 1 },
  );
});
