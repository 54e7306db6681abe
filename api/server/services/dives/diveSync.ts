import type { EndpointResponse } from '@sumbi/core/contract/endpoint';
import { ApiError } from '@sumbi/core/contract/errors';
import { collectFieldErrors } from '@sumbi/core/contract/fieldErrors';
import { hasNoDuplicates } from '@sumbi/core/contract/fields';
import { validateDive, type DiveFields } from '@sumbi/core/dives/dive';
import type { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { diveProfileSchema } from '@sumbi/core/dives/profile';
import {
  MAX_SYNC_BATCH_DIVES,
  takeSyncBatch,
  type DiveVersion,
  type DiveWrite,
  type DiveWriteResult,
} from '@sumbi/core/dives/sync';
import { decideWrite, type StoredDiveState } from '@sumbi/core/dives/writeDecision';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { decodeCursor, encodeCursor } from '../../lib/paging';
import { lockLogbook } from './logbookLock';
import { storeDives, type AcceptedWrite } from './storeDives';

type PushResponse = EndpointResponse<typeof diveEndpoints.pushDiveWrites>;
type PullResponse = EndpointResponse<typeof diveEndpoints.pullDiveChanges>;
type StoredDive = StoredDiveState & { id: string; ownerId: string };

const STORED_DIVE_COLUMNS = [
  'id',
  'ownerId',
  'fields',
  'sampleCount',
  'deletedAt',
  'updatedAt',
  'editIds',
] as const;

const changeNoSchema = z.int().min(0);
const profileUpdateSchema = z.object({ profile: diveProfileSchema.nullable().optional() });

function convertToVersion(stored: StoredDive, fields: DiveFields): DiveVersion {
  const { id, sampleCount, deletedAt, updatedAt, editIds } = stored;
  return { id, fields, sampleCount, deletedAt, updatedAt, editId: editIds[0]! };
}

function refuseInvalidWrite(id: string, error: z.ZodError): DiveWriteResult {
  const fields = collectFieldErrors(error);
  return { status: 'refused', id, error: { code: 'invalid_input', fields } };
}

/** Returns the write's final result, or an AcceptedWrite if it must be stored. */
function evaluateWrite(
  ownerId: string,
  input: DiveWrite,
  stored: StoredDive | undefined,
  now: Date,
): DiveWriteResult | AcceptedWrite {
  const { id } = input;
  if (stored && stored.ownerId !== ownerId) {
    return { status: 'refused', id, error: { code: 'id_taken' } };
  }
  const fields = validateDive(input.fields, now);
  if (!fields.success) return refuseInvalidWrite(id, fields.error);
  const profileUpdate = profileUpdateSchema.safeParse(input);
  if (!profileUpdate.success) return refuseInvalidWrite(id, profileUpdate.error);

  const write = { ...input, fields: fields.data, profile: profileUpdate.data.profile };
  const decision = decideWrite(write, stored);
  if (!stored || decision === 'apply') return { write, stored };
  // A tombstone has no fields, so its copy differs from the write only in being deleted.
  const serverCopy = convertToVersion(stored, stored.fields ?? write.fields);
  return { status: decision === 'repeat' ? 'saved' : 'conflict', id, serverCopy };
}

export async function pushDiveWrites(
  { db, clock }: ServerContext,
  ownerId: string,
  writes: DiveWrite[],
  cursor?: string,
): Promise<PushResponse> {
  const clientChangeNo = decodeCursor(cursor, changeNoSchema) ?? 0;
  const diveIds = writes.map((write) => write.id);
  if (!hasNoDuplicates(diveIds)) {
    throw new ApiError('invalid_input', { fields: { writes: 'duplicate_item' } });
  }
  return db.transaction().execute(async (transaction) => {
    const previousChangeNo = await lockLogbook(transaction, ownerId);
    const now = clock.now();
    const storedRows = await transaction
      .selectFrom('diveLogs')
      .select(STORED_DIVE_COLUMNS)
      .where(sql<boolean>`id = ANY(${diveIds})`)
      .execute();
    const storedById = new Map(storedRows.map((row) => [row.id, row]));

    const results: DiveWriteResult[] = [];
    const accepted: AcceptedWrite[] = [];
    for (const write of writes) {
      const evaluation = evaluateWrite(ownerId, write, storedById.get(write.id), now);
      if ('status' in evaluation) results.push(evaluation);
      else accepted.push(evaluation);
    }
    const { versions, earnedStamps, lastChangeNo } =
      accepted.length > 0
        ? await storeDives(transaction, ownerId, accepted, now)
        : { versions: [], earnedStamps: [], lastChangeNo: previousChangeNo };
    for (const serverCopy of versions) {
      results.push({ status: 'saved', id: serverCopy.id, serverCopy });
    }
    const wasClientCurrent = clientChangeNo === previousChangeNo;
    return { results, earnedStamps, cursor: wasClientCurrent ? encodeCursor(lastChangeNo) : null };
  });
}

export async function pullDiveChanges(
  db: Database,
  ownerId: string,
  cursor: string | undefined,
): Promise<PullResponse> {
  const clientChangeNo = decodeCursor(cursor, changeNoSchema) ?? 0;
  const rows = await db
    .selectFrom('diveLogs')
    .select([...STORED_DIVE_COLUMNS, 'changeNo'])
    .where('ownerId', '=', ownerId)
    .where('changeNo', '>', clientChangeNo)
    .orderBy('changeNo')
    .limit(MAX_SYNC_BATCH_DIVES + 1)
    .execute();
  const batch = takeSyncBatch(rows, (row) => row.sampleCount);
  const sampledIds = batch.filter((row) => row.sampleCount > 0).map((row) => row.id);
  const profiles =
    sampledIds.length > 0
      ? await db
          .selectFrom('diveProfiles')
          .selectAll()
          .where(sql<boolean>`dive_id = ANY(${sampledIds})`)
          .execute()
      : [];
  const profilesById = new Map(profiles.map((row) => [row.diveId, row.samples]));
  return {
    items: batch.map((row) => ({
      id: row.id,
      serverCopy: row.fields && convertToVersion(row, row.fields),
      profile: profilesById.get(row.id) ?? null,
    })),
    nextCursor: encodeCursor(batch.at(-1)?.changeNo ?? clientChangeNo),
    hasMore: batch.length < rows.length,
  };
}
