import type { SearchablePlace } from '@sumbi/core/places/placeSearch';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { PlaceStorage } from './placeStorage';

// The catalogue is a cache of server data, so another version's copy is dropped, not migrated.
const SCHEMA_VERSION = 1;
const CREATE_SCHEMA = `
  DROP TABLE IF EXISTS places;
  DROP TABLE IF EXISTS sync_state;
  CREATE TABLE places (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE sync_state (cursor TEXT);
  INSERT INTO sync_state VALUES (NULL);
  PRAGMA user_version = ${SCHEMA_VERSION};`;

// Parsing in batches leaves the JavaScript thread free for touches in between.
const ROWS_PER_READ = 1000;

async function readPlaces(database: SQLiteDatabase): Promise<SearchablePlace[]> {
  const places: SearchablePlace[] = [];
  let rows: { json: string }[];
  do {
    rows = await database.getAllAsync('SELECT json FROM places WHERE id > ? ORDER BY id LIMIT ?', [
      places.at(-1)?.id ?? '',
      ROWS_PER_READ,
    ]);
    for (const row of rows) places.push(JSON.parse(row.json));
  } while (rows.length === ROWS_PER_READ);
  return places;
}

export async function openPlaceStorage(): Promise<PlaceStorage> {
  const database = await openDatabaseAsync('places.db');
  await database.execAsync('PRAGMA journal_mode = WAL');
  const version = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (version?.user_version !== SCHEMA_VERSION) {
    await database.withTransactionAsync(() => database.execAsync(CREATE_SCHEMA));
  }

  return {
    async readCatalogue() {
      const state = await database.getFirstAsync<{ cursor: string | null }>(
        'SELECT cursor FROM sync_state',
      );
      return { places: await readPlaces(database), cursor: state?.cursor ?? null };
    },

    writeChanges: ({ items, removedIds, isReset, nextCursor }) =>
      database.withTransactionAsync(async () => {
        if (isReset) await database.runAsync('DELETE FROM places');
        await database.runAsync('DELETE FROM places WHERE id IN (SELECT value FROM json_each(?))', [
          JSON.stringify(removedIds),
        ]);
        await database.runAsync(
          `INSERT OR REPLACE INTO places SELECT json_extract(value, '$.id'), value FROM json_each(?)`,
          [JSON.stringify(items)],
        );
        await database.runAsync('UPDATE sync_state SET cursor = ?', [nextCursor]);
      }),
  };
}
