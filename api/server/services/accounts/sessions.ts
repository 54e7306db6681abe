import type { Session, SignInResult } from '@sumbi/core/accounts/user';
import { ApiError } from '@sumbi/core/contract/errors';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { createHmac, randomBytes } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { computeSha256 } from '../../lib/digest';
import { executeStatement } from '../../lib/preparedStatements';
import { signToken, verifyToken, type TokenKind } from '../../lib/signedToken';
import type { Viewer } from '../../lib/viewer';
import { publishSessionEnd } from '../realtime/publishEvent';
import { getUser } from './users';

const ACCESS_TOKEN: TokenKind = { audience: 'api', claim: 'sid', lifetimeSec: 15 * 60 };
// Many divers take one trip a year.
const SESSION_IDLE_LIFETIME_MS = 400 * DAY_MS;

function getIdleCutoff({ clock }: ServerContext): string {
  return new Date(clock.now().getTime() - SESSION_IDLE_LIFETIME_MS).toISOString();
}

async function buildSession(
  context: ServerContext,
  row: { id: string; userId: string },
  refreshToken: string,
  db: Database = context.db,
): Promise<Session> {
  const accessToken = signToken(context, ACCESS_TOKEN, row.id);
  return { accessToken, refreshToken, user: await getUser(db, row.userId) };
}

export async function createSession(
  context: ServerContext,
  userId: string,
  db: Database = context.db,
): Promise<Session> {
  const refreshToken = randomBytes(32).toString('base64url');
  const row = await db
    .insertInto('sessions')
    .values({
      userId,
      refreshTokenHash: computeSha256(refreshToken),
      refreshedAt: context.clock.now(),
    })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
  return buildSession(context, row, refreshToken, db);
}

/** Creates the session of a deliberate sign-in, which cancels a pending deletion request. */
export async function signInUser(
  context: ServerContext,
  transaction: Database,
  userId: string,
): Promise<SignInResult> {
  const { numUpdatedRows } = await transaction
    .updateTable('users')
    .set({ deletedRequestedAt: null })
    .where('id', '=', userId)
    .where('deletedRequestedAt', 'is not', null)
    .executeTakeFirstOrThrow();
  const session = await createSession(context, userId, transaction);
  return numUpdatedRows > 0 ? { ...session, deletionCancelled: true } : session;
}

/**
 * The next token is derived from `refreshToken`, so a repeat after a lost response returns the same
 * one. `refreshToken` stops working once its successor has been used.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<Session> {
  const tokenHash = computeSha256(refreshToken);
  const nextToken = createHmac('sha256', context.authKey)
    .update(`refresh:${refreshToken}`)
    .digest('base64url');
  const row = await context.db
    .updateTable('sessions')
    .set({
      refreshTokenHash: computeSha256(nextToken),
      previousTokenHash: tokenHash,
      refreshedAt: context.clock.now(),
    })
    .where((eb) => eb('refreshTokenHash', '=', tokenHash).or('previousTokenHash', '=', tokenHash))
    .where('refreshedAt', '>', getIdleCutoff(context))
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!row) throw new ApiError('unauthorized', { message: 'refreshToken is expired or revoked.' });
  return buildSession(context, row, nextToken);
}

/** Reads the session row on every call, so that an ended session stops working at once. */
export async function authenticateAccessToken(
  context: ServerContext,
  accessToken: string,
): Promise<Viewer> {
  const sessionId = verifyToken(context, ACCESS_TOKEN, accessToken);
  if (!sessionId) throw new ApiError('unauthorized');
  const [viewer] = await executeStatement<Viewer>(context.pool, {
    sql: `SELECT users.id, sessions.id AS "sessionId", users.is_moderator AS "isModerator"
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE sessions.id = $1 AND users.deleted_requested_at IS NULL`,
    parameters: [sessionId],
  });
  if (!viewer) throw new ApiError('unauthorized');
  return viewer;
}

/** Ends the member's sessions, except `keptSessionId`, and closes their sockets. */
export async function endSessions(
  db: Database,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  let query = db.deleteFrom('sessions').where('userId', '=', userId);
  if (keptSessionId) query = query.where('id', '!=', keptSessionId);
  for (const session of await query.returning('id').execute()) {
    await publishSessionEnd(db, userId, session.id);
  }
}

/** Ends one session. An unknown `sessionId` is ignored, so the call is safe to repeat. */
export async function revokeSession(db: Database, sessionId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const session = await transaction
      .deleteFrom('sessions')
      .where('id', '=', sessionId)
      .returning('userId')
      .executeTakeFirst();
    if (session) await publishSessionEnd(transaction, session.userId, sessionId);
  });
}

export async function deleteIdleSessions(context: ServerContext): Promise<void> {
  await context.db
    .deleteFrom('sessions')
    .where('refreshedAt', '<=', getIdleCutoff(context))
    .execute();
}
