import { withConnection } from '@sumbi/api/server/lib/databaseConnection';
import {
  loadEnvironmentFile,
  parseSettings,
  settingsSchema,
  SetupError,
} from '@sumbi/api/server/lib/settings';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sumbi';
const MAINTENANCE_DATABASE = 'postgres';
const INSUFFICIENT_PRIVILEGE = '42501';

export function getDevDatabaseUrl(): string {
  loadEnvironmentFile();
  const environment = { DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL };
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withConnection(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 1) return;
    try {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
      );
    } catch (error) {
      if ((error as pg.DatabaseError).code !== INSUFFICIENT_PRIVILEGE) throw error;
      throw new SetupError(
        `Role "${client.user}" may not create databases. As a superuser, run: ALTER ROLE "${client.user}" CREATEDB;`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withConnection(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), async (client) => {
    // WITH (FORCE) fails for a role without superuser rights while autovacuum is connected.
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
      [name],
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}
