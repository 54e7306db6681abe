import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const systemEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server and its database are ready.',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getOpenApiDocument: defineEndpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'The OpenAPI document of this API.',
    access: 'public',
    response: z.record(z.string(), z.unknown()),
  }),
};
