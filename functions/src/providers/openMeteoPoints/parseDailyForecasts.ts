import { getZurichTimeMs, OUTLOOK_UPPER_WIND, type DailyForecast, type IsoDate, type Wind } from '@favonio/domain';
import { DateTime } from 'luxon';

import { ProviderError } from '../ProviderError';
import { parseLocation, type ForecastRow } from './parseLocations';

/** In order of preference. The first computes its own sunshine, but ends after 5 days and has no pressure levels. */
export const DAILY_MODELS = ['meteoswiss_icon_seamless', 'best_match'];

export const DAILY_VARIABLES = ['precipitation_probability_max', 'sunshine_duration', 'daylight_duration'];

export const UPPER_WIND_VARIABLES = {
  speed: `wind_speed_${OUTLOOK_UPPER_WIND.levelHpa}hPa`,
  direction: `wind_direction_${OUTLOOK_UPPER_WIND.levelHpa}hPa`,
};

/** A key ends in its model's name, unless the response holds only one model. */
function readPreferredValue(row: ForecastRow, variable: string): number | null {
  const keys = [...DAILY_MODELS.map((model) => `${variable}_${model}`), variable];
  return keys.map((key) => row.getValue(key)).find((value) => value !== null) ?? null;
}

function readUpperWind(hourly: ForecastRow[], date: IsoDate): Wind | null {
  const timeMs = getZurichTimeMs(date, OUTLOOK_UPPER_WIND.hour);
  const row = hourly.find(({ time }) => time === timeMs);
  if (!row) {
    return null;
  }
  const windKmh = readPreferredValue(row, UPPER_WIND_VARIABLES.speed);
  const dirDeg = readPreferredValue(row, UPPER_WIND_VARIABLES.direction);
  return windKmh === null || dirDeg === null ? null : { windKmh, dirDeg };
}

export function parseDailyForecasts(body: unknown): DailyForecast[] {
  const { daily, hourly, utcOffsetMs } = parseLocation(body);
  const days = daily.map((row) => {
    // After the October clock change a day starts at 23:00 in Zurich, so its date follows from the response's offset.
    const date = DateTime.fromMillis(row.time + utcOffsetMs, { zone: 'utc' }).toFormat('yyyy-MM-dd');
    return {
      date,
      precipProbPct: readPreferredValue(row, 'precipitation_probability_max'),
      sunshineSeconds: readPreferredValue(row, 'sunshine_duration'),
      daylightSeconds: readPreferredValue(row, 'daylight_duration'),
      upperWind: readUpperWind(hourly, date),
    };
  });
  if (days.every((day) => day.precipProbPct === null && day.sunshineSeconds === null)) {
    throw new ProviderError('Open-Meteo returned no values for precipitation_probability_max or sunshine_duration');
  }
  return days;
}
