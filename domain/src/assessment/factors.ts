import { roundToDecimals } from '../common';
import { calculateAngleDifferenceDeg } from '../geometry';
import type { AssessmentFactor, AssessmentReason, TakeoffConditions, TakeoffProfile } from './Assessment';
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

export function assessStatus({ takeoff: { status } }: TakeoffConditions): FactorResult {
  return status === 'closed' || status === 'retired' ? { factor: 'closed', suitability: 'unsuitable' } : null;
}

export function assessDaylight({ isDaylight }: TakeoffConditions): FactorResult {
  return isDaylight ? null : { factor: 'dark', suitability: 'unsuitable' };
}

export function assessRain({ weather: { precipitationMmPerHour } }: TakeoffConditions): FactorResult {
  if (precipitationMmPerHour === null) {
    return MISSING_FORECAST;
  }
  const isRaining = precipitationMmPerHour >= MIN_RAIN_MM_PER_HOUR;
  return isRaining ? { factor: 'rain', suitability: 'unsuitable', value: precipitationMmPerHour } : null;
}

export function assessFoehn({ takeoff, southMinusNorthHpa }: TakeoffConditions, limits: WindLimits): FactorResult {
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

export function assessDirection({ takeoff, weather }: TakeoffConditions, limits: WindLimits): FactorResult {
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

export function assessMeanWind({ weather: { windKmh } }: TakeoffConditions, limits: WindLimits): FactorResult {
  return windKmh === null ? MISSING_WIND : assessAboveLimit('meanWind', windKmh, limits.meanKmh);
}

export function assessGust({ weather: { gustKmh } }: TakeoffConditions, limits: WindLimits): FactorResult {
  return gustKmh === null ? MISSING_WIND : assessAboveLimit('gust', gustKmh, limits.gustKmh);
}

/** Models overstate the spread on thermal days, so in a forecast it gives at most marginal. */
export function assessGustSpread({ weather, windSource }: TakeoffConditions, limits: WindLimits): FactorResult {
  const { windKmh, gustKmh } = weather;
  if (windKmh === null || gustKmh === null) {
    return MISSING_WIND;
  }
  const reason = assessAboveLimit('gustSpread', Math.round(gustKmh) - Math.round(windKmh), limits.gustSpreadKmh);
  return reason && windSource === 'forecast' ? { ...reason, suitability: 'marginal' } : reason;
}

export function assessUpperWind({ weather: { upperWindKmh } }: TakeoffConditions, limits: WindLimits): FactorResult {
  return upperWindKmh === null ? MISSING_FORECAST : assessAboveLimit('upperWind', upperWindKmh, limits.upperWindKmh);
}

/** An upslope breeze under a wind from behind the ridge can be the return flow of a rotor. */
export function assessLee({ takeoff, weather: { ridgeWindKmh, ridgeDirDeg } }: TakeoffConditions): FactorResult {
  if (ridgeWindKmh === null || ridgeDirDeg === null) {
    return MISSING_FORECAST;
  }
  const reason = assessFromLimit('lee', Math.round(ridgeWindKmh), LEE_LIMIT_KMH);
  return reason && calculateAngleToSlopeDeg(ridgeDirDeg, takeoff) > LEE_ANGLE_DEG ? reason : null;
}

export function assessLandingWind(windKmh: number | null, limits: WindLimits): FactorResult {
  return windKmh === null ? MISSING_LANDING_WIND : assessAboveLimit('landingWind', windKmh, limits.meanKmh);
}

export function assessLandingGust(gustKmh: number | null, limits: WindLimits): FactorResult {
  return gustKmh === null ? MISSING_LANDING_WIND : assessAboveLimit('landingGust', gustKmh, limits.gustKmh);
}
