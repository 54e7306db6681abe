import type { LocalDive } from '@sumbi/core/dives/localDive';
import { computeTotals } from '@sumbi/core/dives/totals';
import type { Trip } from '@sumbi/core/dives/trips';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinFacts } from '../../../lib/joinFacts';
import { FIELD_ICONS } from '../fieldIcons';
import { logRoutes } from '../logRoutes';
import { useDiveTexts } from '../useDiveTexts';

export function TripCard({ trip }: { trip: Trip<LocalDive> }): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatMeasurement } = useFormatters();
  const { formatDateRange, formatDuration, formatPlace } = useDiveTexts();
  const { diveCount, totalBottomMin, deepestM } = computeTotals(trip.dives);
  const placeNames = joinFacts([...new Set(trip.dives.map((dive) => formatPlace(dive.fields)))]);
  return (
    <Card onPress={() => router.push(logRoutes.trip(trip.name))}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={FIELD_ICONS.tripName} size={48} />
        <View className="flex-1">
          <Text variant="heading">{trip.name}</Text>
          <Text variant="caption">{formatDateRange(trip.firstDate, trip.lastDate)}</Text>
        </View>
      </View>
      {placeNames !== '' && <Text numberOfLines={2}>{placeNames}</Text>}
      <View className="flex-row flex-wrap gap-2">
        <Badge tone="accent" label={t('diveCount', { count: diveCount })} />
        <Badge icon={FIELD_ICONS.bottomMin} label={formatDuration(totalBottomMin)} />
        <Badge icon={FIELD_ICONS.maxDepthM} label={formatMeasurement(deepestM, 'length')} />
      </View>
    </Card>
  );
}
