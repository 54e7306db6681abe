import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { emptyResponseSchema, localeSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { guideArticleSchema, guideCategorySchema, guideSlugSchema } from './article';

const slugParamsSchema = z.object({ slug: guideSlugSchema });

const guideQuerySchema = pageQuerySchema.extend({
  locale: localeSchema.default('en'),
  category: guideCategorySchema.optional(),
});
export type GuideQuery = z.output<typeof guideQuerySchema>;

export const guideEndpoints = {
  listGuides: defineEndpoint({
    method: 'GET',
    path: '/guides',
    summary: 'Whole articles in reading order. One that is missing in the locale is in English.',
    access: 'public',
    query: guideQuerySchema,
    response: createPageSchema(guideArticleSchema),
  }),
  bookmarkGuide: defineEndpoint({
    method: 'PUT',
    path: '/guides/:slug/bookmark',
    summary: 'Bookmarks an article in all its languages.',
    access: 'member',
    params: slugParamsSchema,
    response: emptyResponseSchema,
  }),
  removeGuideBookmark: defineEndpoint({
    method: 'DELETE',
    path: '/guides/:slug/bookmark',
    summary: 'Removes a bookmark.',
    access: 'member',
    params: slugParamsSchema,
    response: emptyResponseSchema,
  }),
};
