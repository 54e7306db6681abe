import lookUpTimeZone from '@photostructure/tz-lookup';
import { KM_PER_LATITUDE_DEGREE, type Position } from '@sumbi/core/places/distance';
import { estimateMarineRegion } from '@sumbi/core/places/regionEstimate';
import type { MarineRegion } from '@sumbi/core/places/regions';
import { sql, type RawBuilder } from 'kysely';

/** Estimates the columns that follow from a position. Both are approximate near borders. */
export function estimateGeography(position: Position): {
  region: MarineRegion | null;
  timeZone: string;
} {
  return {
    region: estimateMarineRegion(position),
    timeZone: lookUpTimeZone(position.lat, position.lng),
  };
}

/** The distance of a row from `origin`, by the flat approximation that holds at short range. */
export function buildDistanceKm(origin: Position): RawBuilder<number> {
  const lngGap = sql`180 - abs(180 - abs(lng - ${origin.lng}))`;
  return sql`(point(lat, (${lngGap}) * cosd(lat)) <-> point(${origin.lat}, 0)) * ${KM_PER_LATITUDE_DEGREE}`;
}

export function buildRadiusCondition(origin: Position, radiusKm: number): RawBuilder<boolean> {
  const latSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  // The latitude range lets the position index narrow the scan.
  return sql`lat BETWEEN ${origin.lat - latSpan} AND ${origin.lat + latSpan}
    AND ${buildDistanceKm(origin)} <= ${radiusKm}`;
}
