import { calculateDewPoint, convertVectorToWind, type Position, type SoundingLevel } from '@favonio/domain';
import { scaleLinear } from 'd3-scale';

import type { ModelProfile } from '@functions/providers/PointForecastProvider';

import { calculateGaussian } from '../../procedural/curves';
import { calculateAlpineState, interpolateAlpineKeyframe } from '../../sampleWeather/calculateAlpineState';
import type { SampleColumn, SampleWeather } from '../../sampleWeather/SampleWeather';

const LEVELS_HPA = [950, 925, 900, 850, 800, 750, 700, 675, 650, 600, 500, 400];
const MIN_LEVEL_HEIGHT_M = 100;
const LOWLAND_ALTITUDE_M = 450;
const MAIN_RIDGE_RISE_M = 850;
const MAIN_RIDGE_HALF_WIDTH_DEG = 0.3;

/** Like a model's terrain, this is smooth: it only rises towards the main ridge. */
function calculateGroundAltitudeM(position: Position): number {
  const { ridgeDistanceDeg } = calculateAlpineState(position, interpolateAlpineKeyframe(0));
  return LOWLAND_ALTITUDE_M + MAIN_RIDGE_RISE_M * calculateGaussian(ridgeDistanceDeg / MAIN_RIDGE_HALF_WIDTH_DEG);
}

function readPressureLevel(column: SampleColumn, pressureHpa: number): SoundingLevel {
  const altitudeM = column.getGeopotentialHeightM(pressureHpa);
  const air = column.getAir(altitudeM);
  const { temperatureC } = air;
  return { altitudeM, pressureHpa, temperatureC, dewPointC: calculateDewPoint(air), ...convertVectorToWind(air) };
}

function readLevels(column: SampleColumn, groundAltitudeM: number): SoundingLevel[] {
  const levels = LEVELS_HPA.map((pressureHpa) => readPressureLevel(column, pressureHpa));
  const altitudesM = levels.map((level) => level.altitudeM);
  const pressureHpa = scaleLinear(altitudesM, LEVELS_HPA)(groundAltitudeM);
  const surface = column.getSurface(groundAltitudeM);
  return [
    { ...surface, altitudeM: groundAltitudeM, pressureHpa, dewPointC: calculateDewPoint(surface) },
    ...levels.filter((level) => level.altitudeM >= groundAltitudeM + MIN_LEVEL_HEIGHT_M),
  ];
}

export function createSampleProfile(weather: SampleWeather, position: Position, times: number[]): ModelProfile {
  const groundAltitudeM = calculateGroundAltitudeM(position);
  return {
    groundAltitudeM,
    soundings: times.map((time) => ({ time, levels: readLevels(weather.getColumn(position, time), groundAltitudeM) })),
  };
}
