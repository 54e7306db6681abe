import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { ItemList } from '../../components/layout/ItemList';
import { EmptyState } from '../../components/states/EmptyState';
import { LogbookScreen } from '../../features/logbook/LogbookScreen';
import { TripCard } from '../../features/logbook/trips/TripCard';
import { TripSheet } from '../../features/logbook/trips/TripSheet';
import { useTrips } from '../../features/logbook/trips/useTrips';

export default function TripsScreen(): ReactElement {
  const { t } = useTranslation('logbook');
  const trips = useTrips();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const newTripAction = { label: t('trips.new'), onPress: () => setIsSheetOpen(true) };
  return (
    <LogbookScreen title={t('trips.title')}>
      {({ logbook }) => (
        <>
          {trips.length > 0 ? (
            <>
              <ItemList
                data={trips}
                getKey={(trip) => trip.name}
                renderItem={(trip) => <TripCard trip={trip} />}
              />
              <FloatingButton icon="plus" {...newTripAction} />
            </>
          ) : (
            <EmptyState
              icon="bag-suitcase-outline"
              title={t('trips.emptyTitle')}
              hint={t('trips.emptyHint')}
              action={newTripAction}
            />
          )}
          {isSheetOpen && <TripSheet logbook={logbook} onClose={() => setIsSheetOpen(false)} />}
        </>
      )}
    </LogbookScreen>
  );
}
