import { TILE_SIZE_PX } from '@favonio/domain';
import sharp from 'sharp';

import { ProviderError } from '../ProviderError';

const HEIGHT_OFFSET_M = 32768;
const STEPS_PER_METRE = 256;
const RGB_BYTE_COUNT = 3;

/** Terrarium encodes metres as R × 256 + G + B / 256 − 32768. */
export async function parseTerrariumTile(png: Buffer): Promise<Int16Array> {
  try {
    const { data, info } = await sharp(png, { ignoreIcc: true }).raw().toBuffer({ resolveWithObject: true });
    if (info.width !== TILE_SIZE_PX || info.height !== TILE_SIZE_PX) {
      throw new RangeError(`width and height must be ${TILE_SIZE_PX}, received ${info.width} and ${info.height}`);
    }
    return new Int16Array(TILE_SIZE_PX * TILE_SIZE_PX).map((_, pixelIndex) =>
      Math.round(data.readUIntBE(pixelIndex * info.channels, RGB_BYTE_COUNT) / STEPS_PER_METRE - HEIGHT_OFFSET_M),
    );
  } catch (cause) {
    throw new ProviderError('The response is not a Terrarium tile', { cause });
  }
}
