import { z } from 'zod';
import { currencySchema, idSchema, timestampSchema } from '../contract/fields';
import { PLAN_IDS } from './prices';

export const MAX_AMOUNT_MINOR = 100_000_000;

export const paymentStateSchema = z.enum(['pending', 'paid', 'failed', 'refunded']);
export type PaymentState = z.infer<typeof paymentStateSchema>;

export const purchaseSchema = z.object({
  /** Null for a donation. */
  planId: z.enum(PLAN_IDS).nullable(),
  amountMinor: z.int().min(1).max(MAX_AMOUNT_MINOR),
  currency: currencySchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const paymentSchema = purchaseSchema.extend({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(['membership', 'donation']),
  /** Null for a purchase that failed before the store created an order. */
  providerOrderId: z.string().nullable(),
  state: paymentStateSchema,
  createdAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;
