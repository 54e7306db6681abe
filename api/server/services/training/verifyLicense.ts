import { ApiError } from '@sumbi/core/contract/errors';
import type { License } from '@sumbi/core/training/license';
import type { ServerContext } from '../../lib/context';
import { canOperatorViewLicense } from '../bookings/sharedLicenses';
import { createNotification } from '../notifications/createNotification';
import { getLicense } from './licenses';

interface VerificationRequest {
  licenseId: string;
  operatorId: string;
  resortId: string;
  revision: number;
}

export async function verifyLicense(
  { db, clock }: ServerContext,
  request: VerificationRequest,
): Promise<License> {
  const { licenseId, operatorId, resortId, revision } = request;
  return db.transaction().execute(async (transaction) => {
    if (!(await canOperatorViewLicense(transaction, request))) throw new ApiError('not_found');
    const stored = await transaction
      .selectFrom('licenses')
      .select(['ownerId', 'revision', 'verifiedResortId'])
      .where('id', '=', licenseId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
    if (stored.ownerId === operatorId) throw new ApiError('own_license');
    if (stored.revision !== revision) throw new ApiError('license_changed');
    if (stored.verifiedResortId === resortId)
      return getLicense(transaction, stored.ownerId, licenseId);

    await transaction
      .updateTable('licenses')
      .set({ verifiedResortId: resortId, verifiedAt: clock.now() })
      .where('id', '=', licenseId)
      .execute();
    const license = await getLicense(transaction, stored.ownerId, licenseId);
    await createNotification(transaction, {
      userId: license.ownerId,
      actorId: null,
      kind: 'license_verified',
      refId: licenseId,
      subjectName: license.verification?.resort.name,
    });
    return license;
  });
}
