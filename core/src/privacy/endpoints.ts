import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { timestampSchema } from '../contract/fields';
import { soleOperatedResortSchema } from './deletion';

export const privacyEndpoints = {
  createDataExport: defineEndpoint({
    method: 'POST',
    path: '/me/export',
    summary: 'Issues a short-lived signature with which a browser downloads the member’s data.',
    access: 'member',
    rateLimit: { points: 10, durationSec: 3600 },
    response: z.object({ signature: z.string() }),
  }),
  downloadDataExport: defineEndpoint({
    method: 'GET',
    path: '/data-export',
    summary: 'Streams a ZIP archive of the records and media of the member that signature names.',
    access: 'public',
    rateLimit: { points: 30, durationSec: 3600 },
    query: z.object({ signature: z.string().max(1000) }),
    binary: 'response',
    response: z.unknown(),
  }),
  previewDeletion: defineEndpoint({
    method: 'GET',
    path: '/me/delete-request',
    summary: 'The resorts that a deletion request would leave without an operator.',
    access: 'member',
    response: z.object({ soleOperatedResorts: z.array(soleOperatedResortSchema) }),
  }),
  requestDeletion: defineEndpoint({
    method: 'POST',
    path: '/me/delete-request',
    summary: 'Hides the member, cancels their future bookings and ends every session.',
    access: 'member',
    body: z.object({
      /** Accepts leaving resorts without an operator, which cancels their upcoming bookings. */
      leavesResorts: z.boolean().default(false),
    }),
    response: z.object({ deletedRequestedAt: timestampSchema }),
  }),
};
