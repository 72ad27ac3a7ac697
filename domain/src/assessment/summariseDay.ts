import type { Assessment, AssessmentFactor } from './Assessment';
import type { HourAssessment } from './createDayAssessor';

/** Consecutive clock hours. `endHour` is exclusive. */
interface HourWindow {
  startHour: number;
  endHour: number;
}

export type DaySummary =
  | { suitability: 'suitable' | 'marginal'; window: HourWindow }
  | { suitability: 'unsuitable'; factor: AssessmentFactor }
  | { suitability: 'unknown' };

/** The earliest of the longest runs of hours with the given result. */
function findLongestWindow(hours: HourAssessment[], targetSuitability: 'suitable' | 'marginal'): HourWindow | null {
  let longestWindow: HourWindow | null = null;
  let longestHourCount = 0;
  let hourCount = 0;
  hours.forEach(({ hour, suitability }) => {
    hourCount = suitability === targetSuitability ? hourCount + 1 : 0;
    if (hourCount > longestHourCount) {
      longestHourCount = hourCount;
      longestWindow = { startHour: hour + 1 - hourCount, endHour: hour + 1 };
    }
  });
  return longestWindow;
}

/** The factor that decides most often. Darkness explains a day only when nothing else does. */
export function findMainFactor(assessments: Assessment[]): AssessmentFactor {
  const factors = assessments.flatMap(({ reasons }) => reasons[0]?.factor ?? []);
  const countByFactor = new Map<AssessmentFactor, number>();
  let mainFactor: AssessmentFactor = 'dark';
  for (const factor of factors.filter((candidate) => candidate !== 'dark')) {
    const count = (countByFactor.get(factor) ?? 0) + 1;
    if (count > (countByFactor.get(mainFactor) ?? 0)) {
      mainFactor = factor;
    }
    countByFactor.set(factor, count);
  }
  return mainFactor;
}

/** The best that a day's remaining hours offer. */
export function summariseDay(hours: HourAssessment[]): DaySummary {
  for (const suitability of ['suitable', 'marginal'] as const) {
    const window = findLongestWindow(hours, suitability);
    if (window) {
      return { suitability, window };
    }
  }
  if (hours.some(({ suitability }) => suitability === 'unknown')) {
    return { suitability: 'unknown' };
  }
  return { suitability: 'unsuitable', factor: findMainFactor(hours) };
}
