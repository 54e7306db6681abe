import type { Position } from '@sumbi/core/places/distance';
import type { DiveGroup, MapItem } from '@sumbi/core/places/mapItems';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DistanceRow, PlaceRow } from '../places/PlaceRow';
import { usePlaceText } from '../places/usePlaceText';
import { useMapItemText } from './useMapItemText';

interface MapItemRowProps<Item = MapItem> {
  item: Item;
  origin: Position | null;
  onPress(item: MapItem): void;
}

function DiveGroupRow({ item, origin, onPress }: MapItemRowProps<DiveGroup>): ReactElement {
  const { t } = useTranslation('map');
  const { getTitle } = useMapItemText();
  const { formatDistance } = usePlaceText();
  return (
    <DistanceRow
      icon="diving-scuba"
      tone="success"
      title={getTitle(item)}
      subtitle={t('diveCount', { count: item.diveIds.length })}
      distance={origin && formatDistance(origin, item)}
      onPress={() => onPress(item)}
    />
  );
}

export function MapItemRow({ item, ...rowProps }: MapItemRowProps): ReactElement {
  return item.kind === 'dives' ? (
    <DiveGroupRow item={item} {...rowProps} />
  ) : (
    <PlaceRow place={item} {...rowProps} />
  );
}
