import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from './database';

/** Declared beside the service that enqueues the job. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Failed attempts are retried with exponential backoff. */
  maxAttempts: number;
  /** Jobs that share a queue name run one at a time across all workers. */
  queueName?: string;
}

export interface JobHandler {
  name: string;
  /** A five-field cron expression in UTC. */
  schedule?: string;
  run(payload: unknown, shutdownSignal: AbortSignal): Promise<void>;
}

export function handleJob<Payload>(
  type: JobType<Payload>,
  run: (payload: Payload, shutdownSignal: AbortSignal) => Promise<void>,
): JobHandler {
  return {
    name: type.name,
    run: (payload, shutdownSignal) => run(type.payloadSchema.parse(payload), shutdownSignal),
  };
}

/** A scheduled job also runs when a worker starts, so `run` must process everything that is due. */
export function scheduleJob(name: string, schedule: string, run: () => Promise<void>): JobHandler {
  return { name, schedule, run };
}

/** Pass the transaction of the change that causes the job, so that both commit together. */
export async function enqueueJob<Payload>(
  db: Database,
  type: JobType<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      ${type.name},
      ${JSON.stringify(payload)}::json,
      queue_name => ${type.queueName ?? null},
      max_attempts => ${type.maxAttempts}
    )`.execute(db);
}
