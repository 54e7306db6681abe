export const BOOKING_STATES = [
  'requested',
  'confirmed',
  'checked_in',
  'completed',
  'cancelled',
  'declined',
] as const;
export type BookingState = (typeof BOOKING_STATES)[number];

/** The states in which a booking can still change and the resort sees what the guest shares. */
export const LIVE_STATES: readonly BookingState[] = ['requested', 'confirmed', 'checked_in'];

/** The states that count against the daily capacity. A request holds no capacity. */
export const OCCUPYING_STATES: readonly BookingState[] = ['confirmed', 'checked_in', 'completed'];

/** `guest` is the member who booked, and `system` is the scheduled job. */
export const BOOKING_ROLES = ['guest', 'operator', 'system'] as const;
export type BookingRole = (typeof BOOKING_ROLES)[number];

export const BOOKING_ACTIONS = [
  'confirm',
  'decline',
  'cancel',
  'cancel_for_weather',
  'check_in',
  'undo_check_in',
  'no_show',
  'undo_no_show',
  'request_change',
  'withdraw_change',
  'accept_change',
  'decline_change',
  'expire',
  'complete',
] as const;
export type BookingAction = (typeof BOOKING_ACTIONS)[number];

export type BookingRefusal =
  | 'forbidden'
  | 'booking_state_changed'
  | 'booking_expired'
  | 'booking_ended'
  | 'booking_not_started'
  | 'booking_not_due'
  | 'cancel_too_late'
  | 'undo_too_late'
  | 'change_not_pending';

/** Everything that the state machine reads. Dates are YYYY-MM-DD in the resort's time zone. */
export interface BookingStatus {
  state: BookingState;
  startDate: string;
  endDate: string;
  checkedInOn: string | null;
  pendingChange: object | null;
  reason: string | null;
  today: string;
}

type Guard = (booking: BookingStatus) => BookingRefusal | null;

interface Transition {
  action: BookingAction;
  role: BookingRole;
  from: BookingState[];
  /** Absent when the action keeps the state. */
  to?: BookingState;
  guards: Guard[];
}

export type BookingDecision =
  | { isAllowed: true; role: BookingRole; nextState: BookingState }
  | { isAllowed: false; refusal: BookingRefusal };

/** An overdue booking belongs to the scheduled job, even when that job has not run yet. */
const requireNotOverdue: Guard = ({ state, startDate, endDate, today }) => {
  if (state === 'requested') return today > startDate ? 'booking_expired' : null;
  return today > endDate ? 'booking_ended' : null;
};
const requireOverdue: Guard = (booking) => (requireNotOverdue(booking) ? null : 'booking_not_due');
const requireStarted: Guard = ({ startDate, today }) =>
  today < startDate ? 'booking_not_started' : null;
const requireNotStarted: Guard = ({ startDate, today }) =>
  today >= startDate ? 'cancel_too_late' : null;
const requireCheckInToday: Guard = ({ checkedInOn, today }) =>
  checkedInOn === today ? null : 'undo_too_late';
const requireNoShow: Guard = ({ reason }) =>
  reason === 'no_show' ? null : 'booking_state_changed';
const requirePendingChange: Guard = ({ pendingChange }) =>
  pendingChange ? null : 'change_not_pending';

const BEFORE_ARRIVAL: BookingState[] = ['requested', 'confirmed'];
const DURING_STAY = [requireStarted, requireNotOverdue];
const WITH_PENDING_CHANGE = [requirePendingChange, requireNotOverdue];

