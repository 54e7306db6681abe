import type { ErrorCatalog } from '../contract/errorCatalog';

export const postErrors = {
  own_resort_review: { status: 403, message: 'An operator cannot review their own resort.' },
  post_under_review: { status: 409, message: 'A hidden post cannot be edited or commented on.' },
  post_place_unavailable: { status: 422, message: 'siteId or resortId names no known place.' },
} satisfies ErrorCatalog;
