import { placeEndpoints, type PlaceChanges } from '@sumbi/core/places/endpoints';
import { addSearchText, type SearchablePlace } from '@sumbi/core/places/placeSearch';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { callApi } from '../../../services/api/api';
import { hasErrorCode } from '../../../services/api/apiClient';
import { openPlaceStorage } from '../../../services/placeStorage/openPlaceStorage';
import type { CatalogueChanges, PlaceStorage } from '../../../services/placeStorage/placeStorage';

const PAGE_TIMEOUT_MS = 60_000;

interface CatalogueState {
  placesById: ReadonlyMap<string, SearchablePlace>;
  /** The position of `placesById` in the server's changes. Null until anything is loaded. */
  cursor: string | null;
  /** True if the device refused to store the catalogue, which then lives in memory only. */
  hasStorageFailed: boolean;
}

export const useCatalogueStore = create<CatalogueState>(() => ({
  placesById: new Map(),
  cursor: null,
  hasStorageFailed: false,
}));

export function useIsCatalogueLoaded(): boolean {
  return useCatalogueStore((state) => state.cursor !== null);
}

function reportStorageFailure(error: unknown): null {
  console.warn('The place catalogue could not be stored', error);
  useCatalogueStore.setState({ hasStorageFailed: true });
  return null;
}

async function restoreCatalogue(): Promise<PlaceStorage> {
  const storage = await openPlaceStorage();
  const { places, cursor } = await storage.readCatalogue();
  const placesById = new Map(places.map((place) => [place.id, place]));
  useCatalogueStore.setState({ placesById, cursor, hasStorageFailed: false });
  return storage;
}

async function fetchChanges(cursor: string | null): Promise<PlaceChanges> {
  try {
    const query = { cursor: cursor ?? undefined };
    return await callApi(
      placeEndpoints.pullPlaceChanges,
      { query },
      { timeoutMs: PAGE_TIMEOUT_MS },
    );
  } catch (error) {
    if (cursor && hasErrorCode(error, 'invalid_cursor')) return fetchChanges(null);
    throw error;
  }
}

function applyChanges({ items, removedIds, isReset, nextCursor }: CatalogueChanges): void {
  useCatalogueStore.setState((state) => {
    const placesById = new Map(isReset ? [] : state.placesById);
    for (const id of removedIds) placesById.delete(id);
    for (const place of items) placesById.set(place.id, place);
    return { placesById, cursor: nextCursor };
  });
}

/** Returns a job that loads the stored catalogue on its first run, and pulls changes if online. */
export function createCatalogueSync(): () => Promise<void> {
  let storagePromise: Promise<PlaceStorage | null> | undefined;

  return async () => {
    storagePromise ??= restoreCatalogue().catch(reportStorageFailure);
    const storage = await storagePromise;
    let hasMore = onlineManager.isOnline();
    while (hasMore) {
      const { cursor, hasStorageFailed } = useCatalogueStore.getState();
      const page = await fetchChanges(cursor);
      if (page.nextCursor === cursor) return;
      const changes = { ...page, previousCursor: cursor, items: page.items.map(addSearchText) };
      applyChanges(changes);
      // Storing a later page after a failed one would move the stored cursor past a gap.
      if (!hasStorageFailed) await storage?.writeChanges(changes).catch(reportStorageFailure);
      hasMore = page.hasMore;
    }
  };
}
