import { ApiError } from '@sumbi/core/contract/errors';
import { collectFieldErrors } from '@sumbi/core/contract/fieldErrors';
import { validateDive } from '@sumbi/core/dives/dive';
import { diveEndpoints, type DiveLog } from '@sumbi/core/dives/endpoints';
import { sortDives } from '@sumbi/core/dives/order';
import { diveProfileSchema } from '@sumbi/core/dives/profile';
import {
  takeSyncBatch,
  type DiveVersion,
  type DiveWrite,
  type DiveWriteResult,
} from '@sumbi/core/dives/sync';
import {
  countSamplesAfterWrite,
  decideWrite,
  issueUpdatedAt,
  type ValidDiveWrite,
} from '@sumbi/core/dives/writeDecision';
import { getReachedMilestones } from '@sumbi/core/stamps/stamp';
import { randomUUID } from 'node:crypto';
import { handleEndpoint, takePage } from '../route';
import {
  findById,
  getById,
  getTimestamp,
  saveItem,
  type Account,
  type Store,
  type StoredDive,
} from '../store';
import { awardStamp } from './stamps';

function convertToVersion(dive: StoredDive): DiveVersion {
  return { ...dive, editId: dive.editIds[0]! };
}

function listDiveLogs(store: Store, { user }: Account): DiveLog[] {
  const dives = store.dives.filter(({ ownerId, deletedAt }) => ownerId === user.id && !deletedAt);
  return sortDives(dives)
    .map(({ id, ownerId, fields, sampleCount, deletedAt, updatedAt }, index): DiveLog => {
      const diveNo = user.earlierDiveCount + index + 1;
      return {
        ...fields,
        id,
        ownerId,
        sampleCount,
        deletedAt,
        updatedAt,
        diveNo,
        syncState: 'synced',
      };
    })
    .reverse();
}

function storeDive(store: Store, owner: Account, write: ValidDiveWrite): StoredDive {
  const previous = findById(store.dives, write.id);
  const dive = saveItem(store.dives, {
    id: write.id,
    ownerId: owner.id,
    fields: write.fields,
    profile: write.profile === undefined ? (previous?.profile ?? null) : write.profile,
    sampleCount: countSamplesAfterWrite(write.profile, previous),
    deletedAt: write.deleted ? getTimestamp() : null,
    updatedAt: issueUpdatedAt(previous?.updatedAt, new Date()),
    editIds: [write.editId, ...(previous?.editIds ?? [])],
    changeNo: (store.dives[0]?.changeNo ?? 0) + 1,
  });
  const site = findById(store.sites, write.fields.siteId);
  if (site) awardStamp(store, owner.id, 'site_visit', site.id);
  for (const milestone of getReachedMilestones(listDiveLogs(store, owner).length)) {
    awardStamp(store, owner.id, 'dive_milestone', String(milestone));
  }
  return dive;
}

function applyWrite(store: Store, owner: Account, input: DiveWrite): DiveWriteResult {
  const { id } = input;
  const stored = findById(store.dives, id);
  if (stored && stored.ownerId !== owner.id)
    return { status: 'refused', id, error: { code: 'id_taken' } };
  const { data: fields, error } = validateDive(input.fields, new Date());
  if (error) {
    return {
      status: 'refused',
      id,
      error: { code: 'invalid_input', fields: collectFieldErrors(error) },
    };
  }
  const write = { ...input, fields, profile: diveProfileSchema.nullish().parse(input.profile) };
  const decision = decideWrite(write, stored);
  const dive = stored && decision !== 'apply' ? stored : storeDive(store, owner, write);
  return {
    status: decision === 'conflict' ? 'conflict' : 'saved',
    id,
    serverCopy: convertToVersion(dive),
  };
}

export const diveRoutes = [
  handleEndpoint(diveEndpoints.listDiveLogs, ({ store, viewer, query }) =>
    takePage(listDiveLogs(store, viewer), query),
  ),
  handleEndpoint(diveEndpoints.putDiveLog, ({ store, viewer, params: { id }, body }) => {
    const { updatedAt, profile, ...fields } = body;
    const edit = { editId: randomUUID(), priorEditIds: [], deleted: false };
    const result = applyWrite(store, viewer, { id, updatedAt, profile, fields, ...edit });
    if (result.status === 'refused') {
      const { code, fields: fieldErrors } = result.error;
      throw new ApiError(code === 'id_taken' ? 'not_found' : 'invalid_input', {
        fields: fieldErrors,
      });
    }
    const serverCopy = listDiveLogs(store, viewer).find((dive) => dive.id === id);
    if (result.status === 'conflict')
      throw new ApiError('dive_conflict', { details: { serverCopy } });
    return serverCopy;
  }),
  handleEndpoint(diveEndpoints.getDiveLog, ({ store, viewer, params }) => ({
    ...getById(listDiveLogs(store, viewer), params.id),
    profile: getById(store.dives, params.id).profile,
  })),
  handleEndpoint(diveEndpoints.pushDiveWrites, ({ store, viewer, body }) => {
    const earlierStamps = new Set(store.stamps);
    const results = body.writes.map((write) => applyWrite(store, viewer, write));
    const earnedStamps = store.stamps.filter((stamp) => !earlierStamps.has(stamp));
    return { results, earnedStamps, cursor: null };
  }),
  handleEndpoint(diveEndpoints.pullDiveChanges, ({ store, viewer, query }) => {
    const clientChangeNo = Number(query.cursor ?? 0);
    const changedDives = store.dives
      .filter(({ ownerId, changeNo }) => ownerId === viewer.id && changeNo > clientChangeNo)
      .reverse();
    const batch = takeSyncBatch(changedDives, (dive) => dive.sampleCount);
    return {
      items: batch.map((dive) => ({ ...dive, serverCopy: convertToVersion(dive) })),
      nextCursor: String(batch.at(-1)?.changeNo ?? clientChangeNo),
      hasMore: batch.length < changedDives.length,
    };
  }),
];
