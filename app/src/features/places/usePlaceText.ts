import { convertFromMetric, getUnitSymbol } from '@sumbi/core/dives/units';
import { getDistanceKm, type Position } from '@sumbi/core/places/distance';
import { getDiveArea } from '@sumbi/core/places/diveAreas';
import type { PlaceSummary } from '@sumbi/core/places/place';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import { joinFacts } from '../../lib/joinFacts';
import { usePreference } from '../../stores/preferenceStore';

const MAX_DISTANCE_WITH_FRACTION = 10;

export interface PlaceText {
  getName(place: PlaceSummary): string;
  /** Returns the dive area, or the marine region outside any area. */
  getLocation(place: PlaceSummary): string | null;
  /** Returns the location and the known facts, on one line. */
  getSubtitle(place: PlaceSummary): string;
  formatDistance(from: Position, to: Position): string;
}

export function usePlaceText(): PlaceText {
  const { t } = useTranslation('places');
  const locale = useLocale();
  const units = usePreference('units');
  const { formatMeasurement, formatNumber } = useFormatters();

  return useMemo(() => {
    const getLocation = ({ areaId, region }: PlaceSummary): string | null =>
      getDiveArea(areaId)?.names[locale] ?? (region && t(`regions.${region}`));
    return {
      getLocation,
      getName: (place) => getPlaceName(place, locale),
      getSubtitle: (place) =>
        joinFacts([
          place.isPrivate && t('status.private'),
          getLocation(place),
          place.difficulty && t(`difficulties.${place.difficulty}`),
          place.maxDepthM !== null && formatMeasurement(place.maxDepthM, 'length'),
          place.kind === 'resort' && t(place.isBookable ? 'status.bookable' : 'status.directory'),
        ]),
      formatDistance(from, to) {
        const distance = convertFromMetric(getDistanceKm(from, to), 'distance', units);
        const fractionDigits = distance < MAX_DISTANCE_WITH_FRACTION ? 1 : 0;
        return `${formatNumber(distance, fractionDigits)} ${getUnitSymbol('distance', units)}`;
      },
    };
  }, [t, locale, units, formatMeasurement, formatNumber]);
}
