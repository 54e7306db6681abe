import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { mediaKeySchema, mediaKindSchema, mediaRefSchema } from './mediaRef';

const keyParamsSchema = z.object({ key: mediaKeySchema });

const newMediaSchema = z
  .object({
    /** A key chosen by the client makes the call safe to repeat. */
    key: mediaKeySchema.optional(),
    kind: mediaKindSchema,
    contentType: z.string().regex(/^(image|video)\/[\w.+-]{1,64}$/),
    bytes: z.int().min(1),
  })
  .refine((media) => media.contentType.startsWith(media.kind), {
    error: 'invalid',
    path: ['contentType'],
  });
export type NewMedia = z.output<typeof newMediaSchema>;

const mediaQuerySchema = z.object({
  /** Asks for an image at least this many pixels wide. For a video it selects the poster. */
  width: z.coerce.number<number>().int().min(1).max(16_384).optional(),
  /** Asks for a video's H.264 rendition, which answers 404 until it exists. */
  rendition: z.literal('light').optional(),
  signature: z.string().max(512).optional(),
});
export type MediaQuery = z.output<typeof mediaQuerySchema>;

export const mediaEndpoints = {
  createMedia: defineEndpoint({
    method: 'POST',
    path: '/media',
    summary: 'Reserves a key and storage quota for a file.',
    access: 'member',
    body: newMediaSchema,
    response: z.object({
      key: mediaKeySchema,
      /** Present when the file of this key is already uploaded. */
      uploaded: mediaRefSchema.optional(),
    }),
  }),
  uploadMedia: defineEndpoint({
    method: 'PUT',
    path: '/media/:key',
    summary: 'Uploads the file. A repeat changes nothing and returns the same result.',
    access: 'member',
    params: keyParamsSchema,
    binary: 'request',
    response: mediaRefSchema,
  }),
  uploadPoster: defineEndpoint({
    method: 'PUT',
    path: '/media/:key/poster',
    summary: 'Uploads the poster of a video. It changes nothing once the video is attached.',
    access: 'member',
    params: keyParamsSchema,
    binary: 'request',
    response: mediaRefSchema.pick({ thumbhash: true }),
  }),
  getMedia: defineEndpoint({
    method: 'GET',
    path: '/media/:key',
    summary: 'Serves a file, with ranges. A private file needs a bearer token or a signature.',
    access: 'public',
    params: keyParamsSchema,
    query: mediaQuerySchema,
    binary: 'response',
    response: z.unknown(),
  }),
  getMediaAccess: defineEndpoint({
    method: 'GET',
    path: '/media/:key/access',
    summary: 'Issues a short-lived signature with which GET /media/:key needs no bearer token.',
    access: 'public',
    params: keyParamsSchema,
    response: z.object({ signature: z.string(), hasLightRendition: z.boolean() }),
  }),
};
