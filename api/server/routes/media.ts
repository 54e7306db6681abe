import type { ServerContext } from '../lib/context';
import type { Route } from '../lib/route';

export function createMediaRoutes(_context: ServerContext): Route[] {
  return [];
}
