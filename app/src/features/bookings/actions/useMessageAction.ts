import type { Booking } from '@sumbi/core/bookings/booking';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ActionSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenBookingThread } from '../../messages/useOpenThread';

/** Returns the action that opens the booking's conversation, or null if the guest has no account. */
export function useMessageAction(booking: Booking): SheetAction | null {
  const { t } = useTranslation('bookings');
  const isOnline = useIsOnline();
  const openThread = useOpenBookingThread();
  if (!booking.guest) return null;
  return {
    icon: 'message-outline',
    label: t(
      booking.viewerRoles.includes('guest') ? 'detail.messageResort' : 'detail.messageGuest',
    ),
    disabled: !isOnline || openThread.isPending,
    onPress: () => openThread.mutate(booking.id),
  };
}
