import { z } from 'zod';
import { defineEndpoint, type RateLimitRule } from '../contract/endpoint';
import { createRequiredTextSchema, idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { paymentSchema, purchaseSchema } from './payment';

const MAX_RECEIPT_LENGTH = 50_000;
const PAYMENT_LIMIT: RateLimitRule = { points: 200, durationSec: 3600 };

export const paymentEndpoints = {
  listPayments: defineEndpoint({
    method: 'GET',
    path: '/payments',
    summary: 'The member’s payments, newest first.',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(paymentSchema),
  }),
  submitReceipt: defineEndpoint({
    method: 'POST',
    path: '/payments',
    summary: 'Verifies a store receipt and records its payment. A receipt counts once.',
    access: 'member',
    rateLimit: PAYMENT_LIMIT,
    body: z.object({ receipt: createRequiredTextSchema(MAX_RECEIPT_LENGTH) }),
    response: paymentSchema,
  }),
  recordFailedPayment: defineEndpoint({
    method: 'POST',
    path: '/payments/failures',
    summary: 'Records a purchase that failed in the store. It changes no benefits.',
    access: 'member',
    rateLimit: PAYMENT_LIMIT,
    body: purchaseSchema.extend({ id: idSchema }),
    response: paymentSchema,
  }),
};
