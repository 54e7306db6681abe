import type { LocalDive } from '@sumbi/core/dives/localDive';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/layout/Columns';
import { EmptyState } from '../../components/states/EmptyState';
import { routes } from '../../config/routes';
import { DiveList } from '../../features/logbook/list/DiveList';
import { TotalsCard } from '../../features/logbook/list/TotalsCard';
import { leaveLogbookScreen, LogbookScreen } from '../../features/logbook/LogbookScreen';
import type { ActiveLogbook } from '../../features/logbook/sync/activeLogbook';
import { TripSheet } from '../../features/logbook/trips/TripSheet';
import { ungroupTrip } from '../../features/logbook/trips/ungroupTrip';
import { useTrips } from '../../features/logbook/trips/useTrips';
import { useDiveTexts } from '../../features/logbook/useDiveTexts';
import { showErrorToast } from '../../services/toast';

function openDive(dive: LocalDive): void {
  router.push(routes.dive(dive.id));
}

export default function TripScreen(): ReactElement {
  const { t } = useTranslation('logbook');
  const { name } = useLocalSearchParams<{ name?: string }>();
  const { formatDateRange } = useDiveTexts();
  const trip = useTrips().find((candidate) => candidate.name === name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderTrip({ logbook }: ActiveLogbook): ReactElement {
    if (!trip) return <EmptyState icon="bag-suitcase-outline" title={t('trips.missing')} />;
    const header = (
      <View className="gap-3">
        <TotalsCard dives={trip.dives} />
        <Columns>
          <Button
            variant="secondary"
            label={t('trips.edit')}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            variant="secondary"
            label={t('trips.ungroup')}
            onPress={() =>
              ungroupTrip(logbook, trip).then(leaveLogbookScreen).catch(showErrorToast)
            }
          />
        </Columns>
      </View>
    );
    return (
      <>
        <DiveList dives={trip.dives} onOpen={openDive} header={header} />
        {isSheetOpen && (
          <TripSheet
            logbook={logbook}
            trip={trip}
            onSaved={(newName) => router.setParams({ name: newName })}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <LogbookScreen
      title={name ?? t('fields.tripName')}
      subtitle={trip && formatDateRange(trip.firstDate, trip.lastDate)}
    >
      {renderTrip}
    </LogbookScreen>
  );
}
