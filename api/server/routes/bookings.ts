import type { ServerContext } from '../lib/context';
import type { Route } from '../lib/route';

export function createBookingRoutes(_context: ServerContext): Route[] {
  return [];
}
