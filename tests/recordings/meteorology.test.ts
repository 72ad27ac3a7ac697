import { readFileSync } from 'node:fs';

import {
  calculateAngleDifferenceDeg,
  calculateCondensationLevel,
  calculateDewPoint,
  calculateMoistAdiabatTemperature,
  calculatePressureDifferenceAloft,
  calculateThetaE,
  convertVectorToWind,
  KMH_PER_METRE_PER_SECOND,
} from '@favonio/domain';
import { z } from 'zod';

import { getRecordingPath } from './getRecordingPath';

type FieldReader = (fieldName: string) => number;

const sectionSchema = z.object({
  tolerance: z.record(z.string(), z.number()),
  cases: z.array(z.record(z.string(), z.unknown())).nonempty(),
});
const reference = JSON.parse(readFileSync(getRecordingPath('expected/meteorology.json'), 'utf8'));

function createFieldReader(fields: Record<string, unknown>): FieldReader {
  return (fieldName) => z.number().parse(fields[fieldName]);
}

function readAir(readField: FieldReader) {
  return { temperatureC: readField('temperatureC'), relativeHumidityPct: readField('relativeHumidityPct') };
}

function liftParcel(readField: FieldReader) {
  return calculateCondensationLevel({
    pressureHpa: readField('pressureHpa'),
    temperatureC: readField('temperatureC'),
    dewPointC: readField('dewPointC'),
  });
}

function followMoistAdiabat(readField: FieldReader): number {
  const start = { pressureHpa: readField('startPressureHpa'), temperatureC: readField('startTemperatureC') };
  return calculateMoistAdiabatTemperature(start, readField('endPressureHpa'));
}

function convertWind(readField: FieldReader) {
  return convertVectorToWind({
    eastwardKmh: readField('uMs') * KMH_PER_METRE_PER_SECOND,
    northwardKmh: readField('vMs') * KMH_PER_METRE_PER_SECOND,
  });
}

function subtractAloft(readField: FieldReader): number {
  const readSurface = (side: string) => ({
    geopotentialHeightM: readField(`${side}GeopotentialHeightM`),
    temperatureC: readField(`${side}TemperatureC`),
  });
  return calculatePressureDifferenceAloft({
    levelHpa: readField('levelHpa'),
    south: readSurface('south'),
    north: readSurface('north'),
  });
}

describe('meteorology against MetPy', () => {
  it.each<[string, string, (readField: FieldReader) => number]>([
    [
      'thetaE',
      'expectedThetaEK',
      (readField) => calculateThetaE({ ...readAir(readField), pressureHpa: readField('pressureHpa') }),
    ],
    ['dewPoint', 'expectedDewPointC', (readField) => calculateDewPoint(readAir(readField))],
    ['lcl', 'expectedLclPressureHpa', (readField) => liftParcel(readField).pressureHpa],
    ['lcl', 'expectedLclTemperatureC', (readField) => liftParcel(readField).temperatureC],
    ['moistAdiabat', 'expectedTemperatureC', followMoistAdiabat],
    ['wind', 'expectedSpeedKmh', (readField) => convertWind(readField).windKmh],
    ['pressureDifferenceAtHeight', 'expectedSouthMinusNorthHpa', subtractAloft],
  ])('matches %s.%s in every case', (sectionName, fieldName, calculateValue) => {
    const { tolerance, cases } = sectionSchema.parse(reference[sectionName]);

    const errors = cases
      .map(createFieldReader)
      .map((readField) => Math.abs(calculateValue(readField) - readField(fieldName)));

    expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance[fieldName] ?? 0);
  });

  it('matches the wind direction in every case that is not calm', () => {
    const { tolerance, cases } = sectionSchema.parse(reference.wind);

    const errorsDeg = cases
      .filter((fields) => fields.expectedFromDirectionDeg !== null)
      .map(createFieldReader)
      .map((readField) =>
        calculateAngleDifferenceDeg(convertWind(readField).dirDeg, readField('expectedFromDirectionDeg')),
      );

    expect(Math.max(...errorsDeg)).toBeLessThanOrEqual(tolerance.expectedFromDirectionDeg ?? 0);
  });
});
