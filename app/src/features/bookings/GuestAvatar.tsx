import type { Booking } from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/media/Avatar';
import { useBookingTexts } from './useBookingTexts';

export function GuestAvatar({ booking, size }: { booking: Booking; size?: number }): ReactElement {
  const displayName = useBookingTexts().getGuestName(booking);
  return (
    <Avatar member={{ displayName, avatarKey: booking.guest?.avatarKey ?? null }} size={size} />
  );
}
