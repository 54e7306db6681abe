import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseSpeciesTable } from './speciesTable';

const GREEN_TURTLE = {
  scientificName: 'Chelonia mydas',
  commonNames: { en: 'Green turtle', ko: '푸른바다거북' },
  regions: ['central_indo_pacific', 'tropical_atlantic'],
};
const CLEAN_TABLE =
  'scientificName,en,ko,ja,regions\nChelonia mydas,Green turtle,푸른바다거북,,Central Indo-Pacific|Tropical Atlantic\n';

test.each([
  ['a clean file', CLEAN_TABLE],
  ['semicolons', CLEAN_TABLE.replaceAll(',', ';')],
  ['tabs and CRLF', CLEAN_TABLE.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
  ['a title row and empty rows', `Species list\n\n${CLEAN_TABLE},,,,\n\n`],
  ['other header spelling', CLEAN_TABLE.replace('scientificName,en', 'Scientific Name, EN')],
  ['language names as headers', CLEAN_TABLE.replace('en,ko', 'English,Korean')],
  ['a repeated species', `${CLEAN_TABLE}CHELONIA MYDAS,Turtle,,,\n`],
])('reads %s', (_description, text) => {
  expect(parseSpeciesTable(text)).toEqual({ entries: [GREEN_TURTLE], problems: [] });
});

test('an unknown region names its row and leaves the other rows', () => {
  expect(parseSpeciesTable(`${CLEAN_TABLE}Mola mola,Sunfish,,,Atlantis\n`)).toEqual({
    entries: [GREEN_TURTLE],
    problems: [expect.stringContaining('Row 3: region "Atlantis"')],
  });
});

test('arbitrary trailing text never costs the rows before it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (text) => {
      expect(parseSpeciesTable(CLEAN_TABLE + text).entries[0]).toEqual(GREEN_TURTLE);
    }),
    { seed: 1 },
  );
});

test('a footer row is listed as a problem instead of becoming a species', () => {
  expect(parseSpeciesTable(`${CLEAN_TABLE}128 species,,,,\n`).problems).toEqual([
    expect.stringContaining('Row 3: scientificName'),
  ]);
});

test('a row that an unquoted comma has shifted is listed as a problem', () => {
  expect(parseSpeciesTable(`${CLEAN_TABLE}Mola mola,Sunfish, ocean,,,Arctic\n`).problems).toEqual([
    'Row 3: it has more cells than the header',
  ]);
});
