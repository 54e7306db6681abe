import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import {
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  hasNoDuplicates,
  localeSchema,
} from '../contract/fields';
import { mediaKeySchema } from '../media/mediaRef';
import { latitudeSchema, longitudeSchema } from '../places/place';
import {
  RESORT_LANGUAGE_NAMES,
  RESORT_SERVICES,
  resortSchema,
  resortServiceSchema,
} from '../places/resort';
import { timeZoneSchema } from '../time/timeZone';

export const MAX_RESORT_PHOTOS = 10;
export const MAX_COURSES = 50;
export const MAX_STAFF = 50;

const RESORT_LANGUAGES = Object.keys(RESORT_LANGUAGE_NAMES);

/** Everything that an operator can change on the resort's own record. */
export const resortFieldsSchema = z.object({
  name: createRequiredTextSchema(120),
  names: z.partialRecord(localeSchema, createTextSchema(120)),
  lat: latitudeSchema,
  lng: longitudeSchema,
  timeZone: timeZoneSchema,
  description: createTextSchema(2000),
  services: z
    .array(resortServiceSchema)
    .max(RESORT_SERVICES.length)
    .refine(hasNoDuplicates, 'duplicate_item'),
  languages: z
    .array(z.enum(RESORT_LANGUAGES))
    .max(RESORT_LANGUAGES.length)
    .refine(hasNoDuplicates, 'duplicate_item'),
  phone: createRequiredTextSchema(40).nullable(),
  contactEmail: z.email().max(254).nullable(),
  website: createTextSchema(300)
    .refine((url) => z.httpUrl().safeParse(url).success, 'invalid_website')
    .nullable(),
  photoKeys: z
    .array(mediaKeySchema)
    .max(MAX_RESORT_PHOTOS)
    .refine(hasNoDuplicates, 'duplicate_item'),
  /** Null means no limit. */
  dailyCapacity: z.int().min(1).max(1000).nullable(),
});

export const resortUpdateSchema = resortFieldsSchema.partial();
export type ResortUpdate = z.output<typeof resortUpdateSchema>;

export const courseInputSchema = z.object({
  name: createRequiredTextSchema(120),
  agency: createRequiredTextSchema(60),
  priceMinor: z.int().min(0).max(100_000_000_000),
  currency: currencySchema,
});
export type CourseInput = z.output<typeof courseInputSchema>;

export const resortSettingsSchema = resortSchema.extend({ staff: z.array(memberSummarySchema) });
export type ResortSettings = z.output<typeof resortSettingsSchema>;
