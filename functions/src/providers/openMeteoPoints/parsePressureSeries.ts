import type { PressureHour, PressureSurface } from '@favonio/domain';

import { ProviderError } from '../ProviderError';
import { parseLocations, type ForecastLocation, type ForecastRow } from './parseLocations';

export const PRESSURE_VARIABLES = [
  'pressure_msl',
  'geopotential_height_850hPa',
  'geopotential_height_700hPa',
  'temperature_850hPa',
  'temperature_700hPa',
];

function readPressureSurface(row: ForecastRow, levelHpa: number): PressureSurface | null {
  const geopotentialHeightM = row.getValue(`geopotential_height_${levelHpa}hPa`);
  const temperatureC = row.getValue(`temperature_${levelHpa}hPa`);
  return geopotentialHeightM === null || temperatureC === null ? null : { geopotentialHeightM, temperatureC };
}

function readPressureHours(location: ForecastLocation, locationIndex: number): PressureHour[] {
  const hours = location.hourly.map((row) => ({
    time: row.time,
    seaLevelPressureHpa: row.getValue('pressure_msl'),
    hpa850: readPressureSurface(row, 850),
    hpa700: readPressureSurface(row, 700),
  }));
  if (hours.every((hour) => hour.seaLevelPressureHpa === null && !hour.hpa850 && !hour.hpa700)) {
    throw new ProviderError(`Open-Meteo returned no pressure values for location index ${locationIndex}`);
  }
  return hours;
}

export function parsePressureSeries(body: unknown, expectedLocationCount: number): PressureHour[][] {
  const locations = parseLocations(body);
  if (locations.length !== expectedLocationCount) {
    throw new ProviderError(`Open-Meteo returned ${locations.length} locations, expected ${expectedLocationCount}`);
  }
  return locations.map(readPressureHours);
}
