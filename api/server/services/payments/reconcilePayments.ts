import { DAY_MS } from '@sumbi/core/time/calendar';
import type { ServerContext } from '../../lib/context';
import { applyOrderState } from './payments';

// Covers the refund and chargeback periods of the stores.
const RECONCILIATION_WINDOW_MS = 180 * DAY_MS;

async function reconcilePayment(
  { db, clock, receiptVerifier }: ServerContext,
  paymentId: string,
): Promise<void> {
  const { receipt } = await db
    .selectFrom('payments')
    .select('receipt')
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  const order = receipt && (await receiptVerifier?.verifyReceipt(receipt));
  if (!order) return;
  await db.transaction().execute((transaction) => applyOrderState(transaction, order, clock.now()));
}

/** Asks the store again about recent payments in `state`, to learn of settlements and refunds. */
export async function reconcilePayments(
  context: ServerContext,
  state: 'pending' | 'paid',
): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - RECONCILIATION_WINDOW_MS);
  const payments = await context.db
    .selectFrom('payments')
    .select('id')
    .where('state', '=', state)
    .where('createdAt', '>', cutoff.toISOString())
    .execute();
  for (const { id } of payments) {
    await reconcilePayment(context, id).catch((error: unknown) =>
      context.logger.warn({ err: error, paymentId: id }, 'payment reconciliation failed'),
    );
  }
}
