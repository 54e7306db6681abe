import type { Database } from '@sumbi/api/server/lib/database';
import { expect } from 'vitest';
import type { TestServer } from './testServer';

interface Race<Result> {
  /** The first statements of the competing transaction. */
  takeLocks(transaction: Database): Promise<unknown>;
  /** Must block on one of those locks. */
  startWrite(): Promise<Result>;
  /** The remaining statements of the competing transaction, which run while the write is blocked. */
  finishTransaction?(transaction: Database): Promise<unknown>;
}

async function countBlockedQueries({ context }: TestServer): Promise<number | null> {
  const { rowCount } = await context.pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Commits a transaction in the middle of a write, and returns the result of the write. */
export async function runRace<Result>(server: TestServer, race: Race<Result>): Promise<Result> {
  const { write } = await server.db.transaction().execute(async (transaction) => {
    await race.takeLocks(transaction);
    const write = race.startWrite();
    // The caller handles a rejection, but only after the commit.
    write.catch(() => undefined);
    await expect.poll(() => countBlockedQueries(server)).toBe(1);
    await race.finishTransaction?.(transaction);
    return { write };
  });
  return write;
}
