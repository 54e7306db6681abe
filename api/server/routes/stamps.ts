import { stampEndpoints } from '@sumbi/core/stamps/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { listStamps } from '../services/stamps/listStamps';

export function createStampRoutes({ db }: ServerContext): Route[] {
  return [
    handleEndpoint(stampEndpoints.listStamps, ({ viewer, query }) =>
      listStamps(db, viewer.id, query),
    ),
  ];
}
