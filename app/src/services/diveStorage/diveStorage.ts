import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { DiveProfile } from '@sumbi/core/dives/profile';

/** What one transaction writes. A null value removes the dive or the profile. */
export interface DiveStorageChanges {
  dives: Map<string, LocalDive | null>;
  profiles?: Map<string, DiveProfile | null>;
  /** The sync cursor. Null resets it. */
  cursor?: string | null;
}

/** One account's dives on this device. */
export interface DiveStorage {
  readAllDives(): Promise<LocalDive[]>;
  readProfiles(ids: string[]): Promise<Map<string, DiveProfile>>;
  readCursor(): Promise<string | null>;
  /** Reads the dives with `ids`, and writes the result of `computeChanges`, in one transaction. */
  updateDives(
    ids: string[],
    computeChanges: (current: Map<string, LocalDive>) => DiveStorageChanges,
  ): Promise<DiveStorageChanges>;
  /** Reports the changes that another browser tab commits. */
  onExternalChange?(listener: (dives: DiveStorageChanges['dives']) => void): void;
}
