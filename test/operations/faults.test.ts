import { withConnection } from '@sumbi/api/server/lib/databaseConnection';
import { enqueueMail } from '@sumbi/api/server/services/mail/mailQueue';
import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { createApiCaller } from '@sumbi/dev/server/apiCaller';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { listServerDives, putTestDive } from '../support/diveFixtures';
import { createTestImage } from '../support/mediaFixtures';
import { buildSuiteBundle } from './serverProcess';

const WRITE_COUNT = 60;
const WAIT_OPTIONS = { timeout: 30_000 };

// The suite's server shares the database, and takes over as a restarted process would.
const server = await startSuiteServer();
const spawnServerProcess = await buildSuiteBundle();

async function spawnForTest(environment = {}) {
  const serverProcess = await spawnServerProcess({ ...server.environment, ...environment });
  onTestFinished(() => serverProcess.sendSignal('SIGKILL'));
  const member = await server.createMember();
  const { accessToken } = await member.getSession();
  return {
    serverProcess,
    member,
    accessToken,
    caller: createApiCaller(serverProcess.origin, () => accessToken),
  };
}

async function listDiveIds(member) {
  return (await listServerDives(member)).map((dive) => dive.id).sort();
}

/** Sends concurrent writes and calls `causeFault` when the first is acknowledged. */
async function writeDuringFault(caller, causeFault) {
  const ids = Array.from({ length: WRITE_COUNT }, () => randomUUID()).sort();
  const writes = ids.map((id) => putTestDive(caller, { id }));
  await Promise.any(writes);
  await causeFault();
  const outcomes = await Promise.allSettled(writes);
  return {
    ids,
    acknowledgedIds: ids.filter((_id, index) => outcomes[index].status === 'fulfilled'),
  };
}

/** Sends the first half of an image, once the server has accepted the request. */
async function startPartialUpload({ serverProcess, member, accessToken }) {
  const image = await createTestImage();
  const body = { kind: 'image', contentType: 'image/jpeg', bytes: image.length };
  const { key } = await member.call(mediaEndpoints.createMedia, { body });
  const upload = request(`${serverProcess.origin}/api/media/${key}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Length': image.length,
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  const middleIndex = Math.floor(image.length / 2);
  upload.write(image.subarray(0, middleIndex));
  return { key, image, upload, remainder: image.subarray(middleIndex) };
}

describe('a killed server', () => {
  test('loses no acknowledged write, and retries double none', async () => {
    const { serverProcess, member, caller } = await spawnForTest();
    const { ids, acknowledgedIds } = await writeDuringFault(caller, () =>
      serverProcess.sendSignal('SIGKILL'),
    );
    expect(await listDiveIds(member)).toEqual(expect.arrayContaining(acknowledgedIds));
    await Promise.all(ids.map((id) => putTestDive(member, { id })));
    expect(await listDiveIds(member)).toEqual(ids);
  });

  test('serves nothing of an interrupted upload, and accepts it again', async () => {
    const spawned = await spawnForTest();
    const { key, image, upload } = await startPartialUpload(spawned);
    await Promise.all([once(upload, 'error'), spawned.serverProcess.sendSignal('SIGKILL')]);
    expect((await spawned.member.fetch(`/media/${key}`)).status).toBe(404);
    await spawned.member.fetch(`/media/${key}`, { method: 'PUT', body: image });
    expect((await spawned.member.fetch(`/media/${key}`)).status).toBe(200);
  });

  test('leaves its running job to another worker, which completes it once', async () => {
    // It never greets, so the mail job is still running when the process is killed.
    const silentSmtpServer = createServer((socket) => socket.on('error', () => {})).listen(
      0,
      '127.0.0.1',
    );
    await once(silentSmtpServer, 'listening');
    onTestFinished(() => silentSmtpServer.close());
    const SMTP_URL = `smtp://127.0.0.1:${silentSmtpServer.address().port}`;
    const { serverProcess } = await spawnForTest({ PROCESS_ROLE: 'worker', SMTP_URL });
    const mail = { to: 'mina@sumbi.test', subject: 'Booking confirmed', text: 'See you' };
    await Promise.all([once(silentSmtpServer, 'connection'), enqueueMail(server.db, mail)]);
    await serverProcess.sendSignal('SIGKILL');

    server.clock.advanceBy(16 * MINUTE_MS);
    await server.runScheduledJob('unlock_abandoned_jobs');
    await server.runQueuedJobs();
    expect(server.inbox.mails.filter(({ subject }) => subject === mail.subject)).toHaveLength(1);
  });
});

test('writes and jobs resume after the database drops every connection', async () => {
  const { member, caller } = await spawnForTest({
    PROCESS_ROLE: 'all',
    PGAPPNAME: 'faulted_server',
  });
  const { ids } = await writeDuringFault(caller, () =>
    withConnection(server.environment.DATABASE_URL, (client) =>
      client.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'faulted_server'`),
    ),
  );
  await vi.waitFor(() => Promise.all(ids.map((id) => putTestDive(caller, { id }))), WAIT_OPTIONS);
  expect(await listDiveIds(member)).toEqual(ids);

  await enqueueMail(server.db, { to: member.email, subject: 'After the outage', text: 'Hello' });
  await expect
    .poll(() => server.inbox.mails.filter(({ to }) => to === member.email))
    .toHaveLength(1);
});

test('shutdown finishes the request in progress and exits cleanly', async () => {
  const spawned = await spawnForTest({ PROCESS_ROLE: 'all' });
  const { upload, remainder } = await startPartialUpload(spawned);
  const exitCode = spawned.serverProcess.sendSignal('SIGTERM');
  await vi.waitFor(() => expect(spawned.caller.fetch('/health')).rejects.toThrow(), WAIT_OPTIONS);
  const [response] = await once(upload.end(remainder), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
