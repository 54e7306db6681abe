import { z } from 'zod';
import { idSchema, timestampSchema } from '../contract/fields';
import { diveFieldsSchema } from './dive';
import { diveProfileSchema } from './profile';

/** A deleted dive can be restored for this long. */
export const DELETED_DIVE_RETENTION_DAYS = 30;

export const MAX_SYNC_BATCH_DIVES = 200;
/** A batch ends at the dive that reaches this count, so that one request survives a weak signal. */
const SYNC_BATCH_SAMPLE_BUDGET = 40_000;
export const MAX_TRACKED_EDIT_IDS = 100;

/** The server's version of a dive. */
const diveVersionSchema = z.object({
  id: idSchema,
  fields: diveFieldsSchema,
  sampleCount: z.int(),
  deletedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  /** The edit that produced this version. */
  editId: idSchema,
});
export type DiveVersion = z.output<typeof diveVersionSchema>;

/** `fields` and `profile` are validated per write, so that one bad dive fails alone. */
export const diveWriteSchema = z.object({
  id: idSchema,
  /** The `updatedAt` last received, or null for a new dive. */
  updatedAt: timestampSchema.nullable(),
  /** Identifies this edit, so that the server recognizes a repeat after a lost response. */
  editId: idSchema,
  /** Unacknowledged edits that this one builds on. Any of them may have reached the server. */
  priorEditIds: z.array(idSchema).max(MAX_TRACKED_EDIT_IDS).default([]),
  deleted: z.boolean().default(false),
  fields: z.unknown(),
  /** Absent to keep the stored profile, null to remove it. */
  profile: z.unknown().optional(),
});
export type DiveWrite = z.output<typeof diveWriteSchema>;

const diveRefusalSchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type DiveRefusal = z.output<typeof diveRefusalSchema>;

export const diveWriteResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('saved'), id: idSchema, serverCopy: diveVersionSchema }),
  z.object({ status: z.literal('conflict'), id: idSchema, serverCopy: diveVersionSchema }),
  z.object({ status: z.literal('refused'), id: idSchema, error: diveRefusalSchema }),
]);
export type DiveWriteResult = z.output<typeof diveWriteResultSchema>;

export const diveChangeSchema = z.object({
  id: idSchema,
  /** Null when the dive was deleted and its retention period has ended. */
  serverCopy: diveVersionSchema.nullable(),
  profile: diveProfileSchema.nullable(),
});
export type DiveChange = z.output<typeof diveChangeSchema>;

/** Returns the leading items that fit one sync request or response. */
export function takeSyncBatch<Item>(items: Item[], getSampleCount: (item: Item) => number): Item[] {
  const batch: Item[] = [];
  let sampleCount = 0;
  for (const item of items) {
    if (batch.length === MAX_SYNC_BATCH_DIVES || sampleCount >= SYNC_BATCH_SAMPLE_BUDGET) break;
    batch.push(item);
    sampleCount += getSampleCount(item);
  }
  return batch;
}
