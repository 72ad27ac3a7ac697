import { isRunOverdue, type ForecastRun } from '../meteorology';
import {
  FOEHN_TENDENCY_HPA,
  getFoehnDirection,
  getHigherPressureSide,
  getThresholdLevel,
  type FoehnDirection,
  type PressureThresholds,
} from '../stations';
import { HOUR_MS } from '../time';
import {
  FOEHN_HORIZON_HOURS,
  FOEHN_PRESSURE_LEVELS,
  type FoehnEpisode,
  type FoehnHour,
  type FoehnIndicator,
  type FoehnPairForecast,
} from './foehnForecast';

const DIRECTIONS: FoehnDirection[] = ['south', 'north'];

type Peak = FoehnEpisode['peak'];

function getHourStartMs(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

function hasDirection(southMinusNorthHpa: number, direction: FoehnDirection): boolean {
  const higherPressureSide = getHigherPressureSide(-southMinusNorthHpa);
  return higherPressureSide !== null && getFoehnDirection(higherPressureSide) === direction;
}

/** The values of one direction at all pressure levels, in time order. */
function listValues(hours: FoehnHour[], direction: FoehnDirection): Peak[] {
  return hours.flatMap((hour) =>
    FOEHN_PRESSURE_LEVELS.flatMap((pressureLevel) => {
      const differenceHpa = hour[pressureLevel];
      const isMatch = differenceHpa !== null && hasDirection(differenceHpa, direction);
      return isMatch ? [{ time: hour.time, pressureLevel, differenceHpa }] : [];
    }),
  );
}

function getMagnitudeHpa({ differenceHpa }: Peak): number {
  return Math.abs(differenceHpa);
}

function hasAllLevels(hour: FoehnHour): boolean {
  return FOEHN_PRESSURE_LEVELS.every((pressureLevel) => hour[pressureLevel] !== null);
}

function findEpisode(
  hours: FoehnHour[],
  direction: FoehnDirection,
  thresholdsHpa: PressureThresholds,
): FoehnEpisode | null {
  const values = listValues(hours, direction);
  const [peak] = [...values].sort((first, second) => getMagnitudeHpa(second) - getMagnitudeHpa(first));
  if (!peak) {
    return null;
  }
  const peakLevel = getThresholdLevel(peak.differenceHpa, thresholdsHpa);
  const minimumHpa = peakLevel === 'none' ? FOEHN_TENDENCY_HPA : thresholdsHpa.possible;
  const times = new Set(values.filter((value) => getMagnitudeHpa(value) >= minimumHpa).map((value) => value.time));
  if (times.size === 0) {
    return null;
  }
  const onsetTime = Math.min(...times);
  const endTime = Math.max(...times) + HOUR_MS;
  return {
    direction,
    strength: peakLevel === 'none' ? 'tendency' : peakLevel,
    onsetTime,
    likelyTime: values.find((value) => getMagnitudeHpa(value) >= thresholdsHpa.likely)?.time ?? null,
    peak,
    endTime: hours.some((hour) => hour.time === endTime && hasAllLevels(hour)) ? endTime : null,
    isIntermittent: times.size < (endTime - onsetTime) / HOUR_MS,
  };
}

/** The current hour and the FOEHN_HORIZON_HOURS that follow it. */
export function selectUpcomingFoehnHours(hours: FoehnHour[], nowMs: number): FoehnHour[] {
  const startTime = getHourStartMs(nowMs);
  return hours.filter(({ time }) => time >= startTime && time <= startTime + FOEHN_HORIZON_HOURS * HOUR_MS);
}

/** The highest level of the upcoming hours at any pressure level. With a gap in the data it is never `none`. */
export function calculateFoehnIndicator(
  hours: FoehnHour[],
  thresholdsHpa: PressureThresholds,
  nowMs: number,
): FoehnIndicator {
  const startTime = getHourStartMs(nowMs);
  const upcomingHours = selectUpcomingFoehnHours(hours, nowMs);
  const isComplete = upcomingHours.filter(hasAllLevels).length > FOEHN_HORIZON_HOURS;
  const episodes = DIRECTIONS.flatMap((direction) => findEpisode(upcomingHours, direction, thresholdsHpa) ?? []);
  episodes.sort((first, second) => getMagnitudeHpa(second.peak) - getMagnitudeHpa(first.peak));

  const strength = episodes[0]?.strength;
  if (strength === 'possible' || strength === 'likely') {
    return { startTime, level: strength, isComplete, episodes };
  }
  if (!isComplete) {
    return { startTime, level: 'unknown', isComplete, episodes: [] };
  }
  return { startTime, level: 'none', isComplete, episodes };
}

/** The indicator as of `nowMs`. Hours that have passed since the fetch do not count, and an overdue run is never `none`. */
export function getCurrentFoehnIndicator(run: ForecastRun, forecast: FoehnPairForecast, nowMs: number): FoehnIndicator {
  const indicator =
    forecast.indicator.startTime === getHourStartMs(nowMs)
      ? forecast.indicator
      : calculateFoehnIndicator(forecast.hours, forecast.pair.thresholdsHpa, nowMs);
  if (indicator.level === 'none' && isRunOverdue(run, nowMs)) {
    return { ...indicator, level: 'unknown', episodes: [] };
  }
  return indicator;
}
