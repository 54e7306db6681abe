import { WORLD_BOUNDS } from '@sumbi/core/places/camera';
import { DEFAULT_CAMERAS } from '@sumbi/core/places/defaultCamera';
import type { Position } from '@sumbi/core/places/distance';
import type { PlaceKind, PlaceSummary } from '@sumbi/core/places/place';
import { createNameMatcher } from '@sumbi/core/places/placeSearch';
import { createQuadtree, listNearestItems } from '@sumbi/core/places/quadtree';
import { useMemo } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { usePlaces } from './placeStore';
import { useVisitedSiteIds } from './useVisitedSiteIds';

const MAX_RECENT_SITES = 5;
const MAX_SUGGESTIONS = 200;

interface SuggestionOptions {
  query: string;
  kind: PlaceKind | undefined;
  includesPrivate: boolean;
  userPosition: Position | null;
}

/**
 * Lists matching places, nearest to the user first. Without a position, the most recently dived
 * sites lead, followed by the places around the latest of them.
 */
export function usePlaceSuggestions({
  query,
  kind,
  includesPrivate,
  userPosition,
}: SuggestionOptions): PlaceSummary[] {
  const places = usePlaces();
  const visitedSiteIds = useVisitedSiteIds();
  const locale = useLocale();

  return useMemo(() => {
    const matchesName = createNameMatcher(query);
    const matches = places.filter(
      (place) =>
        (!kind || place.kind === kind) &&
        (includesPrivate || !place.isPrivate) &&
        matchesName(place),
    );
    const recentIds = userPosition ? [] : [...visitedSiteIds].slice(0, MAX_RECENT_SITES);
    const recentSites = recentIds.flatMap((id) => matches.find((place) => place.id === id) ?? []);
    const nearestPlaces = listNearestItems(createQuadtree(matches), {
      view: WORLD_BOUNDS,
      origin: userPosition ?? recentSites[0] ?? DEFAULT_CAMERAS[locale],
      limit: MAX_SUGGESTIONS,
    });
    return [...new Set([...recentSites, ...nearestPlaces])];
  }, [places, query, kind, includesPrivate, userPosition, visitedSiteIds, locale]);
}
