import { Router } from 'express';

import type { ServiceContext } from '../../BackendDependencies';
import type { Providers } from '../../providers/createProviders';
import { createFoehnService } from '../../services/pointForecasts/createFoehnService';
import { createPointForecastService } from '../../services/pointForecasts/createPointForecastService';
import { parseRequest } from '../http/parseRequest';
import { positionQuerySchema } from '../http/positionQuerySchema';
import { sendJson } from '../http/responses';

type PointForecastDependencies = ServiceContext & { providers: Pick<Providers, 'pointForecast'> };

export function createPointForecastRouter(dependencies: PointForecastDependencies): Router {
  const foehnService = createFoehnService(dependencies, dependencies.providers.pointForecast);
  const pointForecastService = createPointForecastService(dependencies, dependencies.providers.pointForecast);
  const router = Router();

  router.get('/foehn', async (_request, response) => {
    sendJson(response, await foehnService.getForecast());
  });

  router.get('/point-forecasts/profile', async (request, response) => {
    sendJson(response, await pointForecastService.getProfile(parseRequest(positionQuerySchema, request.query)));
  });

  router.get('/point-forecasts/outlook', async (request, response) => {
    sendJson(response, await pointForecastService.getOutlook(parseRequest(positionQuerySchema, request.query)));
  });

  return router;
}
