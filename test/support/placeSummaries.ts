import type { PlaceSummary } from '@sumbi/core/places/place';
import { randomUUID } from 'node:crypto';

export function buildPlace(overrides: Partial<PlaceSummary> = {}): PlaceSummary {
  return {
    id: randomUUID(),
    kind: 'site',
    name: 'Test Pinnacle',
    names: {},
    lat: 0,
    lng: 0,
    region: null,
    timeZone: null,
    areaId: null,
    difficulty: null,
    maxDepthM: null,
    isPrivate: false,
    isBookable: false,
    credit: null,
    ...overrides,
  };
}
