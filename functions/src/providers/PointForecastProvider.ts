import type { DailyForecast, ForecastRun, Position, PressureHour, Sounding } from '@favonio/domain';

interface PressureForecast {
  run: ForecastRun;
  /** One series for each requested position, in the same order. */
  series: PressureHour[][];
}

export interface ModelProfile {
  groundAltitudeM: number;
  soundings: Sounding[];
}

/** Every method rejects with a ProviderError if the response is unusable or holds no values. */
export interface PointForecastProvider {
  /** The calls a day that profiles and daily forecasts may use. The rest of the quota is left for Föhn. */
  dailyCallBudget: number;
  /** Hourly, over FOEHN_SERIES_HOURS. */
  fetchPressureForecast(positions: Position[]): Promise<PressureForecast>;
  /** Hourly, for PROFILE_DAY_COUNT days. */
  fetchProfile(position: Position): Promise<ModelProfile & { run: ForecastRun }>;
  /** For OUTLOOK_DAY_COUNT days. */
  fetchDailyForecast(position: Position): Promise<{ run: ForecastRun; days: DailyForecast[] }>;
}
