import { MAIL_CODE_LENGTH, type MailProof } from '@sumbi/core/accounts/credentials';
import type { MailPurpose } from '@sumbi/core/accounts/mailLinks';
import { ApiError } from '@sumbi/core/contract/errors';
import { HOUR_MS, MINUTE_MS } from '@sumbi/core/time/calendar';
import { sql } from 'kysely';
import { createHmac, randomBytes, randomInt } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { computeSha256 } from '../../lib/digest';
import type { NamedRateLimitRule } from '../../lib/rateLimiter';

export const CHALLENGE_LIFETIMES_MS: Record<MailPurpose, number> = {
  sign_in: 15 * MINUTE_MS,
  reset_password: 30 * MINUTE_MS,
  confirm_email: 24 * HOUR_MS,
};

const MAX_WRONG_CODE_COUNT = 5;
// Each new mail allows further attempts, so their total per address is limited too.
const CODE_LIMIT: NamedRateLimitRule = { name: 'mail_code', points: 20, durationSec: 86_400 };

export interface MailChallenge {
  email: string;
  tokenHash: string;
}

// Keyed, because a plain hash of a short code can be reversed by enumeration.
function hashCode({ authKey }: ServerContext, email: string, code: string): string {
  return createHmac('sha256', authKey).update(`code:${email}:${code}`).digest('base64url');
}

/** Creates the secrets of a mail. They replace those of the previous mail with the same purpose. */
export async function issueChallenge(
  context: ServerContext,
  email: string,
  purpose: MailPurpose,
): Promise<{ token: string; code: string }> {
  const token = randomBytes(32).toString('hex');
  const code = String(randomInt(10 ** MAIL_CODE_LENGTH)).padStart(MAIL_CODE_LENGTH, '0');
  const values = {
    tokenHash: computeSha256(token),
    codeHash: hashCode(context, email, code),
    wrongCodeCount: 0,
    expiresAt: new Date(context.clock.now().getTime() + CHALLENGE_LIFETIMES_MS[purpose]),
  };
  await context.db
    .insertInto('mailChallenges')
    .values({ email, purpose, ...values })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
  return { token, code };
}

async function verifyToken(
  { db, clock }: ServerContext,
  token: string,
  purposes: MailPurpose[],
): Promise<MailChallenge> {
  return db
    .selectFrom('mailChallenges')
    .select(['email', 'tokenHash'])
    .where('tokenHash', '=', computeSha256(token))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirstOrThrow(() => new ApiError('mail_link_rejected'));
}

async function verifyCode(
  context: ServerContext,
  { email = '', code = '' }: MailProof,
  purposes: MailPurpose[],
): Promise<MailChallenge> {
  await context.rateLimiter.consumePoint(CODE_LIMIT, email);
  const codeHash = hashCode(context, email, code);
  // One statement compares and counts, so concurrent guesses cannot exceed the limit.
  const candidates = await context.db
    .updateTable('mailChallenges')
    .set({ wrongCodeCount: sql`wrong_code_count + (code_hash <> ${codeHash})::integer` })
    .where('email', '=', email)
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', context.clock.now().toISOString())
    .where('wrongCodeCount', '<', MAX_WRONG_CODE_COUNT)
    .returning(['email', 'tokenHash', 'codeHash'])
    .execute();
  const challenge = candidates.find((candidate) => candidate.codeHash === codeHash);
  if (!challenge) {
    throw new ApiError('mail_code_rejected', { fields: { code: 'mail_code_rejected' } });
  }
  await context.rateLimiter.resetPoints(CODE_LIMIT, email);
  return challenge;
}

/** Returns the challenge that `proof` answers, without consuming it. */
export function verifyMailProof(
  context: ServerContext,
  proof: MailProof,
  purposes: MailPurpose[],
): Promise<MailChallenge> {
  return proof.token
    ? verifyToken(context, proof.token, purposes)
    : verifyCode(context, proof, purposes);
}

/** Invalidates every mail to the challenge's address. Throws if another request did so first. */
export async function consumeChallenge(
  transaction: Database,
  { email, tokenHash }: MailChallenge,
): Promise<void> {
  const deletedRows = await transaction
    .deleteFrom('mailChallenges')
    .where('email', '=', email)
    .returning('tokenHash')
    .execute();
  if (!deletedRows.some((row) => row.tokenHash === tokenHash)) {
    throw new ApiError('mail_link_rejected');
  }
}

/** Invalidates every mail to the member's current address. */
export async function deleteUserChallenges(db: Database, userId: string): Promise<void> {
  await db
    .deleteFrom('mailChallenges')
    .where('email', '=', (eb) =>
      eb.selectFrom('users').select('users.email').where('id', '=', userId),
    )
    .execute();
}

export async function deleteExpiredChallenges({ db, clock }: ServerContext): Promise<void> {
  await db
    .deleteFrom('mailChallenges')
    .where('expiresAt', '<=', clock.now().toISOString())
    .execute();
}
