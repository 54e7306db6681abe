import { roundToDigits } from '../text/decimal';

export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to five decimal places, which is about one metre. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: roundToDigits(lat, 5), lng: roundToDigits(lng, 5) };
}

/** Returns the equivalent of `lng` that is within 180 degrees of `referenceLng`. */
export function wrapLongitude(lng: number, referenceLng = 0): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** Returns the candidate closest to `origin`, or null if none is within `maxDistanceKm`. */
export function findNearest<Candidate extends Position>(
  candidates: readonly Candidate[],
  origin: Position,
  maxDistanceKm: number,
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestDistanceKm = maxDistanceKm;
  for (const candidate of candidates) {
    // The latitude difference alone rules out most candidates without trigonometry.
    if (Math.abs(candidate.lat - origin.lat) * KM_PER_LATITUDE_DEGREE > nearestDistanceKm) continue;
    const distanceKm = getDistanceKm(origin, candidate);
    if (distanceKm <= nearestDistanceKm) {
      nearest = candidate;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearest;
}
