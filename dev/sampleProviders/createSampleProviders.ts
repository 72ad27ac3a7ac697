import type { Providers } from '@functions/providers/createProviders';

import { createSampleAirspaceProvider } from './createSampleAirspaceProvider';
import { createSampleGridProvider } from './createSampleGridProvider';
import { createSampleObstacleProvider } from './createSampleObstacleProvider';
import { createSamplePointForecastProvider } from './createSamplePointForecastProvider';
import { createSampleProtectedAreaProvider } from './createSampleProtectedAreaProvider';
import { createSampleRadarProvider } from './createSampleRadarProvider';
import { createSampleStationProviders } from './createSampleStationProviders';
import { createSampleTerrainProvider } from './createSampleTerrainProvider';
import { createSampleTileProvider } from './createSampleTileProvider';
import type { SampleContext } from './SampleContext';

export function createSampleProviders(context: SampleContext): Providers {
  return {
    stations: createSampleStationProviders(context),
    airspace: createSampleAirspaceProvider(),
    obstacles: createSampleObstacleProvider(),
    protectedAreas: createSampleProtectedAreaProvider(),
    terrain: createSampleTerrainProvider(context),
    tiles: createSampleTileProvider(context),
    pointForecast: createSamplePointForecastProvider(context),
    grids: createSampleGridProvider(context),
    radar: createSampleRadarProvider(context),
  };
}
