import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertFromMetric, convertToMetric } from './units';

test.each([
  [100, 'length', 30.48],
  [104, 'temperature', 40],
  [28.4, 'temperature', -2],
])('%s imperial %s is %s metric', (value, quantity, expected) => {
  expect(convertToMetric(value, quantity, 'imperial')).toBe(expected);
});

test('a typed imperial value reads back unchanged', () => {
  const quantities = fc.constantFrom('length', 'temperature', 'pressure', 'weight', 'volume');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 500_000 }), quantities, (hundredths, quantity) => {
      const typed = hundredths / 100;
      const stored = convertToMetric(typed, quantity, 'imperial');
      expect(convertFromMetric(stored, quantity, 'imperial')).toBe(typed);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
