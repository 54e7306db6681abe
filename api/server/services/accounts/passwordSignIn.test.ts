import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { DAY_MS, MINUTE_MS } from '@sumbi/core/time/calendar';
import { createApiCaller } from '@sumbi/dev/server/apiCaller';
import {
  createPasswordMember,
  createTestEmail,
  TEST_PASSWORD,
} from '@sumbi/test/support/accountFixtures';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import jwt from 'jsonwebtoken';
import { describe, expect, test } from 'vitest';

const server = await startSuiteServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });

function signUp(values = {}) {
  const body = { email: createTestEmail(), password: TEST_PASSWORD, ...values };
  return server.guest.call(accountEndpoints.signUp, { body });
}

function signIn(email, password = TEST_PASSWORD) {
  return server.guest.call(accountEndpoints.signIn, { body: { email, password } });
}

function refreshSession({ refreshToken }) {
  return server.guest.call(accountEndpoints.refreshSession, { body: { refreshToken } });
}

function callAs(session, endpoint, request = {}) {
  return createApiCaller(server.origin, () => session.accessToken).call(endpoint, request);
}

function getMe(session) {
  return callAs(session, accountEndpoints.getMe);
}

describe('sign-up', () => {
  test('returns a session that works before the address is confirmed', async () => {
    expect(await getMe(await signUp())).toMatchObject({
      emailConfirmed: false,
      profileComplete: false,
      hasPassword: true,
    });
  });

  test('starts the account with the preferences of the guest', async () => {
    const preferences = { locale: 'ja', theme: 'dark', units: 'imperial' };
    expect((await signUp(preferences)).user).toMatchObject(preferences);
  });

  test('stores an Argon2id hash', async () => {
    const { user } = await signUp();
    const row = await server.db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .executeTakeFirst();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('treats case, spaces and full-width letters as the same address', async () => {
    await signUp({ email: 'mina@sumbi.test' });
    await expect(signUp({ email: ' Ｍina＠Sumbi.test ' })).rejects.toMatchObject({
      code: 'email_taken',
    });
  });

  test.each([
    [{ email: 'mina@' }, { email: 'invalid_email' }],
    [{ email: 'a@sumbi.test\r\nBcc: b@sumbi.test' }, { email: 'invalid_email' }],
    [{ password: 'short' }, { password: 'too_small' }],
  ])('refuses %j', async (values, fields) => {
    await expect(signUp(values)).rejects.toMatchObject({ code: 'invalid_input', fields });
  });

  test('admits 30 divers from one client address at once', async () => {
    const sessions = await Promise.all(Array.from({ length: 30 }, () => signUp()));
    expect(new Set(sessions.map((session) => session.user.id)).size).toBe(30);
  });
});

describe('profile setup', () => {
  test('completes the profile', async () => {
    const body = { handle: 'mina_01', displayName: '미나', certLevel: 'rescue' };
    const user = await callAs(await signUp(), accountEndpoints.updateMe, { body });
    expect(user).toMatchObject({ ...body, profileComplete: true });
  });

  test('refuses the handle of another member', async () => {
    const { handle } = await server.createMember();
    const update = callAs(await signUp(), accountEndpoints.updateMe, { body: { handle } });
    await expect(update).rejects.toMatchObject({ code: 'handle_taken' });
  });
});

describe('sign-in', () => {
  async function exhaustAttempts(email) {
    await Promise.allSettled(Array.from({ length: 10 }, () => signIn(email, 'wrong')));
  }

  test('accepts a password typed in another Unicode normalization form', async () => {
    const password = '문섬에서 본 연산호';
    const { user } = await signUp({ password });
    expect((await signIn(user.email, password.normalize('NFD'))).user.id).toBe(user.id);
  });

  test.each([
    ['a wrong password', async () => (await createPasswordMember(server)).email],
    ['an account without a password', async () => (await server.createMember()).email],
    ['an unknown address', createTestEmail],
  ])('answers invalid_credentials for %s', async (_name, getEmail) => {
    await expect(signIn(await getEmail(), 'wrong')).rejects.toMatchObject({
      code: 'invalid_credentials',
      status: 401,
    });
  });

  test('stops a client after ten wrong passwords', async () => {
    const { email } = await createPasswordMember(server);
    await exhaustAttempts(email);
    await expect(signIn(email)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('admits the member from another client after a stranger has guessed', async () => {
    const { email } = await createPasswordMember(server);
    await exhaustAttempts(email);
    const response = await server.guest.fetch('/auth/login', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': '192.0.2.7' },
      body: JSON.stringify({ email, password: TEST_PASSWORD }),
    });
    expect(response.status).toBe(200);
  });
});

describe('sessions', () => {
  const UNAUTHORIZED = { code: 'unauthorized' };
  const createSession = async () => (await server.createMember()).getSession();

  test('an access token expires after 15 minutes', async () => {
    const session = await createSession();
    server.clock.advanceBy(16 * MINUTE_MS);
    await expect(getMe(session)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('a refresh after a year returns a working access token', async () => {
    const session = await createSession();
    server.clock.advanceBy(365 * DAY_MS);
    expect((await getMe(await refreshSession(session))).id).toBe(session.user.id);
  });

  test('a session that was idle for 400 days cannot refresh', async () => {
    const session = await createSession();
    server.clock.advanceBy(401 * DAY_MS);
    await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('repeating a refresh whose response was lost returns the same token', async () => {
    const session = await createSession();
    const lostResponse = await refreshSession(session);
    expect((await refreshSession(session)).refreshToken).toBe(lostResponse.refreshToken);
  });

  test('a refresh token stops working once its successor was used', async () => {
    const session = await createSession();
    await refreshSession(await refreshSession(session));
    await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('the database holds no refresh token', async () => {
    const { refreshToken } = await createSession();
    const rows = await server.db.selectFrom('sessions').selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });

  test('sign-out invalidates both tokens at once', async () => {
    const session = await createSession();
    await callAs(session, accountEndpoints.signOut);
    await expect(getMe(session)).rejects.toMatchObject(UNAUTHORIZED);
    await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('a device that has discarded its tokens ends the session by id', async () => {
    const session = await createSession();
    await server.guest.call(accountEndpoints.signOut, {
      body: { sessionId: jwt.decode(session.accessToken).sid },
    });
    await expect(getMe(session)).rejects.toMatchObject(UNAUTHORIZED);
  });
});

describe('changing the password', () => {
  const NEW_PASSWORD = 'a different passphrase';

  function changePassword(member, password = TEST_PASSWORD) {
    return member.call(accountEndpoints.changePassword, {
      body: { password, newPassword: NEW_PASSWORD },
    });
  }

  test('needs the current password', async () => {
    const member = await createPasswordMember(server);
    await expect(changePassword(member, 'wrong')).rejects.toMatchObject({ code: 'wrong_password' });
  });

  test('replaces the old password', async () => {
    const member = await createPasswordMember(server);
    await changePassword(member);
    await expect(signIn(member.email)).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect((await signIn(member.email, NEW_PASSWORD)).user.id).toBe(member.id);
  });

  test('ends every session except the current one', async () => {
    const member = await createPasswordMember(server);
    const otherSession = await signIn(member.email);
    await changePassword(member);
    await expect(getMe(otherSession)).rejects.toMatchObject({ code: 'unauthorized' });
    expect((await member.call(accountEndpoints.getMe, {})).id).toBe(member.id);
  });
});

test("a refreshed session's credentials fit the 2,048 bytes that expo-secure-store can rely on", async () => {
  const { user, accessToken, refreshToken } = await refreshSession(await signUp());
  const credentials = JSON.stringify({ userId: user.id, accessToken, refreshToken });
  expect(Buffer.byteLength(credentials)).toBeLessThanOrEqual(2048);
});
