import { encodeCursor } from '@sumbi/api/server/lib/paging';
import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const BOUNDARY_VALUES: unknown[] = [
  ...[null, true, [], [null], {}, { constructor: 'x' }],
  ...[-1, 0, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324],
  ...['', ' ', 'a\0b', "'; --", '%_\\', '<b>', '😀', '__proto__', 'x'.repeat(5000)],
  ...['0000-00-00', '0000-01', '2026-02-30', '9999-12', '9999-12-31'],
  ...['9999-12-31T23:59:59+23:59', '2026-03-01T00:00:00-23:59'],
  ...[UNKNOWN_ID, [UNKNOWN_ID], [UNKNOWN_ID, UNKNOWN_ID], Array(3000).fill('a')],
];

const KEY_PARTS = [
  -1,
  1.5,
  2 ** 31,
  1e30,
  'a\0b',
  '0000-01-01T00:00:00Z',
  '2026-03-01T00:00:00+23:59',
];

export const BROKEN_CURSORS = KEY_PARTS.flatMap((part) => [
  part,
  [part],
  [part, UNKNOWN_ID],
  [part, part],
]).map(encodeCursor);

const ARBITRARY_JSON = fc.jsonValue({ stringUnit: 'grapheme' });

/** Returns the boundary values, and seeded arbitrary JSON. */
export function generateHostileValues(seed: number): unknown[] {
  return [...BOUNDARY_VALUES, ...fc.sample(ARBITRARY_JSON, { seed, numRuns: 4 })];
}

export const MALFORMED_BODIES = [
  '{"text": "cut',
  'null',
  '[]',
  `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
];
