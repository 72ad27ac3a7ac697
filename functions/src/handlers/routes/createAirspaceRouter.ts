import { idSchema, ZONE_DATASET_IDS } from '@favonio/domain';
import { Router } from 'express';
import { z } from 'zod';

import type { ServiceContext } from '../../BackendDependencies';
import type { Providers } from '../../providers/createProviders';
import { createTerrainService } from '../../services/geodata/createTerrainService';
import { createZoneService } from '../../services/geodata/createZoneService';
import { parseRequest } from '../http/parseRequest';
import { sendImmutable, sendJson } from '../http/responses';

const versionParametersSchema = z.object({ version: idSchema });
const tileParametersSchema = versionParametersSchema.extend({ tileId: idSchema });

interface AirspaceRouterDependencies extends ServiceContext {
  providers: Pick<Providers, 'airspace' | 'terrain'>;
}

export function createAirspaceRouter({ providers, ...context }: AirspaceRouterDependencies): Router {
  const router = Router();

  for (const datasetId of ZONE_DATASET_IDS) {
    const zoneService = createZoneService(context, providers.airspace, datasetId);
    router.get(`/${datasetId}`, async (_request, response) => {
      sendJson(response, await zoneService.getManifest());
    });
    router.get(`/${datasetId}/:version`, async (request, response) => {
      const { version } = parseRequest(versionParametersSchema, request.params);
      sendImmutable(response, await zoneService.getZonesJson(version), 'application/json');
    });
  }

  const terrainService = createTerrainService(context, providers.terrain);
  router.get('/terrain', async (_request, response) => {
    sendJson(response, await terrainService.getManifest());
  });
  router.get('/terrain/:version/:tileId', async (request, response) => {
    const { version, tileId } = parseRequest(tileParametersSchema, request.params);
    sendImmutable(response, await terrainService.getTile(version, tileId), 'application/octet-stream');
  });

  return router;
}
