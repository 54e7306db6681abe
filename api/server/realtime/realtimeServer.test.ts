import { CLOSE_CODE_UNAUTHORIZED } from '@sumbi/core/contract/realtime';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { openTestThread, sendTestMessage } from '@sumbi/test/support/messageFixtures';
import {
  openAuthenticatedSocket,
  openSocket,
  publishMarker,
} from '@sumbi/test/support/socketClient';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parseSettings, settingsSchema } from '../lib/settings';
import { startServer } from '../server';
import {
  authenticateAccessToken,
  createSession,
  revokeSession,
} from '../services/accounts/sessions';

const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_CODE_TOO_LARGE = 1009;
const CLOSE_CODE_SERVICE_RESTART = 1012;

const server = await startSuiteServer();

async function connectNewMember(origin = server.origin) {
  const member = await server.createMember();
  return { member, client: await openAuthenticatedSocket(origin, await member.getSession()) };
}

describe('authentication', () => {
  test('an invalid token closes the socket', async () => {
    const client = await openSocket(server.origin);
    client.sendFrame({ type: 'authenticate', accessToken: 'not-a-token' });
    expect(await client.closeCode).toBe(CLOSE_CODE_UNAUTHORIZED);
  });

  test('an expired token closes the socket', async () => {
    const { accessToken } = await (await server.createMember()).getSession();
    server.clock.advanceBy(16 * MINUTE_MS);
    const client = await openSocket(server.origin);
    client.sendFrame({ type: 'authenticate', accessToken });
    expect(await client.closeCode).toBe(CLOSE_CODE_UNAUTHORIZED);
  });

  test("ending a session closes its socket and leaves the member's other device connected", async () => {
    const { member, client: otherDevice } = await connectNewMember();
    const session = await createSession(server.context, member.id);
    const client = await openAuthenticatedSocket(server.origin, session);
    const { sessionId } = await authenticateAccessToken(server.context, session.accessToken);
    await revokeSession(server.db, sessionId);

    expect(await client.closeCode).toBe(CLOSE_CODE_UNAUTHORIZED);
    const marker = await publishMarker(server.db, member);
    expect(await otherDevice.readFrame()).toEqual(marker);
  });

  test('a socket cannot switch to another member', async () => {
    const { client } = await connectNewMember();
    const { accessToken } = await (await server.createMember()).getSession();
    client.sendFrame({ type: 'authenticate', accessToken });
    expect(await client.closeCode).toBe(CLOSE_CODE_POLICY_VIOLATION);
  });
});

describe('delivery', () => {
  test('a message sent through one server reaches a socket on another', async () => {
    const secondServer = await startServer({
      settings: { ...parseSettings(settingsSchema, server.environment), PORT: 0 },
      services: { clock: server.clock },
    });
    onTestFinished(() => secondServer.stop());
    const { member, client } = await connectNewMember(`http://127.0.0.1:${secondServer.port}`);
    const sender = await server.createMember();
    const threadId = await openTestThread(sender, member);
    const message = await sendTestMessage(sender, threadId, 'Hello');

    expect(await client.readFrame()).toEqual({
      type: 'message.new',
      threadId,
      messageId: message.id,
    });
    expect(await client.readFrame()).toMatchObject({ type: 'notification.new' });
  });

  test("a member receives no event of other members' threads", async () => {
    const { member: outsider, client } = await connectNewMember();
    const sender = await server.createMember();
    await sendTestMessage(sender, await openTestThread(sender, await server.createMember()), 'Hi');

    const marker = await publishMarker(server.db, outsider);
    expect(await client.readFrame()).toEqual(marker);
  });

  test('an event of a rolled-back transaction is not delivered', async () => {
    const { member, client } = await connectNewMember();
    const transaction = await server.db.startTransaction().execute();
    await publishMarker(transaction, member);
    await transaction.rollback().execute();

    const marker = await publishMarker(server.db, member);
    expect(await client.readFrame()).toEqual(marker);
  });

  test('after the LISTEN connection drops, clients are told to reconnect and delivery resumes', async () => {
    const { member, client } = await connectNewMember();
    await server.context.pool.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN %'`);
    expect(await client.closeCode).toBe(CLOSE_CODE_SERVICE_RESTART);

    const reconnected = await openAuthenticatedSocket(server.origin, await member.getSession());
    const marker = await publishMarker(server.db, member);
    expect(await reconnected.readFrame()).toEqual(marker);
  });
});

describe('frames', () => {
  test('a ping is answered', async () => {
    const { client } = await connectNewMember();
    client.sendFrame({ type: 'ping' });
    expect(await client.readFrame()).toEqual({ type: 'pong' });
  });

  test.each([
    ['malformed JSON', '{"type":', CLOSE_CODE_POLICY_VIOLATION],
    ['null', 'null', CLOSE_CODE_POLICY_VIOLATION],
    ['an unknown type', '{"type":"subscribe"}', CLOSE_CODE_POLICY_VIOLATION],
    ['a numeric token', '{"type":"authenticate","accessToken":1}', CLOSE_CODE_POLICY_VIOLATION],
    ['deep nesting', '['.repeat(2000) + ']'.repeat(2000), CLOSE_CODE_POLICY_VIOLATION],
    ['binary data', Buffer.from([0, 255, 1]), CLOSE_CODE_POLICY_VIOLATION],
    ['an oversized frame', 'x'.repeat(5000), CLOSE_CODE_TOO_LARGE],
  ])('%s closes the socket', async (_name, data, expectedCode) => {
    const client = await openSocket(server.origin);
    client.sendRaw(data);
    expect(await client.closeCode).toBe(expectedCode);
  });

  test('exceeding the frame rate closes the socket', async () => {
    const { client } = await connectNewMember();
    for (let count = 0; count < 40; count += 1) client.sendFrame({ type: 'ping' });
    expect(await client.closeCode).toBe(CLOSE_CODE_POLICY_VIOLATION);
  });
});
