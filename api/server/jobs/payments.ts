import type { ServerContext } from '../lib/context';
import { scheduleJob, type JobHandler } from '../lib/jobQueue';
import { lapseExpiredMemberships } from '../services/payments/membership';
import { reconcilePayments } from '../services/payments/reconcilePayments';

export function createPaymentJobs(context: ServerContext): JobHandler[] {
  return [
    scheduleJob('lapse_expired_memberships', '*/10 * * * *', () =>
      lapseExpiredMemberships(context),
    ),
    scheduleJob('reconcile_pending_payments', '*/10 * * * *', () =>
      reconcilePayments(context, 'pending'),
    ),
    scheduleJob('reconcile_paid_payments', '47 3 * * *', () => reconcilePayments(context, 'paid')),
  ];
}
