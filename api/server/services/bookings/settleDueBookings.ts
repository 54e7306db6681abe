import { findDueAction } from '@sumbi/core/bookings/stateMachine';
import { getDateAtOffset, MAX_UTC_OFFSET_MIN } from '@sumbi/core/time/calendar';
import type { ServerContext } from '../../lib/context';
import { applyAction } from './bookingActions';
import {
  convertToBooking,
  IS_LIVE,
  lockBooking,
  selectBookings,
  type BookingRow,
} from './bookingRows';
import { runBookingWrite } from './bookingWrite';

const BATCH_SIZE = 500;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

function settleBooking(context: ServerContext, id: string): Promise<void> {
  return runBookingWrite(context, null, async (write) => {
    // Another worker may have settled it since the batch was read.
    const booking = await lockBooking(write.transaction, id, write);
    const action = findDueAction(booking);
    if (action) await applyAction(write, booking, action);
  });
}

/** Expires every unanswered request and completes every ended stay, however long overdue. */
export async function settleDueBookings(context: ServerContext): Promise<void> {
  const viewer = { viewerId: null, now: context.clock.now() };
  const latestDateOnEarth = getDateAtOffset(viewer.now, MAX_UTC_OFFSET_MIN);
  let lastId: string | undefined = LOWEST_ID;
  while (lastId) {
    const rows: BookingRow[] = await selectBookings(context.db, null)
      .where(IS_LIVE)
      .where('startDate', '<', latestDateOnEarth)
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    for (const row of rows) {
      if (findDueAction(convertToBooking(row, viewer))) await settleBooking(context, row.id);
    }
    lastId = rows.at(-1)?.id;
  }
}
