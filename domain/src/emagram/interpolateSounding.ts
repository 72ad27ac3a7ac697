import { interpolateLinear } from '../common';
import { convertVectorToWind, convertWindToVector, type Wind } from '../wind';
import type { Sounding, SoundingLevel } from './profileForecast';

/** The standard levels up to 400 hPa are less than this apart, so a wider gap means that one is missing. */
const MAX_LEVEL_GAP_M = 1800;

type ValueSelector<Value> = (level: SoundingLevel) => Value | null;

/** The air between two adjacent levels that both have a value. */
export interface SoundingLayer<Value = number> {
  bottomM: number;
  topM: number;
  bottomValue: Value;
  topValue: Value;
}

/** The layers of one quantity, ascending. Gaps in the data stay open. */
export function getSoundingLayers<Value>(
  sounding: Sounding,
  selectValue: ValueSelector<Value>,
): SoundingLayer<Value>[] {
  const points = sounding.levels.flatMap((level) => {
    const value = selectValue(level);
    return value === null ? [] : [{ altitudeM: level.altitudeM, value }];
  });
  return points.flatMap((bottom, pointIndex) => {
    const top = points[pointIndex + 1];
    if (!top || top.altitudeM - bottom.altitudeM > MAX_LEVEL_GAP_M) {
      return [];
    }
    return [{ bottomM: bottom.altitudeM, topM: top.altitudeM, bottomValue: bottom.value, topValue: top.value }];
  });
}

export function findLayer<Layer extends SoundingLayer<unknown>>(layers: Layer[], altitudeM: number): Layer | undefined {
  return layers.find((layer) => altitudeM >= layer.bottomM && altitudeM <= layer.topM);
}

function getLayerFraction({ bottomM, topM }: SoundingLayer<unknown>, altitudeM: number): number {
  return (altitudeM - bottomM) / (topM - bottomM);
}

/** Null below the ground, above the highest level and in a gap. */
export function interpolateLayers(layers: SoundingLayer[], altitudeM: number): number | null {
  const layer = findLayer(layers, altitudeM);
  return layer ? interpolateLinear(layer.bottomValue, layer.topValue, getLayerFraction(layer, altitudeM)) : null;
}

function selectWind({ windKmh, dirDeg }: SoundingLevel): Wind | null {
  return windKmh === null || dirDeg === null ? null : { windKmh, dirDeg };
}

/** The direction is interpolated as a vector and the speed as a scalar, so that a shear layer does not read as calm. */
export function interpolateSoundingWind(sounding: Sounding, altitudeM: number): Wind | null {
  const layer = findLayer(getSoundingLayers(sounding, selectWind), altitudeM);
  if (!layer) {
    return null;
  }
  const fraction = getLayerFraction(layer, altitudeM);
  const bottomVector = convertWindToVector(layer.bottomValue);
  const topVector = convertWindToVector(layer.topValue);
  const { dirDeg } = convertVectorToWind({
    eastwardKmh: interpolateLinear(bottomVector.eastwardKmh, topVector.eastwardKmh, fraction),
    northwardKmh: interpolateLinear(bottomVector.northwardKmh, topVector.northwardKmh, fraction),
  });
  return { windKmh: interpolateLinear(layer.bottomValue.windKmh, layer.topValue.windKmh, fraction), dirDeg };
}
