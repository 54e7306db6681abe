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

function applyChanges(pages: CatalogueChanges[]): void {
  const lastPage = pages.at(-1);
  if (!lastPage) return;
  const placesById = new Map(useCatalogueStore.getState().placesById);
  for (const { items, removedIds, isReset } of pages) {
    if (isReset) placesById.clear();
    for (const id of removedIds) placesById.delete(id);
    for (const place of items) placesById.set(place.id, place);
  }
  useCatalogueStore.setState({ placesById, cursor: lastPage.nextCursor });
}

async function pullChanges(storage: PlaceStorage | null): Promise<void> {
  const pendingPages: CatalogueChanges[] = [];
  let { cursor } = useCatalogueStore.getState();
  let hasMore = true;
  try {
    while (hasMore) {
      const page = await fetchChanges(cursor);
      if (page.nextCursor === cursor) return;
      const changes = { ...page, previousCursor: cursor, items: page.items.map(addSearchText) };
      pendingPages.push(changes);
      const { placesById, hasStorageFailed } = useCatalogueStore.getState();
      // Each update copies and indexes every place, so a long download updates when its size doubles.
      const pendingCount = pendingPages.reduce((count, { items }) => count + items.length, 0);
      if (pendingCount >= placesById.size) applyChanges(pendingPages.splice(0));
      // Storing a later page after a failed one would move the stored cursor past a gap.
      if (!hasStorageFailed) await storage?.writeChanges(changes).catch(reportStorageFailure);
      cursor = page.nextCursor;
      hasMore = page.hasMore;
    }
  } finally {
    applyChanges(pendingPages);
  }
}

/** Returns a job that loads the stored catalogue on its first run, and pulls changes if online. */
export function createCatalogueSync(): () => Promise<void> {
  let storagePromise: Promise<PlaceStorage | null> | undefined;

  return async () => {
    storagePromise ??= restoreCatalogue().catch(reportStorageFailure);
    const storage = await storagePromise;
    if (onlineManager.isOnline()) await pullChanges(storage);
  };
}
