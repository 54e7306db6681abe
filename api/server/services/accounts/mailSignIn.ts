import type { MailSignIn, PasswordReset } from '@sumbi/core/accounts/endpoints';
import type { MailPurpose } from '@sumbi/core/accounts/mailLinks';
import type { SignInResult } from '@sumbi/core/accounts/user';
import { ApiError } from '@sumbi/core/contract/errors';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import type { Viewer } from '../../lib/viewer';
import { findAddressOwner, markAddressConfirmed } from './addresses';
import { consumeChallenge, verifyMailProof, type MailChallenge } from './mailChallenges';
import { assertPassword, hashPassword } from './passwords';
import { replacePassword } from './passwordSignIn';
import { signInUser } from './sessions';

interface Caller {
  viewer: Viewer | null;
  clientAddress: string;
}

interface VerifiedRequest {
  challenge: MailChallenge;
  /** The account that the caller also holds a session or the password of. */
  authenticatedUserId: string | undefined;
}

async function verifyRequest(
  context: ServerContext,
  request: MailSignIn,
  purposes: MailPurpose[],
  { viewer, clientAddress }: Caller,
): Promise<VerifiedRequest> {
  const challenge = await verifyMailProof(context, request, purposes);
  if (request.password === undefined) return { challenge, authenticatedUserId: viewer?.id };
  const owner = await findAddressOwner(context.db, challenge.email);
  await assertPassword(context, {
    password: request.password,
    passwordHash: owner?.passwordHash ?? null,
    accountKey: challenge.email,
    clientKey: clientAddress,
  });
  return { challenge, authenticatedUserId: owner?.id };
}

/**
 * Consumes the mail and returns the id of the account that it opens. An unconfirmed account may be
 * a stranger's, so the mail alone never opens it. A refusal rolls back and leaves the mail usable.
 */
async function claimAccount(
  transaction: Database,
  { challenge, authenticatedUserId }: VerifiedRequest,
  { takeAddress, locale, theme, units }: MailSignIn,
  now: Date,
): Promise<string> {
  await consumeChallenge(transaction, challenge);
  const owner = await findAddressOwner(transaction, challenge.email);
  if (owner && (owner.emailConfirmedAt !== null || owner.id === authenticatedUserId)) {
    await markAddressConfirmed(transaction, owner.id, now);
    return owner.id;
  }
  if (owner) {
    if (!takeAddress) throw new ApiError('address_unconfirmed');
    await transaction
      .updateTable('users')
      .set({ email: null })
      .where('id', '=', owner.id)
      .execute();
  }
  const { id } = await transaction
    .insertInto('users')
    .values({ email: challenge.email, emailConfirmedAt: now, locale, theme, units })
    // A sign-up can take the address after findAddressOwner found it free.
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('address_unconfirmed'));
  return id;
}

export async function signInWithMail(
  context: ServerContext,
  request: MailSignIn,
  caller: Caller,
): Promise<SignInResult> {
  const verified = await verifyRequest(context, request, ['sign_in', 'confirm_email'], caller);
  return context.db.transaction().execute(async (transaction) => {
    const userId = await claimAccount(transaction, verified, request, context.clock.now());
    return signInUser(context, transaction, userId);
  });
}

export async function resetPassword(
  context: ServerContext,
  request: PasswordReset,
  caller: Caller,
): Promise<SignInResult> {
  const verified = await verifyRequest(context, request, ['reset_password'], caller);
  const passwordHash = await hashPassword(request.newPassword);
  return context.db.transaction().execute(async (transaction) => {
    const userId = await claimAccount(transaction, verified, request, context.clock.now());
    await replacePassword(transaction, userId, passwordHash, caller.viewer?.sessionId);
    return signInUser(context, transaction, userId);
  });
}
