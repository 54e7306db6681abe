import { TILE_SIZE } from '@sumbi/core/places/camera';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import type { Colors } from '../../../../config/tokens';
import { loadTileRings, type LandRing, type TileAddress } from './landShapes';

const MAX_PIXEL_RATIO = 2;
const GRID_OPACITY = 0.25;

function traceRings(rings: LandRing[], tile: TileAddress): Path2D {
  const tileCount = 2 ** tile.z;
  const path = new Path2D();
  for (const { points } of rings) {
    const ringPath = new Path2D();
    for (const { x, y } of points) {
      ringPath.lineTo((x * tileCount - tile.x) * TILE_SIZE, (y * tileCount - tile.y) * TILE_SIZE);
    }
    ringPath.closePath();
    path.addPath(ringPath);
  }
  return path;
}

function drawTile(context: CanvasRenderingContext2D, land: Path2D, colors: Colors): void {
  // A faint grid shows movement on the open sea.
  context.globalAlpha = GRID_OPACITY;
  context.fillStyle = colors.mapCoast;
  context.fillRect(0, TILE_SIZE / 2, TILE_SIZE, 1);
  context.fillRect(TILE_SIZE / 2, 0, 1, TILE_SIZE);
  context.globalAlpha = 1;

  // The fill covers the inner half of the outline, and all of it where the data is cut at 180°.
  context.strokeStyle = colors.mapCoast;
  context.lineWidth = 2;
  context.lineJoin = 'bevel';
  context.stroke(land);
  context.fillStyle = colors.mapLand;
  context.fill(land, 'evenodd');
}

/** Draws the bundled land shapes into canvas tiles. It contacts no tile server. */
export class LandLayer extends GridLayer {
  private readonly colors: Colors;

  constructor(colors: Colors) {
    super({ updateWhenIdle: false, updateWhenZooming: false });
    this.colors = colors;
  }

  protected override createTile(tile: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    const pixelRatio = Math.min(Math.ceil(window.devicePixelRatio), MAX_PIXEL_RATIO);
    canvas.width = TILE_SIZE * pixelRatio;
    canvas.height = TILE_SIZE * pixelRatio;
    void loadTileRings(tile).then((rings) => {
      const context = canvas.getContext('2d');
      context?.scale(pixelRatio, pixelRatio);
      if (context) drawTile(context, traceRings(rings, tile), this.colors);
      done(undefined, canvas);
    });
    return canvas;
  }
}
