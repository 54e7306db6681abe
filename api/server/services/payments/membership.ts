import { deriveMembership } from '@sumbi/core/payments/membershipPeriod';
import { sql, type NotNull } from 'kysely';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { lockUser } from '../accounts/users';

/** Recomputes the member's membership from their payments. */
export async function updateMembership(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  // The lock makes the later of two concurrent purchases see the earlier one.
  await lockUser(transaction, userId);
  const purchases = await transaction
    .selectFrom('payments')
    .select(['planId', 'paidAt', sql<boolean>`state = 'refunded'`.as('isRefunded')])
    .where('userId', '=', userId)
    .where('planId', 'is not', null)
    .where('paidAt', 'is not', null)
    .orderBy('paidAt')
    .$narrowType<{ planId: NotNull; paidAt: NotNull }>()
    .execute();
  await transaction
    .updateTable('users')
    .set(deriveMembership(purchases, now))
    .where('id', '=', userId)
    .execute();
}

export async function lapseExpiredMemberships({ db, clock }: ServerContext): Promise<void> {
  await db
    .updateTable('users')
    .set({ membership: 'lapsed' })
    .where('membership', '=', 'active')
    .where('membershipUntil', '<=', clock.now().toISOString())
    .execute();
}
