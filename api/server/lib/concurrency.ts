import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

/** Serializes the transactions that pass the same `name`, for a rule that has no row to lock. */
export async function acquireNamedLock(transaction: Database, name: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}

function isLostRace(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === DEADLOCK_DETECTED || error.code === FOREIGN_KEY_VIOLATION)
  );
}

/**
 * Runs `action` once more if PostgreSQL rolled it back for a deadlock or a concurrently deleted row.
 * No lock order can exclude these: the purge of an account cascades through every table.
 */
export async function retryLostRace<Result>(
  logger: Logger,
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    if (!isLostRace(error)) throw error;
    logger.warn({ err: error }, 'retrying after a conflict with a concurrent transaction');
    return action();
  }
}
