import { expect, test } from 'vitest';
import { buildSiteFormValues, createSiteFormSchema } from './siteForm';

const SITE = {
  name: 'Ledge',
  lat: 0,
  lng: 115.5,
  maxDepthM: 31.7,
  difficulty: null,
  description: null,
};

function parseForm(changes: object, units = 'metric') {
  return createSiteFormSchema(SITE, units).safeParse({
    ...buildSiteFormValues(SITE, units),
    ...changes,
  });
}

test('an untouched form in feet returns the stored values', () => {
  expect(parseForm({}, 'imperial').data.fields).toEqual(SITE);
});

test('a depth typed in feet is stored in metres', () => {
  expect(parseForm({ maxDepth: '100' }, 'imperial').data.fields.maxDepthM).toBe(30.48);
});

test('a blank depth is unknown', () => {
  expect(parseForm({ maxDepth: ' ' }).data.fields.maxDepthM).toBeNull();
});

test('a latitude can have a decimal comma', () => {
  expect(parseForm({ lat: '-8,27' }).data.fields.lat).toBe(-8.27);
});

test.each([
  ['lat', ''],
  ['lat', '91'],
  ['lng', 'east'],
  ['maxDepth', '400'],
  ['maxDepth', '18abc'],
  ['name', ' '],
])('%s refuses %j', (field, text) => {
  expect(parseForm({ [field]: text }).error.issues[0].path).toEqual([field]);
});
