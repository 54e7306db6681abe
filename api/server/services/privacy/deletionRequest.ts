import { LIVE_STATES } from '@sumbi/core/bookings/stateMachine';
import { ApiError } from '@sumbi/core/contract/errors';
import type { SoleOperatedResort } from '@sumbi/core/privacy/deletion';
import { sql } from 'kysely';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { deleteUserChallenges } from '../accounts/mailChallenges';
import { endSessions } from '../accounts/sessions';
import { lockActiveUser } from '../accounts/users';
import { cancelFutureBookings, cancelResortBookings } from '../bookings/accountRemoval';
import { runBookingWrite } from '../bookings/bookingWrite';
import { listOperatorIds } from '../resorts/operators';

export async function listSoleOperatedResorts(
  db: Database,
  userId: string,
): Promise<SoleOperatedResort[]> {
  const operatedResorts = await db
    .selectFrom('resorts')
    .innerJoin('resortOperators', 'resortOperators.resortId', 'resorts.id')
    .select(['id', 'name', 'names'])
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
  const soleOperatedResorts = [];
  for (const resort of operatedResorts) {
    if ((await listOperatorIds(db, resort.id)).length === 1) soleOperatedResorts.push(resort);
  }
  return soleOperatedResorts;
}

/**
 * Locks the resorts that the member operates or has booked, in one order. Of two operators who
 * leave at the same time, the second then finds that they are the only one.
 */
async function lockAffectedResorts(transaction: Database, userId: string): Promise<void> {
  await sql`
    SELECT FROM resorts WHERE id IN (
      SELECT resort_id FROM resort_operators WHERE user_id = ${userId}
      UNION SELECT resort_id FROM bookings WHERE user_id = ${userId} AND state = ANY(${LIVE_STATES}))
    ORDER BY id FOR NO KEY UPDATE`.execute(transaction);
}

export function requestDeletion(
  context: ServerContext,
  userId: string,
  { leavesResorts }: { leavesResorts: boolean },
): Promise<{ deletedRequestedAt: string }> {
  return runBookingWrite(context, userId, async (write) => {
    const { transaction, now } = write;
    await lockActiveUser(transaction, userId);
    await lockAffectedResorts(transaction, userId);
    const soleOperatedResorts = await listSoleOperatedResorts(transaction, userId);
    if (soleOperatedResorts.length > 0 && !leavesResorts) throw new ApiError('handover_required');
    for (const resort of soleOperatedResorts) await cancelResortBookings(write, resort.id);
    await cancelFutureBookings(write, userId);
    // Opening an older mail must not cancel the request.
    await deleteUserChallenges(transaction, userId);
    await transaction
      .updateTable('users')
      .set({ deletedRequestedAt: now })
      .where('id', '=', userId)
      .execute();
    await endSessions(transaction, userId);
    return { deletedRequestedAt: now.toISOString() };
  });
}
