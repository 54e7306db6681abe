import { buildPlace } from '@sumbi/test/support/placeSummaries';
import { describe, expect, test } from 'vitest';
import {
  addDiveLayer,
  createPlaceMatcher,
  EMPTY_PLACE_FILTER,
  groupDives,
  type PlaceFilter,
} from './mapItems';
import { addSearchText } from './placeSearch';

const PLACES = [
  buildPlace({
    id: 'munseom',
    name: 'Munseom',
    names: { ko: '문섬', zh: '蚊岛' },
    areaId: 'jeju',
    difficulty: 'moderate',
  }),
  buildPlace({
    id: 'corner',
    name: 'Blue Corner',
    names: { ko: '블루 코너', ja: 'ブルーコーナー' },
    difficulty: 'advanced',
  }),
  buildPlace({ id: 'ungraded', name: 'Cañón' }),
  buildPlace({ id: 'lodge', name: 'Lodge', kind: 'resort' }),
].map(addSearchText);

function listMatchingIds(filter: Partial<PlaceFilter>) {
  const siteIdsByList = { visited: new Set(['munseom']), wishList: new Set(['corner']) };
  const matchesPlace = createPlaceMatcher({ ...EMPTY_PLACE_FILTER, ...filter }, siteIdsByList);
  return PLACES.filter(matchesPlace).map((place) => place.id);
}

test.each([
  ['MUNS', 'munseom'],
  ['문섬'.normalize('NFD'), 'munseom'],
  ['蚊', 'munseom'],
  ['제주', 'munseom'],
  ['블루코너', 'corner'],
  ['ぶるー', 'corner'],
  ['corner blue', 'corner'],
  ['canon', 'ungraded'],
])('the name filter %s finds %s', (query, expectedId) => {
  expect(listMatchingIds({ query })).toEqual([expectedId]);
});

test.each([
  [{ kinds: ['resort'] }, ['lodge']],
  [{ difficulties: ['moderate', 'advanced'] }, ['munseom', 'corner']],
  [{ lists: ['visited'] }, ['munseom']],
  [{ lists: ['wishList'] }, ['corner']],
  [{ lists: ['visited'], difficulties: ['advanced'] }, []],
])('the filter %j leaves %j', (filter, expectedIds) => {
  expect(listMatchingIds(filter)).toEqual(expectedIds);
});

describe('the layer of dives', () => {
  const buildDive = (id: string, fields = {}) => ({
    id,
    fields: { siteId: null, lat: null, lng: null, placeName: null, ...fields },
  });
  const groups = groupDives(
    [
      buildDive('first', { siteId: 'munseom' }),
      buildDive('second', { siteId: 'munseom', lat: 5, lng: 5 }),
      buildDive('free', { lat: 0, lng: 0 }),
      buildDive('nowhere'),
    ],
    (siteId) => PLACES.find((place) => place.id === siteId),
  );

  test('groups dives by site or position, and leaves out those with neither', () => {
    expect(groups.map((group) => group.diveIds)).toEqual([['first', 'second'], ['free']]);
  });

  test('replaces the pin of a dived site instead of covering it', () => {
    expect(addDiveLayer(PLACES, groups).map((item) => item.kind)).toEqual([
      'dives',
      'site',
      'site',
      'resort',
      'dives',
    ]);
  });
});
