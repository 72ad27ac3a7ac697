import path from 'node:path';

import {
  FORECAST_PRODUCT_IDS,
  FRAME_FILE_NAMES,
  idSchema,
  isForecastLayerId,
  type ForecastLayerId,
} from '@favonio/domain';
import { Router } from 'express';
import { z } from 'zod';

import type { ServiceContext } from '../../BackendDependencies';
import { createFrameService } from '../../services/forecastMaps/createFrameService';
import { createSiteForecastService } from '../../services/siteForecasts/createSiteForecastService';
import { parseRequest } from '../http/parseRequest';
import { sendImmutable, sendJson } from '../http/responses';

const epochMsParameterSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const manifestParametersSchema = z.object({ productId: z.enum(FORECAST_PRODUCT_IDS) });
const frameParametersSchema = z.object({
  layerId: z.custom<ForecastLayerId>(isForecastLayerId, 'Unknown forecast layer'),
  runTime: epochMsParameterSchema,
  time: epochMsParameterSchema,
  fileName: z.enum(FRAME_FILE_NAMES),
});
const stationParametersSchema = z.object({ stationId: idSchema });

export function createForecastMapRouter(context: ServiceContext): Router {
  const frameService = createFrameService(context);
  const siteForecastService = createSiteForecastService(context);
  const router = Router();

  router.get('/forecast-maps/:productId', async (request, response) => {
    const { productId } = parseRequest(manifestParametersSchema, request.params);
    sendJson(response, await frameService.getManifest(productId));
  });

  router.get('/forecast-frames/:layerId/:runTime/:time/:fileName', async (request, response) => {
    const { fileName, ...address } = parseRequest(frameParametersSchema, request.params);
    sendImmutable(response, await frameService.getFrameFile(address, fileName), path.extname(fileName));
  });

  router.get('/site-forecasts', async (_request, response) => {
    sendJson(response, await siteForecastService.getSiteForecasts());
  });

  router.get('/station-forecasts/:stationId', async (request, response) => {
    const { stationId } = parseRequest(stationParametersSchema, request.params);
    sendJson(response, await siteForecastService.getStationForecast(stationId));
  });

  return router;
}
