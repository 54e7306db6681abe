import type { LocalDive } from '@sumbi/core/dives/localDive';
import {
  countActiveCriteria,
  filterDives,
  hasTextCriteria,
  type DiveFilter,
} from '@sumbi/core/dives/search';
import { listPlaceNames } from '@sumbi/core/places/placeName';
import { normalizeSearchText } from '@sumbi/core/text/normalize';
import { useDeferredValue, useMemo } from 'react';
import { usePlaceLookup, type PlaceLookup } from '../../places/placeStore';
import { useLogbookState } from '../useLogbook';
import { useSearchIndex } from './useSearchIndex';

function buildSiteTexts(dives: readonly LocalDive[], findPlace: PlaceLookup): Map<string, string> {
  const siteIds = new Set(dives.map((dive) => dive.fields.siteId));
  const sites = [...siteIds].flatMap((siteId) => findPlace(siteId) ?? []);
  return new Map(
    sites.map((site) => [site.id, normalizeSearchText(listPlaceNames(site).join(' '))]),
  );
}

/** Returns the matching dives, oldest first. Filtering is deferred, so that typing comes first. */
export function useFilteredDives(filter: DiveFilter): readonly LocalDive[] {
  const { orderedDives } = useLogbookState();
  const findPlace = usePlaceLookup();
  const deferredFilter = useDeferredValue(filter);
  const isIndexReady = useSearchIndex(orderedDives, hasTextCriteria(deferredFilter));
  return useMemo(() => {
    if (!isIndexReady || countActiveCriteria(deferredFilter) === 0) return orderedDives;
    return filterDives(orderedDives, deferredFilter, buildSiteTexts(orderedDives, findPlace));
  }, [orderedDives, deferredFilter, isIndexReady, findPlace]);
}
