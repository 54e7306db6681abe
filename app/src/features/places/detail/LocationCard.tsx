import type { PlaceSummary } from '@sumbi/core/places/place';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { showOnMap } from '../../map/showOnMap';
import { formatPosition } from '../formatPosition';
import { usePlaces } from '../placeStore';

/** The position and source of a place. `children` are further rows. */
export function LocationCard({
  place,
  children,
}: {
  place: PlaceSummary;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('places');
  const places = usePlaces();
  return (
    <Card flush className="py-2">
      <ListRow
        icon="map-marker-outline"
        title={t('showOnMap')}
        subtitle={formatPosition(place)}
        onPress={() => showOnMap(place, places)}
      />
      {children}
      {place.credit ? (
        <Text variant="caption" className="px-4 py-2">
          {t('source', { credit: place.credit })}
        </Text>
      ) : null}
    </Card>
  );
}
