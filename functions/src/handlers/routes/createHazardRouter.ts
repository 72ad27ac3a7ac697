import { idSchema } from '@favonio/domain';
import { Router } from 'express';
import { z } from 'zod';

import type { ServiceContext } from '../../BackendDependencies';
import type { Providers } from '../../providers/createProviders';
import { createObstacleService } from '../../services/geodata/createObstacleService';
import { createProtectedAreaService } from '../../services/geodata/createProtectedAreaService';
import { parseRequest } from '../http/parseRequest';
import { positionQuerySchema } from '../http/positionQuerySchema';
import { sendImmutable, sendJson } from '../http/responses';

const cellParametersSchema = z.object({ contentHash: idSchema });

interface HazardRouterDependencies extends ServiceContext {
  providers: Pick<Providers, 'obstacles' | 'protectedAreas'>;
}

export function createHazardRouter({ providers, ...context }: HazardRouterDependencies): Router {
  const obstacleService = createObstacleService(context, providers.obstacles);
  const protectedAreaService = createProtectedAreaService(context.clock, providers.protectedAreas);
  const router = Router();

  router.get('/obstacles', async (_request, response) => {
    sendJson(response, await obstacleService.getManifest());
  });
  router.get('/obstacles/cells/:contentHash', async (request, response) => {
    const { contentHash } = parseRequest(cellParametersSchema, request.params);
    sendImmutable(response, await obstacleService.getCellJson(contentHash), 'application/json');
  });
  router.get('/protected-areas', async (request, response) => {
    sendJson(response, await protectedAreaService.findAreasNear(parseRequest(positionQuerySchema, request.query)));
  });

  return router;
}
