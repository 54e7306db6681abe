import type { Booking } from '@sumbi/core/bookings/booking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { routes } from '../../../config/routes';

/** Shown to a guest who checked in, from their last day on. Operators cannot review their resort. */
export function ReviewPrompt({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation('bookings');
  const { checkedInOn, today, endDate, resortId, viewerRoles } = booking;
  if (!checkedInOn || today < endDate || viewerRoles.includes('operator')) return null;
  return (
    <Card title={t('review.title')}>
      <Text>{t('review.hint')}</Text>
      <Button
        icon="star-outline"
        label={t('review.write')}
        onPress={() => router.push(routes.compose({ type: 'review', resortId }))}
      />
    </Card>
  );
}
