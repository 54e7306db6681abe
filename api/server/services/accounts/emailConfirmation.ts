import type { MailProof } from '@sumbi/core/accounts/credentials';
import type { EmailChange } from '@sumbi/core/accounts/endpoints';
import type { User } from '@sumbi/core/accounts/user';
import { ApiError } from '@sumbi/core/contract/errors';
import type { ServerContext } from '../../lib/context';
import type { Viewer } from '../../lib/viewer';
import { enqueueAccountMail, RECIPIENT_LIMIT, requestAccountMail } from './accountMail';
import { findAddressOwner, markAddressConfirmed, rethrowAddressConflict } from './addresses';
import { consumeChallenge, verifyMailProof } from './mailChallenges';
import { changeCredentials, verifyViewerPassword } from './passwords';
import { getUser } from './users';

export async function requestEmailConfirmation(
  context: ServerContext,
  userId: string,
  redirectUri: string | undefined,
): Promise<void> {
  const { email } = await getUser(context.db, userId);
  if (email) await requestAccountMail(context, 'confirm_email', { email, redirectUri });
}

export async function confirmEmail(
  context: ServerContext,
  userId: string,
  proof: MailProof,
): Promise<User> {
  const challenge = await verifyMailProof(context, proof, ['sign_in', 'confirm_email']);
  return context.db.transaction().execute(async (transaction) => {
    await consumeChallenge(transaction, challenge);
    const owner = await findAddressOwner(transaction, challenge.email);
    if (owner?.id !== userId) throw new ApiError('address_mismatch');
    await markAddressConfirmed(transaction, userId, context.clock.now());
    return getUser(transaction, userId);
  });
}

export async function changeEmail(
  context: ServerContext,
  viewer: Viewer,
  { email, password, redirectUri }: EmailChange,
): Promise<User> {
  const credentials = await verifyViewerPassword(context, viewer, password);
  await context.rateLimiter.consumePoint(RECIPIENT_LIMIT, email);
  return changeCredentials(context.db, credentials, async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ email, emailConfirmedAt: null })
      .where('id', '=', viewer.id)
      .where('email', 'is distinct from', email)
      .execute()
      .catch(rethrowAddressConflict);
    await enqueueAccountMail(transaction, 'confirm_email', { email, redirectUri });
    return getUser(transaction, viewer.id);
  });
}
