import type { Booking, BookingEvent } from '@sumbi/core/bookings/booking';
import { formatPassCode, hasPass } from '@sumbi/core/bookings/pass';
import { BOOKING_REASON_LABELS } from '@sumbi/core/bookings/reasonLabels';
import type { Locale } from '@sumbi/core/contract/fields';
import { getPlaceName } from '@sumbi/core/places/placeName';
import type { Settings } from '../../lib/settings';
import { composeMail } from '../mail/composeMail';
import type { Mail } from '../mail/mailQueue';
import { BOOKING_TEXTS, type BookingNotificationKind } from './bookingTexts';

export type EventFacts = Partial<Pick<BookingEvent, 'reason' | 'note' | 'stay'>>;

interface BookingMailOptions {
  kind: BookingNotificationKind;
  booking: Booking;
  facts: EventFacts;
  recipient: { email: string; emailConfirmedAt: string | null; locale: Locale };
}

const dateFormats: Partial<Record<Locale, Intl.DateTimeFormat>> = {};

function formatDate(date: string, locale: Locale): string {
  dateFormats[locale] ??= new Intl.DateTimeFormat(locale, { dateStyle: 'full', timeZone: 'UTC' });
  return dateFormats[locale].format(new Date(date));
}

export function buildBookingUrl(settings: Settings, bookingId: string): string {
  return `${settings.PUBLIC_URL}/bookings/${bookingId}`;
}

/** Describes the booking in "Label: value" lines, omitting those that have no value. */
export function describeBooking(booking: Booking, locale: Locale, facts: EventFacts): string {
  const { labels } = BOOKING_TEXTS[locale];
  const { startDate, endDate, divers } = facts.stay ?? booking;
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  const lines = [
    [labels.guest, booking.guest?.displayName],
    [labels.dates, dates.map((date) => formatDate(date, locale)).join(' – ')],
    [labels.divers, divers],
    [labels.course, booking.course?.name],
    [labels.code, hasPass(booking) && formatPassCode(booking.code)],
    [labels.reason, facts.reason && BOOKING_REASON_LABELS[locale][facts.reason]],
    [labels.note, facts.note],
  ];
  return lines
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

export function buildBookingMail(
  settings: Settings,
  { kind, booking, facts, recipient }: BookingMailOptions,
): Mail {
  const { email, emailConfirmedAt, locale } = recipient;
  const texts = BOOKING_TEXTS[locale];
  const subject = `${texts.subjects[kind]} · ${getPlaceName(booking.resort, locale)}`;
  // An unconfirmed address may be a stranger's, so it gets no names, dates or pass code.
  const details = emailConfirmedAt ? [[describeBooking(booking, locale, facts)]] : [];
  const link = [texts.openBooking, buildBookingUrl(settings, booking.id)];
  return composeMail(email, subject, [[subject], ...details, link]);
}
