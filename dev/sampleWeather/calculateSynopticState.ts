import type { Position, WindVector } from '@favonio/domain';

import { calculateGaussian, calculateSmoothstep } from '../procedural/curves';
import scenario from '../sampleData/weatherScenario.json';

type Low = (typeof scenario.lows)[number];

/** The sum of all lows, highs and fronts at one position. Fractions lie in [0, 1]. */
export interface SynopticState extends WindVector {
  pressureHpa: number;
  temperatureAnomalyK: number;
  frontalRainFraction: number;
  frontalCloudFraction: number;
  cirrusFraction: number;
  showerFraction: number;
}

const MEAN_PRESSURE_HPA = 1014;
/** Each low crosses this longitude at its `passageHour`. */
const PASSAGE_LON = 3;
export const DRIFT_LON_PER_HOUR = 0.24;
/** Offsets x (east) and y (north) from a centre are in degrees of latitude. */
const LAT_DEGREES_PER_LON_DEGREE = 0.62;
const MAX_INFLUENCE_DEG = 30;
const PRESSURE_SYSTEM_RADIUS_DEG = 7.5;
const LEADING_HIGH = { x: 12, y: -10, excessHpa: 10 };
const FRONT_RADIUS_DEG = 4;
/** Geostrophic wind for a gradient of 1 hPa per degree, reduced for curvature. */
const WIND_KMH_PER_GRADIENT = 18;

function addPressureSystem(state: SynopticState, x: number, y: number, excessHpa: number): void {
  const anomalyHpa = excessHpa * calculateGaussian(x / PRESSURE_SYSTEM_RADIUS_DEG, y / PRESSURE_SYSTEM_RADIUS_DEG);
  const clockwiseRotation = (2 * WIND_KMH_PER_GRADIENT * anomalyHpa) / PRESSURE_SYSTEM_RADIUS_DEG ** 2;
  state.pressureHpa += anomalyHpa;
  state.eastwardKmh += clockwiseRotation * y;
  state.northwardKmh -= clockwiseRotation * x;
}

/** `distanceDeg` is positive ahead of the front. */
function addFrontalBand(state: SynopticState, distanceDeg: number, intensity: number): void {
  const cloudFraction = intensity * calculateGaussian((distanceDeg - 0.2) / 1.4);
  state.pressureHpa -= 2 * cloudFraction;
  state.frontalCloudFraction += cloudFraction;
  state.frontalRainFraction += intensity * calculateGaussian(distanceDeg / 0.6);
  state.cirrusFraction += intensity * calculateGaussian((distanceDeg - 1.4) / 1.7);
}

/** An occlusion curls around the north of the low and continues southward as a trailing cold front. */
function addFronts(state: SynopticState, x: number, y: number, { frontLengthDeg }: Low): void {
  const coldFrontDistanceDeg = x - FRONT_RADIUS_DEG + 0.012 * y * y;
  if (y > 0) {
    const radiusDeg = Math.sqrt(x * x + y * y);
    const cosine = x / radiusDeg;
    addFrontalBand(state, radiusDeg - FRONT_RADIUS_DEG * (0.85 + 0.15 * cosine), calculateSmoothstep(-1, -0.6, cosine));
  } else {
    addFrontalBand(state, coldFrontDistanceDeg, 1 - calculateSmoothstep(0.7 * frontLengthDeg, frontLengthDeg, -y));
  }
  const warmSectorSign = 2 * calculateSmoothstep(-2, 2, coldFrontDistanceDeg) - 1;
  state.temperatureAnomalyK += (4.5 * warmSectorSign - 1.5) * calculateGaussian((x - 3) / 7, (y + 6) / 9);
  state.showerFraction += calculateGaussian((x + 2) / 3.5, (y + 6) / 4.5);
}

/** `hour` counts from the midnight that starts day 0. */
export function calculateSynopticState({ lat, lon }: Position, hour: number): SynopticState {
  const state: SynopticState = {
    pressureHpa: MEAN_PRESSURE_HPA,
    eastwardKmh: 0,
    northwardKmh: 0,
    temperatureAnomalyK: 0,
    frontalRainFraction: 0,
    frontalCloudFraction: 0,
    cirrusFraction: 0,
    showerFraction: 0,
  };
  for (const low of scenario.lows) {
    const x = (lon - PASSAGE_LON - (hour - low.passageHour) * DRIFT_LON_PER_HOUR) * LAT_DEGREES_PER_LON_DEGREE;
    const y = lat - low.lat;
    if (Math.abs(x) < MAX_INFLUENCE_DEG) {
      addPressureSystem(state, x, y, -low.depthHpa);
      addPressureSystem(state, x - LEADING_HIGH.x, y - LEADING_HIGH.y, LEADING_HIGH.excessHpa);
      addFronts(state, x, y, low);
    }
  }
  return state;
}
