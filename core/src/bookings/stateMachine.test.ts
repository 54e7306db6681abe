import { describe, expect, test } from 'vitest';
import {
  BOOKING_ACTIONS,
  BOOKING_ROLES,
  BOOKING_STATES,
  decideAction,
  type BookingState,
  type BookingStatus,
} from './stateMachine';

const DAYS = {
  before: '2027-03-09',
  first: '2027-03-10',
  last: '2027-03-12',
  after: '2027-03-13',
};
type DayName = keyof typeof DAYS;

/** Every allowed "state action role", with its next state and days. All others are refused. */
const EXPECTED_TRANSITIONS: Record<string, [BookingState, DayName[]]> = {
  'requested confirm operator': ['confirmed', ['before', 'first']],
  'requested decline operator': ['declined', ['before', 'first']],
  'requested cancel guest': ['cancelled', ['before']],
  'requested request_change guest': ['requested', ['before', 'first']],
  'requested withdraw_change guest': ['requested', ['before', 'first']],
  'requested accept_change operator': ['requested', ['before', 'first']],
  'requested decline_change operator': ['requested', ['before', 'first']],
  'requested expire system': ['declined', ['last', 'after']],
  'confirmed cancel guest': ['cancelled', ['before']],
  'confirmed cancel operator': ['cancelled', ['before', 'first', 'last']],
  'confirmed cancel_for_weather operator': ['cancelled', ['before', 'first', 'last']],
  'confirmed check_in operator': ['checked_in', ['first', 'last']],
  'confirmed no_show operator': ['cancelled', ['first', 'last']],
  'confirmed request_change guest': ['confirmed', ['before', 'first', 'last']],
  'confirmed withdraw_change guest': ['confirmed', ['before', 'first', 'last']],
  'confirmed accept_change operator': ['confirmed', ['before', 'first', 'last']],
  'confirmed decline_change operator': ['confirmed', ['before', 'first', 'last']],
  'confirmed complete system': ['completed', ['after']],
  'checked_in cancel_for_weather operator': ['cancelled', ['first']],
  'checked_in undo_check_in operator': ['confirmed', ['first']],
  'checked_in complete system': ['completed', ['after']],
  'cancelled undo_no_show operator': ['confirmed', ['before', 'first', 'last']],
};

function buildStatus(state: BookingState, today: string): BookingStatus {
  const checkedInOn = state === 'checked_in' ? DAYS.first : null;
  return {
    state,
    today,
    checkedInOn,
    startDate: DAYS.first,
    endDate: DAYS.last,
    pendingChange: {},
    reason: state === 'cancelled' ? 'no_show' : null,
  };
}

describe.each(BOOKING_STATES)('a %s booking', (state) => {
  const cases = BOOKING_ACTIONS.flatMap((action) =>
    BOOKING_ROLES.map((role) => ({ action, role })),
  );

  test.each(cases)('follows the table for $action by $role', ({ action, role }) => {
    const outcomes = Object.entries(DAYS).flatMap(([dayName, today]) => {
      const decision = decideAction(buildStatus(state, today), action, [role]);
      return decision.isAllowed ? [[dayName, decision.nextState]] : [];
    });

    const [nextState, dayNames = []] = EXPECTED_TRANSITIONS[`${state} ${action} ${role}`] ?? [];
    expect(outcomes).toEqual(dayNames.map((dayName) => [dayName, nextState]));
  });
});

describe('decideAction', () => {
  test.each([
    ['confirmed', 'before', 'check_in', 'operator', 'booking_not_started'],
    ['confirmed', 'after', 'check_in', 'operator', 'booking_ended'],
    ['confirmed', 'first', 'check_in', 'guest', 'forbidden'],
    ['confirmed', 'first', 'cancel', 'guest', 'cancel_too_late'],
    ['confirmed', 'before', 'confirm', 'operator', 'booking_state_changed'],
    ['requested', 'last', 'confirm', 'operator', 'booking_expired'],
    ['checked_in', 'last', 'undo_check_in', 'operator', 'undo_too_late'],
  ] as const)('refuses %s on day %s: %s by %s with %s', (state, dayName, action, role, refusal) => {
    expect(decideAction(buildStatus(state, DAYS[dayName]), action, [role])).toEqual({
      isAllowed: false,
      refusal,
    });
  });

  test('refuses to accept a change when none is pending', () => {
    const status = { ...buildStatus('confirmed', DAYS.before), pendingChange: null };

    expect(decideAction(status, 'accept_change', ['operator'])).toEqual({
      isAllowed: false,
      refusal: 'change_not_pending',
    });
  });

  test.each(['by_guest', 'weather'])('refuses undo_no_show when the reason is %s', (reason) => {
    const status = { ...buildStatus('cancelled', DAYS.first), reason };

    expect(decideAction(status, 'undo_no_show', ['operator'])).toEqual({
      isAllowed: false,
      refusal: 'booking_state_changed',
    });
  });

  test('uses the operator role when the guest role of the same member is refused', () => {
    const decision = decideAction(buildStatus('confirmed', DAYS.first), 'cancel', [
      'guest',
      'operator',
    ]);

    expect(decision).toEqual({ isAllowed: true, role: 'operator', nextState: 'cancelled' });
  });
});
