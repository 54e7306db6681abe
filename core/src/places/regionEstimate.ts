import type { Position } from './distance';
import type { MarineRegion } from './regions';

type RegionBox = [region: MarineRegion, south: number, north: number, west: number, east: number];

/** The first box that contains a position applies. */
const REGION_BOXES: RegionBox[] = [
  ['southern_ocean', -90, -57, -180, 180],
  ['temperate_northern_atlantic', 62, 72, -25, 32],
  ['arctic', 62, 90, -180, 180],
  ['temperate_northern_pacific', 30.6, 62, 100, 180],
  ['temperate_northern_pacific', 26, 30.6, 118, 124],
  ['temperate_northern_pacific', 30, 62, -180, -100],
  ['temperate_northern_pacific', 22.5, 30, -125, -105],
  ['temperate_northern_atlantic', 30, 62, -60, 100],
  ['tropical_atlantic', 30, 34, -67, -60],
  ['temperate_northern_atlantic', 28, 62, -100, -60],
  ['temperate_northern_atlantic', 21, 30, -45, 25],
  ['temperate_australasia', -57, -26, 105, 158],
  ['temperate_australasia', -57, -33, 158, 180],
  ['central_indo_pacific', 5.5, 14, 99.7, 105],
  ['western_indo_pacific', -28, 30, 32, 100],
  ['eastern_indo_pacific', -5, 30.6, 164, 180],
  ['central_indo_pacific', -33, 30.6, 100, 180],
  ['central_indo_pacific', -25, -15, -180, -173],
  ['eastern_indo_pacific', -35, 30, -180, -120],
  ['eastern_indo_pacific', -35, -20, -120, -100],
  ['tropical_eastern_pacific', -5, 22.5, -120, -99],
  ['tropical_eastern_pacific', -5, 17, -99, -90],
  ['tropical_eastern_pacific', -5, 14, -90, -84.3],
  ['tropical_eastern_pacific', -5, 9, -84.3, -77.5],
  ['temperate_south_america', -57, -5, -100, -65],
  ['temperate_south_america', -57, -23, -65, -30],
  ['temperate_southern_africa', -57, -16, 5, 80],
  ['tropical_atlantic', -23, 30, -99, 15],
];

/**
 * Approximates the marine realm of a position with rectangles. The result can be wrong near a
 * boundary between realms, and an inland position gets the realm of a nearby sea.
 */
export function estimateMarineRegion({ lat, lng }: Position): MarineRegion | null {
  const box = REGION_BOXES.find(
    ([, south, north, west, east]) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
  return box?.[0] ?? null;
}
