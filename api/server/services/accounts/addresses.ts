import { ApiError } from '@sumbi/core/contract/errors';
import type { Locale } from '@sumbi/core/contract/fields';
import { isUniqueViolation, type Database } from '../../lib/database';

export interface AddressOwner {
  id: string;
  locale: Locale;
  passwordHash: string | null;
  emailConfirmedAt: string | null;
}

/** Returns the account that has `email`. Inside a transaction its row stays locked. */
export function findAddressOwner(db: Database, email: string): Promise<AddressOwner | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'locale', 'passwordHash', 'emailConfirmedAt'])
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function markAddressConfirmed(db: Database, userId: string, now: Date): Promise<void> {
  await db
    .updateTable('users')
    .set({ emailConfirmedAt: now })
    .where('id', '=', userId)
    .where('emailConfirmedAt', 'is', null)
    .execute();
}

/** Rethrows `error`, as `email_taken` if it reports a duplicate address. */
export function rethrowAddressConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'users_email_key')) throw error;
  throw new ApiError('email_taken', { fields: { email: 'email_taken' } });
}
