import { getWindLevel, WIND_LEVEL_COLORS, type WindLevel, type WindMeasure } from '@favonio/domain';

import { palette } from './colors';

interface WindColors {
  fill: string;
  text: string;
}

export const windScale: Record<WindLevel, WindColors> = {
  calm: { fill: WIND_LEVEL_COLORS.calm, text: palette.neutral950 },
  light: { fill: WIND_LEVEL_COLORS.light, text: palette.neutral950 },
  moderate: { fill: WIND_LEVEL_COLORS.moderate, text: palette.neutral950 },
  fresh: { fill: WIND_LEVEL_COLORS.fresh, text: palette.neutral950 },
  strong: { fill: WIND_LEVEL_COLORS.strong, text: palette.white },
  severe: { fill: WIND_LEVEL_COLORS.severe, text: palette.white },
};

/** For a stale or absent value. */
const unknownWindColors: WindColors = { fill: palette.neutral300, text: palette.neutral950 };

/** SVG paths that point north, centred on the origin. */
export const windArrowPaths = {
  station: 'M0 -16L9 13L0 7.5L-9 13Z',
  chart: 'M0 -15L10 2L3.5 1V14H-3.5V1L-10 2Z',
} as const;

export function getWindColors(speedKmh: number | null, measure: WindMeasure): WindColors {
  return speedKmh === null ? unknownWindColors : windScale[getWindLevel(speedKmh, measure)];
}
