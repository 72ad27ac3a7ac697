import { DRY_AIR_GAS_CONSTANT, GRAVITY, ZERO_CELSIUS_K } from './physicalConstants';

/** A surface of constant pressure above one position. */
export interface PressureSurface {
  geopotentialHeightM: number;
  temperatureC: number;
}

interface PressureSurfacePair {
  levelHpa: number;
  south: PressureSurface;
  north: PressureSurface;
}

/** South minus north in hPa, at the mean height of the pressure surface: Δp = p · g · ΔZ / (Rd · T). */
export function calculatePressureDifferenceAloft({ levelHpa, south, north }: PressureSurfacePair): number {
  const meanTemperatureK = (south.temperatureC + north.temperatureC) / 2 + ZERO_CELSIUS_K;
  const heightDifferenceM = south.geopotentialHeightM - north.geopotentialHeightM;
  return (levelHpa * GRAVITY * heightDifferenceM) / (DRY_AIR_GAS_CONSTANT * meanTemperatureK);
}
