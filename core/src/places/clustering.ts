import Supercluster from 'supercluster';
import {
  clampZoom,
  fitBounds,
  getCameraBounds,
  getWorldSize,
  MAX_ZOOM,
  TILE_SIZE,
  type Bounds,
  type MapCamera,
  type MapSize,
} from './camera';
import { findNearest, wrapLongitude, type Position } from './distance';
import type { MapItem } from './mapItems';
import {
  createQuadtree,
  getBoundsCenter,
  getBoundsExtent,
  listCells,
  type QuadtreeNode,
} from './quadtree';

/** Leaves room under 200 mounted markers for area labels and the user's position. */
export const MAX_MARKERS = 160;
const MIN_MARKER_SPACING_DP = 52;
/** The largest cell, as a fraction of the marker spacing. */
const CELL_SIZE_RATIO = 0.75;
const SPACING_GROWTH = 1.25;
/** The share of the map that an opened cluster fills, which keeps its pins clear of the controls. */
const EXPANSION_FILL_RATIO = 0.55;
/** One press zooms no closer than this from afar, so that some coast stays in view. */
const MAX_FOCUS_ZOOM = 15;
const MAX_NEIGHBOUR_DISTANCE_KM = 20;

type Cell = QuadtreeNode<MapItem>;

export interface MarkerCounts {
  items: number;
  resorts: number;
  dives: number;
}

/** One item, or a cluster of the items that would overlap on screen. */
export interface MapMarker extends Position {
  /** Changes whenever the marker's appearance does. */
  id: string;
  firstItem: MapItem;
  counts: MarkerCounts;
  cells: Cell[];
}

const countsByCell = new WeakMap<Cell, MarkerCounts>();

function getCellCounts(cell: Cell): MarkerCounts {
  const cachedCounts = countsByCell.get(cell);
  if (cachedCounts) return cachedCounts;
  const counts = { items: cell.items.length, resorts: 0, dives: 0 };
  for (const item of cell.items) {
    if (item.kind === 'resort') counts.resorts += 1;
    if (item.kind === 'dives') counts.dives += item.diveIds.length;
  }
  countsByCell.set(cell, counts);
  return counts;
}

function compareBySize(left: Cell, right: Cell): number {
  return (
    right.items.length - left.items.length ||
    left.bounds.west - right.bounds.west ||
    left.bounds.south - right.bounds.south
  );
}

function buildMarker(cells: Cell[]): MapMarker {
  // Clusters form around their largest cell. Markers at those cells therefore never overlap.
  const largestCell = [...cells].sort(compareBySize)[0]!;
  const firstItem = largestCell.items[0]!;
  const sumCounts = (name: keyof MarkerCounts): number =>
    cells.reduce((sum, cell) => sum + getCellCounts(cell)[name], 0);
  const counts = {
    items: sumCounts('items'),
    resorts: sumCounts('resorts'),
    dives: sumCounts('dives'),
  };
  const id = [firstItem.id, ...Object.values(counts)].join(':');
  return { ...getBoundsCenter(largestCell.bounds), id, firstItem, counts, cells };
}

function groupNearbyCells(
  cells: Cell[],
  centerLng: number,
  spacingDp: number,
  worldSize: number,
): Cell[][] {
  const features = [...cells].sort(compareBySize).map((cell) => {
    const { lat, lng } = getBoundsCenter(cell.bounds);
    // Longitudes relative to the camera let a cluster span the 180th meridian.
    const coordinates = [wrapLongitude(lng - centerLng), lat];
    return {
      type: 'Feature' as const,
      geometry: { type: 'Point' as const, coordinates },
      properties: { cells: [cell] },
    };
  });
  const clusterIndex = new Supercluster<{ cells: Cell[] }, { cells: Cell[] }>({
    maxZoom: 0,
    extent: worldSize,
    radius: spacingDp,
    reduce: (cluster, member) => {
      cluster.cells = [...cluster.cells, ...member.cells];
    },
  });
  const clusters = clusterIndex.load(features).getClusters([-180, -90, 180, 90], 0);
  return clusters.map((cluster) => cluster.properties.cells);
}

