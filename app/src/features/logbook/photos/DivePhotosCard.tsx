import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { describeFieldReason } from '../../../lib/errorMessages';
import { showErrorToast } from '../../../services/toast';
import { setPhotoFailure } from './pendingPhotos';
import { PhotoGrid } from './PhotoGrid';
import { useDivePhotos } from './useDivePhotos';

export function DivePhotosCard({
  userId,
  diveId,
}: {
  userId: string;
  diveId: string;
}): ReactElement | null {
  const { t } = useTranslation(['logbook', 'common']);
  const photos = useDivePhotos(diveId);
  if (photos.length === 0) return null;
  const failedPhotos = photos.filter((photo) => photo.failureCode);
  const failureCode = failedPhotos[0]?.failureCode;
  const waitingCount = photos.filter((photo) => photo.local).length - failedPhotos.length;

  function retryUploads(): void {
    const failedIds = failedPhotos.map((photo) => photo.id);
    setPhotoFailure(userId, failedIds, null).catch(showErrorToast);
  }

  return (
    <Card title={t('fields.media')}>
      <PhotoGrid photos={photos} />
      {waitingCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          message={t('photos.waiting', { count: waitingCount })}
        />
      )}
      {failureCode ? (
        <Notice
          tone="danger"
          message={describeFieldReason(failureCode)}
          action={{ label: t('common:actions.retry'), onPress: retryUploads }}
        />
      ) : null}
    </Card>
  );
}
