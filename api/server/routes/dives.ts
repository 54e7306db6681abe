import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { deleteDiveLog, getDiveLog, listDiveLogs, putDiveLog } from '../services/dives/diveLogs';
import { pullDiveChanges, pushDiveWrites } from '../services/dives/diveSync';

export function createDiveRoutes(context: ServerContext): Route[] {
  return [
    handleEndpoint(diveEndpoints.listDiveLogs, ({ viewer, query }) =>
      listDiveLogs(context.db, viewer.id, query),
    ),
    handleEndpoint(diveEndpoints.getDiveLog, ({ viewer, params }) =>
      getDiveLog(context.db, viewer.id, params.id),
    ),
    handleEndpoint(diveEndpoints.putDiveLog, ({ viewer, params, body }) =>
      putDiveLog(context, viewer.id, params.id, body),
    ),
    handleEndpoint(diveEndpoints.deleteDiveLog, async ({ viewer, params, query }) => {
      await deleteDiveLog(context, viewer.id, params.id, query.updatedAt);
      return {};
    }),
    handleEndpoint(diveEndpoints.pushDiveWrites, ({ viewer, body }) =>
      pushDiveWrites(context, viewer.id, body.writes, body.cursor),
    ),
    handleEndpoint(diveEndpoints.pullDiveChanges, ({ viewer, query }) =>
      pullDiveChanges(context.db, viewer.id, query.cursor),
    ),
  ];
}
