import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { emptyResponseSchema, idParamsSchema, idSchema, timestampSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { stampSchema } from '../stamps/stamp';
import { diveFieldsSchema } from './dive';
import { diveProfileSchema } from './profile';
import {
  diveChangeSchema,
  diveWriteResultSchema,
  diveWriteSchema,
  MAX_SYNC_BATCH_DIVES,
} from './sync';

const MAX_DIVE_BODY_BYTES = 16 * 1024 * 1024;

const diveLogSchema = diveFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  diveNo: z.int(),
  sampleCount: z.int(),
  syncState: z.literal('synced'),
  deletedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type DiveLog = z.output<typeof diveLogSchema>;

const diveLogInputSchema = diveFieldsSchema.extend({
  updatedAt: timestampSchema.nullable().default(null),
  profile: diveProfileSchema.nullable().optional(),
});
export type DiveLogInput = z.output<typeof diveLogInputSchema>;

const syncCursorSchema = z.string().max(100);

export const diveEndpoints = {
  listDiveLogs: defineEndpoint({
    method: 'GET',
    path: '/dive-logs',
    summary: "The member's dives, newest first.",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(diveLogSchema),
  }),
  getDiveLog: defineEndpoint({
    method: 'GET',
    path: '/dive-logs/:id',
    summary: 'One dive with its profile.',
    access: 'member',
    params: idParamsSchema,
    response: diveLogSchema.extend({ profile: diveProfileSchema.nullable() }),
  }),
  putDiveLog: defineEndpoint({
    method: 'PUT',
    path: '/dive-logs/:id',
    summary: 'Creates or replaces a dive. A stale updatedAt answers 409 with serverCopy.',
    access: 'member',
    params: idParamsSchema,
    body: diveLogInputSchema,
    response: diveLogSchema,
    maxBodyBytes: MAX_DIVE_BODY_BYTES / 4,
  }),
  deleteDiveLog: defineEndpoint({
    method: 'DELETE',
    path: '/dive-logs/:id',
    summary: 'Deletes a dive, restorable for 30 days. A stale updatedAt answers 409.',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ updatedAt: timestampSchema.optional() }),
    response: emptyResponseSchema,
  }),
  pushDiveWrites: defineEndpoint({
    method: 'POST',
    path: '/dive-logs/push',
    summary: 'Applies a batch of writes and reports on each.',
    access: 'member',
    body: z.object({
      cursor: syncCursorSchema.optional(),
      writes: z.array(diveWriteSchema).min(1).max(MAX_SYNC_BATCH_DIVES),
    }),
    response: z.object({
      results: z.array(diveWriteResultSchema),
      /** The cursor after these writes, or null if the client has other changes to pull. */
      cursor: syncCursorSchema.nullable(),
      earnedStamps: z.array(stampSchema),
    }),
    maxBodyBytes: MAX_DIVE_BODY_BYTES,
  }),
  pullDiveChanges: defineEndpoint({
    method: 'GET',
    path: '/dive-logs/changes',
    summary: 'Dives changed or deleted after the cursor, in commit order.',
    access: 'member',
    query: z.object({ cursor: syncCursorSchema.optional() }),
    response: z.object({
      items: z.array(diveChangeSchema),
      nextCursor: syncCursorSchema,
      hasMore: z.boolean(),
    }),
  }),
};
