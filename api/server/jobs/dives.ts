import type { ServerContext } from '../lib/context';
import { scheduleJob, type JobHandler } from '../lib/jobQueue';
import { purgeDeletedDives } from '../services/dives/purgeDeletedDives';

export function createDiveJobs(context: ServerContext): JobHandler[] {
  return [scheduleJob('purge_deleted_dives', '37 3 * * *', () => purgeDeletedDives(context))];
}
