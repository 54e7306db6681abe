import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createSerialQueue } from '../../lib/serialQueue';
import type { DiveStorage, DiveStorageChanges } from './diveStorage';

type TableName = 'dives' | 'profiles' | 'sync_state';

/** Append only. `PRAGMA user_version` holds the number of entries that have been applied. */
const MIGRATIONS = [
  `CREATE TABLE dives (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE profiles (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE sync_state (id TEXT PRIMARY KEY, json TEXT NOT NULL);`,
];

// Each call into the native module is slow, so rows are written in batches.
const ROWS_PER_INSERT = 100;

async function migrateDatabase(database: SQLiteDatabase): Promise<void> {
  // FULL makes a committed save survive a power loss.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;
  await database.withTransactionAsync(() =>
    database.execAsync(
      `${pendingMigrations.join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`,
    ),
  );
}

async function readRows<Value>(
  database: SQLiteDatabase,
  table: TableName,
  ids: string[],
): Promise<Map<string, Value>> {
  const rows = await database.getAllAsync<{ id: string; json: string }>(
    `SELECT id, json FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, JSON.parse(row.json)]));
}

async function writeRows(
  database: SQLiteDatabase,
  table: TableName,
  values: Map<string, unknown>,
): Promise<void> {
  const removedIds = [...values.keys()].filter((id) => values.get(id) === null);
  if (removedIds.length > 0) {
    await database.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(removedIds),
    ]);
  }
  const entries = [...values].filter(([, value]) => value !== null);
  for (let start = 0; start < entries.length; start += ROWS_PER_INSERT) {
    const batch = entries.slice(start, start + ROWS_PER_INSERT);
    await database.runAsync(
      `INSERT OR REPLACE INTO ${table} (id, json) VALUES ${batch.map(() => '(?, ?)').join()}`,
      batch.flatMap(([id, value]) => [id, JSON.stringify(value)]),
    );
  }
}

async function createDiveStorage(userId: string): Promise<DiveStorage> {
  const database = await openDatabaseAsync(`logbook-${userId}.db`);
  await migrateDatabase(database);
  // Any query made during withTransactionAsync joins that transaction, so all access is serial.
  const runSerially = createSerialQueue();
  return {
    async readAllDives() {
      const rows = await runSerially(() =>
        database.getAllAsync<{ json: string }>('SELECT json FROM dives'),
      );
      return rows.map((row) => JSON.parse(row.json));
    },
    readProfiles: (ids) => runSerially(() => readRows<DiveProfile>(database, 'profiles', ids)),
    async readCursor() {
      const values = await runSerially(() => readRows<string>(database, 'sync_state', ['cursor']));
      return values.get('cursor') ?? null;
    },
    async updateDives(ids, computeChanges) {
      let changes: DiveStorageChanges = { dives: new Map() };
      await runSerially(() =>
        database.withTransactionAsync(async () => {
          changes = computeChanges(await readRows<LocalDive>(database, 'dives', ids));
          await writeRows(database, 'dives', changes.dives);
          if (changes.profiles) await writeRows(database, 'profiles', changes.profiles);
          if (changes.cursor !== undefined) {
            await writeRows(database, 'sync_state', new Map([['cursor', changes.cursor]]));
          }
        }),
      );
      return changes;
    },
  };
}

const storagesByUserId = new Map<string, Promise<DiveStorage>>();

/**
 * Opens each account's database once per launch. expo-sqlite shares one native connection among
 * the handles of a name, and Android closes it when any of them is garbage collected.
 */
export async function openDiveStorage(userId: string): Promise<DiveStorage> {
  const storage = storagesByUserId.get(userId) ?? createDiveStorage(userId);
  storagesByUserId.set(userId, storage);
  try {
    return await storage;
  } catch (error) {
    storagesByUserId.delete(userId);
    throw error;
  }
}
