import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '@sumbi/core/contract/errors';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import type { NamedRateLimitRule } from '../../lib/rateLimiter';
import type { Viewer } from '../../lib/viewer';
import { deleteUserChallenges } from './mailChallenges';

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

function createWrongPasswordError(): ApiError {
  return new ApiError('wrong_password', { fields: { password: 'wrong_password' } });
}

export async function assertPassword(
  context: ServerContext,
  attempt: PasswordAttempt,
): Promise<void> {
  if (!(await verifyPassword(context, attempt))) throw createWrongPasswordError();
}

interface VerifiedCredentials {
  id: string;
  passwordHash: string | null;
}

/** Re-authenticates a signed-in member. Pass the result to `changeCredentials`. */
export async function verifyViewerPassword(
  context: ServerContext,
  viewer: Viewer,
  password: string,
): Promise<VerifiedCredentials> {
  const credentials = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow();
  await assertPassword(context, {
    password,
    passwordHash: credentials.passwordHash,
    accountKey: viewer.id,
    clientKey: viewer.sessionId,
  });
  return credentials;
}

/**
 * Invalidates the member's mails and runs `change`, unless the password was replaced after it was
 * verified. A request with the old password therefore cannot undo a reset that overtook it.
 */
export function changeCredentials<Result>(
  db: Database,
  credentials: VerifiedCredentials,
  change: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await deleteUserChallenges(transaction, credentials.id);
    await transaction
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and(credentials))
      .forUpdate()
      .executeTakeFirstOrThrow(() => createWrongPasswordError());
    return change(transaction);
  });
}
