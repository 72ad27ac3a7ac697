import { DAY_MS, HOUR_MS } from '../time';
import type { Reading } from './reading';
import type { StationWithReading } from './station';

/** A reading of exactly 60 minutes is still current. */
const MIN_STALE_AGE_MS = HOUR_MS + 1;
const MIN_EXPIRED_AGE_MS = DAY_MS;

/** A `stale` reading is grey and shows "last seen". An `expired` one also hides its station from the map. */
export type ReadingState = 'current' | 'stale' | 'expired';

export function getReadingAgeMs(reading: Pick<Reading, 'time'>, nowMs: number): number {
  return Math.max(0, nowMs - reading.time);
}

export function getReadingState(reading: Pick<Reading, 'time'> | null, nowMs: number): ReadingState {
  const ageMs = reading === null ? Infinity : getReadingAgeMs(reading, nowMs);
  if (ageMs >= MIN_EXPIRED_AGE_MS) {
    return 'expired';
  }
  return ageMs >= MIN_STALE_AGE_MS ? 'stale' : 'current';
}

const MIN_AGE_MS_BY_STATE = { stale: MIN_STALE_AGE_MS, expired: MIN_EXPIRED_AGE_MS };

/**
 * The last instant up to `nowMs` at which a reading changed its state, or 0. Every reading has the same state at that
 * instant as at `nowMs`, so it can replace the running time in a memoised calculation.
 */
export function findLastStateChangeMs(stations: StationWithReading[], nowMs: number): number {
  let lastChangeMs = 0;
  for (const { reading } of stations) {
    const state = getReadingState(reading, nowMs);
    if (reading !== null && state !== 'current') {
      lastChangeMs = Math.max(lastChangeMs, reading.time + MIN_AGE_MS_BY_STATE[state]);
    }
  }
  return lastChangeMs;
}
