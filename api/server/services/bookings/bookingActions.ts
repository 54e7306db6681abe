import {
  getStay,
  OPERATOR_REASONS,
  type Booking,
  type BookingReason,
  type ChangeRequest,
} from '@sumbi/core/bookings/booking';
import type { ActionInput } from '@sumbi/core/bookings/endpoints';
import {
  decideAction,
  type BookingAction,
  type BookingRole,
} from '@sumbi/core/bookings/stateMachine';
import { ApiError } from '@sumbi/core/contract/errors';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { enrollMember, withdrawEnrollment } from '../training/enrollments';
import type { EventFacts } from './bookingMail';
import { lockBooking } from './bookingRows';
import { runBookingWrite, type BookingWrite } from './bookingWrite';
import { assertCapacity } from './capacity';
import { awardCheckInStamp, revokeCheckInStamp } from './checkInStamps';
import { allocatePassCode } from './passCodes';
import { recordEvent } from './recordEvent';
import { updateBooking, type BookingUpdate } from './storeBooking';

interface ActionContext extends BookingWrite {
  booking: Booking;
  role: BookingRole;
  input: ActionInput;
}

/** What an action changes besides the state, and what its history entry records. */
interface ActionEffect {
  update?: BookingUpdate;
  facts?: EventFacts;
}

type ActionHandler = (context: ActionContext) => ActionEffect | Promise<ActionEffect>;

/** `request_change` has its own input, so `requestChange` handles it. */
export type SimpleAction = Exclude<BookingAction, 'request_change'>;

async function enrollGuest({ transaction, booking }: ActionContext): Promise<void> {
  const { id, userId, courseId, resortId } = booking;
  if (userId && courseId) {
    await enrollMember(transaction, { userId, courseId, resortId, bookingId: id });
  }
}

async function confirmBooking(context: ActionContext): Promise<ActionEffect> {
  await assertCapacity(context.transaction, context.booking);
  await enrollGuest(context);
  return {};
}

/** The past days of a stay that has begun need no capacity. */
function assertRemainingCapacity(db: Database, booking: Booking): Promise<void> {
  const { startDate, today } = booking;
  return assertCapacity(db, { ...booking, startDate: startDate < today ? today : startDate });
}

async function undoNoShow(context: ActionContext): Promise<ActionEffect> {
  const { transaction, booking } = context;
  await assertRemainingCapacity(transaction, booking);
  await enrollGuest(context);
  // The cancellation released the code, so a newer booking may have it.
  const code = await allocatePassCode(transaction, booking.resortId, booking.code);
  return { update: { code, reason: null, reasonNote: '' } };
}

async function endBooking(
  { transaction, booking }: ActionContext,
  reason: BookingReason,
  note = '',
): Promise<ActionEffect> {
  if (booking.courseId) await withdrawEnrollment(transaction, booking.id);
  return { update: { reason, reasonNote: note, pendingChange: null }, facts: { reason, note } };
}

function endWithGivenReason(context: ActionContext): Promise<ActionEffect> {
  const { role, input } = context;
  const knownReason = OPERATOR_REASONS.find((reason) => reason === input.reason);
  const note = input.note ?? (knownReason ? '' : input.reason);
  return endBooking(context, role === 'guest' ? 'by_guest' : (knownReason ?? 'other'), note);
}

async function checkIn({ transaction, booking, now }: ActionContext): Promise<ActionEffect> {
  const stampId = await awardCheckInStamp(transaction, booking, now);
  return { update: { stampId, checkedInOn: booking.today, pendingChange: null } };
}

async function undoCheckIn({ transaction, booking }: ActionContext): Promise<ActionEffect> {
  await revokeCheckInStamp(transaction, booking.id);
  return { update: { stampId: null, checkedInOn: null } };
}

async function endForWeather(context: ActionContext): Promise<ActionEffect> {
  const undo = context.booking.state === 'checked_in' ? await undoCheckIn(context) : {};
  const { update, facts } = await endBooking(context, 'weather', context.input.note);
  return { update: { ...undo.update, ...update }, facts };
}