/**
 * Returns at most MAX_MARKERS markers for the items in view. Supercluster gets quadtree cells
 * instead of items, so the cost depends on the size of the screen and not of the catalogue.
 */
export function buildMarkers(index: Cell, camera: MapCamera, size: MapSize): MapMarker[] {
  // Rounding keeps clusters stable when a native map reports a slightly different zoom after a pan.
  const worldSize = getWorldSize(Math.round(camera.zoom * 8) / 8);
  const view = getCameraBounds(camera, {
    width: size.width + MIN_MARKER_SPACING_DP,
    height: size.height + MIN_MARKER_SPACING_DP,
  });
  for (let spacingDp = MIN_MARKER_SPACING_DP; ; spacingDp *= SPACING_GROWTH) {
    const cells = listCells(index, view, (spacingDp * CELL_SIZE_RATIO) / worldSize);
    const groups = groupNearbyCells(cells, camera.lng, spacingDp, worldSize);
    if (groups.length <= MAX_MARKERS) return groups.map(buildMarker);
  }
}

export function listMarkerItems(marker: MapMarker): MapItem[] {
  return marker.cells.flatMap((cell) => cell.items);
}

function getMarkerBounds({ cells, lng }: MapMarker): Bounds {
  return {
    west: Math.min(...cells.map(({ bounds }) => wrapLongitude(bounds.west, lng))),
    east: Math.max(...cells.map(({ bounds }) => wrapLongitude(bounds.east, lng))),
    south: Math.min(...cells.map(({ bounds }) => bounds.south)),
    north: Math.max(...cells.map(({ bounds }) => bounds.north)),
  };
}

/** Returns a camera that shows `bounds` in the middle of the map. */
export function frameBounds(
  bounds: Bounds,
  { width, height }: MapSize,
  maxZoom: number,
): MapCamera {
  const camera = fitBounds(bounds, {
    width: width * EXPANSION_FILL_RATIO,
    height: height * EXPANSION_FILL_RATIO,
  });
  return { ...camera, zoom: clampZoom(Math.min(camera.zoom, maxZoom)) };
}

/** Returns the camera that opens a cluster, or null if no zoom level would separate its items. */
export function getExpansionCamera(
  marker: MapMarker,
  camera: MapCamera,
  size: MapSize,
): MapCamera | null {
  const bounds = getMarkerBounds(marker);
  const isSeparable = getBoundsExtent(bounds) * getWorldSize(MAX_ZOOM) > MIN_MARKER_SPACING_DP;
  if (!isSeparable || Math.round(camera.zoom) >= MAX_ZOOM) return null;
  const framed = frameBounds(bounds, size, Math.max(MAX_FOCUS_ZOOM, camera.zoom + 3));
  return { ...framed, zoom: clampZoom(Math.max(framed.zoom, camera.zoom + 1)) };
}

/** Returns a camera on `target` that is just close enough to show it apart from its neighbours. */
export function getFocusCamera(
  target: MapItem,
  items: readonly MapItem[],
  minZoom: number,
): MapCamera {
  const otherItems = items.filter((item) => item.id !== target.id);
  const neighbour = findNearest(otherItems, target, MAX_NEIGHBOUR_DISTANCE_KM);
  const { lat, lng } = target;
  if (!neighbour) return { lat, lng, zoom: minZoom };
  const { extent } = createQuadtree([target, neighbour]);
  const separatingZoom = Math.ceil(Math.log2(MIN_MARKER_SPACING_DP / extent / TILE_SIZE));
  return { lat, lng, zoom: Math.max(minZoom, Math.min(separatingZoom, MAX_FOCUS_ZOOM)) };
}
