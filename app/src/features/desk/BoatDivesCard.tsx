import { canReceiveBoatDive, type Board } from '@sumbi/core/bookings/desk';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { joinFacts } from '../../lib/joinFacts';
import { bookingRoutes } from '../bookings/bookingRoutes';
import { FactRow } from '../bookings/detail/FactRow';

export function BoatDivesCard({ board }: { board: Board }): ReactElement | null {
  const { t } = useTranslation('desk');
  const isOnline = useIsOnline();
  const { resortId, date, today, bookings, boatDives } = board;
  if (date > today) return null;
  const hasRecipients = bookings.some((booking) => canReceiveBoatDive(booking, date));
  return (
    <Card title={t('boatDive.listTitle')}>
      {boatDives.map(({ id, entryTime, placeName, recipientCount }) => (
        <FactRow
          key={id}
          icon="ferry"
          text={joinFacts([entryTime, placeName])}
          caption={t('boatDive.offered', { count: recipientCount })}
        />
      ))}
      {boatDives.length === 0 && <Text variant="caption">{t('boatDive.hint')}</Text>}
      <Button
        variant="secondary"
        icon="plus"
        label={t('boatDive.title')}
        disabled={!isOnline || !hasRecipients}
        onPress={() =>
          router.push(bookingRoutes.boatDive(resortId, date === today ? {} : { date }))
        }
      />
    </Card>
  );
}
