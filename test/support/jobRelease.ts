import { vi } from 'vitest';
import type { TestServer } from './testServer';

const RELEASE_TIMEOUT_MS = 20_000;

/** graphile-worker stores a job's result without awaiting it, so `runQueuedJobs` can return first. */
export async function waitForJobRelease({ context }: TestServer): Promise<void> {
  const query = 'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL';
  await vi.waitUntil(
    async () => (await context.pool.query(query)).rowCount === 0,
    RELEASE_TIMEOUT_MS,
  );
}
