import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PillGroup } from '../../components/PillGroup';
import { routes } from '../../config/routes';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import { usePlaces } from '../places/placeStore';
import { BookingList } from './BookingList';
import { useBookings } from './bookingQueries';
import { useBookingTexts } from './useBookingTexts';

interface IncomingBookingsProps {
  resortIds: string[];
  selection: SplitSelection;
}

export function IncomingBookings({
  resortIds,
  selection,
}: IncomingBookingsProps): ReactElement | null {
  const { t } = useTranslation(['bookings', 'desk']);
  const { getResortName } = useBookingTexts();
  const [chosenId, setChosenId] = useState<string>();
  const resortOptions = usePlaces()
    .filter((place) => resortIds.includes(place.id))
    .map((place) => ({ value: place.id, label: getResortName(place) }));
  const resortId = resortIds.find((id) => id === chosenId) ?? resortIds[0];
  const { data: awaitingBookings = [], hasNextPage } = useBookings('awaiting', resortId);
  if (!resortId) return null;

  const awaitingCountText =
    awaitingBookings.length > 0 ? `${awaitingBookings.length}${hasNextPage ? '+' : ''}` : undefined;

  const header = (
    <>
      {resortOptions.length > 1 && (
        <PillGroup
          label={t('resort')}
          options={resortOptions}
          value={resortId}
          onChange={setChosenId}
        />
      )}
      <Card flush className="py-1">
        <ListRow
          icon="room-service-outline"
          tone="resort"
          title={t('desk:title')}
          subtitle={resortOptions.find((option) => option.value === resortId)?.label}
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
