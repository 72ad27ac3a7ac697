import { HOUR_MS, MISSING_CELL_CODE, sampleField, type ModelProductId, type Position } from '@favonio/domain';

import { FakeGridProvider } from '@tests/support/backend/FakeGridProvider';

import type { GridVariable } from '../../../providers/GridProvider';
import { calculateStepFields } from '../fields/calculateStepFields';
import { listRunVariables } from '../fields/listRunVariables';
import { VALUE_TABLES } from '../fields/valueTables';

const TERRAIN_AT_1000_M = { lat: 47, lon: 7 };
const TERRAIN_AT_2400_M = { lat: 45, lon: 7 };

async function calculateFields(productId: ModelProductId, provider = new FakeGridProvider()) {
  const run = await provider.fetchLatestRun(productId);
  const time = run.runTime + 3 * HOUR_MS;
  const values = await provider.fetchVariables(run, time, listRunVariables(run));
  return calculateStepFields({ run, time, values, terrainM: await provider.fetchTerrain(run) });
}

async function sampleValue(productId: ModelProductId, fieldId: string, position: Position = TERRAIN_AT_1000_M) {
  const field = (await calculateFields(productId)).fieldsById.get(fieldId);
  return field && sampleField(field, position);
}

describe('calculateStepFields', () => {
  it('converts 6 mm over a 3-hour step to 2 mm/h', async () => {
    expect(await sampleValue('europe', 'precipitation')).toBeCloseTo(2);
  });

  it('derives a theta-E of 45 °C from 10 °C and 80 % at 850 hPa', async () => {
    expect(await sampleValue('europe', 'thetaE')).toBeCloseTo(45);
  });

  it.each([
    ['wind-1500', 18],
    ['wind-3000', 45],
    ['wind-4000', 63],
  ])('interpolates %s between the pressure levels to %d km/h', async (fieldId, expectedEastwardKmh) => {
    expect(await sampleValue('alps', fieldId)).toBeCloseTo(expectedEastwardKmh);
  });

  it.each([
    ['wind-2000', null],
    ['wind-3000', 45],
  ])('gives %s over terrain at 2400 m the value %s', async (fieldId, expectedValue) => {
    expect(await sampleValue('alps', fieldId, TERRAIN_AT_2400_M)).toBe(expectedValue);
  });

  it.each<[ModelProductId, GridVariable, string[]]>([
    ['europe', 'cloud_cover', ['totalClouds']],
    ['europe', 'relative_humidity_850hPa', ['thetaE']],
    ['alps', 'wind_v_component_10m', ['wind-surface']],
    ['alps', 'wind_v_component_500hPa', ['wind-3500', 'wind-4000', 'wind-5000']],
    ['alps', 'geopotential_height_500hPa', ['wind-3500', 'wind-4000', 'wind-5000']],
  ])('omits from a %s step without %s only %j', async (productId, variable, expectedFieldIds) => {
    const provider = new FakeGridProvider();
    provider.values.delete(variable);

    expect((await calculateFields(productId, provider)).missingFieldIds).toEqual(expectedFieldIds);
  });

  it.each<[GridVariable, number, string]>([
    ['pressure_msl', 101_300, 'pressure'],
    ['precipitation', -999, 'precipitation'],
    ['cloud_cover', NaN, 'totalClouds'],
  ])('rejects %s with the value %d', async (variable, value, expectedFieldId) => {
    const provider = new FakeGridProvider();
    provider.values.set(variable, value);

    expect((await calculateFields('europe', provider)).missingFieldIds).toEqual([expectedFieldId]);
  });

  it('omits the wind aloft when there is no terrain to mask it with', async () => {
    const provider = new FakeGridProvider();
    provider.fetchTerrain = async () => null;

    const { fieldsById } = await calculateFields('alps', provider);

    expect([...fieldsById.keys()].filter((fieldId) => fieldId.startsWith('wind'))).toEqual(['wind-surface']);
  });
});

describe('VALUE_TABLES', () => {
  it.each(Object.entries(VALUE_TABLES))('%s ascends and leaves the missing-cell code free', (_name, valueTable) => {
    expect(valueTable).toEqual([...new Set(valueTable)].sort((first, second) => first - second));
    expect(valueTable[MISSING_CELL_CODE]).toBeUndefined();
  });
});
