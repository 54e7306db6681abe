import { buildPlace } from '@sumbi/test/support/placeSummaries';
import { expect, test } from 'vitest';
import { buildMapIndex, STEP_ITEM_COUNT, type MapIndexSource } from './mapIndex';
import { EMPTY_PLACE_FILTER, groupDives, type MapItem } from './mapItems';
import { addSearchText } from './placeSearch';
import type { QuadtreeNode } from './quadtree';

const PLACES = Array.from({ length: STEP_ITEM_COUNT * 3 + 1 }, (_, index) =>
  addSearchText(buildPlace({ kind: index % 2 ? 'resort' : 'site', lng: index / 100 })),
);
const SITE_FILTER = { ...EMPTY_PLACE_FILTER, kinds: ['site' as const] };

function startBuild(source: Partial<MapIndexSource>) {
  const defaults = { places: PLACES, filter: EMPTY_PLACE_FILTER, siteIdsByList: {} };
  return buildMapIndex({ ...defaults, diveLayer: null, ...source });
}

function buildIndex(source: Partial<MapIndexSource>) {
  const steps = startBuild(source);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

function listLeafSizes(node: QuadtreeNode<MapItem>): number[] {
  return node.children?.flatMap(listLeafSizes) ?? [node.items.length];
}

test('a small catalogue is indexed in one step', () => {
  expect(startBuild({ places: PLACES.slice(0, STEP_ITEM_COUNT) }).next().done).toBe(true);
});

test('an index that takes several steps holds every match once', () => {
  expect(buildIndex({ filter: SITE_FILTER }).items).toEqual(
    PLACES.filter((place) => place.kind === 'site'),
  );
});

test('no large node is left for a pan to split', () => {
  expect(Math.max(...listLeafSizes(buildIndex({})))).toBeLessThanOrEqual(STEP_ITEM_COUNT);
});

test.each([
  ['shows without a filter', EMPTY_PLACE_FILTER, 1],
  ['is hidden by a filter', SITE_FILTER, 0],
])('a dive without a site %s', (_description, filter, expectedCount) => {
  const dive = { id: 'dive', fields: { siteId: null, lat: 1, lng: 2, placeName: null } };
  const diveLayer = groupDives([dive], () => undefined);
  expect(buildIndex({ places: [], filter, diveLayer }).items).toHaveLength(expectedCount);
});
