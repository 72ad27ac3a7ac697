import { convertVectorToWind, interpolateLinear, type WindVector } from '@favonio/domain';
import { createNoise2D } from 'simplex-noise';

import { createSeededRandom } from '../procedural/createSeededRandom';
import { calculateGaussian, calculateSmoothstep } from '../procedural/curves';
import type { ColumnState } from './calculateSky';

const WESTERLY_SHEAR_KMH_PER_M = 0.006;
const MAX_VALLEY_WIND_KMH = 16;
const SURFACE_FRICTION_FACTOR = 0.8;

const getNoise = createNoise2D(createSeededRandom(11));

export function calculateFreeWind({ synoptic, alpine }: ColumnState, altitudeM: number): WindVector {
  const synopticFactor = 0.7 + altitudeM / 10_000;
  // The mountains shelter the lower levels. The factor is 1 at crest height.
  const crestFactor = 0.25 + altitudeM / 4000;
  return {
    eastwardKmh: interpolateLinear(
      synoptic.eastwardKmh * synopticFactor + WESTERLY_SHEAR_KMH_PER_M * altitudeM,
      alpine.crestWind.eastwardKmh * crestFactor,
      alpine.influenceFraction,
    ),
    northwardKmh: interpolateLinear(
      synoptic.northwardKmh * synopticFactor,
      alpine.crestWind.northwardKmh * crestFactor,
      alpine.influenceFraction,
    ),
  };
}

/** Blows towards the main ridge in the afternoon, and weakly away from it at night. */
function calculateValleyWind({ position, heatingFraction, alpine }: ColumnState, intensity: number): WindVector {
  const proximityFraction = alpine.influenceFraction * calculateGaussian(alpine.ridgeDistanceDeg / 0.9);
  const speedKmh = MAX_VALLEY_WIND_KMH * intensity * proximityFraction * (1.25 * heatingFraction ** 2 - 0.25);
  const headingRad = (alpine.ridgeDistanceDeg > 0 ? 2.4 : 0) + 0.7 * getNoise(3 * position.lon, 3 * position.lat);
  return { eastwardKmh: speedKmh * Math.sin(headingRad), northwardKmh: speedKmh * Math.cos(headingRad) };
}

export function calculateSurfaceWind(state: ColumnState, groundAltitudeM: number, sunshineFraction: number) {
  const { position, hour, heatingFraction, alpine } = state;
  const valleyFraction = 1 - calculateSmoothstep(700, 2000, groundAltitudeM);
  const freeWind = calculateFreeWind(state, groundAltitudeM);
  const valleyWind = calculateValleyWind(state, valleyFraction * sunshineFraction);
  const foehnKmh = valleyFraction * alpine.foehnNorthwardKmh;
  const eastwardNoise = getNoise(0.9 * hour + 4 * position.lat, 4 * position.lon);
  const northwardNoise = getNoise(4 * position.lat, 0.9 * hour + 4 * position.lon);

  const { windKmh, dirDeg } = convertVectorToWind({
    eastwardKmh: SURFACE_FRICTION_FACTOR * freeWind.eastwardKmh + valleyWind.eastwardKmh + 1.8 * eastwardNoise,
    northwardKmh:
      SURFACE_FRICTION_FACTOR * freeWind.northwardKmh + valleyWind.northwardKmh + foehnKmh + 1.8 * northwardNoise,
  });
  const thermalGustKmh = 2 + 3 * heatingFraction * sunshineFraction;
  return {
    windKmh,
    dirDeg,
    gustKmh: (1.3 + 0.1 * northwardNoise) * windKmh + thermalGustKmh + 0.3 * Math.abs(foehnKmh),
  };
}
