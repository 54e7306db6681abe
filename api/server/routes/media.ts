import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import type { ServerContext } from '../lib/context';
import { sendObject } from '../lib/mediaStore/sendObject';
import { handleEndpoint, type Route } from '../lib/route';
import { getMediaAccess, getMediaObject } from '../services/media/downloads';
import { reserveMedia } from '../services/media/reserveMedia';
import { receiveMedia, receivePoster } from '../services/media/uploads';

// The content of a URL never changes, but a shared cache must notice that a post was hidden.
const PUBLIC_CACHE_CONTROL = 'public, max-age=31536000, s-maxage=300, immutable';
const PRIVATE_CACHE_CONTROL = 'private, no-store';

export function createMediaRoutes(context: ServerContext): Route[] {
  return [
    handleEndpoint(mediaEndpoints.createMedia, ({ viewer, body }) =>
      reserveMedia(context, viewer.id, body),
    ),
    // resume() discards the unread part of a refused body, so that the client can read the reply.
    handleEndpoint(mediaEndpoints.uploadMedia, ({ viewer, params, request }) => {
      const upload = { ownerId: viewer.id, key: params.key, body: request };
      return receiveMedia(context, upload).finally(() => request.resume());
    }),
    handleEndpoint(mediaEndpoints.uploadPoster, async ({ viewer, params, request }) => {
      const upload = { ownerId: viewer.id, key: params.key, body: request };
      return { thumbhash: await receivePoster(context, upload).finally(() => request.resume()) };
    }),
    handleEndpoint(mediaEndpoints.getMedia, async (input) => {
      const { viewer, params, query, request, response } = input;
      const object = await getMediaObject(context, params.key, viewer, query);
      const isPublic = viewer === null && query.signature === undefined;
      response.set('Cache-Control', isPublic ? PUBLIC_CACHE_CONTROL : PRIVATE_CACHE_CONTROL);
      await sendObject(context.mediaStore, object, request, response);
    }),
    handleEndpoint(mediaEndpoints.getMediaAccess, ({ viewer, params }) =>
      getMediaAccess(context, params.key, viewer),
    ),
  ];
}
