import { buildMapIndex } from '@sumbi/core/places/mapIndex';
import {
  groupDives,
  type DiveGroup,
  type MapItem,
  type PlaceFilter,
} from '@sumbi/core/places/mapItems';
import { createQuadtree, type QuadtreeNode } from '@sumbi/core/places/quadtree';
import { useCallback, useMemo } from 'react';
import { useLogbookState } from '../logbook/useLogbook';
import { usePlaceLookup, usePlaces, useWishListIds } from '../places/placeStore';
import { useVisitedSiteIds } from '../places/useVisitedSiteIds';
import { useSlicedValue } from './useSlicedValue';

const EMPTY_INDEX = createQuadtree<MapItem>([]);

export function useDiveGroups(): DiveGroup[] {
  const { orderedDives } = useLogbookState();
  const findPlace = usePlaceLookup();
  return useMemo(() => groupDives(orderedDives, findPlace), [orderedDives, findPlace]);
}

export interface MapIndexState {
  index: QuadtreeNode<MapItem>;
  /** True until the first index is built. `index` is empty meanwhile. */
  isPending: boolean;
}

/** Indexes the places that pass `filter`. `diveLayer` is null while the layer is off. */
export function useMapIndex(filter: PlaceFilter, diveLayer: DiveGroup[] | null): MapIndexState {
  const places = usePlaces();
  const visitedIds = useVisitedSiteIds();
  const wishListIds = useWishListIds();
  // A new index scrolls the list to its top, so a list that the filter ignores is no dependency.
  const visited = filter.lists.includes('visited') ? visitedIds : undefined;
  const wishList = filter.lists.includes('wishList') ? wishListIds : undefined;
  const index = useSlicedValue(
    useCallback(
      () => buildMapIndex({ places, filter, siteIdsByList: { visited, wishList }, diveLayer }),
      [places, filter, visited, wishList, diveLayer],
    ),
  );
  return { index: index ?? EMPTY_INDEX, isPending: !index };
}
