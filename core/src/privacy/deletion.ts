import { z } from 'zod';
import { idSchema, localizedTextSchema } from '../contract/fields';

/** The time between a deletion request and the purge. Signing in before the purge cancels it. */
export const DELETION_GRACE_DAYS = 30;

export const soleOperatedResortSchema = z.object({
  id: idSchema,
  name: z.string(),
  names: localizedTextSchema,
});
export type SoleOperatedResort = z.infer<typeof soleOperatedResortSchema>;
