import type { AirspaceProvider } from './AirspaceProvider';
import { createBafuProvider } from './bafu/createBafuProvider';
import { createBazlProvider } from './bazl/createBazlProvider';
import { createHttpClient, type FetchFunction } from './createHttpClient';
import { createStationProviders } from './createStationProviders';
import type { GridProvider } from './GridProvider';
import { createMeteoSwissRadarProvider } from './meteoSwissRadar/createMeteoSwissRadarProvider';
import type { ObstacleProvider } from './ObstacleProvider';
import { createOpenMeteoGridProvider } from './openMeteoGrids/createOpenMeteoGridProvider';
import { createOpenMeteoPointProvider } from './openMeteoPoints/createOpenMeteoPointProvider';
import type { PointForecastProvider } from './PointForecastProvider';
import type { ProtectedAreaProvider } from './ProtectedAreaProvider';
import type { ProviderContext } from './ProviderContext';
import type { RadarProvider } from './RadarProvider';
import { createShvProvider } from './shv/createShvProvider';
import type { StationProvider } from './StationProvider';
import { createSwisstopoProvider } from './swisstopo/createSwisstopoProvider';
import type { TerrainProvider } from './TerrainProvider';
import { createTerrariumProvider } from './terrarium/createTerrariumProvider';
import type { TileProvider } from './TileProvider';

export interface Providers {
  stations: StationProvider[];
  airspace: AirspaceProvider;
  obstacles: ObstacleProvider;
  protectedAreas: ProtectedAreaProvider;
  terrain: TerrainProvider;
  tiles: TileProvider;
  pointForecast: PointForecastProvider;
  grids: GridProvider;
  radar: RadarProvider;
}

type ProviderOptions = Omit<ProviderContext, 'http'> & { fetch: FetchFunction };

/** The real adapters. All their requests go through `options.fetch`. */
export function createProviders({ fetch, ...options }: ProviderOptions): Providers {
  const contact = options.environment.OPERATOR_CONTACT;
  const context = { ...options, http: createHttpClient(fetch, contact ? `Favonio (${contact})` : 'Favonio') };
  return {
    stations: createStationProviders(context),
    airspace: createShvProvider(context),
    obstacles: createBazlProvider(context),
    protectedAreas: createBafuProvider(context),
    terrain: createTerrariumProvider(context),
    tiles: createSwisstopoProvider(context),
    pointForecast: createOpenMeteoPointProvider(context),
    grids: createOpenMeteoGridProvider(context),
    radar: createMeteoSwissRadarProvider(context),
  };
}
