import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from '../contract/fields';
import { mediaKeySchema } from '../media/mediaRef';
import { certLevelSchema } from './user';

export const handleSchema = z
  .string()
  .trim()
  .refine((handle) => /^[a-z0-9_]{3,20}$/.test(handle), 'invalid_handle');

export const profileSchema = z.object({
  handle: handleSchema,
  displayName: createRequiredTextSchema(40),
  certLevel: certLevelSchema,
  bio: createTextSchema(300),
  avatarKey: mediaKeySchema.nullable(),
});
