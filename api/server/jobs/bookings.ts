import type { ServerContext } from '../lib/context';
import type { JobHandler } from '../lib/jobQueue';

export function createBookingJobs(_context: ServerContext): JobHandler[] {
  return [];
}
