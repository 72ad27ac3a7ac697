import type { IsoDate } from '../common';
import type { Site } from '../sites';
import { addDays, getZurichDate, getZurichTimeMs, HOUR_MS } from '../time';
import type { Assessment } from './Assessment';
import { createConditionsReader, findForecastStep, type AssessmentInputs } from './AssessmentInputs';
import { assessTakeoff } from './assessTakeoff';
import { createDaylightLookup } from './createDaylightLookup';

/** The Zurich clock hours that are assessed. Each stands for the hour that it starts. */
export const FLYING_HOURS = [8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19];
const NOON_HOUR = 12;

export interface HourAssessment extends Assessment {
  hour: number;
}

export interface DayAssessment {
  date: IsoDate;
  /** The flying hours that have not ended yet. */
  hours: HourAssessment[];
}

function listRemainingHours(inputs: AssessmentInputs, noonMs: number) {
  return FLYING_HOURS.map((hour) => ({ hour, timeMs: noonMs + (hour - NOON_HOUR) * HOUR_MS }))
    .filter(({ timeMs }) => timeMs >= inputs.currentHourMs)
    .map(({ hour, timeMs }) => ({ hour, timeMs, step: findForecastStep(inputs, timeMs) }));
}

/** Whether a day has flying hours left, and whether the forecast covers any of them. */
export function getDayCoverage(inputs: AssessmentInputs, date: IsoDate): 'ended' | 'unknown' | 'forecast' {
  const remainingHours = listRemainingHours(inputs, getZurichTimeMs(date, NOON_HOUR));
  if (remainingHours.length === 0) {
    return 'ended';
  }
  return remainingHours.some(({ step }) => step.hourIndex >= 0) ? 'forecast' : 'unknown';
}

/** Returns a function that assesses a take-off on `date`. The work that all take-offs share is done once. */
export function createDayAssessor(
  inputs: AssessmentInputs,
  date: IsoDate,
  assessHour = assessTakeoff,
): (site: Site) => DayAssessment {
  const noonMs = getZurichTimeMs(date, NOON_HOUR);
  const findDaylight = createDaylightLookup(noonMs);
  const remainingHours = listRemainingHours(inputs, noonMs);

  return (site) => {
    const readConditions = createConditionsReader(site, inputs);
    const { sunriseMs, sunsetMs } = findDaylight(site);
    const hours = remainingHours.map(({ hour, timeMs, step }) => {
      const isDaylight = timeMs >= sunriseMs && timeMs + HOUR_MS <= sunsetMs;
      const { suitability, reasons } = assessHour(readConditions(step, isDaylight), inputs.limits);
      return { hour, suitability, reasons };
    });
    return { date, hours };
  };
}

/** Today and the two days after it, which is as far as the site forecasts reach. */
export function listAssessedDates(today: IsoDate): IsoDate[] {
  return [0, 1, 2].map((dayOffset) => addDays(today, dayOffset));
}

/** Leaves out today once its flying hours have ended. */
export function assessComingDays(site: Site, inputs: AssessmentInputs): DayAssessment[] {
  return listAssessedDates(getZurichDate(inputs.currentHourMs))
    .map((date) => createDayAssessor(inputs, date)(site))
    .filter(({ hours }) => hours.length > 0);
}
