import { defineEndpoint } from '../contract/endpoint';
import { dateSchema, emptyResponseSchema, idParamsSchema, idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import {
  applicationDecisionSchema,
  resortApplicationInputSchema,
  resortApplicationSchema,
} from './application';
import { courseInputSchema, resortSettingsSchema, resortUpdateSchema } from './settings';

const courseParamsSchema = idParamsSchema.extend({ courseId: idSchema });
const closedDayParamsSchema = idParamsSchema.extend({ date: dateSchema });
const staffParamsSchema = idParamsSchema.extend({ userId: idSchema });

/** A path under /resorts/:id is for that resort's operators only. */
export const resortEndpoints = {
  getResortSettings: defineEndpoint({
    method: 'GET',
    path: '/resorts/:id/settings',
    summary: "The resort's page, courses, capacity and staff, for its operators.",
    access: 'member',
    params: idParamsSchema,
    response: resortSettingsSchema,
  }),
  updateResort: defineEndpoint({
    method: 'PATCH',
    path: '/resorts/:id',
    summary: "Changes the given fields of the resort's page and its daily capacity.",
    access: 'member',
    params: idParamsSchema,
    body: resortUpdateSchema,
    response: resortSettingsSchema,
  }),
  putCourse: defineEndpoint({
    method: 'PUT',
    path: '/resorts/:id/courses/:courseId',
    summary: 'Creates or replaces a course. Existing bookings keep their price.',
    access: 'member',
    params: courseParamsSchema,
    body: courseInputSchema,
    response: emptyResponseSchema,
  }),
  archiveCourse: defineEndpoint({
    method: 'DELETE',
    path: '/resorts/:id/courses/:courseId',
    summary: 'Stops offering a course. Its bookings and enrollments remain.',
    access: 'member',
    params: courseParamsSchema,
    response: emptyResponseSchema,
  }),
  addClosedDay: defineEndpoint({
    method: 'PUT',
    path: '/resorts/:id/closed-days/:date',
    summary: 'Closes a day for new bookings. Confirmed bookings remain.',
    access: 'member',
    params: closedDayParamsSchema,
    response: emptyResponseSchema,
  }),
  removeClosedDay: defineEndpoint({
    method: 'DELETE',
    path: '/resorts/:id/closed-days/:date',
    summary: 'Reopens a closed day.',
    access: 'member',
    params: closedDayParamsSchema,
    response: emptyResponseSchema,
  }),
  addStaffMember: defineEndpoint({
    method: 'PUT',
    path: '/resorts/:id/staff/:userId',
    summary: 'Makes a member an operator of the resort and notifies them.',
    access: 'member',
    params: staffParamsSchema,
    response: emptyResponseSchema,
  }),
  removeStaffMember: defineEndpoint({
    method: 'DELETE',
    path: '/resorts/:id/staff/:userId',
    summary: 'Removes an operator other than the last one.',
    access: 'member',
    params: staffParamsSchema,
    response: emptyResponseSchema,
  }),
  createResortApplication: defineEndpoint({
    method: 'POST',
    path: '/resort-applications',
    summary: 'Applies to list a new resort or to claim one that has no operator.',
    access: 'member',
    body: resortApplicationInputSchema,
    response: resortApplicationSchema,
    rateLimit: { points: 30, durationSec: 3600 },
  }),
  listOwnResortApplications: defineEndpoint({
    method: 'GET',
    path: '/me/resort-applications',
    summary: "The member's applications, newest first.",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(resortApplicationSchema),
  }),
  listOpenResortApplications: defineEndpoint({
    method: 'GET',
    path: '/resort-applications',
    summary: 'Open applications, oldest first.',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(resortApplicationSchema),
  }),
  decideResortApplication: defineEndpoint({
    method: 'POST',
    path: '/resort-applications/:id/decision',
    summary: 'Rejects an application, or approves it and makes the applicant an operator.',
    access: 'moderator',
    params: idParamsSchema,
    body: applicationDecisionSchema,
    response: resortApplicationSchema,
  }),
};
