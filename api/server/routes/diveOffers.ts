import type { ServerContext } from '../lib/context';
import type { Route } from '../lib/route';

export function createDiveOfferRoutes(_context: ServerContext): Route[] {
  return [];
}
