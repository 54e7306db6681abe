import { projectLandRing } from '@sumbi/core/places/landRings';
import { Asset } from 'expo-asset';
import { bounds, point, PolyUtil, type Bounds, type Point } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

/** Natural Earth land from world-atlas, coarsest first. */
const LAND_LEVELS = [
  { minZoom: 0, asset: require('../../../../../assets/land/land-110m.topojson') },
  { minZoom: 3, asset: require('../../../../../assets/land/land-50m.topojson') },
  { minZoom: 7, asset: require('../../../../../assets/land/land-10m.topojson') },
];
type LandLevel = (typeof LAND_LEVELS)[number];

/** Keeps the edges that clipping adds, and their outline, outside the tile. */
const CLIP_MARGIN_RATIO = 0.05;
const MAX_CACHED_TILES = 2000;

export interface TileAddress {
  x: number;
  y: number;
  z: number;
}

export interface LandRing {
  points: Point[];
  extent: Bounds;
}

type TileReader = (tile: TileAddress) => LandRing[];

function createRing(points: Point[]): LandRing {
  return { points, extent: bounds(points) };
}

function clipRings(rings: LandRing[], { x, y, z }: TileAddress): LandRing[] {
  const tileExtent = bounds(point(x, y).divideBy(2 ** z), point(x + 1, y + 1).divideBy(2 ** z)).pad(
    CLIP_MARGIN_RATIO,
  );
  return rings.flatMap((ring) => {
    if (!tileExtent.intersects(ring.extent)) return [];
    if (tileExtent.contains(ring.extent)) return [ring];
    const points = PolyUtil.clipPolygon(ring.points, tileExtent);
    return points.length > 0 ? [createRing(points)] : [];
  });
}

/** Each tile is clipped from its cached parent, so a continent is not traversed again for every tile. */
function createTileReader(worldRings: LandRing[]): TileReader {
  const ringsByTile = new Map<string, LandRing[]>();
  return function readTile({ x, y, z }): LandRing[] {
    if (z === 0) return worldRings;
    const key = `${z}/${x}/${y}`;
    const parent = { x: Math.floor(x / 2), y: Math.floor(y / 2), z: z - 1 };
    const rings = ringsByTile.get(key) ?? clipRings(readTile(parent), { x, y, z });
    if (ringsByTile.size >= MAX_CACHED_TILES) ringsByTile.clear();
    ringsByTile.set(key, rings);
    return rings;
  };
}

async function fetchLevel({ asset }: LandLevel): Promise<TileReader> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`Land shapes request failed with status ${response.status}`);
  const topology: Topology<{ land: GeometryCollection }> = await response.json();
  const rings = feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
    )
    .flatMap(projectLandRing);
  return createTileReader(rings.map((ring) => createRing(ring.map(({ x, y }) => point(x, y)))));
}

const readersByLevel = new Map<LandLevel, Promise<TileReader>>();

/** Returns the land in a tile from the finest level for its zoom, or a coarser one if that fails to load. */
export async function loadTileRings(tile: TileAddress): Promise<LandRing[]> {
  for (const level of LAND_LEVELS.filter(({ minZoom }) => tile.z >= minZoom).reverse()) {
    const reader = readersByLevel.get(level) ?? fetchLevel(level);
    readersByLevel.set(level, reader);
    const readTile = await reader.catch(() => null);
    if (readTile) return readTile(tile);
    // A later tile requests the level again.
    readersByLevel.delete(level);
  }
  return [];
}
