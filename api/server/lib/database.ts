import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Schema } from '../../db/schema';
import { createPreparingPool } from './preparedStatements';

/** The query builder, on the pool or inside a transaction. */
export type Database = Kysely<Schema>;

const CONNECTION_TIMEOUT_MS = 10_000;
// A connection holds its prepared statements, so it outlives a pause and is renewed only rarely.
const IDLE_TIMEOUT_MS = 300_000;
const CONNECTION_LIFETIME_SEC = 3600;
const MIN_IDLE_CONNECTIONS = 2;
const UNIQUE_VIOLATION = '23505';

// JIT and parallel workers take longer to start than a request's queries run. With the default page
// cost, which suits spinning disks, a prepared page query sorts a whole list instead of reading an index.
const PLANNER_SETTINGS =
  'SET jit = off; SET max_parallel_workers_per_gather = 0; SET random_page_cost = 1.1';

function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins } = pg.types;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(builtins.INT8, Number);
  types.setTypeParser(builtins.DATE, (text) => text);
  types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return types;
}

export function createPool(databaseUrl: string, logger: Logger, size?: number): pg.Pool {
  // Without an error listener a dropped connection would terminate the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection lost');
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SEC,
    min: MIN_IDLE_CONNECTIONS,
    max: size,
    async onConnect(client) {
      // The pool emits `connect` only after this hook.
      client.on('error', logConnectionError);
      await client.query(PLANNER_SETTINGS);
      client.off('error', logConnectionError);
    },
    types: createTypeParsers(),
  });
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Schema>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraint
  );
}
