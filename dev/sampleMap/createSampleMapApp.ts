import { TILE_LAYER_IDS, TILE_LAYERS } from '@favonio/domain';
import express, { type Express } from 'express';
import { z } from 'zod';

import { createMemoryCache } from '@functions/services/createMemoryCache';

import { readGeography } from './geography/readGeography';
import { createTileRenderer } from './rendering/createTileRenderer';
import { renderTerrariumTile } from './rendering/renderTerrariumTile';
import { createTerrain } from './terrain/createTerrain';

const MAX_CACHED_TILE_COUNT = 3000;

const tileSchema = z.object({ zoom: z.coerce.number(), x: z.coerce.number(), y: z.coerce.number() });
const layerTileSchema = tileSchema.extend({ layerId: z.enum(TILE_LAYER_IDS) });

/** Builds the terrain, which takes a few seconds, and then renders tiles on request. */
export function createSampleMapApp(): Express {
  const geography = readGeography();
  const terrain = createTerrain(geography);
  const renderTile = createTileRenderer(geography, terrain);
  const images = createMemoryCache<Buffer>({
    clock: { getNowMs: Date.now },
    timeToLiveMs: Infinity,
    maxEntryCount: MAX_CACHED_TILE_COUNT,
  });
  const app = express();

  app.get('/layers/:layerId/:zoom/:x/:y', async (request, response) => {
    const { layerId, ...tile } = layerTileSchema.parse(request.params);
    const image = await images.getOrLoad(request.path, () => renderTile(layerId, tile));
    response.type(TILE_LAYERS[layerId].format).send(image);
  });

  app.get('/terrain/:zoom/:x/:y.png', async (request, response) => {
    const tile = tileSchema.parse(request.params);
    response.type('png').send(await images.getOrLoad(request.path, () => renderTerrariumTile(terrain, tile)));
  });

  return app;
}
