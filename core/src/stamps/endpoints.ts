import { defineEndpoint } from '../contract/endpoint';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { stampSchema } from './stamp';

export const stampEndpoints = {
  listStamps: defineEndpoint({
    method: 'GET',
    path: '/stamps',
    summary: "The member's stamps, newest first.",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(stampSchema),
  }),
};
