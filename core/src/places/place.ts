import { z } from 'zod';
import { idSchema, localizedTextSchema } from '../contract/fields';
import { marineRegionSchema } from './regions';

export const DIFFICULTIES = ['easy', 'moderate', 'advanced'] as const;
export const difficultySchema = z.enum(DIFFICULTIES);
export type Difficulty = z.infer<typeof difficultySchema>;

export const PLACE_KINDS = ['site', 'resort'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const namedPlaceSchema = z.object({ name: z.string(), names: localizedTextSchema });

/** What a device stores of a site or a resort. Null means unknown. */
export const placeSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(PLACE_KINDS),
  ...namedPlaceSchema.shape,
  lat: latitudeSchema,
  lng: longitudeSchema,
  region: marineRegionSchema.nullable(),
  timeZone: z.string().nullable(),
  /** The id of the surrounding entry of DIVE_AREAS. */
  areaId: z.string().nullable(),
  difficulty: difficultySchema.nullable(),
  maxDepthM: z.number().nullable(),
  /** True for a site that only its owner sees. */
  isPrivate: z.boolean(),
  /** True for a resort that has an operator. */
  isBookable: z.boolean(),
  /** The attribution that the source of imported data requires. */
  credit: z.string().nullable(),
});
export type PlaceSummary = z.infer<typeof placeSummarySchema>;

export const ratingSummarySchema = z.object({ average: z.number().nullable(), count: z.int() });
export type RatingSummary = z.infer<typeof ratingSummarySchema>;
