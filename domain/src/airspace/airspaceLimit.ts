import { z } from 'zod';

export const STANDARD_QNH_HPA = 1013.25;

const METRES_PER_UNIT = { m: 1, ft: 0.3048, FL: 30.48 };

/** ICAO standard atmosphere: h = 44330.77 m × (1 − (p / 1013.25 hPa)^0.190263). */
const ISA_HEIGHT_SCALE_M = 44330.77;
const ISA_PRESSURE_EXPONENT = 0.190263;

/** The glider chart rounds feet and flight levels to 50 m. A larger difference is a different limit. */
export const CHART_ROUNDING_M = 50;

/** The datum `FL` is the pressure altitude at 1013.25 hPa, in any unit. */
const altitudeSchema = z.object({
  value: z.number(),
  unit: z.enum(['m', 'ft', 'FL']),
  datum: z.enum(['AGL', 'AMSL', 'FL']),
});
export type PublishedAltitude = z.infer<typeof altitudeSchema>;

/** `metric` is from the glider chart and `imperial` from the ICAO chart. Neither is a conversion of the other. */
const levelSchema = z.object({ metric: altitudeSchema, imperial: altitudeSchema.nullable() });
export type PublishedLevel = z.infer<typeof levelSchema>;

/** With an `alternative`, the higher of the two levels applies at each point. */
export const airspaceLimitSchema = levelSchema.extend({ alternative: levelSchema.nullable() });
export type AirspaceLimit = z.infer<typeof airspaceLimitSchema>;

/** What converts published limits to metres above sea level at one point. */
export interface AltitudeReference {
  terrainHeightM: number | null;
  qnhHpa: number;
}

/** What an altimeter set to `qnhHpa` shows at the flight level, in metres above sea level, unrounded. */
export function calculateFlightLevelAltitude({ flightLevel, qnhHpa }: { flightLevel: number; qnhHpa: number }): number {
  const qnhPressureAltitudeM = ISA_HEIGHT_SCALE_M * (1 - (qnhHpa / STANDARD_QNH_HPA) ** ISA_PRESSURE_EXPONENT);
  return flightLevel * METRES_PER_UNIT.FL - qnhPressureAltitudeM;
}

export function convertToMetres({ value, unit }: PublishedAltitude): number {
  return value * METRES_PER_UNIT[unit];
}

/** An unknown terrain height counts as sea level, which makes the result a lower bound. */
function calculateAltitudeM(altitude: PublishedAltitude, { terrainHeightM, qnhHpa }: AltitudeReference): number {
  const valueM = convertToMetres(altitude);
  switch (altitude.datum) {
    case 'AMSL':
      return valueM;
    case 'AGL':
      return valueM + (terrainHeightM ?? 0);
    case 'FL':
      return calculateFlightLevelAltitude({ flightLevel: valueM / METRES_PER_UNIT.FL, qnhHpa });
  }
}

function calculateLevelAltitudesM({ metric, imperial }: PublishedLevel, reference: AltitudeReference): number[] {
  return [metric, imperial ?? metric].map((altitude) => calculateAltitudeM(altitude, reference));
}

function listLevels(limit: AirspaceLimit): PublishedLevel[] {
  return limit.alternative ? [limit, limit.alternative] : [limit];
}

/** Metres above sea level, from the lower of the metric and imperial values. */
export function calculateFloorAltitudeM(floor: AirspaceLimit, reference: AltitudeReference): number {
  return Math.max(...listLevels(floor).map((level) => Math.min(...calculateLevelAltitudesM(level, reference))));
}

/** Metres above sea level, from the higher of the metric and imperial values. */
export function calculateCeilingAltitudeM(ceiling: AirspaceLimit, reference: AltitudeReference): number {
  return Math.max(...listLevels(ceiling).flatMap((level) => calculateLevelAltitudesM(level, reference)));
}

export function isGroundLimit({ metric, alternative }: AirspaceLimit): boolean {
  return metric.datum === 'AGL' && metric.value === 0 && alternative === null;
}

export function hasConflictingAltitudes({ metric, imperial }: PublishedLevel): boolean {
  if (imperial === null) {
    return false;
  }
  const differenceM = Math.abs(convertToMetres(metric) - convertToMetres(imperial));
  return metric.datum !== imperial.datum || differenceM > CHART_ROUNDING_M;
}
