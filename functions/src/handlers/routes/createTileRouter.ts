import path from 'node:path';

import { DAY_MS, MAP_FONTS, SECOND_MS, TILE_LAYER_IDS, TILE_LAYERS } from '@favonio/domain';
import { Router } from 'express';
import { z } from 'zod';

import type { BackendDependencies } from '../../BackendDependencies';
import type { TileProvider } from '../../providers/TileProvider';
import { ServiceError } from '../../services/ServiceError';
import { createOfflineStyle } from '../../services/tiles/createOfflineStyle';
import { createTileService } from '../../services/tiles/createTileService';
import { readGlyphRange } from '../../services/tiles/readGlyphRange';
import { parseRequest } from '../http/parseRequest';
import { sendJson } from '../http/responses';

/** The build writes the glyphs beside the bundle. */
const GLYPH_DIRECTORY = path.join(__dirname, 'glyphs');

/** Offline, MapLibre draws an expired resource unless it was sent with `must-revalidate` or `no-cache`. */
const CACHE_CONTROL = `public, max-age=${(7 * DAY_MS) / SECOND_MS}`;

const indexSchema = z
  .string()
  .regex(/^\d{1,7}$/)
  .transform(Number);

const tileParametersSchema = z
  .object({ layerId: z.enum(TILE_LAYER_IDS), zoom: indexSchema, x: indexSchema, y: indexSchema, format: z.string() })
  .refine(({ layerId, format }) => format === TILE_LAYERS[layerId].format, {
    path: ['format'],
    error: 'must equal the image format of the layer',
  });

const glyphParametersSchema = z.object({ fontStack: z.enum(MAP_FONTS), range: z.string().regex(/^\d{1,7}-\d{1,7}$/) });

interface TileDependencies extends Pick<BackendDependencies, 'clock' | 'logger' | 'functionsUrl'> {
  providers: { tiles: TileProvider };
}

export function createTileRouter(dependencies: TileDependencies, glyphDirectory = GLYPH_DIRECTORY): Router {
  const tileService = createTileService(dependencies, dependencies.providers.tiles);
  const offlineStyle = createOfflineStyle(dependencies.functionsUrl);
  const router = Router();

  router.get('/layers/:layerId/:zoom/:x/:y.:format', async (request, response) => {
    const { layerId, format, ...tile } = parseRequest(tileParametersSchema, request.params);
    const image = await tileService.getTile(layerId, tile);
    if (image === null) {
      throw new ServiceError('notFound', `${layerId} has no tile ${tile.zoom}/${tile.x}/${tile.y}`);
    }
    response.set('Cache-Control', CACHE_CONTROL).type(format).send(image);
  });

  router.get('/glyphs/:fontStack/:range.pbf', async (request, response) => {
    const { fontStack, range } = parseRequest(glyphParametersSchema, request.params);
    const glyphs = await readGlyphRange(glyphDirectory, fontStack, range);
    response.set('Cache-Control', CACHE_CONTROL).type('application/x-protobuf').send(glyphs);
  });

  router.get('/style.json', (_request, response) => sendJson(response, offlineStyle));

  return router;
}
