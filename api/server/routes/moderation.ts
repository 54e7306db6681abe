import { moderationEndpoints } from '@sumbi/core/moderation/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { createReport } from '../services/moderation/createReport';
import { decideReportCase } from '../services/moderation/decideReportCase';
import { listModerationActions } from '../services/moderation/moderationActions';
import { listReportCases } from '../services/moderation/reportCases';

export function createModerationRoutes(context: ServerContext): Route[] {
  return [
    handleEndpoint(moderationEndpoints.createReport, ({ viewer, body }) =>
      createReport(context, viewer.id, body),
    ),
    handleEndpoint(moderationEndpoints.listReportCases, ({ query }) =>
      listReportCases(context.db, query),
    ),
    handleEndpoint(moderationEndpoints.decideReportCase, ({ viewer, params, body }) =>
      decideReportCase(context, viewer.id, params.id, body.decision),
    ),
    handleEndpoint(moderationEndpoints.listModerationActions, ({ query }) =>
      listModerationActions(context.db, query),
    ),
  ];
}
