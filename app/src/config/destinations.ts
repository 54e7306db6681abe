import type { IconName } from '../components/Icon';

/** The icon of each menu destination. Its key is also its key in `routes` and in `common:menu`. */
export const DESTINATION_ICONS = {
  feed: 'home-variant-outline',
  reels: 'play-box-outline',
  map: 'map-marker-outline',
  log: 'notebook-outline',
  guides: 'book-open-page-variant-outline',
  marineLife: 'jellyfish-outline',
  bookings: 'calendar-check-outline',
  messages: 'message-outline',
  profile: 'account-outline',
  saved: 'bookmark-outline',
  stamps: 'seal-variant',
  training: 'card-account-details-outline',
  membership: 'hand-heart-outline',
  moderation: 'shield-check-outline',
  settings: 'cog-outline',
} satisfies Record<string, IconName>;

export type Destination = keyof typeof DESTINATION_ICONS;
