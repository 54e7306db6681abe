import type { SearchablePlace } from '@sumbi/core/places/placeSearch';
import { openDB, unwrap, type DBSchema } from 'idb';
import type { PlaceStorage } from './placeStorage';

interface CatalogueSchema extends DBSchema {
  places: { key: string; value: SearchablePlace };
  syncState: { key: 'cursor'; value: string };
}

// The catalogue is a cache of server data, so an older version's copy is dropped, not migrated.
const SCHEMA_VERSION = 1;

export async function openPlaceStorage(): Promise<PlaceStorage> {
  const database = await openDB<CatalogueSchema>('places', SCHEMA_VERSION, {
    upgrade(newDatabase) {
      for (const name of [...newDatabase.objectStoreNames]) newDatabase.deleteObjectStore(name);
      newDatabase.createObjectStore('places', { keyPath: 'id' });
      newDatabase.createObjectStore('syncState');
    },
    blocking: () => database.close(),
  });

  return {
    async readCatalogue() {
      // One transaction, because another tab may be writing.
      const transaction = database.transaction(['places', 'syncState']);
      const [places, cursor = null] = await Promise.all([
        transaction.objectStore('places').getAll(),
        transaction.objectStore('syncState').get('cursor'),
      ]);
      return { places, cursor };
    },

    async writeChanges({ items, removedIds, isReset, previousCursor, nextCursor }) {
      const transaction = database.transaction(['places', 'syncState'], 'readwrite');
      const storedCursor = await transaction.objectStore('syncState').get('cursor');
      // Another tab has written since, so these changes could leave a gap in its copy.
      if (!isReset && storedCursor !== previousCursor) return;
      // Unwrapped stores create no promise per request. The transaction reports any failure.
      const places = unwrap(transaction).objectStore('places');
      if (isReset) places.clear();
      for (const id of removedIds) places.delete(id);
      for (const place of items) places.put(place);
      unwrap(transaction).objectStore('syncState').put(nextCursor, 'cursor');
      await transaction.done;
    },
  };
}
