import type { ServerContext } from '../lib/context';
import { scheduleJob, type JobHandler } from '../lib/jobQueue';
import { deleteIdleSessions } from '../services/accounts/sessions';

export function createAccountJobs(context: ServerContext): JobHandler[] {
  return [scheduleJob('delete_idle_sessions', '27 3 * * *', () => deleteIdleSessions(context))];
}
