import { paymentStateSchema, purchaseSchema } from '@sumbi/core/payments/payment';
import { z } from 'zod';

const localOrderSchema = purchaseSchema.extend({
  providerOrderId: z.guid(),
  buyerId: z.guid().nullable(),
  state: paymentStateSchema,
});
export type LocalOrder = z.infer<typeof localOrderSchema>;

/** A local receipt is the order itself, unsigned. */
export function encodeLocalReceipt(order: LocalOrder): string {
  return JSON.stringify(order);
}

export function decodeLocalReceipt(receipt: string): LocalOrder | null {
  try {
    return localOrderSchema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}
