import { projectLatitude, unprojectLatitude, type Bounds } from './camera';
import { getDistanceKm, wrapLongitude, type Position } from './distance';

/**
 * A node is split only when a query first descends into it. A new filter therefore costs a few
 * passes over the items instead of a full index build, and a pan visits only the nodes in view.
 */
export interface QuadtreeNode<Item extends Position> {
  items: readonly Item[];
  /** The smallest bounds around `items`. */
  bounds: Bounds;
  extent: number;
  children?: QuadtreeNode<Item>[];
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Returns the longer side of the bounds on the map, as a fraction of the world's width. */
export function getBoundsExtent({ west, south, east, north }: Bounds): number {
  return Math.max((east - west) / 360, projectLatitude(south) - projectLatitude(north));
}

export function createQuadtree<Item extends Position>(items: readonly Item[]): QuadtreeNode<Item> {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const { lat, lng } of items) {
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  const bounds = { west, south, east, north };
  return { items, bounds, extent: getBoundsExtent(bounds) };
}

// About 4 cm. Halving smaller bounds could fail to separate items, because of rounding.
const MIN_SPLIT_EXTENT = 1e-9;

function splitItems<Item extends Position>({
  items,
  bounds,
  extent,
}: QuadtreeNode<Item>): Item[][] {
  if (extent < MIN_SPLIT_EXTENT) return items.map((item) => [item]);
  const middleLng = (bounds.west + bounds.east) / 2;
  const middleLat = unprojectLatitude(
    (projectLatitude(bounds.south) + projectLatitude(bounds.north)) / 2,
  );
  const quadrants: Item[][] = [[], [], [], []];
  for (const item of items) {
    quadrants[(item.lng > middleLng ? 1 : 0) + (item.lat > middleLat ? 2 : 0)]!.push(item);
  }
  return quadrants.filter((quadrant) => quadrant.length > 0);
}

/** Splits the node on first use. */
export function getChildren<Item extends Position>(node: QuadtreeNode<Item>): QuadtreeNode<Item>[] {
  node.children ??= splitItems(node).map(createQuadtree);
  return node.children;
}

function getOverlap(inner: Bounds, view: Bounds): 'none' | 'partial' | 'full' {
  if (inner.north < view.south || inner.south > view.north) return 'none';
  const innerHalfSpan = (inner.east - inner.west) / 2;
  const viewHalfSpan = (view.east - view.west) / 2;
  const centerGap = Math.abs(wrapLongitude(inner.west + innerHalfSpan - view.west - viewHalfSpan));
  if (centerGap > viewHalfSpan + innerHalfSpan) return 'none';
  const coversLongitudes = viewHalfSpan >= 180 || centerGap + innerHalfSpan <= viewHalfSpan;
  const coversLatitudes = inner.south >= view.south && inner.north <= view.north;
  return coversLongitudes && coversLatitudes ? 'full' : 'partial';
}

/** Lists the largest nodes that touch `view` and whose extent is at most `maxExtent`. */
export function listCells<Item extends Position>(
  node: QuadtreeNode<Item>,
  view: Bounds,
  maxExtent: number,
): QuadtreeNode<Item>[] {
  if (node.items.length === 0 || getOverlap(node.bounds, view) === 'none') return [];
  if (node.extent <= maxExtent) return [node];
  return getChildren(node).flatMap((child) => listCells(child, view, maxExtent));
}

export function countItems(node: QuadtreeNode<Position>, view: Bounds): number {
  const overlap = getOverlap(node.bounds, view);
  if (overlap === 'none') return 0;
  if (overlap === 'full') return node.items.length;
  return getChildren(node).reduce((count, child) => count + countItems(child, view), 0);
}

/** Returns a distance that no position in `bounds` undercuts, by the triangle inequality. */
function getMinDistanceKm(origin: Position, bounds: Bounds): number {
  const { west, south, east, north } = bounds;
  if (east - west > 180) return 0;
  const center = getBoundsCenter(bounds);
  const radiusKm = Math.max(
    getDistanceKm(center, { lat: south, lng: west }),
    getDistanceKm(center, { lat: north, lng: west }),
  );
  return getDistanceKm(origin, center) - radiusKm;
}

/** Lists the `limit` items in `view` that are closest to `origin`, closest first. */
export function listNearestItems<Item extends Position>(
  root: QuadtreeNode<Item>,
  { view, origin, limit }: { view: Bounds; origin: Position; limit: number },
): Item[] {
  const nearestItems: Item[] = [];
  // Best-first search. The closest candidate is at the end.
  const candidates: { node: QuadtreeNode<Item>; distanceKm: number }[] = [];

  function addCandidates(nodes: QuadtreeNode<Item>[]): void {
    for (const node of nodes) {
      if (getOverlap(node.bounds, view) === 'none') continue;
      const distanceKm = getMinDistanceKm(origin, node.bounds);
      let index = candidates.length;
      while (index > 0 && candidates[index - 1]!.distanceKm < distanceKm) index -= 1;
      candidates.splice(index, 0, { node, distanceKm });
    }
  }

  addCandidates([root]);
  while (candidates.length > 0 && nearestItems.length < limit) {
    const { node } = candidates.pop()!;
    if (node.items.length === 1) nearestItems.push(node.items[0]!);
    else addCandidates(getChildren(node));
  }
  return nearestItems;
}
