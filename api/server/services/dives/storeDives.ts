import { ApiError } from '@sumbi/core/contract/errors';
import { ORDER_FIELD_NAMES } from '@sumbi/core/dives/order';
import { MAX_TRACKED_EDIT_IDS, type DiveVersion } from '@sumbi/core/dives/sync';
import {
  countSamplesAfterWrite,
  issueUpdatedAt,
  type StoredDiveState,
  type ValidDiveWrite,
} from '@sumbi/core/dives/writeDecision';
import type { Stamp } from '@sumbi/core/stamps/stamp';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { updateBuddyOffers, type DiveTransition } from '../diveOffers/buddyOffers';
import { attachAvailableMedia } from '../media/attachments';
import { awardDiveStamps } from './diveStamps';
import { reserveChangeNumbers } from './logbookLock';
import { renumberDives } from './renumberDives';

export interface AcceptedWrite {
  write: ValidDiveWrite;
  stored: StoredDiveState | undefined;
}

interface StoreOutcome {
  versions: DiveVersion[];
  lastChangeNo: number;
  earnedStamps: Stamp[];
}

async function buildVersion(
  transaction: Database,
  ownerId: string,
  { write, stored }: AcceptedWrite,
  now: Date,
): Promise<DiveVersion> {
  const keys = write.fields.media.map((photo) => photo.key);
  const hasPhotos = keys.length > 0 || Boolean(stored?.fields?.media.length);
  // An unavailable photo is omitted instead of refusing the dive.
  const media = hasPhotos
    ? await attachAvailableMedia(transaction, {
        ownerId,
        keys,
        target: { type: 'dive', id: write.id },
      })
    : [];
  return {
    id: write.id,
    fields: { ...write.fields, media },
    sampleCount: countSamplesAfterWrite(write.profile, stored),
    deletedAt: write.deleted ? (stored?.deletedAt ?? now.toISOString()) : null,
    updatedAt: issueUpdatedAt(stored?.updatedAt, now),
    editId: write.editId,
  };
}

async function storeProfiles(transaction: Database, accepted: AcceptedWrite[]): Promise<void> {
  const writes = accepted.map(({ write }) => write).filter((write) => write.profile !== undefined);
  if (writes.length === 0) return;
  const diveIds = writes.map((write) => write.id);
  await transaction.deleteFrom('diveProfiles').where('diveId', 'in', diveIds).execute();
  const rows = writes
    .filter((write) => write.profile !== null)
    .map((write) => ({ diveId: write.id, samples: JSON.stringify(write.profile) }));
  if (rows.length > 0) await transaction.insertInto('diveProfiles').values(rows).execute();
}

function affectsOrder({ write, stored }: AcceptedWrite): boolean {
  if (!stored || write.deleted !== (stored.deletedAt !== null)) return true;
  return ORDER_FIELD_NAMES.some((name) => write.fields[name] !== stored.fields?.[name]);
}

function convertToTransition({ write, stored }: AcceptedWrite): DiveTransition {
  return {
    id: write.id,
    before: stored?.deletedAt === null ? stored.fields : null,
    after: write.deleted ? null : write.fields,
  };
}

/** Stores accepted writes in a locked logbook, with the numbering, offers and stamps they cause. */
export async function storeDives(
  transaction: Database,
  ownerId: string,
  accepted: AcceptedWrite[],
  now: Date,
): Promise<StoreOutcome> {
  const versions: DiveVersion[] = [];
  for (const entry of accepted) versions.push(await buildVersion(transaction, ownerId, entry, now));
  const firstChangeNo = await reserveChangeNumbers(transaction, ownerId, versions.length, now);
  const rows = versions.map(({ editId, fields, ...version }, index) => ({
    ...version,
    ownerId,
    fields: JSON.stringify(fields),
    editIds: [editId, ...(accepted[index]?.stored?.editIds ?? [])].slice(0, MAX_TRACKED_EDIT_IDS),
    changeNo: firstChangeNo + index,
  }));
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('diveLogs')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({
          fields: sql`excluded.fields`,
          sampleCount: eb.ref('excluded.sampleCount'),
          editIds: eb.ref('excluded.editIds'),
          changeNo: eb.ref('excluded.changeNo'),
          deletedAt: eb.ref('excluded.deletedAt'),
          updatedAt: eb.ref('excluded.updatedAt'),
          ordinal: sql`CASE WHEN excluded.deleted_at IS NULL THEN dive_logs.ordinal END`,
        }))
        .where('diveLogs.ownerId', '=', ownerId),
    )
    .executeTakeFirstOrThrow();
  if (Number(numInsertedOrUpdatedRows) !== rows.length) {
    // Another member inserted one of the ids concurrently. A repeat refuses only that dive.
    throw new ApiError('id_taken');
  }
  await storeProfiles(transaction, accepted);
  await updateBuddyOffers(transaction, ownerId, accepted.map(convertToTransition), now);

  const [earliestChangedDate] = accepted
    .filter(affectsOrder)
    .flatMap(({ write, stored }) => [write.fields.date, stored?.fields?.date ?? write.fields.date])
    .toSorted();
  const diveCount = earliestChangedDate
    ? await renumberDives(transaction, ownerId, earliestChangedDate)
    : 0;
  const siteIds = versions.flatMap(({ fields, deletedAt }) =>
    fields.siteId && !deletedAt ? [fields.siteId] : [],
  );
  const earnedStamps = await awardDiveStamps(transaction, ownerId, { siteIds, diveCount }, now);
  return { versions, earnedStamps, lastChangeNo: firstChangeNo + versions.length - 1 };
}
