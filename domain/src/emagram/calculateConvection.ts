import {
  calculateCondensationLevel,
  calculateMoistAdiabatTemperature,
  DRY_LAPSE_RATE_K_PER_M,
  type AirParcel,
} from '../meteorology';
import { getSoundingLayers, interpolateLayers } from './interpolateSounding';
import type { Sounding } from './profileForecast';
import { getTemperatureLayers } from './temperatureLayers';

/** A thermal leaves the ground this much warmer than the air at 2 m. */
const PARCEL_EXCESS_K = 1;
const ASCENT_STEP_M = 50;
/** The excess alone lifts a parcel almost this far through stable air. */
const MIN_THERMAL_DEPTH_M = 300;

export interface ParcelPoint {
  altitudeM: number;
  temperatureC: number;
}

export interface Cumulus {
  baseM: number;
  topM: number;
  /** The parcel is still rising where the data ends. */
  isTopLowerBound: boolean;
}

export interface Convection {
  parcelPath: ParcelPoint[];
  /** Null without thermals. Equals the cloud base when cumulus forms. */
  thermalTopM: number | null;
  cumulus: Cumulus | null;
}

interface Adiabat {
  condensationAltitudeM: number;
  /** Must be called with ascending altitudes. */
  liftParcel: (altitudeM: number, pressureHpa: number) => ParcelPoint;
}

/** Dry up to the condensation level, and moist above it. */
function createAdiabat(start: AirParcel & { altitudeM: number; dewPointC: number }): Adiabat {
  let saturatedParcel = calculateCondensationLevel(start);
  const condensationAltitudeM =
    start.altitudeM + (start.temperatureC - saturatedParcel.temperatureC) / DRY_LAPSE_RATE_K_PER_M;

  function liftParcel(altitudeM: number, pressureHpa: number): ParcelPoint {
    if (altitudeM <= condensationAltitudeM) {
      return { altitudeM, temperatureC: start.temperatureC - (altitudeM - start.altitudeM) * DRY_LAPSE_RATE_K_PER_M };
    }
    saturatedParcel = { pressureHpa, temperatureC: calculateMoistAdiabatTemperature(saturatedParcel, pressureHpa) };
    return { altitudeM, temperatureC: saturatedParcel.temperatureC };
  }

  return { condensationAltitudeM, liftParcel };
}

function floorToStep(altitudeM: number): number {
  return Math.floor(altitudeM / ASCENT_STEP_M) * ASCENT_STEP_M;
}

/** Follows the parcel until it is no warmer than the air around it, or until the data ends. */
function traceAscent(sounding: Sounding, start: ParcelPoint, adiabat: Adiabat) {
  const temperatureLayers = getTemperatureLayers(sounding);
  const pressureLayers = getSoundingLayers(sounding, (level) => level.pressureHpa);
  const parcelPath = [start];
  let topM = start.altitudeM;
  while (true) {
    const altitudeM = floorToStep(topM) + ASCENT_STEP_M;
    const ambientC = interpolateLayers(temperatureLayers, altitudeM);
    const pressureHpa = interpolateLayers(pressureLayers, altitudeM);
    if (ambientC === null || pressureHpa === null) {
      return { parcelPath, topM, isTruncated: true };
    }
    const point = adiabat.liftParcel(altitudeM, pressureHpa);
    if (point.temperatureC <= ambientC) {
      return { parcelPath, topM, isTruncated: false };
    }
    parcelPath.push(point);
    topM = altitudeM;
  }
}

/** Lifts a parcel from the ground. Null if missing values leave the result unknown. */
export function calculateConvection(sounding: Sounding): Convection | null {
  const ground = sounding.levels[0];
  if (!ground || ground.temperatureC === null || ground.dewPointC === null || ground.pressureHpa === null) {
    return null;
  }
  const start = { altitudeM: ground.altitudeM, temperatureC: ground.temperatureC + PARCEL_EXCESS_K };
  const adiabat = createAdiabat({ ...start, pressureHpa: ground.pressureHpa, dewPointC: ground.dewPointC });
  const { parcelPath, topM, isTruncated } = traceAscent(sounding, start, adiabat);

  if (topM > adiabat.condensationAltitudeM) {
    const baseM = Math.max(floorToStep(adiabat.condensationAltitudeM), ground.altitudeM);
    return { parcelPath, thermalTopM: baseM, cumulus: { baseM, topM, isTopLowerBound: isTruncated } };
  }
  if (isTruncated) {
    return null;
  }
  return { parcelPath, thermalTopM: topM - ground.altitudeM >= MIN_THERMAL_DEPTH_M ? topM : null, cumulus: null };
}
