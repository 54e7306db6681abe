import { z } from 'zod';
import { idSchema, localeSchema, timestampSchema } from '../contract/fields';

export const GUIDE_CATEGORIES = ['safety', 'equipment', 'skills', 'marine_environment'] as const;
export const guideCategorySchema = z.enum(GUIDE_CATEGORIES);
export type GuideCategory = z.output<typeof guideCategorySchema>;

/** Shared by an article's translations. */
export const guideSlugSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);

export const guideArticleSchema = z.object({
  id: idSchema,
  slug: guideSlugSchema,
  category: guideCategorySchema,
  locale: localeSchema,
  /** True when the article is in English because the requested language is missing. */
  isFallback: z.boolean(),
  title: z.string(),
  summary: z.string(),
  /** Markdown. */
  body: z.string(),
  bookmarked: z.boolean(),
  updatedAt: timestampSchema,
});
export type GuideArticle = z.output<typeof guideArticleSchema>;
