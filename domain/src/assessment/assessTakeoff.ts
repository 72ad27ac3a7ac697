import { SUITABILITY_SEVERITY, type Assessment, type AssessmentReason, type TakeoffConditions } from './Assessment';
import { FACTORS } from './factors';
import type { WindLimits } from './windLimits';

function compareBySeverity(first: AssessmentReason, second: AssessmentReason): number {
  return SUITABILITY_SEVERITY[second.suitability] - SUITABILITY_SEVERITY[first.suitability];
}

/** Compares one hour with the pilot's limits. The worst factor decides; factors are never averaged. */
export function assessTakeoff(conditions: TakeoffConditions, limits: WindLimits): Assessment {
  const reasons = FACTORS.map((assessFactor) => assessFactor(conditions, limits))
    .filter((result) => result !== null)
    .sort(compareBySeverity);
  return { suitability: reasons[0]?.suitability ?? 'suitable', reasons };
}
