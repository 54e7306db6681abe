import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import type { Viewer } from '../lib/viewer';
import {
  createApplication,
  decideApplication,
  listOpenApplications,
  listOwnApplications,
} from '../services/resorts/applications';
import type { OperatorScope } from '../services/resorts/resortLock';
import {
  addClosedDay,
  archiveCourse,
  getResortSettings,
  putCourse,
  removeClosedDay,
  updateResort,
} from '../services/resorts/resortSettings';
import { addStaffMember, removeStaffMember } from '../services/resorts/staff';

/** The resort and member of a request under /resorts/:id. The service checks the member's role. */
export function getOperatorScope(input: { viewer: Viewer; params: { id: string } }): OperatorScope {
  return { resortId: input.params.id, operatorId: input.viewer.id };
}

export function createResortRoutes(context: ServerContext): Route[] {
  const { db } = context;
  return [
    handleEndpoint(resortEndpoints.getResortSettings, (input) =>
      getResortSettings(db, getOperatorScope(input)),
    ),
    handleEndpoint(resortEndpoints.updateResort, async (input) => {
      await updateResort(db, getOperatorScope(input), input.body);
      return getResortSettings(db, getOperatorScope(input));
    }),
    handleEndpoint(resortEndpoints.putCourse, async (input) => {
      await putCourse(db, getOperatorScope(input), { ...input.body, id: input.params.courseId });
      return {};
    }),
    handleEndpoint(resortEndpoints.archiveCourse, async (input) => {
      await archiveCourse(db, getOperatorScope(input), input.params.courseId);
      return {};
    }),
    handleEndpoint(resortEndpoints.addClosedDay, async (input) => {
      await addClosedDay(db, getOperatorScope(input), input.params.date);
      return {};
    }),
    handleEndpoint(resortEndpoints.removeClosedDay, async (input) => {
      await removeClosedDay(db, getOperatorScope(input), input.params.date);
      return {};
    }),
    handleEndpoint(resortEndpoints.addStaffMember, async (input) => {
      await addStaffMember(db, getOperatorScope(input), input.params.userId);
      return {};
    }),
    handleEndpoint(resortEndpoints.removeStaffMember, async (input) => {
      await removeStaffMember(db, getOperatorScope(input), input.params.userId);
      return {};
    }),
    handleEndpoint(resortEndpoints.createResortApplication, ({ viewer, body }) =>
      createApplication(context, viewer.id, body),
    ),
    handleEndpoint(resortEndpoints.listOwnResortApplications, ({ viewer, query }) =>
      listOwnApplications(db, viewer.id, query),
    ),
    handleEndpoint(resortEndpoints.listOpenResortApplications, ({ query }) =>
      listOpenApplications(db, query),
    ),
    handleEndpoint(resortEndpoints.decideResortApplication, ({ viewer, params, body }) =>
      decideApplication(context, viewer.id, { ...body, id: params.id }),
    ),
  ];
}
