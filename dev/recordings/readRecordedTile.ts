import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { TileAddress } from '@favonio/domain';
import sharp from 'sharp';

/** Beyond this, a tile would be less than one pixel of its ancestor. */
const MAX_ZOOM_DIFFERENCE = 8;

async function enlargeAncestor(ancestorFile: string, { x, y }: TileAddress, scale: number): Promise<Buffer> {
  const { width, format } = await sharp(ancestorFile).metadata();
  const sizePx = width / scale;
  // PNG tiles encode heights, whose channels must not be blended.
  const kernel = format === 'png' ? 'nearest' : 'cubic';
  return sharp(ancestorFile)
    .extract({ left: (x % scale) * sizePx, top: (y % scale) * sizePx, width: sizePx, height: sizePx })
    .resize(width, width, { kernel })
    .toBuffer();
}

/** The recorded tile, or else its part of the nearest recorded ancestor, or else null. */
export async function readRecordedTile(
  directory: string,
  tile: TileAddress,
  extension: string,
): Promise<Buffer | null> {
  for (let zoomDifference = 0; zoomDifference <= MAX_ZOOM_DIFFERENCE; zoomDifference += 1) {
    const scale = 2 ** zoomDifference;
    const tilePath = [tile.zoom - zoomDifference, Math.floor(tile.x / scale), Math.floor(tile.y / scale)].join('/');
    const file = path.join(directory, `${tilePath}.${extension}`);
    if (existsSync(file)) {
      return zoomDifference === 0 ? readFile(file) : enlargeAncestor(file, tile, scale);
    }
  }
  return null;
}
