import type { Booking } from '@sumbi/core/bookings/booking';
import { formatPassCode } from '@sumbi/core/bookings/pass';
import { canPerformAction } from '@sumbi/core/bookings/stateMachine';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { useFontScale } from '../../components/fontScale';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { routes } from '../../config/routes';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { joinFacts } from '../../lib/joinFacts';
import { ActionButton } from '../bookings/actions/ActionButton';
import { OperatorActions } from '../bookings/actions/OperatorActions';
import { useMessageAction } from '../bookings/actions/useMessageAction';
import { useSecondaryActions } from '../bookings/actions/useSecondaryActions';
import { GuestAvatar } from '../bookings/GuestAvatar';
import { useBookingTexts } from '../bookings/useBookingTexts';

/** At the default text size. In a narrower window, the row's action goes below the guest. */
const INLINE_ACTION_MIN_WINDOW_WIDTH = 290;

interface GuestRowProps {
  booking: Booking;
  /** Adds the dates and every next step, for a booking that may be for another day. */
  isExpanded: boolean;
}

function GuestMenu({ booking, onClose }: { booking: Booking; onClose(): void }): ReactElement {
  const { t } = useTranslation('desk');
  const { getGuestName } = useBookingTexts();
  const openAction = {
    icon: 'ticket-confirmation-outline',
    label: t('openBooking'),
    onPress: () => router.push(routes.booking(booking.id)),
  } as const;
  const actions = [openAction, useMessageAction(booking), ...useSecondaryActions(booking)];
  return (
    <ActionSheet
      visible
      title={getGuestName(booking)}
      actions={actions.filter((action) => action !== null)}
      onClose={onClose}
    />
  );
}

function GuestFacts({ booking, isExpanded }: GuestRowProps): ReactElement {
  const { t } = useTranslation(['bookings', 'common', 'desk']);
  const { getGuestName, formatStay, formatReason } = useBookingTexts();
  const { guestCertLevel, party, course, note } = booking;
  const renterCount = party.filter((member) => Object.keys(member.rentals).length > 0).length;
  const mainFacts = joinFacts([
    !isExpanded && formatPassCode(booking.code),
    isExpanded ? formatStay(booking) : t('diverCount', { count: booking.divers }),
    booking.walkInName !== null && t('walkIn'),
    guestCertLevel && t(`common:certLevels.${guestCertLevel}`),
  ]);
  const extraFacts = booking.reason
    ? formatReason(booking.reason, booking.reasonNote)
    : joinFacts([course?.name, renterCount > 0 && t('desk:rentalsFor', { divers: renterCount })]);
  return (
    <View className="flex-1">
      <Text variant="strong" numberOfLines={2}>
        {getGuestName(booking)}
      </Text>
      <Text variant="caption">{mainFacts}</Text>
      {extraFacts ? (
        <Text variant="caption" color="title">
          {extraFacts}
        </Text>
      ) : null}
      {note && !booking.reason ? (
        <Text variant="caption" color="title" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

function getRowAction(booking: Booking): 'check_in' | 'undo_no_show' | null {
  if (booking.state === 'confirmed') return 'check_in';
  return canPerformAction(booking, 'undo_no_show') ? 'undo_no_show' : null;
}

/** A phone has room for one control, so its rarer actions are on the booking's page. */
export const GuestRow = memo(function GuestRow({ booking, isExpanded }: GuestRowProps) {
  const { t } = useTranslation('desk');
  const { getGuestName } = useBookingTexts();
  const isWide = useWindowLayout().hasRail;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const rowAction = isExpanded ? null : getRowAction(booking);
  const isStacked = useWindowDimensions().width < INLINE_ACTION_MIN_WINDOW_WIDTH * useFontScale();
  const actionButton = rowAction && (
    <ActionButton
      booking={booking}
      action={rowAction}
      variant={rowAction === 'check_in' ? 'primary' : 'secondary'}
      className={isStacked ? 'px-4 pb-3' : clsx('max-w-[50%]', !isWide && 'mr-2')}
    />
  );
  return (
    <View testID="guest-row" className="border-t border-border">
      <View className="flex-row items-center pr-1">
        <Touchable
          onPress={() => router.push(routes.booking(booking.id))}
          className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-4 pr-2"
        >
          {isWide && <GuestAvatar booking={booking} />}
          <GuestFacts booking={booking} isExpanded={isExpanded} />
          {!isWide && !rowAction && <Icon name="chevron-right" color="muted" />}
        </Touchable>
        {!isStacked && actionButton}
        {isWide && (
          <IconButton
            icon="dots-vertical"
            color="muted"
            label={t('guestOptions', { name: getGuestName(booking) })}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
      {isStacked && actionButton}
      {isExpanded && (
        <View className="gap-2 px-4 pb-3">
          <OperatorActions booking={booking} />
        </View>
      )}
      {isMenuOpen && <GuestMenu booking={booking} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
});
