import { buildPlace } from '@sumbi/test/support/placeSummaries';
import { expect, test } from 'vitest';
import { layOutMapLabels } from './mapLabels';
import type { MapCamera } from './camera';
import {
  buildMarkers,
  getExpansionCamera,
  getFocusCamera,
  listMarkerItems,
  MAX_MARKERS,
} from './clustering';
import { getDiveArea } from './diveAreas';
import { projectLandRing } from './landRings';
import type { MapItem } from './mapItems';
import { createQuadtree } from './quadtree';

const PHONE = { width: 390, height: 640 };
const DESKTOP = { width: 2560, height: 1440 };
const GRID_PLACES = Array.from({ length: 7200 }, (_, index) =>
  buildPlace({ lat: (index % 60) * 2 - 59, lng: Math.floor(index / 60) * 3 - 179 }),
);

function clusterItems(items: MapItem[], camera: MapCamera, size = PHONE) {
  return buildMarkers(createQuadtree(items), camera, size);
}

test('a large window over a dense catalogue stays within the marker limit', () => {
  const markers = clusterItems(GRID_PLACES, { lat: 0, lng: 0, zoom: 4 }, DESKTOP);
  expect(markers.length).toBeLessThanOrEqual(MAX_MARKERS);
  expect(markers.length).toBeGreaterThan(MAX_MARKERS / 3);
});

test('every place in view is in exactly one marker', () => {
  const markers = clusterItems(GRID_PLACES, { lat: 0, lng: 140, zoom: 3 }, DESKTOP);
  const clusteredIds = markers.flatMap(listMarkerItems).map((item) => item.id);
  expect(clusteredIds.sort()).toEqual(GRID_PLACES.map((place) => place.id).sort());
});

test('a view across the 180th meridian shows the pins on both sides', () => {
  const places = [179.8, -179.8, 0].map((lng) => buildPlace({ lng }));
  const markers = clusterItems(places, { lat: 0, lng: 180, zoom: 9 });
  expect(markers.map((marker) => marker.lng).sort()).toEqual([-179.8, 179.8]);
});

test.each([
  ['', [126.5, 126.6]],
  [' across the 180th meridian', [179.95, -179.95]],
])('opening a cluster%s separates its pins', (_description, longitudes) => {
  const places = longitudes.map((lng) => buildPlace({ lng }));
  const camera = { lat: 0, lng: longitudes[0], zoom: 4 };
  const clusters = clusterItems(places, camera);
  expect(clusters).toHaveLength(1);
  expect(clusterItems(places, getExpansionCamera(clusters[0], camera, PHONE))).toHaveLength(2);
});

test('places at one position are listed instead of zoomed to', () => {
  const places = [buildPlace(), buildPlace({ kind: 'resort' })];
  const camera = { lat: 0, lng: 0, zoom: 5 };
  const [cluster] = clusterItems(places, camera);
  expect(getExpansionCamera(cluster, camera, PHONE)).toBeNull();
  expect(listMarkerItems(cluster)).toEqual(places);
});

test('focusing a place shows it apart from a close neighbour', () => {
  const places = [126.566, 126.57].map((lng) => buildPlace({ lat: 33.2, lng }));
  expect(clusterItems(places, getFocusCamera(places[0], places, 10))).toHaveLength(2);
});

test.each([
  ['its dive area from afar', 8, '팔라우'],
  ['its place at close range', 12, '블루 코너'],
])('the label below a pin names %s', (_description, zoom, text) => {
  const { lat, lng } = getDiveArea('palau');
  const markers = clusterItems([buildPlace({ lat, lng, names: { ko: '블루 코너' } })], {
    lat,
    lng,
    zoom,
  });
  expect(layOutMapLabels(markers, { lat, lng, zoom }, PHONE, 'ko')).toMatchObject([
    { text, offsetY: 29 },
  ]);
});

test('an island on the 180th meridian is drawn at both edges, not across the map', () => {
  const rings = projectLandRing([
    [179, 0],
    [-179, 0],
    [-179, 1],
    [179, 1],
    [179, 0],
  ]);
  const longitudeRanges = rings.map((ring) => [
    ...new Set(ring.map(({ x }) => Math.round(x * 360 - 180))),
  ]);
  expect(longitudeRanges).toEqual([
    [179, 181],
    [-181, -179],
  ]);
});
