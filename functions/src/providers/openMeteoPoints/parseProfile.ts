import { calculateDewPoint, type Sounding, type SoundingLevel } from '@favonio/domain';

import type { ModelProfile } from '../PointForecastProvider';
import { ProviderError } from '../ProviderError';
import { parseLocation, type ForecastRow } from './parseLocations';

/** The native levels of ICON-EU from about 500 m to 7000 m. */
const LEVELS_HPA = [950, 925, 900, 850, 800, 700, 600, 500, 400];
const LEVEL_QUANTITIES = ['geopotential_height', 'temperature', 'relative_humidity', 'wind_speed', 'wind_direction'];

/** Open-Meteo extrapolates levels below the ground, and one just above it gives a meaningless lapse rate. */
const MIN_LEVEL_SPACING_M = 50;

export const PROFILE_VARIABLES = [
  'surface_pressure',
  'temperature_2m',
  'dew_point_2m',
  'wind_speed_10m',
  'wind_direction_10m',
  ...LEVELS_HPA.flatMap((levelHpa) => LEVEL_QUANTITIES.map((quantity) => `${quantity}_${levelHpa}hPa`)),
];

function readGroundLevel(row: ForecastRow, groundAltitudeM: number): SoundingLevel {
  return {
    altitudeM: groundAltitudeM,
    pressureHpa: row.getValue('surface_pressure'),
    temperatureC: row.getValue('temperature_2m'),
    dewPointC: row.getValue('dew_point_2m'),
    windKmh: row.getValue('wind_speed_10m'),
    dirDeg: row.getValue('wind_direction_10m'),
  };
}

function readPressureLevel(row: ForecastRow, pressureHpa: number, altitudeM: number): SoundingLevel {
  const temperatureC = row.getValue(`temperature_${pressureHpa}hPa`);
  const relativeHumidityPct = row.getValue(`relative_humidity_${pressureHpa}hPa`);
  const hasHumidity = temperatureC !== null && relativeHumidityPct !== null;
  return {
    altitudeM,
    pressureHpa,
    temperatureC,
    dewPointC: hasHumidity ? calculateDewPoint({ temperatureC, relativeHumidityPct }) : null,
    windKmh: row.getValue(`wind_speed_${pressureHpa}hPa`),
    dirDeg: row.getValue(`wind_direction_${pressureHpa}hPa`),
  };
}

function readSounding(row: ForecastRow, groundAltitudeM: number): Sounding {
  const levels = [readGroundLevel(row, groundAltitudeM)];
  let previousAltitudeM = groundAltitudeM;
  for (const pressureHpa of LEVELS_HPA) {
    const altitudeM = row.getValue(`geopotential_height_${pressureHpa}hPa`);
    if (altitudeM !== null && altitudeM >= previousAltitudeM + MIN_LEVEL_SPACING_M) {
      levels.push(readPressureLevel(row, pressureHpa, altitudeM));
      previousAltitudeM = altitudeM;
    }
  }
  return { time: row.time, levels };
}

function hasTemperatureAloft({ levels }: Sounding): boolean {
  return levels.slice(1).some((level) => level.temperatureC !== null);
}

export function parseProfile(body: unknown): ModelProfile {
  const { elevationM, hourly } = parseLocation(body);
  if (elevationM === null) {
    throw new ProviderError('Open-Meteo returned elevation null for the model cell');
  }
  const soundings = hourly.map((row) => readSounding(row, elevationM));
  if (!soundings.some(hasTemperatureAloft)) {
    throw new ProviderError(`Open-Meteo returned no pressure-level values above elevation ${elevationM} m`);
  }
  return { groundAltitudeM: elevationM, soundings };
}
