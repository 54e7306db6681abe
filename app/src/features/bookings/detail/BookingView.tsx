import type { Booking, BookingDetail } from '@sumbi/core/bookings/booking';
import { hasPass } from '@sumbi/core/bookings/pass';
import type { ReactElement } from 'react';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { QueryContent } from '../../../components/states/QueryContent';
import { useBooking, useStoredBooking } from '../bookingQueries';
import { BookingHistory } from './BookingHistory';
import { BookingMenu } from './BookingMenu';
import { BookingSummary } from './BookingSummary';
import { PassCard } from './PassCard';
import { ReviewPrompt } from './ReviewPrompt';
import { SharedDetails } from './SharedDetails';
import { StayDetails } from './StayDetails';

function BookingSections({
  booking,
  detail,
}: {
  booking: Booking;
  detail?: BookingDetail;
}): ReactElement {
  return (
    <ScrollContent>
      <BookingSummary booking={booking} />
      {booking.viewerRoles.includes('guest') && hasPass(booking) && <PassCard booking={booking} />}
      <ReviewPrompt booking={booking} />
      <StayDetails booking={booking} enrollmentId={detail?.enrollmentId ?? null} />
      {detail && <SharedDetails booking={detail} />}
      <BookingMenu booking={booking} />
      {detail && <BookingHistory booking={detail} />}
    </ScrollContent>
  );
}

/** A booking's page. Without an answer from the server it shows the copy on the device. */
export function BookingView({ id }: { id: string }): ReactElement {
  const { data: detail, error, refetch } = useBooking(id);
  const storedBooking = useStoredBooking(id);
  // The list is refreshed while this page is closed, so it can hold a pass that `detail` lacks.
  const isDetailCurrent = detail && detail.updatedAt >= (storedBooking?.updatedAt ?? '');
  return (
    <QueryContent query={{ data: isDetailCurrent ? detail : storedBooking, error, refetch }}>
      {(booking) => <BookingSections booking={booking} detail={detail} />}
    </QueryContent>
  );
}
