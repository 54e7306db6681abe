import type { NotificationCategory } from '../accounts/user';

/** The toggle that mutes each kind. A kind with `null` is always delivered. */
export const NOTIFICATION_KIND_CATEGORIES = {
  // refId is the post id.
  like: 'likes',
  comment: 'comments',
  reply: 'comments',
  mention: 'comments',
  post_under_review: null,
  post_hidden: null,
  post_restored: null,
  comment_under_review: null,
  comment_hidden: null,
  comment_restored: null,
  // refId is the follower's id.
  follow: 'follows',
  // refId is the recipient's id.
  member_hidden: null,
  member_restored: null,
  // refId is the thread id.
  message: 'messages',
  message_hidden: null,
  message_restored: null,
  // refId is the dive offer id.
  dive_offer: 'dives',
  // refId is the booking id.
  booking_requested: 'bookings',
  booking_confirmed: 'bookings',
  booking_declined: 'bookings',
  booking_cancelled: 'bookings',
  booking_checked_in: 'bookings',
  booking_check_in_undone: 'bookings',
  booking_completed: 'bookings',
  booking_change_requested: 'bookings',
  booking_change_withdrawn: 'bookings',
  booking_change_accepted: 'bookings',
  booking_change_declined: 'bookings',
  // refId is the enrollment id or the license id.
  enrollment_updated: 'bookings',
  license_verified: 'bookings',
  // refId is the site id.
  site_proposal_approved: null,
  site_proposal_rejected: null,
  // refId is the resort id, or the application id for a rejection.
  resort_application_approved: null,
  resort_application_rejected: null,
  resort_staff_added: null,
} as const satisfies Record<string, NotificationCategory | null>;

export type NotificationKind = keyof typeof NOTIFICATION_KIND_CATEGORIES;

export const NOTIFICATION_KINDS = Object.keys(NOTIFICATION_KIND_CATEGORIES) as NotificationKind[];
