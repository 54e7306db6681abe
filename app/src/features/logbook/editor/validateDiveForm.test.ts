import { diveFieldsSchema } from '@sumbi/core/dives/dive';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { activateLocale } from '../../../locales/i18n';
import { buildFormValues, buildTankValues } from './diveFormValues';
import { validateDiveForm } from './validateDiveForm';

await activateLocale('en');

const TODAY = '2026-03-10';
const SITE_ID = '5a3b1e00-0000-4000-8000-000000000001';
const NEW_DIVE = { date: TODAY, maxDepthM: 18, bottomMin: 45 };
const IN_SEOUL = { now: new Date('2026-03-10T03:00:00Z'), deviceOffsetMin: 540 };

function buildStoredDive(fields) {
  return diveFieldsSchema.parse({ ...NEW_DIVE, ...fields });
}

function submitForm(changes, { base = NEW_DIVE, units = 'metric', siteTimeZone = null } = {}) {
  const values = { ...buildFormValues(base, units), ...changes };
  return validateDiveForm(values, { ...IN_SEOUL, base, units, siteTimeZone });
}

function buildAddedTank(texts) {
  return { ...buildTankValues({}, null, 'metric'), ...texts };
}

describe('typed numbers', () => {
  test.each(['18,5', '18.5', '１８．５'])('the depth %s is 18.5 m', (maxDepthM) => {
    expect(submitForm({ maxDepthM }).fields.maxDepthM).toBe(18.5);
  });

  test.each([
    ['-1,5', -1.5],
    ['', null],
    ['0', 0],
  ])('the temperature "%s" is %s', (waterTempC, expected) => {
    expect(submitForm({ waterTempC }).fields.waterTempC).toBe(expected);
  });

  test.each([
    [{ maxDepthM: '18abc' }, 'Enter a number.'],
    [{ maxDepthM: '' }, 'This is required.'],
    [{ maxDepthM: '400' }, 'The maximum is 330 m.'],
    [{ bottomMin: '45.5' }, 'Enter a whole number.'],
    [{ bottomMin: '0' }, 'The minimum is 1.'],
    [{ waterTempC: '-3' }, 'The minimum is -2 °C.'],
    [{ avgDepthM: '19' }, 'The average can’t be deeper than the max depth.'],
    [{ date: '2026-03-12' }, 'The date can’t be in the future.'],
    [{ date: '0002-03-12' }, 'The value is too small.'],
  ])('%j is refused beside its field', (changes, message) => {
    const [name] = Object.keys(changes);
    expect(submitForm(changes)).toEqual({ fields: null, errors: { [name]: message } });
  });

  test('a latitude requires a longitude', () => {
    expect(submitForm({ lat: '33.2' }).errors).toEqual({ lng: 'This is required.' });
  });
});

describe('imperial units', () => {
  const imperial = { units: 'imperial' };

  test('a limit is stated in feet', () => {
    expect(submitForm({ maxDepthM: '1100' }, imperial).errors.maxDepthM).toBe(
      'The maximum is 1082.6 ft.',
    );
  });

  test('the stated limits are accepted', () => {
    expect(submitForm({ maxDepthM: '1082.6', waterTempC: '28.4' }, imperial).errors).toEqual({});
  });

  test('a typed 100 ft reads 100 ft', () => {
    const { fields } = submitForm({ maxDepthM: '100' }, imperial);
    expect(buildFormValues(fields, 'imperial').maxDepthM).toBe('100');
  });

  test('an 80 ft³ tank at 3,000 psi is 11.1 L at 207 bar', () => {
    const tanks = [buildAddedTank({ sizeL: '80', startBar: '3,000' })];
    expect(submitForm({ tanks }, imperial).fields.tanks[0]).toMatchObject({
      sizeL: 11.1,
      startBar: expect.closeTo(207, 0),
    });
  });

  test('31.7 m survives ten edits in alternating units', () => {
    let base = buildStoredDive({ maxDepthM: 31.7 });
    for (let round = 0; round < 10; round += 1) {
      const units = round % 2 === 0 ? 'imperial' : 'metric';
      base = submitForm({ notes: `Edit ${round}` }, { base, units }).fields;
    }
    expect(base.maxDepthM).toBe(31.7);
  });
});

