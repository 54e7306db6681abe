import { z } from 'zod';
import { idSchema } from '../contract/fields';
import { namedPlaceSchema } from '../places/place';

/** The time between a deletion request and the purge. Signing in before the purge cancels it. */
export const DELETION_GRACE_DAYS = 30;

export const soleOperatedResortSchema = namedPlaceSchema.extend({ id: idSchema });
export type SoleOperatedResort = z.infer<typeof soleOperatedResortSchema>;
