import { paymentEndpoints } from '@sumbi/core/payments/endpoints';
import type { Payment } from '@sumbi/core/payments/payment';
import { PLANS } from '@sumbi/core/payments/prices';
import { randomUUID } from 'node:crypto';
import { encodeLocalReceipt, type LocalOrder } from '../client/localReceipt';
import type { ApiCaller } from './apiCaller';

/** Submits a receipt of the local store. The default is a new, paid order of the monthly plan. */
export function submitLocalReceipt(
  member: ApiCaller,
  order: Partial<LocalOrder> = {},
): Promise<Payment> {
  const receipt = encodeLocalReceipt({
    providerOrderId: randomUUID(),
    buyerId: null,
    state: 'paid',
    planId: 'monthly',
    amountMinor: PLANS.monthly.listPrices.KRW,
    currency: 'KRW',
    ...order,
  });
  return member.call(paymentEndpoints.submitReceipt, { body: { receipt } });
}
