import type { SearchablePlace } from '@sumbi/core/places/placeSearch';

export interface StoredCatalogue {
  places: SearchablePlace[];
  /** Null before the first page of changes. */
  cursor: string | null;
}

export interface CatalogueChanges {
  items: SearchablePlace[];
  removedIds: string[];
  /** Removes all stored places first. */
  isReset: boolean;
  /** The cursor with which these changes were requested. */
  previousCursor: string | null;
  nextCursor: string;
}

/** The device's copy of the public catalogue, a row per place. All accounts share it. */
export interface PlaceStorage {
  readCatalogue(): Promise<StoredCatalogue>;
  /** Stores the changes and their cursor in one transaction. Calls must not overlap. */
  writeChanges(changes: CatalogueChanges): Promise<void>;
}
