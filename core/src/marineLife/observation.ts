import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
  type Locale,
} from '../contract/fields';
import { mediaKeySchema, mediaRefSchema } from '../media/mediaRef';
import { latitudeSchema, longitudeSchema } from '../places/place';
import { getSpeciesName, speciesSchema } from './species';

export const MAX_OBSERVATION_COUNT = 99_999;

export const observationInputSchema = z.object({
  speciesId: idSchema.nullable().default(null),
  /** The name of the chosen species, or the diver's own label. */
  candidateLabel: createRequiredTextSchema(200),
  photoKey: mediaKeySchema,
  count: z.int().min(1).max(MAX_OBSERVATION_COUNT).default(1),
  observedAt: timestampSchema,
  diveLogId: idSchema.nullable().default(null),
  siteId: idSchema.nullable().default(null),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
});
export type ObservationInput = z.output<typeof observationInputSchema>;

export const observationSchema = observationInputSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  photo: mediaRefSchema,
  species: speciesSchema.nullable(),
});
export type Observation = z.output<typeof observationSchema>;

/** `observedAt` keeps the offset that it was given, so its date is the same in every time zone. */
export function getObservationDate({ observedAt }: Pick<Observation, 'observedAt'>): string {
  return observedAt.slice(0, 10);
}

export function getObservationName(
  { species, candidateLabel }: Pick<Observation, 'species' | 'candidateLabel'>,
  locale: Locale,
): string {
  return species ? getSpeciesName(species, locale) : candidateLabel;
}