// prettier-ignore
const TRANSITIONS: Transition[] = [
  { role: 'guest', action: 'cancel', from: BEFORE_ARRIVAL, to: 'cancelled', guards: [requireNotStarted] },
  { role: 'guest', action: 'request_change', from: BEFORE_ARRIVAL, guards: [requireNotOverdue] },
  { role: 'guest', action: 'withdraw_change', from: BEFORE_ARRIVAL, guards: WITH_PENDING_CHANGE },
  { role: 'operator', action: 'confirm', from: ['requested'], to: 'confirmed', guards: [requireNotOverdue] },
  { role: 'operator', action: 'decline', from: ['requested'], to: 'declined', guards: [requireNotOverdue] },
  { role: 'operator', action: 'cancel', from: ['confirmed'], to: 'cancelled', guards: [requireNotOverdue] },
  { role: 'operator', action: 'cancel_for_weather', from: ['confirmed'], to: 'cancelled', guards: [requireNotOverdue] },
  { role: 'operator', action: 'cancel_for_weather', from: ['checked_in'], to: 'cancelled', guards: [requireCheckInToday] },
  { role: 'operator', action: 'check_in', from: ['confirmed'], to: 'checked_in', guards: DURING_STAY },
  { role: 'operator', action: 'no_show', from: ['confirmed'], to: 'cancelled', guards: DURING_STAY },
  { role: 'operator', action: 'undo_no_show', from: ['cancelled'], to: 'confirmed', guards: [requireNoShow, requireNotOverdue] },
  { role: 'operator', action: 'undo_check_in', from: ['checked_in'], to: 'confirmed', guards: [requireCheckInToday] },
  { role: 'operator', action: 'accept_change', from: BEFORE_ARRIVAL, guards: WITH_PENDING_CHANGE },
  { role: 'operator', action: 'decline_change', from: BEFORE_ARRIVAL, guards: WITH_PENDING_CHANGE },
  { role: 'system', action: 'expire', from: ['requested'], to: 'declined', guards: [requireOverdue] },
  { role: 'system', action: 'complete', from: ['confirmed', 'checked_in'], to: 'completed', guards: [requireOverdue] },
];

function evaluateTransition(transition: Transition, booking: BookingStatus): BookingDecision {
  if (!transition.from.includes(booking.state)) {
    return { isAllowed: false, refusal: 'booking_state_changed' };
  }
  for (const guard of transition.guards) {
    const refusal = guard(booking);
    if (refusal) return { isAllowed: false, refusal };
  }
  return { isAllowed: true, role: transition.role, nextState: transition.to ?? booking.state };
}

/** Decides `action` for an actor with `roles`. An operator who booked their own resort has two. */
export function decideAction(
  booking: BookingStatus,
  action: BookingAction,
  roles: readonly BookingRole[],
): BookingDecision {
  const decisions = TRANSITIONS.filter(
    (transition) => transition.action === action && roles.includes(transition.role),
  ).map((transition) => evaluateTransition(transition, booking));
  const allowedDecision = decisions.find((decision) => decision.isAllowed);
  return allowedDecision ?? decisions[0] ?? { isAllowed: false, refusal: 'forbidden' };
}

export function canPerformAction(
  booking: BookingStatus & { viewerRoles: readonly BookingRole[] },
  action: BookingAction,
): boolean {
  return decideAction(booking, action, booking.viewerRoles).isAllowed;
}

export function isLiveBooking({ state }: { state: BookingState }): boolean {
  return LIVE_STATES.includes(state);
}

/** Returns the action with which an operator can end `booking` early, if there is one. */
export function findCancellingAction(booking: BookingStatus): 'cancel' | 'decline' | undefined {
  return (['cancel', 'decline'] as const).find(
    (action) => decideAction(booking, action, ['operator']).isAllowed,
  );
}

/** Unlike `findCancellingAction`, this also ends a booking that was checked in today. */
export function findWeatherAction(
  booking: BookingStatus,
): 'cancel_for_weather' | 'decline' | undefined {
  return (['cancel_for_weather', 'decline'] as const).find(
    (action) => decideAction(booking, action, ['operator']).isAllowed,
  );
}

/** Returns the action that the scheduled job must apply to `booking`, if one is due. */
export function findDueAction(booking: BookingStatus): 'expire' | 'complete' | undefined {
  return (['expire', 'complete'] as const).find(
    (action) => decideAction(booking, action, ['system']).isAllowed,
  );
}
