import { z } from 'zod';

import { clampNumber, epochMsSchema } from '../common';
import { normaliseAngleDeg } from '../geometry';
import { forecastRunSchema } from '../meteorology';

/** The ridge wind is taken at this height above a take-off. */
export const RIDGE_HEIGHT_M = 500;
/** The upper wind is the strongest wind from a take-off up to this height above it. */
export const UPPER_WIND_HEIGHT_M = 1000;

/** The forecast for one position and the hour that starts at its time. */
export interface SiteForecastHour {
  windKmh: number | null;
  gustKmh: number | null;
  dirDeg: number | null;
  upperWindKmh: number | null;
  ridgeWindKmh: number | null;
  ridgeDirDeg: number | null;
  precipitationMmPerHour: number | null;
}

export const siteForecastsSchema = forecastRunSchema.extend({
  /** The start of each hour, ascending. Night hours may be left out. */
  times: z.array(epochMsSchema),
  /** The result of encodeForecastHours for each site or station id. */
  seriesById: z.record(z.string(), z.string()),
});
export type SiteForecasts = z.infer<typeof siteForecastsSchema>;

// Each value is one printable character, so a phone decodes only the hours that it assesses.
const VALUES_PER_HOUR = 7;
const NULL_CHARACTER = '!';
const ZERO_CHARACTER_CODE = 35;
const MAX_STEP_COUNT = 91;
const DEGREES_PER_STEP = 5;
const STEPS_PER_MM = 10;

/** Saturates at MAX_STEP_COUNT, which is far above every limit. */
function encodeSteps(stepCount: number | null): string {
  if (stepCount === null || Number.isNaN(stepCount)) {
    return NULL_CHARACTER;
  }
  return String.fromCharCode(ZERO_CHARACTER_CODE + clampNumber(Math.round(stepCount), 0, MAX_STEP_COUNT));
}

function encodeDirection(dirDeg: number | null): string {
  return encodeSteps(dirDeg === null ? null : normaliseAngleDeg(dirDeg) / DEGREES_PER_STEP);
}

export function encodeForecastHours(hours: SiteForecastHour[]): string {
  return hours
    .flatMap((hour) => [
      encodeSteps(hour.windKmh),
      encodeSteps(hour.gustKmh),
      encodeDirection(hour.dirDeg),
      encodeSteps(hour.upperWindKmh),
      encodeSteps(hour.ridgeWindKmh),
      encodeDirection(hour.ridgeDirDeg),
      encodeSteps(hour.precipitationMmPerHour === null ? null : hour.precipitationMmPerHour * STEPS_PER_MM),
    ])
    .join('');
}

/** The decoded value of each character code. A table is faster than a function without a JIT. */
function createDecodingTable(convertSteps: (stepCount: number) => number): (number | null)[] {
  return Array.from({ length: ZERO_CHARACTER_CODE + MAX_STEP_COUNT + 1 }, (_value, characterCode) =>
    characterCode < ZERO_CHARACTER_CODE ? null : convertSteps(characterCode - ZERO_CHARACTER_CODE),
  );
}

const SPEEDS_KMH = createDecodingTable((stepCount) => stepCount);
const DIRECTIONS_DEG = createDecodingTable((stepCount) => stepCount * DEGREES_PER_STEP);
const RATES_MM_PER_HOUR = createDecodingTable((stepCount) => stepCount / STEPS_PER_MM);

/** The part of decodeForecastHour that a landing needs. */
export function decodeForecastSpeeds(series: string, hourIndex: number): Pick<SiteForecastHour, 'windKmh' | 'gustKmh'> {
  const startIndex = hourIndex * VALUES_PER_HOUR;
  return {
    windKmh: SPEEDS_KMH[series.charCodeAt(startIndex)] ?? null,
    gustKmh: SPEEDS_KMH[series.charCodeAt(startIndex + 1)] ?? null,
  };
}

/** Every value is null for an `hourIndex` outside the series. */
export function decodeForecastHour(series: string, hourIndex: number): SiteForecastHour {
  const startIndex = hourIndex * VALUES_PER_HOUR;
  return {
    windKmh: SPEEDS_KMH[series.charCodeAt(startIndex)] ?? null,
    gustKmh: SPEEDS_KMH[series.charCodeAt(startIndex + 1)] ?? null,
    dirDeg: DIRECTIONS_DEG[series.charCodeAt(startIndex + 2)] ?? null,
    upperWindKmh: SPEEDS_KMH[series.charCodeAt(startIndex + 3)] ?? null,
    ridgeWindKmh: SPEEDS_KMH[series.charCodeAt(startIndex + 4)] ?? null,
    ridgeDirDeg: DIRECTIONS_DEG[series.charCodeAt(startIndex + 5)] ?? null,
    precipitationMmPerHour: RATES_MM_PER_HOUR[series.charCodeAt(startIndex + 6)] ?? null,
  };
}
