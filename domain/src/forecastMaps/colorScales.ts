import { WIND_LEVEL_MINIMUM_KMH, WIND_LEVELS, type WindLevel } from '../wind';

export interface ColorStop {
  /** The lowest rounded value that takes this colour. */
  minimum: number;
  /** #RRGGBB. */
  color: string;
  /** Of the map image, from 0 to 1. */
  opacity: number;
  /** A label on this colour must be white. */
  isDark?: boolean;
}

export interface ColorScale {
  /** Ascending. A value below the first stop is not drawn. */
  stops: readonly ColorStop[];
  /** Values are rounded before they are coloured, so that a printed number and its colour agree. */
  decimalCount: number;
  /** `bands` labels each stop, `opacity` both ends, and `gradient` the centres of equally wide sections. */
  legend: { type: 'bands' } | { type: 'opacity' } | { type: 'gradient'; tickValues: readonly number[] };
}

/** The hatching of cells without a value, which must look neither dry nor calm. */
export const MISSING_CELL_COLORS = { background: '#5B6470', stripe: '#F3F4F6', outline: '#374151' } as const;

export const WIND_LEVEL_COLORS: Record<WindLevel, string> = {
  calm: '#E4E9ED',
  light: '#62C46E',
  moderate: '#FFD93D',
  fresh: '#FF9226',
  strong: '#D92B2B',
  severe: '#261B30',
};

/** The stations' scale, continued past its last level for the wind aloft. */
export const WIND_COLOR_SCALE: ColorScale = {
  stops: [
    ...WIND_LEVELS.map((level) => ({
      minimum: WIND_LEVEL_MINIMUM_KMH.mean[level],
      color: WIND_LEVEL_COLORS[level],
      isDark: level === 'strong' || level === 'severe',
    })),
    { minimum: 50, color: '#5B21B6', isDark: true },
    { minimum: 70, color: '#C026D3', isDark: true },
    { minimum: 90, color: '#F9A8D4' },
  ].map((stop) => ({ ...stop, opacity: 0.7 })),
  decimalCount: 0,
  legend: { type: 'bands' },
};

export const PRECIPITATION_COLOR_SCALE: ColorScale = {
  stops: [
    { minimum: 0.1, color: '#A8D8FA' },
    { minimum: 0.5, color: '#5CB0F2' },
    { minimum: 1, color: '#1B74D1', isDark: true },
    { minimum: 2, color: '#2544B0', isDark: true },
    { minimum: 5, color: '#7A2FB8', isDark: true },
    { minimum: 10, color: '#C2188C', isDark: true },
  ].map((stop) => ({ ...stop, opacity: 0.9 })),
  decimalCount: 1,
  legend: { type: 'bands' },
};

const CLOUD_COVER_STOPS_PCT = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100];

export function createCloudColorScale(color: string, overcastOpacity: number): ColorScale {
  return {
    stops: CLOUD_COVER_STOPS_PCT.map((minimum) => ({ minimum, color, opacity: (overcastOpacity * minimum) / 100 })),
    decimalCount: 0,
    legend: { type: 'opacity' },
  };
}

// prettier-ignore
const COLD_TO_WARM_COLORS = [
  '#9B6FC4', '#8672CC', '#6F7BD4', '#5A8BDD', '#4F9FE4', '#55B3E8', '#68C5E8', '#7DD3E0',
  '#7FD6C4', '#84D6A4', '#97D987', '#B3DF76', '#D2E56E', '#EDE86B', '#FADD5E', '#FCC84F',
  '#FBB045', '#F8973F', '#F27C3C', '#E9613C', '#DC4843', '#CB3A57', '#C03F77', '#C558A0',
];
const TEMPERATURE_TICK_STOP_INDEXES = [2, 6, 10, 14, 18, 22];

/** The first and the last colour are open-ended. */
export function createTemperatureColorScale(lowestC: number, stepC: number): ColorScale {
  const getStopValueC = (stopIndex: number) => lowestC + stopIndex * stepC;
  return {
    stops: COLD_TO_WARM_COLORS.map((color, stopIndex) => ({
      minimum: stopIndex === 0 ? -Infinity : getStopValueC(stopIndex),
      color,
      opacity: 0.88,
    })),
    decimalCount: 0,
    legend: { type: 'gradient', tickValues: TEMPERATURE_TICK_STOP_INDEXES.map(getStopValueC) },
  };
}

/** The stop as #RRGGBBAA. */
export function getTranslucentColor({ color, opacity }: Pick<ColorStop, 'color' | 'opacity'>): string {
  const alphaByte = Math.round(opacity * 255);
  return color + alphaByte.toString(16).padStart(2, '0');
}
