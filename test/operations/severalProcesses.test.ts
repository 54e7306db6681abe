import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { createApiCaller } from '@sumbi/dev/server/apiCaller';
import { dropDatabase } from '@sumbi/dev/server/databases';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { createTestPost } from '../support/postFixtures';
import { openAuthenticatedSocket } from '../support/socketClient';
import { createTestDatabase } from '../support/testDatabase';
import { buildSuiteBundle } from './serverProcess';

const PASSWORD = 'correct horse battery';

// Two API processes and a worker start together on an empty database.
const { environment, inbox } = await startSuiteServer();
const spawnServerProcess = await buildSuiteBundle();
const DATABASE_URL = await createTestDatabase();
const processes = await Promise.all(
  ['api', 'api', 'worker'].map((PROCESS_ROLE) =>
    spawnServerProcess({ ...environment, DATABASE_URL, PROCESS_ROLE }),
  ),
);
const [firstApi, secondApi] = processes;

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.sendSignal('SIGTERM')));
  await dropDatabase(DATABASE_URL);
});

async function signUp({ origin }) {
  const body = { email: `${randomUUID()}@sumbi.test`, password: PASSWORD };
  const { accessToken } = await createApiCaller(origin).call(accountEndpoints.signUp, { body });
  return { ...createApiCaller(origin, () => accessToken), accessToken, email: body.email };
}

test('the worker sends the mail of both API processes once', async () => {
  const emails = [(await signUp(firstApi)).email, (await signUp(secondApi)).email].sort();
  const listRecipients = () =>
    inbox.mails
      .map(({ to }) => to)
      .filter((to) => emails.includes(to))
      .sort();
  await expect.poll(listRecipients).toEqual(emails);
});

test("a write on one process reaches the other's socket", async () => {
  const [author, reader] = [await signUp(firstApi), await signUp(secondApi)];
  const { id } = await createTestPost(author);
  const client = await openAuthenticatedSocket(firstApi.origin, author);
  await reader.call(postEndpoints.likePost, { params: { id } });
  expect(await client.readFrame()).toMatchObject({ type: 'notification.new' });
});

test('wrong passwords on one process count against the limit on the other', async () => {
  const body = { email: (await signUp(firstApi)).email, password: 'wrong password' };
  const getStatus = ({ origin }) =>
    createApiCaller(origin)
      .call(accountEndpoints.signIn, { body })
      .catch((error) => error.status);
  for (let attempt = 0; attempt < 10; attempt += 1) expect(await getStatus(firstApi)).toBe(401);
  expect(await getStatus(secondApi)).toBe(429);
});
