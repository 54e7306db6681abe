import { ApiError } from '@sumbi/core/contract/errors';
import { SECOND_MS } from '@sumbi/core/time/calendar';
import jwt from 'jsonwebtoken';
import type { ServerContext } from '../../lib/context';
import type { Viewer } from '../../lib/viewer';

const SIGNATURE_LIFETIME_SEC = 5 * 60;
const AUDIENCE = 'data_export';

/** The signature names the session, so it stops working when that session ends. */
export function signDataExport({ authKey, clock }: ServerContext, { sessionId }: Viewer): string {
  const claims = {
    sub: sessionId,
    aud: AUDIENCE,
    iat: Math.floor(clock.now().getTime() / SECOND_MS),
  };
  return jwt.sign(claims, authKey, { expiresIn: SIGNATURE_LIFETIME_SEC });
}

function readSignedSessionId({ authKey, clock }: ServerContext, signature: string): string {
  const clockTimestamp = clock.now().getTime() / SECOND_MS;
  try {
    const claims = jwt.verify(signature, authKey, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      clockTimestamp,
    });
    return String(claims.sub);
  } catch {
    throw new ApiError('not_found');
  }
}

/** Returns the member whose data `signature` gives access to. */
export function verifyExportSignature(
  context: ServerContext,
  signature: string,
): Promise<{ id: string; handle: string }> {
  return context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.handle'])
    .where('sessions.id', '=', readSignedSessionId(context, signature))
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
