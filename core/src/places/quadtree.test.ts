import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WORLD_BOUNDS, type Bounds } from './camera';
import { getDistanceKm, type Position } from './distance';
import { countItems, createQuadtree, listNearestItems } from './quadtree';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };

const createDegrees = (limit: number) =>
  fc.integer({ min: -limit * 100, max: limit * 100 }).map((hundredths) => hundredths / 100);
const position = fc.record({ lat: createDegrees(90), lng: createDegrees(180) });
const positions = fc.array(position, { maxLength: 80, size: 'max' });
// The edges lie between the generated positions, where rounding cannot decide the result.
const view = fc.tuple(position, fc.integer({ min: 1, max: 170 })).map(([{ lat, lng }, radius]) => ({
  west: lng - radius - 0.005,
  east: lng + radius + 0.005,
  south: lat - radius - 0.005,
  north: lat + radius + 0.005,
}));

function isInView({ lat, lng }: Position, { west, south, east, north }: Bounds) {
  return (
    lat >= south &&
    lat <= north &&
    [lng - 360, lng, lng + 360].some((copy) => copy >= west && copy <= east)
  );
}

test('the count in a view equals a full scan', () => {
  fc.assert(
    fc.property(positions, view, (items, bounds) => {
      expect(countItems(createQuadtree(items), bounds)).toBe(
        items.filter((item) => isInView(item, bounds)).length,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the nearest items in a view equal a full sort', () => {
  fc.assert(
    fc.property(positions, view, position, (items, bounds, origin) => {
      const listDistances = (list: Position[]) =>
        list.map((item) => Math.round(getDistanceKm(origin, item)));
      const nearest = listNearestItems(createQuadtree(items), { view: bounds, origin, limit: 10 });
      const expected = listDistances(items.filter((item) => isInView(item, bounds))).sort(
        (left, right) => left - right,
      );
      expect(listDistances(nearest)).toEqual(expected.slice(0, 10));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [
    'at one position',
    [
      { lat: 1, lng: 2 },
      { lat: 1, lng: 2 },
    ],
  ],
  [
    'beyond the edge of the Mercator map',
    [
      { lat: 88, lng: 2 },
      { lat: 89, lng: 2 },
    ],
  ],
  [
    'on both edges of the world',
    [
      { lat: 0, lng: -180 },
      { lat: 0, lng: 180 },
    ],
  ],
])('items %s are all listed', (_description, items) => {
  const query = { view: WORLD_BOUNDS, origin: { lat: 0, lng: 0 }, limit: 10 };
  expect(listNearestItems(createQuadtree(items), query)).toHaveLength(2);
});

test('a distance across the 180th meridian takes the short way', () => {
  expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});
