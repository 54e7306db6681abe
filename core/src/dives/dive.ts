import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from '../contract/fields';
import { mediaRefSchema } from '../media/mediaRef';
import { latitudeSchema, longitudeSchema } from '../places/place';
import { isFutureDate, MAX_UTC_OFFSET_MIN } from '../time/calendar';

export const DIVE_TYPES = [
  'boat',
  'shore',
  'drift',
  'night',
  'wreck',
  'cave',
  'training',
  'freedive',
] as const;
export const CURRENTS = ['none', 'light', 'moderate', 'strong'] as const;

export const MAX_DIVE_PHOTOS = 20;
export const MAX_TANK_COUNT = 20;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
const MIN_UTC_OFFSET_MIN = -12 * 60;

function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const pressureSchema = z.number().min(0).max(450);

export const tankSchema = z
  .object({
    /** Water capacity. */
    sizeL: defaultToNull(z.number().min(0.1).max(100)),
    o2Percent: defaultToNull(z.number().min(1).max(100)),
    hePercent: defaultToNull(z.number().min(0).max(99)),
    startBar: defaultToNull(pressureSchema),
    endBar: defaultToNull(pressureSchema),
  })
  .refine((tank) => (tank.o2Percent ?? 0) + (tank.hePercent ?? 0) <= 100, {
    error: 'gas_over_100_percent',
    path: ['hePercent'],
  });
export type Tank = z.output<typeof tankSchema>;

const buddySchema = z.object({
  userId: defaultToNull(idSchema),
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
});
export type Buddy = z.output<typeof buddySchema>;

/** Everything that a diver records of one dive, in metric. Null means not recorded. */
export const diveFieldsSchema = z.object({
  /** Wall date and time at the dive site. */
  date: dateSchema,
  entryTime: defaultToNull(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
  utcOffsetMin: defaultToNull(z.int().min(MIN_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN)),
  bottomMin: z.int().min(1).max(600),
  /** The exact duration from an import. `bottomMin` is its rounded value. */
  durationSec: defaultToNull(z.number().min(0).max(86_400)),
  maxDepthM: z.number().min(0).max(330),
  avgDepthM: defaultToNull(z.number().min(0).max(330)),
  waterTempC: defaultToNull(z.number().min(-2).max(40)),
  visibilityM: defaultToNull(z.number().min(0).max(200)),
  siteId: defaultToNull(idSchema),
  lat: defaultToNull(latitudeSchema),
  lng: defaultToNull(longitudeSchema),
  /** A free name, or the name that the site had when it was chosen. */
  placeName: defaultToNull(nameSchema),
  buddyUserId: defaultToNull(idSchema),
  buddyName: defaultToNull(nameSchema),
  otherBuddies: z.array(buddySchema).max(20).default([]),
  equipment: z.array(createRequiredTextSchema(MAX_NAME_LENGTH)).max(50).default([]),
  tanks: z.array(tankSchema).max(MAX_TANK_COUNT).default([]),
  weightKg: defaultToNull(z.number().min(0).max(100)),
  suit: defaultToNull(nameSchema),
  diveType: defaultToNull(z.enum(DIVE_TYPES)),
  current: defaultToNull(z.enum(CURRENTS)),
  tags: z.array(createRequiredTextSchema(60)).max(30).default([]),
  rating: defaultToNull(z.int().min(1).max(5)),
  /** Dives with the same name form one trip. */
  tripName: defaultToNull(nameSchema),
  /** The resort that ran the dive. */
  resortId: defaultToNull(idSchema),
  resortName: defaultToNull(nameSchema),
  notes: createTextSchema(MAX_NOTES_LENGTH).default(''),
  /** Uploaded photos. The server replaces each entry with its own record of the key. */
  media: z.array(mediaRefSchema).max(MAX_DIVE_PHOTOS).default([]),
  /** The number in the imported file, kept as a reference. */
  importedNo: defaultToNull(z.int().min(0).max(999_999)),
  computerModel: defaultToNull(nameSchema),
  /** Orders dives that have the same date and entry time. */
  sequenceNo: z.int().min(0).default(0),
});
export type DiveFields = z.output<typeof diveFieldsSchema>;
export type DiveFieldsInput = z.input<typeof diveFieldsSchema>;

/** Without a known offset, the date is judged where it is latest on Earth. */
export function isFutureDive(dive: Pick<DiveFields, 'date' | 'utcOffsetMin'>, now: Date): boolean {
  return isFutureDate(dive.date, now, dive.utcOffsetMin);
}

/** Validates a dive against the field limits and the rules that span fields or depend on `now`. */
export function validateDive(input: unknown, now: Date): z.ZodSafeParseResult<DiveFields> {
  const result = diveFieldsSchema.safeParse(input);
  if (!result.success) return result;
  const dive = result.data;
  const issues: z.core.$ZodIssue[] = [];
  if (isFutureDive(dive, now)) {
    issues.push({ code: 'custom', message: 'date_in_future', path: ['date'] });
  }
  if ((dive.lat === null) !== (dive.lng === null)) {
    issues.push({ code: 'custom', message: 'required', path: [dive.lat === null ? 'lat' : 'lng'] });
  }
  if (issues.length === 0) return result;
  return { success: false, error: new z.ZodRealError(issues) as z.ZodError<DiveFields> };
}
