import { describe, expect, test } from 'vitest';
import { diveFieldsSchema } from './dive';
import { EMPTY_DIVE_FILTER, filterDives } from './search';
import { computeStatistics, countDivesByYear } from './statistics';
import { findSuggestions, listUsedValues } from './suggestions';
import { computeTotals } from './totals';
import { listTripCandidates, listTrips } from './trips';

const SITE_ID = '5a3b1e00-0000-4000-8000-000000000001';
const SITE_TEXTS = new Map([[SITE_ID, 'munseom 문섬']]);

const dives = [
  {
    date: '2025-07-01',
    maxDepthM: 10,
    waterTempC: 0,
    placeName: 'Silfra',
    equipment: ['Hood'],
    notes: 'ウミガメを見た',
  },
  {
    date: '2026-03-01',
    maxDepthM: 18,
    waterTempC: 15,
    siteId: SITE_ID,
    placeName: 'Munseom',
    buddyName: 'Haneul',
    tripName: 'Jeju',
    tags: ['macro'],
  },
  {
    date: '2026-03-02',
    maxDepthM: 26,
    siteId: SITE_ID,
    placeName: '蚊島',
    otherBuddies: [{ name: 'haneul' }],
    tripName: 'Jeju',
    equipment: ['Torch'],
    notes: '今天看到海龟了',
  },
].map((fields, index) => ({ index, fields: diveFieldsSchema.parse({ bottomMin: 40, ...fields }) }));

function listIndexes(someDives) {
  return someDives.map((dive) => dive.index);
}

test('totals are the count, the summed bottom time and the greatest depth', () => {
  expect(computeTotals(dives)).toEqual({ diveCount: 3, totalBottomMin: 120, deepestM: 26 });
});

test.each([
  [{ text: '문섬' }, [1, 2]],
  [{ text: 'ｳﾐｶﾞﾒ' }, [0]],
  [{ text: '海龟' }, [2]],
  [{ text: 'JEJU torch' }, [2]],
  [{ text: 'null' }, []],
  [{ place: 'munseom' }, [1, 2]],
  [{ place: 'haneul' }, []],
  [{ buddy: 'Haneul' }, [1, 2]],
  [{ tag: 'macro' }, [1]],
  [{ fromDate: '2026-03-01', toDate: '2026-03-01' }, [1]],
  [{ minDepthM: 18 }, [1, 2]],
  [{ maxDepthM: 18, buddy: 'Haneul' }, [1]],
])('the filter %j finds the dives %j', (criteria, expectedIndexes) => {
  const matches = filterDives(dives, { ...EMPTY_DIVE_FILTER, ...criteria }, SITE_TEXTS);
  expect(listIndexes(matches)).toEqual(expectedIndexes);
});

test.each([
  ['jun', [0]],
  ['ju', [0, 1]],
])('the buddy filter %s finds the dives %j of Jun and Junko', (buddy, expectedIndexes) => {
  const buddyDives = ['Jun', 'Junko'].map((buddyName, index) => ({
    index,
    fields: { ...dives[2].fields, buddyName },
  }));
  const matches = filterDives(buddyDives, { ...EMPTY_DIVE_FILTER, buddy }, SITE_TEXTS);
  expect(listIndexes(matches)).toEqual(expectedIndexes);
});

describe('statistics', () => {
  const statistics = computeStatistics(dives, 'metric');

  test('count dives by month', () => {
    expect(statistics.monthCounts).toEqual([0, 0, 2, 0, 0, 0, 1, 0, 0, 0, 0, 0]);
  });

  test('count dives by year, latest first', () => {
    expect(countDivesByYear(dives)).toEqual([
      { item: '2026', count: 2 },
      { item: '2025', count: 1 },
    ]);
  });

  test('include the empty bins inside the depth spread', () => {
    expect(statistics.depthBins.map(({ start, count }) => [start, count])).toEqual([
      [10, 1],
      [15, 1],
      [20, 0],
      [25, 1],
    ]);
  });

  test('use round bins in feet', () => {
    const { depthBins } = computeStatistics(dives, 'imperial');
    expect(depthBins.map((bin) => bin.start)).toEqual([20, 40, 60, 80]);
  });

  test('count a site once under its names in different languages', () => {
    expect(statistics.topPlaces.map(({ count }) => count)).toEqual([2, 1]);
  });

  test('count main and other buddies together', () => {
    expect(statistics.topBuddyNames).toEqual([{ item: 'haneul', count: 2 }]);
  });

  test('give records only to recorded values, zero included', () => {
    const records = statistics.records.map(({ name, dive }) => [name, dive.index]);
    expect(Object.fromEntries(records)).toEqual({ deepest: 2, longest: 0, coldest: 0, warmest: 1 });
  });
});

describe('suggestions', () => {
  const usedEquipment = listUsedValues(dives, 'equipment');

  test('start with the latest equipment', () => {
    expect(findSuggestions(usedEquipment, '', [])).toEqual(['Torch', 'Hood']);
  });

  test('omit what is already chosen', () => {
    expect(findSuggestions(usedEquipment, 'O', ['Torch'])).toEqual(['Hood']);
  });
});

describe('trips', () => {
  test('span the dates of their dives', () => {
    expect(listTrips(dives)).toEqual([
      { name: 'Jeju', firstDate: '2026-03-01', lastDate: '2026-03-02', dives: dives.slice(1) },
    ]);
  });

  test('never take the dives of another trip', () => {
    const dates = { firstDate: '2025-01-01', lastDate: '2026-12-31' };
    expect(listIndexes(listTripCandidates(dives, dates, undefined))).toEqual([0]);
  });
});
