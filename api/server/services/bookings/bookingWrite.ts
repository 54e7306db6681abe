import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import type { Settings } from '../../lib/settings';
import { writeAsOperator, type OperatorScope } from '../resorts/resortLock';
import type { BookingViewer } from './bookingRows';

/** One atomic change of bookings: its transaction, and who makes it when. */
export interface BookingWrite extends BookingViewer {
  transaction: Database;
  settings: Settings;
}

export function runBookingWrite<Result>(
  { db, settings, clock }: ServerContext,
  viewerId: string | null,
  change: (write: BookingWrite) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .execute((transaction) => change({ transaction, settings, viewerId, now: clock.now() }));
}

/** Runs `change` for an operator of the resort, with the resort's lock held. */
export function runDeskWrite<Result>(
  { db, settings, clock }: ServerContext,
  scope: OperatorScope,
  change: (write: BookingWrite, resort: { timeZone: string }) => Promise<Result>,
): Promise<Result> {
  return writeAsOperator(db, scope, (transaction, resort) =>
    change({ transaction, settings, viewerId: scope.operatorId, now: clock.now() }, resort),
  );
}
