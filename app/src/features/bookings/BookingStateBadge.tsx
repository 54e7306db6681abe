import type { BookingState } from '@sumbi/core/bookings/stateMachine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';

const STATE_STYLES: Record<BookingState, { icon: IconName; tone: Tone }> = {
  requested: { icon: 'clock-outline', tone: 'warning' },
  confirmed: { icon: 'check-circle-outline', tone: 'accent' },
  checked_in: { icon: 'account-check-outline', tone: 'success' },
  completed: { icon: 'flag-checkered', tone: 'neutral' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  declined: { icon: 'minus-circle-outline', tone: 'danger' },
};

export function BookingStateBadge({ state }: { state: BookingState }): ReactElement {
  const { t } = useTranslation('bookings');
  return <Badge label={t(`states.${state}`)} {...STATE_STYLES[state]} />;
}
