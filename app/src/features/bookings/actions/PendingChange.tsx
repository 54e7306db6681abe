import type { Booking } from '@sumbi/core/bookings/booking';
import { canPerformAction } from '@sumbi/core/bookings/stateMachine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../lib/joinFacts';
import { useBookingTexts } from '../useBookingTexts';
import { ActionButton } from './ActionButton';

/** The booking's change request, if it has one, with the viewer's answers to it. */
export function PendingChange({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation('bookings');
  const { formatStay, formatPartyDetails } = useBookingTexts();
  const change = booking.pendingChange;
  if (!change) return null;
  return (
    <View className="gap-2 rounded-2xl border border-border p-3">
      <Badge tone="warning" icon="swap-horizontal" label={t('change.pending')} />
      <View>
        <Text variant="strong">{formatStay(change)}</Text>
        {change.party.map((member, index) => (
          <Text key={index} variant="caption">
            {joinFacts([member.name, formatPartyDetails(member)])}
          </Text>
        ))}
        {change.note ? <Text>{change.note}</Text> : null}
      </View>
      {canPerformAction(booking, 'accept_change') ? (
        <View className="flex-row gap-2">
          <ActionButton
            booking={booking}
            action="decline_change"
            variant="secondary"
            className="flex-1"
          />
          <ActionButton booking={booking} action="accept_change" className="flex-1" />
        </View>
      ) : (
        canPerformAction(booking, 'withdraw_change') && (
          <ActionButton booking={booking} action="withdraw_change" variant="secondary" />
        )
      )}
    </View>
  );
}
