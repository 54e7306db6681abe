import { Logger as WorkerLogger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { ServerContext } from '../lib/context';
import { createPool } from '../lib/database';
import type { JobHandler } from '../lib/jobQueue';
import { createAllJobs } from './allJobs';

const JOB_CONCURRENCY = 4;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

export function createTaskList(handlers: JobHandler[]): TaskList {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.name] = (payload, helpers) => handler.run(payload, helpers.abortSignal);
  }
  return taskList;
}

export async function startWorker(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const handlers = createAllJobs(context);
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: 0, jobKey: name } }] : [],
  );
  const queuePool = createPool(context.settings.DATABASE_URL, context.logger);
  const runner = await run({
    pgPool: queuePool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: createTaskList(handlers),
    parsedCronItems: parseCronItems(cronItems),
  });
  // Catches up on the work that became due while no worker was running.
  for (const { task } of cronItems) await runner.addJob(task, {}, { jobKey: task });
  return {
    async stop() {
      await runner.stop();
      await queuePool.end();
    },
  };
}
