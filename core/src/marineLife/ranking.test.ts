import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MARINE_REGIONS } from '../places/regions';
import { buildSpeciesIndex, rankSpecies } from './ranking';

const index = buildSpeciesIndex([
  {
    id: 'queen',
    scientificName: 'Holacanthus ciliaris',
    commonNames: { en: 'Queen angelfish' },
    regions: ['tropical_atlantic'],
  },
  {
    id: 'emperor',
    scientificName: 'Pomacanthus imperator',
    commonNames: { en: 'Emperor angelfish' },
    regions: ['central_indo_pacific'],
  },
  {
    id: 'turtle',
    scientificName: 'Chelonia mydas',
    commonNames: { en: 'Green turtle', ko: '푸른바다거북', ja: 'アオウミガメ', zh: '绿海龟' },
    regions: ['tropical_atlantic', 'central_indo_pacific'],
  },
]);

function rankIds(searchText, region = null) {
  return rankSpecies(index, searchText, region).map((species) => species.id);
}

test.each(['거북', 'うみがめ', '海龟', 'TURTLE green', 'chelonia'])(
  '%s finds the green turtle',
  (searchText) => {
    expect(rankIds(searchText)).toEqual(['turtle']);
  },
);

test("a match in the site's region comes first", () => {
  expect(rankIds('angelfish', 'central_indo_pacific')).toEqual(['emperor', 'queen']);
});

test('without text, species are ranked by how common they are in the region', () => {
  expect(rankIds('', 'central_indo_pacific')).toEqual(['emperor', 'turtle', 'queen']);
});

test('the region changes the order of the matches and never removes one', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-u ]{0,3}$/),
      fc.constantFrom(...MARINE_REGIONS),
      (searchText, region) => {
        expect(rankIds(searchText, region).sort()).toEqual(rankIds(searchText).sort());
      },
    ),
    { seed: 1 },
  );
});
