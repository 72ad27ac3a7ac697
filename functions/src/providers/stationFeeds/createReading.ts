import { roundToDecimals, SECOND_MS, type Reading } from '@favonio/domain';

interface ValueRule {
  min: number;
  max: number;
  decimalCount: number;
}

/** Live feeds are unchecked. A value outside its range is a sensor fault or a placeholder such as -999. */
const VALUE_RULES = {
  speedKmh: { min: 0, max: 350, decimalCount: 1 },
  dirDeg: { min: 0, max: 360, decimalCount: 0 },
  tempC: { min: -60, max: 55, decimalCount: 1 },
  humidityPct: { min: 0, max: 100, decimalCount: 0 },
  // GeoSphere's high stations put an encoded height below 950 into their pressure field.
  seaLevelPressureHpa: { min: 950, max: 1070, decimalCount: 1 },
} satisfies Record<string, ValueRule>;

export type ReadingInput = Pick<Reading, 'stationId' | 'time'> & Partial<Reading>;

function normaliseValue(value: number | null | undefined, { min, max, decimalCount }: ValueRule): number | null {
  if (value === null || value === undefined) {
    return null;
  }
  const rounded = roundToDecimals(value, decimalCount);
  return rounded >= min && rounded <= max ? rounded : null;
}

/** Rounds the values and sets absent or implausible ones to null. Returns null if no value remains. */
export function createReading(input: ReadingInput): Reading | null {
  const values = {
    windKmh: normaliseValue(input.windKmh, VALUE_RULES.speedKmh),
    gustKmh: normaliseValue(input.gustKmh, VALUE_RULES.speedKmh),
    dirDeg: normaliseValue(input.dirDeg, VALUE_RULES.dirDeg),
    tempC: normaliseValue(input.tempC, VALUE_RULES.tempC),
    humidityPct: normaliseValue(input.humidityPct, VALUE_RULES.humidityPct),
    pressureHpa: normaliseValue(input.pressureHpa, VALUE_RULES.seaLevelPressureHpa),
    qnhHpa: normaliseValue(input.qnhHpa, VALUE_RULES.seaLevelPressureHpa),
  };
  if (Object.values(values).every((value) => value === null)) {
    return null;
  }
  return {
    stationId: input.stationId,
    // A ReadingTable stores whole seconds.
    time: Math.floor(input.time / SECOND_MS) * SECOND_MS,
    ...values,
    pressureReduction: values.pressureHpa === null ? null : (input.pressureReduction ?? null),
  };
}
