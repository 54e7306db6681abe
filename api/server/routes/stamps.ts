import type { ServerContext } from '../lib/context';
import type { Route } from '../lib/route';

export function createStampRoutes(_context: ServerContext): Route[] {
  return [];
}
