import { z } from 'zod';
import { idSchema, localizedTextSchema, type Locale } from '../contract/fields';
import { marineRegionSchema } from '../places/regions';

export const speciesSchema = z.object({
  id: idSchema,
  scientificName: z.string(),
  commonNames: localizedTextSchema,
  /** Commonest first. */
  regions: z.array(marineRegionSchema),
  /** The credit that the source of an imported species requires. */
  credit: z.string().nullable(),
});
export type Species = z.output<typeof speciesSchema>;

export function getSpeciesName({ commonNames, scientificName }: Species, locale: Locale): string {
  return commonNames[locale] ?? commonNames.en ?? scientificName;
}
