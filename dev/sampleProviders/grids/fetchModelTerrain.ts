import {
  findTileAt,
  listGridPositions,
  listTilesInBounds,
  projectToMercator,
  TILE_SIZE_PX,
  type Grid,
  type TileAddress,
} from '@favonio/domain';

import type { TerrainProvider } from '@functions/providers/TerrainProvider';

/** One pixel is about 1.7 km, near the resolution of the Alpine model. */
const TERRAIN_ZOOM = 6;

function getTileKey({ x, y }: TileAddress): string {
  return `${x}/${y}`;
}

/** The terrain height at each cell of `grid`. */
export async function fetchModelTerrain(terrain: TerrainProvider, grid: Grid): Promise<Float32Array> {
  const heightsByTile = new Map<string, Int16Array>();
  for (const tile of listTilesInBounds(grid.bounds, TERRAIN_ZOOM)) {
    heightsByTile.set(getTileKey(tile), await terrain.fetchHeights(tile));
  }
  return Float32Array.from(listGridPositions(grid), (position) => {
    const { x, y } = projectToMercator(position, TERRAIN_ZOOM);
    const pixelIndex = Math.floor((y % 1) * TILE_SIZE_PX) * TILE_SIZE_PX + Math.floor((x % 1) * TILE_SIZE_PX);
    return heightsByTile.get(getTileKey(findTileAt(position, TERRAIN_ZOOM)))?.[pixelIndex] ?? NaN;
  });
}
