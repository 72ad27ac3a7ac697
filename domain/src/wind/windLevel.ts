export const WIND_LEVELS = ['calm', 'light', 'moderate', 'fresh', 'strong', 'severe'] as const;
export type WindLevel = (typeof WIND_LEVELS)[number];
export type WindMeasure = 'mean' | 'gust';

/** The lowest rounded speed of each level. */
export const WIND_LEVEL_MINIMUM_KMH: Record<WindMeasure, Record<WindLevel, number>> = {
  mean: { calm: 0, light: 7, moderate: 15, fresh: 25, strong: 31, severe: 37 },
  gust: { calm: 0, light: 15, moderate: 25, fresh: 33, strong: 39, severe: 45 },
};

/** Classifies the rounded speed, so that the printed number and its colour agree. */
export function getWindLevel(speedKmh: number, measure: WindMeasure): WindLevel {
  const roundedKmh = Math.round(speedKmh);
  return WIND_LEVELS.findLast((level) => roundedKmh >= WIND_LEVEL_MINIMUM_KMH[measure][level]) ?? 'calm';
}
