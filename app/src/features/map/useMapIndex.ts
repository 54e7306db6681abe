import {
  addDiveLayer,
  filterPlaces,
  groupDives,
  isFilterActive,
  type DiveGroup,
  type MapItem,
  type PlaceFilter,
} from '@sumbi/core/places/mapItems';
import { createQuadtree, type QuadtreeNode } from '@sumbi/core/places/quadtree';
import { useMemo } from 'react';
import { useLogbookState } from '../logbook/useLogbook';
import { usePlaceLookup, usePlaces, useWishListIds } from '../places/placeStore';
import { useVisitedSiteIds } from '../places/useVisitedSiteIds';

export function useDiveGroups(): DiveGroup[] {
  const { orderedDives } = useLogbookState();
  const findPlace = usePlaceLookup();
  return useMemo(() => groupDives(orderedDives, findPlace), [orderedDives, findPlace]);
}

/** Indexes the places that pass `filter`. `diveLayer` is null while the layer is off. */
export function useMapIndex(
  filter: PlaceFilter,
  diveLayer: DiveGroup[] | null,
): QuadtreeNode<MapItem> {
  const places = usePlaces();
  const visited = useVisitedSiteIds();
  const wishListIds = useWishListIds();

  return useMemo(() => {
    const matches = filterPlaces(places, filter, { visited, wishList: new Set(wishListIds) });
    if (!diveLayer) return createQuadtree<MapItem>(matches);
    // Dives without a site have nothing that a filter could match.
    const groups = isFilterActive(filter) ? diveLayer.filter((group) => group.site) : diveLayer;
    return createQuadtree(addDiveLayer(matches, groups));
  }, [places, filter, visited, wishListIds, diveLayer]);
}
