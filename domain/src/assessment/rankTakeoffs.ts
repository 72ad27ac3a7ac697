import type { IsoDate } from '../common';
import { calculateDistanceM, type Position } from '../geometry';
import type { Site } from '../sites';
import { SUITABILITY_SEVERITY, type AssessmentFactor } from './Assessment';
import type { AssessmentInputs } from './AssessmentInputs';
import { createDayAssessor, type HourAssessment } from './createDayAssessor';
import { assessDecidingFactor } from './factors';
import { findMainFactor, summariseDay, type DaySummary } from './summariseDay';

export interface RankedTakeoff {
  site: Site;
  distanceM: number;
  hours: HourAssessment[];
  summary: DaySummary;
}

interface RankingOptions {
  origin: Position;
  date: IsoDate;
  maxDistanceM: number;
}

function getWindowHourCount(summary: DaySummary): number {
  return 'window' in summary ? summary.window.endHour - summary.window.startHour : 0;
}

function compareTakeoffs(first: RankedTakeoff, second: RankedTakeoff): number {
  return (
    SUITABILITY_SEVERITY[first.summary.suitability] - SUITABILITY_SEVERITY[second.summary.suitability] ||
    getWindowHourCount(second.summary) - getWindowHourCount(first.summary) ||
    first.distanceM - second.distanceM
  );
}

/** Orders the take-offs around `origin` by their best result, then the length of its window, then distance. */
export function rankTakeoffs(
  inputs: AssessmentInputs,
  { origin, date, maxDistanceM }: RankingOptions,
): RankedTakeoff[] {
  const assessDay = createDayAssessor(inputs, date, assessDecidingFactor);
  return [...inputs.sitesById.values()]
    .filter((site) => site.type === 'takeoff')
    .map((site) => ({ site, distanceM: calculateDistanceM(origin, site) }))
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .map(({ site, distanceM }) => {
      const { hours } = assessDay(site);
      return { site, distanceM, hours, summary: summariseDay(hours) };
    })
    .sort(compareTakeoffs);
}

/** The factor that decides most hours of the take-offs that are not closed. It explains why nothing suits. */
export function findRankingMainFactor(ranking: RankedTakeoff[]): AssessmentFactor {
  const usableTakeoffs = ranking.filter(({ site }) => site.status !== 'closed');
  return usableTakeoffs.length === 0 ? 'closed' : findMainFactor(usableTakeoffs.flatMap(({ hours }) => hours));
}
