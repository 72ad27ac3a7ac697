import { z } from 'zod';

import { epochMsSchema, roundToDecimals, type IsoDate } from '../common';
import { forecastRunSchema } from '../meteorology';
import { addDays, getZurichTimeMs } from '../time';

/** A profile covers today and the following days, from midnight. */
export const PROFILE_DAY_COUNT = 3;

/** The clock hour in Zurich that the emagram and the windgram select first. */
export const STRONGEST_THERMAL_HOUR = 14;

export interface SoundingLevel {
  altitudeM: number;
  pressureHpa: number | null;
  temperatureC: number | null;
  dewPointC: number | null;
  windKmh: number | null;
  dirDeg: number | null;
}

/** The air above one position at one time. The levels ascend, and the first is the model's ground. */
export interface Sounding {
  time: number;
  levels: SoundingLevel[];
}

const valueSchema = z.number().nullable();

/** The fields of SoundingLevel in their order. Tuples take a quarter of the space of objects on the phone. */
const encodedLevelSchema = z.tuple([z.number(), valueSchema, valueSchema, valueSchema, valueSchema, valueSchema]);

const encodedSoundingSchema = z.object({ time: epochMsSchema, levels: z.array(encodedLevelSchema) });
type EncodedSounding = z.infer<typeof encodedSoundingSchema>;

/** Hourly soundings for one forecast cell. Both the emagram and the windgram draw it. */
export const profileForecastSchema = forecastRunSchema.extend({
  /** The model's smoothed terrain, which lies above valley floors and below summits. */
  groundAltitudeM: z.number(),
  soundings: z.array(encodedSoundingSchema),
});
export type ProfileForecast = z.infer<typeof profileForecastSchema>;

function roundValue(value: number | null, decimalCount: number): number | null {
  return value === null ? null : roundToDecimals(value, decimalCount);
}

export function encodeSounding({ time, levels }: Sounding): EncodedSounding {
  return {
    time,
    levels: levels.map((level) => [
      Math.round(level.altitudeM),
      roundValue(level.pressureHpa, 1),
      roundValue(level.temperatureC, 1),
      roundValue(level.dewPointC, 1),
      roundValue(level.windKmh, 0),
      roundValue(level.dirDeg, 0),
    ]),
  };
}

/** The days from `today` on whose afternoon the forecast covers. */
export function listProfileDates(forecast: ProfileForecast, today: IsoDate): IsoDate[] {
  const lastTimeMs = forecast.soundings.at(-1)?.time ?? -Infinity;
  const dates = Array.from({ length: PROFILE_DAY_COUNT }, (_, dayIndex) => addDays(today, dayIndex));
  return dates.filter((date) => getZurichTimeMs(date, STRONGEST_THERMAL_HOUR) <= lastTimeMs);
}

/** The sounding for exactly `timeMs`. It has no levels if the forecast does not cover that time. */
export function getSounding(forecast: ProfileForecast, timeMs: number): Sounding {
  const encodedLevels = forecast.soundings.find((sounding) => sounding.time === timeMs)?.levels ?? [];
  return {
    time: timeMs,
    levels: encodedLevels.map(([altitudeM, pressureHpa, temperatureC, dewPointC, windKmh, dirDeg]) => ({
      altitudeM,
      pressureHpa,
      temperatureC,
      dewPointC,
      windKmh,
      dirDeg,
    })),
  };
}
