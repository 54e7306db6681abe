import type { Booking } from '@sumbi/core/bookings/booking';
import { normalizeSearchText } from '@sumbi/core/text/normalize';

function getSortKey({ guest, walkInName, id }: Booking): string {
  return `${normalizeSearchText(guest?.displayName ?? walkInName ?? '')} ${id}`;
}

/** Compares code units, because `localeCompare` is slow on Hermes. */
export function sortByGuestName(bookings: Booking[]): Booking[] {
  return bookings
    .map((booking) => ({ booking, key: getSortKey(booking) }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ booking }) => booking);
}
