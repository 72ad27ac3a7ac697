import { z } from 'zod';

import { creditSchema, idSchema } from '../common';
import type { Bounds, Position } from '../geometry';
import { isTileInBounds, listTilesInBounds, projectToMercator, TILE_SIZE_PX, type TileAddress } from '../tiles';

/** At this zoom a pixel is about 105 m wide in Switzerland. */
const TERRAIN_ZOOM = 10;
const BYTES_PER_HEIGHT = 2;
const TILE_BYTE_COUNT = TILE_SIZE_PX * TILE_SIZE_PX * BYTES_PER_HEIGHT;
const IS_LITTLE_ENDIAN = true;

export const TERRAIN_BOUNDS: Bounds = { west: 5.9, south: 45.75, east: 10.5, north: 47.9 };

/** A tile is at the API path `/terrain/{version}/{tileId}`. */
export const terrainManifestSchema = z.object({ version: idSchema, credit: creditSchema });
export type TerrainManifest = z.infer<typeof terrainManifestSchema>;

export function getTerrainTileId({ zoom, x, y }: TileAddress): string {
  return `${zoom}-${x}-${y}`;
}

/** Only the tiles for which the backend stores heights. */
export function listTerrainTiles(bounds: Bounds): TileAddress[] {
  return listTilesInBounds(bounds, TERRAIN_ZOOM).filter((tile) => isTileInBounds(tile, TERRAIN_BOUNDS));
}

/** Whole metres as 16-bit integers, row by row from the north-west. */
export function encodeTerrainTile(heightsM: Int16Array): Uint8Array<ArrayBuffer> {
  const view = new DataView(new ArrayBuffer(heightsM.length * BYTES_PER_HEIGHT));
  heightsM.forEach((heightM, pixelIndex) => view.setInt16(pixelIndex * BYTES_PER_HEIGHT, heightM, IS_LITTLE_ENDIAN));
  return new Uint8Array(view.buffer);
}

export function parseTerrainTile(bytes: Uint8Array): DataView {
  if (bytes.length !== TILE_BYTE_COUNT) {
    throw new RangeError(`A terrain tile must have ${TILE_BYTE_COUNT} bytes, received ${bytes.length}`);
  }
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** `tile` must be the tile that contains `position`. */
export function readTerrainHeightM(tile: DataView, position: Position): number {
  const { x, y } = projectToMercator(position, TERRAIN_ZOOM);
  const pixelIndex = Math.floor((y % 1) * TILE_SIZE_PX) * TILE_SIZE_PX + Math.floor((x % 1) * TILE_SIZE_PX);
  return tile.getInt16(pixelIndex * BYTES_PER_HEIGHT, IS_LITTLE_ENDIAN);
}
