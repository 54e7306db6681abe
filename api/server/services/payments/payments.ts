import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { Payment, PaymentState, Purchase } from '@sumbi/core/payments/payment';
import { isAcceptableDonation } from '@sumbi/core/payments/prices';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { fetchPage, orderByTime } from '../../lib/paging';
import type { ReceiptVerifier, VerifiedReceipt } from '../../lib/receiptVerifier';
import { updateMembership } from './membership';

// States only advance, so an outdated receipt cannot undo a refund.
const PRECEDING_STATES: Record<PaymentState, PaymentState[]> = {
  pending: [],
  failed: ['pending'],
  paid: ['pending', 'failed'],
  refunded: ['pending', 'paid'],
};

function requireVerifier({ receiptVerifier }: ServerContext): ReceiptVerifier {
  if (!receiptVerifier) throw new ApiError('purchases_unavailable');
  return receiptVerifier;
}

function selectPayments(
  db: Database,
  userId: string,
): SelectQueryBuilder<Schema, 'payments', Payment> {
  return db
    .selectFrom('payments')
    .select(['id', 'userId', 'kind', 'planId', 'amountMinor', 'currency'])
    .select(['providerOrderId', 'state', 'createdAt'])
    .where('userId', '=', userId)
    .$narrowType<{ userId: NotNull }>();
}

export function listPayments(
  db: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Payment>> {
  const order = orderByTime('createdAt', 'id');
  return fetchPage(selectPayments(db, userId), order, pageQuery, (row) => [row.createdAt, row.id]);
}

/** Advances the order's payment to the store's state, and updates its owner's membership. */
export async function applyOrderState(
  transaction: Database,
  { providerOrderId, state }: VerifiedReceipt,
  now: Date,
): Promise<void> {
  const payment = await transaction
    .updateTable('payments')
    .set({ state, paidAt: state === 'paid' ? now : undefined })
    .where('providerOrderId', '=', providerOrderId)
    .where(sql<boolean>`state = ANY(${PRECEDING_STATES[state]})`)
    .returning(['userId', 'planId'])
    .executeTakeFirst();
  if (payment?.userId && payment.planId) await updateMembership(transaction, payment.userId, now);
}

export async function submitReceipt(
  context: ServerContext,
  userId: string,
  receipt: string,
): Promise<Payment> {
  const order = await requireVerifier(context).verifyReceipt(receipt);
  if (!order) throw new ApiError('receipt_invalid');
  const { providerOrderId, buyerId, planId, amountMinor, currency } = order;
  if (buyerId !== null && buyerId !== userId) throw new ApiError('receipt_taken');
  if (planId === null && !isAcceptableDonation(amountMinor, currency)) {
    throw new ApiError('donation_too_small');
  }
  const now = context.clock.now();
  const values = { userId, planId, amountMinor, currency, providerOrderId, receipt };
  return context.db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('payments')
      .values({ ...values, state: 'pending', createdAt: now })
      .onConflict((conflict) => conflict.column('providerOrderId').doNothing())
      .execute();
    await applyOrderState(transaction, order, now);
    return selectPayments(transaction, userId)
      .where('providerOrderId', '=', providerOrderId)
      .executeTakeFirstOrThrow(() => new ApiError('receipt_taken'));
  });
}

export async function recordFailedPayment(
  context: ServerContext,
  userId: string,
  purchase: Purchase & { id: string },
): Promise<Payment> {
  requireVerifier(context);
  await context.db
    .insertInto('payments')
    .values({ ...purchase, userId, state: 'failed', createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return selectPayments(context.db, userId)
    .where('id', '=', purchase.id)
    .executeTakeFirstOrThrow(() => new ApiError('id_taken'));
}
