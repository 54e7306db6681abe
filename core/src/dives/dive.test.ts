import { expect, test } from 'vitest';
import { collectFieldErrors } from '../contract/fieldErrors';
import { validateDive } from './dive';

const NOW = new Date('2026-03-10T07:00:00Z');
const BASIC_DIVE = { date: '2026-03-01', bottomMin: 45, maxDepthM: 18 };

test.each([
  { maxDepthM: 0 },
  { maxDepthM: 330 },
  { bottomMin: 1 },
  { bottomMin: 600 },
  { waterTempC: -2 },
  { waterTempC: 40 },
  { date: '2026-03-10', entryTime: '08:00', utcOffsetMin: 780 },
  { date: '2026-03-09', entryTime: '19:00', utcOffsetMin: -660 },
])('accepts %j', (fields) => {
  expect(validateDive({ ...BASIC_DIVE, ...fields }, NOW).data).toMatchObject(fields);
});

test.each([
  [{ maxDepthM: 400 }, { maxDepthM: 'too_big' }],
  [{ bottomMin: 0 }, { bottomMin: 'too_small' }],
  [{ waterTempC: -2.1 }, { waterTempC: 'too_small' }],
  [{ date: '2026-03-11' }, { date: 'date_in_future' }],
  [{ date: '2026-03-10', utcOffsetMin: -660 }, { date: 'date_in_future' }],
  [{ lat: 33.2 }, { lng: 'required' }],
])('refuses %j', (fields, expected) => {
  const { error } = validateDive({ ...BASIC_DIVE, ...fields }, NOW);
  expect(collectFieldErrors(error)).toEqual(expected);
});
