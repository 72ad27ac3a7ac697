import { getMainPairSurfaceDifferences, type FoehnForecast } from '../foehn';
import { getOrientationDeg } from '../geometry';
import { isRunOverdue } from '../meteorology';
import type { Site } from '../sites';
import { HOUR_MS } from '../time';
import type { TakeoffConditions, TakeoffProfile } from './Assessment';
import { findFoehnRegion, isNearMainRidge } from './foehnRegion';
import { decodeForecastHour, decodeForecastSpeeds, type SiteForecasts } from './siteForecasts';
import type { WindLimits } from './windLimits';

/** An older run gives unknown. A briefing saved in the evening still covers the next day. */
const MAX_ASSESSED_RUN_AGE_MS = 32 * HOUR_MS;

export interface AssessmentSources {
  sites: Site[];
  forecasts: SiteForecasts | null;
  foehn: FoehnForecast | null;
}

/** Everything from which the phone assesses take-offs. */
export interface AssessmentInputs {
  /** The sites that are not retired, for looking up linked landings. */
  sitesById: ReadonlyMap<string, Site>;
  forecasts: SiteForecasts | null;
  /** The times of `forecasts`, or none if its run is too old. */
  forecastTimes: number[];
  /** The main pair's forecast, south minus north, by the start of the hour. */
  foehnHpaByTime: ReadonlyMap<number, number>;
  limits: WindLimits;
  currentHourMs: number;
}

/** What all take-offs share in one hour. */
export interface ForecastStep {
  /** -1 when the forecast does not cover the hour, or is too old. */
  hourIndex: number;
  southMinusNorthHpa: number | null;
}

export function getUsableForecastTimes(forecasts: SiteForecasts | null, nowMs: number): number[] {
  return forecasts && !isRunOverdue(forecasts, nowMs, MAX_ASSESSED_RUN_AGE_MS) ? forecasts.times : [];
}

export function createAssessmentInputs(
  { sites, forecasts, foehn }: AssessmentSources,
  limits: WindLimits,
  currentHourMs: number,
): AssessmentInputs {
  const isFoehnUsable = foehn !== null && !isRunOverdue(foehn, currentHourMs, MAX_ASSESSED_RUN_AGE_MS);
  return {
    sitesById: new Map(sites.filter((site) => site.status !== 'retired').map((site) => [site.id, site])),
    forecasts,
    forecastTimes: getUsableForecastTimes(forecasts, currentHourMs),
    foehnHpaByTime: isFoehnUsable ? getMainPairSurfaceDifferences(foehn) : new Map(),
    limits,
    currentHourMs,
  };
}

export function findForecastStep({ forecastTimes, foehnHpaByTime }: AssessmentInputs, timeMs: number): ForecastStep {
  return {
    hourIndex: forecastTimes.indexOf(timeMs),
    southMinusNorthHpa: foehnHpaByTime.get(timeMs) ?? null,
  };
}

const profileBySite = new WeakMap<Site, TakeoffProfile>();

function getTakeoffProfile(site: Site): TakeoffProfile {
  const profile = profileBySite.get(site) ?? {
    status: site.status,
    orientationsDeg: site.orientations.map(getOrientationDeg),
    foehnRegion: findFoehnRegion(site),
    isNearMainRidge: isNearMainRidge(site),
  };
  profileBySite.set(site, profile);
  return profile;
}

/** Returns a function that reads the forecast conditions at `site`. */
export function createConditionsReader(site: Site, { forecasts, sitesById }: AssessmentInputs) {
  const getSeries = (siteId: string) => forecasts?.seriesById[siteId] ?? '';
  const takeoffSeries = getSeries(site.id);
  const landingSeries = site.landingSiteIds.filter((siteId) => sitesById.has(siteId)).map(getSeries);
  const takeoff = getTakeoffProfile(site);

  return ({ hourIndex, southMinusNorthHpa }: ForecastStep, isDaylight: boolean): TakeoffConditions => ({
    takeoff,
    windSource: 'forecast',
    weather: decodeForecastHour(takeoffSeries, hourIndex),
    landingWinds: landingSeries.map((series) => decodeForecastSpeeds(series, hourIndex)),
    isDaylight,
    southMinusNorthHpa,
  });
}
