import { runMigrations } from 'graphile-worker';
import { createWorkerLogger } from './jobs/worker';
import type { ServerContext } from './lib/context';
import { withConnection } from './lib/databaseConnection';
import { applyMigrations } from './lib/migrations';
import { MIGRATIONS_DIRECTORY } from './paths';
import { loadStarterGuides } from './services/guides/starterGuides';
import { loadStarterSpecies } from './services/marineLife/starterSpecies';
import { loadStarterSites } from './services/places/starterSites';

/** Migrates the database and loads the starter content. Concurrent callers run one at a time. */
export async function prepareDatabase(
  databaseUrl: string,
  { db, pool, logger }: Pick<ServerContext, 'db' | 'pool' | 'logger'>,
): Promise<void> {
  await withConnection(databaseUrl, async (lockConnection) => {
    await lockConnection.query(`SELECT pg_advisory_lock(hashtext('prepare_database'))`);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    await applyMigrations(db, MIGRATIONS_DIRECTORY);
    await loadStarterSites(db);
    await loadStarterSpecies(db);
    await loadStarterGuides(db);
  });
}
