import type { MapMarker } from '@sumbi/core/places/clustering';
import type { MapItem } from '@sumbi/core/places/mapItems';
import { useTranslation } from 'react-i18next';
import { formatPosition } from '../places/formatPosition';
import { usePlaceText } from '../places/usePlaceText';

interface MapItemText {
  getTitle(item: MapItem): string;
  /** Returns the accessible name of a marker. */
  describeMarker(marker: MapMarker): string;
}

export function useMapItemText(): MapItemText {
  const { t } = useTranslation(['map', 'places']);
  const { getName } = usePlaceText();

  function getTitle(item: MapItem): string {
    if (item.kind !== 'dives') return getName(item);
    return item.site ? getName(item.site) : (item.placeName ?? formatPosition(item));
  }

  function describeMarker({ firstItem, counts }: MapMarker): string {
    const name = getTitle(firstItem);
    if (counts.items > 1) return t('cluster', { name, total: counts.items });
    const detail =
      firstItem.kind === 'dives'
        ? t('diveCount', { count: counts.dives })
        : t(`places:kinds.${firstItem.kind}`);
    return `${name}, ${detail}`;
  }

  return { getTitle, describeMarker };
}
