import { MINUTE_MS } from '../time';
import { subtractPressures } from './pressureDifference';
import type { Reading } from './reading';
import { findReadingNearTime } from './readingHistory';

/** Two networks need not measure at the same minute. */
const PAIRING_TOLERANCE_MS = 10 * MINUTE_MS;

export interface PairSeriesPoint {
  timeMs: number;
  /** North minus south. */
  differenceHpa: number;
}

export function calculatePairSeries(northReadings: Reading[], southReadings: Reading[]): PairSeriesPoint[] {
  return northReadings.flatMap((northReading) => {
    const southReading = findReadingNearTime(southReadings, northReading.time, PAIRING_TOLERANCE_MS);
    const differenceHpa = southReading && subtractPressures(northReading, southReading);
    return differenceHpa === null ? [] : { timeMs: northReading.time, differenceHpa };
  });
}
