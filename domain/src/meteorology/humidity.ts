// Equation numbers refer to Bolton (1980), "The computation of equivalent potential temperature". Humidity is over
// liquid water at every temperature.

import { clampNumber } from '../common';
import { MOLAR_MASS_RATIO, ZERO_CELSIUS_K } from './physicalConstants';

const MAGNUS_PRESSURE_HPA = 6.112;
const MAGNUS_FACTOR = 17.67;
const MAGNUS_OFFSET_C = 243.5;

interface HumidAir {
  temperatureC: number;
  relativeHumidityPct: number;
}

/** Equation 10. The humidity is clamped, because models report values outside 1–100 % and 0 has no logarithm. */
function calculateVapourPressureHpa({ temperatureC, relativeHumidityPct }: HumidAir): number {
  const saturationHpa =
    MAGNUS_PRESSURE_HPA * Math.exp((MAGNUS_FACTOR * temperatureC) / (temperatureC + MAGNUS_OFFSET_C));
  return (clampNumber(relativeHumidityPct, 1, 100) / 100) * saturationHpa;
}

/** Kilograms of vapour per kilogram of dry air. */
export function calculateMixingRatio(air: HumidAir & { pressureHpa: number }): number {
  const vapourPressureHpa = calculateVapourPressureHpa(air);
  return (MOLAR_MASS_RATIO * vapourPressureHpa) / (air.pressureHpa - vapourPressureHpa);
}

/** In °C. Equation 11. */
export function calculateDewPoint(air: HumidAir): number {
  const logarithm = Math.log(calculateVapourPressureHpa(air) / MAGNUS_PRESSURE_HPA);
  return (MAGNUS_OFFSET_C * logarithm) / (MAGNUS_FACTOR - logarithm);
}

/** The equivalent potential temperature in kelvin. Equations 21 and 43. */
export function calculateThetaE(air: HumidAir & { pressureHpa: number }): number {
  const temperatureK = air.temperatureC + ZERO_CELSIUS_K;
  const vapourGramsPerKg = 1000 * calculateMixingRatio(air);
  const condensationK = 2840 / (3.5 * Math.log(temperatureK) - Math.log(calculateVapourPressureHpa(air)) - 4.805) + 55;
  const thetaK = temperatureK * (1000 / air.pressureHpa) ** (0.2854 * (1 - 0.00028 * vapourGramsPerKg));
  return thetaK * Math.exp((3.376 / condensationK - 0.00254) * vapourGramsPerKg * (1 + 0.00081 * vapourGramsPerKg));
}
