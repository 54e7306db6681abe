import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { applyPulledVersion, applyPushResult, type LocalDive } from '@sumbi/core/dives/localDive';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import { takeSyncBatch, type DiveChange, type DiveWrite } from '@sumbi/core/dives/sync';
import type { Stamp } from '@sumbi/core/stamps/stamp';
import { hasErrorCode, type CallApi } from '../../../services/api/apiClient';
import type { DiveStorageChanges } from '../../../services/diveStorage/diveStorage';
import type { Logbook } from './logbook';

const SYNC_TIMEOUT_MS = 120_000;

export interface SyncDependencies {
  logbook: Logbook;
  userId: string;
  callApi: CallApi;
  /** Called at most once per sync, with all the stamps that it earned. */
  onStampsEarned?(stamps: Stamp[]): void;
}

function buildWrite(dive: LocalDive, profiles: Map<string, DiveProfile>): DiveWrite {
  return {
    id: dive.id,
    updatedAt: dive.updatedAt,
    editId: dive.editIds.at(-1)!,
    priorEditIds: dive.editIds.slice(0, -1),
    deleted: dive.deletedAt !== null,
    fields: dive.fields,
    profile: dive.profileEditId ? (profiles.get(dive.id) ?? null) : undefined,
  };
}

async function pushBatch(
  { logbook, userId, callApi }: SyncDependencies,
  batch: LocalDive[],
): Promise<Stamp[]> {
  const sentById = new Map(batch.map((dive) => [dive.id, dive]));
  const profileIds = batch.filter((dive) => dive.profileEditId).map((dive) => dive.id);
  const profiles = await logbook.storage.readProfiles(profileIds);
  const body = {
    cursor: (await logbook.storage.readCursor()) ?? undefined,
    writes: batch.map((dive) => buildWrite(dive, profiles)),
  };
  const options = { asUserId: userId, timeoutMs: SYNC_TIMEOUT_MS };
  const response = await callApi(diveEndpoints.pushDiveWrites, { body }, options);
  const resultIds = response.results.map((result) => result.id);
  await logbook.commitChanges(resultIds, (current) => {
    const dives = new Map<string, LocalDive>();
    for (const result of response.results) {
      const dive = current.get(result.id);
      const sent = sentById.get(result.id);
      const updated = dive && sent && applyPushResult(dive, sent, result);
      if (updated && updated !== dive) dives.set(result.id, updated);
    }
    return { dives, cursor: response.cursor ?? undefined };
  });
  return response.earnedStamps;
}

/** Halves a batch that exceeds the request size limit. */
async function pushWithinSizeLimit(
  dependencies: SyncDependencies,
  batch: LocalDive[],
): Promise<Stamp[]> {
  try {
    return await pushBatch(dependencies, batch);
  } catch (error) {
    if (!hasErrorCode(error, 'payload_too_large') || batch.length === 1) throw error;
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await pushWithinSizeLimit(dependencies, batch.slice(0, middleIndex))),
      ...(await pushWithinSizeLimit(dependencies, batch.slice(middleIndex))),
    ];
  }
}

async function pushLocalDives(dependencies: SyncDependencies): Promise<void> {
  const { divesById, orderedDives } = dependencies.logbook.store.getState();
  const deletedDives = [...divesById.values()].filter((dive) => dive.deletedAt !== null);
  // Date order lets the server number each batch without moving the earlier ones.
  const unsentDives = [...deletedDives, ...orderedDives].filter(
    (dive) => dive.syncState === 'local',
  );
  const earnedStamps: Stamp[] = [];
  try {
    while (unsentDives.length > 0) {
      const batch = takeSyncBatch(unsentDives, (dive) =>
        dive.profileEditId ? dive.sampleCount : 0,
      );
      unsentDives.splice(0, batch.length);
      earnedStamps.push(...(await pushWithinSizeLimit(dependencies, batch)));
    }
  } finally {
    if (earnedStamps.length > 0) dependencies.onStampsEarned?.(earnedStamps);
  }
}

/** Only an explicit tombstone removes a dive, and never one with unsynced edits. */
function applyPulledChanges(
  current: Map<string, LocalDive>,
  items: DiveChange[],
): DiveStorageChanges {
  const dives = new Map<string, LocalDive | null>();
  const profiles = new Map<string, DiveProfile | null>();
  for (const { id, serverCopy, profile } of items) {
    const dive = current.get(id);
    if (!serverCopy && dive?.syncState !== 'synced') continue;
    const updated = serverCopy && applyPulledVersion(dive, serverCopy);
    if (updated === dive) continue;
    dives.set(id, updated);
    if (!updated?.profileEditId) profiles.set(id, profile);
  }
  return { dives, profiles };
}

async function pullChanges({ logbook, userId, callApi }: SyncDependencies): Promise<void> {
  const options = { asUserId: userId, timeoutMs: SYNC_TIMEOUT_MS };
  let hasMore = true;
  while (hasMore) {
    const query = { cursor: (await logbook.storage.readCursor()) ?? undefined };
    const page = await callApi(diveEndpoints.pullDiveChanges, { query }, options);
    if (page.items.length === 0) return;
    await logbook.commitChanges(
      page.items.map((item) => item.id),
      (current) => ({ ...applyPulledChanges(current, page.items), cursor: page.nextCursor }),
    );
    hasMore = page.hasMore;
  }
}

/** Pushes local edits and then pulls other devices' changes. It can be interrupted at any point. */
export async function syncLogbook(dependencies: SyncDependencies): Promise<void> {
  await pushLocalDives(dependencies);
  await pullChanges(dependencies);
}
