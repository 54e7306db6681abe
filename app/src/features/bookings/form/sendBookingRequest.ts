import type { Booking, BookingInput } from '@sumbi/core/bookings/booking';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { isLiveBooking } from '@sumbi/core/bookings/stateMachine';
import { callApi } from '../../../services/api/api';
import { createAccountValue } from '../../../services/storage/storedValue';

interface UnansweredRequest {
  id: string;
  fingerprint: string;
}

/** Identifies what was requested, without the guest's personal details. */
export function getRequestFingerprint(request: Booking | BookingInput): string {
  const { resortId, startDate, endDate, divers, courseId } = request;
  return [resortId, startDate, endDate, divers, courseId].join();
}

/**
 * Creates the booking. The id is stored until the server answers, so that the same request after a
 * lost response and a restart reuses it instead of creating a second booking.
 */
export async function sendBookingRequest(
  userId: string,
  input: BookingInput & { id: string },
): Promise<Booking> {
  const storedRequest = createAccountValue<UnansweredRequest>(userId, 'unansweredBookingRequest');
  const fingerprint = getRequestFingerprint(input);
  const earlierRequest = await storedRequest.read();
  const id = earlierRequest?.fingerprint === fingerprint ? earlierRequest.id : input.id;

  await storedRequest.write({ id, fingerprint });
  const booking = await callApi(bookingEndpoints.createBooking, { body: { ...input, id } });
  await storedRequest.remove();

  const earlierBookingHasEnded = id !== input.id && !isLiveBooking(booking);
  return earlierBookingHasEnded ? sendBookingRequest(userId, input) : booking;
}
