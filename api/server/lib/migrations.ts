import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';

async function readMigrations(directory: string): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(join(directory, fileName), 'utf8');
    migrations[basename(fileName, '.sql')] = {
      up: async (db) => {
        await sql.raw(statements).execute(db.withoutPlugins());
      },
    };
  }
  return migrations;
}

/** Applies the pending SQL files in `directory` in one transaction, up to `lastName` if given. */
export async function applyMigrations(
  db: Database,
  directory: string,
  lastName?: string,
): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => readMigrations(directory) },
    allowUnorderedMigrations: true,
  });
  const { error } = await (lastName ? migrator.migrateTo(lastName) : migrator.migrateToLatest());
  if (error) throw error;
}
