import { listChangedFields } from './difference';
import type { DiveFields } from './dive';
import type { DiveProfile } from './profile';
import type { DiveWrite } from './sync';

export interface ValidDiveWrite extends DiveWrite {
  fields: DiveFields;
  profile?: DiveProfile | null;
}

export interface StoredDiveState {
  /** Null for a tombstone. */
  fields: DiveFields | null;
  sampleCount: number;
  deletedAt: string | null;
  updatedAt: string;
  /** Recently applied edits, newest first. */
  editIds: string[];
}

/** `repeat` means that the server already holds the write, so it succeeds and changes nothing. */
export type WriteDecision = 'apply' | 'repeat' | 'conflict';

export function countSamplesAfterWrite(
  profile: DiveProfile | null | undefined,
  stored: { sampleCount: number } | undefined,
): number {
  if (profile === undefined) return stored?.sampleCount ?? 0;
  return profile?.timeSec.length ?? 0;
}

function hasSameContent(write: ValidDiveWrite, stored: StoredDiveState): boolean {
  if (write.deleted !== (stored.deletedAt !== null)) return false;
  if (stored.fields === null) return true;
  return (
    countSamplesAfterWrite(write.profile, stored) === stored.sampleCount &&
    listChangedFields(write.fields, stored.fields).length === 0
  );
}

/** Decides from server-issued values and edit ids only, never from a device's clock. */
export function decideWrite(
  write: ValidDiveWrite,
  stored: StoredDiveState | undefined,
): WriteDecision {
  if (!stored) return 'apply';
  if (stored.editIds.includes(write.editId)) return 'repeat';
  const isBasedOnStoredVersion =
    write.updatedAt !== null && Date.parse(write.updatedAt) === Date.parse(stored.updatedAt);
  const followsOwnEdit = write.priorEditIds.some((editId) => editId === stored.editIds[0]);
  if (isBasedOnStoredVersion || followsOwnEdit) return 'apply';
  return hasSameContent(write, stored) ? 'repeat' : 'conflict';
}

/** Returns a timestamp after `previousUpdatedAt`, even if the server's clock moved backwards. */
export function issueUpdatedAt(previousUpdatedAt: string | undefined, now: Date): string {
  const earliestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
