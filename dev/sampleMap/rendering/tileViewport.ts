import { TILE_SIZE_PX, type TileAddress } from '@favonio/domain';
import type { Path2D, SKRSContext2D } from '@napi-rs/canvas';

import { GRID_ORIGIN, WORLD_WIDTH_CELLS } from '../grid';

/** Map tiles are drawn at twice their nominal size, for high-density screens. */
export const PIXEL_RATIO = 2;
export const IMAGE_SIZE_PX = PIXEL_RATIO * TILE_SIZE_PX;

/** A tile in grid coordinates. */
export interface TileViewport {
  zoom: number;
  left: number;
  top: number;
  sizeCells: number;
}

interface PathStyle {
  fillColor?: string;
  strokeColor: string;
  strokeWidthPx: number;
}

export function getTileViewport({ zoom, x, y }: TileAddress): TileViewport {
  const sizeCells = WORLD_WIDTH_CELLS / 2 ** zoom;
  return { zoom, left: x * sizeCells - GRID_ORIGIN.x, top: y * sizeCells - GRID_ORIGIN.y, sizeCells };
}

export function drawPath(context: SKRSContext2D, viewport: TileViewport, path: Path2D, style: PathStyle): void {
  const pixelsPerCell = IMAGE_SIZE_PX / viewport.sizeCells;
  context.save();
  context.scale(pixelsPerCell, pixelsPerCell);
  context.translate(-viewport.left, -viewport.top);
  if (style.fillColor) {
    context.fillStyle = style.fillColor;
    context.fill(path);
  }
  context.lineJoin = 'round';
  context.lineWidth = style.strokeWidthPx / pixelsPerCell;
  context.strokeStyle = style.strokeColor;
  context.stroke(path);
  context.restore();
}
