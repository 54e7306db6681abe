import type { ServerContext } from '../lib/context';
import { scheduleJob, type JobHandler } from '../lib/jobQueue';
import { purgeDueAccounts } from '../services/privacy/purgeAccounts';

export function createPrivacyJobs(context: ServerContext): JobHandler[] {
  return [scheduleJob('purge_due_accounts', '43 * * * *', () => purgeDueAccounts(context))];
}
