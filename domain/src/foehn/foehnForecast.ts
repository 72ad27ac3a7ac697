import { z } from 'zod';

import { epochMsSchema } from '../common';
import { positionSchema } from '../geometry';
import { forecastRunSchema } from '../meteorology';
import { stationPairSchema } from '../stations';

/** The indicator looks this far ahead. */
export const FOEHN_HORIZON_HOURS = 72;

/** The extent of a stored series around the hour of its fetch. It fills the horizon for another 12 hours. */
export const FOEHN_SERIES_HOURS = { past: 24, future: FOEHN_HORIZON_HOURS + 12 } as const;

export const FOEHN_PRESSURE_LEVELS = ['surface', 'hpa850', 'hpa700'] as const;
export type FoehnPressureLevel = (typeof FOEHN_PRESSURE_LEVELS)[number];

/** South minus north in hPa, rounded to 0.1, so positive means south Föhn. Measured differences have the other sign. */
const differenceSchema = z.number();

const foehnHourSchema = z.object({
  time: epochMsSchema,
  surface: differenceSchema.nullable(),
  hpa850: differenceSchema.nullable(),
  hpa700: differenceSchema.nullable(),
});
export type FoehnHour = z.infer<typeof foehnHourSchema>;

/** All hours of one direction that reach the `possible` threshold or, failing that, the tendency threshold. */
const foehnEpisodeSchema = z.object({
  direction: z.enum(['south', 'north']),
  strength: z.enum(['tendency', 'possible', 'likely']),
  onsetTime: epochMsSchema,
  /** The first hour at the `likely` threshold. */
  likelyTime: epochMsSchema.nullable(),
  peak: z.object({
    time: epochMsSchema,
    pressureLevel: z.enum(FOEHN_PRESSURE_LEVELS),
    differenceHpa: differenceSchema,
  }),
  /** Null if the data does not show an end. */
  endTime: epochMsSchema.nullable(),
  /** The difference falls below the threshold between onset and end. */
  isIntermittent: z.boolean(),
});
export type FoehnEpisode = z.infer<typeof foehnEpisodeSchema>;

const foehnIndicatorSchema = z.object({
  /** The first hour that was evaluated. */
  startTime: epochMsSchema,
  level: z.enum(['unknown', 'none', 'possible', 'likely']),
  /** Every hour of the horizon has a value at every pressure level. */
  isComplete: z.boolean(),
  /** At most one for each direction, the stronger first. */
  episodes: z.array(foehnEpisodeSchema),
});
export type FoehnIndicator = z.infer<typeof foehnIndicatorSchema>;
export type FoehnLevel = FoehnIndicator['level'];

const foehnPairForecastSchema = z.object({
  pair: stationPairSchema,
  /** Halfway between the stations. Null, and without hours, if a station is not in the station list. */
  midpoint: positionSchema.nullable(),
  hours: z.array(foehnHourSchema),
  /** As of the fetch. Read it through getCurrentFoehnIndicator. */
  indicator: foehnIndicatorSchema,
});
export type FoehnPairForecast = z.infer<typeof foehnPairForecastSchema>;

/** The first pair is the main pair. */
export const foehnForecastSchema = forecastRunSchema.extend({ pairs: z.array(foehnPairForecastSchema) });
export type FoehnForecast = z.infer<typeof foehnForecastSchema>;

/** South minus north in hPa, by the start of the hour. An hour without a value has no entry. */
export function getMainPairSurfaceDifferences(forecast: FoehnForecast): Map<number, number> {
  const hours = forecast.pairs[0]?.hours ?? [];
  return new Map(hours.flatMap(({ time, surface }) => (surface === null ? [] : [[time, surface]])));
}
