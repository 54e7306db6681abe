import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { routes } from '../../config/routes';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import { useOperatedResort } from '../resorts/useOperatedResort';
import { BookingList } from './BookingList';
import { useBookings } from './bookingQueries';

export function IncomingBookings({
  selection,
}: {
  selection: SplitSelection;
}): ReactElement | null {
  const { t } = useTranslation(['bookings', 'desk']);
  const { resortId, resortName, picker } = useOperatedResort();
  const { data: awaitingBookings = [], hasNextPage } = useBookings('awaiting', resortId);
  if (!resortId) return null;

  const awaitingCountText =
    awaitingBookings.length > 0 ? `${awaitingBookings.length}${hasNextPage ? '+' : ''}` : undefined;

  const header = (
    <>
      {picker}
      <Card flush className="py-1">
        <ListRow
          icon="room-service-outline"
          tone="resort"
          title={t('desk:title')}
          subtitle={resortName}
          onPress={() => router.push(routes.resortDesk(resortId))}
        />
      </Card>
    </>
  );
  return (
    <BookingList
      resortId={resortId}
      selection={selection}
      header={header}
      awaitingCountText={awaitingCountText}
    />
  );
}