function getPendingChange({ booking: { pendingChange }, input }: ActionContext): ChangeRequest {
  const isReplaced = input.changeId !== undefined && input.changeId !== pendingChange?.id;
  if (!pendingChange || isReplaced) throw new ApiError('change_not_pending');
  return pendingChange;
}

/** A stay that has begun may keep its start date. */
async function assertChangeFits(
  db: Database,
  booking: Booking,
  change: ChangeRequest,
): Promise<void> {
  const { today } = booking;
  const startsInPast = change.startDate < today;
  if (change.endDate < today || (startsInPast && change.startDate !== booking.startDate)) {
    throw new ApiError('start_date_in_past', { fields: { startDate: 'start_date_in_past' } });
  }
  await assertRemainingCapacity(db, { ...booking, ...getStay(change) });
}

async function acceptChange(context: ActionContext): Promise<ActionEffect> {
  const change = getPendingChange(context);
  await assertChangeFits(context.transaction, context.booking, change);
  const stay = getStay(change);
  return {
    update: { ...stay, party: JSON.stringify(change.party), pendingChange: null },
    facts: { stay },
  };
}

function discardChange(context: ActionContext): ActionEffect {
  const stay = getStay(getPendingChange(context));
  return { update: { pendingChange: null }, facts: { stay, note: context.input.note } };
}

const ACTION_HANDLERS: Record<SimpleAction, ActionHandler> = {
  confirm: confirmBooking,
  decline: endWithGivenReason,
  cancel: endWithGivenReason,
  cancel_for_weather: endForWeather,
  no_show: (context) => endBooking(context, 'no_show', context.input.note),
  undo_no_show: undoNoShow,
  expire: (context) => endBooking(context, 'expired'),
  check_in: checkIn,
  undo_check_in: undoCheckIn,
  accept_change: acceptChange,
  decline_change: discardChange,
  withdraw_change: discardChange,
  complete: () => ({ update: { pendingChange: null } }),
};

async function runTransition(
  write: BookingWrite,
  booking: Booking,
  { action, input, handler }: { action: BookingAction; input: ActionInput; handler: ActionHandler },
): Promise<Booking> {
  const decision = decideAction(booking, action, booking.viewerRoles);
  if (!decision.isAllowed) throw new ApiError(decision.refusal);
  const { role, nextState } = decision;
  const { update, facts } = await handler({ ...write, booking, role, input });
  const updatedBooking = await updateBooking(write, booking.id, { ...update, state: nextState });
  await recordEvent(write, updatedBooking, { ...facts, action, role });
  return updatedBooking;
}

/** Applies `action` to a `booking` that was read under its resort's lock. */
export function applyAction(
  write: BookingWrite,
  booking: Booking,
  action: SimpleAction,
  input: ActionInput = {},
): Promise<Booking> {
  return runTransition(write, booking, { action, input, handler: ACTION_HANDLERS[action] });
}

export function performAction(
  context: ServerContext,
  viewerId: string,
  { id, action, input }: { id: string; action: SimpleAction; input: ActionInput },
): Promise<Booking> {
  return runBookingWrite(context, viewerId, async (write) =>
    applyAction(write, await lockBooking(write.transaction, id, write), action, input),
  );
}

export function requestChange(
  context: ServerContext,
  viewerId: string,
  { id, change }: { id: string; change: ChangeRequest },
): Promise<Booking> {
  const storeChange: ActionHandler = async ({ transaction, booking }) => {
    await assertChangeFits(transaction, booking, change);
    return {
      update: { pendingChange: JSON.stringify(change) },
      facts: { stay: getStay(change), note: change.note },
    };
  };
  return runBookingWrite(context, viewerId, async (write) => {
    const booking = await lockBooking(write.transaction, id, write);
    const isRepeat =
      booking.viewerRoles.includes('guest') && booking.pendingChange?.id === change.id;
    if (isRepeat) return booking;
    return runTransition(write, booking, {
      action: 'request_change',
      input: {},
      handler: storeChange,
    });
  });
}
