import { createAllJobs } from '@sumbi/api/server/jobs/allJobs';
import { createTaskList, createWorkerLogger } from '@sumbi/api/server/jobs/worker';
import type { ServerContext, ServerServices } from '@sumbi/api/server/lib/context';
import type { Database } from '@sumbi/api/server/lib/database';
import { parseSettings, settingsSchema } from '@sumbi/api/server/lib/settings';
import { startServer } from '@sumbi/api/server/server';
import getPort from 'get-port';
import { runOnce } from 'graphile-worker';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  createApiCaller,
  createMember,
  type ApiCaller,
  type MemberCaller,
  type MemberValues,
} from '../../dev/server/apiCaller';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/databases';
import { localReceiptVerifier } from '../../dev/server/localReceiptVerifier';
import { startMailInbox, type MailInbox } from '../../dev/server/mailInbox';
import { TestClock } from './testClock';

export interface TestServerOptions {
  /** Overrides settings. Set PROCESS_ROLE to `all` for a worker that runs jobs continuously. */
  environment?: Record<string, string>;
  services?: Partial<ServerServices>;
  webBuildDirectory?: string;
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
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `sumbi_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'sumbi-media-'));
  const inbox = await startMailInbox();
  const clock = new TestClock();
  const port = await getPort({ host: '127.0.0.1' });
  const origin = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: origin,
    PORT: String(port),
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Sumbi <hello@sumbi.test>',
    MEDIA_DIR: mediaDirectory,
    PROCESS_ROLE: 'api',
    LOG_LEVEL: 'error',
    ...options.environment,
  };
  const server = await startServer({
    settings: parseSettings(settingsSchema, environment),
    services: { clock, receiptVerifier: localReceiptVerifier, ...options.services },
    webBuildDirectory: options.webBuildDirectory,
  });
  const { context } = server;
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
