import type { ServerContext } from '../lib/context';
import type { Route } from '../lib/route';

export function createMessageRoutes(_context: ServerContext): Route[] {
  return [];
}
