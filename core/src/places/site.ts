import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  localizedTextSchema,
  timestampSchema,
  type Locale,
} from '../contract/fields';
import {
  difficultySchema,
  latitudeSchema,
  longitudeSchema,
  placeSummarySchema,
  ratingSummarySchema,
} from './place';
import { getPlaceName } from './placeName';
import { resortSchema } from './resort';

export const MAX_PRIVATE_SITES = 500;
export const MIN_SITE_DEPTH_M = 1;
export const MAX_SITE_DEPTH_M = 330;

/** What a member enters for a site, in one language. Null means unknown. */
export const siteFieldsSchema = z.object({
  name: createRequiredTextSchema(120),
  lat: latitudeSchema,
  lng: longitudeSchema,
  maxDepthM: z.number().min(MIN_SITE_DEPTH_M).max(MAX_SITE_DEPTH_M).nullable(),
  difficulty: difficultySchema.nullable(),
  description: createTextSchema(1000).nullable(),
});
export type SiteFields = z.infer<typeof siteFieldsSchema>;

export const siteSchema = placeSummarySchema.extend({
  description: z.string().nullable(),
  descriptions: localizedTextSchema,
  /** Null until a moderator confirms the site. */
  verifiedAt: timestampSchema.nullable(),
});
export type Site = z.infer<typeof siteSchema>;

const monthlyAverageSchema = z.object({
  /** 1 is January. */
  month: z.int(),
  average: z.number(),
  /** The number of posts behind the average. */
  count: z.int(),
});
export type MonthlyAverage = z.infer<typeof monthlyAverageSchema>;

export const siteDetailSchema = siteSchema.extend({
  rating: ratingSummarySchema,
  /** Months without a shared dive are absent. */
  conditions: z.object({
    waterTempC: z.array(monthlyAverageSchema),
    visibilityM: z.array(monthlyAverageSchema),
  }),
  nearbyResorts: z.array(resortSchema.extend({ rating: ratingSummarySchema })),
  /** True while a proposal of the viewer for this site awaits a moderator. */
  hasOpenProposal: z.boolean(),
});
export type SiteDetail = z.infer<typeof siteDetailSchema>;

/** Returns the site's fields as a reader of `locale` sees them. */
export function getSiteFields(site: Site, locale: Locale): SiteFields {
  const { lat, lng, maxDepthM, difficulty } = site;
  const description = site.descriptions[locale] ?? site.description;
  return { name: getPlaceName(site, locale), lat, lng, maxDepthM, difficulty, description };
}
