import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { diveFieldsSchema, tankSchema } from './dive';
import { computeGasConsumption, identifyGasMix } from './gas';
import { buildNextDive } from './nextDive';
import {
  computeAverageDepthM,
  downsamplePoints,
  findPointAt,
  listProfilePoints,
  listTemperaturePoints,
} from './profileAnalysis';
import { getSurfaceIntervalMin } from './timing';

function buildFields(fields = {}) {
  return diveFieldsSchema.parse({ date: '2026-03-01', bottomMin: 50, maxDepthM: 18, ...fields });
}

describe('gas', () => {
  const TANK = { sizeL: 12, startBar: 200, endBar: 50 };

  test('150 bar of a 12 L tank in 50 minutes at 10 m is 17.8 L a minute', () => {
    expect(computeGasConsumption(buildFields({ tanks: [TANK] }), 10)).toEqual({
      volumeRateL: expect.closeTo(17.8, 1),
      pressureRateBar: expect.closeTo(1.5, 1),
    });
  });

  test('two tanks add up to a volume rate and have no pressure rate', () => {
    expect(computeGasConsumption(buildFields({ tanks: [TANK, TANK] }), 10)).toEqual({
      volumeRateL: expect.closeTo(35.7, 1),
      pressureRateBar: null,
    });
  });

  test('a tank without a size has no volume rate', () => {
    const fields = buildFields({ tanks: [{ ...TANK, sizeL: null }] });
    expect(computeGasConsumption(fields, 10).volumeRateL).toBeNull();
  });

  test('consumption is not estimated without an average depth', () => {
    expect(computeGasConsumption(buildFields({ tanks: [TANK] }), null)).toBeNull();
  });

  test.each([
    [{ o2Percent: 20.9 }, 'air'],
    [{ o2Percent: 32 }, 'nitrox'],
    [{ o2Percent: 100 }, 'oxygen'],
    [{ o2Percent: 21, hePercent: 35 }, 'trimix'],
    [{}, undefined],
  ])('%j is %s', (tank, kind) => {
    expect(identifyGasMix(tankSchema.parse(tank))?.kind).toBe(kind);
  });
});

describe('the surface interval', () => {
  const previous = buildFields({ entryTime: '09:00', utcOffsetMin: 780 });

  test.each([
    ['starts when the previous dive ends', { entryTime: '11:00' }, 70],
    ['crosses the date line', { date: '2026-02-28', entryTime: '19:00', utcOffsetMin: -660 }, 550],
    ['is unknown without an entry time', {}, null],
    ['is unknown for overlapping dives', { entryTime: '09:30' }, null],
    ['ends after 48 hours', { date: '2026-03-04', entryTime: '09:00' }, null],
  ])('%s', (_name, fields, expectedMin) => {
    expect(getSurfaceIntervalMin(previous, buildFields(fields))).toBe(expectedMin);
  });
});

describe('profiles', () => {
  test('downsampling keeps the deepest point within a bounded size', () => {
    const depthLists = fc.array(fc.integer({ min: 0, max: 9000 }), {
      minLength: 1,
      maxLength: 900,
      size: 'max',
    });
    const property = fc.property(depthLists, (depths) => {
      const points = depths.map((value, timeSec) => ({ timeSec, value }));
      const keptDepths = downsamplePoints(points, 20).map((point) => point.value);
      expect(keptDepths).toContain(Math.max(...depths));
      expect(keptDepths.length).toBeLessThanOrEqual(42);
    });
    fc.assert(property);
  });

  test('a sparse column has no value before its first reading', () => {
    const points = listProfilePoints({ timeSec: [0, 10, 20], tempC: [null, 18, null] }, 'tempC');
    expect([0, 10, 20].map((timeSec) => findPointAt(points, timeSec)?.value)).toEqual([
      undefined,
      18,
      18,
    ]);
  });

  test('the temperature curve holds each reading until the next', () => {
    const points = listTemperaturePoints({
      timeSec: [0, 10, 20, 30, 40],
      tempC: [null, 0, null, 2, null],
    });
    expect(points.map(({ value }) => value)).toEqual([0, 0, 2, 2]);
  });

  test('the average depth is weighted by time and ignores the surface', () => {
    const profile = { timeSec: [0, 60, 540, 600, 900], depthM: [0, 20, 20, 0, 0] };
    expect(computeAverageDepthM(profile)).toBe(18);
  });
});

describe('the next dive', () => {
  const previous = buildFields({
    placeName: 'Munseom',
    buddyName: 'Haneul',
    equipment: ['SMB'],
    tripName: 'Jeju',
    notes: 'Octopus',
    waterTempC: 17,
    tanks: [{ sizeL: 12, o2Percent: 32, startBar: 200, endBar: 50 }],
  });

  test('carries over site, buddy, gear and gas, and nothing that was measured', () => {
    expect(buildFields(buildNextDive(previous, '2026-03-01'))).toEqual({
      ...previous,
      notes: '',
      waterTempC: null,
      tanks: [{ sizeL: 12, o2Percent: 32, hePercent: null, startBar: null, endBar: null }],
    });
  });

  test('leaves the trip after a break of more than a week', () => {
    expect(buildNextDive(previous, '2026-03-09').tripName).toBeUndefined();
  });
});
