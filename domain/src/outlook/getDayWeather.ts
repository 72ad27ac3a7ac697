import { getWindLevel } from '../wind';
import type { OutlookDay } from './outlookForecast';

const MIN_RAIN_PROBABILITY_PCT = 70;
const MIN_SHOWER_PROBABILITY_PCT = 45;
const MIN_SUNNY_SUNSHINE_PCT = 65;

export type DayWeather = 'rain' | 'strongWind' | 'showers' | 'sunny' | 'cloudy' | 'unknown';

/** The day's most limiting feature. A day with a missing value is never `sunny`. */
export function getDayWeather({ precipProbPct, sunshinePct, upperWind }: OutlookDay): DayWeather {
  if (precipProbPct !== null && precipProbPct >= MIN_RAIN_PROBABILITY_PCT) {
    return 'rain';
  }
  if (upperWind !== null && getWindLevel(upperWind.windKmh, 'mean') === 'severe') {
    return 'strongWind';
  }
  if (precipProbPct !== null && precipProbPct >= MIN_SHOWER_PROBABILITY_PCT) {
    return 'showers';
  }
  if (precipProbPct === null || sunshinePct === null || upperWind === null) {
    return 'unknown';
  }
  return sunshinePct >= MIN_SUNNY_SUNSHINE_PCT ? 'sunny' : 'cloudy';
}
