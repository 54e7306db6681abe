import type { Booking, BookingEvent } from '@sumbi/core/bookings/booking';
import type { Locale } from '@sumbi/core/contract/fields';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { enqueueMail } from '../mail/mailQueue';
import { createNotification } from '../notifications/createNotification';
import { buildPublication } from '../realtime/publishEvent';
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
  undo_no_show: 'booking_confirmed',
  check_in: 'booking_checked_in',
  undo_check_in: 'booking_check_in_undone',
  complete: 'booking_completed',
  request_change: 'booking_change_requested',
  withdraw_change: 'booking_change_withdrawn',
  accept_change: 'booking_change_accepted',
  decline_change: 'booking_change_declined',
};

interface Participant {
  id: string;
  email: string | null;
  emailConfirmedAt: string | null;
  locale: Locale;
}

/** Lists the guest and the operators, without those who await deletion. */
function listParticipants(db: Database, { userId, resortId }: Booking): Promise<Participant[]> {
  const operatorIds = sql`array(SELECT user_id FROM resort_operators WHERE resort_id = ${resortId})`;
  return db
    .selectFrom('users')
    .select(['id', 'email', 'emailConfirmedAt', 'locale'])
    .where(sql<boolean>`id = ANY(${operatorIds} || ${userId}::uuid)`)
    .where('deletedRequestedAt', 'is', null)
    .execute();
}

function buildUpdatePublication(
  { id, resortId }: Booking,
  participants: Participant[],
): RawBuilder<unknown> {
  const userIds = participants.map((participant) => participant.id);
  return buildPublication(userIds, { type: 'booking.updated', bookingId: id, resortId });
}

/** Sends `booking.updated` to the guest and the operators. */
export async function publishBookingUpdate(db: Database, booking: Booking): Promise<void> {
  const participants = await listParticipants(db, booking);
  await sql`SELECT ${buildUpdatePublication(booking, participants)}`.execute(db);
}

async function notifyParticipant(
  { transaction, settings, viewerId }: BookingWrite,
  booking: Booking,
  event: NewEvent,
  { id, email, ...recipient }: Participant,
): Promise<void> {
  const kind = NOTIFICATION_KINDS[event.action];
  await createNotification(transaction, {
    kind,
    userId: id,
    actorId: event.role === 'guest' && booking.guest ? viewerId : null,
    refId: booking.id,
    subjectName: getPlaceName(booking.resort, recipient.locale),
  });
  if (!email) return;
  const mailOptions = { kind, booking, facts: event, recipient: { ...recipient, email } };
  await enqueueMail(transaction, buildBookingMail(settings, mailOptions));
}

/** Appends `event` to the history of the changed `booking`, and tells the side that did not act. */
export async function recordEvent(
  write: BookingWrite,
  booking: Booking,
  event: NewEvent,
): Promise<void> {
  const { transaction, viewerId, now } = write;
  const participants = await listParticipants(transaction, booking);
  await transaction
    .insertInto('bookingEvents')
    .values({
      ...event,
      stay: event.stay && JSON.stringify(event.stay),
      bookingId: booking.id,
      actorId: viewerId,
      createdAt: now,
    })
    .returning(buildUpdatePublication(booking, participants).as('publication'))
    .execute();
  const recipients = participants.filter(
    ({ id }) => id !== viewerId && (event.role === 'guest' || id === booking.userId),
  );
  for (const recipient of recipients) await notifyParticipant(write, booking, event, recipient);
}
