import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import { openDB, unwrap, type DBSchema } from 'idb';
import type { DiveStorage } from './diveStorage';

interface LogbookSchema extends DBSchema {
  dives: { key: string; value: LocalDive };
  profiles: { key: string; value: DiveProfile };
  syncState: { key: string; value: string };
}

const SCHEMA_VERSION = 1;

async function readValues<Value>(
  store: { get(id: string): Promise<Value | undefined> },
  ids: string[],
): Promise<Map<string, Value>> {
  const values = await Promise.all(ids.map((id) => store.get(id)));
  return new Map(ids.flatMap((id, index) => (values[index] ? [[id, values[index]]] : [])));
}

// Takes the unwrapped store: the transaction reports a failure once, not once per request.
function writeValues(store: IDBObjectStore, values: Map<string, unknown>): void {
  for (const [id, value] of values) {
    if (value === null) store.delete(id);
    else store.put(value, id);
  }
}

export async function openDiveStorage(userId: string): Promise<DiveStorage> {
  const databaseName = `logbook-${userId}`;
  const database = await openDB<LogbookSchema>(databaseName, SCHEMA_VERSION, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('dives');
      newDatabase.createObjectStore('profiles');
      newDatabase.createObjectStore('syncState');
    },
    // Lets a newer version of the app upgrade the database in another tab.
    blocking: () => database.close(),
  });
  // Asks the browser not to evict unsynced dives when disk space is low.
  void globalThis.navigator?.storage?.persist();
  const tabChannel = new BroadcastChannel(databaseName);
  return {
    readAllDives: () => database.getAll('dives'),
    readProfiles: (ids) => readValues(database.transaction('profiles').store, ids),
    readCursor: async () => (await database.get('syncState', 'cursor')) ?? null,
    async updateDives(ids, computeChanges) {
      const transaction = database.transaction(['dives', 'profiles', 'syncState'], 'readwrite', {
        durability: 'strict',
      });
      const rawTransaction = unwrap(transaction);
      const pendingChanges = readValues(transaction.objectStore('dives'), ids).then((current) => {
        try {
          const changes = computeChanges(current);
          writeValues(rawTransaction.objectStore('dives'), changes.dives);
          if (changes.profiles)
            writeValues(rawTransaction.objectStore('profiles'), changes.profiles);
          if (changes.cursor !== undefined) {
            writeValues(
              rawTransaction.objectStore('syncState'),
              new Map([['cursor', changes.cursor]]),
            );
          }
          return changes;
        } catch (error) {
          // IndexedDB would otherwise commit the requests made before the exception.
          transaction.abort();
          throw error;
        }
      });
      const [changes] = await Promise.all([pendingChanges, transaction.done]);
      if (changes.dives.size > 0) tabChannel.postMessage([...changes.dives.keys()]);
      return changes;
    },
    onExternalChange(listener) {
      tabChannel.onmessage = async ({ data: ids }: MessageEvent<string[]>) => {
        const dives = await readValues(database.transaction('dives').store, ids);
        listener(new Map(ids.map((id) => [id, dives.get(id) ?? null])));
      };
    },
  };
}
