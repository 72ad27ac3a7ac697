import { calculateMixingRatio } from './humidity';
import {
  DRY_AIR_GAS_CONSTANT,
  DRY_AIR_HEAT_CAPACITY,
  GRAVITY,
  MOLAR_MASS_RATIO,
  VAPORISATION_HEAT,
  ZERO_CELSIUS_K,
} from './physicalConstants';

export const DRY_LAPSE_RATE_K_PER_M = GRAVITY / DRY_AIR_HEAT_CAPACITY;

const MAX_INTEGRATION_STEP_HPA = 25;

export interface AirParcel {
  pressureHpa: number;
  temperatureC: number;
}

/** The state in which a lifted parcel saturates: Bolton (1980), equation 15, and Poisson's equation. */
export function calculateCondensationLevel(parcel: AirParcel & { dewPointC: number }): AirParcel {
  const temperatureK = parcel.temperatureC + ZERO_CELSIUS_K;
  const dewPointK = Math.min(parcel.dewPointC + ZERO_CELSIUS_K, temperatureK);
  const condensationK = 1 / (1 / (dewPointK - 56) + Math.log(temperatureK / dewPointK) / 800) + 56;
  return {
    pressureHpa: parcel.pressureHpa * (condensationK / temperatureK) ** (DRY_AIR_HEAT_CAPACITY / DRY_AIR_GAS_CONSTANT),
    temperatureC: condensationK - ZERO_CELSIUS_K,
  };
}

/** dT/dp on the pseudo-adiabat, in K/hPa. */
function calculateMoistGradient(pressureHpa: number, temperatureC: number): number {
  const temperatureK = temperatureC + ZERO_CELSIUS_K;
  const latentHeat = VAPORISATION_HEAT * calculateMixingRatio({ pressureHpa, temperatureC, relativeHumidityPct: 100 });
  const effectiveHeatCapacity =
    DRY_AIR_HEAT_CAPACITY +
    (latentHeat * VAPORISATION_HEAT * MOLAR_MASS_RATIO) / (DRY_AIR_GAS_CONSTANT * temperatureK ** 2);
  return (DRY_AIR_GAS_CONSTANT * temperatureK + latentHeat) / (effectiveHeatCapacity * pressureHpa);
}

/** The temperature in °C of a saturated parcel that is moved to `endPressureHpa`, by the midpoint method. */
export function calculateMoistAdiabatTemperature(start: AirParcel, endPressureHpa: number): number {
  const stepCount = Math.ceil(Math.abs(endPressureHpa - start.pressureHpa) / MAX_INTEGRATION_STEP_HPA);
  const stepHpa = (endPressureHpa - start.pressureHpa) / stepCount;
  let { pressureHpa, temperatureC } = start;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const midpointC = temperatureC + (calculateMoistGradient(pressureHpa, temperatureC) * stepHpa) / 2;
    temperatureC += calculateMoistGradient(pressureHpa + stepHpa / 2, midpointC) * stepHpa;
    pressureHpa += stepHpa;
  }
  return temperatureC;
}
