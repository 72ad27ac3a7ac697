import type { Credit, TileAddress, TileLayerId } from '@favonio/domain';

export interface TileProvider {
  baseMapCredit: Credit;
  /** Resolves with an image in the layer's format, or with null if the provider has no tile at this address. */
  fetchTile(layerId: TileLayerId, tile: TileAddress): Promise<Buffer | null>;
}
