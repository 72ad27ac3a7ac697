import type { Position, WindVector } from '@favonio/domain';
import { scaleLinear } from 'd3-scale';

import { calculateGaussian, calculateSmoothstep } from '../procedural/curves';
import scenario from '../sampleData/weatherScenario.json';

/** The scripted weather of the Alps: the pressure step across the main ridge, the wind at 3000 m and the stability. */
export type AlpineKeyframe = (typeof scenario.alpineKeyframes)[number];

/** What the Alps add to the synoptic weather at one position. Fractions lie in [0, 1]. */
export interface AlpineState {
  /** 1 in Switzerland and 0 far from the Alps. */
  influenceFraction: number;
  /** Degrees of latitude north of the main ridge. */
  ridgeDistanceDeg: number;
  crestWind: WindVector;
  pressureAnomalyHpa: number;
  /** The Föhn in the lee valleys. It is positive for south Föhn. */
  foehnNorthwardKmh: number;
  /** Cloud and rain on the windward side. */
  upslopeFraction: number;
  showerFraction: number;
  inversionK: number;
}

const GOTTHARD_LON = 8.6;
const MAX_FOEHN_KMH = 42;
/** Showers persist over the Vosges and the Black Forest, so that the radar has echoes on a dry day too. */
const SHOWER_AREA_CENTRE: Position = { lat: 48.1, lon: 7.2 };

const keyframeScale = scaleLinear(
  scenario.alpineKeyframes.map(({ hour }) => hour),
  scenario.alpineKeyframes,
).clamp(true);

export function interpolateAlpineKeyframe(hour: number): AlpineKeyframe {
  // The scale reuses its result object.
  return { ...keyframeScale(hour) };
}

/** A hyperbola through the Great St Bernard, the Gotthard and the Brenner. */
function calculateRidgeLat(lon: number): number {
  const offsetDeg = lon - GOTTHARD_LON;
  return 46.62 + 0.32 * offsetDeg - 0.165 * Math.sqrt(offsetDeg * offsetDeg + 0.2);
}

/** A band from the south-west to the north-east, parallel to the Jura. */
function calculateLocalShowerFraction(lat: number, lon: number): number {
  const eastOffsetDeg = lon - SHOWER_AREA_CENTRE.lon;
  return calculateGaussian(eastOffsetDeg / 2.5, (lat - SHOWER_AREA_CENTRE.lat - 0.25 * eastOffsetDeg) / 0.45);
}

export function calculateAlpineState({ lat, lon }: Position, keyframe: AlpineKeyframe): AlpineState {
  const ridgeDistanceDeg = lat - calculateRidgeLat(lon);
  const alongRidgeFraction = 1 - calculateSmoothstep(2.5, 6.5, Math.abs(lon - 9.8));
  const influenceFraction =
    (1 - calculateSmoothstep(3.5, 8, Math.abs(lon - 9.5))) * (1 - calculateSmoothstep(1.3, 4, Math.abs(lat - 46.6)));
  const northSideSign = 2 * calculateSmoothstep(-0.55, 0.55, ridgeDistanceDeg) - 1;
  const barrierFraction = alongRidgeFraction * calculateGaussian(ridgeDistanceDeg / 2.5);

  const flowSign = Math.sign(keyframe.southExcessHpa);
  const leeDistanceDeg = flowSign * ridgeDistanceDeg;
  const foehnFraction = alongRidgeFraction * calculateSmoothstep(2, 9, Math.abs(keyframe.southExcessHpa));
  const windwardFraction = calculateGaussian((leeDistanceDeg + 0.45) / 0.42, (lon - GOTTHARD_LON) / 2.6);
  const localShowerFraction = calculateLocalShowerFraction(lat, lon);

  return {
    influenceFraction,
    ridgeDistanceDeg,
    crestWind: {
      eastwardKmh: keyframe.eastwardKmh + 7 * Math.sin(1.7 * lon + 3.8) + 9 * (lat - 46.7),
      northwardKmh: keyframe.northwardKmh + 6 * Math.sin(3.1 * lat + 0.9 * lon),
    },
    pressureAnomalyHpa: (-keyframe.southExcessHpa / 2) * northSideSign * barrierFraction,
    foehnNorthwardKmh: flowSign * MAX_FOEHN_KMH * foehnFraction * calculateGaussian((leeDistanceDeg - 0.3) / 0.3),
    upslopeFraction: Math.max(foehnFraction * windwardFraction, 0.6 * localShowerFraction),
    showerFraction: Math.max(influenceFraction * keyframe.showerFraction, Math.min(1, 1.8 * localShowerFraction)),
    inversionK: influenceFraction * keyframe.inversionK,
  };
}
