import type { IsoDate } from '../common';
import { getZurichTimeMs, HOUR_MS } from '../time';
import type { Wind } from '../wind';
import { calculateConvection, type Convection } from './calculateConvection';
import { interpolateSoundingWind } from './interpolateSounding';
import { getSounding, type ProfileForecast } from './profileForecast';

/** Clock hours in Zurich, inclusive. */
export const WINDGRAM_HOURS = { first: 10, last: 17 } as const;

const ROW_COUNT = 10;
const MIN_ROW_HEIGHT_M = 200;
const ALTITUDE_RESOLUTION_M = 100;
/** The rows reach at least this far above the highest thermal and above the model's ground. */
const TOP_MARGIN_M = 500;

export interface WindgramColumn {
  time: number;
  /** The clock hour in Zurich. */
  hour: number;
  convection: Convection | null;
  /** Ascending. The wind is null below the model's ground and where data is missing. */
  cells: { altitudeM: number; wind: Wind | null }[];
}

export interface Windgram {
  /** The centre of each row, ascending. */
  altitudesM: number[];
  bottomM: number;
  topM: number;
  groundAltitudeM: number;
  columns: WindgramColumn[];
}

function ceilAltitude(altitudeM: number): number {
  return Math.ceil(altitudeM / ALTITUDE_RESOLUTION_M) * ALTITUDE_RESOLUTION_M;
}

function createRows(bottomM: number, requiredTopM: number) {
  const rowHeightM = Math.max(MIN_ROW_HEIGHT_M, ceilAltitude((requiredTopM - bottomM) / ROW_COUNT));
  const firstAltitudeM = ceilAltitude(bottomM + rowHeightM / 2);
  return {
    altitudesM: Array.from({ length: ROW_COUNT }, (_, rowIndex) => firstAltitudeM + rowIndex * rowHeightM),
    topM: firstAltitudeM + (ROW_COUNT - 0.5) * rowHeightM,
  };
}

/** Wind and convection by hour and altitude, from `siteAltitudeM` upwards. */
export function createWindgram(forecast: ProfileForecast, date: IsoDate, siteAltitudeM: number): Windgram {
  const { groundAltitudeM } = forecast;
  const firstTimeMs = getZurichTimeMs(date, WINDGRAM_HOURS.first);
  const hours = Array.from({ length: WINDGRAM_HOURS.last - WINDGRAM_HOURS.first + 1 }, (_, hourIndex) => {
    const sounding = getSounding(forecast, firstTimeMs + hourIndex * HOUR_MS);
    return { hour: WINDGRAM_HOURS.first + hourIndex, sounding, convection: calculateConvection(sounding) };
  });
  const highestThermalM = Math.max(...hours.map(({ convection }) => convection?.thermalTopM ?? groundAltitudeM));
  const { altitudesM, topM } = createRows(siteAltitudeM, highestThermalM + TOP_MARGIN_M);

  const columns = hours.map(({ hour, sounding, convection }) => ({
    time: sounding.time,
    hour,
    convection,
    cells: altitudesM.map((altitudeM) => ({ altitudeM, wind: interpolateSoundingWind(sounding, altitudeM) })),
  }));
  return { altitudesM, bottomM: siteAltitudeM, topM, groundAltitudeM, columns };
}
