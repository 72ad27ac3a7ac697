import { roundToDecimals } from '../common';
import { calculateAngleDifferenceDeg } from '../geometry';
import {
  SUITABILITY_SEVERITY,
  type Assessment,
  type AssessmentFactor,
  type AssessmentReason,
  type LandingWind,
  type TakeoffConditions,
  type TakeoffProfile,
} from './Assessment';
import type { Limit, WindLimits } from './windLimits';

/** Null when the factor suits. */
type FactorResult = AssessmentReason | null;

const MIN_RAIN_MM_PER_HOUR = 0.1;
const CALM_WIND_KMH = 5;
const CALM_GUST_KMH = 10;
const TAILWIND_ANGLE_DEG = 90;
const LEE_ANGLE_DEG = 120;
const LEE_LIMIT_KMH: Limit = { marginal: 15, unsuitable: 25 };
const SOUTH_FOEHN_LIMIT_OUTSIDE_ALPS_HPA: Limit = { marginal: 4, unsuitable: 8 };

const MISSING_WIND: AssessmentReason = { factor: 'missingWind', suitability: 'unknown' };
const MISSING_FORECAST: AssessmentReason = { factor: 'missingForecast', suitability: 'unknown' };
const MISSING_FOEHN: AssessmentReason = { factor: 'missingFoehn', suitability: 'unknown' };
const MISSING_LANDING_WIND: AssessmentReason = { factor: 'missingLandingWind', suitability: 'unknown' };

/** Of two equally severe results, the first. */
function selectWorseResult(first: FactorResult, second: FactorResult): FactorResult {
  if (first === null || second === null) {
    return first ?? second;
  }
  return SUITABILITY_SEVERITY[second.suitability] > SUITABILITY_SEVERITY[first.suitability] ? second : first;
}

/** Compares the rounded value, so that the result agrees with the number on screen. */
function assessAboveLimit(factor: AssessmentFactor, exactValue: number, limit: Limit): FactorResult {
  const value = Math.round(exactValue);
  if (value <= limit.marginal) {
    return null;
  }
  return { factor, suitability: value > limit.unsuitable ? 'unsuitable' : 'marginal', value };
}

function assessFromLimit(factor: AssessmentFactor, value: number, limit: Limit): FactorResult {
  if (value < limit.marginal) {
    return null;
  }
  return { factor, suitability: value >= limit.unsuitable ? 'unsuitable' : 'marginal', value };
}

function calculateAngleToSlopeDeg(dirDeg: number, { orientationsDeg }: TakeoffProfile): number {
  return orientationsDeg.reduce((smallestDeg, orientationDeg) => {
    const angleDeg = calculateAngleDifferenceDeg(dirDeg, orientationDeg);
    return angleDeg < smallestDeg ? angleDeg : smallestDeg;
  }, 180);
}

function assessStatus({ takeoff: { status } }: TakeoffConditions): FactorResult {
  return status === 'closed' || status === 'retired' ? { factor: 'closed', suitability: 'unsuitable' } : null;
}

function assessDaylight({ isDaylight }: TakeoffConditions): FactorResult {
  return isDaylight ? null : { factor: 'dark', suitability: 'unsuitable' };
}

function assessRain({ weather: { precipitationMmPerHour } }: TakeoffConditions): FactorResult {
  if (precipitationMmPerHour === null) {
    return MISSING_FORECAST;
  }
  const isRaining = precipitationMmPerHour >= MIN_RAIN_MM_PER_HOUR;
  return isRaining ? { factor: 'rain', suitability: 'unsuitable', value: precipitationMmPerHour } : null;
}

function assessFoehn({ takeoff, southMinusNorthHpa }: TakeoffConditions, limits: WindLimits): FactorResult {
  if (southMinusNorthHpa === null) {
    return MISSING_FOEHN;
  }
  const isSouthFoehn = southMinusNorthHpa > 0;
  const factor = isSouthFoehn ? 'southFoehn' : 'northFoehn';
  const differenceHpa = roundToDecimals(Math.abs(southMinusNorthHpa), 1);
  const leeRegion = isSouthFoehn ? 'northAlps' : 'southAlps';

  if (takeoff.foehnRegion === leeRegion || takeoff.isNearMainRidge) {
    return assessFromLimit(factor, differenceHpa, limits.foehnHpa);
  }
  if (isSouthFoehn && takeoff.foehnRegion === 'outsideAlps') {
    return assessFromLimit(factor, differenceHpa, SOUTH_FOEHN_LIMIT_OUTSIDE_ALPS_HPA);
  }
  return null;
}

