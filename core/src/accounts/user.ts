import { z } from 'zod';
import { idSchema, localeSchema, timestampSchema } from '../contract/fields';
import { unitSystemSchema } from '../dives/units';
import { menuOrderSchema } from './menu';

export const CERT_LEVELS = [
  'none',
  'open_water',
  'advanced',
  'rescue',
  'divemaster',
  'instructor',
] as const;
export const certLevelSchema = z.enum(CERT_LEVELS);
export type CertLevel = z.infer<typeof certLevelSchema>;

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEMES)[number];

const roleSchema = z.enum(['moderator', 'operator']);
export type Role = z.infer<typeof roleSchema>;

const membershipSchema = z.enum(['none', 'active', 'lapsed']);
export type Membership = z.infer<typeof membershipSchema>;

export const NOTIFICATION_CATEGORIES = [
  'likes',
  'comments',
  'follows',
  'messages',
  'bookings',
  'dives',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const MAX_EARLIER_DIVE_COUNT = 99_999;

/** Settings that apply on the device at once and follow the account. */
export const preferencesSchema = z.object({
  locale: localeSchema,
  theme: z.enum(THEMES),
  units: unitSystemSchema,
  menuOrder: menuOrderSchema,
  mutedNotifications: z.array(z.enum(NOTIFICATION_CATEGORIES)).max(NOTIFICATION_CATEGORIES.length),
  /** Dives made before the first logged one. It offsets every `diveNo`. */
  earlierDiveCount: z.int().min(0).max(MAX_EARLIER_DIVE_COUNT),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** What anyone may see of a member beside their content. */
export const memberSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarKey: z.string().nullable(),
  membership: membershipSchema,
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

/** The signed-in member's own record. */
export const userSchema = memberSummarySchema.extend({
  ...preferencesSchema.shape,
  /** Null after another account took the unconfirmed address. */
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  /** False for an account that was created by a magic link. */
  hasPassword: z.boolean(),
  /** False until Profile setup replaces the generated handle. */
  profileComplete: z.boolean(),
  bio: z.string(),
  certLevel: certLevelSchema,
  roles: z.array(roleSchema),
  operatedResortIds: z.array(idSchema),
  membershipUntil: timestampSchema.nullable(),
  deletedRequestedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const signInResultSchema = sessionSchema.extend({
  /** Present when this sign-in cancelled a deletion request. */
  deletionCancelled: z.literal(true).optional(),
});
export type SignInResult = z.infer<typeof signInResultSchema>;
