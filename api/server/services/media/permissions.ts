import type { Database } from '../../lib/database';
import type { Viewer } from '../../lib/viewer';
import { canOperatorViewLicense } from '../bookings/sharedLicenses';
import { isActiveMember } from '../members/memberVisibility';
import { canViewMessage } from '../messages/threadAccess';
import { canViewPost } from '../posts/visibility';
import type { MediaRow } from './mediaRows';

/** A file has the permissions of its target. An unattached file is visible only to its owner. */
export async function canViewMedia(
  db: Database,
  { ownerId, targetType, targetId }: MediaRow,
  viewer: Viewer | null,
): Promise<boolean> {
  const isOwner = viewer !== null && viewer.id === ownerId;
  if (targetType === null || targetId === null) return isOwner;
  switch (targetType) {
    case 'resort':
      return true;
    case 'avatar':
      return isActiveMember(db, targetId);
    case 'post':
      return canViewPost(db, targetId, viewer);
    case 'message':
      return canViewMessage(db, targetId, viewer);
    case 'license':
      if (isOwner || viewer === null) return isOwner;
      return canOperatorViewLicense(db, { licenseId: targetId, operatorId: viewer.id });
    case 'dive':
    case 'observation':
      return isOwner;
  }
}
