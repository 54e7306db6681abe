import { wrapLongitude, type Position } from './distance';

/** A north-up view of a Web Mercator map. The world is 256 × 2^zoom dp wide. */
export interface MapCamera extends Position {
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** `west` is below -180 or `east` above 180 if the bounds cross the 180th meridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 17;
export const TILE_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85.0511;

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Projects a latitude to a fraction of the world's height: 0 at the top, 1 at the bottom. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.min(Math.max(lat, -MAX_MERCATOR_LATITUDE), MAX_MERCATOR_LATITUDE);
  return 0.5 - Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) / (2 * Math.PI);
}

export function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

export function getCameraBounds(camera: MapCamera, size: MapSize): Bounds {
  const worldSize = getWorldSize(camera.zoom);
  const halfLngSpan = Math.min((size.width / worldSize) * 180, 180);
  const halfHeight = size.height / worldSize / 2;
  const centerY = projectLatitude(camera.lat);
  const centerLng = wrapLongitude(camera.lng);
  return {
    west: centerLng - halfLngSpan,
    east: centerLng + halfLngSpan,
    north: unprojectLatitude(centerY - halfHeight),
    south: unprojectLatitude(centerY + halfHeight),
  };
}

/** Returns the closest camera that shows all of `bounds`. Its zoom is Infinity for a single point. */
export function fitBounds({ west, south, east, north }: Bounds, size: MapSize): MapCamera {
  const top = projectLatitude(north);
  const bottom = projectLatitude(south);
  const worldSize = Math.min(size.width / ((east - west) / 360), size.height / (bottom - top));
  return {
    lat: unprojectLatitude((top + bottom) / 2),
    lng: wrapLongitude((west + east) / 2),
    zoom: Math.log2(worldSize / TILE_SIZE),
  };
}
