import { useEffect } from 'react';
import { useRealtime } from '../../hooks/useRealtime';
import { cachePrivateImage } from '../../services/media/privateImages';
import { useEnrollmentEvents } from './enrollmentQueries';
import { refreshLicenses, useLicenses } from './licenseQueries';

/** Keeps courses current, and licenses and their photos on the device before they are ever opened. */
export function useTrainingSync(): void {
  const { data: licenses, dataUpdatedAt } = useLicenses();
  useEnrollmentEvents();
  useRealtime((frame) => {
    if (frame.type === 'notification.new' && frame.kind === 'license_verified')
      void refreshLicenses();
  });
  useEffect(() => {
    const photoKeys = licenses?.flatMap((license) => license.photoKey ?? []) ?? [];
    // A failed download is tried again with the next refetch, which changes `dataUpdatedAt`.
    void Promise.allSettled(photoKeys.map((key) => cachePrivateImage(key)));
  }, [licenses, dataUpdatedAt]);
}
