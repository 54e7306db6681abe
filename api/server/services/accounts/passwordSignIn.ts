import type { PasswordChange, PasswordCredentials } from '@sumbi/core/accounts/credentials';
import type { SignUp } from '@sumbi/core/accounts/endpoints';
import type { Session, SignInResult } from '@sumbi/core/accounts/user';
import { ApiError } from '@sumbi/core/contract/errors';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import type { Viewer } from '../../lib/viewer';
import { enqueueAccountMail } from './accountMail';
import { findAddressOwner, rethrowAddressConflict } from './addresses';
import { changeCredentials, hashPassword, verifyPassword, verifyViewerPassword } from './passwords';
import { createSession, endSessions, signInUser } from './sessions';

export async function signUp(
  context: ServerContext,
  { email, password, redirectUri, ...preferences }: SignUp,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return context.db.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('users')
      .values({ email, passwordHash, ...preferences })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(rethrowAddressConflict);
    await enqueueAccountMail(transaction, 'confirm_email', { email, redirectUri });
    return createSession(context, id, transaction);
  });
}

export async function signInWithPassword(
  context: ServerContext,
  { email, password }: PasswordCredentials,
  clientAddress: string,
): Promise<SignInResult> {
  const passwordHash = (await findAddressOwner(context.db, email))?.passwordHash ?? null;
  const attempt = { password, passwordHash, accountKey: email, clientKey: clientAddress };
  if (!(await verifyPassword(context, attempt))) throw new ApiError('invalid_credentials');
  return context.db.transaction().execute(async (transaction) => {
    // A password reset or the purge can commit while the hash is being verified.
    const owner = await findAddressOwner(transaction, email);
    if (!owner || owner.passwordHash !== passwordHash) throw new ApiError('invalid_credentials');
    return signInUser(context, transaction, owner.id);
  });
}

/** Stores `passwordHash`, and ends every session except `keptSessionId`. */
export async function replacePassword(
  transaction: Database,
  userId: string,
  passwordHash: string,
  keptSessionId: string | undefined,
): Promise<void> {
  await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endSessions(transaction, userId, keptSessionId);
}

export async function changePassword(
  context: ServerContext,
  viewer: Viewer,
  { password, newPassword }: PasswordChange,
): Promise<void> {
  const credentials = await verifyViewerPassword(context, viewer, password);
  const passwordHash = await hashPassword(newPassword);
  await changeCredentials(context.db, credentials, (transaction) =>
    replacePassword(transaction, viewer.id, passwordHash, viewer.sessionId),
  );
}
