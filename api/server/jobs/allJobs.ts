import type { ServerContext } from '../lib/context';
import type { JobHandler } from '../lib/jobQueue';
import { createSystemJobs } from './system';
import { createAccountJobs } from './accounts';
import { createDiveJobs } from './dives';
import { createMediaJobs } from './media';
import { createBookingJobs } from './bookings';
import { createNotificationJobs } from './notifications';
import { createPaymentJobs } from './payments';
import { createPrivacyJobs } from './privacy';

export function createAllJobs(context: ServerContext): JobHandler[] {
  return [
    createSystemJobs,
    createAccountJobs,
    createDiveJobs,
    createMediaJobs,
    createBookingJobs,
    createNotificationJobs,
    createPaymentJobs,
    createPrivacyJobs,
  ].flatMap((createJobs) => createJobs(context));
}
