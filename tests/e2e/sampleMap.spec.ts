import {
  findTileAt,
  getTileUrlTemplate,
  projectToMercator,
  TILE_LAYER_IDS,
  TILE_LAYERS,
  TILE_SIZE_PX,
} from '@favonio/domain';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { getFunctionsUrl, getSampleMapUrl } from '@dev/stackAddresses';

import { stackSettings } from './support/stackSettings';

const LAKE_BRIENZ = { lat: 46.727, lon: 7.97 };
const TILE = findTileAt(LAKE_BRIENZ, 10);
const TILE_PATH = `${TILE.zoom}/${TILE.x}/${TILE.y}`;

for (const layerId of TILE_LAYER_IDS) {
  test(`The tile function serves a sample ${layerId} tile with content`, async ({ request }) => {
    const url = getTileUrlTemplate(getFunctionsUrl(stackSettings), layerId).replace('{z}/{x}/{y}', TILE_PATH);

    const image = sharp(await (await request.get(url)).body());

    expect((await image.metadata()).format).toBe(TILE_LAYERS[layerId].format);
    expect((await image.stats()).entropy).toBeGreaterThan(0);
  });
}

test('The sample terrain has the surface of Lake Brienz at 564 m', async ({ request }) => {
  const response = await request.get(`${getSampleMapUrl(stackSettings)}/terrain/${TILE_PATH}.png`);
  const { x, y } = projectToMercator(LAKE_BRIENZ, TILE.zoom);
  const region = {
    left: Math.floor((x % 1) * TILE_SIZE_PX),
    top: Math.floor((y % 1) * TILE_SIZE_PX),
    width: 1,
    height: 1,
  };

  const pixel = await sharp(await response.body())
    .extract(region)
    .raw()
    .toBuffer();

  expect(pixel.readUInt16BE() - 32_768).toBe(564);
});
