import { privacyEndpoints } from '@sumbi/core/privacy/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { streamResponse } from '../lib/streamResponse';
import { createDataArchive } from '../services/privacy/dataArchive';
import { listSoleOperatedResorts, requestDeletion } from '../services/privacy/deletionRequest';
import { signDataExport, verifyExportSignature } from '../services/privacy/exportSignature';

export function createPrivacyRoutes(context: ServerContext): Route[] {
  return [
    handleEndpoint(privacyEndpoints.createDataExport, async ({ viewer }) => ({
      signature: signDataExport(context, viewer),
    })),
    handleEndpoint(privacyEndpoints.downloadDataExport, async ({ query, response }) => {
      const { id, handle } = await verifyExportSignature(context, query.signature);
      response.attachment(`sumbi-${handle}.zip`).set('Cache-Control', 'no-store');
      await streamResponse(createDataArchive(context, id), response);
    }),
    handleEndpoint(privacyEndpoints.previewDeletion, async ({ viewer }) => ({
      soleOperatedResorts: await listSoleOperatedResorts(context.db, viewer.id),
    })),
    handleEndpoint(privacyEndpoints.requestDeletion, ({ viewer, body }) =>
      requestDeletion(context, viewer.id, body),
    ),
  ];
}
