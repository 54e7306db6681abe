import { expect, test } from 'vitest';
import { getDiveContext } from './observationDraft';

const CHOSEN_LOCATION = { siteId: 'munseom', lat: 33.22, lng: 126.56 };

function linkDive(location: object) {
  const fields = { date: '2026-03-01', entryTime: null, utcOffsetMin: 540, ...location };
  return { ...CHOSEN_LOCATION, ...getDiveContext({ id: 'dive', fields }) };
}

test("a linked dive's site replaces the chosen location", () => {
  const location = { siteId: 'udo', lat: null, lng: null };
  expect(linkDive(location)).toMatchObject(location);
});

test('a linked dive without a location keeps the chosen one', () => {
  expect(linkDive({ siteId: null, lat: null, lng: null })).toMatchObject(CHOSEN_LOCATION);
});
