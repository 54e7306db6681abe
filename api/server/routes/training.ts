import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { getEnrollment, listEnrollments, updateEnrollment } from '../services/training/enrollments';
import { deleteLicense, listLicenses, putLicense } from '../services/training/licenses';
import { verifyLicense } from '../services/training/verifyLicense';

export function createTrainingRoutes(context: ServerContext): Route[] {
  const { db } = context;
  return [
    handleEndpoint(trainingEndpoints.listLicenses, async ({ viewer }) => ({
      items: await listLicenses(db, viewer.id),
      nextCursor: null,
    })),
    handleEndpoint(trainingEndpoints.putLicense, ({ viewer, params, body }) =>
      putLicense(context, viewer.id, params.id, body),
    ),
    handleEndpoint(trainingEndpoints.deleteLicense, async ({ viewer, params }) => {
      await deleteLicense(db, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(trainingEndpoints.verifyLicense, ({ viewer, params, body }) =>
      verifyLicense(context, { ...body, licenseId: params.id, operatorId: viewer.id }),
    ),
    handleEndpoint(trainingEndpoints.listEnrollments, ({ viewer, query }) =>
      listEnrollments(db, viewer.id, query),
    ),
    handleEndpoint(trainingEndpoints.getEnrollment, ({ viewer, params }) =>
      getEnrollment(db, viewer.id, params.id),
    ),
    handleEndpoint(trainingEndpoints.updateEnrollment, ({ viewer, params, body }) =>
      updateEnrollment(db, viewer.id, params.id, body.state),
    ),
  ];
}
