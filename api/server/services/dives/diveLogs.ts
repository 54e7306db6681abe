import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { DiveFields } from '@sumbi/core/dives/dive';
import type { DiveLog, DiveLogInput } from '@sumbi/core/dives/endpoints';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import type { DiveWrite } from '@sumbi/core/dives/sync';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Schema } from '../../../db/schema';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { buildPage, decodeCursor, mapPage } from '../../lib/paging';
import { pushDiveWrites } from './diveSync';

interface DiveRow {
  id: string;
  ownerId: string;
  fields: DiveFields;
  ordinal: number | null;
  earlierDiveCount: number;
  sampleCount: number;
  deletedAt: string | null;
  updatedAt: string;
}

const pageKeySchema = z.object({ id: z.guid(), ordinal: z.int32() });

function selectDives(
  db: Database,
  ownerId: string,
): SelectQueryBuilder<Schema, 'diveLogs' | 'users', DiveRow> {
  return db
    .selectFrom('diveLogs')
    .innerJoin('users', 'users.id', 'diveLogs.ownerId')
    .select(['diveLogs.id', 'ownerId', 'fields', 'ordinal', 'earlierDiveCount', 'sampleCount'])
    .select(['diveLogs.deletedAt', 'diveLogs.updatedAt'])
    .where('ownerId', '=', ownerId)
    .where('fields', 'is not', null)
    .$narrowType<{ fields: NotNull }>();
}

/** A deleted dive has `diveNo` 0. */
function convertToDiveLog({ fields, ordinal, earlierDiveCount, ...row }: DiveRow): DiveLog {
  const diveNo = ordinal === null ? 0 : ordinal + earlierDiveCount;
  return { ...row, ...fields, diveNo, syncState: 'synced' };
}

async function getDiveRow(db: Database, ownerId: string, id: string): Promise<DiveRow> {
  return selectDives(db, ownerId)
    .where('diveLogs.id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

export async function listDiveLogs(
  db: Database,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<DiveLog>> {
  const key = decodeCursor(cursor, pageKeySchema);
  let query = selectDives(db, ownerId).where('ordinal', 'is not', null);
  if (key) {
    // Renumbering between pages moves the cursor's dive, so its current ordinal takes precedence.
    const currentOrdinal = db
      .selectFrom('diveLogs')
      .select('ordinal')
      .where('id', '=', key.id)
      .where('ownerId', '=', ownerId);
    query = query.where('ordinal', '<', (eb) =>
      eb.fn.coalesce(currentOrdinal, eb.val(key.ordinal)),
    );
  }
  const rows = await query
    .orderBy('ordinal', 'desc')
    .limit(limit + 1)
    .execute();
  const page = buildPage(rows, limit, ({ id, ordinal }) => ({ id, ordinal }));
  return mapPage(page, convertToDiveLog);
}

export async function getDiveLog(
  db: Database,
  ownerId: string,
  id: string,
): Promise<DiveLog & { profile: DiveProfile | null }> {
  const row = await getDiveRow(db, ownerId, id);
  const profile = await db
    .selectFrom('diveProfiles')
    .select('samples')
    .where('diveId', '=', id)
    .executeTakeFirst();
  return { ...convertToDiveLog(row), profile: profile?.samples ?? null };
}

async function writeSingleDive(
  context: ServerContext,
  ownerId: string,
  write: Omit<DiveWrite, 'editId' | 'priorEditIds'>,
): Promise<DiveLog> {
  const { results } = await pushDiveWrites(context, ownerId, [
    { ...write, editId: randomUUID(), priorEditIds: [] },
  ]);
  const result = results[0]!;
  if (result.status === 'refused') {
    const { code, fields } = result.error;
    throw code === 'id_taken'
      ? new ApiError('not_found')
      : new ApiError('invalid_input', { fields });
  }
  const numbering = await context.db
    .selectFrom('diveLogs')
    .innerJoin('users', 'users.id', 'diveLogs.ownerId')
    .select(['ordinal', 'earlierDiveCount'])
    .where('diveLogs.id', '=', write.id)
    .executeTakeFirstOrThrow();
  const { editId: _editId, ...version } = result.serverCopy;
  const dive = convertToDiveLog({ ...version, ...numbering, ownerId });
  if (result.status === 'conflict') {
    throw new ApiError('dive_conflict', { details: { serverCopy: dive } });
  }
  return dive;
}

export async function putDiveLog(
  context: ServerContext,
  ownerId: string,
  id: string,
  { updatedAt, profile, ...fields }: DiveLogInput,
): Promise<DiveLog> {
  return writeSingleDive(context, ownerId, { id, updatedAt, fields, profile, deleted: false });
}

export async function deleteDiveLog(
  context: ServerContext,
  ownerId: string,
  id: string,
  lastSeenUpdatedAt: string | undefined,
): Promise<void> {
  const { fields, updatedAt } = await getDiveRow(context.db, ownerId, id);
  await writeSingleDive(context, ownerId, {
    id,
    updatedAt: lastSeenUpdatedAt ?? updatedAt,
    fields,
    deleted: true,
  });
}
