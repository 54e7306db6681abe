import type { DiveFields, Tank } from '@sumbi/core/dives/dive';
import { applyLocalEdit, type LocalDive } from '@sumbi/core/dives/localDive';
import { removeFillValues } from '@sumbi/core/logFiles/review/mergeFields';
import type { DiveAddition, DiveMerge } from '@sumbi/core/logFiles/review/planImport';
import { randomUUID } from 'expo-crypto';
import { updatePreferences, usePreferenceStore } from '../../../stores/preferenceStore';
import type { Logbook } from '../../logbook/sync/logbook';

export interface ImportChanges {
  additions: DiveAddition[];
  merges: DiveMerge[];
  /** Null keeps the numbering. */
  earlierDiveCount: number | null;
}

/** What an undo needs. It is stored as JSON. */
export interface ImportReceipt {
  importedAt: string;
  addedIds: string[];
  merges: {
    id: string;
    fillValues: Partial<DiveFields>;
    previousTanks?: Tank[];
    hasAddedProfile: boolean;
  }[];
  earlierDiveCount: { before: number; after: number } | null;
}

/** Saves all dives or none. */
export async function saveImport(logbook: Logbook, changes: ImportChanges): Promise<ImportReceipt> {
  const additions = changes.additions.map(({ fields, profile }) => ({
    id: randomUUID(),
    fields,
    profile,
  }));
  await logbook.saveDives(
    [...additions, ...changes.merges].map(({ id, fields, profile }) => ({
      id,
      fields,
      profile: profile ?? undefined,
    })),
  );
  const before = usePreferenceStore.getState().preferences.earlierDiveCount;
  const after = changes.earlierDiveCount;
  if (after !== null) updatePreferences({ earlierDiveCount: after });
  return {
    importedAt: new Date().toISOString(),
    addedIds: additions.map(({ id }) => id),
    merges: changes.merges.map(({ id, fillValues, previousTanks, profile }) => ({
      id,
      fillValues,
      previousTanks,
      hasAddedProfile: profile !== null,
    })),
    earlierDiveCount: after === null ? null : { before, after },
  };
}

/** Deletes the added dives and reverts the merges in one transaction, then the numbering. */
export async function undoImport(logbook: Logbook, receipt: ImportReceipt): Promise<void> {
  const mergesById = new Map(receipt.merges.map((merge) => [merge.id, merge]));
  const now = new Date().toISOString();
  await logbook.commitChanges([...receipt.addedIds, ...mergesById.keys()], (current) => {
    const changes = { dives: new Map<string, LocalDive>(), profiles: new Map<string, null>() };
    for (const [id, dive] of current) {
      const merge = mergesById.get(id);
      const edit = {
        editId: randomUUID(),
        fields: merge
          ? removeFillValues(dive.fields, merge.fillValues, merge.previousTanks)
          : dive.fields,
        deletedAt: merge ? dive.deletedAt : (dive.deletedAt ?? now),
        sampleCount: merge?.hasAddedProfile ? 0 : undefined,
      };
      changes.dives.set(id, applyLocalEdit(id, dive, edit));
      if (merge?.hasAddedProfile) changes.profiles.set(id, null);
    }
    return changes;
  });
  logbook.onLocalEdit();
  const { earlierDiveCount } = usePreferenceStore.getState().preferences;
  if (receipt.earlierDiveCount?.after === earlierDiveCount) {
    updatePreferences({ earlierDiveCount: receipt.earlierDiveCount.before });
  }
}
