import { Router } from 'express';

import type { TileProvider } from '../../providers/TileProvider';
import { sendJson } from '../http/responses';

export function createMapCreditRouter({ providers }: { providers: { tiles: TileProvider } }): Router {
  return Router().get('/map-credit', (_request, response) => sendJson(response, providers.tiles.baseMapCredit));
}
