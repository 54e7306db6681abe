import { z } from 'zod';
import { idSchema } from '../contract/fields';

export const mediaKeySchema = idSchema;

export const mediaKindSchema = z.enum(['image', 'video']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaRefSchema = z.object({
  key: mediaKeySchema,
  kind: mediaKindSchema,
  /** Displayed size in pixels, after rotation. */
  width: z.int(),
  height: z.int(),
  durationSec: z.number().nullable(),
  /** Base64 ThumbHash for the blurred placeholder. */
  thumbhash: z.string().nullable(),
});
export type MediaRef = z.infer<typeof mediaRefSchema>;
