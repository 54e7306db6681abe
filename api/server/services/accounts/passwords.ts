import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '@sumbi/core/contract/errors';
import type { ServerContext } from '../../lib/context';
import type { NamedRateLimitRule } from '../../lib/rateLimiter';
import type { Viewer } from '../../lib/viewer';

// The strict limit is per client, so that one stranger's guesses do not lock the member out.
const CLIENT_LIMIT: NamedRateLimitRule = { name: 'password_client', points: 10, durationSec: 900 };
const ACCOUNT_LIMIT: NamedRateLimitRule = {
  name: 'password_account',
  points: 60,
  durationSec: 3600,
};

interface PasswordAttempt {
  password: string;
  /** Null when there is no such account, or it has no password. */
  passwordHash: string | null;
  /** The e-mail address or member id that the attempt is counted against. */
  accountKey: string;
  /** The client address or session id that makes the attempt. */
  clientKey: string;
}

/** Hashes with Argon2id. NFKC makes a password independent of the keyboard that typed it. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Returns whether the password matches. Throws `rate_limited` after repeated failures. */
export async function verifyPassword(
  { rateLimiter }: ServerContext,
  { password, passwordHash, accountKey, clientKey }: PasswordAttempt,
): Promise<boolean> {
  const clientSubject = `${accountKey} ${clientKey}`;
  await rateLimiter.consumePoint(CLIENT_LIMIT, clientSubject);
  await rateLimiter.consumePoint(ACCOUNT_LIMIT, accountKey);
  if (passwordHash === null) {
    // Takes as long as a verification, so that the response time does not reveal the cause.
    await hashPassword(password);
    return false;
  }
  if (!(await verify(passwordHash, password.normalize('NFKC')))) return false;
  await rateLimiter.resetPoints(CLIENT_LIMIT, clientSubject);
  await rateLimiter.resetPoints(ACCOUNT_LIMIT, accountKey);
  return true;
}

export async function assertPassword(
  context: ServerContext,
  attempt: PasswordAttempt,
): Promise<void> {
  if (await verifyPassword(context, attempt)) return;
  throw new ApiError('wrong_password', { fields: { password: 'wrong_password' } });
}

/** Re-authenticates a signed-in member before a change to their credentials. */
export async function assertViewerPassword(
  context: ServerContext,
  viewer: Viewer,
  password: string,
): Promise<void> {
  const { passwordHash } = await context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow();
  await assertPassword(context, {
    password,
    passwordHash,
    accountKey: viewer.id,
    clientKey: viewer.sessionId,
  });
}
