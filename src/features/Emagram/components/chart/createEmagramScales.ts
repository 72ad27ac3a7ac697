import { getSounding, type ProfileForecast } from '@favonio/domain';
import { max } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { GROUND_BAND_HEIGHT } from '@/components/charts/GroundBand';
import type { PlotArea } from '@/components/charts/PlotArea';

export const EMAGRAM_HEIGHT = 430;

const MARGIN = { top: 30, right: 72, bottom: GROUND_BAND_HEIGHT + 20, left: 32 };
const TOP_ALTITUDE_M = 5500;
const TEMPERATURE_SPAN_K = 55;
const TEMPERATURE_STEP_K = 5;

export interface EmagramExtent {
  groundAltitudeM: number;
  maxTemperatureC: number;
}

export interface EmagramScales {
  plot: PlotArea;
  /** From °C. */
  xScale: ScaleLinear<number, number>;
  /** From metres above sea level. */
  yScale: ScaleLinear<number, number>;
}

/** One extent for all hours, so that the axes stand still while the pilot steps through time. */
export function calculateEmagramExtent(forecast: ProfileForecast): EmagramExtent {
  const levels = forecast.soundings.flatMap(({ time }) => getSounding(forecast, time).levels);
  const warmestC = max(levels, (level) => level.temperatureC) ?? 0;
  return {
    groundAltitudeM: forecast.groundAltitudeM,
    maxTemperatureC: (Math.round(warmestC / TEMPERATURE_STEP_K) + 1) * TEMPERATURE_STEP_K,
  };
}

export function createEmagramScales({ groundAltitudeM, maxTemperatureC }: EmagramExtent, width: number): EmagramScales {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: EMAGRAM_HEIGHT - MARGIN.bottom,
  };
  return {
    plot,
    xScale: scaleLinear([maxTemperatureC - TEMPERATURE_SPAN_K, maxTemperatureC], [plot.left, plot.right]),
    yScale: scaleLinear([groundAltitudeM, TOP_ALTITUDE_M], [plot.bottom, plot.top]),
  };
}
