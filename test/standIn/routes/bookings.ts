import type { Booking, BookingInput } from '@sumbi/core/bookings/booking';
import {
  ACTION_ENDPOINTS,
  bookingEndpoints,
  type BookingFilter,
} from '@sumbi/core/bookings/endpoints';
import { decideAction, isLiveBooking, type BookingRole } from '@sumbi/core/bookings/stateMachine';
import { ApiError } from '@sumbi/core/contract/errors';
import { PASS_CODE_LENGTH } from '@sumbi/core/bookings/pass';
import type { NotificationKind } from '@sumbi/core/notifications/kinds';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import { randomUUID } from 'node:crypto';
import { handleEndpoint, takePage, type Route } from '../route';
import {
  findById,
  getById,
  getTimestamp,
  saveItem,
  type Account,
  type Store,
  type StoredBooking,
} from '../store';
import { createNotification } from './notifications';
import { awardStamp } from './stamps';

function listVisibleBookings(store: Store, { user }: Account): Booking[] {
  return store.bookings.flatMap((booking) => {
    const viewerRoles: BookingRole[] = [];
    if (booking.userId === user.id) viewerRoles.push('guest');
    if (user.operatedResortIds.includes(booking.resortId)) viewerRoles.push('operator');
    const today = getDateInZone(new Date(), booking.resort.timeZone);
    return viewerRoles.length > 0 ? { ...booking, today, viewerRoles } : [];
  });
}

function matchesFilter(booking: Booking, filter: BookingFilter = booking.state): boolean {
  if (filter === 'live') return isLiveBooking(booking);
  return booking.state === (filter === 'awaiting' ? 'requested' : filter);
}

function notifyOtherSide(
  store: Store,
  booking: StoredBooking,
  actorRole: BookingRole,
  kind: NotificationKind,
): void {
  const { id: bookingId, resortId } = booking;
  const guestId = booking.userId!;
  const { operatorIds, name } = getById(store.resorts, resortId);
  const notification = { kind, refId: bookingId, subjectName: name };
  store.publishEvent([guestId, ...operatorIds], { type: 'booking.updated', bookingId, resortId });
  if (actorRole === 'operator')
    return createNotification(store, { ...notification, userId: guestId });
  for (const userId of operatorIds)
    createNotification(store, { ...notification, userId, actorId: guestId });
}

function insertBooking(store: Store, guest: Account, input: BookingInput & { id: string }): void {
  const resort = getById(store.resorts, input.resortId);
  if (resort.operatorIds.length === 0) throw new ApiError('resort_not_bookable');
  if (input.startDate < getDateInZone(new Date(), resort.timeZone)) {
    throw new ApiError('start_date_in_past', { fields: { startDate: 'start_date_in_past' } });
  }
  const booking = saveItem(store.bookings, {
    ...input,
    resort,
    userId: guest.id,
    guest: store.getMemberSummary(guest.id),
    guestCertLevel: guest.user.certLevel,
    walkInName: null,
    course: findById(resort.courses, input.courseId) ?? null,
    state: 'requested',
    code: input.id.slice(0, PASS_CODE_LENGTH).toUpperCase(),
    reason: null,
    reasonNote: '',
    pendingChange: null,
    checkedInOn: null,
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
  });
  notifyOtherSide(store, booking, 'guest', 'booking_requested');
}

function handleAction(action: keyof typeof ACTION_ENDPOINTS, kind: NotificationKind): Route {
  return handleEndpoint(ACTION_ENDPOINTS[action], ({ store, viewer, params }) => {
    const booking = getById(listVisibleBookings(store, viewer), params.id);
    const decision = decideAction(booking, action, booking.viewerRoles);
    if (!decision.isAllowed) throw new ApiError(decision.refusal);
    const changed = { ...booking, state: decision.nextState, updatedAt: getTimestamp() };
    if (action === 'check_in') {
      changed.checkedInOn = booking.today;
      awardStamp(store, booking.userId!, 'resort_checkin', booking.resortId);
    }
    notifyOtherSide(store, saveItem(store.bookings, changed), decision.role, kind);
    return changed;
  });
}

export const bookingRoutes = [
  handleEndpoint(bookingEndpoints.listBookings, ({ store, viewer, query }) => {
    const bookings = listVisibleBookings(store, viewer)
      .filter(({ resortId, userId }) =>
        query.resortId ? resortId === query.resortId : userId === viewer.id,
      )
      .filter((booking) => matchesFilter(booking, query.state));
    return takePage(bookings, query);
  }),
  handleEndpoint(bookingEndpoints.createBooking, ({ store, viewer, body }) => {
    const id = body.id ?? randomUUID();
    if (!findById(store.bookings, id)) insertBooking(store, viewer, { ...body, id });
    return getById(listVisibleBookings(store, viewer), id);
  }),
  handleAction('confirm', 'booking_confirmed'),
  handleAction('decline', 'booking_declined'),
  handleAction('cancel', 'booking_cancelled'),
  handleAction('check_in', 'booking_checked_in'),
];
