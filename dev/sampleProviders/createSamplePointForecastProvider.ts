import {
  addDays,
  FOEHN_SERIES_HOURS,
  getZurichDate,
  getZurichTimeMs,
  HOUR_MS,
  OUTLOOK_DAY_COUNT,
  PROFILE_DAY_COUNT,
  type ForecastRun,
  type PressureHour,
  type PressureSurface,
} from '@favonio/domain';
import { range } from 'd3-array';

import type { PointForecastProvider } from '@functions/providers/PointForecastProvider';

import type { SampleColumn } from '../sampleWeather/SampleWeather';
import { createSampleDailyForecast } from './pointForecasts/createSampleDailyForecast';
import { createSampleProfile } from './pointForecasts/createSampleProfile';
import { SAMPLE_CREDIT, type SampleContext } from './SampleContext';

const RUN_INTERVAL_MS = 3 * HOUR_MS;

function readPressureSurface(column: SampleColumn, levelHpa: number): PressureSurface {
  const geopotentialHeightM = column.getGeopotentialHeightM(levelHpa);
  return { geopotentialHeightM, temperatureC: column.getAir(geopotentialHeightM).temperatureC };
}

function readPressureHour(column: SampleColumn, time: number): PressureHour {
  return {
    time,
    seaLevelPressureHpa: column.seaLevelPressureHpa,
    hpa850: readPressureSurface(column, 850),
    hpa700: readPressureSurface(column, 700),
  };
}

export function createSamplePointForecastProvider({
  clock,
  weather,
}: Pick<SampleContext, 'clock' | 'weather'>): PointForecastProvider {
  /** As with a real model, a run is published one interval after its start. */
  function getLatestRun(): ForecastRun {
    const runTime = (Math.floor(clock.getNowMs() / RUN_INTERVAL_MS) - 1) * RUN_INTERVAL_MS;
    return { model: 'Sample', runTime, credit: SAMPLE_CREDIT };
  }

  return {
    dailyCallBudget: Infinity,

    async fetchPressureForecast(positions) {
      const currentHourIndex = Math.floor(clock.getNowMs() / HOUR_MS);
      const hourOffsets = range(-FOEHN_SERIES_HOURS.past, FOEHN_SERIES_HOURS.future + 1);
      const times = hourOffsets.map((hourOffset) => (currentHourIndex + hourOffset) * HOUR_MS);
      const series = positions.map((position) =>
        times.map((time) => readPressureHour(weather.getColumn(position, time), time)),
      );
      return { run: getLatestRun(), series };
    },

    async fetchProfile(position) {
      const today = getZurichDate(clock.getNowMs());
      const times = range(getZurichTimeMs(today), getZurichTimeMs(addDays(today, PROFILE_DAY_COUNT)), HOUR_MS);
      return { run: getLatestRun(), ...createSampleProfile(weather, position, times) };
    },

    async fetchDailyForecast(position) {
      const today = getZurichDate(clock.getNowMs());
      const dates = range(OUTLOOK_DAY_COUNT).map((dayIndex) => addDays(today, dayIndex));
      return { run: getLatestRun(), days: dates.map((date) => createSampleDailyForecast(weather, position, date)) };
    },
  };
}
