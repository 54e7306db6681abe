import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sortDives } from './order';

function createDive(id, date, entryTime = null, utcOffsetMin = null, sequenceNo = 0) {
  return { id, fields: { date, entryTime, utcOffsetMin, sequenceNo } };
}

function getSortedIds(dives) {
  return sortDives(dives).map((dive) => dive.id);
}

test('Apia on 10 March comes before Pago Pago on 9 March', () => {
  const pagoPago = createDive('pago-pago', '2026-03-09', '19:00', -660);
  const apia = createDive('apia', '2026-03-10', '08:00', 780);
  expect(getSortedIds([pagoPago, apia])).toEqual(['apia', 'pago-pago']);
});

test('a dive without an offset sorts by wall time among dives with one', () => {
  const afternoon = createDive('afternoon', '2026-03-10', '14:00', 540);
  const morning = createDive('morning', '2026-03-10', '09:30');
  expect(getSortedIds([afternoon, morning])).toEqual(['morning', 'afternoon']);
});

test('dives without a time keep the order in which they were logged', () => {
  const second = createDive('a', '2026-03-10', null, null, 2);
  const first = createDive('b', '2026-03-10', null, null, 1);
  expect(getSortedIds([second, first])).toEqual(['b', 'a']);
});

test('the result does not depend on the input order', () => {
  const diveValues = fc.tuple(
    fc.constantFrom('2026-03-09', '2026-03-10'),
    fc.constantFrom(null, '08:00', '19:00'),
    fc.constantFrom(null, -660, 0, 780),
  );
  fc.assert(
    fc.property(fc.array(diveValues), (rows) => {
      const dives = rows.map((row, index) => createDive(`dive-${index}`, ...row));
      expect(getSortedIds([...dives].reverse())).toEqual(getSortedIds(dives));
    }),
    { seed: 1 },
  );
});
