import { dequal } from 'dequal/lite';
import { listChangedFields } from './difference';
import type { DiveFields } from './dive';
import {
  MAX_TRACKED_EDIT_IDS,
  type DiveRefusal,
  type DiveVersion,
  type DiveWriteResult,
} from './sync';

export type SyncState = 'local' | 'synced' | 'conflict';

/** A dive as a device stores it. Its profile is stored separately. */
export interface LocalDive {
  id: string;
  fields: DiveFields;
  sampleCount: number;
  deletedAt: string | null;
  syncState: SyncState;
  /** The `updatedAt` of the server version that this copy is based on. */
  updatedAt: string | null;
  /** Unacknowledged edits, oldest first. Empty when synced. */
  editIds: string[];
  /** The unacknowledged edit that changed the profile. */
  profileEditId: string | null;
  /** The fields before the unacknowledged edits. They show which side of a conflict changed what. */
  baseFields: DiveFields | null;
  /** The other version, in a conflict. */
  serverCopy: DiveVersion | null;
  /** Why the server refused the last push. */
  refusal: DiveRefusal | null;
}

export interface LocalEdit {
  editId: string;
  fields: DiveFields;
  deletedAt: string | null;
  /** Set only when the edit replaces or removes the profile. */
  sampleCount?: number;
}

const NO_PENDING_CHANGES = {
  editIds: [],
  profileEditId: null,
  baseFields: null,
  serverCopy: null,
  refusal: null,
};

export function createSyncedDive({ editId: _editId, ...version }: DiveVersion): LocalDive {
  return { ...version, ...NO_PENDING_CHANGES, syncState: 'synced' };
}

/** Applies an edit made on this device. A conflict stays open until it is resolved. */
export function applyLocalEdit(
  id: string,
  dive: LocalDive | undefined,
  edit: LocalEdit,
): LocalDive {
  return {
    id,
    fields: edit.fields,
    deletedAt: edit.deletedAt,
    sampleCount: edit.sampleCount ?? dive?.sampleCount ?? 0,
    syncState: dive?.syncState === 'conflict' ? 'conflict' : 'local',
    updatedAt: dive?.updatedAt ?? null,
    editIds: [...(dive?.editIds ?? []), edit.editId].slice(-MAX_TRACKED_EDIT_IDS),
    profileEditId: edit.sampleCount === undefined ? (dive?.profileEditId ?? null) : edit.editId,
    baseFields: dive?.syncState === 'synced' ? dive.fields : (dive?.baseFields ?? null),
    serverCopy: dive?.serverCopy ?? null,
    refusal: null,
  };
}

/** Makes `serverCopy` the base of the dive's unacknowledged edits, which ends a conflict. */
export function rebaseDive(dive: LocalDive, serverCopy: DiveVersion): LocalDive {
  const { updatedAt, fields } = serverCopy;
  return {
    ...dive,
    syncState: 'local',
    updatedAt,
    baseFields: fields,
    serverCopy: null,
    refusal: null,
  };
}

export function hasSameContent(
  left: Pick<LocalDive, 'fields' | 'deletedAt'>,
  right: Pick<LocalDive, 'fields' | 'deletedAt'>,
): boolean {
  const haveSameDeletion = (left.deletedAt === null) === (right.deletedAt === null);
  return haveSameDeletion && listChangedFields(left.fields, right.fields).length === 0;
}

/** Applies the server's result for `sent`. `dive` is the current state, which can be newer. */
export function applyPushResult(
  dive: LocalDive,
  sent: LocalDive,
  result: DiveWriteResult,
): LocalDive {
  const sentEditId = sent.editIds.at(-1);
  const sentIndex = dive.editIds.findIndex((editId) => editId === sentEditId);
  // Another browser tab has already settled this edit.
  if (sentIndex === -1) return dive;
  const laterEditIds = dive.editIds.slice(sentIndex + 1);

  if (result.status === 'refused') {
    if (laterEditIds.length > 0 || dequal(dive.refusal, result.error)) return dive;
    return { ...dive, refusal: result.error };
  }
  const { serverCopy } = result;
  if (result.status === 'conflict') {
    if (laterEditIds.includes(serverCopy.editId)) return dive;
    return { ...dive, syncState: 'conflict', serverCopy, refusal: null };
  }
  if (laterEditIds.length === 0) return createSyncedDive(serverCopy);
  // Another device edited on top of the sent edit, so the next push reports the conflict.
  if (serverCopy.editId !== sentEditId && !hasSameContent(serverCopy, sent)) return dive;
  const profileEditId = dive.profileEditId === sent.profileEditId ? null : dive.profileEditId;
  return { ...rebaseDive(dive, serverCopy), editIds: laterEditIds, profileEditId };
}

/** Applies a pulled version. Unacknowledged edits are kept: their push decides about a conflict. */
export function applyPulledVersion(
  dive: LocalDive | undefined,
  serverCopy: DiveVersion,
): LocalDive {
  if (!dive || dive.editIds.at(-1) === serverCopy.editId) return createSyncedDive(serverCopy);
  if (dive.updatedAt !== null && serverCopy.updatedAt < dive.updatedAt) return dive;
  if (dive.syncState === 'synced') return createSyncedDive(serverCopy);
  const sampleCount = dive.profileEditId ? dive.sampleCount : serverCopy.sampleCount;
  return { ...dive, sampleCount, serverCopy: dive.serverCopy && serverCopy };
}

/**
 * Applies a form that was opened on `original`. Fields that another device changed meanwhile are
 * kept; if the form changed one of them too, or the dive was deleted, the result is a conflict.
 */
export function applyFormEdit(dive: LocalDive, original: DiveFields, edit: LocalEdit): LocalDive {
  const editedNames = listChangedFields(original, edit.fields);
  const editedValues = Object.fromEntries(editedNames.map((name) => [name, edit.fields[name]]));
  const edited = applyLocalEdit(dive.id, dive, {
    ...edit,
    fields: { ...dive.fields, ...editedValues },
  });
  if (dive.syncState !== 'synced' || dive.updatedAt === null) return edited;

  const remoteNames = listChangedFields(original, dive.fields);
  const overwritesRemoteChange = listChangedFields(dive.fields, edited.fields).some((name) =>
    remoteNames.includes(name),
  );
  if (!overwritesRemoteChange && dive.deletedAt === null) return edited;
  const { id, fields, sampleCount, deletedAt, updatedAt } = dive;
  // A synced dive does not keep its edit id, and a conflict does not read it.
  const serverCopy = { id, fields, sampleCount, deletedAt, updatedAt, editId: id };
  return { ...edited, syncState: 'conflict', baseFields: original, serverCopy };
}
