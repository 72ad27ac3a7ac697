import { idSchema } from '@favonio/domain';
import { Router } from 'express';
import { z } from 'zod';

import type { ServiceContext } from '../../BackendDependencies';
import { createStationService } from '../../services/stations/createStationService';
import { parseRequest } from '../http/parseRequest';
import { sendJson } from '../http/responses';

const stationsQuerySchema = z.object({ catalogVersion: idSchema.optional() });
const historyParametersSchema = z.object({ stationId: idSchema });

export function createStationRouter(context: ServiceContext): Router {
  const service = createStationService(context);
  const router = Router();

  router.get('/stations', async (request, response) => {
    const { catalogVersion } = parseRequest(stationsQuerySchema, request.query);
    sendJson(response, await service.getStations(catalogVersion));
  });

  router.get('/stations/:stationId/history', async (request, response) => {
    const { stationId } = parseRequest(historyParametersSchema, request.params);
    sendJson(response, await service.getHistory(stationId));
  });

  return router;
}
