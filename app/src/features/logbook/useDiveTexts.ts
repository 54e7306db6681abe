import type { DiveFields } from '@sumbi/core/dives/dive';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import { formatRangeParts } from '../../lib/formatRangeParts';
import { joinFacts } from '../../lib/joinFacts';
import { formatPosition } from '../places/formatPosition';
import { usePlaceLookup } from '../places/placeStore';

type PlaceFields = Pick<DiveFields, 'siteId' | 'placeName'>;
type PositionFields = Partial<Pick<DiveFields, 'lat' | 'lng'>>;

interface DiveTexts {
  /** Returns the site's name in the current language, else the stored name. */
  formatPlace(fields: PlaceFields): string | null;
  formatTitle(fields: PlaceFields & PositionFields): string;
  formatStart(fields: Pick<DiveFields, 'date' | 'entryTime'>): string;
  formatDateRange(firstDate: string, lastDate: string): string;
  formatMinutes(minutes: number): string;
  /** Adds hours from 60 minutes. */
  formatDuration(minutes: number): string;
}

export function formatDivePosition({ lat = null, lng = null }: PositionFields): string | null {
  return lat === null || lng === null ? null : formatPosition({ lat, lng });
}

export function useDiveTexts(): DiveTexts {
  const { t } = useTranslation(['logbook', 'common']);
  const { formatDate, formatNumber } = useFormatters();
  const locale = useLocale();
  const findPlace = usePlaceLookup();
  return useMemo(() => {
    const formatPlace = (fields: PlaceFields): string | null => {
      const site = findPlace(fields.siteId);
      return site ? getPlaceName(site, locale) : fields.placeName;
    };
    const formatMinutes = (minutes: number): string => t('common:duration.minutes', { minutes });
    return {
      formatPlace,
      formatMinutes,
      formatTitle: (fields) =>
        formatPlace(fields) || formatDivePosition(fields) || t('untitledDive'),
      formatStart: ({ date, entryTime }) => joinFacts([formatDate(date, 'weekday'), entryTime]),
      formatDateRange(firstDate, lastDate) {
        if (firstDate === lastDate) return formatDate(firstDate);
        return formatRangeParts({ startDate: firstDate, endDate: lastDate }, locale).join('');
      },
      formatDuration(minutes) {
        if (minutes < 60) return formatMinutes(minutes);
        const hours = formatNumber(Math.floor(minutes / 60));
        return t('common:duration.hoursMinutes', { hours, minutes: minutes % 60 });
      },
    };
  }, [t, formatDate, formatNumber, locale, findPlace]);
}
