import {
  convertVectorToWind,
  getZurichTimeMs,
  HOUR_MS,
  OUTLOOK_UPPER_WIND,
  SECOND_MS,
  type DailyForecast,
  type IsoDate,
  type Position,
} from '@favonio/domain';
import { range, sum } from 'd3-array';

import type { SampleColumn, SampleWeather } from '../../sampleWeather/SampleWeather';

const SUNRISE_HOUR = 7;
const SUNSET_HOUR = 20;
const HOUR_SECONDS = HOUR_MS / SECOND_MS;

/** Cloud alone gives up to 30 %, and rain approaches 95 %. */
function estimatePrecipitationProbabilityPct({ cloudCoverPct, precipitationMmPerHour }: SampleColumn): number {
  return 0.3 * cloudCoverPct.total + 65 * Math.tanh(precipitationMmPerHour);
}

export function createSampleDailyForecast(weather: SampleWeather, position: Position, date: IsoDate): DailyForecast {
  const midnightMs = getZurichTimeMs(date);
  const getColumn = (hour: number) => weather.getColumn(position, midnightMs + hour * HOUR_MS);
  const columns = range(24).map(getColumn);
  const daylightColumns = columns.slice(SUNRISE_HOUR, SUNSET_HOUR);
  return {
    date,
    precipProbPct: Math.max(...columns.map(estimatePrecipitationProbabilityPct)),
    sunshineSeconds: HOUR_SECONDS * sum(daylightColumns, (column) => 1 - column.cloudCoverPct.total / 100),
    daylightSeconds: HOUR_SECONDS * daylightColumns.length,
    upperWind: convertVectorToWind(getColumn(OUTLOOK_UPPER_WIND.hour).getAir(OUTLOOK_UPPER_WIND.altitudeM)),
  };
}
