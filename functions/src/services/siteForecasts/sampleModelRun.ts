import {
  calculateSiteForecastHour,
  encodeForecastHours,
  getZurichDateTime,
  HOUR_MS,
  sampleField,
  sampleWindField,
  type ForecastManifest,
  type ModelColumn,
  type Position,
} from '@favonio/domain';

import type { ModelRunRepository } from '../../repositories/forecastMaps/createModelRunRepository';
import type { ForecastLocation } from '../../repositories/forecastMaps/siteLocationRepository';
import { WIND_FIELD_ALTITUDES_M } from '../forecastMaps/fields/calculateWindsAloft';

/** In Zurich. The other hours are dark all year. */
const FIRST_HOUR = 5;
const LAST_HOUR = 21;

/** The start of each daytime hour that the run covers to its end. */
export function listSampledTimes(manifest: ForecastManifest): number[] {
  const times = manifest.steps.map((step) => step.time);
  return times.filter((time) => {
    const { hour } = getZurichDateTime(time);
    return hour >= FIRST_HOUR && hour <= LAST_HOUR && times.includes(time + HOUR_MS);
  });
}

async function createColumnSampler(repository: ModelRunRepository, runTime: number, time: number) {
  // A step's gust and precipitation describe the hour before it.
  const [gust, precipitation, surfaceWind, ...windsAloft] = await Promise.all([
    repository.readField(runTime, time + HOUR_MS, 'gust'),
    repository.readField(runTime, time + HOUR_MS, 'precipitation'),
    repository.readField(runTime, time, 'wind-surface'),
    ...WIND_FIELD_ALTITUDES_M.map((altitudeM) => repository.readField(runTime, time, `wind-${altitudeM}`)),
  ]);
  return (position: Position): Omit<ModelColumn, 'terrainM'> => ({
    gustKmh: gust && sampleField(gust, position),
    precipitationMmPerHour: precipitation && sampleField(precipitation, position),
    surfaceWind: surfaceWind && sampleWindField(surfaceWind, position),
    levels: WIND_FIELD_ALTITUDES_M.map((altitudeM, levelIndex) => {
      const field = windsAloft[levelIndex];
      return { altitudeM, wind: field ? sampleWindField(field, position) : null };
    }),
  });
}

/** The encoded hours of each location, for listSampledTimes. It holds one hour's fields in memory at a time. */
export async function sampleModelRun(
  repository: ModelRunRepository,
  manifest: ForecastManifest,
  locations: ForecastLocation[],
): Promise<Map<ForecastLocation, string>> {
  const { runTime, steps } = manifest;
  const terrain = await repository.readField(runTime, steps[0]?.time ?? runTime, 'terrain');
  const seriesByLocation = new Map(locations.map((location) => [location, '']));
  for (const time of listSampledTimes(manifest)) {
    const sampleColumn = await createColumnSampler(repository, runTime, time);
    for (const [location, series] of seriesByLocation) {
      const terrainM = terrain && sampleField(terrain, location);
      const altitudeM = location.altitudeM ?? terrainM ?? 0;
      const hour = calculateSiteForecastHour({ ...sampleColumn(location), terrainM }, altitudeM);
      seriesByLocation.set(location, series + encodeForecastHours([hour]));
    }
  }
  return seriesByLocation;
}
