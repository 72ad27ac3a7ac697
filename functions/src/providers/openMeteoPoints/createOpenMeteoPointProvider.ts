import {
  FOEHN_SERIES_HOURS,
  OUTLOOK_DAY_COUNT,
  PROFILE_DAY_COUNT,
  TIME_ZONE,
  type Credit,
  type Position,
} from '@favonio/domain';

import type { PointForecastProvider } from '../PointForecastProvider';
import type { ProviderContext } from '../ProviderContext';
import { createOpenMeteoClient } from './createOpenMeteoClient';
import { DAILY_MODELS, DAILY_VARIABLES, parseDailyForecasts, UPPER_WIND_VARIABLES } from './parseDailyForecasts';
import { parsePressureSeries, PRESSURE_VARIABLES } from './parsePressureSeries';
import { parseProfile, PROFILE_VARIABLES } from './parseProfile';

const CREDIT_URL = 'https://open-meteo.com/';

/** The free tier allows 10,000 calls a day. */
const DEFAULT_DAILY_CALL_BUDGET = 8000;

interface ModelSource {
  name: string;
  modelIds: string[];
  /** The directory whose metadata gives the run time. */
  directory: string;
  credit: Credit;
}

/** DWD discontinued the regular grid behind the id `icon_eu` in November 2026. */
const ICON_EU: ModelSource = {
  name: 'ICON-EU',
  modelIds: ['dwd_icon_eu_native'],
  directory: 'dwd_icon_eu_native',
  credit: { text: 'Open-Meteo.com, DWD', url: CREDIT_URL },
};

const ICON_CH_WITH_FALLBACK: ModelSource = {
  name: 'ICON-CH + Best Match',
  modelIds: DAILY_MODELS,
  directory: 'meteoswiss_icon_ch2',
  credit: { text: 'Open-Meteo.com, MeteoSwiss', url: CREDIT_URL },
};

function parseDailyCallBudget(setting: string | undefined): number {
  const dailyCallBudget = setting ? Number(setting) : DEFAULT_DAILY_CALL_BUDGET;
  if (!Number.isInteger(dailyCallBudget) || dailyCallBudget < 0) {
    throw new RangeError(`OPEN_METEO_DAILY_CALL_BUDGET must be a non-negative integer, received "${setting}"`);
  }
  return dailyCallBudget;
}

export function createOpenMeteoPointProvider(context: ProviderContext): PointForecastProvider {
  const client = createOpenMeteoClient(context);

  /** Reads the run time first, so that a run published in between makes the data look older, never newer. */
  async function fetchWithRun(source: ModelSource, positions: Position[], parameters: Record<string, string>) {
    const runTime = await client.fetchRunTime(source.directory);
    const body = await client.fetchForecast(positions, { models: source.modelIds.join(), ...parameters });
    return { run: { model: source.name, runTime, credit: source.credit }, body };
  }

  return {
    dailyCallBudget: parseDailyCallBudget(context.environment.OPEN_METEO_DAILY_CALL_BUDGET),

    async fetchPressureForecast(positions) {
      const { run, body } = await fetchWithRun(ICON_EU, positions, {
        past_hours: String(FOEHN_SERIES_HOURS.past),
        // The count includes the current hour.
        forecast_hours: String(FOEHN_SERIES_HOURS.future + 1),
        hourly: PRESSURE_VARIABLES.join(),
      });
      return { run, series: parsePressureSeries(body, positions.length) };
    },

    async fetchProfile(position) {
      const { run, body } = await fetchWithRun(ICON_EU, [position], {
        // Turns off the height correction, so that the ground values belong to the same column as the levels.
        elevation: 'nan',
        cell_selection: 'nearest',
        timezone: TIME_ZONE,
        forecast_days: String(PROFILE_DAY_COUNT),
        hourly: PROFILE_VARIABLES.join(),
      });
      return { run, ...parseProfile(body) };
    },

    async fetchDailyForecast(position) {
      const { run, body } = await fetchWithRun(ICON_CH_WITH_FALLBACK, [position], {
        timezone: TIME_ZONE,
        forecast_days: String(OUTLOOK_DAY_COUNT),
        daily: DAILY_VARIABLES.join(),
        hourly: Object.values(UPPER_WIND_VARIABLES).join(),
      });
      return { run, days: parseDailyForecasts(body) };
    },
  };
}
