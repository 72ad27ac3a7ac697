import { TILE_SIZE_PX, type TileAddress } from '@favonio/domain';
import sharp from 'sharp';

import type { Terrain } from '../terrain/createTerrain';
import { MARGIN_SAMPLES, sampleTile } from './sampleTile';
import { getTileViewport } from './tileViewport';

const CHANNEL_COUNT = 3;

/** Terrarium stores (metres + 32768) × 256 as a big-endian integer in the red, green and blue channels. */
export function renderTerrariumTile(terrain: Terrain, tile: TileAddress): Promise<Buffer> {
  const { width, height, data } = sampleTile(terrain, getTileViewport(tile)).altitudes;
  const pixels = Buffer.alloc(CHANNEL_COUNT * data.length);
  data.forEach((altitudeM, index) => {
    pixels.writeUIntBE((Math.round(altitudeM) + 32_768) * 256, CHANNEL_COUNT * index, CHANNEL_COUNT);
  });

  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .extract({ left: MARGIN_SAMPLES, top: MARGIN_SAMPLES, width: TILE_SIZE_PX, height: TILE_SIZE_PX })
    .png()
    .toBuffer();
}
