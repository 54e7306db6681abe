import type { ServerContext } from '../lib/context';
import type { JobHandler } from '../lib/jobQueue';

export function createNotificationJobs(_context: ServerContext): JobHandler[] {
  return [];
}
