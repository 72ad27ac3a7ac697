import type { Site } from '../sites';
import type { Reading } from '../stations';
import { getZurichDate, getZurichTimeMs, HOUR_MS } from '../time';
import type { Assessment } from './Assessment';
import {
  createConditionsReader,
  findForecastStep,
  getUsableForecastTimes,
  type AssessmentInputs,
} from './AssessmentInputs';
import { assessTakeoff } from './assessTakeoff';
import { createDaylightLookup } from './createDaylightLookup';
import { decodeForecastSpeeds, type SiteForecasts } from './siteForecasts';

const MIN_NOTABLE_DEVIATION_KMH = 10;

/** Stale measurements are null. */
interface CurrentMeasurements {
  reading: Pick<Reading, 'windKmh' | 'gustKmh' | 'dirDeg'> | null;
  southMinusNorthHpa: number | null;
  nowMs: number;
}

/** Assesses the measured wind. What no station measures comes from the forecast for the current hour. */
export function assessCurrentWind(site: Site, inputs: AssessmentInputs, measurements: CurrentMeasurements): Assessment {
  const { reading, southMinusNorthHpa, nowMs } = measurements;
  const { sunriseMs, sunsetMs } = createDaylightLookup(getZurichTimeMs(getZurichDate(nowMs), 12))(site);
  const readConditions = createConditionsReader(site, inputs);
  const forecast = readConditions(
    findForecastStep(inputs, inputs.currentHourMs),
    nowMs >= sunriseMs && nowMs <= sunsetMs,
  );
  const { windKmh = null, gustKmh = null, dirDeg = null } = reading ?? {};
  return assessTakeoff(
    {
      ...forecast,
      windSource: 'measurement',
      weather: { ...forecast.weather, windKmh, gustKmh, dirDeg },
      southMinusNorthHpa: southMinusNorthHpa ?? forecast.southMinusNorthHpa,
    },
    inputs.limits,
  );
}

/** Measured minus forecast mean wind at a station, or null unless they differ clearly. */
export function findForecastDeviationKmh(reading: Reading, stationForecasts: SiteForecasts): number | null {
  const nearestHourMs = Math.round(reading.time / HOUR_MS) * HOUR_MS;
  const hourIndex = getUsableForecastTimes(stationForecasts, reading.time).indexOf(nearestHourMs);
  const forecastKmh = decodeForecastSpeeds(stationForecasts.seriesById[reading.stationId] ?? '', hourIndex).windKmh;
  if (forecastKmh === null || reading.windKmh === null) {
    return null;
  }
  const deviationKmh = Math.round(reading.windKmh) - forecastKmh;
  return Math.abs(deviationKmh) >= MIN_NOTABLE_DEVIATION_KMH ? deviationKmh : null;
}
