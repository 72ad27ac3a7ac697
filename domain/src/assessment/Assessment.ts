import type { SiteStatus } from '../sites';
import type { FoehnRegion } from './foehnRegion';
import type { SiteForecastHour } from './siteForecasts';

export const SUITABILITIES = ['suitable', 'marginal', 'unsuitable', 'unknown'] as const;
export type Suitability = (typeof SUITABILITIES)[number];

/** A missing input outweighs a marginal factor, but not one that already says no. */
export const SUITABILITY_SEVERITY: Record<Suitability, number> = {
  suitable: 0,
  marginal: 1,
  unknown: 2,
  unsuitable: 3,
};

export type AssessmentFactor =
  | 'closed'
  | 'dark'
  | 'southFoehn'
  | 'northFoehn'
  | 'rain'
  | 'lee'
  | 'tailwind'
  | 'crosswind'
  | 'meanWind'
  | 'gust'
  | 'gustSpread'
  | 'upperWind'
  | 'landingWind'
  | 'landingGust'
  | 'missingWind'
  | 'missingForecast'
  | 'missingFoehn'
  | 'missingLandingWind';

export interface AssessmentReason {
  factor: AssessmentFactor;
  suitability: Exclude<Suitability, 'suitable'>;
  /** The value that exceeds the limit, in the factor's unit. */
  value?: number;
}

export interface Assessment {
  suitability: Suitability;
  /** Every factor that does not suit, the deciding one first. */
  reasons: AssessmentReason[];
}

/** The properties of a take-off that do not change from hour to hour. */
export interface TakeoffProfile {
  status: SiteStatus;
  orientationsDeg: number[];
  foehnRegion: FoehnRegion;
  isNearMainRidge: boolean;
}

export type LandingWind = Pick<SiteForecastHour, 'windKmh' | 'gustKmh'>;

/** One hour at a take-off. A missing or stale input is null. */
export interface TakeoffConditions {
  takeoff: TakeoffProfile;
  /** Where the mean, gust and direction in `weather` come from. */
  windSource: 'measurement' | 'forecast';
  weather: SiteForecastHour;
  landingWinds: LandingWind[];
  isDaylight: boolean;
  /** Of the main pair. Positive means south Föhn. */
  southMinusNorthHpa: number | null;
}
