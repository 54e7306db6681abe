import { SECOND_MS } from '@sumbi/core/time/calendar';
import jwt, { type JwtPayload } from 'jsonwebtoken';
import type { ServerContext } from './context';

/** A kind of short-lived signature, for a URL that a browser requests without a bearer token. */
export interface SignatureKind {
  audience: string;
  lifetimeSec: number;
}

export function signSubject(
  { authKey, clock }: ServerContext,
  { audience, lifetimeSec }: SignatureKind,
  subject: string,
): string {
  const iat = Math.floor(clock.now().getTime() / SECOND_MS);
  return jwt.sign({ iat }, authKey, { audience, subject, expiresIn: lifetimeSec });
}

/** Returns undefined if `signature` is forged, expired or of another kind. */
export function readSignedSubject(
  { authKey, clock }: ServerContext,
  { audience }: SignatureKind,
  signature: string,
): string | undefined {
  const clockTimestamp = clock.now().getTime() / SECOND_MS;
  try {
    const claims = jwt.verify(signature, authKey, {
      algorithms: ['HS256'],
      audience,
      clockTimestamp,
    });
    return (claims as JwtPayload).sub;
  } catch {
    return undefined;
  }
}
