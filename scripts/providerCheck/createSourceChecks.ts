import { Readable } from 'node:stream';

import {
  createBoundsAround,
  findTileAt,
  RADAR_HISTORY_MS,
  TILE_LAYER_IDS,
  type Clock,
  type ModelProductId,
  type Position,
  type TileLayerId,
  type ZoneDatasetId,
} from '@favonio/domain';
import { max } from 'd3-array';

import type { Providers } from '@functions/providers/createProviders';
import type { StationProvider } from '@functions/providers/StationProvider';
import { calculateStepFields } from '@functions/services/forecastMaps/fields/calculateStepFields';
import { listRunVariables } from '@functions/services/forecastMaps/fields/listRunVariables';

/** The Augstmatthorn lies in a hunting-ban area with rest zones nearby, so every map layer has content here. */
const PROBE_POSITION: Position = { lat: 46.742, lon: 7.928 };
const PROBE_RADIUS_M = 1000;
const PROBE_TILE = findTileAt(PROBE_POSITION, 10);

export interface SourceSummary {
  recordCount: number;
  /** The newest measurement or the model run. Absent if the source has no timestamps. */
  newestTimeMs?: number;
}

export type SourceCheck = () => Promise<SourceSummary>;

async function checkStations(provider: StationProvider): Promise<SourceSummary> {
  const stations = (await provider.fetchStations?.()) ?? [];
  const readings = (await provider.fetchFeed({ stations, etag: null }))?.readings ?? [];
  return { recordCount: readings.length, newestTimeMs: max(readings, ({ time }) => time) };
}

async function checkZones({ airspace }: Providers, datasetId: ZoneDatasetId): Promise<SourceSummary> {
  const { zones, skippedCount } = await airspace.fetchZones(datasetId);
  if (skippedCount > 0) {
    throw new Error(`${skippedCount} of ${zones.length + skippedCount} features could not be parsed`);
  }
  return { recordCount: zones.length };
}

async function checkObstacles({ obstacles }: Providers): Promise<SourceSummary> {
  const register = await obstacles.fetchRegister(null);
  return { recordCount: await Readable.from(register?.obstacles ?? []).reduce((count: number) => count + 1, 0) };
}

async function checkProtectedAreas({ protectedAreas }: Providers): Promise<SourceSummary> {
  return { recordCount: (await protectedAreas.fetchAreas(createBoundsAround(PROBE_POSITION, PROBE_RADIUS_M))).length };
}

async function checkTerrain({ terrain }: Providers): Promise<SourceSummary> {
  return { recordCount: (await terrain.fetchHeights(PROBE_TILE)).length };
}

async function checkTileLayer({ tiles }: Providers, layerId: TileLayerId): Promise<SourceSummary> {
  return { recordCount: (await tiles.fetchTile(layerId, PROBE_TILE)) === null ? 0 : 1 };
}

async function checkPressureForecast({ pointForecast }: Providers): Promise<SourceSummary> {
  const { run, series } = await pointForecast.fetchPressureForecast([PROBE_POSITION]);
  return { recordCount: series.flat().length, newestTimeMs: run.runTime };
}

async function checkProfileForecast({ pointForecast }: Providers): Promise<SourceSummary> {
  const { run, soundings } = await pointForecast.fetchProfile(PROBE_POSITION);
  return { recordCount: soundings.length, newestTimeMs: run.runTime };
}

async function checkDailyForecast({ pointForecast }: Providers): Promise<SourceSummary> {
  const { run, days } = await pointForecast.fetchDailyForecast(PROBE_POSITION);
  return { recordCount: days.length, newestTimeMs: run.runTime };
}

async function checkGrids({ grids }: Providers, productId: ModelProductId): Promise<SourceSummary> {
  const run = await grids.fetchLatestRun(productId);
  // The first step has no precipitation sum or gust maximum.
  const [, secondStepTime] = run.validTimes;
  if (secondStepTime === undefined) {
    throw new Error(`The run must have at least 2 steps, received ${run.validTimes.length}`);
  }
  const variables = listRunVariables(run);
  const values = await grids.fetchVariables(run, secondStepTime, variables);
  const missingVariables = variables.filter((variable) => !values.has(variable));
  if (missingVariables.length > 0) {
    throw new Error(`The run lacks the variables ${missingVariables.join(', ')}`);
  }
  const terrainM = productId === 'alps' ? await grids.fetchTerrain(run) : null;
  if (productId === 'alps' && terrainM === null) {
    throw new Error('The model has no terrain with which to mask the wind layers');
  }
  const { missingFieldIds } = calculateStepFields({ run, time: secondStepTime, values, terrainM });
  if (missingFieldIds.length > 0) {
    throw new Error(`The fields ${missingFieldIds.join(', ')} have no plausible value`);
  }
  return { recordCount: run.validTimes.length, newestTimeMs: run.runTime };
}

async function checkRadar({ radar }: Providers, clock: Clock): Promise<SourceSummary> {
  const files = await radar.listFiles(clock.getNowMs() - RADAR_HISTORY_MS);
  const newestFile = files.at(-1);
  if (newestFile) {
    await radar.fetchScan(newestFile);
  }
  return { recordCount: files.length, newestTimeMs: newestFile?.time };
}

/** One check for each source, by a name of the form `group/source`. */
export function createSourceChecks(providers: Providers, clock: Clock): Record<string, SourceCheck> {
  return {
    ...Object.fromEntries(
      providers.stations.map((provider) => [`stations/${provider.source.id}`, () => checkStations(provider)]),
    ),
    'geodata/airspaces': () => checkZones(providers, 'airspaces'),
    'geodata/wildlifeZones': () => checkZones(providers, 'wildlife-zones'),
    'geodata/obstacles': () => checkObstacles(providers),
    'geodata/protectedAreas': () => checkProtectedAreas(providers),
    'geodata/terrain': () => checkTerrain(providers),
    ...Object.fromEntries(
      TILE_LAYER_IDS.map((layerId) => [`tiles/${layerId}`, () => checkTileLayer(providers, layerId)]),
    ),
    'forecasts/pressure': () => checkPressureForecast(providers),
    'forecasts/profile': () => checkProfileForecast(providers),
    'forecasts/daily': () => checkDailyForecast(providers),
    'forecasts/europe': () => checkGrids(providers, 'europe'),
    'forecasts/alps': () => checkGrids(providers, 'alps'),
    'forecasts/radar': () => checkRadar(providers, clock),
  };
}
