import { ApiError } from '@sumbi/core/contract/errors';
import type { ServerContext } from '../../lib/context';
import { signToken, verifyToken, type TokenKind } from '../../lib/signedToken';
import type { Viewer } from '../../lib/viewer';

const EXPORT_SIGNATURE: TokenKind = { audience: 'data_export', claim: 'sub', lifetimeSec: 5 * 60 };

/** The signature names the session, so it stops working when that session ends. */
export function signDataExport(context: ServerContext, { sessionId }: Viewer): string {
  return signToken(context, EXPORT_SIGNATURE, sessionId);
}

/** Returns the member whose data `signature` gives access to. */
export async function verifyExportSignature(
  context: ServerContext,
  signature: string,
): Promise<{ id: string; handle: string }> {
  const sessionId = verifyToken(context, EXPORT_SIGNATURE, signature);
  if (!sessionId) throw new ApiError('not_found');
  return context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.handle'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
