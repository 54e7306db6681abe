import { ApiError } from '@sumbi/core/contract/errors';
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

/** Shares `licenseIds` on the booking. Throws when `ownerId` does not own one of them. */
export async function shareLicenses(
  db: Database,
  { bookingId, ownerId }: { bookingId: string; ownerId: string },
  licenseIds: string[],
): Promise<void> {
  if (licenseIds.length === 0) return;
  const sharedRows = await db
    .insertInto('bookingLicenses')
    .columns(['bookingId', 'licenseId'])
    .expression((eb) =>
      eb
        .selectFrom('licenses')
        .select([eb.val(bookingId).as('bookingId'), 'id'])
        .where('ownerId', '=', ownerId)
        .where('id', 'in', licenseIds),
    )
    .returning('licenseId')
    .execute();
  if (sharedRows.length !== new Set(licenseIds).size) throw new ApiError('license_unavailable');
}
