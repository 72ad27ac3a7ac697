import type { Credit, TileAddress } from '@favonio/domain';

export interface TerrainProvider {
  /** Names the height model. Backend and phones load the tiles again only when it changes. */
  version: string;
  credit: Credit;
  /** 256 × 256 heights in metres above sea level, row by row from the north-west. */
  fetchHeights(tile: TileAddress): Promise<Int16Array>;
}
