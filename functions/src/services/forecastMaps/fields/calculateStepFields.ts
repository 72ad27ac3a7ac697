import { calculateThetaE, HOUR_MS, KMH_PER_METRE_PER_SECOND, ZERO_CELSIUS_K, type Field } from '@favonio/domain';

import type { GridRun, GridValues } from '../../../providers/GridProvider';
import { calculateWindsAloft } from './calculateWindsAloft';
import { quantiseField } from './quantiseField';
import { VALUE_TABLES } from './valueTables';

const THETA_E_LEVEL_HPA = 850;

interface StepInput {
  run: GridRun;
  time: number;
  values: GridValues;
  terrainM: Float32Array | null;
}

interface FieldSource {
  fieldId: string;
  valueTable: number[];
  /** Undefined when an input is missing. */
  values: Float32Array | undefined;
}

/** The mean rate since the previous step. */
function createPrecipitationSource({ run, time, values }: StepInput): FieldSource {
  const previousTime = run.validTimes.findLast((validTime) => validTime < time) ?? run.runTime;
  const stepHours = (time - previousTime) / HOUR_MS;
  return {
    fieldId: 'precipitation',
    valueTable: VALUE_TABLES.precipitationMmPerHour,
    values: values.get('precipitation')?.map((sumMm) => sumMm / stepHours),
  };
}

function calculateThetaEValuesC(values: GridValues): Float32Array | undefined {
  const humiditiesPct = values.get('relative_humidity_850hPa');
  return values.get('temperature_850hPa')?.map((temperatureC, cellIndex) => {
    const relativeHumidityPct = humiditiesPct?.[cellIndex] ?? NaN;
    return calculateThetaE({ pressureHpa: THETA_E_LEVEL_HPA, temperatureC, relativeHumidityPct }) - ZERO_CELSIUS_K;
  });
}

function convertToKmh(speeds: Float32Array | undefined): Float32Array | undefined {
  return speeds?.map((metresPerSecond) => metresPerSecond * KMH_PER_METRE_PER_SECOND);
}

function calculateSurfaceWindKmh(values: GridValues): Float32Array | undefined {
  const eastward = values.get('wind_u_component_10m');
  const northward = values.get('wind_v_component_10m');
  return eastward && northward && convertToKmh(new Float32Array([...eastward, ...northward]));
}

function listEuropeSources(input: StepInput): FieldSource[] {
  const { values } = input;
  return [
    createPrecipitationSource(input),
    { fieldId: 'totalClouds', valueTable: VALUE_TABLES.cloudCoverPct, values: values.get('cloud_cover') },
    { fieldId: 'pressure', valueTable: VALUE_TABLES.pressureHpa, values: values.get('pressure_msl') },
    { fieldId: 'temperature', valueTable: VALUE_TABLES.temperatureC, values: values.get('temperature_850hPa') },
    { fieldId: 'thetaE', valueTable: VALUE_TABLES.thetaEC, values: calculateThetaEValuesC(values) },
  ];
}

function listAlpsSources(input: StepInput): FieldSource[] {
  const { run, values, terrainM } = input;
  return [
    createPrecipitationSource(input),
    { fieldId: 'lowClouds', valueTable: VALUE_TABLES.cloudCoverPct, values: values.get('cloud_cover_low') },
    { fieldId: 'middleClouds', valueTable: VALUE_TABLES.cloudCoverPct, values: values.get('cloud_cover_mid') },
    { fieldId: 'highClouds', valueTable: VALUE_TABLES.cloudCoverPct, values: values.get('cloud_cover_high') },
    { fieldId: 'gust', valueTable: VALUE_TABLES.gustKmh, values: convertToKmh(values.get('wind_gusts_10m')) },
    { fieldId: 'wind-surface', valueTable: VALUE_TABLES.windComponentKmh, values: calculateSurfaceWindKmh(values) },
    ...calculateWindsAloft(run, values, terrainM).map(({ altitudeM, componentsKmh }) => ({
      fieldId: `wind-${altitudeM}`,
      valueTable: VALUE_TABLES.windComponentKmh,
      values: componentsKmh,
    })),
  ];
}

/** The terrain is stored once for each run, with its first step. */
function listTerrainSources({ run, time, terrainM }: StepInput): FieldSource[] {
  const isFirstStep = time === run.validTimes[0];
  return isFirstStep && terrainM ? [{ fieldId: 'terrain', valueTable: VALUE_TABLES.terrainM, values: terrainM }] : [];
}

/** Converts the provider's variables of one step. A missing or implausible input affects only the fields that use it. */
export function calculateStepFields(input: StepInput): { fieldsById: Map<string, Field>; missingFieldIds: string[] } {
  const weatherSources = input.run.productId === 'europe' ? listEuropeSources(input) : listAlpsSources(input);
  const fieldsById = new Map<string, Field>();
  const missingFieldIds: string[] = [];
  for (const { fieldId, valueTable, values } of [...weatherSources, ...listTerrainSources(input)]) {
    const field = values && quantiseField(input.run.grid, values, valueTable);
    if (field) {
      fieldsById.set(fieldId, field);
    } else {
      missingFieldIds.push(fieldId);
    }
  }
  return { fieldsById, missingFieldIds };
}
