import { PASS_CODE_ALPHABET, PASS_CODE_LENGTH } from '@sumbi/core/bookings/pass';
import { randomInt } from 'node:crypto';
import type { Database } from '../../lib/database';
import { IS_LIVE } from './bookingRows';

export function generatePassCode(): string {
  return Array.from({ length: PASS_CODE_LENGTH }, () =>
    PASS_CODE_ALPHABET.charAt(randomInt(PASS_CODE_ALPHABET.length)),
  ).join('');
}

async function findLiveBookingId(
  db: Database,
  resortId: string,
  code: string,
): Promise<string | undefined> {
  const booking = await db
    .selectFrom('bookings')
    .select('id')
    .where('resortId', '=', resortId)
    .where('code', '=', code)
    .where(IS_LIVE)
    .executeTakeFirst();
  return booking?.id;
}

/**
 * Returns `preferredCode`, or a random code if a live booking of the resort has it. The caller must
 * hold the resort's lock.
 */
export async function allocatePassCode(
  db: Database,
  resortId: string,
  preferredCode = generatePassCode(),
): Promise<string> {
  let code = preferredCode;
  while (await findLiveBookingId(db, resortId, code)) code = generatePassCode();
  return code;
}
