import type { DiveFields } from '@sumbi/core/dives/dive';
import {
  applyFormEdit,
  applyLocalEdit,
  createSyncedDive,
  hasSameContent,
  rebaseDive,
  type LocalDive,
} from '@sumbi/core/dives/localDive';
import { sortDives } from '@sumbi/core/dives/order';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiveStorage, DiveStorageChanges } from '../../../services/diveStorage/diveStorage';
import { throwStorageError } from '../../../services/storage/storageError';

export interface LogbookState {
  /** Every stored dive, deleted ones included. */
  divesById: ReadonlyMap<string, LocalDive>;
  /** The dives that are not deleted, oldest first: `diveNo` is index + 1 + earlierDiveCount. */
  orderedDives: readonly LocalDive[];
}

export interface DiveSave {
  id: string;
  /** The result of `validateDive`. */
  fields: DiveFields;
  /** Absent to keep the stored profile, null to remove it. */
  profile?: DiveProfile | null;
}

export interface LogbookDependencies {
  storage: DiveStorage;
  createId(): string;
  getNow(): Date;
}

export type DiveContent = Pick<LocalDive, 'fields' | 'deletedAt'>;

/** One account's dives on this device. Every write is durable before its promise resolves. */
export class Logbook {
  readonly store: StoreApi<LogbookState> = createStore(() => ({
    divesById: new Map(),
    orderedDives: [],
  }));
  readonly storage: DiveStorage;
  /** Called after each edit made on this device. */
  onLocalEdit: () => void = () => undefined;

  private constructor(private readonly dependencies: LogbookDependencies) {
    this.storage = dependencies.storage;
  }

  static async open(dependencies: LogbookDependencies): Promise<Logbook> {
    const logbook = new Logbook(dependencies);
    const dives = await logbook.storage.readAllDives();
    logbook.publishChanges(new Map(dives.map((dive) => [dive.id, dive])));
    logbook.storage.onExternalChange?.((changedDives) => logbook.publishChanges(changedDives));
    return logbook;
  }

  /** Creates or replaces dives, all or none. A deleted dive with the same id is restored. */
  async saveDives(saves: DiveSave[]): Promise<void> {
    await this.commitChanges(
      saves.map((save) => save.id),
      (current) => {
        const changes = { dives: new Map(), profiles: new Map() };
        for (const { id, fields, profile } of saves) {
          const sampleCount = profile === undefined ? undefined : (profile?.timeSec.length ?? 0);
          const edit = {
            editId: this.dependencies.createId(),
            fields,
            deletedAt: null,
            sampleCount,
          };
          changes.dives.set(id, applyLocalEdit(id, current.get(id), edit));
          if (profile !== undefined) changes.profiles.set(id, profile);
        }
        return changes;
      },
    );
    this.onLocalEdit();
  }

  /** Saves a form that was opened on `original`, without overwriting changes that arrived since. */
  async saveFormEdit(id: string, original: DiveFields, fields: DiveFields): Promise<void> {
    await this.commitChanges([id], (current) => {
      const dive = current.get(id);
      const edit = { editId: this.dependencies.createId(), fields, deletedAt: null };
      const edited = dive ? applyFormEdit(dive, original, edit) : applyLocalEdit(id, dive, edit);
      return { dives: new Map([[id, edited]]) };
    });
    this.onLocalEdit();
  }

  /** Replaces each dive's fields with the result of `update`, which receives the stored fields. */
  updateFields(ids: string[], update: (fields: DiveFields) => DiveFields): Promise<void> {
    return this.editDives(ids, (dive) =>
      this.applyContent(dive, { ...dive, fields: update(dive.fields) }),
    );
  }

  deleteDives(ids: string[]): Promise<void> {
    const deletedAt = this.dependencies.getNow().toISOString();
    return this.editDives(ids, (dive) => this.applyContent(dive, { ...dive, deletedAt }));
  }

  restoreDives(ids: string[]): Promise<void> {
    return this.editDives(ids, (dive) => this.applyContent(dive, { ...dive, deletedAt: null }));
  }

  /**
   * Ends a conflict with the content that the diver chose. The conflict stays open if a version
   * newer than `seenUpdatedAt` has arrived, because the diver has not seen that one.
   */
  resolveConflict(id: string, seenUpdatedAt: string, content: DiveContent): Promise<void> {
    return this.editDives([id], (dive) => {
      const { serverCopy } = dive;
      if (serverCopy?.updatedAt !== seenUpdatedAt) return dive;
      if (hasSameContent(content, serverCopy) && !dive.profileEditId)
        return createSyncedDive(serverCopy);
      // The server drops the profile of a purged dive, so keeping the dive sends it again.
      const resendsProfile = dive.sampleCount > 0 && serverCopy.sampleCount === 0;
      return applyLocalEdit(id, rebaseDive(dive, serverCopy), {
        editId: this.dependencies.createId(),
        fields: content.fields,
        deletedAt: content.deletedAt,
        sampleCount: resendsProfile ? dive.sampleCount : undefined,
      });
    });
  }

  /** Removes every dive that the server also has. Unsynced work stays for the next sign-in. */
  async removeSyncedDives(): Promise<void> {
    await this.commitChanges([...this.store.getState().divesById.keys()], (current) => {
      const syncedDives = [...current.values()].filter((dive) => dive.syncState === 'synced');
      const removals = new Map(syncedDives.map((dive) => [dive.id, null]));
      return { dives: removals, profiles: removals, cursor: null };
    });
  }

  /** Runs one storage transaction and publishes its result to the screens. */
  async commitChanges(...args: Parameters<DiveStorage['updateDives']>): Promise<void> {
    const changes = await this.storage.updateDives(...args).catch(throwStorageError);
    this.publishChanges(changes.dives);
  }

  private applyContent(dive: LocalDive, { fields, deletedAt }: DiveContent): LocalDive {
    return applyLocalEdit(dive.id, dive, {
      editId: this.dependencies.createId(),
      fields,
      deletedAt,
    });
  }

  private async editDives(ids: string[], edit: (dive: LocalDive) => LocalDive): Promise<void> {
    await this.commitChanges(ids, (current) => ({
      dives: new Map([...current].map(([id, dive]) => [id, edit(dive)])),
    }));
    this.onLocalEdit();
  }

  private publishChanges(changedDives: DiveStorageChanges['dives']): void {
    if (changedDives.size === 0) return;
    const state = this.store.getState();
    const divesById = new Map(state.divesById);
    // Starting from the previous order keeps the sort close to linear.
    const activeDives = state.orderedDives.filter((dive) => !changedDives.has(dive.id));
    for (const [id, dive] of changedDives) {
      if (dive) divesById.set(id, dive);
      else divesById.delete(id);
      if (dive?.deletedAt === null) activeDives.push(dive);
    }
    this.store.setState({ divesById, orderedDives: sortDives(activeDives) });
  }
}
