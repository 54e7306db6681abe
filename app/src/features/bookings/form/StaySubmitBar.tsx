import type { Stay } from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useBookingTexts } from '../useBookingTexts';

/** The submit button of a stay form, below the chosen stay or the reason why it is disabled. */
export function StaySubmitBar(buttonProps: ButtonProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatStay } = useBookingTexts();
  const isOnline = useIsOnline();
  const { startDate, endDate, divers } = useWatch<Stay>();
  const stay = startDate && endDate && divers ? { startDate, endDate, divers } : null;
  const stayText = stay ? formatStay(stay) : t('form.chooseDates');
  return (
    <>
      <Text variant="caption" className="text-center">
        {isOnline ? stayText : t('form.offline')}
      </Text>
      <Button {...buttonProps} disabled={buttonProps.disabled || !isOnline || !stay} />
    </>
  );
}
