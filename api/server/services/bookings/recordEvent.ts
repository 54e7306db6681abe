import type { Booking, BookingEvent } from '@sumbi/core/bookings/booking';
import { getPlaceName } from '@sumbi/core/places/placeName';
import type { Database } from '../../lib/database';
import { enqueueMail } from '../mail/mailQueue';
import { createNotification } from '../notifications/createNotification';
import { publishEvent } from '../realtime/publishEvent';
import { listOperatorIds } from '../resorts/operators';
import { buildBookingMail, type EventFacts } from './bookingMail';
import type { BookingNotificationKind } from './bookingTexts';
import type { BookingWrite } from './bookingWrite';

type NewEvent = Pick<BookingEvent, 'action' | 'role'> & EventFacts;

const NOTIFICATION_KINDS: Record<BookingEvent['action'], BookingNotificationKind> = {
  request: 'booking_requested',
  walk_in: 'booking_checked_in',
  confirm: 'booking_confirmed',
  decline: 'booking_declined',
  expire: 'booking_declined',
  cancel: 'booking_cancelled',
  cancel_for_weather: 'booking_cancelled',
  no_show: 'booking_cancelled',
  check_in: 'booking_checked_in',
  undo_check_in: 'booking_check_in_undone',
  complete: 'booking_completed',
  request_change: 'booking_change_requested',
  withdraw_change: 'booking_change_withdrawn',
  accept_change: 'booking_change_accepted',
  decline_change: 'booking_change_declined',
};

/** Sends `booking.updated` to the guest and the operators, and returns their ids. */
export async function publishBookingUpdate(
  db: Database,
  { id, userId, resortId }: Booking,
): Promise<{ guestIds: string[]; operatorIds: string[] }> {
  const guestIds = userId ? [userId] : [];
  const operatorIds = await listOperatorIds(db, resortId);
  await publishEvent(db, [...guestIds, ...operatorIds], {
    type: 'booking.updated',
    bookingId: id,
    resortId,
  });
  return { guestIds, operatorIds };
}

async function notifyMembers(
  { transaction, settings, viewerId }: BookingWrite,
  booking: Booking,
  event: NewEvent,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const kind = NOTIFICATION_KINDS[event.action];
  const recipients = await transaction
    .selectFrom('users')
    .select(['id', 'email', 'emailConfirmedAt', 'locale'])
    .where('id', 'in', userIds)
    .where('deletedRequestedAt', 'is', null)
    .execute();
  for (const { id, email, ...recipient } of recipients) {
    await createNotification(transaction, {
      kind,
      userId: id,
      actorId: event.role === 'guest' && booking.guest ? viewerId : null,
      refId: booking.id,
      subjectName: getPlaceName(booking.resort, recipient.locale),
    });
    if (!email) continue;
    const mailOptions = { kind, booking, facts: event, recipient: { ...recipient, email } };
    await enqueueMail(transaction, buildBookingMail(settings, mailOptions));
  }
}

/** Appends `event` to the history of the changed `booking`, and tells the side that did not act. */
export async function recordEvent(
  write: BookingWrite,
  booking: Booking,
  event: NewEvent,
): Promise<void> {
  const { transaction, viewerId, now } = write;
  await transaction
    .insertInto('bookingEvents')
    .values({
      ...event,
      stay: event.stay && JSON.stringify(event.stay),
      bookingId: booking.id,
      actorId: viewerId,
      createdAt: now,
    })
    .execute();
  const { guestIds, operatorIds } = await publishBookingUpdate(transaction, booking);
  const otherSideIds = event.role === 'guest' ? operatorIds : guestIds;
  const recipientIds = otherSideIds.filter((id) => id !== viewerId);
  await notifyMembers(write, booking, event, recipientIds);
}
