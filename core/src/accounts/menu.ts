import { z } from 'zod';
import { hasNoDuplicates } from '../contract/fields';

export const MENU_FEATURES = [
  'feed',
  'reels',
  'map',
  'log',
  'guides',
  'marineLife',
  'bookings',
  'messages',
] as const;
export type MenuFeature = (typeof MENU_FEATURES)[number];

export const MIN_MENU_FEATURES = 4;
export const MAX_MENU_FEATURES = 5;
export const DEFAULT_MENU_ORDER: MenuFeature[] = ['feed', 'map', 'log', 'guides'];

/** Profile is not listed: it always follows these features. */
export const menuOrderSchema = z
  .array(z.enum(MENU_FEATURES))
  .min(MIN_MENU_FEATURES)
  .max(MAX_MENU_FEATURES)
  .refine(hasNoDuplicates, 'duplicate_item');
