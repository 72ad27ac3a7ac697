import { interpolateLinear, ZERO_CELSIUS_K } from '@favonio/domain';

import { calculateGaussian, calculateSmoothstep } from '../procedural/curves';
import { calculateSky, type ColumnState } from './calculateSky';
import type { SampleColumn } from './SampleWeather';
import { calculateFreeWind, calculateSurfaceWind } from './sampleWind';

const STANDARD_LAPSE_K_PER_M = 0.0065;
const DEW_POINT_LAPSE_K_PER_M = 0.0018;
/** Rd · lapse rate / g, of the barometric formula. */
const BAROMETRIC_EXPONENT = 0.190263;
const TROPOPAUSE_ALTITUDE_M = 11_000;
const INVERSION_DEPTH_M = 350;
/** The lee is warmer than the windward side, so the pressure difference across the ridge shrinks with height. */
const LEE_WARMING_K_PER_HPA = 0.45;

/** A mixed layer under an inversion, with the standard lapse rate above it. */
interface AirMass {
  seaLevelTemperatureC: number;
  inversionAltitudeM: number;
  inversionK: number;
  /** Added to the standard lapse rate below the inversion. */
  mixingLapseKPerM: number;
  sunshineFraction: number;
}

function createAirMass(
  { position, heatingFraction, synoptic, alpine }: ColumnState,
  sunshineFraction: number,
): AirMass {
  const climateTemperatureC = 19 - 0.7 * (position.lat - 46.7);
  const dailyRangeFraction = sunshineFraction * (0.4 + 0.6 * alpine.influenceFraction);
  return {
    seaLevelTemperatureC:
      climateTemperatureC + synoptic.temperatureAnomalyK - LEE_WARMING_K_PER_HPA * alpine.pressureAnomalyHpa,
    inversionAltitudeM: 2500 + 700 * alpine.influenceFraction * calculateGaussian(alpine.ridgeDistanceDeg / 1.2),
    inversionK: alpine.inversionK,
    mixingLapseKPerM: dailyRangeFraction * interpolateLinear(-0.0008, 0.0026, heatingFraction),
    sunshineFraction,
  };
}

function calculateTemperatureC(airMass: AirMass, altitudeM: number): number {
  const depthM = airMass.inversionAltitudeM - altitudeM;
  return (
    airMass.seaLevelTemperatureC -
    STANDARD_LAPSE_K_PER_M * Math.min(altitudeM, TROPOPAUSE_ALTITUDE_M) -
    airMass.inversionK * calculateSmoothstep(-INVERSION_DEPTH_M, 0, depthM) +
    airMass.mixingLapseKPerM * Math.max(0, depthM)
  );
}

function calculateHumidityPct(airMass: AirMass, altitudeM: number, temperatureC: number): number {
  const depthM = airMass.inversionAltitudeM - altitudeM;
  // With this offset, thermals condense about 400 m below the inversion.
  const mixedDewPointC =
    calculateTemperatureC(airMass, airMass.inversionAltitudeM) + 3 + DEW_POINT_LAPSE_K_PER_M * depthM;
  const mixedSpreadK = Math.max(2, temperatureC - mixedDewPointC);
  const drySpreadK = interpolateLinear(15, mixedSpreadK, calculateSmoothstep(-INVERSION_DEPTH_M, 0, depthM));
  const dewPointC = temperatureC - interpolateLinear(0.5, drySpreadK, airMass.sunshineFraction);
  // The Magnus formula.
  return 100 * Math.exp(17.62 * (dewPointC / (243.12 + dewPointC) - temperatureC / (243.12 + temperatureC)));
}

export function createSampleColumn(state: ColumnState): SampleColumn {
  const { precipitationMmPerHour, cloudCoverPct } = calculateSky(state);
  const airMass = createAirMass(state, 1 - cloudCoverPct.middle / 100);
  const seaLevelPressureHpa = state.synoptic.pressureHpa + state.alpine.pressureAnomalyHpa;

  return {
    seaLevelPressureHpa,
    precipitationMmPerHour,
    cloudCoverPct,

    getGeopotentialHeightM(pressureHpa) {
      const scaleHeightM = (airMass.seaLevelTemperatureC + ZERO_CELSIUS_K) / STANDARD_LAPSE_K_PER_M;
      return scaleHeightM * (1 - (pressureHpa / seaLevelPressureHpa) ** BAROMETRIC_EXPONENT);
    },

    getAir(altitudeM) {
      const { eastwardKmh, northwardKmh } = calculateFreeWind(state, altitudeM);
      const temperatureC = calculateTemperatureC(airMass, altitudeM);
      const relativeHumidityPct = calculateHumidityPct(airMass, altitudeM, temperatureC);
      return { eastwardKmh, northwardKmh, temperatureC, relativeHumidityPct };
    },

    getSurface(groundAltitudeM) {
      const { windKmh, dirDeg, gustKmh } = calculateSurfaceWind(state, groundAltitudeM, airMass.sunshineFraction);
      const groundExcessK = airMass.sunshineFraction * interpolateLinear(-2, 2.5, state.heatingFraction);
      const temperatureC = calculateTemperatureC(airMass, groundAltitudeM) + groundExcessK;
      const relativeHumidityPct = calculateHumidityPct(airMass, groundAltitudeM, temperatureC);
      return { windKmh, dirDeg, gustKmh, temperatureC, relativeHumidityPct };
    },
  };
}
