import { projectLatitude } from './camera';
import { wrapLongitude } from './distance';

/** A Web Mercator point. The world spans 0 to 1 on both axes. */
export interface WorldPoint {
  x: number;
  y: number;
}

/**
 * Projects a GeoJSON ring. A ring that crosses the 180th meridian is made continuous, which avoids
 * stripes across the map, and is returned a second time, shifted by the width of the world.
 */
export function projectLandRing(coordinates: readonly number[][]): WorldPoint[][] {
  let previousLng = coordinates[0]?.[0] ?? 0;
  const ring = coordinates.map(([lng = 0, lat = 0]) => {
    previousLng = wrapLongitude(lng, previousLng);
    return { x: (previousLng + 180) / 360, y: projectLatitude(lat) };
  });

  const [first, last] = [ring[0], ring.at(-1)];
  // Antarctica ends a full turn from its start, so it is closed along the bottom of the map.
  if (first && last && Math.abs(last.x - first.x) > 0.5)
    ring.push({ x: last.x, y: 1 }, { x: first.x, y: 1 });

  const shiftRing = (offset: number): WorldPoint[] =>
    ring.map(({ x, y }) => ({ x: x + offset, y }));
  const rings = [ring];
  if (ring.some(({ x }) => x > 1)) rings.push(shiftRing(-1));
  if (ring.some(({ x }) => x < 0)) rings.push(shiftRing(1));
  return rings;
}
