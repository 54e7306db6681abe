import { z } from 'zod';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../contract/fields';
import { mediaKeySchema, mediaRefSchema } from '../media/mediaRef';
import { namedPlaceSchema } from '../places/place';

export const MAX_LICENSES_PER_MEMBER = 100;

export const licenseInputSchema = z.object({
  agency: createRequiredTextSchema(60),
  level: createRequiredTextSchema(80),
  number: createRequiredTextSchema(60),
  issuedOn: dateSchema,
  photoKey: mediaKeySchema.nullable().default(null),
});
export type LicenseInput = z.output<typeof licenseInputSchema>;

export const licenseSchema = z.object({
  ...licenseInputSchema.shape,
  id: idSchema,
  ownerId: idSchema,
  photo: mediaRefSchema.nullable(),
  /** Rises with every edit, so that an operator verifies exactly what they saw. */
  revision: z.int(),
  verified: z.boolean(),
  /** Which resort checked the card, and when. It is not the agency's approval. */
  verification: z
    .object({ resortId: idSchema, resort: namedPlaceSchema, verifiedAt: timestampSchema })
    .nullable(),
});
export type License = z.output<typeof licenseSchema>;
