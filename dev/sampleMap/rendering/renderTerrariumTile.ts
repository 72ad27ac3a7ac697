import { TILE_SIZE_PX, type TileAddress } from '@favonio/domain';
import sharp from 'sharp';

import type { Terrain } from '../terrain/createTerrain';
import { getTileViewport } from './tileViewport';

const CHANNEL_COUNT = 3;

/** Terrarium stores whole metres + 32768 as a big-endian integer in the red and green channels. */
export function renderTerrariumTile(terrain: Terrain, tile: TileAddress): Promise<Buffer> {
  const { left, top, sizeCells } = getTileViewport(tile);
  const getOffsetCells = (pixelIndex: number) => ((pixelIndex + 0.5) * sizeCells) / TILE_SIZE_PX;
  const pixels = Buffer.alloc(CHANNEL_COUNT * TILE_SIZE_PX * TILE_SIZE_PX);
  for (let row = 0; row < TILE_SIZE_PX; row += 1) {
    for (let column = 0; column < TILE_SIZE_PX; column += 1) {
      const altitudeM = terrain.getAltitudeM(left + getOffsetCells(column), top + getOffsetCells(row));
      pixels.writeUInt16BE(Math.round(altitudeM) + 32_768, CHANNEL_COUNT * (row * TILE_SIZE_PX + column));
    }
  }

  // The tile travels only over loopback, so compression would cost more time than it saves.
  return sharp(pixels, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: CHANNEL_COUNT } })
    .png({ compressionLevel: 0 })
    .toBuffer();
}
