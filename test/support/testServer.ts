import { createAllJobs } from '@sumbi/api/server/jobs/allJobs';
import { createTaskList, createWorkerLogger } from '@sumbi/api/server/jobs/worker';
import type { ServerContext, ServerServices } from '@sumbi/api/server/lib/context';
import type { Database } from '@sumbi/api/server/lib/database';
import { createLogger } from '@sumbi/api/server/lib/logger';
import { parseSettings, settingsSchema } from '@sumbi/api/server/lib/settings';
import { startServer } from '@sumbi/api/server/server';
import {
  createApiCaller,
  createMember,
  type ApiCaller,
  type MemberCaller,
  type MemberValues,
} from '@sumbi/dev/server/apiCaller';
import { dropDatabase } from '@sumbi/dev/server/databases';
import { localReceiptVerifier } from '@sumbi/dev/server/localReceiptVerifier';
import { startMailInbox, type MailInbox } from '@sumbi/dev/server/mailInbox';
import { runOnce } from 'graphile-worker';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { printServerProblem } from './serverLog';
import { TestClock } from './testClock';
import { createTestDatabase } from './testDatabase';

export interface TestServerOptions {
  /** Overrides settings. Set PROCESS_ROLE to `all` for a worker that runs jobs continuously. */
  environment?: Record<string, string>;
  services?: Partial<ServerServices>;
  webBuildDirectory?: string;
  /** Receives the JSON log. By default, warnings and errors go to the console. */
  onLogLine?(line: string): void;
}

export interface TestServer {
  origin: string;
  /** The settings as environment variables, for a second process on the same database. */
  environment: Record<string, string>;
  context: ServerContext;
  db: Database;
  clock: TestClock;
  inbox: MailInbox;
  guest: ApiCaller;
  createMember(values?: MemberValues): Promise<MemberCaller>;
  /** Runs every queued job once, including those that wait for a retry. */
  runQueuedJobs(): Promise<void>;
  runScheduledJob(name: string): Promise<void>;
  stop(): Promise<void>;
}

const JOB_RELEASE_POLL_INTERVAL_MS = 20;

/** graphile-worker stores a job's result without awaiting it, so `runOnce` can return first. */
async function waitForJobRelease({ pool }: ServerContext): Promise<void> {
  const query = 'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL';
  while ((await pool.query(query)).rowCount !== 0) await sleep(JOB_RELEASE_POLL_INTERVAL_MS);
}

/** Starts the real server on a new database, with its own SMTP inbox and media directory. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { onLogLine = printServerProblem } = options;
  const databaseUrl = await createTestDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'sumbi-media-'));
  const inbox = await startMailInbox();
  const clock = new TestClock();
  const environment = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Sumbi <hello@sumbi.test>',
    MEDIA_DIR: mediaDirectory,
    PROCESS_ROLE: 'api',
    LOG_LEVEL: 'warn',
    ...options.environment,
  };
  const logger = createLogger(environment.LOG_LEVEL, { write: onLogLine });
  const server = await startServer({
    settings: parseSettings(settingsSchema, environment),
    services: { clock, logger, receiptVerifier: localReceiptVerifier, ...options.services },
    webBuildDirectory: options.webBuildDirectory,
  });
  const { context } = server;
  // The system assigns the port, because another process can take one that is chosen in advance.
  const origin = `http://127.0.0.1:${server.port}`;
  environment.PUBLIC_URL = origin;
  context.settings.PUBLIC_URL = origin;
  return {
    origin,
    environment,
    context,
    clock,
    inbox,
    db: context.db,
    guest: createApiCaller(origin),
    createMember: (values) => createMember(context, origin, values),
    async runQueuedJobs() {
      await context.pool.query(
        'SELECT FROM graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())',
      );
      const workerOptions = {
        pgPool: context.pool,
        logger: createWorkerLogger(context.logger),
        noHandleSignals: true,
      };
      await runOnce(workerOptions, createTaskList(createAllJobs(context)));
      await waitForJobRelease(context);
    },
    async runScheduledJob(name) {
      const job = createAllJobs(context).find((handler) => handler.name === name);
      if (!job) throw new Error(`No job is named "${name}"`);
      await job.run({}, new AbortController().signal);
    },
    async stop() {
      await server.stop();
      await inbox.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
