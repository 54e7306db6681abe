import {
  addDiveLayer,
  createPlaceMatcher,
  isFilterActive,
  type DiveGroup,
  type MapItem,
  type PlaceFilter,
  type SiteIdsByList,
} from './mapItems';
import type { SearchablePlace } from './placeSearch';
import { createQuadtree, getChildren, type QuadtreeNode } from './quadtree';

/** One step filters this many places. A node of this size is cheap enough to split during a pan. */
export const STEP_ITEM_COUNT = 500;

export interface MapIndexSource {
  places: readonly SearchablePlace[];
  filter: PlaceFilter;
  siteIdsByList: SiteIdsByList;
  /** Null while the layer of dives is off. */
  diveLayer: DiveGroup[] | null;
}

function* splitLargeNodes(node: QuadtreeNode<MapItem>): Generator<void, void> {
  if (node.items.length <= STEP_ITEM_COUNT) return;
  yield;
  for (const child of getChildren(node)) yield* splitLargeNodes(child);
}

/**
 * Indexes the places that pass the filter. It yields between steps, so that the caller can keep the
 * screen responsive. A catalogue of up to STEP_ITEM_COUNT places takes one step.
 */
export function* buildMapIndex(source: MapIndexSource): Generator<void, QuadtreeNode<MapItem>> {
  const { places, filter, siteIdsByList, diveLayer } = source;
  const matchesPlace = createPlaceMatcher(filter, siteIdsByList);
  const matches: SearchablePlace[] = [];
  for (let start = 0; start < places.length; start += STEP_ITEM_COUNT) {
    if (start > 0) yield;
    matches.push(...places.slice(start, start + STEP_ITEM_COUNT).filter(matchesPlace));
  }
  // Dives without a site have nothing that a filter could match.
  const groups = isFilterActive(filter) ? diveLayer?.filter((group) => group.site) : diveLayer;
  const root = createQuadtree<MapItem>(groups ? addDiveLayer(matches, groups) : matches);
  yield* splitLargeNodes(root);
  return root;
}
