import {
  getCameraBounds,
  WORLD_BOUNDS,
  type Bounds,
  type MapCamera,
  type MapSize,
} from '@sumbi/core/places/camera';
import { frameBounds } from '@sumbi/core/places/clustering';
import { findNearest, type Position } from '@sumbi/core/places/distance';
import { EMPTY_PLACE_FILTER, type PlaceFilter } from '@sumbi/core/places/mapItems';
import { countItems, createQuadtree, type QuadtreeNode } from '@sumbi/core/places/quadtree';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/toast';
import { useActiveLogbook } from '../logbook/useLogbook';
import { PLACE_ZOOM, setMapCamera } from './cameraStore';
import { useDiveGroups, useMapIndex, type MapIndexState } from './useMapIndex';

/** What the list beside or above the map shows. */
export interface MapListing extends MapIndexState {
  bounds: Bounds;
  /** True if the list ignores the view: for a name or a personal list, and without a map. */
  isWorldwide: boolean;
  itemCount: number;
}

export interface MapExplorer {
  filter: PlaceFilter;
  setFilter(filter: PlaceFilter): void;
  showsDives: boolean;
  toggleDives(): void;
  listing: MapListing;
  /** Moves the map to the listed items if none of them is in view. */
  revealListing(): void;
}

/** The state of the Map tab. `size` is null while there is no map on screen. */
export function useMapExplorer(camera: MapCamera, size: MapSize | null): MapExplorer {
  const { t } = useTranslation('map');
  const [filter, setFilter] = useState(EMPTY_PLACE_FILTER);
  const [showsDives, setShowsDives] = useState(false);
  // Typing and pills respond first, and the pins follow.
  const appliedFilter = useDeferredValue(filter);
  const logbook = useActiveLogbook();
  const diveGroups = useDiveGroups();
  const { index, isPending } = useMapIndex(appliedFilter, showsDives ? diveGroups : null);

  const isWorldwide = !size || appliedFilter.query.trim() !== '' || appliedFilter.lists.length > 0;
  const listing = useMemo(() => {
    const bounds = isWorldwide ? WORLD_BOUNDS : getCameraBounds(camera, size);
    return { index, isPending, bounds, isWorldwide, itemCount: countItems(index, bounds) };
  }, [index, isPending, isWorldwide, camera, size]);

  function revealItems(items: QuadtreeNode<Position>): void {
    const nearestItem = findNearest(items.items, camera, Infinity);
    if (!size || !nearestItem) return;
    const showsAnyItem = (candidate: MapCamera): boolean =>
      countItems(items, getCameraBounds(candidate, size)) > 0;
    if (showsAnyItem(camera)) return;
    const overview = frameBounds(items.bounds, size, PLACE_ZOOM);
    // Items on several continents do not fit a phone even at the lowest zoom.
    setMapCamera(
      showsAnyItem(overview)
        ? overview
        : { ...overview, lat: nearestItem.lat, lng: nearestItem.lng },
    );
  }

  function toggleDives(): void {
    setShowsDives(!showsDives);
    if (showsDives) return;
    // A new device may still be downloading its dives.
    const isLogComplete = logbook?.sync.status.getState().hasSucceeded;
    if (diveGroups.length > 0) revealItems(createQuadtree(diveGroups));
    else if (isLogComplete) showToast(t('noDives'));
  }

  function revealListing(): void {
    if (isWorldwide) revealItems(index);
  }

  return { filter, setFilter, showsDives, toggleDives, listing, revealListing };
}
