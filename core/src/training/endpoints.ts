import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { emptyResponseSchema, idParamsSchema, idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { enrollmentSchema, enrollmentStateSchema } from './enrollment';
import { licenseInputSchema, licenseSchema } from './license';

export const trainingEndpoints = {
  listLicenses: defineEndpoint({
    method: 'GET',
    path: '/licenses',
    summary: "All of the member's licenses in one page, most recently issued first.",
    access: 'member',
    response: createPageSchema(licenseSchema),
  }),
  putLicense: defineEndpoint({
    method: 'PUT',
    path: '/licenses/:id',
    summary: 'Creates or replaces a license. A change clears its verification.',
    access: 'member',
    params: idParamsSchema,
    body: licenseInputSchema,
    response: licenseSchema,
  }),
  deleteLicense: defineEndpoint({
    method: 'DELETE',
    path: '/licenses/:id',
    summary: 'Deletes a license and its photo.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  verifyLicense: defineEndpoint({
    method: 'POST',
    path: '/licenses/:id/verify',
    summary: 'Records that a resort checked a license shared on one of its live bookings.',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ resortId: idSchema, revision: z.int32() }),
    response: licenseSchema,
  }),
  listEnrollments: defineEndpoint({
    method: 'GET',
    path: '/enrollments',
    summary:
      "The member's enrollments, or with resortId the students of a resort that they operate.",
    access: 'member',
    query: pageQuerySchema.extend({ resortId: idSchema.optional() }),
    response: createPageSchema(enrollmentSchema),
  }),
  getEnrollment: defineEndpoint({
    method: 'GET',
    path: '/enrollments/:id',
    summary: "One enrollment, for its student or the resort's operators.",
    access: 'member',
    params: idParamsSchema,
    response: enrollmentSchema,
  }),
  updateEnrollment: defineEndpoint({
    method: 'PATCH',
    path: '/enrollments/:id',
    summary: "Sets an enrollment's state. Only the resort's operators may.",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ state: enrollmentStateSchema }),
    response: enrollmentSchema,
  }),
};
