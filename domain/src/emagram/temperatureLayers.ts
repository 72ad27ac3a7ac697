import { interpolateLinear, roundToDecimals } from '../common';
import { getSoundingLayers, type SoundingLayer } from './interpolateSounding';
import type { Sounding } from './profileForecast';

export const LAPSE_RATE_CLASSES = [
  'inversion',
  'stable',
  'weakLapse',
  'moderateLapse',
  'steepLapse',
  'superadiabatic',
] as const;
export type LapseRateClass = (typeof LAPSE_RATE_CLASSES)[number];

/** The lowest cooling of each class in K per 100 m, after rounding to two decimals. */
const MINIMUM_LAPSE_RATE: Record<LapseRateClass, number> = {
  inversion: -Infinity,
  stable: 0.01,
  weakLapse: 0.5,
  moderateLapse: 0.6,
  steepLapse: 0.8,
  superadiabatic: 0.98,
};

/** The values are temperatures in °C. */
export interface TemperatureLayer extends SoundingLayer {
  /** Cooling with height: negative in an inversion. */
  lapseRateKPer100M: number;
  lapseRateClass: LapseRateClass;
}

export type FreezingLevel = { type: 'aloft'; altitudeM: number } | { type: 'ground' } | { type: 'unknown' };

function classifyLapseRate(lapseRateKPer100M: number): LapseRateClass {
  return LAPSE_RATE_CLASSES.findLast((name) => lapseRateKPer100M >= MINIMUM_LAPSE_RATE[name]) ?? 'inversion';
}

export function getTemperatureLayers(sounding: Sounding): TemperatureLayer[] {
  return getSoundingLayers(sounding, (level) => level.temperatureC).map((layer) => {
    const coolingK = layer.bottomValue - layer.topValue;
    const lapseRateKPer100M = roundToDecimals((100 * coolingK) / (layer.topM - layer.bottomM), 2);
    return { ...layer, lapseRateKPer100M, lapseRateClass: classifyLapseRate(lapseRateKPer100M) };
  });
}

/** The highest altitude at which the air cools through 0 °C, so that frost below an inversion does not hide it. */
export function findFreezingLevel(sounding: Sounding): FreezingLevel {
  const layer = getTemperatureLayers(sounding).findLast(
    ({ bottomValue, topValue }) => bottomValue > 0 && topValue <= 0,
  );
  if (layer) {
    const fraction = layer.bottomValue / (layer.bottomValue - layer.topValue);
    return { type: 'aloft', altitudeM: interpolateLinear(layer.bottomM, layer.topM, fraction) };
  }
  const { levels } = sounding;
  const isFrozen = levels.length > 0 && levels.every(({ temperatureC }) => temperatureC !== null && temperatureC <= 0);
  return { type: isFrozen ? 'ground' : 'unknown' };
}
