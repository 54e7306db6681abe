import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { emptyResponseSchema, idParamsSchema, idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { observationInputSchema, observationSchema } from './observation';
import { speciesSchema } from './species';

/** The app ranks the whole list on the device, so its pages are large. */
export const MAX_SPECIES_PAGE_SIZE = 10_000;

export const marineLifeEndpoints = {
  listSpecies: defineEndpoint({
    method: 'GET',
    path: '/species',
    summary: 'The species catalogue: the starter species, then the imported ones.',
    access: 'public',
    query: pageQuerySchema.extend({
      limit: z.coerce.number<number>().int().min(1).max(MAX_SPECIES_PAGE_SIZE).default(200),
    }),
    response: createPageSchema(speciesSchema),
  }),
  listObservations: defineEndpoint({
    method: 'GET',
    path: '/observations',
    summary: "The member's observations, newest first.",
    access: 'member',
    query: pageQuerySchema.extend({ diveLogId: idSchema.optional() }),
    response: createPageSchema(observationSchema),
  }),
  getObservation: defineEndpoint({
    method: 'GET',
    path: '/observations/:id',
    summary: "One of the member's observations.",
    access: 'member',
    params: idParamsSchema,
    response: observationSchema,
  }),
  putObservation: defineEndpoint({
    method: 'PUT',
    path: '/observations/:id',
    summary: 'Creates or replaces an observation.',
    access: 'member',
    params: idParamsSchema,
    body: observationInputSchema,
    response: observationSchema,
  }),
  deleteObservation: defineEndpoint({
    method: 'DELETE',
    path: '/observations/:id',
    summary: 'Deletes an observation and its photo.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};
