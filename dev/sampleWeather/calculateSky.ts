import { clampNumber, type Position } from '@favonio/domain';
import { createNoise2D } from 'simplex-noise';

import { createSeededRandom } from '../procedural/createSeededRandom';
import { calculateSmoothstep } from '../procedural/curves';
import type { AlpineState } from './calculateAlpineState';
import { DRIFT_LON_PER_HOUR, type SynopticState } from './calculateSynopticState';
import type { SampleColumn } from './SampleWeather';

/** The state from which one column is derived. */
export interface ColumnState {
  position: Position;
  /** Counts from the midnight that starts day 0. */
  hour: number;
  /** The daily cycle: 0 before dawn and 1 in mid-afternoon. */
  heatingFraction: number;
  synoptic: SynopticState;
  alpine: AlpineState;
}

type Sky = Pick<SampleColumn, 'precipitationMmPerHour' | 'cloudCoverPct'>;

const PEAK_RAIN_MM_PER_HOUR = { frontal: 2.2, upslope: 4.5, shower: 4 };
const MIN_RAIN_MM_PER_HOUR = 0.05;

const getNoise = createNoise2D(createSeededRandom(7));

function convertToPercent(fraction: number): number {
  return 100 * clampNumber(fraction, 0, 1);
}

export function calculateSky({ position, hour, heatingFraction, synoptic, alpine }: ColumnState): Sky {
  // The texture moves faster than the fronts and along them, as rain cells do.
  const x = position.lon - 1.3 * DRIFT_LON_PER_HOUR * hour;
  const y = position.lat - 0.1 * hour;
  const coarseNoise = getNoise(x / 7, y / 4.5);
  const fineNoise = 0.7 * getNoise(x / 1.7, y / 1.2) + 0.3 * getNoise(x / 0.5, y / 0.36);

  const showerCellFraction = calculateSmoothstep(
    0.9,
    1.7,
    fineNoise + 0.8 * Math.min(1, synoptic.showerFraction + alpine.showerFraction),
  );
  const steadyRainMmPerHour =
    PEAK_RAIN_MM_PER_HOUR.frontal * synoptic.frontalRainFraction +
    PEAK_RAIN_MM_PER_HOUR.upslope * alpine.upslopeFraction ** 2;
  const rainMmPerHour =
    steadyRainMmPerHour * Math.exp(1.1 * fineNoise + 0.6 * coarseNoise) +
    PEAK_RAIN_MM_PER_HOUR.shower * showerCellFraction;

  const layerFraction = (synoptic.frontalCloudFraction + 1.4 * alpine.upslopeFraction) * (1.15 + 0.3 * fineNoise);
  const cumulusFraction =
    (0.2 * heatingFraction + 0.4 * (synoptic.showerFraction + alpine.showerFraction)) * (1 + 0.8 * fineNoise);
  const patchFraction = (1 - alpine.influenceFraction) * Math.max(0, 0.6 * coarseNoise + 0.2 * fineNoise - 0.1);
  const low = convertToPercent(0.85 * layerFraction + cumulusFraction + showerCellFraction + patchFraction);
  const middle = convertToPercent(layerFraction + 0.7 * showerCellFraction);
  const high = convertToPercent(synoptic.cirrusFraction * (0.85 + 0.25 * fineNoise) - 0.15 * coarseNoise);

  return {
    precipitationMmPerHour: rainMmPerHour < MIN_RAIN_MM_PER_HOUR ? 0 : rainMmPerHour,
    // The layers overlap at random.
    cloudCoverPct: { low, middle, high, total: 100 - ((100 - low) * (100 - middle) * (100 - high)) / 100 ** 2 },
  };
}
