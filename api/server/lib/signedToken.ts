import { SECOND_MS } from '@sumbi/core/time/calendar';
import jwt, { type JwtPayload } from 'jsonwebtoken';
import type { ServerContext } from './context';

/** A kind of short-lived JWT: an access token, or the signature of a URL that a browser requests. */
export interface TokenKind {
  audience: string;
  /** The claim that holds the id which the token grants access to. */
  claim: string;
  lifetimeSec: number;
}

export function signToken(
  { authKey, clock }: ServerContext,
  { audience, claim, lifetimeSec }: TokenKind,
  id: string,
): string {
  const iat = Math.floor(clock.now().getTime() / SECOND_MS);
  return jwt.sign({ [claim]: id, iat }, authKey, { audience, expiresIn: lifetimeSec });
}

/** Returns the signed id, or undefined if `token` is forged, expired or of another kind. */
export function verifyToken(
  { authKey, clock }: ServerContext,
  { audience, claim }: TokenKind,
  token: string,
): string | undefined {
  const clockTimestamp = clock.now().getTime() / SECOND_MS;
  try {
    const claims = jwt.verify(token, authKey, { algorithms: ['HS256'], audience, clockTimestamp });
    return (claims as JwtPayload)[claim];
  } catch {
    return undefined;
  }
}
