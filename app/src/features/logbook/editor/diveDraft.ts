import type { DiveFields } from '@sumbi/core/dives/dive';
import { getNextSequenceNo } from '@sumbi/core/dives/nextDive';
import type { UnitSystem } from '@sumbi/core/dives/units';
import { randomUUID } from 'expo-crypto';
import { deleteLocalMedia } from '../../../services/media/localMedia';
import { createAccountValue, type StoredValue } from '../../../services/storage/storedValue';
import { addDivePhotos, removeDivePhotos } from '../photos/pendingPhotos';
import type { ActiveLogbook } from '../sync/activeLogbook';
import { buildFormValues, type DiveBase, type DiveFormValues } from './diveFormValues';

/** What the editor opens. A new dive has an `id` only when it completes an offer. */
export type EditorTarget =
  { isNew: true; id?: string; base: DiveBase } | { isNew: false; id: string; base: DiveFields };

export type DiveDraft = EditorTarget & {
  id: string;
  /** The units that `values` were typed in, which outlast a change of the preference. */
  units: UnitSystem;
  values: DiveFormValues;
};

/** An account has one draft of a new dive, and one for each dive or offer that it was editing. */
export function getDraftStorage(userId: string, targetId = 'new'): StoredValue<DiveDraft> {
  return createAccountValue(userId, `diveDraft.${targetId}`);
}

export function createDraft(target: EditorTarget, units: UnitSystem): DiveDraft {
  const values = buildFormValues(target.base, units);
  return { ...target, id: target.id ?? randomUUID(), units, values };
}

export async function readDraft(
  { logbook }: ActiveLogbook,
  storage: StoredValue<DiveDraft>,
): Promise<DiveDraft | null> {
  const draft = await storage.read();
  // The app can be closed between saving a dive and removing its draft.
  const wasSaved = draft?.isNew && logbook.store.getState().divesById.has(draft.id);
  return wasSaved ? null : draft;
}

export async function discardDraft(storage: StoredValue<DiveDraft>): Promise<void> {
  const draft = await storage.read();
  await storage.remove();
  await Promise.all(draft?.values.addedPhotos.map(deleteLocalMedia) ?? []);
}

/** Writes the dive and queues its photos. Repeating it after a failure is safe. */
export async function saveDraftToLog(
  active: ActiveLogbook,
  draft: DiveDraft,
  fields: DiveFields,
): Promise<void> {
  const { logbook, userId } = active;
  // Queued first, so that a dive is never saved without its photos.
  await addDivePhotos(userId, draft.id, draft.values.addedPhotos);
  if (draft.isNew) {
    const sequenceNo =
      draft.base.sequenceNo || getNextSequenceNo(logbook.store.getState().orderedDives);
    await logbook.saveDives([{ id: draft.id, fields: { ...fields, sequenceNo } }]);
  } else {
    await logbook.saveFormEdit(draft.id, draft.base, fields);
  }
  await removeDivePhotos(active, draft.id, draft.values.removedPhotoIds);
}