describe('untouched fields', () => {
  const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
  const storedDives = fc
    .record({
      date: fc.constant('2025-07-01'),
      maxDepthM: createDouble(0, 330),
      avgDepthM: fc.option(createDouble(0, 330)),
      waterTempC: fc.option(createDouble(-2, 40)),
      weightKg: fc.option(createDouble(0, 100)),
      lat: createDouble(-90, 90),
      lng: createDouble(-180, 180),
      durationSec: fc.option(createDouble(60, 4000)),
      utcOffsetMin: fc.option(fc.integer({ min: -720, max: 840 })),
      suit: fc.constantFrom(null, '', 'Dry suit'),
      resortId: fc.constantFrom(null, SITE_ID),
      tanks: fc.array(
        fc.record({
          sizeL: createDouble(0.1, 100),
          startBar: createDouble(0, 450),
          endBar: createDouble(0, 450),
        }),
        { maxLength: 3 },
      ),
    })
    .map(buildStoredDive);

  test.each(['metric', 'imperial'])('keep their exact values in %s units', (units) => {
    const property = fc.property(storedDives, (base) => {
      expect(submitForm({ notes: 'Edited' }, { base, units }).fields).toEqual({
        ...base,
        notes: 'Edited',
      });
    });
    fc.assert(property, { seed: 1 });
  });

  test('a tank keeps its exact pressure when the tank before it is removed', () => {
    const base = buildStoredDive({ tanks: [{ startBar: 200 }, { startBar: 206.84272 }] });
    const tanks = buildFormValues(base, 'metric').tanks.slice(1);
    expect(submitForm({ tanks }, { base }).fields.tanks).toEqual([base.tanks[1]]);
  });
});

test('a changed bottom time clears the imported duration', () => {
  const base = buildStoredDive({ durationSec: 2712 });
  expect(submitForm({ bottomMin: '50' }, { base }).fields.durationSec).toBeNull();
});

test('text that was typed into a list but not added is saved', () => {
  const { fields } = submitForm({
    buddies: { items: [], text: 'Haneul' },
    equipment: { items: ['SMB'], text: ' Torch ' },
  });
  expect(fields).toMatchObject({ buddyName: 'Haneul', equipment: ['SMB', 'Torch'] });
});

test('commas separate typed items, except inside a number', () => {
  const equipment = { items: [], text: 'SMB, 3,5 mm hood、ライト' };
  expect(submitForm({ equipment }).fields.equipment).toEqual(['SMB', '3,5 mm hood', 'ライト']);
});

test('an added tank that stays blank is not saved', () => {
  expect(submitForm({ tanks: [buildAddedTank({})] }).fields.tanks).toEqual([]);
});

test('an end pressure above the start pressure is refused', () => {
  const tanks = [buildAddedTank({ startBar: '50', endBar: '200' })];
  expect(Object.keys(submitForm({ tanks }).errors)).toEqual(['tanks.0.endBar']);
});

describe('the UTC offset', () => {
  test("is the device's for a dive of today", () => {
    expect(submitForm({}).fields.utcOffsetMin).toBe(540);
  });

  test('is unknown for an earlier dive without a site', () => {
    expect(submitForm({ date: '2025-07-01' }).fields.utcOffsetMin).toBeNull();
  });

  test("is the site's on the date of the dive", () => {
    const changes = { date: '2025-07-01', siteId: SITE_ID };
    expect(submitForm(changes, { siteTimeZone: 'America/Los_Angeles' }).fields.utcOffsetMin).toBe(
      -420,
    );
  });

  test('of an import survives a corrected entry time', () => {
    const base = buildStoredDive({ date: '2025-07-01', utcOffsetMin: 120 });
    expect(submitForm({ entryTime: '09:30' }, { base }).fields.utcOffsetMin).toBe(120);
  });
});
