import { roundToDecimals } from '../common';
import { MINUTE_MS } from '../time';
import type { Reading } from './reading';
import { getReadingAgeMs } from './readingAge';
import type { PressureThresholds } from './stationPair';

/** A reading of exactly this age is stale. */
export const PAIR_READING_AGE_LIMIT_MS = 30 * MINUTE_MS;

/** Föhn occurs below the `possible` threshold too. From this difference on, the app names a tendency. */
export const FOEHN_TENDENCY_HPA = 2;

export type ThresholdLevel = 'none' | 'possible' | 'likely';
export type PairSide = 'north' | 'south';
export type FoehnDirection = 'north' | 'south';
export type PairCompatibility = 'compatible' | 'missingPressure' | 'differentReduction';

type PressureReading = Pick<Reading, 'time' | 'pressureHpa' | 'pressureReduction'>;

export interface CurrentPressureDifference {
  status: 'current';
  /** North minus south, rounded to 0.1 hPa: negative in south Föhn. */
  differenceHpa: number;
  thresholdLevel: ThresholdLevel;
  /** Null if the pressures are equal. */
  higherPressureSide: PairSide | null;
}

export type PressureDifference = CurrentPressureDifference | { status: 'stale' };

interface PressureDifferenceInput {
  northReading: PressureReading | null;
  southReading: PressureReading | null;
  thresholdsHpa: PressureThresholds;
  nowMs: number;
}

/** Föhn is named after the side it comes from, which has the higher pressure. The lee is the other side. */
export function getFoehnDirection(higherPressureSide: PairSide): FoehnDirection {
  return higherPressureSide;
}

export function getHigherPressureSide(northMinusSouthHpa: number): PairSide | null {
  if (northMinusSouthHpa === 0) {
    return null;
  }
  return northMinusSouthHpa > 0 ? 'north' : 'south';
}

/** Classifies the magnitude rounded to 0.1 hPa, so that the printed number and its colour agree. */
export function getThresholdLevel(differenceHpa: number, thresholdsHpa: PressureThresholds): ThresholdLevel {
  const magnitudeHpa = Math.abs(roundToDecimals(differenceHpa, 1));
  if (magnitudeHpa >= thresholdsHpa.likely) {
    return 'likely';
  }
  return magnitudeHpa >= thresholdsHpa.possible ? 'possible' : 'none';
}

/** Two stations can form a pair only if both report a sea-level pressure of the same reduction. */
export function getPairCompatibility(
  northReading: PressureReading | null,
  southReading: PressureReading | null,
): PairCompatibility {
  if (!northReading?.pressureReduction || !southReading?.pressureReduction) {
    return 'missingPressure';
  }
  return northReading.pressureReduction === southReading.pressureReduction ? 'compatible' : 'differentReduction';
}

/** North minus south, rounded to 0.1 hPa. Null if a pressure is absent or the reductions differ. */
export function subtractPressures(north: PressureReading, south: PressureReading): number | null {
  if (north.pressureHpa === null || south.pressureHpa === null || north.pressureReduction !== south.pressureReduction) {
    return null;
  }
  return roundToDecimals(north.pressureHpa - south.pressureHpa, 1);
}

export function calculatePressureDifference(input: PressureDifferenceInput): PressureDifference {
  const { northReading, southReading, thresholdsHpa, nowMs } = input;
  if (!northReading || !southReading) {
    return { status: 'stale' };
  }
  const ageMs = Math.max(getReadingAgeMs(northReading, nowMs), getReadingAgeMs(southReading, nowMs));
  const differenceHpa = subtractPressures(northReading, southReading);
  if (differenceHpa === null || ageMs >= PAIR_READING_AGE_LIMIT_MS) {
    return { status: 'stale' };
  }
  return {
    status: 'current',
    differenceHpa,
    thresholdLevel: getThresholdLevel(differenceHpa, thresholdsHpa),
    higherPressureSide: getHigherPressureSide(differenceHpa),
  };
}
