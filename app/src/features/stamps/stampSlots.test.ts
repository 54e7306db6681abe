import { expect, test } from 'vitest';
import { buildStampSections } from './stampSlots';

const EARNED_AT = '2026-03-01T00:00:00.000Z';
const sections = buildStampSections({
  stamps: [
    { kind: 'site_visit', refId: 'munseom', earnedAt: EARNED_AT },
    { kind: 'dive_milestone', refId: '10', earnedAt: EARNED_AT },
  ],
  places: [
    { id: 'munseom', kind: 'site', lat: 33.22, lng: 126.56 },
    { id: 'udo', kind: 'site', lat: 33.5, lng: 126.95 },
    { id: 'harbour-resort', kind: 'resort', lat: 33.24, lng: 126.56 },
    { id: 'blue-corner', kind: 'site', lat: 7.13, lng: 134.22 },
    { id: 'thistlegorm', kind: 'site', lat: 27.81, lng: 33.92 },
  ],
  wishListIds: new Set(['munseom', 'blue-corner']),
  origin: { lat: 33.22, lng: 126.56 },
});

test('every milestone has a slot, earned or not', () => {
  expect(sections.milestones.map((slot) => slot.earnedAt)).toEqual([EARNED_AT, null, null, null]);
});

test('a visited wish-list site has no greyed slot', () => {
  expect(sections.wishList.map((slot) => slot.refId)).toEqual(['blue-corner']);
});

test('nearby slots are the closest unvisited places', () => {
  expect(sections.nearby.map((slot) => slot.refId)).toEqual(['harbour-resort', 'udo']);
});
