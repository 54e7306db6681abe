import { expect, test } from 'vitest';
import { diveFactsSchema, omitDiveFacts, resampleProfile } from './diveFacts';

test('unevenly spaced samples are resampled by time', () => {
  const depthsM = resampleProfile({ timeSec: [0, 100, 590], depthM: [0, 20, 20] });
  expect([depthsM[0], depthsM[5], depthsM[10], depthsM[59]]).toEqual([0, 10, 20, 20]);
});

test('a reading above the surface is clamped to zero', () => {
  expect(resampleProfile({ timeSec: [0, 60], depthM: [-0.3, 5] })[0]).toBe(0);
});

test('a single sample gives no profile line', () => {
  expect(resampleProfile({ timeSec: [0], depthM: [5] })).toBeNull();
});

test('a temperature of zero counts as a fact', () => {
  const facts = diveFactsSchema.parse({ maxDepthM: 18, waterTempC: 0 });
  expect(omitDiveFacts(facts, ['maxDepthM'])).toMatchObject({ maxDepthM: null, waterTempC: 0 });
});

test('omitting every fact gives null', () => {
  expect(omitDiveFacts(diveFactsSchema.parse({ maxDepthM: 18 }), ['maxDepthM'])).toBeNull();
});
