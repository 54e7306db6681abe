import { ApiError } from '@sumbi/core/contract/errors';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { IS_LIVE } from './bookingRows';

interface LicenseAccess {
  licenseId: string;
  operatorId: string;
  /** Limits the check to bookings at this resort. */
  resortId?: string;
}

/** Whether the license is shared on a live booking at a resort that `operatorId` operates. */
export async function canOperatorViewLicense(
  db: Database,
  { licenseId, operatorId, resortId }: LicenseAccess,
): Promise<boolean> {
  let query = db
    .selectFrom('bookingLicenses')
    .innerJoin('bookings', 'bookings.id', 'bookingLicenses.bookingId')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .innerJoin('resortOperators', 'resortOperators.resortId', 'bookings.resortId')
    .select('bookings.id')
    .where('bookingLicenses.licenseId', '=', licenseId)
    .where('resortOperators.userId', '=', operatorId)
    .where(IS_LIVE)
    .where('users.deletedRequestedAt', 'is', null);
  if (resortId) query = query.where('bookings.resortId', '=', resortId);
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}

/** Makes `licenseIds` the booking's shared licenses. Throws unless `ownerId` owns all of them. */
export async function setSharedLicenses(
  transaction: Database,
  { bookingId, ownerId }: { bookingId: string; ownerId: string },
  licenseIds: string[],
): Promise<void> {
  // Deleting a license locks it before its booking_licenses rows.
  const licenses = await transaction
    .selectFrom('licenses')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`id = ANY(${licenseIds})`)
    .forKeyShare()
    .execute();
  if (licenses.length !== new Set(licenseIds).size) throw new ApiError('license_unavailable');

  await transaction.deleteFrom('bookingLicenses').where('bookingId', '=', bookingId).execute();
  if (licenses.length === 0) return;
  await transaction
    .insertInto('bookingLicenses')
    .values(licenses.map(({ id }) => ({ bookingId, licenseId: id })))
    .execute();
}
