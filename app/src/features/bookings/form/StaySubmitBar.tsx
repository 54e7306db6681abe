import type { Stay } from '@sumbi/core/bookings/booking';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { useBookingTexts } from '../useBookingTexts';

/** The submit button of a stay form, with the chosen stay or the reason why it is disabled. */
export function StaySubmitBar(buttonProps: ButtonProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatStay } = useBookingTexts();
  const isWide = useWindowLayout().hasRail;
  const isOnline = useIsOnline();
  const { startDate, endDate, divers } = useWatch<Stay>();
  const stay = startDate && endDate && divers ? { startDate, endDate, divers } : null;
  const stayText = stay ? formatStay(stay) : t('form.chooseDates');
  return (
    <View className={clsx('gap-2', isWide && 'flex-row items-center')}>
      <Text variant="caption" className={isWide ? 'flex-1' : 'text-center'}>
        {isOnline ? stayText : t('form.offline')}
      </Text>
      <Button
        {...buttonProps}
        disabled={buttonProps.disabled || !isOnline || !stay}
        className={clsx(isWide && 'flex-1')}
      />
    </View>
  );
}
