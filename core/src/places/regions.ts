import { z } from 'zod';

/** The marine realms of Spalding et al. (2007), shared by sites and species. */
export const MARINE_REGIONS = [
  'temperate_northern_pacific',
  'central_indo_pacific',
  'western_indo_pacific',
  'eastern_indo_pacific',
  'tropical_eastern_pacific',
  'tropical_atlantic',
  'temperate_northern_atlantic',
  'temperate_south_america',
  'temperate_southern_africa',
  'temperate_australasia',
  'arctic',
  'southern_ocean',
] as const;
export const marineRegionSchema = z.enum(MARINE_REGIONS);
export type MarineRegion = z.infer<typeof marineRegionSchema>;
