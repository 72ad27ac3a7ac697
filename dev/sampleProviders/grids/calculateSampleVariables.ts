import {
  convertWindToVector,
  HOUR_MS,
  KMH_PER_METRE_PER_SECOND,
  listGridPositions,
  type WindVector,
} from '@favonio/domain';

import type { GridRun, GridValues, GridVariable } from '@functions/providers/GridProvider';

import type { SampleColumn, SampleWeather } from '../../sampleWeather/SampleWeather';

type VariableEntry = [GridVariable, number[]];

function listWindEntries(level: '10m' | `${number}hPa`, winds: WindVector[]): VariableEntry[] {
  return [
    [`wind_u_component_${level}`, winds.map((wind) => wind.eastwardKmh / KMH_PER_METRE_PER_SECOND)],
    [`wind_v_component_${level}`, winds.map((wind) => wind.northwardKmh / KMH_PER_METRE_PER_SECOND)],
  ];
}

function listEuropeEntries(columns: SampleColumn[]): VariableEntry[] {
  const airAt850Hpa = columns.map((column) => column.getAir(column.getGeopotentialHeightM(850)));
  return [
    ['cloud_cover', columns.map((column) => column.cloudCoverPct.total)],
    ['pressure_msl', columns.map((column) => column.seaLevelPressureHpa)],
    ['temperature_850hPa', airAt850Hpa.map((air) => air.temperatureC)],
    ['relative_humidity_850hPa', airAt850Hpa.map((air) => air.relativeHumidityPct)],
  ];
}

function listLevelEntries(columns: SampleColumn[], levelHpa: number): VariableEntry[] {
  const heightsM = columns.map((column) => column.getGeopotentialHeightM(levelHpa));
  const winds = columns.map((column, cellIndex) => column.getAir(heightsM[cellIndex] ?? NaN));
  return [[`geopotential_height_${levelHpa}hPa`, heightsM], ...listWindEntries(`${levelHpa}hPa`, winds)];
}

function listAlpsEntries(columns: SampleColumn[], run: GridRun, terrainM: Float32Array): VariableEntry[] {
  const surfaces = columns.map((column, cellIndex) => column.getSurface(terrainM[cellIndex] ?? NaN));
  return [
    ['cloud_cover_low', columns.map((column) => column.cloudCoverPct.low)],
    ['cloud_cover_mid', columns.map((column) => column.cloudCoverPct.middle)],
    ['cloud_cover_high', columns.map((column) => column.cloudCoverPct.high)],
    ['wind_gusts_10m', surfaces.map((surface) => surface.gustKmh / KMH_PER_METRE_PER_SECOND)],
    ...listWindEntries('10m', surfaces.map(convertWindToVector)),
    ...run.pressureLevelsHpa.flatMap((levelHpa) => listLevelEntries(columns, levelHpa)),
  ];
}

/** One step of the sample weather in a model's variables. `terrainM` is null for Europe, which has no surface wind. */
export function calculateSampleVariables(
  weather: SampleWeather,
  run: GridRun,
  time: number,
  terrainM: Float32Array | null,
): GridValues {
  const columns = listGridPositions(run.grid).map((position) => weather.getColumn(position, time));
  const stepHours = (time - (run.validTimes.findLast((validTime) => validTime < time) ?? time)) / HOUR_MS;
  const entries: VariableEntry[] = [
    ['precipitation', columns.map((column) => column.precipitationMmPerHour * stepHours)],
    ...(terrainM ? listAlpsEntries(columns, run, terrainM) : listEuropeEntries(columns)),
  ];
  return new Map(entries.map(([variable, values]) => [variable, new Float32Array(values)]));
}
