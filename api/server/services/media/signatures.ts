import { SECOND_MS } from '@sumbi/core/time/calendar';
import jwt from 'jsonwebtoken';
import type { ServerContext } from '../../lib/context';

const SIGNATURE_LIFETIME_SEC = 10 * 60;
const AUDIENCE = 'media';

export function signMediaKey({ authKey, clock }: ServerContext, key: string): string {
  return jwt.sign({ iat: Math.floor(clock.now().getTime() / SECOND_MS) }, authKey, {
    audience: AUDIENCE,
    subject: key,
    expiresIn: SIGNATURE_LIFETIME_SEC,
  });
}

export function isSignatureValid(context: ServerContext, key: string, signature: string): boolean {
  try {
    jwt.verify(signature, context.authKey, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      subject: key,
      clockTimestamp: context.clock.now().getTime() / SECOND_MS,
    });
    return true;
  } catch {
    return false;
  }
}
