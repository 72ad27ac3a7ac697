import type { BackendDependencies, ServiceContext } from '@functions/BackendDependencies';
import { createHttpApp } from '@functions/handlers/http/createHttpApp';
import { createAirspaceRouter } from '@functions/handlers/routes/createAirspaceRouter';
import { createHazardRouter } from '@functions/handlers/routes/createHazardRouter';
import type { FetchFunction } from '@functions/providers/createHttpClient';
import { createProviders } from '@functions/providers/createProviders';
import { createObstacleService } from '@functions/services/geodata/createObstacleService';
import { createTerrainService } from '@functions/services/geodata/createTerrainService';
import { createZoneService } from '@functions/services/geodata/createZoneService';

/** The geodata routes and jobs on the real adapters, whose requests are all answered by `fetchUrl`. */
export function createGeodataApp(
  context: ServiceContext & Pick<BackendDependencies, 'allowedOrigins'>,
  fetchUrl: FetchFunction,
) {
  const providers = createProviders({ ...context, fetch: fetchUrl, environment: {} });
  const dependencies = { ...context, providers };
  return {
    app: createHttpApp(context, [createAirspaceRouter(dependencies), createHazardRouter(dependencies)]),
    ingestAirspace: createZoneService(context, providers.airspace, 'airspaces').ingestZones,
    ingestWildlifeZones: createZoneService(context, providers.airspace, 'wildlife-zones').ingestZones,
    importObstacles: createObstacleService(context, providers.obstacles).importObstacles,
    importTerrain: createTerrainService(context, providers.terrain).importTerrain,
  };
}
