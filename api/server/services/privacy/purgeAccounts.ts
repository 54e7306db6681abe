import { DELETION_GRACE_DAYS } from '@sumbi/core/privacy/deletion';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { retryLostRace } from '../../lib/concurrency';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { deleteUserChallenges } from '../accounts/mailChallenges';
import { anonymizeBookings } from '../bookings/accountRemoval';
import { deleteMemberMedia } from '../media/deleteMedia';
import { removeBuddyReferences } from './buddyReferences';

/**
 * Removes the account's credentials, so that no sign-in can revive a partly purged account.
 * Returns false if a sign-in has already cancelled the request.
 */
async function disableSignIn(
  transaction: Database,
  userId: string,
  cutoff: string,
): Promise<boolean> {
  await deleteUserChallenges(transaction, userId);
  const { numUpdatedRows } = await transaction
    .updateTable('users')
    .set({ email: null, passwordHash: null })
    .where('id', '=', userId)
    .where('deletedRequestedAt', '<=', cutoff)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Foreign keys cascade from `users`, and triggers correct the like and comment counts. */
async function deleteAccountRows(transaction: Database, userId: string): Promise<void> {
  await anonymizeBookings(transaction, userId);
  await transaction
    .updateTable('payments')
    .set({ receipt: null })
    .where('userId', '=', userId)
    .execute();
  await transaction
    .deleteFrom('notifications')
    .where('refId', 'in', (eb) =>
      eb.selectFrom('posts').select('posts.id').where('authorId', '=', userId),
    )
    .execute();
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}

/** Every step is safe to repeat, so the next run completes an interrupted purge. */
async function purgeAccount(context: ServerContext, userId: string, cutoff: string): Promise<void> {
  const { db } = context;
  const isStillDue = await db
    .transaction()
    .execute((transaction) => disableSignIn(transaction, userId, cutoff));
  if (!isStillDue) return;
  await deleteMemberMedia(context, userId);
  await removeBuddyReferences(context, userId);
  await db.transaction().execute((transaction) => deleteAccountRows(transaction, userId));
}

export async function purgeDueAccounts(context: ServerContext): Promise<void> {
  const cutoff = new Date(
    context.clock.now().getTime() - DELETION_GRACE_DAYS * DAY_MS,
  ).toISOString();
  const dueUsers = await context.db
    .selectFrom('users')
    .select('id')
    .where('deletedRequestedAt', '<=', cutoff)
    .execute();
  for (const { id } of dueUsers) {
    await retryLostRace(context.logger, () => purgeAccount(context, id, cutoff)).catch(
      (error: unknown) => context.logger.error({ err: error, userId: id }, 'account purge failed'),
    );
  }
}
