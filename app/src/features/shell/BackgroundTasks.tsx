import { useEffect } from 'react';
import { usePrivateImageCleanup } from '../../services/media/privateImages';
import { startRealtimeConnection } from '../../services/realtime';
import { useCurrentUser } from '../../stores/sessionStore';
import { useAccountRedirects } from '../accounts/useAccountRedirects';
import { useAccountSync } from '../accounts/useAccountSync';
import { useBookingSync } from '../bookings/useBookingSync';
import { useDivePhotoUploads } from '../logbook/photos/useDivePhotoUploads';
import { useLogbookLifecycle } from '../logbook/sync/useLogbookLifecycle';
import { usePickRecovery } from '../media/usePickRecovery';
import { useNotificationEvents } from '../notifications/useNotificationEvents';
import { usePaymentOutbox } from '../payments/usePaymentOutbox';
import { usePlaceSync } from '../places/usePlaceSync';
import { useStampNotices } from '../stamps/useStampNotices';
import { useTrainingSync } from '../training/useTrainingSync';

/** Runs the work that continues whichever screen is open. */
export function BackgroundTasks(): null {
  const userId = useCurrentUser()?.id;
  useEffect(() => (userId ? startRealtimeConnection(userId) : undefined), [userId]);
  useAccountSync();
  useAccountRedirects();
  useLogbookLifecycle();
  useDivePhotoUploads();
  usePlaceSync();
  useBookingSync();
  useNotificationEvents();
  useStampNotices();
  useTrainingSync();
  usePaymentOutbox();
  usePrivateImageCleanup();
  usePickRecovery();
  return null;
}
