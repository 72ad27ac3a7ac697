import { roundToDecimals } from '@favonio/domain';
import { range } from 'd3-array';

function joinRanges(...ranges: number[][]): number[] {
  return ranges.flat().map((value) => roundToDecimals(value, 3));
}

/**
 * The at most 255 values that a field can store: fine where a pilot decides, coarse towards the physical extremes.
 * Temperature and pressure avoid whole numbers, so that no plateau lies exactly on an isoline.
 */
export const VALUE_TABLES = {
  precipitationMmPerHour: joinRanges(range(0, 10, 0.1), range(10, 100), range(100, 510, 10)),
  cloudCoverPct: range(0, 105, 5),
  temperatureC: joinRanges(range(-53.125, -21, 2), range(-19.875, 30, 0.25), range(30.125, 48)),
  thetaEC: joinRanges(range(-50, 0, 2), range(0, 90, 0.5), range(90, 130, 2)),
  pressureHpa: joinRanges(range(900.25, 955, 2), range(955.25, 1055, 0.5), range(1055.25, 1090, 2)),
  windComponentKmh: joinRanges(range(-268, -80, 4), range(-80, 80), range(80, 272, 4)),
  gustKmh: joinRanges(range(0, 120), range(120, 400, 4)),
  terrainM: range(0, 5000, 20),
};
