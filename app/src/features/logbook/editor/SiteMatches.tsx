import type { PlaceSummary } from '@sumbi/core/places/place';
import { getPlaceName } from '@sumbi/core/places/placeName';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Pill } from '../../../components/Pill';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useLocale } from '../../../hooks/useLocale';
import { usePlaceSuggestions } from '../../places/usePlaceSuggestions';
import type { DiveFormValues } from './diveFormValues';

const MIN_QUERY_LENGTH = 2;
const MAX_MATCH_COUNT = 3;

interface SiteMatchesProps {
  onSelect(site: PlaceSummary): void;
}

function SitePills({ query, onSelect }: SiteMatchesProps & { query: string }): ReactElement[] {
  const locale = useLocale();
  const sites = usePlaceSuggestions({
    query,
    kind: 'site',
    includesPrivate: true,
    userPosition: null,
  });
  return sites
    .slice(0, MAX_MATCH_COUNT)
    .map((site) => (
      <Pill
        key={site.id}
        icon="map-marker-outline"
        label={getPlaceName(site, locale)}
        onPress={() => onSelect(site)}
      />
    ));
}

/** Offers the sites whose names contain the typed place name. */
export function SiteMatches({ onSelect }: SiteMatchesProps): ReactElement | null {
  const query = useDebouncedValue(
    useWatch<DiveFormValues, 'placeName'>({ name: 'placeName' }).trim(),
  );
  return query.length < MIN_QUERY_LENGTH ? null : <SitePills query={query} onSelect={onSelect} />;
}
