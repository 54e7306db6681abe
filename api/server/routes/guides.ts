import { guideEndpoints } from '@sumbi/core/guides/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { bookmarkGuide, listGuides, removeGuideBookmark } from '../services/guides/guides';

export function createGuideRoutes({ db }: ServerContext): Route[] {
  return [
    handleEndpoint(guideEndpoints.listGuides, ({ viewer, query }) =>
      listGuides(db, viewer?.id ?? null, query),
    ),
    handleEndpoint(guideEndpoints.bookmarkGuide, async ({ viewer, params }) => {
      await bookmarkGuide(db, viewer.id, params.slug);
      return {};
    }),
    handleEndpoint(guideEndpoints.removeGuideBookmark, async ({ viewer, params }) => {
      await removeGuideBookmark(db, viewer.id, params.slug);
      return {};
    }),
  ];
}
