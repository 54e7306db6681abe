import {
  getObservationDate,
  getObservationName,
  type Observation,
} from '@sumbi/core/marineLife/observation';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirmDeletion } from '../../components/confirmDeletion';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { PrivatePhoto } from '../../components/media/PrivatePhoto';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { routes } from '../../config/routes';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { usePlace } from '../places/placeStore';
import { useDeleteObservation, useObservation } from './observationQueries';
import { observationRoutes } from './observationRoutes';
import { useDiveLabel } from './useDiveLabel';

interface ObservationDetailProps {
  id: string;
  onDeleted(): void;
}

function ObservationFacts({ observation }: { observation: Observation }): ReactElement {
  const { t } = useTranslation('marineLife');
  const locale = useLocale();
  const { formatDate, formatNumber } = useFormatters();
  const { species, diveLogId } = observation;
  const site = usePlace(observation.siteId);
  const diveLabel = useDiveLabel(diveLogId);
  return (
    <Card flush className="pb-2">
      <View className="gap-1 p-4">
        <Text variant="title" role="heading" aria-level={2}>
          {getObservationName(observation, locale)}
        </Text>
        <Text color="muted" className={species ? 'italic' : undefined}>
          {species?.scientificName ?? t('ownLabel')}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-2">
          <Badge
            icon="calendar-blank-outline"
            label={formatDate(getObservationDate(observation))}
          />
          <Badge icon="fish" label={`×${formatNumber(observation.count)}`} />
        </View>
        {species?.credit ? <Text variant="caption">{species.credit}</Text> : null}
      </View>
      {site && (
        <ListRow
          icon="map-marker-outline"
          title={t('form.site')}
          subtitle={getPlaceName(site, locale)}
          onPress={() => router.push(routes.site(site.id))}
        />
      )}
      {diveLogId && diveLabel ? (
        <ListRow
          icon="notebook-outline"
          title={t('form.dive')}
          subtitle={diveLabel}
          onPress={() => router.push(routes.dive(diveLogId))}
        />
      ) : null}
    </Card>
  );
}

export function ObservationDetail({ id, onDeleted }: ObservationDetailProps): ReactElement {
  const { t } = useTranslation(['marineLife', 'common']);
  const isOnline = useIsOnline();
  const deletion = useDeleteObservation(id);

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion(t('deleteTitle'), t('deleteMessage'));
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => onDeleted() });
  }

  return (
    <QueryContent query={useObservation(id)}>
      {(observation) => (
        <ScrollContent>
          <PrivatePhoto photo={observation.photo} label={t('form.photo')} />
          <ObservationFacts observation={observation} />
          <View className="flex-row gap-3">
            <Button
              variant="danger"
              label={t('common:actions.delete')}
              disabled={!isOnline}
              loading={deletion.isPending}
              onPress={requestDeletion}
              className="flex-1"
            />
            <Button
              label={t('common:actions.edit')}
              disabled={!isOnline}
              onPress={() => router.push(observationRoutes.edit(id))}
              className="flex-1"
            />
          </View>
        </ScrollContent>
      )}
    </QueryContent>
  );
}
