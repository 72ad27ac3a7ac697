import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { convertVectorToWind, convertWindToVector } from '../wind';
import type { Reading } from './reading';

export const READING_HISTORY_DURATION_MS = DAY_MS;

const TREND_TIME_TOLERANCE_MS = 15 * MINUTE_MS;
/** Below this length of the mean unit vector, the directions cancel out. */
const MIN_RESULTANT_LENGTH = 0.1;

/** One station's readings, oldest first. An update replaces a reading of the same time. */
export function mergeReadings(readings: Reading[], updates: Reading[]): Reading[] {
  const readingsByTime = new Map([...readings, ...updates].map((reading) => [reading.time, reading]));
  return [...readingsByTime.values()].sort((first, second) => first.time - second.time);
}

export function selectReadingsSince(readings: Reading[], startMs: number): Reading[] {
  return readings.filter((reading) => reading.time >= startMs);
}

/** 0 if there is no reading. */
export function findNewestTimeMs(readings: (Reading | null)[]): number {
  return readings.reduce((newestMs, reading) => Math.max(newestMs, reading?.time ?? 0), 0);
}

export function findReadingNearTime(readings: Reading[], timeMs: number, toleranceMs = Infinity): Reading | null {
  let nearestReading: Reading | null = null;
  let nearestOffsetMs = toleranceMs;
  for (const reading of readings) {
    const offsetMs = Math.abs(reading.time - timeMs);
    if (offsetMs <= nearestOffsetMs) {
      nearestReading = reading;
      nearestOffsetMs = offsetMs;
    }
  }
  return nearestReading;
}

/** The change of the rounded mean speed in the hour before `latest`. Null if either speed is unknown. */
export function calculateWindTrendKmh(readings: Reading[], latest: Reading): number | null {
  const earlier = findReadingNearTime(readings, latest.time - HOUR_MS, TREND_TIME_TOLERANCE_MS);
  if (earlier === null || earlier.windKmh === null || latest.windKmh === null) {
    return null;
  }
  return Math.round(latest.windKmh) - Math.round(earlier.windKmh);
}

/** The vector mean in whole degrees. Null if there are no directions or they cancel out. */
export function calculateMeanDirectionDeg(readings: Pick<Reading, 'dirDeg'>[]): number | null {
  const vectors = readings.flatMap(({ dirDeg }) =>
    dirDeg === null ? [] : convertWindToVector({ windKmh: 1, dirDeg }),
  );
  const resultant = convertVectorToWind({
    eastwardKmh: vectors.reduce((sum, vector) => sum + vector.eastwardKmh, 0),
    northwardKmh: vectors.reduce((sum, vector) => sum + vector.northwardKmh, 0),
  });
  return resultant.windKmh > MIN_RESULTANT_LENGTH * vectors.length ? Math.round(resultant.dirDeg) % 360 : null;
}
