import { SUITABILITY_SEVERITY, type Assessment, type AssessmentReason, type TakeoffConditions } from './Assessment';
import {
  assessDaylight,
  assessDirection,
  assessFoehn,
  assessGust,
  assessGustSpread,
  assessLandingGust,
  assessLandingWind,
  assessLee,
  assessMeanWind,
  assessRain,
  assessStatus,
  assessUpperWind,
} from './factors';
import type { WindLimits } from './windLimits';

function compareBySeverity(first: AssessmentReason, second: AssessmentReason): number {
  return SUITABILITY_SEVERITY[second.suitability] - SUITABILITY_SEVERITY[first.suitability];
}

/** Compares one hour with the pilot's limits. The worst factor decides; factors are never averaged. */
export function assessTakeoff(conditions: TakeoffConditions, limits: WindLimits): Assessment {
  // Among equally severe factors the first is named, so causes come before their effects.
  const results = [
    assessStatus(conditions),
    assessDaylight(conditions),
    assessFoehn(conditions, limits),
    assessRain(conditions),
    assessLee(conditions),
    assessMeanWind(conditions, limits),
    assessGust(conditions, limits),
    assessDirection(conditions, limits),
    assessUpperWind(conditions, limits),
    assessGustSpread(conditions, limits),
  ];
  for (const { windKmh, gustKmh } of conditions.landingWinds) {
    results.push(assessLandingWind(windKmh, limits), assessLandingGust(gustKmh, limits));
  }
  const reasons = results.filter((result) => result !== null).sort(compareBySeverity);
  return { suitability: reasons[0]?.suitability ?? 'suitable', reasons };
}
