import { buildPlace } from '@sumbi/test/support/placeSummaries';
import { expect, test } from 'vitest';
import { buildMarkers } from './clustering';
import { layOutMapLabels } from './mapLabels';
import { createQuadtree } from './quadtree';

test('of two overlapping names, the one nearer to the centre is shown', () => {
  const camera = { lat: 0, lng: 0, zoom: 10 };
  const size = { width: 390, height: 640 };
  const index = createQuadtree([
    buildPlace({ name: 'Western Pinnacle of the Bay', lng: -0.1 }),
    buildPlace({ name: 'Central Pinnacle of the Bay', lng: 0 }),
  ]);
  const labels = layOutMapLabels(buildMarkers(index, camera, size), camera, size, 'en');
  expect(labels.map((label) => label.text)).toEqual(['Central Pinnacle of the Bay']);
});
