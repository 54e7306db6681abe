import type { BookingState } from '@sumbi/core/bookings/stateMachine';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { DAY_MS, SECOND_MS } from '@sumbi/core/time/calendar';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { ServerContext } from '../../lib/context';
import { buildBookingUrl, describeBooking } from './bookingMail';
import { getBooking } from './bookingRows';
import { BOOKING_TEXTS } from './bookingTexts';

const EVENT_STATUSES: Record<BookingState, ICalEventStatus> = {
  requested: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  checked_in: ICalEventStatus.CONFIRMED,
  completed: ICalEventStatus.CONFIRMED,
  cancelled: ICalEventStatus.CANCELLED,
  declined: ICalEventStatus.CANCELLED,
};

export async function buildCalendarFile(
  { db, clock, settings }: ServerContext,
  viewerId: string,
  id: string,
): Promise<{ name: string; mimeType: string; content: string }> {
  const [booking, { locale }] = await Promise.all([
    getBooking(db, id, { viewerId, now: clock.now() }),
    db.selectFrom('users').select('locale').where('id', '=', viewerId).executeTakeFirstOrThrow(),
  ]);
  const { resort, createdAt, updatedAt } = booking;
  const resortName = getPlaceName(resort, locale);
  const calendar = new ICalCalendar({ prodId: { company: 'Sumbi', product: 'Bookings' } });
  calendar.createEvent({
    id,
    // A calendar replaces an imported event only with one that has a higher sequence number.
    sequence: Math.ceil((Date.parse(updatedAt) - Date.parse(createdAt)) / SECOND_MS),
    stamp: new Date(updatedAt),
    allDay: true,
    start: new Date(booking.startDate),
    // The end of an all-day event is exclusive.
    end: new Date(Date.parse(booking.endDate) + DAY_MS),
    status: EVENT_STATUSES[booking.state],
    summary: BOOKING_TEXTS[locale].eventTitle(resortName),
    description: describeBooking(booking, locale, { note: booking.note }),
    location: { title: resortName, geo: { lat: resort.lat, lon: resort.lng } },
    url: buildBookingUrl(settings, id),
  });
  return {
    name: `sumbi-booking-${booking.startDate}.ics`,
    mimeType: 'text/calendar',
    content: calendar.toString(),
  };
}
