import { paymentEndpoints } from '@sumbi/core/payments/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { listPayments, recordFailedPayment, submitReceipt } from '../services/payments/payments';

export function createPaymentRoutes(context: ServerContext): Route[] {
  return [
    handleEndpoint(paymentEndpoints.listPayments, ({ viewer, query }) =>
      listPayments(context.db, viewer.id, query),
    ),
    handleEndpoint(paymentEndpoints.submitReceipt, ({ viewer, body }) =>
      submitReceipt(context, viewer.id, body.receipt),
    ),
    handleEndpoint(paymentEndpoints.recordFailedPayment, ({ viewer, body }) =>
      recordFailedPayment(context, viewer.id, body),
    ),
  ];
}
