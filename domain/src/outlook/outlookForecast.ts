import { z } from 'zod';

import { clampNumber, isoDateSchema, type IsoDate } from '../common';
import { forecastRunSchema } from '../meteorology';
import { addDays, HOUR_MS } from '../time';
import type { Wind } from '../wind';

export const OUTLOOK_DAY_COUNT = 7;

/** The outlook's model runs every 6 hours, not every 3. */
export const OUTLOOK_MAX_RUN_AGE_MS = 15 * HOUR_MS;

/** A day's upper wind is that of one pressure level, near `altitudeM`, at one clock hour in Zurich. */
export const OUTLOOK_UPPER_WIND = { levelHpa: 700, altitudeM: 3000, hour: 14 } as const;

const percentageSchema = z.int().min(0).max(100).nullable();

/** An absent value is null, never 0. */
const outlookDaySchema = z.object({
  date: isoDateSchema,
  /** The day's highest hourly probability. */
  precipProbPct: percentageSchema,
  sunshinePct: percentageSchema,
  upperWind: z.object({ windKmh: z.number(), dirDeg: z.number() }).nullable(),
});
export type OutlookDay = z.infer<typeof outlookDaySchema>;

export const outlookForecastSchema = forecastRunSchema.extend({ days: z.array(outlookDaySchema) });
export type OutlookForecast = z.infer<typeof outlookForecastSchema>;

/** One day as a provider reports it. */
export interface DailyForecast {
  date: IsoDate;
  precipProbPct: number | null;
  sunshineSeconds: number | null;
  daylightSeconds: number | null;
  upperWind: Wind | null;
}

function roundPercentage(percentage: number): number {
  return Math.round(clampNumber(percentage, 0, 100));
}

function calculateRelativeSunshine({ sunshineSeconds, daylightSeconds }: DailyForecast): number | null {
  if (sunshineSeconds === null || daylightSeconds === null || daylightSeconds <= 0) {
    return null;
  }
  return roundPercentage((100 * sunshineSeconds) / daylightSeconds);
}

export function calculateOutlookDay(day: DailyForecast): OutlookDay {
  const { date, precipProbPct, upperWind } = day;
  return {
    date,
    precipProbPct: precipProbPct === null ? null : roundPercentage(precipProbPct),
    sunshinePct: calculateRelativeSunshine(day),
    upperWind: upperWind && { windKmh: Math.round(upperWind.windKmh), dirDeg: Math.round(upperWind.dirDeg) },
  };
}

/** `dayCount` days from `today`. A day that an old copy does not cover has no values. */
export function selectOutlookDays(forecast: OutlookForecast, today: IsoDate, dayCount: number): OutlookDay[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    const day = forecast.days.find((candidate) => candidate.date === date);
    return day ?? { date, precipProbPct: null, sunshinePct: null, upperWind: null };
  });
}