function assessDirection({ takeoff, weather }: TakeoffConditions, limits: WindLimits): FactorResult {
  const { windKmh, gustKmh, dirDeg } = weather;
  // A missing speed may be calm. The speed factors report it as unknown.
  const mayBeCalm = (windKmh ?? 0) < CALM_WIND_KMH && (gustKmh ?? 0) < CALM_GUST_KMH;
  if (mayBeCalm) {
    return null;
  }
  if (dirDeg === null) {
    return MISSING_WIND;
  }
  const angleDeg = calculateAngleToSlopeDeg(dirDeg, takeoff);
  return assessAboveLimit(angleDeg > TAILWIND_ANGLE_DEG ? 'tailwind' : 'crosswind', angleDeg, limits.angleDeg);
}

function assessMeanWind({ weather: { windKmh } }: TakeoffConditions, limits: WindLimits): FactorResult {
  return windKmh === null ? MISSING_WIND : assessAboveLimit('meanWind', windKmh, limits.meanKmh);
}

function assessGust({ weather: { gustKmh } }: TakeoffConditions, limits: WindLimits): FactorResult {
  return gustKmh === null ? MISSING_WIND : assessAboveLimit('gust', gustKmh, limits.gustKmh);
}

/** Models overstate the spread on thermal days, so in a forecast it gives at most marginal. */
function assessGustSpread({ weather, windSource }: TakeoffConditions, limits: WindLimits): FactorResult {
  const { windKmh, gustKmh } = weather;
  if (windKmh === null || gustKmh === null) {
    return MISSING_WIND;
  }
  const reason = assessAboveLimit('gustSpread', Math.round(gustKmh) - Math.round(windKmh), limits.gustSpreadKmh);
  return reason && windSource === 'forecast' ? { ...reason, suitability: 'marginal' } : reason;
}

function assessUpperWind({ weather: { upperWindKmh } }: TakeoffConditions, limits: WindLimits): FactorResult {
  return upperWindKmh === null ? MISSING_FORECAST : assessAboveLimit('upperWind', upperWindKmh, limits.upperWindKmh);
}

/** An upslope breeze under a wind from behind the ridge can be the return flow of a rotor. */
function assessLee({ takeoff, weather: { ridgeWindKmh, ridgeDirDeg } }: TakeoffConditions): FactorResult {
  if (ridgeWindKmh === null || ridgeDirDeg === null) {
    return MISSING_FORECAST;
  }
  const reason = assessFromLimit('lee', Math.round(ridgeWindKmh), LEE_LIMIT_KMH);
  return reason && calculateAngleToSlopeDeg(ridgeDirDeg, takeoff) > LEE_ANGLE_DEG ? reason : null;
}

function assessLanding({ windKmh, gustKmh }: LandingWind, limits: WindLimits): FactorResult {
  return selectWorseResult(
    windKmh === null ? MISSING_LANDING_WIND : assessAboveLimit('landingWind', windKmh, limits.meanKmh),
    gustKmh === null ? MISSING_LANDING_WIND : assessAboveLimit('landingGust', gustKmh, limits.gustKmh),
  );
}

function assessLandings({ landingWinds }: TakeoffConditions, limits: WindLimits): FactorResult {
  return landingWinds.reduce<FactorResult>(
    (worstResult, wind) => selectWorseResult(worstResult, assessLanding(wind, limits)),
    null,
  );
}

/** Among equally severe factors the first is named, so causes come before their effects. */
export const FACTORS = [
  assessStatus,
  assessDaylight,
  assessFoehn,
  assessRain,
  assessLee,
  assessMeanWind,
  assessGust,
  assessDirection,
  assessUpperWind,
  assessGustSpread,
  assessLandings,
];

/** The result of assessTakeoff with only the deciding reason. It stops at the first factor that says no. */
export function assessDecidingFactor(conditions: TakeoffConditions, limits: WindLimits): Assessment {
  let decidingReason: AssessmentReason | null = null;
  // A ranking runs this loop thousands of times, and iterators are slow without a JIT.
  for (let index = 0; index < FACTORS.length; index += 1) {
    const reason = FACTORS[index]?.(conditions, limits);
    if (reason?.suitability === 'unsuitable') {
      return { suitability: 'unsuitable', reasons: [reason] };
    }
    if (reason) {
      decidingReason = selectWorseResult(decidingReason, reason);
    }
  }
  return { suitability: decidingReason?.suitability ?? 'suitable', reasons: decidingReason ? [decidingReason] : [] };
}
