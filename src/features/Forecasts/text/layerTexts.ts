import { WIND_MAP_ALTITUDES, type ForecastLayerId, type ForecastQuantity } from '@favonio/domain';

export const QUANTITY_UNITS: Record<ForecastQuantity, string> = {
  precipitation: 'mm/h',
  cloudCover: '%',
  temperature: '°C',
  thetaE: '°C',
  pressure: 'hPa',
  wind: 'km/h',
};

export function isWindAloftLayer(layerId: ForecastLayerId): boolean {
  return WIND_MAP_ALTITUDES.some((altitude) => altitude !== 'surface' && layerId === `wind-${altitude}`);
}

/** Why the layer regularly has cells without a value, or null if it has none. */
export function getMissingCellCause(layerId: ForecastLayerId): 'belowTerrain' | 'outsideCoverage' | null {
  if (isWindAloftLayer(layerId)) {
    return 'belowTerrain';
  }
  return layerId === 'radar' ? 'outsideCoverage' : null;
}
