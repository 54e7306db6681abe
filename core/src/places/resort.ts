import { z } from 'zod';
import { idSchema } from '../contract/fields';
import { mediaRefSchema } from '../media/mediaRef';
import { placeSummarySchema, ratingSummarySchema } from './place';

export const RESORT_SERVICES = [
  'boat_dives',
  'shore_dives',
  'night_dives',
  'courses',
  'rental',
  'air_fills',
  'nitrox',
  'trimix',
  'repair',
  'camera_room',
  'lodging',
  'meals',
  'pickup',
] as const;
export const resortServiceSchema = z.enum(RESORT_SERVICES);
export type ResortService = z.infer<typeof resortServiceSchema>;

/** The languages that a resort can list, each under its own name. */
export const RESORT_LANGUAGE_NAMES: Record<string, string> = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
  zh: '中文',
  tl: 'Filipino',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  th: 'ไทย',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ru: 'Русский',
  ar: 'العربية',
};

const courseSchema = z.object({
  id: idSchema,
  name: z.string(),
  agency: z.string(),
  priceMinor: z.int(),
  currency: z.string(),
});
export type Course = z.infer<typeof courseSchema>;

export const resortSchema = placeSummarySchema.extend({
  timeZone: z.string(),
  description: z.string(),
  operatorIds: z.array(idSchema),
  services: z.array(resortServiceSchema),
  courses: z.array(courseSchema),
  languages: z.array(z.string()),
  phone: z.string().nullable(),
  contactEmail: z.string().nullable(),
  website: z.string().nullable(),
  photos: z.array(mediaRefSchema),
  dailyCapacity: z.int().nullable(),
});
export type Resort = z.infer<typeof resortSchema>;

export const resortDetailSchema = resortSchema.extend({
  rating: ratingSummarySchema,
  nearbySites: z.array(placeSummarySchema),
});
export type ResortDetail = z.infer<typeof resortDetailSchema>;
