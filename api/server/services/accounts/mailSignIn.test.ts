import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { HOUR_MS, MINUTE_MS } from '@sumbi/core/time/calendar';
import {
  createPasswordMember,
  createTestEmail,
  deliverAccountMail,
  findAccountMail,
  TEST_PASSWORD,
} from '@sumbi/test/support/accountFixtures';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { describe, expect, test } from 'vitest';

const server = await startSuiteServer();
const LINK_REJECTED = { code: 'mail_link_rejected' };
const CODE_REJECTED = { code: 'mail_code_rejected' };
const NEW_PASSWORD = 'a different passphrase';

async function requestMagicLink(email, values = {}) {
  await server.guest.call(accountEndpoints.requestMagicLink, { body: { email, ...values } });
  return deliverAccountMail(server, email);
}

async function requestPasswordReset(email) {
  await server.guest.call(accountEndpoints.requestPasswordReset, { body: { email } });
  return deliverAccountMail(server, email);
}

function verifyMagicLink(body) {
  return server.guest.call(accountEndpoints.verifyMagicLink, { body });
}

function resetPassword(token, caller = server.guest) {
  return caller.call(accountEndpoints.resetPassword, {
    body: { token, newPassword: NEW_PASSWORD },
  });
}

describe('magic link', () => {
  test('signs in with the token', async () => {
    const { id, email } = await server.createMember();
    const { token } = await requestMagicLink(email);
    expect((await verifyMagicLink({ token })).user.id).toBe(id);
  });

  test('signs in with the code', async () => {
    const { id, email } = await server.createMember();
    const { code } = await requestMagicLink(email);
    expect((await verifyMagicLink({ email, code })).user.id).toBe(id);
  });

  test('creates a confirmed account for a new address', async () => {
    const email = createTestEmail();
    const { token } = await requestMagicLink(email);
    const { user } = await verifyMagicLink({ token, locale: 'ko' });
    expect(user).toMatchObject({ email, emailConfirmed: true, hasPassword: false, locale: 'ko' });
  });

  test('works once when it is opened concurrently', async () => {
    const { token } = await requestMagicLink(createTestEmail());
    const results = await Promise.allSettled([
      verifyMagicLink({ token }),
      verifyMagicLink({ token }),
    ]);
    expect(results.map((result) => result.reason?.code ?? 'accepted').sort()).toEqual([
      'accepted',
      'mail_link_rejected',
    ]);
  });

  test('invalidates the code when the link is used', async () => {
    const { to: email, token, code } = await requestMagicLink(createTestEmail());
    await verifyMagicLink({ token });
    await expect(verifyMagicLink({ email, code })).rejects.toMatchObject(CODE_REJECTED);
  });

  test('expires after 15 minutes', async () => {
    const { to: email, token, code } = await requestMagicLink(createTestEmail());
    server.clock.advanceBy(16 * MINUTE_MS);
    await expect(verifyMagicLink({ token })).rejects.toMatchObject(LINK_REJECTED);
    await expect(verifyMagicLink({ email, code })).rejects.toMatchObject(CODE_REJECTED);
  });

  test('rejects the right code after five wrong ones', async () => {
    const { to: email, code } = await requestMagicLink(createTestEmail());
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(
      Array.from({ length: 5 }, () => verifyMagicLink({ email, code: wrongCode })),
    );
    await expect(verifyMagicLink({ email, code })).rejects.toMatchObject(CODE_REJECTED);
  });

  test('sends at most six mails an hour to one address', async () => {
    const email = createTestEmail();
    for (let count = 0; count < 6; count += 1) {
      await server.guest.call(accountEndpoints.requestPasswordReset, { body: { email } });
    }
    await expect(requestMagicLink(email)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test.each([
    ['https://elsewhere.example/auth/verify', ''],
    ['sumbi://auth/verify?next=elsewhere', ''],
    ['sumbi://auth/verify', '&client=app'],
  ])('links to the public URL for redirectUri %s', async (redirectUri, expectedSuffix) => {
    const { link, token } = await requestMagicLink(createTestEmail(), { redirectUri });
    expect(link).toBe(`${server.origin}/auth/verify?token=${token}${expectedSuffix}`);
  });

  test('is written in the language of the member', async () => {
    const { email } = await server.createMember({ locale: 'ja' });
    expect((await requestMagicLink(email, { locale: 'en' })).subject).toBe('Sumbiにログイン');
  });

  test('is written in the requested language for a new address', async () => {
    expect((await requestMagicLink(createTestEmail(), { locale: 'ko' })).text).toContain(
      '15분 동안',
    );
  });
});

describe('an unconfirmed address', () => {
  async function createUnconfirmedMember() {
    const member = await createPasswordMember(server, { emailConfirmedAt: null });
    await member.call(accountEndpoints.requestEmailConfirmation, { body: {} });
    return { member, token: (await deliverAccountMail(server, member.email)).token };
  }

  test('gets its sign-up mail after an SMTP outage, with a full lifetime', async () => {
    const body = { email: createTestEmail(), password: TEST_PASSWORD };
    server.inbox.isUnavailable = true;
    await server.guest.call(accountEndpoints.signUp, { body });
    await server.runQueuedJobs();
    server.inbox.isUnavailable = false;
    server.clock.advanceBy(25 * HOUR_MS);
    const { token } = await deliverAccountMail(server, body.email);
    expect((await verifyMagicLink({ token, password: TEST_PASSWORD })).user.emailConfirmed).toBe(
      true,
    );
  });

  test('is confirmed by opening its mail while signed in', async () => {
    const { member, token } = await createUnconfirmedMember();
    const user = await member.call(accountEndpoints.confirmEmail, { body: { token } });
    expect(user.emailConfirmed).toBe(true);
  });

  test('is not confirmed by another signed-in member', async () => {
    const { token } = await createUnconfirmedMember();
    const otherMember = await server.createMember();
    const confirmation = otherMember.call(accountEndpoints.confirmEmail, { body: { token } });
    await expect(confirmation).rejects.toMatchObject({ code: 'address_mismatch' });
  });

  test('does not open its account by a link alone', async () => {
    const { token } = await createUnconfirmedMember();
    await expect(verifyMagicLink({ token })).rejects.toMatchObject({ code: 'address_unconfirmed' });
  });

  test('does not open its account by a password reset', async () => {
    const { member } = await createUnconfirmedMember();
    const { token } = await requestPasswordReset(member.email);
    await expect(resetPassword(token)).rejects.toMatchObject({ code: 'address_unconfirmed' });
  });

  test('allows a password reset while signed in', async () => {
    const { member } = await createUnconfirmedMember();
    const { token } = await requestPasswordReset(member.email);
    expect((await resetPassword(token, member)).user).toMatchObject({
      id: member.id,
      emailConfirmed: true,
    });
  });

  test('keeps its link usable after a wrong password', async () => {
    const { member, token } = await createUnconfirmedMember();
    await expect(verifyMagicLink({ token, password: 'wrong' })).rejects.toMatchObject({
      code: 'wrong_password',
    });
    const { user } = await verifyMagicLink({ token, password: TEST_PASSWORD });
    expect(user).toMatchObject({ id: member.id, emailConfirmed: true });
  });

  test('can be taken for a new account, while the old account stays signed in', async () => {
    const { member, token } = await createUnconfirmedMember();
    const { user } = await verifyMagicLink({ token, takeAddress: true });
    expect(user).toMatchObject({ email: member.email, hasPassword: false, profileComplete: false });
    expect(await member.call(accountEndpoints.getMe, {})).toMatchObject({
      handle: member.handle,
      email: null,
    });
  });

  test('cannot be taken once it is confirmed', async () => {
    const { id, email } = await server.createMember();
    const { token } = await requestMagicLink(email);
    expect((await verifyMagicLink({ token, takeAddress: true })).user.id).toBe(id);
  });
});

describe('changing the address', () => {
  function changeEmail(member, email, password = TEST_PASSWORD) {
    return member.call(accountEndpoints.changeEmail, { body: { email, password } });
  }

  test('stores the new address unconfirmed and mails it', async () => {
    const email = createTestEmail();
    expect(await changeEmail(await createPasswordMember(server), email)).toMatchObject({
      email,
      emailConfirmed: false,
    });
    expect((await deliverAccountMail(server, email)).subject).toContain('Confirm');
  });

  test('needs the password', async () => {
    const change = changeEmail(await createPasswordMember(server), createTestEmail(), 'wrong');
    await expect(change).rejects.toMatchObject({ code: 'wrong_password' });
  });

  test('refuses the address of another account', async () => {
    const { email } = await server.createMember();
    await expect(changeEmail(await createPasswordMember(server), email)).rejects.toMatchObject({
      code: 'email_taken',
    });
  });

  test('invalidates the mails to the old address', async () => {
    const member = await createPasswordMember(server);
    const { token } = await requestMagicLink(member.email);
    await changeEmail(member, createTestEmail());
    await expect(verifyMagicLink({ token })).rejects.toMatchObject(LINK_REJECTED);
  });
});

describe('password reset', () => {
  test('sets the password', async () => {
    const { id, email } = await server.createMember();
    await resetPassword((await requestPasswordReset(email)).token);
    const { user } = await server.guest.call(accountEndpoints.signIn, {
      body: { email, password: NEW_PASSWORD },
    });
    expect(user.id).toBe(id);
  });

  test('ends the existing sessions', async () => {
    const member = await server.createMember();
    await member.getSession();
    await resetPassword((await requestPasswordReset(member.email)).token);
    await expect(member.call(accountEndpoints.getMe, {})).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('does not accept a sign-in link', async () => {
    const { token } = await requestMagicLink((await server.createMember()).email);
    await expect(resetPassword(token)).rejects.toMatchObject(LINK_REJECTED);
  });

  test('accepts an unknown address and sends it nothing', async () => {
    const email = createTestEmail();
    await server.guest.call(accountEndpoints.requestPasswordReset, { body: { email } });
    await server.runQueuedJobs();
    expect(findAccountMail(server.inbox, email)).toBeUndefined();
  });
});
